import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../lib/navigation'
import { requestConfirmation } from '../stores/overlays'

/** Asks before the screen is left, by any gesture or button, while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardChanges.keep'),
      isDestructive: true,
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })
}
