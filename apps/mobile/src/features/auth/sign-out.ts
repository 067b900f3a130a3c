import { t } from '../../i18n'
import { api } from '../../lib/api'
import type { Outbox } from '../../lib/outbox'
import type { Services } from '../../services/types'
import { requestConfirmation } from '../../stores/overlays'
import { useSessionStore } from '../../stores/session'
import { countUnsentDrafts, eraseDrafts } from '../chat/drafts'
import { endSession } from './session'

/** Warns if there is unsent work. Resolves to false if the user chooses to keep it. */
export async function confirmSignOut(outbox: Outbox): Promise<boolean> {
  const count = outbox.items.length + countUnsentDrafts()
  if (count === 0) return true
  return requestConfirmation({
    title: t('profile.unsentWarning.title', { count }),
    message: t('profile.unsentWarning.message'),
    confirmLabel: t('profile.unsentWarning.confirm'),
    isDestructive: true,
  })
}

/** Erases what the user typed and has not sent. Revocation never does. */
export async function eraseUnsentWork(outbox: Outbox): Promise<void> {
  const { session } = useSessionStore.getState()
  await Promise.all([outbox.erase(), session && eraseDrafts(session)])
}

export async function signOut(services: Services, outbox: Outbox): Promise<void> {
  await eraseUnsentWork(outbox)
  // Signing out works offline too. The auth session then expires on the server by itself.
  api.post('/auth/logout', {}).catch(() => undefined)
  await endSession(services)
}
