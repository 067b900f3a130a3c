import { endSession } from '../features/auth/session'
import { subscribeToApiErrors } from '../lib/api'
import { watchConnectivity } from '../lib/connectivity'
import { createOutboxStorage, Outbox } from '../lib/outbox'
import { erasePersistedQueries, persistQueries, restoreQueries } from '../lib/query/persistence'
import { startRealtime } from '../lib/realtime'
import type { Services } from '../services/types'
import { showErrorToast } from '../stores/overlays'
import { getAccountKey, type Session, useSessionStore } from '../stores/session'
import { ACCOUNT_PROCESSES, OUTBOX_OPERATIONS } from './registry'

/**
 * Starts what lives as long as a signed-in account: its cache, outbox and connections.
 * Calls `onReady` once the stored data has been restored. Returns the function that stops it all.
 */
export function startAccountRuntime(
  session: Session,
  services: Services,
  onReady: (outbox: Outbox) => void,
): () => void {
  const accountKey = getAccountKey(session)
  const outbox = new Outbox(
    createOutboxStorage(accountKey, erasePersistedQueries),
    OUTBOX_OPERATIONS,
  )
  // Stops before React unmounts, so that nothing is sent or stored once the session has ended.
  const stopFunctions = [useSessionStore.subscribe(stopRuntime), () => outbox.stop()]
  let isStopped = false

  function stopRuntime() {
    isStopped = true
    for (const stop of stopFunctions.splice(0)) stop()
  }

  function handleRevocation() {
    showErrorToast({ code: 'invalid_token' })
    void endSession(services)
  }

  async function startProcesses() {
    await restoreQueries(accountKey)
    if (isStopped) return
    stopFunctions.push(
      watchConnectivity(services.network),
      persistQueries(accountKey),
      subscribeToApiErrors((error) => error.code === 'invalid_token' && handleRevocation()),
      ...ACCOUNT_PROCESSES.map((start) => start({ session, services, outbox })),
      startRealtime(session, services.createSocket, handleRevocation),
    )
    await outbox.start()
    onReady(outbox)
  }

  void startProcesses()
  return stopRuntime
}
