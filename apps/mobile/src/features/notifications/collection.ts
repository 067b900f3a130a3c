// Catches up on what happened while the device had no socket.
import { api, hasErrorCode, setHttpAdapter } from '../../lib/api'
import { createOutboxStorage, type OutboxItem } from '../../lib/outbox'
import { erasePersistedQueries } from '../../lib/query/persistence'
import type { Services } from '../../services/types'
import { getAccountKey, useSessionStore } from '../../stores/session'
import { restoreSession } from '../auth/session'
import { isReminderDeclined } from '../calendar/operations'
import { isChannelOnScreen } from './channels'
import { type Alert, Notifier, type Reminder } from './notifier'
import { fetchUnreadNotifications } from './queries'

const MAX_ALERT_COUNT = 5

/** Picks the newest alert of each item, from `alerts` that are newest first, in order of arrival. */
export function selectAlerts(alerts: Alert[]): Alert[] {
  return alerts
    .filter(({ target }) => !(target.type === 'channel' && isChannelOnScreen(target.id)))
    .filter(
      ({ target }, index, all) => all.findIndex((other) => other.target.id === target.id) === index,
    )
    .slice(0, MAX_ALERT_COUNT)
    .reverse()
}

export function omitDeclinedReminders(reminders: Reminder[], items: OutboxItem[]): Reminder[] {
  return reminders.filter(({ eventId }) => !isReminderDeclined(eventId, items))
}

export async function collectUnseenNotifications(notifier: Notifier): Promise<void> {
  const alerts = (await fetchUnreadNotifications()).filter(({ shouldAlert }) => shouldAlert)
  await notifier.showAlerts(alerts, selectAlerts)
}

/** The body of the background task. It can run in a process in which the app is not mounted. */
export async function runBackgroundCollection(services: Services): Promise<void> {
  setHttpAdapter(services.httpAdapter)
  if (!useSessionStore.getState().session) await restoreSession(services)
  const { session } = useSessionStore.getState()
  if (!session) return
  const notifier = new Notifier(services.notifications, session)
  try {
    await collectUnseenNotifications(notifier)
    const { items } = await api.get('/account/reminders', {})
    const storage = createOutboxStorage(getAccountKey(session), erasePersistedQueries)
    const reminders = omitDeclinedReminders(items, await storage.loadItems())
    await notifier.scheduleReminders(reminders, Date.now())
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_token')) throw error
    await notifier.cancelAll()
  }
}
