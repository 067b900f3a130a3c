import { parseISO } from 'date-fns/parseISO'
import Ban from 'lucide-react-native/icons/ban'
import Mail from 'lucide-react-native/icons/mail'
import Send from 'lucide-react-native/icons/send'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Badge, GuestBadge, IconTile, Row, Text } from '../../components'
import { formatDay } from '../../lib/dates'
import { joinCaption } from '../../lib/text'
import { requestConfirmation, showErrorToast, showMenu } from '../../stores/overlays'
import { spacing } from '../../theme'
import { useCanSendMail } from '../auth/queries'
import { type Invite, reissueInvite, revokeInvite } from './queries'
import { useInviteDelivery } from './use-invite-delivery'

export function InviteRow({ invite }: { invite: Invite }) {
  const { email, isExpired, inviterName } = invite
  const { t } = useTranslation()
  const canSendMail = useCanSendMail()
  const { shareInvite, reportDelivery } = useInviteDelivery()
  const projectNames = invite.projects.map(({ name }) => name).join(', ')

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('invites.revoke.title'),
      message: t('invites.revoke.message', { email }),
      confirmLabel: t('invites.revoke.action'),
      isDestructive: true,
    })
    if (isConfirmed) await revokeInvite(invite).catch(showErrorToast)
  }

  function openMenu() {
    const day = formatDay(parseISO(invite.expiresAt))
    showMenu({
      title: email,
      header: (
        <Text variant="caption" color="muted" style={{ paddingHorizontal: spacing.xs }}>
          {joinCaption(
            t('invites.invitedBy', { inviterName }),
            isExpired ? t('invites.expired') : t('invites.expiresOn', { day }),
          )}
          {`\n${t('invites.reissueHint')}`}
        </Text>
      ),
      actions: [
        canSendMail && {
          label: t('invites.resend'),
          icon: Send,
          onPress: () =>
            reissueInvite(invite, { sendMail: true }).then(reportDelivery, showErrorToast),
          requiresConnection: true,
        },
        {
          label: t('invites.share'),
          icon: Share,
          onPress: () =>
            reissueInvite(invite, { sendMail: false }).then(shareInvite, showErrorToast),
          requiresConnection: true,
        },
        {
          label: t('invites.revoke.action'),
          icon: Ban,
          onPress: confirmRevocation,
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  return (
    <Row
      title={email}
      caption={joinCaption(
        invite.role === 'guest' ? invite.partnerName : t('common.roles.member'),
        projectNames,
      )}
      leading={<IconTile icon={Mail} tone="muted" />}
      trailing={
        isExpired ? (
          <Badge label={t('invites.expired')} tone="danger" />
        ) : (
          <GuestBadge person={invite} />
        )
      }
      onPress={openMenu}
    />
  )
}
