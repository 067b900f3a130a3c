import { useMutation } from '@tanstack/react-query'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, Card, NameTile, Notice, Row } from '../../components'
import { useSession } from '../../hooks/use-session'
import { WorkspaceContext } from '../../hooks/use-workspace'
import { getErrorMessage, isRetryableError } from '../../lib/api'
import { useAppNavigation } from '../../lib/navigation'
import { useServices } from '../../services/context'
import { requestConfirmation } from '../../stores/overlays'
import { selectWorkspace } from '../../stores/preferences'
import { spacing } from '../../theme'
import { useAccount, useSignOut } from '../auth/queries'
import { clearPendingLink } from './pending-link'
import { acceptInvite, declineInvite, forgetReceivedInvite, type ReceivedInvite } from './queries'

/** `token` is set for the invite of the pending link. */
type Props = { invite: ReceivedInvite; token?: string }

function useInviteReply({ invite, token }: Props) {
  const services = useServices()
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const currentWorkspace = useContext(WorkspaceContext)

  function dismissInvite() {
    forgetReceivedInvite(invite.id)
    if (token) clearPendingLink(services)
  }

  const reply = useMutation({
    async mutationFn(answer: 'accept' | 'decline') {
      await (answer === 'accept' ? acceptInvite : declineInvite)(invite.id, token)
      dismissInvite()
      if (answer === 'decline') return
      if (invite.workspaceId === currentWorkspace?.id) navigation.popToTop()
      else selectWorkspace(userId, invite.workspaceId)
    },
  })
  return { reply, dismissInvite }
}

function InviteActions(props: Props) {
  const { email, workspaceName } = props.invite
  const { t } = useTranslation()
  const account = useAccount().data
  const signOut = useSignOut()
  const { reply, dismissInvite } = useInviteReply(props)
  const buttonProps = { isCompact: true, style: styles.button }
  const dismissAction = { label: t('invites.dismiss'), onPress: dismissInvite }

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      title: t('invites.received.declineTitle', { workspaceName }),
      message: t('invites.received.declineMessage'),
      confirmLabel: t('invites.received.decline'),
      isDestructive: true,
    })
    if (isConfirmed) reply.mutate('decline')
  }

  if (account && account.email.toLowerCase() !== email.toLowerCase()) {
    return (
      <>
        <Notice message={t('invites.received.mismatch', { email, accountEmail: account.email })} />
        <View style={styles.buttons}>
          <Button {...buttonProps} {...dismissAction} variant="outline" />
          <Button {...buttonProps} label={t('invites.received.switchAccount')} onPress={signOut} />
        </View>
      </>
    )
  }
  if (reply.error && !isRetryableError(reply.error)) {
    return <Notice message={getErrorMessage(reply.error)} action={dismissAction} />
  }
  return (
    <>
      {reply.error && <Notice message={getErrorMessage(reply.error)} />}
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          label={t('invites.received.decline')}
          variant="outline"
          onPress={confirmDecline}
          disabled={reply.isPending}
          requiresConnection
        />
        <Button
          {...buttonProps}
          label={t('invites.received.accept')}
          onPress={() => reply.mutate('accept')}
          isBusy={reply.isPending}
          requiresConnection
        />
      </View>
    </>
  )
}

export function ReceivedInviteCard(props: Props) {
  const { workspaceName, inviterName, role } = props.invite
  const { t } = useTranslation()
  return (
    <Card style={styles.card}>
      <Row
        title={workspaceName}
        caption={t(`invites.received.${role === 'guest' ? 'asGuest' : 'asMember'}`, {
          inviterName,
        })}
        leading={<NameTile name={workspaceName} initialCount={2} />}
        style={styles.row}
      />
      <InviteActions {...props} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
