import type { Route } from '@playwright/test'
import { expect, test } from '../support/app'
import {
  chooseFiles,
  createGroup,
  createPhoto,
  GROUP_NAME,
  openChannel,
  openMessageMenu,
  sendMessage,
} from '../support/chat'
import { previewUrl } from '../support/environment'
import { inviteMember } from '../support/invites'

test('acceptance check 7: a message with an image reaches a device on another worker', async ({
  openApp,
}) => {
  const { owner, member } = await createGroup()
  const sender = await openApp({ actor: owner, workerIndex: 0 })
  const receiver = await openApp({ actor: member, workerIndex: 1 })
  await openChannel(sender)
  await openChannel(receiver)

  await sender.press('Attach')
  await chooseFiles(sender, 'Photos', await createPhoto(sender))
  await sender.fill('Message', 'The shelf')
  await expect(receiver.findText('Olivia Owner is typing…')).toBeVisible()
  await sender.press('Send')

  await expect(receiver.findText('The shelf')).toBeVisible({ timeout: 3_000 })
  const preview = receiver.find('button', 'Open Shelf.jpg').locator('img').last()
  await expect(preview).toHaveJSProperty('naturalHeight', 800)
})

test('acceptance check 8: an offline message is pending until the device reconnects', async ({
  openApp,
}) => {
  const { owner, member, channel } = await createGroup()
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await app.page.context().setOffline(true)
  await sendMessage(app, 'From the plane')
  await expect(app.find('img', 'Pending')).toBeVisible()

  await app.page.context().setOffline(false)
  await expect(app.find('img', 'Pending')).toBeHidden()
  await expect(app.findText('From the plane')).toHaveCount(1)
  const stored = await member.listItems(`/channels/${channel.id}/messages`)
  expect(stored).toMatchObject([{ body: 'From the plane' }])
})

test('a message that is edited and deleted during a disconnect shows as deleted', async ({
  openApp,
}) => {
  const { owner, member, postMessage } = await createGroup()
  const message = await postMessage(member, 'First wording')
  await postMessage(member, 'A later message')
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await expect(app.findText('First wording')).toBeVisible()

  await app.page.context().setOffline(true)
  await expect(app.findText('Offline')).toBeVisible()
  await member.send('PATCH', `/messages/${message.id}`, { body: 'Second wording' })
  await member.send('DELETE', `/messages/${message.id}`)
  await app.page.context().setOffline(false)

  await expect(app.findText('Message deleted')).toBeVisible()
  await expect(app.findText(/wording/)).toHaveCount(0)
})

test('after a restart, a stored channel catches up without being opened', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  await postMessage(member, 'Before the restart')
  const app = await openApp({ actor: owner })
  const readStoredHistory = () =>
    app.page.evaluate(
      () => Object.entries(localStorage).find(([key]) => key.includes('"message"'))?.[1],
    )
  await openChannel(app)
  await expect.poll(readStoredHistory).toContain('Before the restart')

  await app.page.goto('about:blank')
  await postMessage(member, 'While it was closed')
  await app.page.goto(previewUrl)
  await expect.poll(readStoredHistory).toContain('While it was closed')
})

test('a deleted message leaves the preview and the channel', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  await postMessage(member, 'Earlier')
  const message = await postMessage(member, 'Wrong channel')
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await expect(app.findText('Wrong channel')).toBeVisible()
  await app.press('Back')

  await member.send('DELETE', `/messages/${message.id}`)
  await expect(app.findText('Ben Brandt: Earlier')).toBeVisible()
  await openChannel(app)
  await expect(app.findText('Message deleted')).toBeVisible()
  await expect(app.findText(/Wrong channel/)).toHaveCount(0)
})

test('111 unread messages, read on another device, and one more make 1', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  for (let index = 1; index <= 111; index++) await postMessage(member, `Message ${index}`)
  const app = await openApp({ actor: owner })
  await app.openTab(/^Chat 99\+/)
  await expect(app.find('button', /111 unread/)).toBeVisible()

  const otherDevice = await openApp({ actor: owner, workerIndex: 1 })
  await openChannel(otherDevice)
  await expect(app.find('tab', 'Chat')).toBeVisible()
  await otherDevice.press('Back')

  await postMessage(member, 'One more')
  await expect(app.find('button', / 1 unread/)).toBeVisible()
  await expect(app.find('tab', 'Chat 1')).toBeVisible()
})

