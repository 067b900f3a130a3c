import { randomUUID } from 'expo-crypto'
import type { Outbox } from '../../lib/outbox'
import type { Channel } from './channel-queries'
import type { StoredMessage } from './history'
import { getUserIds, type Message, type MessageText } from './message'
import {
  deleteMessageOperation,
  editMessageOperation,
  reactOperation,
  sendMessageOperation,
} from './operations'

type NewMessage = MessageText & Pick<StoredMessage, 'author' | 'attachments' | 'quote'>

export type MessageWriter = ReturnType<typeof createMessageWriter>

/** Each write resolves once it is in the outbox, from which the channel shows it at once. */
export function createMessageWriter(
  outbox: Outbox,
  channel: Pick<Channel, 'id' | 'workspaceId' | 'displayName'>,
) {
  const { id: channelId, workspaceId, displayName: channelName } = channel

  function createEntry<Fields>(messageId: string, fields: Fields, entityId = messageId) {
    return { workspaceId, entityId, payload: { channelId, channelName, messageId, ...fields } }
  }

  function sendMessage(content: NewMessage): Promise<void> {
    const message: StoredMessage = {
      ...content,
      id: randomUUID(),
      workspaceId,
      channelId,
      sequence: 0,
      revision: 0,
      authorId: content.author.userId,
      mentionedUserIds: getUserIds(content.mentions),
      attachmentIds: content.attachments.map(({ id }) => id),
      reactions: [],
      createdAt: new Date().toISOString(),
      editedAt: null,
      deletedAt: null,
    }
    return outbox.enqueue(sendMessageOperation, createEntry(message.id, { message }))
  }

  async function editMessage(id: string, text: MessageText): Promise<void> {
    const isAmended =
      (await outbox.amend(sendMessageOperation, id, (payload) => ({
        ...payload,
        message: { ...payload.message, ...text },
      }))) || (await outbox.amend(editMessageOperation, id, (payload) => ({ ...payload, ...text })))
    if (!isAmended) await outbox.enqueue(editMessageOperation, createEntry(id, text))
  }

  async function deleteMessage(id: string): Promise<void> {
    if (await outbox.cancelCreate(sendMessageOperation, id)) return
    await discardFailedWrites(id)
    await outbox.enqueue(deleteMessageOperation, createEntry(id, {}))
  }

  function toggleReaction(message: Message, emoji: string, userId: string): Promise<void> {
    const reaction = message.reactions.find((candidate) => candidate.emoji === emoji)
    const fields = { emoji, isAdded: !reaction?.userIds.includes(userId) }
    // An entity of its own, so that it does not come between two edits of the message.
    return outbox.enqueue(reactOperation, createEntry(message.id, fields, `${message.id}/${emoji}`))
  }

  const listFailedWrites = (id: string) =>
    outbox.items.filter((item) => item.entityId === id && item.failure)

  async function discardFailedWrites(id: string): Promise<void> {
    for (const item of listFailedWrites(id)) await outbox.discard(item.id)
  }

  return {
    sendMessage,
    editMessage,
    deleteMessage,
    toggleReaction,
    discardFailedWrites,
    retryFailedWrites: (id: string) => outbox.retry(id),
    getFailure: (id: string) => listFailedWrites(id)[0]?.failure,
  }
}
