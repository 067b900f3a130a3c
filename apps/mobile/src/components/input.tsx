import { type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { useTheme } from '../theme'
import { useFieldStyles } from './field'

const MULTILINE_MIN_HEIGHT = 112

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

/** A filled text input without a label. */
export function Input({
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useFieldStyles()
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[styles.input, props.multiline && { minHeight: MULTILINE_MIN_HEIGHT }, style]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </View>
  )
}
