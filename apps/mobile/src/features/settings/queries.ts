import { api, type Schemas } from '../../lib/api'
import { invalidateEntity } from '../../lib/query'
import { cacheWorkspace } from '../workspaces/queries'

function refreshMembers(workspaceId: string): void {
  invalidateEntity(workspaceId, 'member')
  invalidateEntity(workspaceId, 'invite')
}

export async function updateMember(
  id: string,
  userId: string,
  body: Schemas['MemberUpdate'],
): Promise<void> {
  await api.patch('/workspaces/{id}/members/{userId}', { path: { id, userId }, body })
  refreshMembers(id)
}

export async function removeMember(id: string, userId: string): Promise<void> {
  await api.delete('/workspaces/{id}/members/{userId}', { path: { id, userId } })
  refreshMembers(id)
}

export async function transferOwnership(id: string, userId: string): Promise<void> {
  cacheWorkspace(
    await api.post('/workspaces/{id}/ownership-transfer', { path: { id }, body: { userId } }),
  )
  refreshMembers(id)
}
