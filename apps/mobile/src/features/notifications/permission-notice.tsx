import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components'
import { useNotificationPermission } from './permission'

/** Renders nothing while the system lets the app notify. */
export function PermissionNotice() {
  const { t } = useTranslation()
  const { permission, isOff, requestPermission, openSettings } = useNotificationPermission()
  if (!isOff) return null
  const action =
    permission === 'denied'
      ? { label: t('notifications.openSettings'), onPress: openSettings }
      : { label: t('notifications.turnOn'), onPress: requestPermission }
  return <Notice message={t('notifications.off')} tone="warning" icon={BellOff} action={action} />
}
