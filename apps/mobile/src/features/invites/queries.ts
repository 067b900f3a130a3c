import { queryOptions, skipToken, useQuery } from '@tanstack/react-query'
import { useWorkspace, type Workspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { fetchAllPages, invalidateEntity, queryClient } from '../../lib/query'
import { cacheWorkspace } from '../workspaces/queries'
import { useCurrentServerLink } from './pending-link'

export type Invite = Schemas['InviteResponse']
export type IssuedInvite = Schemas['IssuedInviteResponse']
export type ReceivedInvite = Schemas['ReceivedInviteResponse']
export type GuestPreviewScope = { projectIds: string[]; userId?: string; partnerId?: string }

export function usePendingInvites(partnerId?: string) {
  const { id } = useWorkspace()
  return useQuery({
    queryKey: [id, 'invite', 'list', { partnerId }],
    queryFn: ({ signal }) =>
      fetchAllPages((page) =>
        api.get('/workspaces/{id}/invites', {
          path: { id },
          query: { ...page, partnerId },
          signal,
        }),
      ),
  })
}

/** Sends no id: a repeated attempt replaces the first invite, and so still returns a link. */
export function createInvite(id: string, body: Schemas['InviteCreate']): Promise<IssuedInvite> {
  return api
    .post('/workspaces/{id}/invites', { path: { id }, body })
    .finally(() => invalidateEntity(id, 'invite'))
}

export function reissueInvite(
  invite: Invite,
  body: Schemas['InviteResend'],
): Promise<IssuedInvite> {
  return api
    .post('/invites/{id}/resend', { path: { id: invite.id }, body })
    .finally(() => invalidateEntity(invite.workspaceId, 'invite'))
}

export function revokeInvite({ id, workspaceId }: Invite): Promise<void> {
  return api
    .delete('/invites/{id}', { path: { id } })
    .finally(() => invalidateEntity(workspaceId, 'invite'))
}

/** Never cached, because staff decide on it what to disclose. */
export function useGuestPreview(scope: GuestPreviewScope) {
  const { id } = useWorkspace()
  return useQuery({
    queryKey: [id, 'invite', 'guest-preview', scope],
    queryFn: ({ signal }) =>
      api.get('/workspaces/{id}/guest-preview', { path: { id }, query: scope, signal }),
    enabled: scope.projectIds.length > 0,
    gcTime: 0,
    meta: { isTransient: true },
  })
}

export const receivedInvitesQuery = queryOptions({
  queryKey: ['account', 'invites'],
  queryFn: ({ signal }) => fetchAllPages((query) => api.get('/invites', { query, signal })),
  staleTime: 0,
})

export function useReceivedInvites() {
  return useQuery(receivedInvitesQuery)
}

/** The invite of the pending link. It has no data while there is no link to the current server. */
export function useLinkedInvite() {
  const link = useCurrentServerLink()
  return useQuery({
    queryKey: ['account', 'linked-invite', link?.id],
    queryFn: link
      ? ({ signal }) => api.post('/invites/lookup', { body: { token: link.token }, signal })
      : skipToken,
    meta: { isTransient: true },
  })
}

export function forgetReceivedInvite(id: string): void {
  queryClient.setQueryData(receivedInvitesQuery.queryKey, (invites) =>
    invites?.filter((invite) => invite.id !== id),
  )
}

export function acceptInvite(id: string, token?: string): Promise<Workspace> {
  return api.post('/invites/{id}/accept', { path: { id }, body: { token } }).then(cacheWorkspace)
}

export function declineInvite(id: string, token?: string): Promise<void> {
  return api.post('/invites/{id}/decline', { path: { id }, body: { token } })
}
