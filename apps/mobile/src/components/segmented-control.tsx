import { View } from 'react-native'
import { playSelectionHaptic } from '../lib/haptics'
import { createStyles, radius, size, spacing } from '../theme'
import { MAX_HEADER_FONT_SCALE } from './header'
import { Text } from './text'
import { Touchable } from './touchable'

export type Choice<Value> = { value: Value; label: string }

export type ChoiceProps<Value> = {
  choices: Choice<Value>[]
  value: Value
  onChange(value: NoInfer<Value>): void
}

export function SegmentedControl<Value extends string>(
  props: ChoiceProps<Value> & { label: string },
) {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.choices.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => {
            playSelectionHaptic()
            props.onChange(value)
          }}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          style={[styles.segment, value === props.value && styles.selected]}
        >
          <Text
            variant="control"
            color={value === props.value ? 'primary' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.card, borderColor: colors.primary },
}))
