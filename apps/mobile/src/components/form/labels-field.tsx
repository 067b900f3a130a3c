import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { type FieldConstraints, validateLabels } from '../../lib/forms/validation'
import { createStyles, radius, spacing } from '../../theme'
import { Field } from '../field'
import { Icon } from '../icon'
import { Input } from '../input'
import { Text } from '../text'
import { Touchable } from '../touchable'

type Props<Values extends FieldValues> = {
  control: Control<Values>
  name: FieldPathByValue<Values, string[]>
  label: string
  placeholder: string
  constraints: FieldConstraints
}

/** Trims labels, and drops empty ones and those that repeat another in a different case. */
function normalizeLabels(labels: string[]): string[] {
  const trimmed = labels.map((label) => label.trim()).filter(Boolean)
  const keys = trimmed.map((label) => label.toLowerCase())
  return trimmed.filter((label, index) => keys.indexOf(label.toLowerCase()) === index)
}

/** Keywords or tags as chips. Return or a comma ends one; text still in the input is saved too. */
export function LabelsField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, placeholder, constraints } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (labels: string[]) => validateLabels(labels, constraints) },
  })
  const [chips, setChips] = useState<string[]>(field.value)
  const [draft, setDraft] = useState('')

  function updateLabels(nextChips: string[], nextDraft: string) {
    setChips(normalizeLabels(nextChips))
    setDraft(nextDraft)
    field.onChange(normalizeLabels([...nextChips, nextDraft]))
  }

  function handleTextChange(text: string) {
    const parts = text.split(',')
    const nextDraft = parts.pop() ?? ''
    updateLabels([...chips, ...parts], nextDraft)
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        placeholder={placeholder}
        value={draft}
        onChangeText={handleTextChange}
        onSubmitEditing={() => updateLabels([...chips, draft], '')}
        submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
        autoCapitalize="none"
        isInvalid={fieldState.invalid}
      />
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map((chip) => (
            <Touchable
              key={chip}
              aria-label={t('common.remove', { name: chip })}
              onPress={() =>
                updateLabels(
                  chips.filter((other) => other !== chip),
                  draft,
                )
              }
              hitSlop={spacing.tight}
              style={styles.chip}
            >
              <Text variant="control" color="primary" numberOfLines={1} style={styles.chipLabel}>
                {chip}
              </Text>
              <Icon icon={X} color="primary" size="sm" />
            </Touchable>
          ))}
        </View>
      )}
    </Field>
  )
}

const useStyles = createStyles(({ surfaces }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xxs },
  chip: {
    maxWidth: '100%',
    minHeight: spacing.section,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: surfaces.primary,
  },
  chipLabel: { flexShrink: 1 },
}))
