import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { t } from '../../i18n'
import type {
  LocalNotification,
  NotificationLink,
  NotificationPermission,
  NotificationService,
} from '../notifications'

const CHANNEL_ID = 'default'
// iOS does not answer a token request while it cannot reach Apple's servers.
const TOKEN_TIMEOUT_MS = 5_000

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Android needs a channel before it prompts or shows. Creating it again changes nothing. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

/** Android reports `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function submitNotification(
  { title, body, link }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel()
  await Notifications.scheduleNotificationAsync({
    identifier: link.key,
    content: { title, body, sound: true, data: { link } },
    trigger,
  })
}

export const notifications: NotificationService = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  async requestPermission() {
    await createChannel()
    return convertPermission(await Notifications.requestPermissionsAsync())
  },
  openSettings: () => Linking.openSettings(),
  getDeviceToken: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS)
      // The request rejects on Android without Firebase.
      Notifications.getDevicePushTokenAsync()
        .then(
          ({ data }) => resolve(data),
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer))
    }),
  show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
  schedule: (notification, date) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    }),
  cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  },
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link
      if (!link) return
      Notifications.clearLastNotificationResponse()
      listener(link as NotificationLink)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap)
    reportTap(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
