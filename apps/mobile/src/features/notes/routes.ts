import type { Screens } from '../../lib/navigation'
import { type NoteEditorParams, NoteEditorScreen } from './note-editor-screen'
import { MyNotesScreen } from './note-lists'

declare module '../../lib/navigation' {
  interface RouteParams {
    MyNotes: undefined
    NoteEditor: NoteEditorParams
  }
}

export const noteScreens: Screens = { MyNotes: MyNotesScreen, NoteEditor: NoteEditorScreen }
