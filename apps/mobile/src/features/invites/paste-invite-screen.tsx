import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, TextField, URL_INPUT_PROPS } from '../../components'
import type { ScreenProps } from '../../lib/navigation'
import { useServices } from '../../services/context'
import { parseInviteLink } from './invite-link'
import { savePendingLink } from './pending-link'

export function PasteInviteScreen({ navigation }: ScreenProps<'PasteInvite'>) {
  const { t } = useTranslation()
  const services = useServices()
  const form = useForm({ defaultValues: { link: '' } })
  return (
    <FormScreen
      title={t('invites.paste.title')}
      form={form}
      onSubmit={async ({ link }) => parseInviteLink(link)}
      onSaved={(link) => {
        navigation.goBack()
        if (link) savePendingLink(services, link)
      }}
      submitLabel={t('invites.paste.submit')}
      worksOffline
    >
      {(submit) => (
        <TextField
          control={form.control}
          name="link"
          label={t('invites.paste.label')}
          hint={t('invites.paste.hint')}
          validate={(text) => (parseInviteLink(text) ? undefined : t('invites.paste.invalid'))}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submit}
          {...URL_INPUT_PROPS}
        />
      )}
    </FormScreen>
  )
}
