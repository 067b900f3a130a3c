import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section, Skeleton, SkeletonBlock } from '../../components'
import { size, spacing } from '../../theme'
import { LinkedInviteError } from './linked-invite-notice'
import { useCurrentServerLink } from './pending-link'
import { useLinkedInvite, useReceivedInvites } from './queries'
import { ReceivedInviteCard } from './received-invite-card'

export function useHasReceivedInvites(): boolean {
  const hasLink = useCurrentServerLink() !== null
  return Boolean(useReceivedInvites().data?.length) || hasLink
}

/** The invite of the pending link, then those that were sent to a confirmed address. */
export function ReceivedInvites() {
  const { t } = useTranslation()
  const link = useCurrentServerLink()
  const { data: linkedInvite, error } = useLinkedInvite()
  const otherInvites = useReceivedInvites().data?.filter(({ id }) => id !== linkedInvite?.id)
  return (
    <Section title={t('invites.received.title')}>
      <View style={{ gap: spacing.md }}>
        <LinkedInviteError />
        {link && !linkedInvite && !error && (
          <Skeleton>
            <SkeletonBlock height={2 * size.row} />
          </Skeleton>
        )}
        {linkedInvite && (
          <ReceivedInviteCard key={link?.id} invite={linkedInvite} token={link?.token} />
        )}
        {otherInvites?.map((invite) => (
          <ReceivedInviteCard key={invite.id} invite={invite} />
        ))}
      </View>
    </Section>
  )
}
