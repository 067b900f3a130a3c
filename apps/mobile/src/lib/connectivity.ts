// The app is online while its server answers. TanStack Query's onlineManager holds that state.
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import type { NetworkMonitor } from '../services/types'
import { getServerUrl } from '../stores/session'
import { probeServer, subscribeToApiErrors } from './api'
import { getBackoffDelay } from './backoff'

const subscribeToOnline = (listener: () => void) => onlineManager.subscribe(listener)
const getIsOnline = () => onlineManager.isOnline()

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, getIsOnline)
}

/** Goes offline when the network or a request fails, and probes until the server answers. */
export function watchConnectivity(network: NetworkMonitor): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let latestProbeId = 0

  function cancelProbe() {
    clearTimeout(timer)
    latestProbeId += 1
  }

  async function probeUntilOnline(failureCount = 0) {
    cancelProbe()
    const probeId = latestProbeId
    const isReachable = await probeServer(getServerUrl())
    if (probeId !== latestProbeId) return
    onlineManager.setOnline(isReachable)
    if (!isReachable) {
      timer = setTimeout(() => probeUntilOnline(failureCount + 1), getBackoffDelay(failureCount))
    }
  }

  function handleConnectionLoss() {
    if (!getIsOnline()) return
    onlineManager.setOnline(false)
    cancelProbe()
    timer = setTimeout(probeUntilOnline, getBackoffDelay(0))
  }

  const unsubscribers = [
    network.subscribe((isConnected) => (isConnected ? probeUntilOnline() : handleConnectionLoss())),
    focusManager.subscribe((isFocused) => isFocused && probeUntilOnline()),
    subscribeToApiErrors((error) => error.code === 'unreachable' && handleConnectionLoss()),
  ]

  return () => {
    cancelProbe()
    for (const unsubscribe of unsubscribers) unsubscribe()
    onlineManager.setOnline(true)
  }
}
