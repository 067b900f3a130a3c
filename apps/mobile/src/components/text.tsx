import { Text as NativeText, type TextProps } from 'react-native'
import { type ColorName, type TextVariant, typography, useTheme } from '../theme'

const MAX_FONT_SCALE = 2

type Props = TextProps & { variant?: TextVariant; color?: ColorName }

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}
