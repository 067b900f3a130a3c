import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator } from 'react-native'
import { type ColorName, createStyles, radius, size, spacing, useTheme } from '../theme'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable, type TouchableProps } from './touchable'

const LABEL_COLORS = {
  primary: 'onTone',
  outline: 'text',
  ghost: 'primary',
  danger: 'onTone',
} satisfies Record<string, ColorName>

type Props = Omit<TouchableProps, 'children'> & {
  label: string
  variant?: keyof typeof LABEL_COLORS
  icon?: LucideIcon
  isBusy?: boolean
  isCompact?: boolean
}

export function Button(props: Props) {
  const { label, variant = 'primary', icon, isBusy, isCompact, style, onPress, ...rest } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size="sm" />
      )}
      <Text variant={isCompact ? 'control' : 'rowTitle'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: size.hairline, borderColor: colors.border },
  ghost: {},
  danger: { backgroundColor: colors.danger },
}))
