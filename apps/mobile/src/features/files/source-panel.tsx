import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile, Text, Touchable } from '../../components'
import type { FileSource } from '../../services/files'
import { createStyles, radius, size, spacing } from '../../theme'
import { FILE_SOURCES } from './picking'

/** The places that a file can come from, side by side. */
export function SourcePanel({ onSelect }: { onSelect(source: FileSource): void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.panel}>
      {FILE_SOURCES.map(({ source, icon, tone }) => (
        <Touchable
          key={source}
          onPress={() => onSelect(source)}
          requiresConnection
          style={styles.source}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`files.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexDirection: 'row', gap: spacing.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}))
