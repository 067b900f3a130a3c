import Clock from 'lucide-react-native/icons/clock'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { Avatar, GuestBadge, Icon, Text } from '../../components'
import { formatDay, formatTime } from '../../lib/dates'
import { joinCaption } from '../../lib/text'
import { createStyles, size, spacing, useTheme } from '../../theme'
import { getPersonName } from '../people/person-name'
import type { MessageEntry } from './list-entries'
import type { Quote } from './message'
import type { MessageActions } from './message-actions'
import { MessageContent } from './message-content'

const AVATAR_COLUMN_WIDTH = 40
const LONG_PRESS_DELAY_MS = 300

function Divider({ label, isUnread }: { label: string; isUnread?: boolean }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const lineStyle = [styles.line, { backgroundColor: isUnread ? colors.danger : colors.border }]
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <Text role="heading" variant="label" color={isUnread ? 'danger' : 'muted'}>
        {label}
      </Text>
      <View style={lineStyle} />
    </View>
  )
}

type Props = MessageEntry & {
  actions: MessageActions
  isHighlighted: boolean
  onOpenQuote(quote: Quote): void
}

export const MessageRow = memo(function MessageRow(props: Props) {
  const { message, actions, isFirstOfGroup } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const createdAt = new Date(message.createdAt)
  const author = { ...message.author, displayName: getPersonName(message.author) }
  const dividerLabel = joinCaption(
    props.isFirstUnread && t('chat.newDivider'),
    props.isFirstOfDay && formatDay(createdAt),
  )
  const isMentioned = message.mentions.some(({ userId }) => userId === actions.userId)

  return (
    <View style={isFirstOfGroup && styles.group}>
      {dividerLabel !== '' && <Divider label={dividerLabel} isUnread={props.isFirstUnread} />}
      {/* Not one accessibility element, so that its links, files and reactions stay reachable. */}
      <Pressable
        accessible={false}
        onPress={Keyboard.dismiss}
        onLongPress={() => actions.showMessageMenu(message)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={({ pressed }) => [
          styles.row,
          isMentioned && styles.mentioned,
          (pressed || props.isHighlighted) && styles.highlighted,
        ]}
      >
        <View style={styles.avatar}>{isFirstOfGroup && <Avatar person={author} />}</View>
        <View style={styles.content}>
          {isFirstOfGroup && (
            <View style={styles.heading}>
              <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
                {author.displayName}
              </Text>
              {!author.isFormerMember && <GuestBadge person={author} />}
              <Text variant="caption" color="muted">
                {formatTime(createdAt)}
              </Text>
            </View>
          )}
          <MessageContent message={message} actions={actions} onOpenQuote={props.onOpenQuote} />
        </View>
        {/* Beside the text, so that the row keeps its size when the mark clears. */}
        {message.syncState === 'pending' && (
          <View accessible role="img" aria-label={t('offline.pending')} style={styles.pending}>
            <Icon icon={Clock} color="muted" size="sm" />
          </View>
        )}
      </Pressable>
    </View>
  )
})

const useStyles = createStyles(({ colors, surfaces }) => ({
  group: { paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
    paddingVertical: spacing.xs,
  },
  mentioned: { backgroundColor: surfaces.primary },
  highlighted: { backgroundColor: colors.field },
  avatar: { width: AVATAR_COLUMN_WIDTH },
  content: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  name: { flexShrink: 1 },
  pending: { position: 'absolute', right: spacing.tight, bottom: spacing.sm },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  line: { flex: 1, height: size.hairline },
}))
