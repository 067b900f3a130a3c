import MailCheck from 'lucide-react-native/icons/mail-check'
import { useTranslation } from 'react-i18next'
import { NavigationRow } from '../../components'
import { useAppNavigation } from '../../lib/navigation'

export function ConfirmEmailRow() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <NavigationRow
      title={t('auth.confirm.title')}
      caption={t('auth.confirm.caption')}
      icon={MailCheck}
      tone="warning"
      onPress={() => navigation.navigate('ConfirmEmail')}
      requiresConnection
    />
  )
}
