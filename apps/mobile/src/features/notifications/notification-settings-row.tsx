import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { IconTile, Row } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { usePermissionAction } from './permission'

/** Profile's entry to the switches, and the way to the permission while it is missing. */
export function NotificationSettingsRow() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const action = usePermissionAction()
  return (
    <>
      <Row
        title={t('notifications.settings.title')}
        caption={t('notifications.settings.caption')}
        leading={<IconTile icon={Bell} />}
        onPress={() => navigation.navigate('NotificationSettings')}
        hasChevron
      />
      {action && (
        <Row
          title={t('notifications.off')}
          titleColor="warning"
          caption={action.label}
          leading={<IconTile icon={BellOff} tone="warning" />}
          onPress={action.onPress}
          hasChevron
        />
      )}
    </>
  )
}
