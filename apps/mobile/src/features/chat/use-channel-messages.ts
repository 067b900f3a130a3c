import { useMutation } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { useSession } from '../../hooks/use-session'
import { useIsOnline } from '../../lib/connectivity'
import { useOutboxItems } from '../../lib/outbox'
import { type Channel, findListedChannel, markChannelRead } from './channel-queries'
import { getOlderCursor, listMessages } from './history'
import { listEntries } from './list-entries'
import { getHistorySync, useHistory } from './message-queries'
import { applyPendingWrites, isChannelWrite } from './pending-writes'

export type ChannelMessages = ReturnType<typeof useChannelMessages>

/** The channel's rows and paging state. Marks the newest message read while `isReading`. */
export function useChannelMessages(channel: Channel, isReading: boolean) {
  const { id, workspaceId, lastReadSequence } = channel
  const { userId } = useSession()
  const isOnline = useIsOnline()
  const query = useHistory(workspaceId, id)
  const history = query.data
  const writes = useOutboxItems((item) => isChannelWrite(item, id))
  const storedMessages = useMemo(() => (history ? listMessages(history) : []), [history])
  const newestMessage = storedMessages.at(-1)

  // "New" marks what was unread on opening, and not what arrives while the user watches.
  const [initialReadSequence] = useState(() =>
    Math.max(lastReadSequence, findListedChannel(workspaceId, id)?.lastReadSequence ?? 0),
  )
  const [initialNewestSequence, setInitialNewestSequence] = useState<number>()
  if (initialNewestSequence === undefined && history && query.fetchStatus === 'idle') {
    setInitialNewestSequence(newestMessage?.sequence ?? 0)
  }
  const firstUnread = storedMessages.find(
    ({ sequence, authorId, deletedAt }) =>
      sequence > initialReadSequence &&
      sequence <= (initialNewestSequence ?? sequence) &&
      authorId !== userId &&
      !deletedAt,
  )

  const hasOlder = getOlderCursor(history) !== null
  const entries = useMemo(() => {
    const messages = applyPendingWrites(storedMessages, writes, userId)
    // A row's dividers and author line depend on its predecessor. The oldest loaded message waits
    // for the next page, so that no row changes height when that page arrives.
    return listEntries(messages, firstUnread?.id).slice(hasOlder ? 1 : 0)
  }, [storedMessages, writes, userId, firstUnread?.id, hasOlder])

  const unreadMessageId =
    newestMessage && newestMessage.sequence > lastReadSequence ? newestMessage.id : undefined
  useEffect(() => {
    // After a failure the channel stays unread until the next message, reconnect or opening.
    if (unreadMessageId && isReading && isOnline) {
      markChannelRead(id, unreadMessageId).catch(() => undefined)
    }
  }, [id, unreadMessageId, isReading, isOnline])

  const paging = useMutation({ mutationFn: () => getHistorySync(workspaceId, id).loadOlderPage() })
  function loadOlder() {
    if (hasOlder && isOnline && !paging.isPending) paging.mutate()
  }

  return {
    query,
    entries,
    firstUnreadSequence: firstUnread?.sequence,
    hasOlder,
    isLoadingOlder: paging.isPending,
    loadOlder,
  }
}
