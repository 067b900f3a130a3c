import type { ClientFrame, ServerFrame } from '../../src/lib/realtime'
import type { SocketFactory } from '../../src/services/types'

/** The client's end of a socket, which a test drives as the server. */
export class FakeSocket {
  readonly sentFrames: ClientFrame[] = []
  isClosed = false
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null

  constructor(readonly url: string) {}

  send(data: string): void {
    this.sentFrames.push(JSON.parse(data))
  }

  close(code = 1000): void {
    this.isClosed = true
    this.onclose?.({ code })
  }

  receiveFrame(frame: ServerFrame): void {
    this.onmessage?.({ data: JSON.stringify(frame) })
  }

  /** Opens the socket and answers its auth frame. */
  acceptConnection(): void {
    this.onopen?.()
    this.receiveFrame({ type: 'ready', data: { workspaces: [] } })
  }
}

/** Appends each socket that the app opens to `sockets`. */
export function createSocketFactory(sockets: FakeSocket[]): SocketFactory {
  return (url) => {
    const socket = new FakeSocket(url)
    sockets.push(socket)
    return socket as unknown as WebSocket
  }
}
