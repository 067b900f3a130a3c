import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useSession } from '../../hooks/use-session'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, hasStatus } from '../../lib/api'
import { getSyncState, useOutboxItems } from '../../lib/outbox'
import { createPagedQuery } from '../../lib/query'
import { noteKeys } from './cache'
import { isNoteInList, type NoteFilter, type NoteSummary } from './note'
import { deleteNoteOperation, isNoteWrite, type NoteWrite } from './operations'

export function createNotesQuery(id: string, filter: NoteFilter) {
  return createPagedQuery(noteKeys.list(id, filter), (cursor, signal) =>
    api.get('/workspaces/{id}/notes', { path: { id }, query: { ...filter, cursor }, signal }),
  )
}

export function createNoteQuery(workspaceId: string, id: string) {
  return queryOptions({
    queryKey: noteKeys.detail(workspaceId, id),
    queryFn: ({ signal }) => api.get('/notes/{id}', { path: { id }, signal }),
  })
}

/** The workspace's note writes in the outbox, in order. */
export function useNoteWrites(): NoteWrite[] {
  const { id } = useWorkspace()
  return useOutboxItems((item) => item.workspaceId === id && isNoteWrite(item)).filter(isNoteWrite)
}

/** A list of notes, latest change first, including the writes that wait in the outbox. */
export function useNotes(filter: NoteFilter) {
  const { userId } = useSession()
  const query = useInfiniteQuery(createNotesQuery(useWorkspace().id, filter))
  const writes = useNoteWrites()
  const notesById = new Map<string, NoteSummary>(query.data?.map((note) => [note.id, note]))
  for (const write of writes) {
    const { note } = write.payload
    const isDeleted = write.kind === deleteNoteOperation.kind && !write.failure
    if (isDeleted || !isNoteInList(note, filter, userId)) notesById.delete(note.id)
    else notesById.set(note.id, { ...note, syncState: getSyncState(write) })
  }
  const notes = [...notesById.values()].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  )
  return { ...query, data: query.data || notes.length > 0 ? notes : undefined }
}

/** The server's copy, without the outbox's writes. */
export function useStoredNote(id: string, isStored: boolean) {
  const query = useQuery({ ...createNoteQuery(useWorkspace().id, id), enabled: isStored })
  // When the workspace's cache is dropped, the editor stays mounted until the refetch answers.
  const [lastNote, setLastNote] = useState(query.data)
  if (query.data && query.data !== lastNote) setLastNote(query.data)
  const isUnreadable = hasStatus(query.error, 404) || hasStatus(query.error, 403)
  if (isUnreadable && lastNote && !query.data) setLastNote(undefined)
  return { ...query, data: query.data ?? (lastNote?.canEdit ? lastNote : undefined) }
}
