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

function useSelectedWorkspaceId(): string | undefined {
  const { userId } = useSession()
  return usePreferencesStore((state) => state.workspaceIdByUserId[userId])
}

/** Undefined if none is selected, or the user no longer belongs to the selected one. */
export function useSelectedWorkspace(): Workspace | undefined {
  const selectedId = useSelectedWorkspaceId()
  return useWorkspaces().data?.find(({ id }) => id === selectedId)
}

/** Whether the selected workspace was deleted, or the user was removed from it. */
export function useHasLostWorkspace(): boolean {
  const selectedId = useSelectedWorkspaceId()
  const workspaces = useWorkspaces().data
  return Boolean(selectedId && workspaces?.every(({ id }) => id !== selectedId))
}

export function deselectWorkspace(userId: string): void {
  const { [userId]: _selectedId, ...workspaceIdByUserId } =
    usePreferencesStore.getState().workspaceIdByUserId
  usePreferencesStore.setState({ workspaceIdByUserId })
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

function forgetWorkspace(id: string, userId: string): void {
  deselectWorkspace(userId)
  queryClient.setQueryData(workspacesQuery.queryKey, (workspaces) =>
    workspaces?.filter((workspace) => workspace.id !== id),
  )
  void queryClient.invalidateQueries(workspacesQuery)
}

export async function leaveWorkspace(id: string, userId: string): Promise<void> {
  await api.delete('/workspaces/{id}/members/{userId}', { path: { id, userId } })
  forgetWorkspace(id, userId)
}

export async function deleteWorkspace(
  id: string,
  userId: string,
  confirmationName: string,
): Promise<void> {
  await api.delete('/workspaces/{id}', { path: { id }, body: { confirmationName } })
  forgetWorkspace(id, userId)
}
