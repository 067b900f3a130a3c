import { Image } from 'expo-image'
import type { Schemas } from '../../lib/api'
import { ACCOUNT_KEY, queryClient } from '../../lib/query'
import { erasePersistedQueries } from '../../lib/query/persistence'
import type { Services } from '../../services/types'
import { getServerUrl, type Session, useSessionStore } from '../../stores/session'

const SESSION_KEY = 'session'

export async function restoreSession({ secretStorage }: Services): Promise<void> {
  const json = await secretStorage.getItem(SESSION_KEY)
  useSessionStore.setState({ session: json ? JSON.parse(json) : null })
}

export async function startSession(
  { secretStorage }: Services,
  { token, user }: Schemas['AuthResponse'],
): Promise<void> {
  const session: Session = { serverUrl: getServerUrl(), token, userId: user.id }
  await secretStorage.setItem(SESSION_KEY, JSON.stringify(session))
  // A screen of the previous account can have written to the cache while it unmounted.
  queryClient.clear()
  useSessionStore.setState({ session })
  queryClient.setQueryData(ACCOUNT_KEY, user)
}

/** Forgets the token and wipes the account's cached data. Its outbox stays. */
export async function endSession({ secretStorage }: Services): Promise<void> {
  useSessionStore.setState({ session: null })
  queryClient.clear()
  await Promise.all([
    secretStorage.removeItem(SESSION_KEY),
    erasePersistedQueries(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ])
}
