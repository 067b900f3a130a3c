import { create } from 'zustand'
import { usePreferencesStore } from './preferences'

/** The token is stored with its server, so that it is never sent to another one. */
export type Session = { serverUrl: string; token: string; userId: string }

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }))

export function getServerUrl(): string {
  return useSessionStore.getState().session?.serverUrl ?? usePreferencesStore.getState().serverUrl
}

export function useServerUrl(): string {
  const preferredUrl = usePreferencesStore((state) => state.serverUrl)
  return useSessionStore((state) => state.session?.serverUrl ?? preferredUrl)
}

/** Identifies one account on one server in the keys of stored data. */
export function getAccountKey({ serverUrl, userId }: Session): string {
  return `${serverUrl}|${userId}`
}
