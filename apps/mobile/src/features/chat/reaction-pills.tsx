import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, Touchable } from '../../components'
import { createStyles, radius, size, spacing } from '../../theme'
import type { Message } from './message'
import type { MessageActions } from './message-actions'

export function ReactionPills({ message, actions }: { message: Message; actions: MessageActions }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.pills}>
      {message.reactions.map(({ emoji, userIds }) => {
        const isOwn = userIds.includes(actions.userId)
        return (
          <Touchable
            key={emoji}
            aria-label={t('chat.reactions.count', { emoji, count: userIds.length })}
            aria-selected={isOwn}
            disabled={!actions.canSend}
            onPress={() => actions.toggleReaction(message, emoji)}
            hitSlop={spacing.sm}
            style={[styles.pill, isOwn && styles.own]}
          >
            <Text variant="control">{emoji}</Text>
            <Text variant="label" color={isOwn ? 'primary' : 'muted'}>
              {userIds.length}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, surfaces }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, paddingTop: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  own: { borderColor: colors.primary, backgroundColor: surfaces.primary },
}))
