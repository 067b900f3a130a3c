// The invite link that was opened or pasted last. It is kept until it is answered or dismissed.
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { t } from '../../i18n'
import type { Services } from '../../services/types'
import { showErrorToast, showToast } from '../../stores/overlays'
import { usePreferencesStore } from '../../stores/preferences'
import { useServerUrl, useSessionStore } from '../../stores/session'
import { type InviteLink, parseInviteLink } from './invite-link'

const STORAGE_KEY = 'inviteLink'

/** `id` stands for the token in query keys. */
export type PendingLink = InviteLink & { id: string }

type State = {
  link: PendingLink | null
  /** Whether the invite has been shown since the last sign-in or sign-out. */
  isPresented: boolean
}

export const usePendingLinkStore = create<State>(() => ({ link: null, isPresented: false }))

/** Null while the link belongs to another server, which must not receive its token. */
export function useCurrentServerLink(): PendingLink | null {
  const serverUrl = useServerUrl()
  return usePendingLinkStore(({ link }) => (link?.serverUrl === serverUrl ? link : null))
}

export function savePendingLink({ secretStorage }: Services, inviteLink: InviteLink): void {
  const link = { ...inviteLink, id: randomUUID() }
  usePendingLinkStore.setState({ link, isPresented: false })
  secretStorage.setItem(STORAGE_KEY, JSON.stringify(link)).catch(showErrorToast)
}

export function clearPendingLink({ secretStorage }: Services): void {
  usePendingLinkStore.setState({ link: null })
  secretStorage.removeItem(STORAGE_KEY).catch(showErrorToast)
}

function receiveUrl(services: Services, url: string | null): void {
  const link = url && parseInviteLink(url)
  if (link) savePendingLink(services, link)
  else if (url?.startsWith('liaise://invite'))
    showToast({ message: t('invites.paste.invalid'), tone: 'danger' })
}

export async function restorePendingLink(services: Services): Promise<void> {
  const json = await services.secretStorage.getItem(STORAGE_KEY)
  usePendingLinkStore.setState({ link: json ? JSON.parse(json) : null, isPresented: false })
  receiveUrl(services, await services.incomingLinks.getInitialUrl())
}

/** Receives links while the app runs. Start it once the stored state has been restored. */
export function watchInviteLinks(services: Services): () => void {
  const unsubscribers = [
    services.incomingLinks.subscribe((url) => receiveUrl(services, url)),
    useSessionStore.subscribe(() => usePendingLinkStore.setState({ isPresented: false })),
    // A workspace is selected in the picker, which shows the invite.
    usePreferencesStore.subscribe((preferences, previous) => {
      if (preferences.workspaceIdByUserId !== previous.workspaceIdByUserId)
        usePendingLinkStore.setState({ isPresented: true })
    }),
  ]
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe()
  }
}
