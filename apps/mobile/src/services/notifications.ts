import type { Schemas } from '../lib/api'

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

/** What a notification carries for its tap. A locally scheduled reminder has no `id`. */
export type NotificationLink = Pick<
  Schemas['NotificationAlert'],
  'key' | 'workspaceId' | 'target'
> & {
  id?: string
}

export type LocalNotification = { title: string; body: string; link: NotificationLink }

/** The system's notifications. `link.key` identifies each one. */
export type NotificationService = {
  platform: Schemas['DevicePlatform']
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSettings(): Promise<void>
  /** The native push token, or null if the device cannot obtain one. */
  getDeviceToken(): Promise<string | null>
  show(notification: LocalNotification): Promise<void>
  /** Replaces a scheduled notification with the same key. */
  schedule(notification: LocalNotification, firesAt: Date): Promise<void>
  cancel(key: string): Promise<void>
  /** Cancels the scheduled notifications and removes the delivered ones. */
  cancelAll(): Promise<void>
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (link: NotificationLink) => void): () => void
}
