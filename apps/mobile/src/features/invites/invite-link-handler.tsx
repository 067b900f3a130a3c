import { useContext, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { SessionContext } from '../../hooks/use-session'
import { WorkspaceContext } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import { OutboxContext } from '../../lib/outbox'
import { useServices } from '../../services/context'
import { requestConfirmation } from '../../stores/overlays'
import { usePreferencesStore } from '../../stores/preferences'
import { useServerUrl } from '../../stores/session'
import { confirmSignOut, signOut } from '../auth/sign-out'
import { clearPendingLink, useCurrentServerLink, usePendingLinkStore } from './pending-link'

function useServerSwitch(): void {
  const { t } = useTranslation()
  const services = useServices()
  const isSignedIn = useContext(SessionContext) !== null
  const outbox = useContext(OutboxContext)
  const currentUrl = useServerUrl()
  const link = usePendingLinkStore(({ link }) => (link?.serverUrl === currentUrl ? null : link))

  const confirmSwitch = useEffectEvent(async (serverUrl: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('invites.switchServer.title'),
      message: t(isSignedIn ? 'invites.switchServer.signedIn' : 'invites.switchServer.signedOut', {
        serverUrl,
      }),
      confirmLabel: t('invites.switchServer.confirm'),
    })
    return isConfirmed && (!outbox || (await confirmSignOut(outbox)))
  })

  useEffect(() => {
    if (!link) return
    let isCurrent = true
    void confirmSwitch(link.serverUrl).then(async (isConfirmed) => {
      // A replaced navigator closes its sheets. That is no answer, and the next one asks again.
      if (!isCurrent) return
      if (!isConfirmed) return clearPendingLink(services)
      // Requests go to the session's own server until the session has ended.
      usePreferencesStore.setState({ serverUrl: link.serverUrl })
      if (outbox) await signOut(services, outbox)
    })
    return () => {
      isCurrent = false
    }
  }, [link, outbox, services])
}

/** Asks before a link switches servers, and opens the screen that shows its invite. */
export function InviteLinkHandler() {
  const navigation = useAppNavigation()
  const isSignedIn = useContext(SessionContext) !== null
  const hasWorkspace = useContext(WorkspaceContext) !== null
  const link = useCurrentServerLink()
  const isPresented = usePendingLinkStore((state) => state.isPresented)
  useServerSwitch()

  useEffect(() => {
    // Without a workspace the picker is already the first screen.
    if (!link || isPresented || (isSignedIn && !hasWorkspace)) return
    usePendingLinkStore.setState({ isPresented: true })
    navigation.navigate(isSignedIn ? 'WorkspacePicker' : 'SignUp')
  }, [link, isPresented, isSignedIn, hasWorkspace, navigation])

  return null
}
