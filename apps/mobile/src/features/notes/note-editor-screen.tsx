import { randomUUID } from 'expo-crypto'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FallbackScreen, Header, IconButton, Screen } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useIsStaff, useWorkspace } from '../../hooks/use-workspace'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { useOutbox } from '../../lib/outbox'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { useSelf } from '../people/use-self'
import { buildBlankNote, type Note, type NotePreset } from './note'
import { NoteConflict } from './note-conflict'
import { NoteForm } from './note-form'
import { deleteNote } from './note-writer'
import { useNoteEditor } from './use-note-editor'

/** Without `noteId`, the editor starts a new note from the preset. */
export type NoteEditorParams = NotePreset & {
  noteId?: string
  /** The id of the new note. Opening the editor with it again continues that note. */
  newNoteId?: string
}

function Editor({ noteId, newNoteId, ...preset }: NoteEditorParams) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const outbox = useOutbox()
  const identity = {
    workspaceId: useWorkspace().id,
    authorId: useSession().userId,
    author: useSelf(),
    visibility: useIsStaff() ? 'staff_only' : 'shared',
  } as const
  const [id] = useState(() => noteId ?? newNoteId ?? randomUUID())
  const editor = useNoteEditor(id, noteId ? undefined : buildBlankNote({ ...identity, id }, preset))
  const { note, status } = editor
  if (!note) return <FallbackScreen title={t('notes.title')} query={editor.query} />

  async function confirmDeletion(target: Note) {
    const isConfirmed = await requestConfirmation({
      title: t('notes.delete.title'),
      message: t('notes.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await editor.saveInput()
    await deleteNote(outbox, target)
    navigation.goBack()
    showToast({ message: t('notes.delete.done') })
  }

  const header = (
    <Header
      title={t('notes.title')}
      caption={t(`notes.statuses.${note.canEdit ? status : 'readOnly'}`)}
      actions={
        note.canDelete &&
        status !== 'new' && (
          <IconButton
            icon={Trash}
            label={t('notes.delete.action')}
            onPress={() => confirmDeletion(note).catch(showErrorToast)}
          />
        )
      }
    />
  )
  return (
    <Screen header={header}>
      {editor.hasConflict ? (
        <NoteConflict editor={editor} mine={note} />
      ) : (
        <NoteForm editor={editor} note={note} />
      )}
    </Screen>
  )
}

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  // The key keeps one note's input from reaching another when the route's parameters change.
  return <Editor key={params.noteId ?? params.newNoteId} {...params} />
}
