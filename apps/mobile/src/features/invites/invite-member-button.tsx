import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components'
import { useAppNavigation } from '../../lib/navigation'

export function InviteMemberButton() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon={Plus}
      variant="create"
      label={t('invites.form.memberTitle')}
      onPress={() => navigation.navigate('InviteForm', {})}
      requiresConnection
    />
  )
}
