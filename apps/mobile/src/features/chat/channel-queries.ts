import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useRowQuery } from '../../hooks/use-row-query'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import {
  createPagedQuery,
  getSearchOptions,
  invalidateEntity,
  invalidateKey,
  listCachedItems,
  queryClient,
  updateCachedItems,
} from '../../lib/query'
import type { StoredMessage } from './history'

/** The counts are absent until the detail of a list's row has been fetched. */
export type Channel = Schemas['ChannelResponse'] & Partial<Schemas['ChannelDetailResponse']>

type ChannelReference = Pick<Channel, 'id' | 'workspaceId'>

const channelKeys = {
  list: (workspaceId: string) => [workspaceId, 'channel', 'list'],
  unread: (workspaceId: string) => [workspaceId, 'channel', 'unread'],
  detail: (workspaceId: string, id: string) => [workspaceId, 'channel', 'detail', id],
  members: (workspaceId: string, id: string) => [workspaceId, 'channel', 'members', id],
}

export function createChannelsQuery(id: string) {
  return createPagedQuery<Channel>(channelKeys.list(id), (cursor, signal) =>
    api.get('/workspaces/{id}/channels', { path: { id }, query: { cursor }, signal }),
  )
}

export function useChannels() {
  return useInfiniteQuery(createChannelsQuery(useWorkspace().id))
}

export function useUnreadCount(): number {
  const { id } = useWorkspace()
  const query = useQuery({
    queryKey: channelKeys.unread(id),
    queryFn: ({ signal }) => api.get('/workspaces/{id}/unread-summary', { path: { id }, signal }),
  })
  return query.data?.unreadCount ?? 0
}

export function findListedChannel(workspaceId: string, id: string): Channel | undefined {
  return listCachedItems<Channel>(channelKeys.list(workspaceId)).find((row) => row.id === id)
}

export function createChannelQuery(workspaceId: string, id: string) {
  return queryOptions({
    queryKey: channelKeys.detail(workspaceId, id),
    queryFn: ({ signal }): Promise<Channel> => api.get('/channels/{id}', { path: { id }, signal }),
  })
}

export function useChannel(id: string) {
  const workspaceId = useWorkspace().id
  return useRowQuery(createChannelQuery(workspaceId, id), () => findListedChannel(workspaceId, id))
}

export function useChannelMembers(id: string, search = '') {
  const queryKey = [...channelKeys.members(useWorkspace().id, id), search]
  return useInfiniteQuery({
    ...createPagedQuery(queryKey, (cursor, signal) =>
      api.get('/channels/{id}/members', { path: { id }, query: { query: search, cursor }, signal }),
    ),
    ...getSearchOptions(search),
  })
}

function updateListedChannel(
  { id, workspaceId }: ChannelReference,
  update: (channel: Channel) => Channel,
): void {
  updateCachedItems<Channel>(channelKeys.list(workspaceId), (rows) =>
    rows.map((row) => (row.id === id ? update(row) : row)),
  )
}

/** The server counts unread messages and orders the list, so both are refetched. */
function invalidateActivity(workspaceId: string): void {
  invalidateKey(channelKeys.list(workspaceId))
  invalidateKey(channelKeys.unread(workspaceId))
}

/** Updates the channel's preview at once. */
export function cachePreview(message: StoredMessage, affectsUnreadCount: boolean): void {
  const { workspaceId, channelId } = message
  const preview = findListedChannel(workspaceId, channelId)?.lastMessage
  const isPreview =
    preview?.id === message.id
      ? message.revision > preview.revision
      : !message.deletedAt && message.sequence > (preview?.sequence ?? 0)
  if (isPreview) {
    const lastMessage = message.deletedAt ? null : message
    updateListedChannel({ id: channelId, workspaceId }, (row) => ({ ...row, lastMessage }))
  }
  if (isPreview || affectsUnreadCount) invalidateActivity(workspaceId)
}

export function cacheReadState(state: Schemas['ReadState']): void {
  const { workspaceId, channelId, lastReadSequence, unreadCount } = state
  const applyState = (channel: Channel) =>
    lastReadSequence > channel.lastReadSequence
      ? { ...channel, lastReadSequence, unreadCount }
      : channel
  updateListedChannel({ id: channelId, workspaceId }, applyState)
  queryClient.setQueryData<Channel>(
    channelKeys.detail(workspaceId, channelId),
    (channel) => channel && applyState(channel),
  )
  invalidateActivity(workspaceId)
}

export async function markChannelRead(id: string, messageId: string): Promise<void> {
  cacheReadState(await api.put('/channels/{id}/read', { path: { id }, body: { messageId } }))
}

function cacheChannel(channel: Channel): Channel {
  queryClient.setQueryData(channelKeys.detail(channel.workspaceId, channel.id), channel)
  updateListedChannel(channel, () => channel)
  invalidateEntity(channel.workspaceId, 'channel')
  return channel
}

/** If the pair already has a private channel, resolves to that one, under its own id. */
export function createChannel(id: string, body: Schemas['ChannelCreate']): Promise<Channel> {
  return api.post('/workspaces/{id}/channels', { path: { id }, body }).then(cacheChannel)
}

export function updateChannel(id: string, body: Schemas['ChannelUpdate']): Promise<Channel> {
  return api.patch('/channels/{id}', { path: { id }, body }).then(cacheChannel)
}

function evictChannel({ id, workspaceId }: ChannelReference): void {
  updateCachedItems<Channel>(channelKeys.list(workspaceId), (rows) =>
    rows.filter((row) => row.id !== id),
  )
  invalidateEntity(workspaceId, 'channel')
}

export async function deleteChannel(channel: ChannelReference): Promise<void> {
  await api.delete('/channels/{id}', { path: { id: channel.id } })
  evictChannel(channel)
}

export function fetchAccessPreview(id: string, userId: string) {
  return api.get('/channels/{id}/members/{userId}/preview', { path: { id, userId } })
}

export async function addChannelMember(channel: ChannelReference, userId: string): Promise<void> {
  await api.put('/channels/{id}/members/{userId}', { path: { id: channel.id, userId } })
  invalidateEntity(channel.workspaceId, 'channel')
}

export async function removeChannelMember(
  channel: ChannelReference,
  userId: string,
): Promise<void> {
  await api.delete('/channels/{id}/members/{userId}', { path: { id: channel.id, userId } })
  invalidateEntity(channel.workspaceId, 'channel')
}

export async function leaveChannel(channel: ChannelReference, userId: string): Promise<void> {
  await removeChannelMember(channel, userId)
  evictChannel(channel)
}
