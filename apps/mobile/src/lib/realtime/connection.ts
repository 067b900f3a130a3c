import { focusManager, onlineManager } from '@tanstack/react-query'
import type { SocketFactory } from '../../services/types'
import type { Session } from '../../stores/session'
import type { Schemas } from '../api'
import { getBackoffDelay } from '../backoff'

const PING_INTERVAL_MS = 20_000
const RESPONSE_TIMEOUT_MS = 10_000
const UNAUTHORIZED_CLOSE_CODE = 4401

export type ServerFrame = Schemas['ServerFrame']
export type ClientFrame = Schemas['ClientFrame']

export type ConnectionHandlers = {
  onFrame(frame: ServerFrame): void
  /** The socket closed, so frames can be missed until the next `ready`. */
  onDisconnect(): void
  onUnauthorized(): void
}

/** The account's one WebSocket. It reconnects with backoff, on foreground and when back online. */
export class RealtimeConnection {
  private socket: WebSocket | undefined
  private isReady = false
  private failureCount = 0
  /** Whichever comes next: a reconnect, a ping, or the deadline of a response. */
  private timer: ReturnType<typeof setTimeout> | undefined
  private unsubscribers: (() => void)[] = []

  constructor(
    private readonly session: Session,
    private readonly createSocket: SocketFactory,
    private readonly handlers: ConnectionHandlers,
  ) {}

  start(): void {
    this.unsubscribers = [
      onlineManager.subscribe((isOnline) => (isOnline ? this.connect() : this.disconnect())),
      focusManager.subscribe((isFocused) => {
        if (isFocused) this.isReady ? this.sendPing() : this.connect()
      }),
    ]
    this.connect()
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe()
    this.disconnect()
  }

  /** Frames are not queued: one that is sent while disconnected is dropped. */
  send(frame: ClientFrame): void {
    if (this.isReady) this.socket?.send(JSON.stringify(frame))
  }

  private connect(): void {
    this.disconnect()
    if (!onlineManager.isOnline()) return
    const socket = this.createSocket(`${this.session.serverUrl.replace(/^http/, 'ws')}/ws`)
    const authFrame: ClientFrame = { type: 'auth', token: this.session.token }
    socket.onopen = () => socket.send(JSON.stringify(authFrame))
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data))
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return this.reconnectLater()
      this.stop()
      this.handlers.onUnauthorized()
    }
    this.socket = socket
    this.setTimer(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS)
  }

  private disconnect(): void {
    clearTimeout(this.timer)
    const { socket } = this
    if (!socket) return
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null })
    socket.close()
    this.socket = undefined
    this.isReady = false
    this.handlers.onDisconnect()
  }

  private reconnectLater(): void {
    this.disconnect()
    this.setTimer(() => this.connect(), getBackoffDelay(this.failureCount++))
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.isReady = true
      this.failureCount = 0
    }
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS)
    this.handlers.onFrame(frame)
  }

  private sendPing(): void {
    this.send({ type: 'ping' })
    this.setTimer(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS)
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
