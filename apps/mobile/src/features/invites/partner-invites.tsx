import { useTranslation } from 'react-i18next'
import { RowGroup, Section } from '../../components'
import { InviteRow } from './invite-row'
import { usePendingInvites } from './queries'

/** Renders nothing for a partner without pending invites. */
export function PartnerInvites({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation()
  const invites = usePendingInvites(partnerId).data
  if (!invites?.length) return null
  return (
    <Section title={t('invites.pending.title')} count={invites.length}>
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </RowGroup>
    </Section>
  )
}
