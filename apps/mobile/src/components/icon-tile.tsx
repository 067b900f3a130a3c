import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { radius, type Tone, useTheme } from '../theme'
import { Icon } from './icon'

const SIZES = {
  md: { side: 40, borderRadius: radius.md, iconSize: 'md' },
  lg: { side: 64, borderRadius: radius.card, iconSize: 'xl' },
} as const

type Props = { icon: LucideIcon; tone?: Tone; size?: keyof typeof SIZES }

export function IconTile({ icon, tone = 'primary', size = 'md' }: Props) {
  const { surfaces } = useTheme()
  const { side, borderRadius, iconSize } = SIZES[size]
  return (
    <View
      style={{
        width: side,
        height: side,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius,
        backgroundColor: surfaces[tone],
      }}
    >
      <Icon icon={icon} color={tone} size={iconSize} />
    </View>
  )
}
