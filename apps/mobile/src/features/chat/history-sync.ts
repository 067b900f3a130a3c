import type { Page } from '../../lib/api'
import {
  advanceCheckpoint,
  appendOlderPage,
  createHistory,
  getCheckpoint,
  getOlderCursor,
  type History,
  mergeMessages,
  type StoredMessage,
} from './history'

export type HistoryDependencies = {
  readHistory(): History | undefined
  writeHistory(history: History): void
  fetchPage(cursor: string | null, signal?: AbortSignal): Promise<Page<StoredMessage>>
  fetchChanges(afterMessageId?: string, signal?: AbortSignal): Promise<Page<StoredMessage>>
  /** Differs for each socket that has become ready. */
  getConnectionId(): number
}

/** Keeps one channel's history equal to the server's, by the catch-up rules of docs/realtime.md. */
export class HistorySync {
  private caughtUpConnectionId: number | undefined
  private isReloadRequested = false
  /** For each request in flight, the messages received since it began. Its response can be older. */
  private readonly buffers = new Set<StoredMessage[]>()

  constructor(private readonly dependencies: HistoryDependencies) {}

  /** Makes the next `synchronize` replace the history with the newest page. */
  requestReload(): void {
    this.isReloadRequested = true
  }

  /** Applies a frame, or the response to the user's own write. */
  receiveMessage(message: StoredMessage, source: 'frame' | 'response'): void {
    const isCaughtUp = this.caughtUpConnectionId === this.dependencies.getConnectionId()
    // Only the frame of a creation proves that all earlier changes have been delivered.
    const isCheckpoint = isCaughtUp && source === 'frame' && message.revision === message.sequence
    this.applyMessages([message], isCheckpoint)
  }

  async synchronize(signal?: AbortSignal): Promise<History> {
    const connectionId = this.dependencies.getConnectionId()
    const history = (await this.catchUp(signal)) ?? (await this.reload(signal))
    this.caughtUpConnectionId = connectionId
    return history
  }

  async loadOlderPage(): Promise<void> {
    const cursor = getOlderCursor(this.dependencies.readHistory())
    if (!cursor) return
    await this.fetchPage(cursor, undefined, (page, receivedMessages) =>
      this.updateHistory((history) =>
        mergeMessages(appendOlderPage(history, cursor, page), receivedMessages),
      ),
    )
  }

  /** Resolves to undefined if the history must be reloaded, which is cheaper than a long backlog. */
  private async catchUp(signal?: AbortSignal): Promise<History | undefined> {
    const history = this.dependencies.readHistory()
    if (!history || this.isReloadRequested) return undefined
    const changes = await this.dependencies.fetchChanges(getCheckpoint(history)?.id, signal)
    if (changes.nextCursor) return undefined
    this.applyMessages(changes.items, true)
    return this.dependencies.readHistory()
  }

  private reload(signal?: AbortSignal): Promise<History> {
    return this.fetchPage(null, signal, (page, receivedMessages) => {
      const history = mergeMessages(createHistory(page), receivedMessages)
      this.isReloadRequested = false
      this.dependencies.writeHistory(history)
      return history
    })
  }

  private async fetchPage<Result>(
    cursor: string | null,
    signal: AbortSignal | undefined,
    applyPage: (page: Page<StoredMessage>, receivedMessages: StoredMessage[]) => Result,
  ): Promise<Result> {
    const buffer: StoredMessage[] = []
    this.buffers.add(buffer)
    try {
      return applyPage(await this.dependencies.fetchPage(cursor, signal), buffer)
    } finally {
      this.buffers.delete(buffer)
    }
  }

  private applyMessages(messages: StoredMessage[], isCheckpoint: boolean): void {
    for (const buffer of this.buffers) buffer.push(...messages)
    this.updateHistory((history) =>
      advanceCheckpoint(mergeMessages(history, messages), isCheckpoint ? messages : []),
    )
  }

  private updateHistory(update: (history: History) => History): void {
    const history = this.dependencies.readHistory()
    const updated = history && update(history)
    if (updated && updated !== history) this.dependencies.writeHistory(updated)
  }
}
