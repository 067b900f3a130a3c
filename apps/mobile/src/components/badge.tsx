import type { LucideIcon } from 'lucide-react-native'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { createStyles, radius, spacing, type Tone, useTheme } from '../theme'
import { Icon } from './icon'
import { Text } from './text'

const MAX_COUNT = 99
const COUNT_BADGE_SIZE = 18

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon }

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const styles = useStyles()
  const { surfaces } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: surfaces[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size="xs" />}
      <Text variant="label" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles()
  if (count === 0) return null
  return (
    <View style={[styles.count, style]}>
      <Text variant="micro" color="onTone" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: COUNT_BADGE_SIZE,
    minHeight: COUNT_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}))
