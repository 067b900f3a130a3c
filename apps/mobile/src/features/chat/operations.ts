// Message writes go through the outbox. Each resolves to the message as the server then has it.
import { t } from '../../i18n'
import { api } from '../../lib/api'
import { ignoreNotFound, type OutboxOperation } from '../../lib/outbox'
import type { StoredMessage } from './history'
import { getUserIds, type MessageText } from './message'
import { cacheMessage } from './message-queries'

export type MessageTarget = { channelId: string; channelName: string; messageId: string }

type MessageOperation<Fields = object> = OutboxOperation<
  MessageTarget & Fields,
  StoredMessage | undefined
>

function applyResult(_item: unknown, message: StoredMessage | undefined): void {
  if (message) cacheMessage(message, 'response')
}

/** A deletion answers without a body, and its frame is lost if the socket is closed. */
function fetchMessage(id: string): Promise<StoredMessage> {
  return api.get('/messages/{id}', { path: { id } })
}

export const sendMessageOperation: MessageOperation<{ message: StoredMessage }> = {
  kind: 'message.send',
  send: ({ payload: { message } }) =>
    api.post('/channels/{id}/messages', {
      path: { id: message.channelId },
      body: {
        id: message.id,
        body: message.body,
        attachmentIds: message.attachmentIds,
        quotedMessageId: message.quote?.id,
        mentionedUserIds: getUserIds(message.mentions),
      },
    }),
  applyResult,
  describe: ({ channelName, message }) => ({
    title: t('chat.unsent.send', { channelName }),
    text: message.body,
  }),
}

export const editMessageOperation: MessageOperation<MessageText> = {
  kind: 'message.edit',
  send: ({ id, payload: { messageId, body, mentions } }) =>
    api.patch('/messages/{id}', {
      path: { id: messageId },
      body: { body, mentionedUserIds: getUserIds(mentions) },
      idempotencyKey: id,
    }),
  applyResult,
  describe: ({ channelName, body }) => ({
    title: t('chat.unsent.edit', { channelName }),
    text: body,
  }),
}

export const deleteMessageOperation: MessageOperation = {
  kind: 'message.delete',
  send: ({ payload: { messageId } }) =>
    api
      .delete('/messages/{id}', { path: { id: messageId } })
      .then(() => fetchMessage(messageId))
      .catch(ignoreNotFound),
  applyResult,
  describe: ({ channelName }) => ({ title: t('chat.unsent.delete', { channelName }), text: '' }),
}

export const reactOperation: MessageOperation<{ emoji: string; isAdded: boolean }> = {
  kind: 'message.react',
  async send({ payload: { messageId, emoji, isAdded } }) {
    const path = { id: messageId, emoji }
    if (isAdded) return api.put('/messages/{id}/reactions/{emoji}', { path })
    await api.delete('/messages/{id}/reactions/{emoji}', { path })
    return fetchMessage(messageId)
  },
  applyResult,
  describe: ({ channelName, emoji }) => ({
    title: t('chat.unsent.react', { channelName, emoji }),
    text: '',
  }),
}

export const chatOperations = [
  sendMessageOperation,
  editMessageOperation,
  deleteMessageOperation,
  reactOperation,
]
