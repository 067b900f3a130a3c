import { invalidateEntity, queryClient, updateCachedItems } from '../../lib/query'
import { useSessionStore } from '../../stores/session'
import { isNoteInList, type Note, type NoteFilter, type NoteSummary } from './note'

export const noteKeys = {
  lists: (workspaceId: string) => [workspaceId, 'note', 'list'],
  list: (workspaceId: string, filter: NoteFilter) => [workspaceId, 'note', 'list', filter],
  detail: (workspaceId: string, id: string) => [workspaceId, 'note', 'detail', id],
}

/** Removes the note from every cached list, and puts `saved` first in those that it belongs to. */
function updateLists({ workspaceId, id }: Note, saved?: Note): void {
  const userId = useSessionStore.getState().session?.userId ?? ''
  // A response that is on its way can predate this write.
  void queryClient.cancelQueries({ queryKey: [workspaceId, 'note'] })
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: noteKeys.lists(workspaceId) })) {
    const isListed = saved && isNoteInList(saved, queryKey.at(-1) as NoteFilter, userId)
    updateCachedItems<NoteSummary>(
      queryKey,
      (rows, pageIndex) => [
        ...(isListed && pageIndex === 0 ? [omitBody(saved)] : []),
        ...rows.filter((row) => row.id !== id),
      ],
      { exact: true },
    )
  }
}

function omitBody({ body: _body, ...summary }: Note): NoteSummary {
  return summary
}

export function cacheNote(note: Note): void {
  updateLists(note, note)
  queryClient.setQueryData(noteKeys.detail(note.workspaceId, note.id), note)
  invalidateEntity(note.workspaceId, 'note')
}

export function evictNote(note: Note): void {
  updateLists(note)
  queryClient.removeQueries({ queryKey: noteKeys.detail(note.workspaceId, note.id) })
  invalidateEntity(note.workspaceId, 'note')
}
