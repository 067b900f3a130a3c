import type {
  LocalNotification,
  NotificationLink,
  NotificationPermission,
  NotificationService,
} from '../../src/services/notifications'

/** Records what the app asks of the system's notifications, and lets a test tap one. */
export class FakeNotifications implements NotificationService {
  readonly platform = 'ios'
  shown: LocalNotification[] = []
  scheduled: (LocalNotification & { firesAt: string })[] = []
  settingsOpenCount = 0

  private tapListener: ((link: NotificationLink) => void) | undefined
  private launchLink: NotificationLink | undefined

  constructor(public permission: NotificationPermission = 'undetermined') {}

  async getPermission() {
    return this.permission
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted'
    return this.permission
  }

  async openSettings() {
    this.settingsOpenCount += 1
  }

  async getDeviceToken() {
    return null
  }

  async show(notification: LocalNotification) {
    this.shown.push(notification)
  }

  async schedule(notification: LocalNotification, firesAt: Date) {
    const others = this.scheduled.filter(({ link }) => link.key !== notification.link.key)
    this.scheduled = [...others, { ...notification, firesAt: firesAt.toISOString() }]
  }

  async cancel(key: string) {
    this.scheduled = this.scheduled.filter(({ link }) => link.key !== key)
  }

  async cancelAll() {
    this.scheduled = []
    this.shown = []
  }

  subscribeToTaps(listener: (link: NotificationLink) => void) {
    this.tapListener = listener
    if (this.launchLink) listener(this.launchLink)
    this.launchLink = undefined
    return () => {
      this.tapListener = undefined
    }
  }

  /** A tap before the app has subscribed is the one that launches it. */
  tapNotification(link: NotificationLink): void {
    if (this.tapListener) this.tapListener(link)
    else this.launchLink = link
  }
}
