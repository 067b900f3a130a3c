import MailCheck from 'lucide-react-native/icons/mail-check'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  EMAIL_INPUT_PROPS,
  EmptyState,
  FormScreen,
  Header,
  Screen,
  ScrollContent,
  Text,
  TextField,
} from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { NoMailScreen } from './no-mail-screen'
import { requestPasswordReset, useCanSendMail } from './queries'

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation()
  const canSendMail = useCanSendMail()
  const form = useForm({ defaultValues: { email: route.params.email } })
  const [isSent, setIsSent] = useState(false)
  const title = t('auth.reset.title')

  if (!canSendMail) return <NoMailScreen title={title} message={t('auth.reset.noMail')} />
  if (isSent) {
    return (
      <Screen header={<Header title={title} />}>
        <ScrollContent>
          <EmptyState
            icon={MailCheck}
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email: form.getValues('email').trim() })}
            action={{ label: t('auth.reset.back'), onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      </Screen>
    )
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={requestPasswordReset}
      onSaved={() => setIsSent(true)}
      submitLabel={t('auth.reset.submit')}
    >
      {(submit) => (
        <>
          <Text color="muted">{t('auth.reset.intro')}</Text>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            constraints={fieldConstraints.PasswordResetRequest.email}
            returnKeyType="send"
            onSubmitEditing={submit}
            {...EMAIL_INPUT_PROPS}
          />
        </>
      )}
    </FormScreen>
  )
}
