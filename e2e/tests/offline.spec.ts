import { Actor } from '../support/api'
import { type App, expect, test } from '../support/app'
import { createEvent, createNote } from '../support/calendar'
import { createGroup, openChannel, sendMessage } from '../support/chat'
import { disconnect, reconnect, restartOffline, waitUntilCached } from '../support/network'

/** Notes are prefetched last, so the workspace must have one. */
const waitUntilPrefetched = (app: App) => waitUntilCached(app, '"note","detail"')

async function addTask(app: App, title: string) {
  await app.press('New task')
  await app.fill('Title', title)
  await app.press('Create task')
  await expect(app.find('checkbox', title)).toBeVisible()
}

async function openTasks(app: App) {
  await app.openProject('Launch')
  await app.openTab('Tasks')
}

test('a cold start offline shows screens that were never opened', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  await postMessage(member, 'Boarding at nine')
  await owner.createTask(await owner.createProject('Launch'), 'Send price list')
  await createEvent(owner, 'Launch review')
  await createNote(owner, 'Kick-off', { body: 'Agreed on March' })
  const app = await openApp({ actor: owner })
  await waitUntilPrefetched(app)
  await restartOffline(app)

  await expect(app.findText('Offline')).toBeVisible()
  await openTasks(app)
  await expect(app.findText('Send price list')).toBeVisible()
  await app.press('Back')
  await openChannel(app)
  await expect(app.findText('Boarding at nine')).toBeVisible()
  await app.press('Back')
  await app.openTab('Calendar')
  await expect(app.findText('Launch review').last()).toBeVisible()
  await app.press('My notes')
  await app.press(/^Kick-off/)
  await expect(app.find('textbox', 'Note')).toHaveValue('Agreed on March')
})

test('offline messages, tasks and a note survive a restart and arrive once, in order', async ({
  openApp,
}) => {
  const { owner, member } = await createGroup()
  await owner.createProject('Launch')
  await createNote(owner, 'Kick-off')
  const app = await openApp({ actor: owner })
  await waitUntilPrefetched(app)
  await disconnect(app)

  await openChannel(app)
  for (const index of [1, 2, 3]) await sendMessage(app, `Message ${index}`)
  await app.press('Back')
  await openTasks(app)
  for (const index of [1, 2]) await addTask(app, `Task ${index}`)
  await app.openTab('Notes')
  await app.press('New note')
  await app.fill('Title', 'On the plane')
  await app.press('Back')
  const banner = app.findText('Offline · 6 changes will send when you reconnect')
  await expect(banner).toBeVisible()
  await restartOffline(app)
  await expect(banner).toBeVisible()
  await reconnect(app)
  await expect(app.findText(/^Offline/)).toBeHidden()

  const secondDevice = await openApp({ actor: member, workerIndex: 1 })
  await openChannel(secondDevice)
  await expect
    .poll(() => secondDevice.listTexts(/^Message \d$/))
    .toEqual(['Message 1', 'Message 2', 'Message 3'])
  await secondDevice.press('Back')
  await openTasks(secondDevice)
  await expect.poll(() => secondDevice.listTexts(/^Task \d$/)).toEqual(['Task 1', 'Task 2'])
  await secondDevice.openTab('Notes')
  await expect(secondDevice.findText('On the plane')).toHaveCount(1)
})

test('two people who change different fields of a task, one offline, keep both changes', async ({
  openApp,
}) => {
  const { owner, member } = await createGroup()
  const task = await owner.createTask(await owner.createProject('Launch'), 'Ship', {
    assigneeId: owner.userId,
  })
  const app = await openApp({ actor: owner })
  await app.press(/^Ship/)
  await disconnect(app)
  await app.press('Edit task')
  await app.fill('Title', 'Ship by sea')
  await app.press('Save')
  await member.send('PATCH', `/tasks/${task.id}`, { priority: 'high' })
  await reconnect(app)
  await expect
    .poll(() => member.send('GET', `/tasks/${task.id}`))
    .toMatchObject({ title: 'Ship by sea', priority: 'high' })
})

test('a task completed offline keeps the time of its completion', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  const task = await actor.createTask(await actor.createProject('Launch'), 'Ship', {
    assigneeId: actor.userId,
  })
  const app = await openApp({ actor })
  await expect(app.find('checkbox', 'Ship')).toBeVisible()
  await disconnect(app)
  await app.press('Ship', 'checkbox')
  await expect(app.findText(/1 change will send/)).toBeVisible()
  const reconnectedAt = Date.now()
  await reconnect(app)
  const getTask = () => actor.send<{ completedAt: string }>('GET', `/tasks/${task.id}`)
  await expect.poll(getTask).toMatchObject({ status: 'done' })
  expect(Date.parse((await getTask()).completedAt)).toBeLessThan(reconnectedAt)
})

test('a refused change is listed with its text, and later changes are still sent', async ({
  openApp,
}) => {
  const { owner, channel } = await createGroup()
  const project = await owner.createProject('Launch')
  await createNote(owner, 'Kick-off')
  const app = await openApp({ actor: owner })
  await waitUntilPrefetched(app)
  await disconnect(app)
  await openTasks(app)
  await addTask(app, 'Book photographer')
  await app.press('Back')
  await openChannel(app)
  await sendMessage(app, 'Landed')
  await owner.send('PATCH', `/projects/${project.id}`, { archived: true })
  await reconnect(app)

  await expect
    .poll(() => owner.listItems(`/channels/${channel.id}/messages`))
    .toMatchObject([{ body: 'Landed' }])
  await app.press('1 change wasn’t sent')
  await expect(app.findText('Book photographer')).toBeVisible()
  await owner.send('PATCH', `/projects/${project.id}`, { archived: false })
  await app.press('Retry')
  await expect(app.findText('Everything is sent')).toBeVisible()
})
