// Keeps cached rows current with other people's changes, and drops those that are no longer readable.
import { Image } from 'expo-image'
import type { Workspace } from '../../hooks/use-workspace'
import { invalidateEntity, queryClient } from '../../lib/query'
import { type ServerFrame, subscribeToFrames } from '../../lib/realtime'
import { workspacesQuery } from './queries'

function dropWorkspaceCache(workspaceId: string): void {
  const filters = { queryKey: [workspaceId] }
  queryClient.removeQueries({ ...filters, predicate: (query) => query.getObserversCount() === 0 })
  // A reset would bring back a query's initialData, so the data is cleared explicitly.
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    void query.cancel({ silent: true })
    query.setState({ data: undefined, status: 'pending', fetchStatus: 'idle', dataUpdatedAt: 0 })
  }
  void queryClient.invalidateQueries(filters)
  void Image.clearMemoryCache()
  void Image.clearDiskCache()
}

function handleFrame(frame: ServerFrame): void {
  if (frame.type === 'entity.changed') invalidateEntity(frame.data.workspaceId, frame.data.entity)
  if (frame.type === 'access.changed') void queryClient.invalidateQueries(workspacesQuery)
  // Changes from while the socket was closed. Queries with `meta.catchesUp` fetch their own.
  if (frame.type === 'ready')
    void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.catchesUp })
}

/** Drops a workspace's rows when it leaves the user's list, or its access revision changes. */
function watchAccessRevisions(): () => void {
  const getWorkspaces = () => queryClient.getQueryData(workspacesQuery.queryKey)
  let knownWorkspaces: Workspace[] = getWorkspaces() ?? []

  return queryClient.getQueryCache().subscribe(({ query }) => {
    const workspaces = query.queryKey[1] === workspacesQuery.queryKey[1] && getWorkspaces()
    if (!workspaces || workspaces === knownWorkspaces) return
    const staleWorkspaces = knownWorkspaces.filter(
      ({ id, accessRevision }) =>
        workspaces.find((workspace) => workspace.id === id)?.accessRevision !== accessRevision,
    )
    knownWorkspaces = workspaces
    for (const { id } of staleWorkspaces) dropWorkspaceCache(id)
  })
}

export function startLiveUpdates(): () => void {
  const unsubscribers = [subscribeToFrames(handleFrame), watchAccessRevisions()]
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe()
  }
}
