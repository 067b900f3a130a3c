import { useQuery } from '@tanstack/react-query'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { getTimeZone } from '../../lib/dates'

export type PersonalDashboard = Schemas['PersonalDashboard']

export function usePersonalDashboard() {
  const { id } = useWorkspace()
  return useQuery({
    queryKey: [id, 'dashboard', 'personal'],
    queryFn: ({ signal }) =>
      api.get('/workspaces/{id}/dashboard', {
        path: { id },
        query: { timeZone: getTimeZone() },
        signal,
      }),
  })
}
