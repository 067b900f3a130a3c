import { Actor } from '../support/api'
import { expect, test } from '../support/app'
import { createNote, inviteUser, openMyNotes } from '../support/calendar'
import { serverUrls } from '../support/environment'

const getBody = async (actor: Actor, { id }: { id: string }) =>
  (await actor.send('GET', `/notes/${id}`)).body

test('of two people who edit revision 3, the second sees a conflict and keeps both texts', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const member = await inviteUser(owner, 'Max Member')
  const note = await createNote(owner, 'Kick-off', { attendeeIds: [member.userId] })
  for (const expectedRevision of [1, 2]) {
    await owner.send('PATCH', `/notes/${note.id}`, { expectedRevision, body: 'Agenda' })
  }
  const first = await openApp({ actor: owner })
  const second = await openApp({ actor: member })
  for (const app of [first, second]) {
    await openMyNotes(app)
    await app.press(/^Kick-off/)
    await expect(app.find('textbox', 'Note')).toHaveValue('Agenda')
  }
  await second.page.context().setOffline(true)
  await second.fill('Note', 'Agenda\nMax’s line')
  await second.press('Back')
  await first.fill('Note', 'Agenda\nOlivia’s line')
  await expect.poll(() => getBody(owner, note)).toBe('Agenda\nOlivia’s line')

  await second.page.context().setOffline(false)
  await second.press(/^Kick-off.*Not sent/)
  await expect(second.findText('Agenda Olivia’s line').last()).toBeVisible()
  await second.press('Merge both')
  await expect(first.find('textbox', 'Note')).toHaveValue('Agenda\nOlivia’s line\nMax’s line')
  await expect(second.findText('Saved')).toBeVisible()
})

test('opening another note while one saves saves the first and leaves the second', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const first = await createNote(owner, 'First', { body: 'One' })
  const second = await createNote(owner, 'Second', { body: 'Two' })
  const app = await openApp({ actor: owner })
  let releaseSave = () => {}
  const release = new Promise<void>((resolve) => {
    releaseSave = resolve
  })
  await app.page.route(`**/notes/${first.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await release
    await route.continue()
  })
  await openMyNotes(app)
  await app.press(/^First/)
  await app.fill('Note', 'One, edited')
  await app.press('Back')
  await app.press(/^Second/)
  await expect(app.find('textbox', 'Note')).toHaveValue('Two')
  releaseSave()
  await expect.poll(() => getBody(owner, first)).toBe('One, edited')
  await expect(app.find('textbox', 'Note')).toHaveValue('Two')
  expect(await owner.send('GET', `/notes/${second.id}`)).toMatchObject({ body: 'Two', revision: 1 })
})

test('typing through several autosaves stores the whole text without a conflict', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const app = await openApp({ actor: owner })
  const text = 'A sentence that takes several autosaves to type.'
  await openMyNotes(app)
  await app.press('New note')
  await app.find('textbox', 'Note').pressSequentially(text, { delay: 80 })
  await expect(app.findText('Saved')).toBeVisible()
  expect(await owner.listItems(`${owner.workspacePath}/notes`)).toMatchObject([{ excerpt: text }])
})

test('a line becomes a task, which the note lists', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const project = await owner.createProject('Spring launch')
  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await app.openTab('Notes')
  await app.press('New note')
  await app.fill('Note', 'Decisions\n- Order the posters\nNext steps')
  await app.page.keyboard.press('ArrowUp')
  await app.press('Create task')
  await expect(app.find('heading', 'New task')).toBeVisible()
  await app.press('Create task')
  await expect(app.findText('Tasks from this note')).toBeVisible()
  await expect(app.find('checkbox', 'Order the posters')).toBeVisible()
  await expect
    .poll(() => owner.listItems(`/projects/${project.id}/tasks`))
    .toMatchObject([
      { title: 'Order the posters', visibility: 'staff_only', sourceNoteId: expect.any(String) },
    ])
})

test('a note written offline survives a reload, and is stored once', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const app = await openApp({ actor: owner })
  await openMyNotes(app)
  await expect(app.findText('No notes yet')).toBeVisible()
  await app.page.waitForFunction(
    'Object.keys(localStorage).some((key) => key.includes(\'"note"\'))',
  )
  // Only the server is cut off, so that the preview itself can reload.
  await app.page.route(`${serverUrls[0]}/**`, (route) => route.abort())
  await app.press('New note')
  await app.fill('Title', 'On the plane')
  await app.fill('Note', 'Ask about dispatch')
  await expect(app.findText('Waiting for connection')).toBeVisible()

  await app.page.reload()
  await openMyNotes(app)
  await app.press(/^On the plane.*Pending/)
  await expect(app.find('textbox', 'Note')).toHaveValue('Ask about dispatch')
  await app.fill('Note', 'Ask about weekend dispatch')
  await app.page.unrouteAll()
  await expect(app.findText('Saved')).toBeVisible({ timeout: 40_000 })
  expect(await owner.listItems(`${owner.workspacePath}/notes`)).toMatchObject([
    { title: 'On the plane', excerpt: 'Ask about weekend dispatch' },
  ])
})
