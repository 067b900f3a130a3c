import { onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'
import { ApiError, hasStatus, isRetryableError } from '../api'
import { getBackoffDelay } from '../backoff'
import type { OutboxEntry, OutboxItem, OutboxOperation, OutboxStorage } from './types'

// While a backlog drains, deliveries reach the screens in batches, at most this far apart.
const BATCH_INTERVAL_MS = 1500

/** One account's persisted queue of writes, sent one at a time and in order. */
export class Outbox {
  /** What screens show. An item is persisted before it appears here. */
  readonly store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }))

  /** What storage holds. It is ahead of `store` by changes that no screen needs at once. */
  items: OutboxItem[] = []

  /** Results of delivered items that are still stored. A replay of one is harmless. */
  private readonly resultByItemId = new Map<string, unknown>()
  private lastChange: Promise<unknown> = Promise.resolve()
  private isRunning = false
  private isFlushing = false
  private failureCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private unsubscribeFromOnline: (() => void) | undefined

  constructor(
    private readonly storage: OutboxStorage,
    private readonly operations: OutboxOperation[],
  ) {}

  async start(): Promise<void> {
    this.isRunning = true
    this.unsubscribeFromOnline = onlineManager.subscribe(() => this.flush())
    await this.change(async () => {
      this.items = await this.storage.loadItems()
      this.publishItems()
    })
  }

  /** Stops sending. The stored items stay. */
  stop(): void {
    this.isRunning = false
    clearTimeout(this.retryTimer)
    this.unsubscribeFromOnline?.()
  }

  getOperation(item: OutboxItem): OutboxOperation {
    const operation = this.operations.find(({ kind }) => kind === item.kind)
    if (!operation) throw new Error(`No outbox operation is registered for kind=${item.kind}.`)
    return operation
  }

  /** Resolves once the item is persisted. Rejects with code `storage_full` if it cannot be. */
  enqueue<Payload>(
    operation: OutboxOperation<Payload>,
    entry: OutboxEntry<Payload>,
  ): Promise<void> {
    return this.change(() =>
      this.save({
        ...entry,
        version: 1,
        id: randomUUID(),
        sequence: this.getNextSequence(),
        kind: operation.kind,
        createdAt: new Date().toISOString(),
        isAttempted: false,
      }),
    )
  }

  /**
   * Edits the entity's latest `operation`, if the server cannot have applied it and no later item
   * of the entity is queued. A failed item is queued again.
   * Resolves to false if the caller must enqueue the edit instead.
   */
  amend<Payload>(
    operation: OutboxOperation<Payload>,
    entityId: string,
    updatePayload: (payload: Payload) => Payload,
  ): Promise<boolean> {
    return this.change(async () => {
      const item = this.listEntityItems(entityId)
        .filter(({ kind, failure }) => kind === operation.kind || !failure)
        .at(-1)
      if (item?.kind !== operation.kind || item.isAttempted) return false
      const payload = updatePayload(item.payload as Payload)
      await this.save({ ...item, payload, failure: undefined })
      return true
    })
  }

  /**
   * Drops an entity whose `createOperation` the server cannot have applied, with all its items.
   * Resolves to false if the caller must enqueue a deletion instead.
   */
  cancelCreate(createOperation: { kind: string }, entityId: string): Promise<boolean> {
    return this.change(async () => {
      const items = this.listEntityItems(entityId)
      const isUnsent = items.some((item) => item.kind === createOperation.kind && !item.isAttempted)
      if (isUnsent) await this.remove(items)
      return isUnsent
    })
  }

  /** Queues the entity's failed items again. Each keeps its index, ahead of later edits. */
  retry(entityId: string): Promise<void> {
    return this.change(async () => {
      for (const item of this.listEntityItems(entityId)) {
        if (item.failure) await this.save({ ...item, failure: undefined })
      }
    })
  }

  /** Drops an item. Resolves to false if the server may have applied it. */
  discard(itemId: string): Promise<boolean> {
    return this.change(async () => {
      const items = this.items.filter((item) => item.id === itemId && !item.isAttempted)
      await this.remove(items)
      return items.length > 0
    })
  }

  erase(): Promise<void> {
    this.stop()
    return this.change(() => this.remove(this.items))
  }

  /** Sends queued items until none is left or one has to wait. */
  async flush(): Promise<void> {
    if (this.isFlushing) return
    this.isFlushing = true
    clearTimeout(this.retryTimer)
    this.retryTimer = undefined
    try {
      while (this.canSend() && this.items.some((item) => !item.failure)) await this.sendBatch()
    } catch {
      // A transient request or storage error. The item keeps its index and is sent again.
      this.publishItems()
      if (this.isRunning) {
        this.retryTimer = setTimeout(() => this.flush(), getBackoffDelay(this.failureCount++))
      }
    } finally {
      this.isFlushing = false
    }
  }

  private async sendBatch(): Promise<void> {
    const deadline = Date.now() + BATCH_INTERVAL_MS
    // A slow request does not hold back the deliveries before it.
    const timer = setTimeout(() => this.applyResults().catch(() => undefined), BATCH_INTERVAL_MS)
    try {
      while (this.canSend() && this.getNextItem() && Date.now() < deadline) {
        await this.sendNextItem()
        this.failureCount = 0
      }
    } finally {
      clearTimeout(timer)
      await this.applyResults()
    }
  }

  private async sendNextItem(): Promise<void> {
    const item = await this.change(async () => {
      const next = this.getNextItem()
      if (next && !next.isAttempted) await this.persist({ ...next, isAttempted: true })
      return next
    })
    if (!item || !this.canSend()) return

    const operation = this.getOperation(item)
    try {
      this.resultByItemId.set(item.id, await operation.send(item))
    } catch (error) {
      return this.handleSendError(item, error)
    }
    // The next item may depend on this result.
    if (operation.rebase) await this.applyResults()
  }

  /** Moves the delivered items from the outbox to the query cache. */
  private applyResults(): Promise<void> {
    return this.change(async () => {
      const delivered = this.items.filter(({ id }) => this.resultByItemId.has(id))
      const getResult = ({ id }: OutboxItem) => this.resultByItemId.get(id)
      for (const item of delivered) await this.rebaseSuccessors(item, getResult(item))
      // After a stop the cache can belong to another account. The items are replayed later.
      if (!this.isRunning) return
      for (const item of delivered) this.getOperation(item).applyResult(item, getResult(item))
      await this.remove(delivered)
      for (const { id } of delivered) this.resultByItemId.delete(id)
    })
  }

  private async rebaseSuccessors(item: OutboxItem, result: unknown): Promise<void> {
    const { rebase } = this.getOperation(item)
    for (const successor of this.listEntityItems(item.entityId)) {
      if (!rebase || !this.isRunning || successor.sequence <= item.sequence) continue
      if (successor.isAttempted) continue
      await this.save({ ...successor, payload: rebase(successor, result) })
    }
  }

  private async handleSendError(item: OutboxItem, error: unknown): Promise<void> {
    if (!this.isRunning || isRetryableError(error) || hasStatus(error, 401)) throw error
    // 410 means that the row was created, and deleted or hidden since.
    if (hasStatus(error, 410)) return this.change(() => this.remove([item]))
    const failure =
      error instanceof ApiError
        ? { code: error.code, fields: error.fields }
        : { code: 'unexpected' }
    return this.change(async () => {
      // `cancelCreate` can have dropped the item during its request.
      if (!this.items.some(({ id }) => id === item.id)) return
      // A refused write was rolled back, so the item may be edited or discarded again.
      await this.save({ ...item, isAttempted: false, failure })
    })
  }

  /** Runs changes one after another, so that each sees the result of the one before. */
  private change<Result>(applyChange: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(applyChange)
    this.lastChange = result.then(
      () => void (this.retryTimer === undefined && this.flush()),
      () => undefined,
    )
    return result
  }

  private async save(item: OutboxItem): Promise<void> {
    await this.persist(item)
    this.publishItems()
  }

  private async persist(item: OutboxItem): Promise<void> {
    await this.storage.saveItem(item).catch((cause) => {
      const message = `Outbox item id=${item.id} could not be stored.`
      throw Object.assign(new Error(message, { cause }), { code: 'storage_full' })
    })
    const items = [...this.items.filter(({ id }) => id !== item.id), item]
    this.items = items.sort((first, second) => first.sequence - second.sequence)
  }

  private async remove(removed: OutboxItem[]): Promise<void> {
    if (removed.length === 0) return
    await this.storage.deleteItems(removed)
    const removedIds = new Set(removed.map(({ id }) => id))
    this.items = this.items.filter(({ id }) => !removedIds.has(id))
    this.publishItems()
  }

  private publishItems(): void {
    this.store.setState({ items: this.items })
  }

  private canSend(): boolean {
    return this.isRunning && onlineManager.isOnline()
  }

  private getNextItem(): OutboxItem | undefined {
    return this.items.find((item) => !item.failure && !this.resultByItemId.has(item.id))
  }

  private getNextSequence(): number {
    return (this.items.at(-1)?.sequence ?? 0) + 1
  }

  private listEntityItems(entityId: string): OutboxItem[] {
    return this.items.filter((item) => item.entityId === entityId)
  }
}
