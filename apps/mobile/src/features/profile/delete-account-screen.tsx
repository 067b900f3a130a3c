import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, Notice, Text, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import { showToast } from '../../stores/overlays'
import { useWorkspaces } from '../workspaces/queries'
import { useDeleteAccount } from './queries'

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const deleteAccount = useDeleteAccount()
  const form = useForm({ defaultValues: { password: '' } })
  const ownedNames = useWorkspaces()
    .data?.filter(({ role }) => role === 'owner')
    .map(({ name }) => name)
    .join(', ')
  return (
    <FormScreen
      title={t('profile.delete.title')}
      form={form}
      onSubmit={async (values) => {
        await deleteAccount(values)
        showToast({ message: t('profile.delete.done') })
      }}
      submitLabel={t('profile.delete.title')}
      isDestructive
    >
      <Notice message={t('profile.delete.warning')} tone="warning" icon={TriangleAlert} />
      {ownedNames ? <Text color="muted">{t('profile.delete.owned', { ownedNames })}</Text> : null}
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        constraints={fieldConstraints.AccountDelete.password}
        isPassword
        autoComplete="current-password"
      />
    </FormScreen>
  )
}
