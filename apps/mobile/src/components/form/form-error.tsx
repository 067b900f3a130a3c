import { useTranslation } from 'react-i18next'
import { getErrorMessage, isRetryableError } from '../../lib/api'
import { Notice } from '../notice'
import type { FormSubmit } from './use-form-submit'

/** The error of a whole form, with Retry if the same values can succeed later. */
export function FormError({ error, submit }: Pick<FormSubmit, 'error' | 'submit'>) {
  const { t } = useTranslation()
  if (!error) return null
  const action = isRetryableError(error) ? { label: t('common.retry'), onPress: submit } : undefined
  return <Notice message={getErrorMessage(error)} action={action} />
}
