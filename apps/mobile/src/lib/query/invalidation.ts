// A query key is [workspaceId, scope, ...] or, for data of the account itself, ['account', ...].
import { queryClient } from './client'

export const ACCOUNT_KEY = ['account', 'profile'] as const
export const WORKSPACE_LIST_KEY = ['account', 'workspaces'] as const

/** The query scopes whose rows show, count or depend on each kind of entity. */
const AFFECTED_SCOPES = {
  workspace: ['member', 'project', 'task'],
  member: ['member', 'project', 'task', 'partner', 'channel', 'event', 'note', 'dashboard'],
  invite: ['invite'],
  partner: ['partner', 'project', 'member'],
  custom_group: ['custom_group', 'project'],
  project: ['project', 'member', 'task', 'channel', 'file', 'event', 'note', 'dashboard'],
  task: ['task', 'project', 'dashboard'],
  channel: ['channel'],
  file: ['file', 'dashboard'],
  event: ['event', 'note', 'dashboard'],
  note: ['note'],
} as const

export type EntityName = keyof typeof AFFECTED_SCOPES

const COALESCING_INTERVAL_MS = 250

/** Keys that were invalidated within the interval, and whether each was requested again since. */
const repeatByHash = new Map<string, boolean>()

/** Invalidates at once, then at most once an interval, so a burst of changes is not a burst of fetches. */
export function invalidateKey(queryKey: readonly string[]): void {
  const hash = queryKey.join()
  const isRepeat = repeatByHash.has(hash)
  repeatByHash.set(hash, isRepeat)
  if (isRepeat) return
  void queryClient.invalidateQueries({ queryKey })
  setTimeout(() => {
    const wasRepeated = repeatByHash.get(hash)
    repeatByHash.delete(hash)
    if (wasRepeated) invalidateKey(queryKey)
  }, COALESCING_INTERVAL_MS)
}

/** Refetches what is on screen, and marks the rest stale, after a change to an entity. */
export function invalidateEntity(workspaceId: string, entity: EntityName): void {
  if (entity === 'workspace' || entity === 'member') invalidateKey(WORKSPACE_LIST_KEY)
  for (const scope of AFFECTED_SCOPES[entity]) invalidateKey([workspaceId, scope])
}
