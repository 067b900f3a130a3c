import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '../theme'
import { Card } from './card'
import { IconTile } from './icon-tile'
import { Text } from './text'
import { Touchable } from './touchable'

type Props = {
  label: string
  value: number
  icon: LucideIcon
  tone: Tone
  onPress(): void
  /** Puts the figure beside the icon instead of below it. */
  isWide?: boolean
}

/** One figure of a dashboard. A press opens the list that it counts. */
export function StatCard({ label, value, icon, tone, onPress, isWide }: Props) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.touchable}>
      <Card style={[styles.card, isWide && styles.wide]}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.figure}>
          <Text variant={isWide ? 'title' : 'headline'} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchable: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  wide: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  figure: { flexShrink: 1 },
})