test('the list holds its position when older and newer messages arrive', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  for (let index = 1; index <= 120; index++) await postMessage(member, `Message ${index}`)
  const app = await openApp({ actor: owner })
  const heldRoutes: Route[] = []
  await app.page.route(/messages\?cursor=/, (route) => heldRoutes.push(route))
  await openChannel(app)
  await expect(app.findText('Message 120')).toBeInViewport()

  const anchor = app.findText('Message 75')
  await app.findText('Message 120').hover()
  await expect(async () => {
    await app.page.mouse.wheel(0, -2_000)
    await expect(app.find('button', 'Earlier messages')).toBeInViewport({ timeout: 500 })
  }).toPass()
  const getAnchorY = async () => (await anchor.boundingBox())?.y ?? Number.NaN
  const initialY = await getAnchorY()

  await heldRoutes[0]?.continue()
  await expect(app.findText('Message 70')).toBeVisible()
  await postMessage(member, 'Newest')
  await expect(app.find('button', 'Jump to latest')).toHaveText('1')
  expect(Math.abs((await getAnchorY()) - initialY)).toBeLessThan(2)

  await app.press('Jump to latest')
  await expect(app.findText('Newest')).toBeInViewport()
})

test('a button leads to the first unread message when it is off screen', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  for (let index = 1; index <= 45; index++) await postMessage(member, `Message ${index}`)
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await app.press('First new message')
  await expect(app.findText('New · Today')).toBeInViewport()
  await expect(app.find('button', 'First new message')).toBeHidden()
})

test('the list follows a long message that arrives at its end', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  for (let index = 1; index <= 40; index++) await postMessage(owner, `Message ${index}`)
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await expect(app.findText('Message 40')).toBeInViewport()
  await postMessage(member, 'A line\n'.repeat(20))
  await postMessage(member, 'The end')
  await expect(app.findText('The end')).toBeInViewport()
})

test('a reply, a mention, a reaction and an edit reach the other person', async ({ openApp }) => {
  const { owner, member, channel, postMessage } = await createGroup()
  await postMessage(member, 'Who signs?')
  const app = await openApp({ actor: owner })
  await openChannel(app)

  await openMessageMenu(app, 'Who signs?')
  await app.press('React with 👀')
  await expect(app.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0)
  await openMessageMenu(app, 'Who signs?')
  await app.press('Reply')
  await app.find('textbox', 'Message').pressSequentially('You do, @be')
  await app.press('Ben Brandt')
  await app.press('Send')
  await openMessageMenu(app, /^You do/)
  await app.press('Edit message')
  await app.fill('Message', 'Please sign, @Ben Brandt')
  await app.press('Save')

  await expect(app.findText('(edited)')).toBeVisible()
  expect(await member.listItems(`/channels/${channel.id}/messages`)).toMatchObject([
    {
      body: 'Please sign, @Ben Brandt',
      mentionedUserIds: [member.userId],
      quote: { body: 'Who signs?' },
    },
    { reactions: [{ emoji: '👀', userIds: [owner.userId] }] },
  ])
})

test('a draft survives a restart', async ({ openApp }) => {
  const { owner } = await createGroup()
  const app = await openApp({ actor: owner })
  await openChannel(app)
  await app.fill('Message', 'Half a thought')
  await app.page.reload()
  await openChannel(app)
  await expect(app.find('textbox', 'Message')).toHaveValue('Half a thought')
})

test('creating a private channel again reopens it', async ({ openApp }) => {
  const { owner } = await createGroup()
  const app = await openApp({ actor: owner })
  async function openPrivateChannel() {
    await app.press('New channel')
    await app.press(/^Ben Brandt Member/)
  }
  await app.openTab('Chat')
  await openPrivateChannel()
  await sendMessage(app, 'Just us')
  await app.press('Back')
  await openPrivateChannel()
  await expect(app.findText('Just us')).toBeVisible()
})

test('someone who is removed from a group loses it at once', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  await postMessage(owner, 'Confidential')
  const memberApp = await openApp({ actor: member })
  await openChannel(memberApp)
  const ownerApp = await openApp({ actor: owner })
  await openChannel(ownerApp)
  await ownerApp.press(new RegExp(`^${GROUP_NAME}`))
  await ownerApp.press('Remove Ben Brandt')
  await ownerApp.press('Remove')
  await expect(memberApp.findText('No longer available')).toBeVisible()
  await expect(memberApp.findText('Confidential')).toHaveCount(0)
})

test('staff join a project’s channel with one tap, and make a task of a message', async ({
  openApp,
}) => {
  const { owner } = await createGroup()
  const project = await owner.createProject('Spring launch')
  await owner.send('POST', `/channels/${project.channelId}/messages`, { body: 'Order posters' })
  const app = await openApp({ actor: await inviteMember(owner, 'Cleo Chan') })
  await app.openProject('Spring launch')
  await app.openTab('Channel')
  await app.press('Join')
  await openMessageMenu(app, 'Order posters')
  await app.press('Create task')
  await expect(app.find('textbox', 'Title')).toHaveValue('Order posters')
  await app.press('Create task')
  await expect
    .poll(() => owner.listItems(`/projects/${project.id}/tasks`))
    .toMatchObject([{ title: 'Order posters', visibility: 'shared' }])
})
