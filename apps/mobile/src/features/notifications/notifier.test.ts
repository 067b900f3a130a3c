import { buildNotification, buildReminder, getInstantIn } from '../../../dev/testing/calendar-rows'
import { FakeNotifications } from '../../../dev/testing/fake-notifications'
import { useSessionStore } from '../../stores/session'
import { selectAlerts } from './collection'
import { Notifier } from './notifier'

const session = { serverUrl: 'https://liaise.test', token: 'token', userId: 'user' }
let service: FakeNotifications

// Each call gets a new Notifier, as a restart would.
const schedule = (reminders, fetchedAt = Date.now()) =>
  new Notifier(service, session).scheduleReminders(reminders, fetchedAt)
const show = (...alerts) => new Notifier(service, session).showAlerts(alerts, selectAlerts)
const listScheduledKeys = () => service.scheduled.map(({ link }) => link.key)

beforeEach(() => {
  service = new FakeNotifications('granted')
  useSessionStore.setState({ session })
})

afterEach(() => jest.restoreAllMocks())

it('shows a key once', async () => {
  const alert = buildNotification()
  await Promise.all([show(alert), show(alert)])
  expect(service.shown).toHaveLength(1)
})

it('leaves a scheduled reminder to the system when the server’s alert comes first', async () => {
  const reminder = buildReminder()
  await schedule([reminder])
  await show(buildNotification({ key: reminder.key }))
  await schedule([])
  expect(service.shown).toEqual([])
  expect(listScheduledKeys()).toEqual([reminder.key])
})

it('does not show the server’s alert for a reminder that has fired', async () => {
  const reminder = buildReminder()
  await schedule([reminder])
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(reminder.firesAt) + 1)
  await schedule([])
  await show(buildNotification({ key: reminder.key }))
  expect(service.shown).toEqual([])
})

it('shows the server’s alert for a reminder that came too late to schedule', async () => {
  const reminder = buildReminder({ firesAt: getInstantIn(-1) })
  await schedule([reminder])
  await show(buildNotification({ key: reminder.key }))
  expect([service.scheduled.length, service.shown.length]).toEqual([0, 1])
})

it('replaces the reminder of a moved event', async () => {
  const moved = buildReminder()
  await schedule([buildReminder()])
  await schedule([moved])
  expect(listScheduledKeys()).toEqual([moved.key])
})

it('schedules the nearest 64 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder({ firesAt: getInstantIn(index + 5) }),
  )
  await schedule(reminders)
  expect(listScheduledKeys()).toEqual(reminders.slice(0, 64).map(({ key }) => key))
})

it('ignores a cached list that is older than the one that it scheduled', async () => {
  await schedule([])
  await schedule([buildReminder()], Date.now() - 60_000)
  expect(service.scheduled).toEqual([])
})

it('shows only the newest of several missed alerts about one item', async () => {
  const newest = buildNotification({ body: 'Newest' })
  await show(newest, buildNotification({ target: newest.target }))
  expect(service.shown).toMatchObject([{ body: 'Newest' }])
})

it('shows and schedules nothing without permission', async () => {
  service.permission = 'denied'
  await Promise.all([schedule([buildReminder()]), show(buildNotification())])
  expect([service.scheduled, service.shown]).toEqual([[], []])
})

it('schedules nothing once the session has ended', async () => {
  const scheduling = schedule([buildReminder()])
  useSessionStore.setState({ session: null })
  await scheduling
  expect(service.scheduled).toEqual([])
})
