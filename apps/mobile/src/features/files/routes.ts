import type { Screens } from '../../lib/navigation'
import type { Attachment } from './file'
import { FileRenameScreen } from './file-rename-screen'
import { FileViewerScreen } from './file-viewer-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    FileViewer: { file: Attachment }
    FileRename: { file: Attachment }
  }
}

export const fileScreens: Screens = { FileViewer: FileViewerScreen, FileRename: FileRenameScreen }
