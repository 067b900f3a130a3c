import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '../../src/app'
import type { Services } from '../../src/services/types'
import { createApi } from './create-api'
import { FakeCalls } from './fake-calls'
import { createFakeFiles } from './fake-files'
import { FakeIncomingLinks } from './fake-links'
import { FakeNotifications } from './fake-notifications'
import { createSocketFactory, type FakeSocket } from './fake-socket'
import type { InMemoryApi } from './in-memory-api'
import { USER_ID, WORKSPACE_ID } from './rows'

const SERVER_URL = 'https://liaise.test'

type Options = { api?: InMemoryApi; isSignedIn?: boolean; services?: Partial<Services> }

/** Renders the whole app on stand-ins. Signed in, it resolves once the tabs are shown. */
export async function renderApp({ api = createApi(), isSignedIn = true, services }: Options = {}) {
  const sockets: FakeSocket[] = []
  const networkListeners = new Set<(isConnected: boolean) => void>()
  const preferences = {
    theme: 'dark',
    serverUrl: SERVER_URL,
    projectGrouping: 'none',
    workspaceIdByUserId: { [USER_ID]: WORKSPACE_ID },
  }
  await AsyncStorage.setItem('preferences', JSON.stringify({ version: 1, state: preferences }))
  if (isSignedIn) {
    await AsyncStorage.setItem(
      'session',
      JSON.stringify({ serverUrl: SERVER_URL, token: 'test-token', userId: USER_ID }),
    )
  }

  const fakeServices: Services = {
    defaultServerUrl: SERVER_URL,
    deviceName: 'Test phone',
    calls: new FakeCalls(),
    httpAdapter: api.adapter,
    createSocket: createSocketFactory(sockets),
    secretStorage: AsyncStorage,
    network: {
      subscribe(listener) {
        networkListeners.add(listener)
        listener(api.isReachable)
        return () => networkListeners.delete(listener)
      },
    },
    incomingLinks: new FakeIncomingLinks(),
    shareText: async () => undefined,
    files: createFakeFiles(),
    VideoPlayer: () => null,
    notifications: new FakeNotifications(),
    DateTimePicker: () => null,
    ...services,
  }
  render(<App services={fakeServices} />)
  await (isSignedIn
    ? screen.findByRole('tab', { name: 'Home' })
    : screen.findByText('Welcome back'))

  async function setOnline(isOnline: boolean) {
    api.isReachable = isOnline
    await act(async () => {
      for (const listener of networkListeners) listener(isOnline)
    })
  }

  return { api, sockets, setOnline }
}

const getLast = <Item,>(items: Item[]) => items[items.length - 1] as Item

/** Presses the last control that matches, which is the one in an open sheet or the top screen. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const matches = await screen.findAllByRole(role, { name })
  // The handler's promise is not awaited: it can be waiting for a later press, such as a confirmation.
  await act(async () => void fireEvent.press(getLast(matches)))
}

export async function fill(label: string, text: string): Promise<void> {
  const matches = await screen.findAllByLabelText(label)
  await act(async () => fireEvent.changeText(getLast(matches), text))
}
