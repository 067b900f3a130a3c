import { pickChangedFields } from '../../lib/forms/changes'
import type { Outbox } from '../../lib/outbox'
import {
  buildExcerpt,
  getWritableFields,
  type Note,
  type NoteChanges,
  UNSAVED_REVISION,
} from './note'
import {
  createNoteOperation,
  deleteNoteOperation,
  isConflict,
  isNoteWrite,
  type NoteWrite,
  updateNoteOperation,
} from './operations'
import { getExpectedRevision, hasSavedRevision } from './revisions'

const getTarget = ({ workspaceId, id }: Note) => ({ workspaceId, entityId: id })

function listWrites(outbox: Outbox, noteId: string): NoteWrite[] {
  return outbox.items.filter(isNoteWrite).filter(({ entityId }) => entityId === noteId)
}

async function discardWrites(outbox: Outbox, writes: NoteWrite[]): Promise<void> {
  for (const { id } of writes) await outbox.discard(id)
}

function stampNote(draft: Note): Note {
  return {
    ...draft,
    revision: getExpectedRevision(draft),
    excerpt: buildExcerpt(draft.body),
    updatedAt: new Date().toISOString(),
  }
}

/** Includes the changes of the earlier writes, so that a refusal of one of them loses nothing. */
function collectChanges(writes: NoteWrite[], base: Note, note: Note): NoteChanges {
  const changes: NoteChanges = Object.assign(
    {},
    ...writes.map(({ payload }) => payload.changes),
    pickChangedFields(base, getWritableFields(note)),
  )
  // The server would otherwise choose the visibility of a moved note, not the one that was shown.
  return 'projectId' in changes ? { ...changes, visibility: note.visibility } : changes
}

/** Queues the edit from `base` to `draft`, merging it into a save that has not been attempted. */
export async function saveNote(outbox: Outbox, base: Note, draft: Note): Promise<void> {
  const note = stampNote(draft)
  const writes = listWrites(outbox, note.id)
  const creation = writes.find(({ kind }) => kind === createNoteOperation.kind)
  if (!creation && note.revision === UNSAVED_REVISION && !hasSavedRevision(note.id)) {
    return outbox.enqueue(createNoteOperation, { ...getTarget(note), payload: { note } })
  }
  // The updates behind a refused creation have no note to change. The creation takes their text.
  if (creation?.failure)
    await discardWrites(
      outbox,
      writes.filter((write) => write !== creation),
    )
  if (await outbox.amend(createNoteOperation, note.id, () => ({ note }))) return

  const payload = { note, changes: collectChanges(writes, base, note) }
  if (Object.keys(payload.changes).length === 0) return
  // A conflict stays in the outbox until the user has resolved it.
  const hasConflict = writes.some(isConflict)
  if (hasConflict || !(await outbox.amend(updateNoteOperation, note.id, () => payload))) {
    await outbox.enqueue(updateNoteOperation, { ...getTarget(note), payload })
  }
}

/** Replaces the note's unsent writes with one save of `resolved` on top of the server's `theirs`. */
export async function resolveConflict(outbox: Outbox, theirs: Note, resolved: Note): Promise<void> {
  const writes = listWrites(outbox, theirs.id)
  const note = stampNote({ ...resolved, revision: theirs.revision })
  const changes = collectChanges([], theirs, note)
  if (Object.keys(changes).length > 0) {
    await outbox.enqueue(updateNoteOperation, { ...getTarget(note), payload: { note, changes } })
  }
  await discardWrites(outbox, writes)
}

export async function deleteNote(outbox: Outbox, note: Note): Promise<void> {
  if (await outbox.cancelCreate(createNoteOperation, note.id)) return
  const writes = listWrites(outbox, note.id)
  await outbox.enqueue(deleteNoteOperation, { ...getTarget(note), payload: { note } })
  await discardWrites(outbox, writes)
}
