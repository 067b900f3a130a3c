import { t } from '../../i18n'
import type { Schemas } from '../../lib/api'
import type { SyncState } from '../../lib/outbox'
import type { Person } from '../people/queries'
import type { StoredMessage } from './history'

export type Quote = Schemas['Quote']

/** A message with the outbox's writes applied. */
export type Message = StoredMessage & {
  syncState?: SyncState
  /** The server has not stored it, so it has no sequence and cannot be quoted or reacted to. */
  isUnsent?: boolean
}

export type MessageText = Pick<StoredMessage, 'body' | 'mentions'>

const MAX_QUOTE_LENGTH = 200

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('')
}

export function createQuote({ id, sequence, author, body, attachments }: StoredMessage): Quote {
  return {
    id,
    sequence,
    author,
    body: truncateText(body, MAX_QUOTE_LENGTH),
    attachmentCount: attachments.length,
    isDeleted: false,
  }
}

/** One line that stands for a message in a preview or a quote. */
export function summarizeContent(body: string, attachmentCount: number): string {
  return body.replace(/\s+/g, ' ').trim() || t('chat.attachmentCount', { count: attachmentCount })
}

/** Trims the text, and drops the mentions whose names were deleted from it. */
export function normalizeText({ body, mentions }: MessageText): MessageText {
  const isMentioned = ({ displayName }: Person) => body.includes(`@${displayName}`)
  return { body: body.trim(), mentions: mentions.filter(isMentioned) }
}

export function getUserIds(people: Person[]): string[] {
  return people.map(({ userId }) => userId)
}
