import { queryOptions, useQuery } from '@tanstack/react-query'
import { useContentId } from '../../hooks/use-content-id'
import { api, type Schemas } from '../../lib/api'
import { useOutbox } from '../../lib/outbox'
import { ACCOUNT_KEY, fetchAllPages, invalidateEntity, queryClient } from '../../lib/query'
import { useServices } from '../../services/context'
import { endSession } from '../auth/session'
import { eraseUnsentWork } from '../auth/sign-out'
import { workspacesQuery } from '../workspaces/queries'

export type AuthSession = Schemas['AuthSessionResponse']

const authSessionsQuery = queryOptions({
  queryKey: ['account', 'auth-sessions'],
  queryFn: ({ signal }) =>
    fetchAllPages((query) => api.get('/account/auth-sessions', { query, signal })),
  staleTime: 0,
})

export function useAuthSessions() {
  return useQuery(authSessionsQuery)
}

export function revokeAuthSession(id: string): Promise<void> {
  return api
    .delete('/account/auth-sessions/{id}', { path: { id } })
    .finally(() => queryClient.invalidateQueries(authSessionsQuery))
}

export async function renameAccount(displayName: string): Promise<void> {
  queryClient.setQueryData(ACCOUNT_KEY, await api.patch('/account', { body: { displayName } }))
  for (const { id } of queryClient.getQueryData(workspacesQuery.queryKey) ?? []) {
    invalidateEntity(id, 'member')
  }
}

export function changePassword(body: Schemas['PasswordChange']): Promise<void> {
  return api.put('/account/password', { body })
}

export function useSendFeedback() {
  const getContentId = useContentId()
  return ({ body }: { body: string }) =>
    api.post('/feedback', { body: { id: getContentId(body), body } })
}

export function useDeleteAccount() {
  const services = useServices()
  const outbox = useOutbox()
  return async (body: Schemas['AccountDelete']) => {
    await api.delete('/account', { body })
    await eraseUnsentWork(outbox)
    await endSession(services)
  }
}
