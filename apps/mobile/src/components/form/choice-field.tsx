import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { Field } from '../field'
import { type Choice, SegmentedControl } from '../segmented-control'

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>
  name: Name
  label: string
  hint?: string
  choices: Choice<FieldPathValue<Values, Name>>[]
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { control, name, label, hint, choices } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
