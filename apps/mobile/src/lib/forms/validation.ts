import { t } from '../../i18n'
import { countCodePoints } from '../text'

/** A field's limits, from the generated `fieldConstraints`. The server declares them once. */
export type FieldConstraints = {
  minLength?: number
  maxLength?: number
  maxItems?: number
  format?: string
  isNullable?: boolean
  items?: FieldConstraints
}

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/

/** Returns the message to show for an invalid `text`, or undefined if it is valid. */
export function validateText(text: string, constraints: FieldConstraints): string | undefined {
  const { minLength = 0, maxLength = Number.POSITIVE_INFINITY, format, isNullable } = constraints
  const length = countCodePoints(text)
  if (length === 0) {
    const isRequired = !isNullable && (minLength > 0 || format === 'email')
    return isRequired ? t('errors.required') : undefined
  }
  if (length < minLength) return t('errors.tooShort', { limit: minLength })
  if (length > maxLength) return t('errors.tooLong', { limit: maxLength })
  if (format === 'email' && !EMAIL_PATTERN.test(text)) return t('errors.codes.invalid_email')
  return undefined
}

export function validateLabels(
  labels: string[],
  constraints: FieldConstraints,
): string | undefined {
  const { maxItems = Number.POSITIVE_INFINITY, items = {} } = constraints
  if (labels.length > maxItems) return t('errors.tooMany', { limit: maxItems })
  return labels.map((label) => validateText(label, items)).find(Boolean)
}
