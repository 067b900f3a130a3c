import { useMutation, useQuery } from '@tanstack/react-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { fetchAllPages, invalidateEntity, queryClient } from '../../lib/query'
import { showErrorToast } from '../../stores/overlays'

export type CustomGroup = Schemas['CustomGroupResponse']

const getListKey = (workspaceId: string) => [workspaceId, 'custom_group', 'list']

export function useCustomGroups() {
  const { id } = useWorkspace()
  return useQuery({
    queryKey: getListKey(id),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        api.get('/workspaces/{id}/custom-groups', { path: { id }, query, signal }),
      ),
  })
}

export function useCustomGroupWriter(): RowWriter<{ name: string }, CustomGroup> {
  const path = { id: useWorkspace().id }
  const refreshGroups = () => invalidateEntity(path.id, 'custom_group')
  return {
    create: (body) =>
      api.post('/workspaces/{id}/custom-groups', { path, body }).finally(refreshGroups),
    update: (id, body) =>
      api.patch('/custom-groups/{id}', { path: { id }, body }).finally(refreshGroups),
  }
}

type Move = { group: CustomGroup; index: number }

/** Reorders the cached list at once. Moves are sent one at a time, in order. */
export function useMoveCustomGroup(): (move: Move) => void {
  const workspaceId = useWorkspace().id
  const queryKey = getListKey(workspaceId)
  return useMutation({
    scope: { id: 'custom-group-order' },
    mutationFn: ({ group: { id }, index }: Move) =>
      api.patch('/custom-groups/{id}', { path: { id }, body: { sortOrder: index } }),
    async onMutate({ group, index }) {
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData<CustomGroup[]>(queryKey, (groups = []) => {
        const others = groups.filter(({ id }) => id !== group.id)
        return [...others.slice(0, index), group, ...others.slice(index)]
      })
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidateEntity(workspaceId, 'custom_group'),
  }).mutate
}

export function deleteCustomGroup({ id, workspaceId }: CustomGroup): Promise<void> {
  return api
    .delete('/custom-groups/{id}', { path: { id } })
    .finally(() => invalidateEntity(workspaceId, 'custom_group'))
}
