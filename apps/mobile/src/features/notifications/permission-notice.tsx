import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components'
import { usePermissionAction } from './permission'

/** Renders nothing while the system lets the app notify. */
export function PermissionNotice() {
  const { t } = useTranslation()
  const action = usePermissionAction()
  return (
    action && (
      <Notice message={t('notifications.off')} tone="warning" icon={BellOff} action={action} />
    )
  )
}
