import { useForm } from 'react-hook-form'
import type { FieldConstraints } from '../../lib/forms/validation'
import { FormScreen } from './form-screen'
import { TextField } from './text-field'

type Props = {
  title: string
  label: string
  hint?: string
  initialName: string
  constraints: FieldConstraints
  onSubmit(values: { name: string }): Promise<unknown>
}

/** A form whose only field is a name. */
export function NameFormScreen({ title, initialName, onSubmit, ...field }: Props) {
  const form = useForm({ defaultValues: { name: initialName } })
  return (
    <FormScreen title={title} form={form} onSubmit={onSubmit}>
      {(submit) => (
        <TextField
          {...field}
          control={form.control}
          name="name"
          autoCapitalize="words"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  )
}
