// Pure functions over a channel's cached messages. They return the same object if nothing changes.
import type { Page, Schemas } from '../../lib/api'

export type StoredMessage = Schemas['MessageResponse']

type Checkpoint = Pick<StoredMessage, 'id' | 'sequence'>

type HistoryPage = Page<StoredMessage> & {
  /** On the first page: every change up to this message's creation has been applied. */
  checkpoint?: Checkpoint
}

/** Pages and their items, newest first. The device stores the first two pages of this shape. */
export type History = { pages: HistoryPage[]; pageParams: (string | null)[] }

export function createHistory(newestPage: Page<StoredMessage>): History {
  return advanceCheckpoint({ pages: [newestPage], pageParams: [null] }, newestPage.items)
}

export function getCheckpoint(history: History): Checkpoint | undefined {
  return history.pages[0]?.checkpoint
}

export function getOlderCursor(history: History | undefined): string | null {
  return history?.pages.at(-1)?.nextCursor ?? null
}

/** Oldest first. */
export function listMessages(history: History): StoredMessage[] {
  return history.pages.flatMap((page) => page.items).reverse()
}

export function advanceCheckpoint(history: History, messages: StoredMessage[]): History {
  const current = getCheckpoint(history)
  const checkpoint = messages.reduce(
    (latest, { id, sequence }) => (sequence > (latest?.sequence ?? 0) ? { id, sequence } : latest),
    current,
  )
  if (checkpoint === current) return history
  const pages = history.pages.map((page, index) => (index === 0 ? { ...page, checkpoint } : page))
  return { ...history, pages }
}

/** The higher revision wins. A message older than the loaded pages is ignored. */
function mergeMessage(history: History, message: StoredMessage): History {
  const target = history.pages.find(
    ({ items, nextCursor }) => !nextCursor || message.sequence >= (items.at(-1)?.sequence ?? 0),
  )
  const stored = target?.items.find(({ id }) => id === message.id)
  if (!target || (stored && stored.revision >= message.revision)) return history
  const items = [message, ...target.items.filter((item) => item !== stored)].sort(
    (first, second) => second.sequence - first.sequence,
  )
  const pages = history.pages.map((page) => (page === target ? { ...page, items } : page))
  return { ...history, pages }
}

export function mergeMessages(history: History, messages: StoredMessage[]): History {
  return messages.reduce(mergeMessage, history)
}

/** Ignores a page whose `cursor` no longer continues the history. */
export function appendOlderPage(
  history: History,
  cursor: string,
  page: Page<StoredMessage>,
): History {
  if (getOlderCursor(history) !== cursor) return history
  return { pages: [...history.pages, page], pageParams: [...history.pageParams, cursor] }
}
