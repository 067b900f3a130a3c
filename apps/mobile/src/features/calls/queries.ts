import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { createPagedQuery, queryClient } from '../../lib/query'
import type { CallMode } from '../../services/calls/types'

export type Call = Schemas['CallResponse']
export type CallListItem = Schemas['CallListItem']
export type CallReference = Pick<Call, 'workspaceId' | 'id'>

/** Where a call takes place. */
export type CallParent = { kind: 'channels' | 'events'; id: string }

export function getCallParent({ channelId, eventId }: Schemas['CallSummary']): CallParent {
  return channelId ? { kind: 'channels', id: channelId } : { kind: 'events', id: eventId ?? '' }
}

const getListKey = (workspaceId: string, { id }: CallParent) => [workspaceId, 'call', 'list', id]

export function createCallQuery({ workspaceId, id }: CallReference) {
  return queryOptions({
    queryKey: [workspaceId, 'call', 'detail', id],
    queryFn: ({ signal }) => api.get('/calls/{id}', { path: { id }, signal }),
    meta: { isTransient: true },
  })
}

/** Does not use `fetchQuery`, which rejects if `invalidateCall` cancels it. */
export async function loadCall(reference: CallReference): Promise<Call> {
  const cachedCall = queryClient.getQueryData(createCallQuery(reference).queryKey)
  return cachedCall ?? api.get('/calls/{id}', { path: { id: reference.id } })
}

/** The latest state of `call`. */
export function useCall(call: Call): Call {
  return useQuery(createCallQuery(call)).data ?? call
}

/** Newest first, so an active call is the first. */
export function useCalls(parent: CallParent) {
  return useInfiniteQuery(
    createPagedQuery(getListKey(useWorkspace().id, parent), (cursor, signal) =>
      api.get(`/${parent.kind}/{id}/calls`, { path: { id: parent.id }, query: { cursor }, signal }),
    ),
  )
}

export function useOngoingCall(parent: CallParent): CallListItem | undefined {
  return useCalls(parent).data?.find((call) => call.endedAt === null)
}

/** Returns the parent's active call, which it starts if there is none. */
export async function startCall({ kind, id }: CallParent, mode: CallMode): Promise<Call> {
  const call = await api.post(`/${kind}/{id}/calls`, { path: { id }, body: { mode } })
  queryClient.setQueryData(createCallQuery(call).queryKey, call)
  return call
}

export function invalidateCall(call: Schemas['CallSummary']): void {
  const listKey = getListKey(call.workspaceId, getCallParent(call))
  for (const queryKey of [listKey, createCallQuery(call).queryKey]) {
    // An invalidation alone would not restart a first fetch, whose answer may predate the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }))
  }
}
