import { isSameDay } from 'date-fns/isSameDay'
import type { Message } from './message'

const GROUPING_INTERVAL_MS = 5 * 60 * 1000

/** Dividers belong to the message below them, so that every row of the list has a stable key. */
export type MessageEntry = {
  message: Message
  isFirstOfDay: boolean
  isFirstUnread: boolean
  /** The row shows its author and time. */
  isFirstOfGroup: boolean
}

function continuesGroup(previous: Message, message: Message): boolean {
  const elapsedMs = Date.parse(message.createdAt) - Date.parse(previous.createdAt)
  return previous.authorId === message.authorId && elapsedMs <= GROUPING_INTERVAL_MS
}

/** `messages` are oldest first. */
export function listEntries(messages: Message[], firstUnreadId?: string): MessageEntry[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1]
    const isFirstOfDay = !previous || !isSameDay(previous.createdAt, message.createdAt)
    const isFirstUnread = message.id === firstUnreadId
    const isFirstOfGroup =
      isFirstOfDay || isFirstUnread || message.quote !== null || !continuesGroup(previous, message)
    return { message, isFirstOfDay, isFirstUnread, isFirstOfGroup }
  })
}
