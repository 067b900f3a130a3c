import { focusManager } from '@tanstack/react-query'
import { createSocketFactory, type FakeSocket } from '../../../dev/testing/fake-socket'
import { type ConnectionHandlers, RealtimeConnection } from './connection'

let connection: RealtimeConnection
let sockets: FakeSocket[]
let handlers: ConnectionHandlers

beforeEach(() => {
  jest.useFakeTimers()
  sockets = []
  handlers = { onFrame: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() }
  const session = { serverUrl: 'https://liaise.test', token: 'secret', userId: 'mara' }
  connection = new RealtimeConnection(session, createSocketFactory(sockets), handlers)
  connection.start()
  sockets[0].acceptConnection()
})
afterEach(() => {
  connection.stop()
  focusManager.setFocused(undefined)
  jest.useRealTimers()
})

it('sends the token in the first frame and not in the URL', () => {
  expect(sockets[0]).toMatchObject({
    url: 'wss://liaise.test/ws',
    sentFrames: [{ type: 'auth', token: 'secret' }],
  })
})

it('waits longer after each failed reconnect', () => {
  const delays = [0, 1, 2, 3, 4].map(() => {
    const closedAt = Date.now()
    sockets.at(-1).close(1013)
    jest.advanceTimersToNextTimer()
    return Date.now() - closedAt
  })
  expect(sockets).toHaveLength(6)
  expect(delays[4]).toBeGreaterThan(4 * delays[0])
})

it('reconnects at once on foreground', () => {
  focusManager.setFocused(false)
  sockets[0].close(1006)
  focusManager.setFocused(true)
  expect(sockets).toHaveLength(2)
})

it('replaces a socket that does not answer a ping', () => {
  jest.advanceTimersByTime(31_000)
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false])
})

it('does not reconnect once the token is revoked', () => {
  sockets[0].close(4401)
  jest.advanceTimersByTime(60_000)
  expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1)
  expect(sockets).toHaveLength(1)
})
