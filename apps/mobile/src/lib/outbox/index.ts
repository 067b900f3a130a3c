import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { hasStatus } from '../api'
import type { Outbox } from './outbox'
import type { OutboxItem, OutboxOperation } from './types'

export { Outbox } from './outbox'
export { createOutboxStorage } from './storage'
export type { OutboxItem, OutboxOperation } from './types'

export type SyncState = 'pending' | 'failed'

/** Null while signed out. */
export const OutboxContext = createContext<Outbox | null>(null)

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext)
  if (!outbox) throw new Error('useOutbox needs a signed-in account.')
  return outbox
}

/** The queued and failed items that match, in order. Other items cause no render. */
export function useOutboxItems(isMatch: (item: OutboxItem) => boolean = () => true): OutboxItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) => items.filter(isMatch)),
  )
}

export function isItemOf<Payload>(
  operation: OutboxOperation<Payload>,
  item: OutboxItem,
): item is OutboxItem<Payload> {
  return item.kind === operation.kind
}

export function getSyncState(item: OutboxItem): SyncState {
  return item.failure ? 'failed' : 'pending'
}

/** For a queued deletion, a row that is already gone is a success. */
export function ignoreNotFound(error: unknown): undefined {
  if (!hasStatus(error, 404)) throw error
}
