import { useQuery } from '@tanstack/react-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { fetchAllPages, invalidateEntity } from '../../lib/query'

export type CustomGroup = Schemas['CustomGroupResponse']

export function useCustomGroups() {
  const { id } = useWorkspace()
  return useQuery({
    queryKey: [id, 'custom_group', 'list'],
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
