import type { LucideIcon } from 'lucide-react-native'
import { type ColorName, createStyles, radius, size } from '../theme'
import { CountBadge } from './badge'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

const ICON_COLORS = {
  outline: 'text',
  plain: 'muted',
  primary: 'onTone',
  /** The one "new" button of a screen. */
  create: 'onCreate',
} satisfies Record<string, ColorName>

type Props = Omit<TouchableProps, 'children'> & {
  icon: LucideIcon
  label: string
  variant?: keyof typeof ICON_COLORS
  badgeCount?: number
}

export function IconButton(props: Props) {
  const { icon, label, variant = 'outline', badgeCount = 0, style, ...rest } = props
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...rest}>
      <Icon icon={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
  outline: { backgroundColor: colors.card, borderWidth: size.hairline, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primary },
  create: { backgroundColor: colors.create },
}))
