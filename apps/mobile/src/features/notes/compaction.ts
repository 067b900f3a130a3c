import type { Outbox } from '../../lib/outbox'
import { isConflict, updateNoteOperation } from './operations'

/**
 * Drops a refused update once a later one of the same note exists, which includes its changes.
 * It would otherwise outlast that update, and bring back the older text.
 */
export function startNoteCompaction({ outbox }: { outbox: Outbox }): () => void {
  return outbox.store.subscribe(({ items }) => {
    const updates = items.filter(({ kind }) => kind === updateNoteOperation.kind)
    for (const update of updates.filter((item) => item.failure && !isConflict(item))) {
      const isSuperseded = updates.some(
        ({ entityId, sequence }) => entityId === update.entityId && sequence > update.sequence,
      )
      // After a storage error the item stays, and is dropped at the outbox's next change.
      if (isSuperseded) outbox.discard(update.id).catch(() => undefined)
    }
  })
}
