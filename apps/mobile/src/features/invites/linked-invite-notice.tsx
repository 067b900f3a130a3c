import MailOpen from 'lucide-react-native/icons/mail-open'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components'
import { getErrorMessage, isRetryableError } from '../../lib/api'
import { useServices } from '../../services/context'
import { clearPendingLink } from './pending-link'
import { useLinkedInvite } from './queries'

/** Why the pending link's invite cannot be shown. Renders nothing otherwise. */
export function LinkedInviteError() {
  const { t } = useTranslation()
  const services = useServices()
  const { data, error, refetch } = useLinkedInvite()
  if (data || !error) return null
  const action = isRetryableError(error)
    ? { label: t('common.retry'), onPress: () => refetch() }
    : { label: t('invites.dismiss'), onPress: () => clearPendingLink(services) }
  return <Notice message={getErrorMessage(error)} action={action} />
}

/** Tells a signed-out user whose invite they opened, and which address it needs. */
export function LinkedInviteNotice() {
  const { t } = useTranslation()
  const invite = useLinkedInvite().data
  if (!invite) return <LinkedInviteError />
  const { inviterName, workspaceName, email } = invite
  return (
    <Notice
      message={t('invites.signedOutNotice', { inviterName, workspaceName, email })}
      tone="primary"
      icon={MailOpen}
    />
  )
}
