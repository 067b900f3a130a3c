import type { Screens } from '../../lib/navigation'
import { ForgotPasswordScreen } from './forgot-password-screen'
import { ServerAddressScreen } from './server-address-screen'
import { SignInScreen } from './sign-in-screen'
import { SignUpScreen } from './sign-up-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    SignIn: undefined
    SignUp: undefined
    ForgotPassword: { email: string }
    ServerAddress: undefined
  }
}

export const authScreens: Screens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ServerAddress: ServerAddressScreen,
}
