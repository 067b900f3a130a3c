import { AppState, type AppStateStatus } from 'react-native'
import { type ServerFrame, subscribeToFrames } from '../../lib/realtime'
import type { CallClient } from '../../services/calls/types'
import { leaveCall, useCallStore } from './call-store'
import { invalidateCall } from './queries'

function handleFrame({ type, data }: ServerFrame): void {
  if (type === 'call.started' || type === 'call.updated') invalidateCall(data)
  if (type !== 'call.started') return
  const { active, startedCalls } = useCallStore.getState()
  const isOwnCall = active?.request.parent.id === (data.channelId ?? data.eventId)
  if (!isOwnCall) useCallStore.setState({ startedCalls: [...startedCalls, data] })
}

/** A phone suspends the camera in the background, which others would see as a frozen picture. */
function watchForeground(): () => void {
  let pausedClient: CallClient | undefined

  function handleStatus(status: AppStateStatus) {
    const client = useCallStore.getState().active?.client
    if (status === 'background' && client?.store.getState().isCameraEnabled) {
      pausedClient = client
      client.setCameraEnabled(false)
    } else if (status === 'active') {
      if (pausedClient === client) client?.setCameraEnabled(true)
      pausedClient = undefined
    }
  }

  const subscription = AppState.addEventListener('change', handleStatus)
  return () => subscription.remove()
}

/** Stopping it, as signing out does, ends the user's call. */
export function startCalls(): () => void {
  const stopFunctions = [subscribeToFrames(handleFrame), watchForeground(), leaveCall]
  return () => {
    for (const stop of stopFunctions) stop()
    useCallStore.setState(useCallStore.getInitialState())
  }
}
