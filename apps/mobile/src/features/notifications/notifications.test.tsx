import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { buildEvent, buildNotification, buildReminder } from '../../../dev/testing/calendar-rows'
import { createApi } from '../../../dev/testing/create-api'
import { FakeNotifications } from '../../../dev/testing/fake-notifications'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { press, renderApp } from '../../../dev/testing/render-app'
import { buildWorkspace, USER_ID } from '../../../dev/testing/rows'
import { getTimeZone } from '../../lib/dates'
import { queryClient } from '../../lib/query'
import { useSessionStore } from '../../stores/session'
import { runBackgroundCollection } from './collection'
import { activityQuery } from './queries'

function arrangeDevice(permission = 'granted') {
  const api = createApi()
  const notifications = new FakeNotifications(permission)
  api.setResponse('get', '/account/reminders', () => ({
    items: [buildReminder({ key: 'reminder' })],
  }))
  api.setResponse('put', '/notifications/{id}/read', () => undefined)
  return { api, notifications, startApp: () => renderApp({ api, services: { notifications } }) }
}

async function runInBackground({ api, notifications }) {
  const session = { serverUrl: 'https://liaise.test', token: 'token', userId: USER_ID }
  useSessionStore.setState({ session: null })
  await AsyncStorage.setItem('session', JSON.stringify(session))
  await runBackgroundCollection({
    httpAdapter: api.adapter,
    secretStorage: AsyncStorage,
    notifications,
  })
}

it('registers a device without a token, with its time zone', async () => {
  const { api, sockets } = await arrangeDevice().startApp()
  await act(async () => sockets[0].acceptConnection())
  await waitFor(() =>
    expect(api.listRequests('put', '/account/device-token')).toMatchObject([
      { body: { token: null, timeZone: getTimeZone() } },
    ]),
  )
})

it('shows a notification that arrives on the socket', async () => {
  const { notifications, startApp } = arrangeDevice()
  const { sockets } = await startApp()
  await act(async () =>
    sockets[0].receiveFrame({ type: 'notification.new', data: buildNotification() }),
  )
  await waitFor(() => expect(notifications.shown).toMatchObject([{ title: 'Launch review' }]))
})

it('opens the item of the tap that launched the app, in its own workspace', async () => {
  const { api, notifications, startApp } = arrangeDevice()
  const workspace = buildWorkspace({ id: 'other-workspace', name: 'Side project' })
  const event = buildEvent({ workspaceId: workspace.id })
  api.addRows('workspaces', workspace)
  api.addRows('events', event)
  notifications.tapNotification(
    buildNotification({ workspaceId: workspace.id, target: { type: 'event', id: event.id } }),
  )
  // The start resolves once the tabs are shown, which the opened event can cover until it is left.
  const start = startApp()
  await new Promise((resolve) => setTimeout(resolve))
  await screen.findByRole('heading', { name: 'Launch review' })
  await press('Back')
  await start
  expect(screen.getByText('Side project')).toBeVisible()
})

it('cancels the reminders on sign-out', async () => {
  const { notifications, startApp } = arrangeDevice()
  await startApp()
  await waitFor(() => expect(notifications.scheduled).toHaveLength(1))
  await press('Profile', 'tab')
  await press('Sign out')
  await waitFor(() => expect(notifications.scheduled).toEqual([]))
})

it('links to Settings while the permission is denied', async () => {
  const { notifications, startApp } = arrangeDevice('denied')
  await startApp()
  await press('Activity')
  await screen.findByText('Notifications off')
  await press('Open Settings')
  expect(notifications.settingsOpenCount).toBe(1)
})

it('switches a kind off', async () => {
  const { api, startApp } = arrangeDevice()
  api.setResponse('get', '/account/notification-settings', () => ({
    items: [{ kind: 'mention', enabled: true }],
  }))
  api.setResponse('put', '/account/notification-settings/{kind}', ({ body }) => ({
    items: [{ kind: 'mention', ...body }],
  }))
  await startApp()
  await press('Activity')
  await press('Notification settings')
  await press('Mentions', 'switch')
  expect(await screen.findByRole('switch', { name: 'Mentions', checked: false })).toBeVisible()
})

it('collects unseen notifications and reminders in the background, once', async () => {
  const device = arrangeDevice()
  device.api.addRows(
    'notifications',
    buildNotification(),
    buildNotification({ shouldAlert: false }),
  )
  await runInBackground(device)
  await runInBackground(device)
  expect([device.notifications.shown.length, device.notifications.scheduled.length]).toEqual([1, 1])
})

it('cancels the reminders when the background task finds the session revoked', async () => {
  const device = arrangeDevice()
  await runInBackground(device)
  device.api.setResponse('get', '/notifications', () =>
    Promise.reject(new Refusal(401, 'invalid_token')),
  )
  await runInBackground(device)
  expect(device.notifications.scheduled).toEqual([])
})

it('drops a hidden notification from the cache while Activity is closed', async () => {
  const { api, startApp } = arrangeDevice()
  let items = [buildNotification()]
  api.setResponse('get', '/notifications', () => ({ items, nextCursor: null }))
  const { sockets } = await startApp()
  await queryClient.prefetchInfiniteQuery(activityQuery)
  items = []
  const data = { workspaceId: buildWorkspace().id, accessRevision: 1 }
  await act(async () => sockets[0].receiveFrame({ type: 'access.changed', data }))
  await waitFor(() =>
    expect(queryClient.getQueryData(activityQuery.queryKey).pages[0].items).toEqual([]),
  )
})
