import type { Screens } from '../../lib/navigation'
import { CustomGroupFormScreen } from '../custom-groups/custom-group-form-screen'
import { CustomGroupsScreen } from '../custom-groups/custom-groups-screen'
import type { CustomGroup } from '../custom-groups/queries'
import type { Member } from '../people/queries'
import { ChangeToGuestScreen } from './change-to-guest-screen'
import { DeleteWorkspaceScreen } from './delete-workspace-screen'
import { MembersScreen } from './members-screen'
import { RenameWorkspaceScreen } from './rename-workspace-screen'
import { WorkspaceSettingsScreen } from './workspace-settings-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    WorkspaceSettings: undefined
    RenameWorkspace: undefined
    Members: undefined
    ChangeToGuest: { member: Member }
    CustomGroups: undefined
    CustomGroupForm: { group?: CustomGroup }
    DeleteWorkspace: undefined
  }
}

export const settingsScreens: Screens = {
  WorkspaceSettings: WorkspaceSettingsScreen,
  RenameWorkspace: RenameWorkspaceScreen,
  Members: MembersScreen,
  ChangeToGuest: ChangeToGuestScreen,
  CustomGroups: CustomGroupsScreen,
  CustomGroupForm: CustomGroupFormScreen,
  DeleteWorkspace: DeleteWorkspaceScreen,
}
