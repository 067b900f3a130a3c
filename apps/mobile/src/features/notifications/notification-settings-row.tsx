import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { IconTile, Row } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { useNotificationPermission } from './permission'

/** Profile's entry to the switches. Their screen links to the system's Settings. */
export function NotificationSettingsRow() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { isOff } = useNotificationPermission()
  return (
    <Row
      title={t(isOff ? 'notifications.off' : 'notifications.settings.title')}
      caption={t(isOff ? 'notifications.settings.offCaption' : 'notifications.settings.caption')}
      leading={<IconTile icon={isOff ? BellOff : Bell} tone={isOff ? 'warning' : 'primary'} />}
      onPress={() => navigation.navigate('NotificationSettings')}
      hasChevron
    />
  )
}
