import { useTranslation } from 'react-i18next'
import { useWorkspace } from '../../hooks/use-workspace'
import { useServices } from '../../services/context'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import type { IssuedInvite } from './queries'

export function useInviteDelivery() {
  const { t } = useTranslation()
  const { shareText } = useServices()
  const workspaceName = useWorkspace().name

  function shareInvite({ link, email }: IssuedInvite): Promise<void> {
    return shareText(t('invites.shareMessage', { workspaceName, email, link })).catch(
      showErrorToast,
    )
  }

  /** Says whether the mail went out, and offers the link in either case. */
  async function reportDelivery(invite: IssuedInvite): Promise<void> {
    const { email, mailStatus } = invite
    if (mailStatus === 'sent') {
      return showToast({
        message: t('invites.delivery.sent', { email }),
        action: { label: t('invites.share'), onPress: () => shareInvite(invite) },
      })
    }
    const shouldShare = await requestConfirmation({
      title: t('invites.delivery.title'),
      message: t(`invites.delivery.${mailStatus ?? 'failed'}`, { email }),
      confirmLabel: t('invites.share'),
      cancelLabel: t('invites.delivery.later'),
    })
    if (shouldShare) await shareInvite(invite)
  }

  return { shareInvite, reportDelivery }
}
