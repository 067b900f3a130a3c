import { focusManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useIsOnline } from '../../lib/connectivity'
import { useOutbox } from '../../lib/outbox'
import { showErrorToast } from '../../stores/overlays'
import type { Note } from './note'
import { saveNote } from './note-writer'
import { createNoteOperation, isConflict, type NoteWrite } from './operations'
import { useNoteWrites, useStoredNote } from './queries'
import { hasSavedRevision } from './revisions'

// Counted from the first unsaved keystroke, so that continuous typing is saved too.
const AUTOSAVE_DELAY_MS = 800

export type SaveStatus = 'new' | 'saving' | 'waiting' | 'saved' | 'failed'

/** Input that is not in the outbox yet, and the note that it was typed into. */
type Edit = { base: Note; draft: Note }

function getSaveStatus(writes: NoteWrite[], hasEdit: boolean, isOnline: boolean): SaveStatus {
  if (hasEdit) return 'saving'
  if (writes.some(({ failure }) => failure)) return 'failed'
  if (writes.length === 0) return 'saved'
  return isOnline ? 'saving' : 'waiting'
}

/**
 * The note as the user sees it: their input, else their latest unsent save, else the server's copy.
 * `blankNote` is given for a new note, which is created by its first edit.
 */
export function useNoteEditor(noteId: string, blankNote: Note | undefined) {
  const outbox = useOutbox()
  const isOnline = useIsOnline()
  const writes = useNoteWrites().filter(({ entityId }) => entityId === noteId)
  const isNew = blankNote !== undefined && !hasSavedRevision(noteId)
  const isStored = !isNew && !writes.some(({ kind }) => kind === createNoteOperation.kind)
  const query = useStoredNote(noteId, isStored)
  const [edit, setEdit] = useState<Edit>()
  // Saves run after awaits and on unmount, when the state of a render is out of date.
  const latestEdit = useRef<Edit>(undefined)
  const lastSave = useRef(Promise.resolve())
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const note = edit?.draft ?? writes.at(-1)?.payload.note ?? (isNew ? blankNote : query.data)

  function updateEdit(next: Edit | undefined) {
    latestEdit.current = next
    setEdit(next)
  }

  async function saveLatestEdit() {
    const saved = latestEdit.current
    if (!saved) return
    await saveNote(outbox, saved.base, saved.draft)
    const draft = latestEdit.current?.draft
    updateEdit(draft && draft !== saved.draft ? { base: saved.draft, draft } : undefined)
  }

  /** Resolves once all input is in the outbox. After a failure the input stays for the next save. */
  function saveInput(): Promise<void> {
    clearTimeout(timer.current)
    timer.current = undefined
    lastSave.current = lastSave.current.then(saveLatestEdit).catch(showErrorToast)
    return lastSave.current
  }

  function changeNote(fields: Partial<Note>) {
    const current = latestEdit.current ?? (note && { base: note, draft: note })
    if (!current) return
    updateEdit({ base: current.base, draft: { ...current.draft, ...fields } })
    timer.current ??= setTimeout(saveInput, AUTOSAVE_DELAY_MS)
  }

  const saveOnExit = useEffectEvent(saveInput)
  useEffect(() => {
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused || saveOnExit())
    return () => {
      unsubscribe()
      void saveOnExit()
    }
  }, [])

  const isUntouched = isNew && !edit && writes.length === 0
  return {
    note,
    query,
    writes,
    isStored,
    status: isUntouched ? 'new' : getSaveStatus(writes, edit !== undefined, isOnline),
    hasConflict: writes.some(isConflict),
    changeNote,
    saveInput,
  }
}

export type NoteEditor = ReturnType<typeof useNoteEditor>
