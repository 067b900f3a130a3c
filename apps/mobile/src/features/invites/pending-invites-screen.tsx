import MailCheck from 'lucide-react-native/icons/mail-check'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState, Header, Screen } from '../../components'
import { InviteMemberButton } from './invite-member-button'
import { InviteRow } from './invite-row'
import { usePendingInvites } from './queries'

export function PendingInvitesScreen() {
  const { t } = useTranslation()
  const invites = usePendingInvites()
  return (
    <Screen header={<Header title={t('invites.pending.title')} actions={<InviteMemberButton />} />}>
      <CardList
        query={invites}
        items={invites.data}
        getKey={({ id }) => id}
        renderItem={(invite) => <InviteRow invite={invite} />}
        empty={
          <EmptyState
            icon={MailCheck}
            title={t('invites.pending.emptyTitle')}
            message={t('invites.pending.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}
