import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { useUnreadNotificationCount } from './queries'

export function ActivityButton() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const count = useUnreadNotificationCount()
  return (
    <IconButton
      icon={Bell}
      label={
        count > 0
          ? t('notifications.activity.unreadCount', { count })
          : t('notifications.activity.title')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Activity')}
    />
  )
}
