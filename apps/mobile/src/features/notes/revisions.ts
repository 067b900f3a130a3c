// The editor keeps typing on the revision that it loaded while its own saves raise the server's.
// These are the revisions that this device produced, so that they never count as a conflict.

/** Each revision after `base`, up to `latest`, came from a save of this device. */
const ownRangeByNoteId = new Map<string, { base: number; latest: number }>()

export function recordSavedRevision(noteId: string, savedRevision: number): void {
  const range = ownRangeByNoteId.get(noteId)
  const isConsecutive = range !== undefined && savedRevision <= range.latest + 1
  const base = isConsecutive ? range.base : savedRevision - 1
  ownRangeByNoteId.set(noteId, { base, latest: savedRevision })
}

export function hasSavedRevision(noteId: string): boolean {
  return ownRangeByNoteId.has(noteId)
}

/** The `expectedRevision` of an edit of `revision`: advanced past this device's saves only. */
export function getExpectedRevision({ id, revision }: { id: string; revision: number }): number {
  const range = ownRangeByNoteId.get(id)
  return range && revision >= range.base ? Math.max(revision, range.latest) : revision
}
