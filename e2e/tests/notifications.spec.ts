import { expect, test } from '../support/app'
import { getNotifications } from '../support/calendar'
import { createGroup, openChannel, sendMessage } from '../support/chat'

test('a message notification in Activity opens its channel', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  await postMessage(member, 'Boarding at nine')
  const app = await openApp({ actor: owner })
  await app.press(/^Activity/)
  await app.press(/Boarding at nine/)
  await expect(app.find('textbox', 'Message')).toBeVisible()
})

test('the open channel raises no alert, and another one does', async ({ openApp }) => {
  const { owner, member, postMessage } = await createGroup()
  const other = await owner.send('POST', `${owner.workspacePath}/channels`, {
    kind: 'group',
    name: 'Other',
    memberIds: [member.userId],
  })
  const app = await openApp({ actor: owner })
  await openChannel(app)
  // The first sent message asks for the permission.
  await sendMessage(app, 'Hello')
  await postMessage(member, 'In the open channel')
  await expect(app.findText('In the open channel').last()).toBeVisible()
  await member.send('POST', `/channels/${other.id}/messages`, { body: 'Elsewhere' })
  await expect
    .poll(async () => (await getNotifications(app)).shown)
    .toMatchObject([{ title: 'Other' }])
})
