import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, CountBadge, GuestBadge, Icon, Text, Touchable } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useAppNavigation } from '../../lib/navigation'
import { isItemOf, useOutboxItems } from '../../lib/outbox'
import { joinCaption } from '../../lib/text'
import { size, spacing } from '../../theme'
import { getPersonName } from '../people/person-name'
import { ChannelIcon, formatActivityTime, getChannelName } from './channel-format'
import type { Channel } from './channel-queries'
import { useDraft } from './drafts'
import { summarizeContent } from './message'
import { sendMessageOperation } from './operations'

/** The draft, or else the last unsent message, or else the last message. */
function usePreview(channel: Channel): { label?: string; text: string } {
  const { t } = useTranslation()
  const { userId } = useSession()
  const draftBody = useDraft(channel.id).body.trim()
  const unsentItem = useOutboxItems(
    (item) => isItemOf(sendMessageOperation, item) && item.payload.channelId === channel.id,
  ).at(-1)
  if (draftBody) return { label: t('chat.list.draft'), text: summarizeContent(draftBody, 0) }
  if (unsentItem && isItemOf(sendMessageOperation, unsentItem)) {
    const { body, attachments } = unsentItem.payload.message
    const label = t(unsentItem.failure ? 'offline.failed' : 'offline.pending')
    return { label, text: summarizeContent(body, attachments.length) }
  }

  const message = channel.lastMessage
  if (!message) return { text: t('chat.history.emptyTitle') }
  const text = summarizeContent(message.body, message.attachments.length)
  const isOwn = message.authorId === userId
  if (!isOwn && channel.kind === 'private') return { text }
  const name = isOwn ? t('chat.list.you') : getPersonName(message.author)
  return { text: t('chat.authoredText', { name, text }) }
}

export function ChannelRow({ channel }: { channel: Channel }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const preview = usePreview(channel)
  const { unreadCount, isMuted, otherPerson } = channel
  const name = getChannelName(channel)
  const time = channel.lastMessage && formatActivityTime(channel.lastMessage.createdAt)
  const isEmphasized = unreadCount > 0 && !isMuted

  return (
    <Touchable
      aria-label={joinCaption(
        name,
        unreadCount > 0 && t('chat.list.unread', { count: unreadCount }),
        isMuted && t('chat.list.muted'),
        preview.label,
        preview.text,
        time,
      )}
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
      style={styles.row}
    >
      <ChannelIcon channel={channel} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {otherPerson && <GuestBadge person={otherPerson} />}
          {isMuted && <Icon icon={BellOff} color="muted" size="sm" />}
          <Text variant="caption" color={isEmphasized ? 'primary' : 'muted'} style={styles.time}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={isEmphasized ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.label && <Text variant="caption" color="warning">{`${preview.label}: `}</Text>}
            {preview.text}
          </Text>
          {isMuted ? (
            unreadCount > 0 && <Badge label={String(unreadCount)} />
          ) : (
            <CountBadge count={unreadCount} />
          )}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { marginLeft: 'auto', flexShrink: 0 },
  preview: { flex: 1 },
})
