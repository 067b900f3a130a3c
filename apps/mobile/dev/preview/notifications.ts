import type { LocalNotification } from '../../src/services/notifications'
import { showToast } from '../../src/stores/overlays'
import { FakeNotifications } from '../testing/fake-notifications'

/** A toast stands in for the system's banner. Scheduled reminders are recorded, and do not fire. */
class PreviewNotifications extends FakeNotifications {
  override async show(notification: LocalNotification) {
    await super.show(notification)
    showToast({
      message: `${notification.title}: ${notification.body}`,
      action: { label: 'Open', onPress: () => this.tapNotification(notification.link) },
    })
  }
}

export const previewNotifications = new PreviewNotifications()

// End-to-end tests read the recorded notifications from the page.
Object.assign(globalThis, { previewNotifications })
