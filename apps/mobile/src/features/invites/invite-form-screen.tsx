import Info from 'lucide-react-native/icons/info'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { EMAIL_INPUT_PROPS, FormScreen, Notice, TextField } from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { useCanSendMail } from '../auth/queries'
import { GuestProjectsField } from './guest-projects-field'
import { createInvite } from './queries'
import { useInviteDelivery } from './use-invite-delivery'

/** Invites a partner's contact as a guest or, without a partner, a colleague as a member. */
export function InviteFormScreen({ route, navigation }: ScreenProps<'InviteForm'>) {
  const { partner, email = '' } = route.params
  const { t } = useTranslation()
  const workspace = useWorkspace()
  const canSendMail = useCanSendMail()
  const { reportDelivery } = useInviteDelivery()
  const form = useForm({ defaultValues: { email, projectIds: [] as string[] } })
  const role = partner ? 'guest' : 'member'
  return (
    <FormScreen
      title={t(`invites.form.${role}Title`)}
      caption={partner?.name ?? workspace.name}
      form={form}
      onSubmit={(values) => createInvite(workspace.id, { ...values, role, partnerId: partner?.id })}
      onSaved={(invite) => {
        navigation.goBack()
        void reportDelivery(invite)
      }}
      submitLabel={t(canSendMail ? 'invites.form.send' : 'invites.form.createLink')}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('invites.form.emailHint')}
        constraints={fieldConstraints.InviteCreate.email}
        autoFocus={!email}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {partner ? (
        <GuestProjectsField partnerId={partner.id} isRequired />
      ) : (
        <Notice message={t('invites.form.memberNotice')} tone="info" icon={Info} />
      )}
    </FormScreen>
  )
}
