import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { EMAIL_INPUT_PROPS, FormScreen, TextField } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { useContactWriter } from './queries'

const constraints = fieldConstraints.ContactCreate

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { partnerId, contact } = route.params
  const { t } = useTranslation()
  const form = useForm({
    defaultValues: { name: contact?.name ?? '', email: contact?.email ?? '' },
  })
  return (
    <FormScreen
      title={t(contact ? 'partners.contacts.edit' : 'partners.contacts.add')}
      form={form}
      onSubmit={useSaveRow(useContactWriter(partnerId), contact)}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="name"
            label={t('partners.contacts.name')}
            constraints={constraints.name}
            nextField="email"
            autoCapitalize="words"
            autoFocus={!contact}
          />
          <TextField
            control={form.control}
            name="email"
            label={t('partners.contacts.email')}
            constraints={constraints.email}
            returnKeyType="done"
            onSubmitEditing={submit}
            {...EMAIL_INPUT_PROPS}
            autoComplete="off"
          />
        </>
      )}
    </FormScreen>
  )
}
