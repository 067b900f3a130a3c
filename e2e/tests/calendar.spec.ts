import { Actor } from '../support/api'
import { type App, expect, test } from '../support/app'
import { createEvent, getNotifications, inviteUser } from '../support/calendar'

async function startEvent(app: App, title: string) {
  await app.openTab('Calendar')
  await app.press('New event')
  await app.fill('Title', title)
}

async function pickValue(app: App, label: string, value: string) {
  await app.press(new RegExp(`^${label}:`))
  await app.pickDateTime(value)
}

const listFireTimes = async (app: App) =>
  (await getNotifications(app)).scheduled.map(({ firesAt }) => firesAt)

/** The last Sunday of next October, on which summer time ends in Berlin. */
function getSummerTimeEnd(): string {
  const date = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 9, 31))
  date.setUTCDate(31 - date.getUTCDay())
  return date.toISOString().slice(0, 10)
}

test('acceptance check 12: invalid event', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const app = await openApp({ actor: owner })
  await startEvent(app, 'Launch review')
  await pickValue(app, 'End date', '2020-01-01')
  await app.press('Create event')
  await expect(app.page.getByRole('alert')).toHaveText('The end must be after the start.')
  await expect(app.find('heading', 'New event')).toBeVisible()
  expect(await owner.listItems(`${owner.workspacePath}/events`)).toEqual([])
})

test('an invited guest answers, and the organiser sees it live', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const project = await owner.createProject('Spring launch')
  const guest = await inviteUser(owner, 'Gil Guest', { role: 'guest', projectIds: [project.id] })
  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await app.openTab('Events')
  await app.press('New event')
  await app.fill('Title', 'Launch review')
  await app.press(/^Invitees/)
  await app.press(/Gil Guest/, 'checkbox')
  await expect(app.findText(/This guest will see the event’s title/)).toBeVisible()
  await app.press('Invite')
  await app.press('Done')
  await app.press('Create event')
  await expect(app.findText('No reply')).toBeVisible()

  const guestApp = await openApp({ actor: guest, workerIndex: 1 })
  await guestApp.press('Next 7 days: 1')
  await guestApp.press(/Launch review/)
  await guestApp.press('Maybe', 'radio')
  await expect(guestApp.find('button', 'Edit event')).toHaveCount(0)
  await expect(app.findText('No reply')).toHaveCount(0)
  await expect(app.findText('Maybe')).toHaveCount(2)
})

test('an event at 21:00 in Berlin on the day summer time ends reminds at 19:45 UTC', async ({
  openApp,
}) => {
  const day = getSummerTimeEnd()
  const app = await openApp({ actor: await Actor.createOwner(), timezoneId: 'Europe/Berlin' })
  await app.page.clock.setFixedTime(Date.parse(`${day}T10:00:00Z`) - 86_400_000)
  await startEvent(app, 'Evening review')
  await pickValue(app, 'Start date', day)
  await pickValue(app, 'Start time', '21:00')
  await app.press('Create event')
  await expect.poll(() => listFireTimes(app)).toEqual([`${day}T19:45:00.000Z`])
})

test('the phone’s reminder follows a move by the organiser, and ends on an offline decline', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const member = await inviteUser(owner, 'Max Member')
  const event = await createEvent(owner, 'Launch review', {
    inviteeIds: [member.userId],
    reminderMinutes: 15,
  })
  const app = await openApp({ actor: member })
  await app.press(/Launch review/)
  await app.press('Going', 'radio')
  await expect.poll(() => listFireTimes(app)).toHaveLength(1)

  const day = getSummerTimeEnd()
  await owner.send('PATCH', `/events/${event.id}`, {
    startsAt: `${day}T10:00:00Z`,
    endsAt: `${day}T11:00:00Z`,
  })
  await expect.poll(() => listFireTimes(app)).toEqual([`${day}T09:45:00.000Z`])

  await app.page.context().setOffline(true)
  await app.press('Not going', 'radio')
  await expect.poll(() => listFireTimes(app)).toEqual([])
  await app.page.context().setOffline(false)
  await expect.poll(async () => (await member.send('GET', `/events/${event.id}`)).rsvp).toBe('no')
})

test('Activity opens an item of another workspace, and marks it as read', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const member = await inviteUser(owner, 'Max Member')
  member.workspaceId = (await member.send('POST', '/workspaces', { name: 'Side project' })).id
  const app = await openApp({ actor: member })
  await app.press('Activity')
  await app.press('Turn on')
  await createEvent(owner, 'Launch review', { inviteeIds: [member.userId] })
  await expect
    .poll(async () => (await getNotifications(app)).shown)
    .toMatchObject([{ title: 'Launch review' }])
  await app.press(/^Launch review · Acme Ops.*Unread$/)
  await expect(app.find('heading', 'Launch review')).toBeVisible()
  await app.press('Back')
  await expect(app.find('button', /^Acme Ops/)).toBeVisible()
  await expect(app.find('button', 'Activity')).toBeVisible()
})
