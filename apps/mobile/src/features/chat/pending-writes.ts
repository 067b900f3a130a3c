import { getSyncState, isItemOf, type OutboxItem } from '../../lib/outbox'
import type { Message } from './message'
import {
  chatOperations,
  deleteMessageOperation,
  editMessageOperation,
  type MessageTarget,
  reactOperation,
  sendMessageOperation,
} from './operations'

const ERASED_CONTENT = { body: '', mentions: [], attachments: [], reactions: [], quote: null }

export function isChannelWrite(item: OutboxItem, channelId: string): boolean {
  const isChatWrite = chatOperations.some(({ kind }) => kind === item.kind)
  return isChatWrite && (item.payload as MessageTarget).channelId === channelId
}

function setReaction(message: Message, emoji: string, userId: string, isAdded: boolean): Message {
  const isListed = message.reactions.some((reaction) => reaction.emoji === emoji)
  const reactions = [...message.reactions, ...(isListed ? [] : [{ emoji, userIds: [] }])]
    .map((reaction) => {
      if (reaction.emoji !== emoji) return reaction
      const otherIds = reaction.userIds.filter((id) => id !== userId)
      return { emoji, userIds: isAdded ? [...otherIds, userId] : otherIds }
    })
    .filter(({ userIds }) => userIds.length > 0)
  return { ...message, reactions }
}

function applyWrite(message: Message | undefined, item: OutboxItem, userId: string) {
  const syncState = message?.syncState === 'failed' ? 'failed' : getSyncState(item)
  if (isItemOf(sendMessageOperation, item)) {
    // The message's frame can arrive before the response to its request.
    return message ?? { ...item.payload.message, syncState, isUnsent: true }
  }
  if (!message || message.deletedAt) return message
  if (isItemOf(editMessageOperation, item)) {
    // A refused edit stays visible, so that its text can be copied or sent again.
    return { ...message, body: item.payload.body, mentions: item.payload.mentions, syncState }
  }
  if (isItemOf(deleteMessageOperation, item)) {
    const changes = item.failure ? {} : { ...ERASED_CONTENT, deletedAt: item.createdAt }
    return { ...message, ...changes, syncState }
  }
  if (!isItemOf(reactOperation, item) || item.failure) return message
  return setReaction(message, item.payload.emoji, userId, item.payload.isAdded)
}

/** Overlays one channel's outbox `items` on its messages. Unsent messages come last. */
export function applyPendingWrites(
  messages: Message[],
  items: OutboxItem[],
  userId: string,
): Message[] {
  if (items.length === 0) return messages
  const messagesById = new Map(messages.map((message) => [message.id, message]))
  for (const item of items) {
    const { messageId } = item.payload as MessageTarget
    const message = applyWrite(messagesById.get(messageId), item, userId)
    if (message) messagesById.set(messageId, message)
  }
  return [...messagesById.values()]
}
