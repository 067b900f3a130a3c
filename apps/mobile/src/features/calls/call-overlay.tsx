import { type ReactNode, useContext, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { SessionContext } from '../../hooks/use-session'
import { WorkspaceContext } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import { selectWorkspace } from '../../stores/preferences'
import { spacing } from '../../theme'
import { CALL_BAR_HEIGHT, CallBar } from './call-bar'
import { FailurePrompt, IncomingCallPrompt } from './call-prompts'
import { useCallStore } from './call-store'

const BAR_MARGIN = spacing.xs

const useCallInBar = () => useCallStore((state) => (state.isScreenFocused ? null : state.active))

/** Adds the call bar's height to the top inset of the screens, so that it covers none of them. */
export function CallBarInset({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  const barInset = useCallInBar() ? CALL_BAR_HEIGHT + BAR_MARGIN : 0
  const value = useMemo(() => ({ ...insets, top: insets.top + barInset }), [insets, barInset])
  return <SafeAreaInsetsContext value={value}>{children}</SafeAreaInsetsContext>
}

/** Opens the call screen on request, after changing to the call's workspace. */
function useRequestedScreen(): void {
  const navigation = useAppNavigation()
  const userId = useContext(SessionContext)?.userId
  const workspaceId = useContext(WorkspaceContext)?.id
  const call = useCallStore((state) => (state.isScreenRequested ? state.active?.call : undefined))
  useEffect(() => {
    if (!call || !userId) return
    if (call.workspaceId !== workspaceId) return selectWorkspace(userId, call.workspaceId)
    useCallStore.setState({ isScreenRequested: false })
    navigation.navigate('Call', undefined, { pop: true })
  }, [call, userId, workspaceId, navigation])
}

/** The call bar and the prompts, above every screen. */
export function CallOverlay() {
  const { top } = useSafeAreaInsets()
  const active = useCallInBar()
  const startedCalls = useCallStore((state) => state.startedCalls)
  const failure = useCallStore((state) => state.failure)
  useRequestedScreen()
  return (
    <View style={[styles.overlay, { top: top + BAR_MARGIN }]}>
      {active && <CallBar active={active} />}
      {startedCalls.map((call) => (
        <IncomingCallPrompt key={call.id} reference={call} />
      ))}
      {failure && <FailurePrompt {...failure} />}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
})
