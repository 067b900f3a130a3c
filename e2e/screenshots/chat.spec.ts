import { Actor } from '../support/api'
import { expect } from '../support/app'
import {
  chooseFiles,
  createDocument,
  createGroup,
  createPhoto,
  openChannel,
  openMessageMenu,
  sendMessage,
} from '../support/chat'
import { inviteMember } from '../support/invites'
import { defineTour } from '../support/screenshots'

const LONG_NAME = 'Quarterly co-marketing and distribution review for the northern European region'

defineTour('chat', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  // The demo workspace keeps its unread messages for the other tours.
  await app.page.route('**/read', (route) =>
    route.fulfill({ status: 409, headers: { 'Access-Control-Allow-Origin': '*' } }),
  )
  await app.openTab(/^Chat/)
  await capture(app, 'chat-list')
  await app.press(/^Spring/)
  await capture(app, 'chat-channel')
  await openMessageMenu(app, 'Here is the shelf plan.')
  await capture(app, 'chat-menu')
  await app.press('More reactions')
  await capture(app, 'chat-reactions')
  await app.press('Reply')
  await app.find('textbox', 'Message').pressSequentially('Looks right. @')
  await capture(app, 'chat-reply')
  await app.fill('Message', '')
  await app.press('Cancel reply')
  await app.press('Attach')
  await capture(app, 'chat-attach')
  await app.press('Open Shelf plan.jpg')
  await capture(app, 'files-viewer')
  await app.press('Back')
  await app.press('Back')
  await app.press(/^Partnerships team/)
  await app.press(/^Partnerships team/)
  await capture(app, 'chat-details')
  await app.press('Add people')
  await capture(app, 'chat-add')
  await app.press(/^Jon Okafor/, 'radio')
  await expect(app.find('button', 'Add guest')).toBeVisible()
  await capture(app, 'chat-add-guest')
  await app.press('Cancel')
  await app.press('Rename group')
  await capture(app, 'chat-rename')
  await app.page.reload()
  await app.openTab(/^Chat/)
  await app.press('New channel')
  await capture(app, 'chat-new')
  await app.press(/^New group/)
  await app.fill('Group name', 'Store openings')
  await app.press(/^Members/)
  await app.press(/^Ada Lind/, 'checkbox')
  await app.press(/^Jon Okafor/, 'checkbox')
  await app.press('Done')
  await capture(app, 'chat-new-group')
})

defineTour('files', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await app.openProject('Spring')
  await capture(app, 'files-overview')
  await app.press(/^Files:/)
  await capture(app, 'files-list')
  await app.press('Add files')
  await capture(app, 'files-add')
  await app.press('Close')
  await app
    .find('button', /^Actions for .*pdf/)
    .first()
    .click()
  await capture(app, 'files-menu')
  await app.press('Rename')
  await capture(app, 'files-rename')
})

defineTour('empty chat and files', async ({ open, capture }) => {
  const owner = await Actor.createOwner()
  await owner.createProject('Autumn fair')
  const app = await open({ actor: await inviteMember(owner, 'Cleo Chan') })
  await app.openTab('Chat')
  await capture(app, 'chat-empty-list')
  await app.openTab('Profile')
  await app.press('Change profile photo')
  await capture(app, 'files-avatar')
  await app.press('Close')
  await app.openProject('Autumn fair')
  await app.openTab('Files')
  await capture(app, 'files-empty')
  await app.openTab('Channel')
  await capture(app, 'chat-join')
  await app.press('Join')
  await expect(app.findText('No messages yet')).toBeVisible()
  await capture(app, 'chat-empty-channel')
})

defineTour('chat on a small phone', async ({ open, capture }) => {
  const { owner, member, postMessage } = await createGroup(LONG_NAME, `Maximiliane ${LONG_NAME}`)
  await postMessage(member, `See https://example.com/${'agreement-'.repeat(8)}final.`)
  const app = await open({ actor: owner, viewport: { width: 320, height: 640 } })
  await app.openTab(/^Chat/)
  await capture(app, 'chat-small-list')
  await openChannel(app, 'Quarterly')
  await app.page.route('**/content', (route) => route.abort(), { times: 1 })
  await app.press('Attach')
  await chooseFiles(app, 'Documents', [createDocument(`${LONG_NAME}.pdf`), await createPhoto(app)])
  await expect(app.find('button', /^Retry upload/)).toBeVisible()
  await capture(app, 'chat-small-uploads')
  await app.press(/^Retry upload/)
  await sendMessage(app, 'Both attached')
  await capture(app, 'chat-small-sent')
  await app.page.route('**/messages', (route) =>
    route.fulfill({
      status: 403,
      json: { code: 'forbidden', message: 'Refused by the tour.' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  )
  await sendMessage(app, 'This one is refused')
  await expect(app.find('button', 'Discard')).toBeVisible()
  await app.page.context().setOffline(true)
  await sendMessage(app, 'This one waits')
  await capture(app, 'chat-small-unsent')
})
