import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, EMAIL_INPUT_PROPS, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { AuthLayout } from './auth-layout'
import { useSignUp } from './queries'

const constraints = fieldConstraints.SignUpRequest

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } })
  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      form={form}
      onSubmit={useSignUp()}
      submitLabel={t('auth.signUp.submit')}
      links={
        <Button
          label={t('auth.signUp.switch')}
          variant="ghost"
          isCompact
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="displayName"
            label={t('auth.displayName')}
            constraints={constraints.displayName}
            nextField="email"
            autoComplete="name"
            autoCapitalize="words"
          />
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
            hint={t('auth.signUp.passwordHint')}
            constraints={constraints.password}
            isPassword
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        </>
      )}
    </AuthLayout>
  )
}
