import type { ErrorDetails } from '../api'

/** One queued write. This is the stored format: a change needs a new version and a migration. */
export type OutboxItem<Payload = unknown> = {
  version: 1
  /** Sent as the Idempotency-Key. */
  id: string
  /** The item's index in the order of sending. */
  sequence: number
  kind: string
  workspaceId: string
  /** The row that the write creates or changes. */
  entityId: string
  payload: Payload
  createdAt: string
  /** Once true, the server may have applied the write, so the payload never changes. */
  isAttempted: boolean
  /** Set when the server refused the write. The item is then no longer queued. */
  failure?: ErrorDetails
}

export type OutboxEntry<Payload> = Pick<OutboxItem<Payload>, 'workspaceId' | 'entityId' | 'payload'>

/** One kind of write that can wait for a connection. Each feature defines its own. */
export type OutboxOperation<Payload = unknown, Result = unknown> = {
  /** Stored with each item, so it never changes. */
  kind: string
  send(item: OutboxItem<Payload>): Promise<Result>
  /** Writes the result to the query cache. The pending row disappears right after. */
  applyResult(item: OutboxItem<Payload>, result: Result): void
  /** What "Unsent changes" shows. `text` is everything that the user typed. */
  describe(payload: Payload): { title: string; text: string }
  /** Adapts a later, unattempted item of the same entity to the result of this one. */
  rebase?(successor: OutboxItem, result: Result): unknown
}

export type OutboxStorage = {
  loadItems(): Promise<OutboxItem[]>
  saveItem(item: OutboxItem): Promise<void>
  deleteItems(items: OutboxItem[]): Promise<void>
}
