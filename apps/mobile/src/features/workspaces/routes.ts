import type { Screens } from '../../lib/navigation'
import { CreateWorkspaceScreen } from './create-workspace-screen'
import { WorkspacePickerScreen } from './workspace-picker-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    WorkspacePicker: undefined
    CreateWorkspace: undefined
  }
}

export const workspacePickerScreens: Screens = {
  WorkspacePicker: WorkspacePickerScreen,
  CreateWorkspace: CreateWorkspaceScreen,
}
