import { useEffect } from 'react'
import { useWorkspace } from '../../hooks/use-workspace'
import { useRealtimeStore } from '../../lib/realtime'
import { PREFETCH_INTERVAL_MS, prefetchWorkspace } from './prefetch'

/** Prefetches the current workspace on each connection, and at intervals while it lasts. */
export function WorkspacePrefetcher() {
  // A new access revision empties the cache, and gives a new `workspace`.
  const workspace = useWorkspace()
  const isConnected = useRealtimeStore((state) => state.isReady)

  useEffect(() => {
    if (!isConnected) return
    const controller = new AbortController()
    const runPrefetch = () => void prefetchWorkspace(workspace, controller.signal)
    const timer = setInterval(runPrefetch, PREFETCH_INTERVAL_MS)
    runPrefetch()
    return () => {
      controller.abort()
      clearInterval(timer)
    }
  }, [workspace, isConnected])

  return null
}
