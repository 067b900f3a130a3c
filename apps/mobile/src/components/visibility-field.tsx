import { useTranslation } from 'react-i18next'
import type { Schemas } from '../lib/api'
import { Field } from './field'
import { SegmentedControl } from './segmented-control'

type Visibility = Schemas['Visibility']

const VISIBILITIES: Visibility[] = ['shared', 'staff_only']

type Props = {
  value: Visibility
  onChange(value: Visibility): void
  /** Replaces the default sentence about the audience. */
  hint?: string
  error?: string
}

/** Chooses who sees a task, note, file or event, and states that audience. For staff only. */
export function VisibilityField({ value, onChange, hint, error }: Props) {
  const { t } = useTranslation()
  const label = t('common.visibility.label')
  const choices = VISIBILITIES.map((choice) => ({
    value: choice,
    label: t(`common.visibility.${choice}`),
  }))
  return (
    <Field label={label} hint={hint ?? t(`common.visibility.${value}Hint`)} error={error}>
      <SegmentedControl label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  )
}
