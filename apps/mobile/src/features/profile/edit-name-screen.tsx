import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { renameAccount } from './queries'

export function EditNameScreen({ route }: ScreenProps<'EditName'>) {
  const { t } = useTranslation()
  return (
    <NameFormScreen
      title={t('profile.name.title')}
      label={t('auth.displayName')}
      hint={t('profile.name.hint')}
      initialName={route.params.displayName}
      constraints={fieldConstraints.AccountUpdate.displayName}
      onSubmit={({ name }) => renameAccount(name)}
    />
  )
}
