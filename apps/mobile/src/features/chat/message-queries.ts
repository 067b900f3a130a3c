import { onlineManager, queryOptions, useQuery } from '@tanstack/react-query'
import { useLayoutEffect } from 'react'
import { api } from '../../lib/api'
import { queryClient } from '../../lib/query'
import { cachePreview } from './channel-queries'
import type { History, StoredMessage } from './history'
import { HistorySync } from './history-sync'

const MESSAGE_SCOPE = 'message'
const MAX_CHANGE_COUNT = 200

const syncByChannelId = new Map<string, HistorySync>()
let connectionId = 0

const getHistoryKey = (workspaceId: string, id: string) => [workspaceId, MESSAGE_SCOPE, id]

export function getHistorySync(workspaceId: string, id: string): HistorySync {
  const queryKey = getHistoryKey(workspaceId, id)
  const path = { id }
  const sync =
    syncByChannelId.get(id) ??
    new HistorySync({
      readHistory: () => queryClient.getQueryData<History>(queryKey),
      writeHistory: (history) => queryClient.setQueryData(queryKey, history),
      fetchPage: (cursor, signal) =>
        api.get('/channels/{id}/messages', { path, query: { cursor }, signal }),
      fetchChanges: (afterMessageId, signal) => {
        const query = { afterMessageId, limit: MAX_CHANGE_COUNT }
        return api.get('/channels/{id}/changes', { path, query, signal })
      },
      getConnectionId: () => connectionId,
    })
  syncByChannelId.set(id, sync)
  return sync
}

/** Fetches the channel's newest page or, if it is cached, the changes since. */
export function createMessagesQuery(workspaceId: string, channelId: string) {
  return queryOptions({
    queryKey: getHistoryKey(workspaceId, channelId),
    queryFn: ({ signal }) => getHistorySync(workspaceId, channelId).synchronize(signal),
    // It compares by index, so a new message would replace every row's object.
    structuralSharing: false,
    meta: { catchesUp: true },
  })
}

export function useHistory(workspaceId: string, channelId: string) {
  // A change of an author's name, avatar or account raises no revision, so catch-up misses it.
  // Opening a channel therefore replaces its cached history. This runs before the query mounts.
  useLayoutEffect(() => {
    if (onlineManager.isOnline()) getHistorySync(workspaceId, channelId).requestReload()
  }, [workspaceId, channelId])
  return useQuery({ ...createMessagesQuery(workspaceId, channelId), refetchOnMount: 'always' })
}

export function cacheMessage(message: StoredMessage, source: 'frame' | 'response'): void {
  getHistorySync(message.workspaceId, message.channelId).receiveMessage(message, source)
  const isNew = message.revision === message.sequence
  cachePreview(message, isNew || message.deletedAt !== null)
}

/** After a `ready` frame: catches up each cached channel in turn, the open one first. */
export async function catchUpChannels(): Promise<void> {
  const startedConnectionId = ++connectionId
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => queryKey[1] === MESSAGE_SCOPE })
    .sort((first, second) => second.getObserversCount() - first.getObserversCount())

  for (const query of queries) {
    // A request from before this socket was ready can have missed a change.
    await queryClient.cancelQueries({ queryKey: query.queryKey })
    if (connectionId !== startedConnectionId) return
    const isCached = queryClient.getQueryData(query.queryKey) !== undefined
    if (!isCached && query.getObserversCount() === 0) continue
    const [workspaceId, , channelId] = query.queryKey as [string, string, string]
    await queryClient.prefetchQuery({
      ...createMessagesQuery(workspaceId, channelId),
      staleTime: 0,
    })
  }
}

/** Ends a running catch-up, and forgets the account's channels. */
export function resetHistorySyncs(): void {
  connectionId += 1
  syncByChannelId.clear()
}
