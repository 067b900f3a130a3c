import { useMutation } from '@tanstack/react-query'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, FormScreen, Notice, TextField } from '../../components'
import { getErrorMessage, hasErrorCode } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { showToast } from '../../stores/overlays'
import { NoMailScreen } from './no-mail-screen'
import { confirmEmail, requestConfirmationCode, useAccount } from './queries'

const CODE_PATTERN = /^\d{6}$/

const removeSpaces = (text: string) => text.replace(/\s/g, '')

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation()
  const email = useAccount().data?.email
  const form = useForm({ defaultValues: { code: '' } })
  const mail = useMutation({ mutationFn: requestConfirmationCode })
  const { mutate: sendCode } = mail
  const title = t('auth.confirm.title')
  useEffect(() => sendCode(), [sendCode])

  if (hasErrorCode(mail.error, 'mail_not_configured')) {
    return <NoMailScreen title={title} message={t('auth.confirm.noMail')} />
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={({ code }) => confirmEmail(removeSpaces(code))}
      onSaved={() => {
        navigation.goBack()
        showToast({ message: t('auth.confirm.done') })
      }}
      submitLabel={t('auth.confirm.submit')}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.confirm.code')}
        validate={(text) =>
          CODE_PATTERN.test(removeSpaces(text)) ? undefined : t('auth.confirm.invalidCode')
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {mail.data?.mailStatus === 'sent' && (
        <Notice message={t('auth.confirm.sent', { email })} tone="primary" icon={MailCheck} />
      )}
      {mail.data?.mailStatus === 'failed' && <Notice message={t('auth.confirm.failed')} />}
      {mail.error && <Notice message={getErrorMessage(mail.error)} />}
      <Button
        label={t('auth.confirm.resend')}
        variant="ghost"
        isCompact
        isBusy={mail.isPending}
        onPress={() => sendCode()}
        requiresConnection
      />
    </FormScreen>
  )
}
