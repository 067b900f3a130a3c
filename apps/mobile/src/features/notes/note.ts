import type { Schemas } from '../../lib/api'
import type { SyncState } from '../../lib/outbox'
import type { Person } from '../people/queries'

export type Note = Schemas['NoteResponse']
export type NoteChanges = Omit<Schemas['NoteUpdate'], 'expectedRevision'>

/** `syncState` is set while the outbox holds a write to the note. */
export type NoteSummary = Schemas['NoteListItem'] & { syncState?: SyncState }

export type NoteFilter = { projectId: string } | { eventId: string } | { mine: true }

/** What a new note starts with. A call or an event presets its own links. */
export type NotePreset = {
  title?: string
  project?: { id: string; name: string }
  event?: { id: string; title: string }
  callId?: string
  attendees?: Person[]
}

/** The revision of a note that the server has not stored yet. */
export const UNSAVED_REVISION = 0

const EXCERPT_LENGTH = 200

export function getWritableFields(note: Note) {
  const { title, body, projectId, eventId, attendeeIds, visibility } = note
  return { title, body, projectId, eventId, attendeeIds, visibility }
}

export function buildExcerpt(body: string): string {
  return Array.from(body.trimStart().slice(0, 2 * EXCERPT_LENGTH))
    .slice(0, EXCERPT_LENGTH)
    .join('')
    .replace(/\s+/g, ' ')
}

export function buildAttendeeFields(attendees: Person[]): Pick<Note, 'attendees' | 'attendeeIds'> {
  return { attendees, attendeeIds: attendees.map(({ userId }) => userId) }
}

export function buildBlankNote(
  identity: Pick<Note, 'id' | 'workspaceId' | 'authorId' | 'author' | 'visibility'>,
  { title = '', project, event, callId, attendees = [] }: NotePreset,
): Note {
  const now = new Date().toISOString()
  return {
    ...identity,
    ...buildAttendeeFields(attendees),
    title,
    body: '',
    excerpt: '',
    projectId: project?.id ?? null,
    projectName: project?.name ?? null,
    eventId: event?.id ?? null,
    eventTitle: event?.title ?? null,
    callId: callId ?? null,
    revision: UNSAVED_REVISION,
    createdAt: now,
    updatedAt: now,
    canEdit: true,
    canChangeAudience: true,
    canClearProject: true,
    canDelete: true,
  }
}

/** Places a note that was changed on this device, until the server lists it. */
export function isNoteInList(note: Note, filter: NoteFilter, userId: string): boolean {
  if ('projectId' in filter) return note.projectId === filter.projectId
  if ('eventId' in filter) return note.eventId === filter.eventId
  return note.authorId === userId || note.attendeeIds.includes(userId)
}
