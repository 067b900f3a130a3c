import type { Screens } from '../../lib/navigation'
import { ServerAddressScreen } from './server-address-screen'
import { SignInScreen } from './sign-in-screen'
import { SignUpScreen } from './sign-up-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    SignIn: undefined
    SignUp: undefined
    ServerAddress: undefined
  }
}

export const authScreens: Screens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ServerAddress: ServerAddressScreen,
}
