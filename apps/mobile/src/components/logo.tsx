import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { darkTheme } from '../theme'

const { colors } = darkTheme

/** Two interlocked rings: a company and its partner. It matches assets/icon.svg. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none" strokeWidth={9}>
      <Rect width={100} height={100} rx={28} fill={colors.card} />
      <Circle cx={38} cy={50} r={19} stroke={colors.primary} />
      <Circle cx={62} cy={50} r={19} stroke={colors.create} />
      <Path d="M42.9 31.6A19 19 0 0 1 55.9 43.5" stroke={colors.primary} />
    </Svg>
  )
}
