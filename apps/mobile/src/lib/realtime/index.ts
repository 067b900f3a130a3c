// Features subscribe to frames here. The subscriptions outlive any one socket.
import { create } from 'zustand'
import type { SocketFactory } from '../../services/types'
import type { Session } from '../../stores/session'
import { type ClientFrame, RealtimeConnection, type ServerFrame } from './connection'

export type { ClientFrame, ServerFrame }

type FrameListener = (frame: ServerFrame) => void

const listeners = new Set<FrameListener>()
let connection: RealtimeConnection | undefined

/** `isReady` is true from a socket's `ready` frame until it closes. */
export const useRealtimeStore = create(() => ({ isReady: false }))

export function subscribeToFrames(listener: FrameListener): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function sendFrame(frame: ClientFrame): void {
  connection?.send(frame)
}

export function startRealtime(
  session: Session,
  createSocket: SocketFactory,
  onUnauthorized: () => void,
): () => void {
  const started = new RealtimeConnection(session, createSocket, {
    onFrame(frame) {
      if (frame.type === 'ready') useRealtimeStore.setState({ isReady: true })
      for (const listener of listeners) listener(frame)
    },
    onDisconnect: () => useRealtimeStore.setState({ isReady: false }),
    onUnauthorized,
  })
  connection = started
  started.start()
  return () => started.stop()
}
