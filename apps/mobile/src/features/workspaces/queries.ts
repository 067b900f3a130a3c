import { queryOptions, useQuery } from '@tanstack/react-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useSession } from '../../hooks/use-session'
import type { Workspace } from '../../hooks/use-workspace'
import { api } from '../../lib/api'
import { fetchAllPages, queryClient, WORKSPACE_LIST_KEY } from '../../lib/query'
import { usePreferencesStore } from '../../stores/preferences'

export const workspacesQuery = queryOptions({
  queryKey: WORKSPACE_LIST_KEY,
  queryFn: ({ signal }) => fetchAllPages((query) => api.get('/workspaces', { query, signal })),
})

export function useWorkspaces() {
  return useQuery(workspacesQuery)
}

/** Undefined if none is selected, or the user no longer belongs to the selected one. */
export function useSelectedWorkspace(): Workspace | undefined {
  const { userId } = useSession()
  const selectedId = usePreferencesStore((state) => state.workspaceIdByUserId[userId])
  return useWorkspaces().data?.find(({ id }) => id === selectedId)
}

export function cacheWorkspace(workspace: Workspace): Workspace {
  queryClient.setQueryData(workspacesQuery.queryKey, (workspaces = []) => [
    ...workspaces.filter(({ id }) => id !== workspace.id),
    workspace,
  ])
  void queryClient.invalidateQueries(workspacesQuery)
  return workspace
}

export const workspaceWriter: RowWriter<{ name: string }, Workspace> = {
  create: (body) => api.post('/workspaces', { body }).then(cacheWorkspace),
  update: (id, body) => api.patch('/workspaces/{id}', { path: { id }, body }).then(cacheWorkspace),
}
