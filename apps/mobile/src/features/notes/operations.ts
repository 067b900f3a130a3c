// Note writes go through the outbox. Each payload holds the whole note as it looks after the
// write, with the revision that the edit is based on.
import { t } from '../../i18n'
import { api, type Schemas } from '../../lib/api'
import { ignoreNotFound, type OutboxItem, type OutboxOperation } from '../../lib/outbox'
import { cacheNote, evictNote } from './cache'
import { getWritableFields, type Note, type NoteChanges } from './note'
import { getExpectedRevision, recordSavedRevision } from './revisions'

type Payload = { note: Note; changes?: NoteChanges }
type SaveResult = Schemas['NoteSaveResponse']

export type NoteWrite = OutboxItem<Payload>

export function formatNoteTitle({ title }: { title: string }): string {
  return title.trim() || t('notes.untitled')
}

const saveHandlers: Pick<
  OutboxOperation<Payload, SaveResult>,
  'applyResult' | 'rebase' | 'describe'
> = {
  applyResult(_item, { savedRevision, ...note }) {
    recordSavedRevision(note.id, savedRevision)
    cacheNote(note)
  },
  rebase(successor, { savedRevision }) {
    const { payload } = successor as NoteWrite
    return { ...payload, note: { ...payload.note, revision: savedRevision } }
  },
  describe: ({ note }) => ({
    title: t('notes.unsent.save', { title: formatNoteTitle(note) }),
    text: [note.title, note.body].filter(Boolean).join('\n'),
  }),
}

export const createNoteOperation: OutboxOperation<Payload, SaveResult> = {
  ...saveHandlers,
  kind: 'note.create',
  send: ({ workspaceId, payload: { note } }) =>
    api.post('/workspaces/{id}/notes', {
      path: { id: workspaceId },
      body: { ...getWritableFields(note), id: note.id, callId: note.callId },
    }),
}

export const updateNoteOperation: OutboxOperation<Payload, SaveResult> = {
  ...saveHandlers,
  kind: 'note.update',
  send: ({ id, payload: { note, changes } }) =>
    api.patch('/notes/{id}', {
      path: { id: note.id },
      // A save that was queued just as its predecessor finished has missed `rebase`.
      body: { ...changes, expectedRevision: getExpectedRevision(note) },
      idempotencyKey: id,
    }),
}

export const deleteNoteOperation: OutboxOperation<Payload> = {
  kind: 'note.delete',
  send: ({ entityId }) =>
    api.delete('/notes/{id}', { path: { id: entityId } }).catch(ignoreNotFound),
  applyResult: ({ payload }) => evictNote(payload.note),
  describe: ({ note }) => ({
    title: t('notes.unsent.delete', { title: formatNoteTitle(note) }),
    text: '',
  }),
}

export const noteOperations = [createNoteOperation, updateNoteOperation, deleteNoteOperation]

export function isNoteWrite(item: OutboxItem): item is NoteWrite {
  return noteOperations.some(({ kind }) => kind === item.kind)
}

export function isConflict(item: OutboxItem): boolean {
  return item.failure?.code === 'revision_conflict'
}
