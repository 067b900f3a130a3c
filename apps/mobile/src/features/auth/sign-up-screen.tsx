import Info from 'lucide-react-native/icons/info'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, EMAIL_INPUT_PROPS, Notice, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { useCurrentServerLink } from '../invites/pending-link'
import { AuthLayout } from './auth-layout'
import { useServerSettings, useSignUp } from './queries'
import { useInvitedEmail } from './use-invited-email'

const constraints = fieldConstraints.SignUpRequest

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation()
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } })
  const isInviteOnly = useServerSettings().data?.signupMode === 'invite_only'
  const hasLink = useCurrentServerLink() !== null
  useInvitedEmail(form)
  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      form={form}
      onSubmit={useSignUp()}
      submitLabel={t('auth.signUp.submit')}
      links={
        <>
          {!hasLink && (
            <Button
              label={t('invites.paste.title')}
              variant="ghost"
              isCompact
              onPress={() => navigation.navigate('PasteInvite')}
            />
          )}
          <Button
            label={t('auth.signUp.switch')}
            variant="ghost"
            isCompact
            onPress={() => navigation.popTo('SignIn')}
          />
        </>
      }
    >
      {(submit) => (
        <>
          {isInviteOnly && !hasLink && (
            <Notice message={t('auth.signUp.inviteOnly')} tone="info" icon={Info} />
          )}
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
