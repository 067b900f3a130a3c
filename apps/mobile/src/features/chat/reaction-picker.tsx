import SmilePlus from 'lucide-react-native/icons/smile-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, Touchable } from '../../components'
import { createStyles, radius, size, spacing } from '../../theme'

const COLUMN_COUNT = 6
const EMOJIS =
  '👍 ❤️ ✅ 🎉 👀 😂 🙌 🙏 👏 🔥 💯 🚀 🤝 💪 👌 👋 🙂 😍 🤔 😮 😅 😢 👎 ❌ ⚠️ ❓ 💡 ⭐ 📌 ⏳'.split(
    ' ',
  )

type Props = { selectedEmojis: string[]; onSelect(emoji: string): void }

/** One row of common reactions, which expands to all of them. */
export function ReactionPicker({ selectedEmojis, onSelect }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <View style={styles.grid}>
      {(isExpanded ? EMOJIS : EMOJIS.slice(0, COLUMN_COUNT - 1)).map((emoji) => (
        <View key={emoji} style={styles.cell}>
          <Touchable
            aria-label={t('chat.reactions.add', { emoji })}
            aria-selected={selectedEmojis.includes(emoji)}
            onPress={() => onSelect(emoji)}
            style={[styles.button, selectedEmojis.includes(emoji) && styles.selected]}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        </View>
      ))}
      {!isExpanded && (
        <View style={styles.cell}>
          <Touchable
            aria-label={t('chat.reactions.more')}
            onPress={() => setIsExpanded(true)}
            style={styles.button}
          >
            <Icon icon={SmilePlus} color="muted" size="lg" />
          </Touchable>
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, surfaces }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingTop: spacing.xs },
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, alignItems: 'center' },
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  selected: {
    borderWidth: size.hairline,
    borderColor: colors.primary,
    backgroundColor: surfaces.primary,
  },
}))
