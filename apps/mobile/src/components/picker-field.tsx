import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { size, spacing } from '../theme'
import { Field, type FieldProps, useFieldStyles } from './field'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Text } from './text'
import { Touchable } from './touchable'

type Props = FieldProps & {
  value: string | null | undefined
  placeholder: string
  onPress(): void
  /** Shows a clear button while there is a value. */
  onClear?(): void
  icon?: LucideIcon
  /** Shown after the value, such as a badge. */
  accessory?: ReactNode
  disabled?: boolean
}

/** A field that shows a chosen value and opens a picker. */
export function PickerField(props: Props) {
  const { value, placeholder, onPress, onClear, icon, accessory, disabled, ...field } = props
  const { t } = useTranslation()
  const fieldStyles = useFieldStyles()
  const canClear = Boolean(value && onClear)
  return (
    <Field {...field}>
      <View style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${field.label}: ${value || placeholder}`}
          onPress={onPress}
          disabled={disabled}
          style={styles.value}
        >
          {icon && <Icon icon={icon} color="muted" />}
          <Text color={value ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
            {value || placeholder}
          </Text>
          {accessory}
          {!canClear && <Icon icon={ChevronDown} color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.clear', { name: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
})
