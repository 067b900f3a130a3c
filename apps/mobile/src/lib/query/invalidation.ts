// A query key is [workspaceId, scope, ...] or, for data of the account itself, ['account', ...].
import { queryClient } from './client'

export const ACCOUNT_KEY = ['account', 'profile'] as const
export const WORKSPACE_LIST_KEY = ['account', 'workspaces'] as const

/** The query scopes whose rows show, count or depend on each kind of entity. */
const AFFECTED_SCOPES = {
  workspace: ['member', 'project', 'task'],
  member: ['member', 'project', 'task', 'partner', 'channel', 'event', 'note', 'dashboard'],
  invite: ['invite'],
  partner: ['partner', 'project', 'member', 'channel', 'invite'],
  custom_group: ['custom_group', 'project'],
  project: ['project', 'member', 'task', 'channel', 'file', 'event', 'note', 'dashboard'],
  task: ['task', 'project', 'dashboard'],
  channel: ['channel'],
  file: ['file', 'dashboard'],
  event: ['event', 'note', 'dashboard'],
  note: ['note'],
} as const

export type EntityName = keyof typeof AFFECTED_SCOPES

const MIN_INTERVAL_MS = 250
const MAX_INTERVAL_MS = 2000

/** Keys that were invalidated within their interval, and whether each was requested again since. */
const repeatByHash = new Map<string, boolean>()

function startInterval(queryKey: readonly string[], intervalMs: number): void {
  const hash = queryKey.join()
  repeatByHash.set(hash, false)
  void queryClient.invalidateQueries({ queryKey })
  setTimeout(() => {
    if (repeatByHash.get(hash)) startInterval(queryKey, Math.min(2 * intervalMs, MAX_INTERVAL_MS))
    else repeatByHash.delete(hash)
  }, intervalMs)
}

/** Invalidates at once. During a burst of changes it repeats at growing intervals instead. */
export function invalidateKey(queryKey: readonly string[]): void {
  if (repeatByHash.has(queryKey.join())) repeatByHash.set(queryKey.join(), true)
  else startInterval(queryKey, MIN_INTERVAL_MS)
}

/** Refetches what is on screen, and marks the rest stale, after a change to an entity. */
export function invalidateEntity(workspaceId: string, entity: EntityName): void {
  if (entity === 'workspace' || entity === 'member') invalidateKey(WORKSPACE_LIST_KEY)
  for (const scope of AFFECTED_SCOPES[entity]) invalidateKey([workspaceId, scope])
}
