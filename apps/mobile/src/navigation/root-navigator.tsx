import { useSessionStore } from '../stores/session'
import { SIGNED_OUT_SCREENS } from './registry'
import { SignedInNavigator } from './signed-in-navigator'
import { StackNavigator } from './stack-navigator'

export function RootNavigator() {
  const session = useSessionStore((state) => state.session)
  if (!session) return <StackNavigator screens={SIGNED_OUT_SCREENS} />
  return <SignedInNavigator key={session.token} session={session} />
}
