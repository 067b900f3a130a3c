import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { showToast } from '../../stores/overlays'
import { changePassword } from './queries'

const constraints = fieldConstraints.PasswordChange

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } })
  return (
    <FormScreen
      title={t('profile.password.title')}
      form={form}
      onSubmit={changePassword}
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('profile.password.done') })
      }}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="currentPassword"
            label={t('profile.password.current')}
            constraints={constraints.currentPassword}
            nextField="newPassword"
            isPassword
            autoComplete="current-password"
            autoFocus
          />
          <TextField
            control={form.control}
            name="newPassword"
            label={t('profile.password.new')}
            hint={t('profile.password.hint')}
            constraints={constraints.newPassword}
            isPassword
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormScreen>
  )
}
