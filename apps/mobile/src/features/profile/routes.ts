import type { Screens } from '../../lib/navigation'
import { ConfirmEmailScreen } from '../auth/confirm-email-screen'
import { AccountScreen } from './account-screen'
import { ChangePasswordScreen } from './change-password-screen'
import { DeleteAccountScreen } from './delete-account-screen'
import { DevicesScreen } from './devices-screen'
import { EditNameScreen } from './edit-name-screen'
import { FeedbackScreen } from './feedback-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    Account: undefined
    ConfirmEmail: undefined
    EditName: { displayName: string }
    ChangePassword: undefined
    Devices: undefined
    Feedback: undefined
    DeleteAccount: undefined
  }
}

export const profileScreens: Screens = {
  Account: AccountScreen,
  ConfirmEmail: ConfirmEmailScreen,
  EditName: EditNameScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  Feedback: FeedbackScreen,
  DeleteAccount: DeleteAccountScreen,
}
