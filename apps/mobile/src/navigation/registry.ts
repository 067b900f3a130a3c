// What each feature contributes to the app.

import { authScreens } from '../features/auth/routes'
import { eventOperations } from '../features/calendar/operations'
import { calendarScreens } from '../features/calendar/routes'
import { startCalls } from '../features/calls/process'
import { callScreens } from '../features/calls/routes'
import { chatOperations } from '../features/chat/operations'
import { startChat } from '../features/chat/process'
import { chatScreens } from '../features/chat/routes'
import { startFileTransfers } from '../features/files/process'
import { fileScreens } from '../features/files/routes'
import { inviteLinkScreens, inviteScreens } from '../features/invites/routes'
import { startNoteCompaction } from '../features/notes/compaction'
import { noteOperations } from '../features/notes/operations'
import { noteScreens } from '../features/notes/routes'
import { startNotifications } from '../features/notifications/process'
import { notificationScreens } from '../features/notifications/routes'
import { offlineScreens } from '../features/offline/routes'
import { partnerScreens } from '../features/partners/routes'
import { profileScreens } from '../features/profile/routes'
import { projectScreens } from '../features/projects/routes'
import { settingsScreens } from '../features/settings/routes'
import { taskOperations } from '../features/tasks/operations'
import { taskScreens } from '../features/tasks/routes'
import { startLiveUpdates } from '../features/workspaces/live-updates'
import { workspacePickerScreens } from '../features/workspaces/routes'
import type { Screens } from '../lib/navigation'
import type { Outbox, OutboxOperation } from '../lib/outbox'
import type { Services } from '../services/types'
import type { Session } from '../stores/session'
import { TabNavigator } from './tab-navigator'

// The first screen of each set is its initial route.
export const SIGNED_OUT_SCREENS: Screens = { ...authScreens, ...inviteLinkScreens }

/** Screens that need an account but no workspace. */
export const ACCOUNT_SCREENS: Screens = {
  ...workspacePickerScreens,
  ...offlineScreens,
  ...inviteLinkScreens,
  ...profileScreens,
  ...notificationScreens,
}

export const WORKSPACE_SCREENS: Screens = {
  Tabs: TabNavigator,
  ...ACCOUNT_SCREENS,
  ...inviteScreens,
  ...settingsScreens,
  ...callScreens,
  ...partnerScreens,
  ...projectScreens,
  ...taskScreens,
  ...chatScreens,
  ...fileScreens,
  ...calendarScreens,
  ...noteScreens,
}

export const OUTBOX_OPERATIONS: OutboxOperation[] = [
  ...taskOperations,
  ...chatOperations,
  ...eventOperations,
  ...noteOperations,
]

/** Starts after the account's cache is restored, and returns the function that stops it. */
type AccountProcess = (account: {
  session: Session
  services: Services
  outbox: Outbox
}) => () => void

export const ACCOUNT_PROCESSES: AccountProcess[] = [
  startLiveUpdates,
  startChat,
  startFileTransfers,
  startNotifications,
  startNoteCompaction,
  startCalls,
]
