import { useState } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { ApiError, getFieldErrorMessage } from '../../lib/api'
import { playErrorHaptic } from '../../lib/haptics'

export type FormSubmit = {
  submit(): void
  isSubmitting: boolean
  /** A failure that belongs to no field. */
  error: unknown
}

/** Validates and submits a form. The server's field errors appear beside their fields. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
): FormSubmit {
  const [error, setError] = useState<unknown>()
  const { isSubmitting } = form.formState

  function showError(submitError: unknown, values: Values) {
    const fields = submitError instanceof ApiError ? Object.entries(submitError.fields ?? {}) : []
    const formFields = fields.filter(([name]) => name in values)
    for (const [name, code] of formFields) {
      form.setError(
        name as Path<Values>,
        { message: getFieldErrorMessage(code) },
        { shouldFocus: true },
      )
    }
    if (formFields.length === 0) setError(submitError)
    playErrorHaptic()
  }

  const submitValues = form.handleSubmit(async (values) => {
    setError(undefined)
    await onSubmit(values).catch((submitError) => showError(submitError, values))
  }, playErrorHaptic)

  return { submit: () => void (isSubmitting || submitValues()), isSubmitting, error }
}
