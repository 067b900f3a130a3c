import type { Screens } from '../../lib/navigation'
import { ActivityScreen } from './activity-screen'
import { NotificationSettingsScreen } from './notification-settings-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    Activity: undefined
    NotificationSettings: undefined
  }
}

export const notificationScreens: Screens = {
  Activity: ActivityScreen,
  NotificationSettings: NotificationSettingsScreen,
}
