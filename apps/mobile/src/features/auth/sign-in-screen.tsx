import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, EMAIL_INPUT_PROPS, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { AuthLayout } from './auth-layout'
import { useSignIn } from './queries'
import { useInvitedEmail } from './use-invited-email'

const constraints = fieldConstraints.SignInRequest

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { email: '', password: '' } })
  useInvitedEmail(form)
  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      form={form}
      onSubmit={useSignIn()}
      submitLabel={t('auth.signIn.submit')}
      links={
        <>
          <Button
            label={t('auth.signIn.forgotPassword')}
            variant="ghost"
            isCompact
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
          <Button
            label={t('auth.signIn.switch')}
            variant="ghost"
            isCompact
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            constraints={constraints.email}
            nextField="password"
            {...EMAIL_INPUT_PROPS}
          />
          <TextField
            control={form.control}
            name="password"
            label={t('auth.password')}
            constraints={constraints.password}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        </>
      )}
    </AuthLayout>
  )
}
