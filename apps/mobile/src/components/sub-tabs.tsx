import { ScrollView, View } from 'react-native'
import { playSelectionHaptic } from '../lib/haptics'
import { createStyles, size, spacing } from '../theme'
import type { ChoiceProps } from './segmented-control'
import { Text } from './text'
import { Touchable } from './touchable'

export function SubTabs<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {props.choices.map(({ value, label }) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === props.value}
            onPress={() => {
              playSelectionHaptic()
              props.onChange(value)
            }}
            style={styles.tab}
          >
            <View style={[styles.label, value === props.value && styles.selected]}>
              <Text variant="control" color={value === props.value ? 'text' : 'muted'}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: size.hairline, borderColor: colors.border },
  tabs: { paddingHorizontal: spacing.sm },
  tab: { minWidth: size.touchTarget, paddingHorizontal: spacing.sm },
  label: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: size.underline,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}))
