// The call lives above the navigator, so that it goes on while the user moves around the app.
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { t } from '../../i18n'
import { playErrorHaptic } from '../../lib/haptics'
import { sendFrame, subscribeToFrames, useRealtimeStore } from '../../lib/realtime'
import type { CallClient, CallMode, CallServices, Signalling } from '../../services/calls/types'
import { showToast } from '../../stores/overlays'
import { type Call, type CallParent, type CallReference, startCall } from './queries'

export type CallRequest = {
  parent: CallParent
  mode: CallMode
  /** Joins this call or fails, so that answering a call that has just ended starts no new one. */
  fetchCall?(): Promise<Call>
}

export type ActiveCall = {
  client: CallClient
  request: CallRequest
  /** Set once the join has succeeded. */
  call?: Call
  /** The id for the user's meeting note, unless the server already has one for this call. */
  newNoteId: string
}

type CallStore = {
  active: ActiveCall | null
  failure: { request: CallRequest; errorCode: string } | null
  /** Calls that others have just started. Only those with `isIncoming` show a prompt. */
  startedCalls: CallReference[]
  isScreenRequested: boolean
  isScreenFocused: boolean
}

export const useCallStore = create<CallStore>(() => ({
  active: null,
  failure: null,
  startedCalls: [],
  isScreenRequested: false,
  isScreenFocused: false,
}))

const signalling: Signalling = {
  isReady: () => useRealtimeStore.getState().isReady,
  sendFrame,
  subscribeToFrames,
  subscribeToReadiness: (listener) =>
    useRealtimeStore.subscribe(({ isReady }, previous) => {
      if (isReady !== previous.isReady) listener(isReady)
    }),
}

const END_REASONS = ['not_found', 'call_ended', 'joined_elsewhere'] as const

function handleEnd(request: CallRequest, errorCode: string | undefined): void {
  useCallStore.setState({ active: null, isScreenRequested: false })
  if (!errorCode) return
  playErrorHaptic()
  const reason = END_REASONS.find((code) => code === errorCode)
  if (reason) showToast({ message: t(`calls.endReasons.${reason}`), tone: 'warning' })
  else useCallStore.setState({ failure: { request, errorCode } })
}

export function requestCallScreen(): void {
  useCallStore.setState({ isScreenRequested: true })
}

export function dismissStartedCall(callId: string): void {
  useCallStore.setState(({ startedCalls }) => ({
    startedCalls: startedCalls.filter(({ id }) => id !== callId),
  }))
}

export function leaveCall(): void {
  useCallStore.getState().active?.client.leaveCall()
}

/** Leaves any other call. The call screen opens only once the join has succeeded. */
export function joinCall(services: CallServices, request: CallRequest): void {
  leaveCall()
  const { parent, mode, fetchCall = () => startCall(parent, mode) } = request
  const client = services.createClient(signalling)
  const active: ActiveCall = { client, request, newNoteId: randomUUID() }
  let call: Call | undefined

  const unsubscribe = client.store.subscribe(({ status, errorCode }, previous) => {
    if (status === 'ended') {
      unsubscribe()
      handleEnd(request, errorCode)
    } else if (status === 'connected' && previous.status === 'joining') {
      useCallStore.setState({ active: { ...active, call }, isScreenRequested: true })
    }
  })
  useCallStore.setState({ active, failure: null, startedCalls: [] })
  client.joinCall({
    mode,
    async getCallId() {
      call = await fetchCall()
      return call.id
    },
  })
}
