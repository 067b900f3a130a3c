// Decides what the system shows and schedules, so that each key alerts at most once on a device.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { t } from '../../i18n'
import type { Schemas } from '../../lib/api'
import { formatTime } from '../../lib/dates'
import { joinCaption } from '../../lib/text'
import type { LocalNotification, NotificationService } from '../../services/notifications'
import { type Session, useSessionStore } from '../../stores/session'

export type Alert = Schemas['NotificationAlert']
export type Reminder = Schemas['LocalReminder']

type State = {
  /** The time at which each scheduled reminder fires, in Unix milliseconds. */
  firesAtByKey: Record<string, number>
  /** Keys that must not alert again, oldest first. */
  seenKeys: string[]
  remindersFetchedAt: number
}

const STORAGE_KEY = 'notifications|1'
// iOS keeps no more than this for an app.
const MAX_SCHEDULED_COUNT = 64
const MAX_SEEN_KEY_COUNT = 500

// Shared by the open app and the background task, which can run in one process.
let lastChange: Promise<unknown> = Promise.resolve()

function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
  const result = lastChange.then(applyChange)
  lastChange = result.catch(() => undefined)
  return result
}

async function loadState(): Promise<State> {
  const json = await AsyncStorage.getItem(STORAGE_KEY)
  return json ? JSON.parse(json) : { firesAtByKey: {}, seenKeys: [], remindersFetchedAt: 0 }
}

function markSeen(state: State, key: string): void {
  delete state.firesAtByKey[key]
  const otherKeys = state.seenKeys.filter((seenKey) => seenKey !== key)
  state.seenKeys = [...otherKeys, key].slice(-MAX_SEEN_KEY_COUNT)
}

function buildReminderNotification(reminder: Reminder): LocalNotification {
  const { key, workspaceId, eventId, title, startsAt, firesAt, location } = reminder
  const values = { day: format(startsAt, 'EEE d MMM'), time: formatTime(new Date(startsAt)) }
  const start = isSameDay(startsAt, firesAt)
    ? t('notifications.startsAt', values)
    : t('notifications.startsOn', values)
  return {
    title,
    body: joinCaption(start, location),
    link: { key, workspaceId, target: { type: 'event', id: eventId } },
  }
}

/** Acts for one session, and does nothing once that session has ended. */
export class Notifier {
  constructor(
    private readonly service: NotificationService,
    private readonly session: Session,
  ) {}

  get isSignedIn(): boolean {
    return useSessionStore.getState().session?.token === this.session.token
  }

  /** Shows the alerts that `selectAlerts` picks from the new ones, and remembers all as seen. */
  showAlerts(alerts: Alert[], selectAlerts: (newAlerts: Alert[]) => Alert[]): Promise<void> {
    return this.changeState(async (state, isPermitted) => {
      const newAlerts = alerts.filter(
        ({ key }) => !(key in state.firesAtByKey || state.seenKeys.includes(key)),
      )
      for (const alert of isPermitted ? selectAlerts(newAlerts) : []) {
        const { id, key, workspaceId, target, title, body } = alert
        await this.service.show({ title, body, link: { id, key, workspaceId, target } })
      }
      // A scheduled key that is seen stays with the system, which fires it by the device's clock.
      for (const { key } of alerts) markSeen(state, key)
    })
  }

  /** Makes the system's schedule equal to `reminders`, unless it follows a newer list already. */
  scheduleReminders(reminders: Reminder[], fetchedAt: number): Promise<void> {
    return this.changeState(async (state, isPermitted) => {
      const now = Date.now()
      // A stored time in the future means that the device's clock has been set back.
      if (fetchedAt < state.remindersFetchedAt && state.remindersFetchedAt <= now) return
      state.remindersFetchedAt = fetchedAt
      const nearest = (isPermitted ? reminders : [])
        .filter(({ key, firesAt }) => Date.parse(firesAt) > now && !state.seenKeys.includes(key))
        .slice(0, MAX_SCHEDULED_COUNT)

      for (const [key, firesAt] of Object.entries(state.firesAtByKey)) {
        if (firesAt <= now) markSeen(state, key)
        else if (!nearest.some((reminder) => reminder.key === key)) {
          await this.service.cancel(key)
          delete state.firesAtByKey[key]
        }
      }
      // Known keys are scheduled again: their text can change, and a force stop drops Android's alarms.
      for (const reminder of nearest) {
        const firesAt = new Date(reminder.firesAt)
        await this.service.schedule(buildReminderNotification(reminder), firesAt)
        state.firesAtByKey[reminder.key] = firesAt.getTime()
      }
    })
  }

  cancelAll(): Promise<void> {
    return enqueueChange(async () => {
      await this.service.cancelAll()
      await AsyncStorage.removeItem(STORAGE_KEY)
    })
  }

  private changeState(
    applyChange: (state: State, isPermitted: boolean) => Promise<void>,
  ): Promise<void> {
    return enqueueChange(async () => {
      if (!this.isSignedIn) return
      const state = await loadState()
      try {
        await applyChange(state, (await this.service.getPermission()) === 'granted')
      } finally {
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state))
      }
    })
  }
}
