import type { Screens } from '../../lib/navigation'
import { UnsentChangesScreen } from './unsent-changes-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    UnsentChanges: undefined
  }
}

export const offlineScreens: Screens = { UnsentChanges: UnsentChangesScreen }
