import type { Screens } from '../../lib/navigation'
import { CallScreen } from './call-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    Call: undefined
  }
}

export const callScreens: Screens = { Call: CallScreen }
