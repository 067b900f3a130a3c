import type { LucideIcon } from 'lucide-react-native'
import { type ColorName, iconSize, useTheme } from '../theme'

type Props = { icon: LucideIcon; color?: ColorName; size?: keyof typeof iconSize }

/** Import each icon from `lucide-react-native/icons/<name>`: the package root adds 2 MB. */
export function Icon({ icon: Glyph, color = 'text', size = 'md' }: Props) {
  const { colors } = useTheme()
  return <Glyph aria-hidden color={colors[color]} size={iconSize[size]} style={{ flexShrink: 0 }} />
}
