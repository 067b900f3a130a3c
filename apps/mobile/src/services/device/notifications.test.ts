import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { notifications } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

const library = jest.mocked(Notifications)
const link = { key: 'key', workspaceId: 'workspace', target: { type: 'event', id: 'event' } }

it('schedules under the key, in a channel that exists on Android', async () => {
  const date = new Date()
  await notifications.schedule({ title: 'Title', body: 'Body', link }, date)
  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  )
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'key',
    content: { title: 'Title', body: 'Body', sound: true, data: { link } },
    trigger: { type: 'date', date, channelId: 'default' },
  })
})

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status)
  expect(await notifications.getPermission()).toBe(expected)
})

it('returns the native token', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ data: 'native-token' })
  expect(await notifications.getDeviceToken()).toBe('native-token')
})

it('has no token when the system refuses one', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized.'))
  expect(await notifications.getDeviceToken()).toBeNull()
})

it('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn()
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { link } } } },
  })
  notifications.subscribeToTaps(listener)
  expect(listener).toHaveBeenCalledWith(link)
  expect(library.clearLastNotificationResponse).toHaveBeenCalled()
})
