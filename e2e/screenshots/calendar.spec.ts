import { Actor } from '../support/api'
import { expect } from '../support/app'
import { createEvent, createNote, inviteUser, openMyNotes } from '../support/calendar'
import { defineTour } from '../support/screenshots'

const LONG_NAME =
  'Quarterly review of the international distribution agreement with all regional partners and their logistics teams'

defineTour('calendar', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await capture(app, 'calendar-home')
  await app.press(/^Next 7 days/)
  await capture(app, 'calendar-week')
  await app.press('Back')
  await app.openTab('Calendar')
  await capture(app, 'calendar-agenda')
  await app.press('Month', 'radio')
  await capture(app, 'calendar-month')
  await app.press('Agenda', 'radio')
  await app.press(/Flagship walk-through/)
  await capture(app, 'calendar-detail')
  await app.press('Back')
  await app.press('New event')
  await capture(app, 'calendar-form')
  await app.press(/^Reminder/)
  await capture(app, 'calendar-reminder')
  await app.press('Close')
  await app.press(/^Invitees/)
  await capture(app, 'calendar-invitees')
  await app.press(/Jon/, 'checkbox')
  await expect(app.find('button', 'Invite')).toBeVisible()
  await capture(app, 'calendar-preview')
})

defineTour('notes and activity', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await app.press(/^Activity/)
  await capture(app, 'notifications-activity')
  await app.press('Notification settings')
  await capture(app, 'notifications-settings')
  await app.press('Back')
  await app.press('Back')
  await app.openProject('Spring')
  await capture(app, 'calendar-overview')
  await app.openTab('Events')
  await capture(app, 'calendar-project')
  await app.openTab('Notes')
  await capture(app, 'notes-project')
  await app.press(/^Kick-off decisions/)
  await app.find('textbox', 'Note').click({ position: { x: 40, y: 12 } })
  await capture(app, 'notes-editor')
  await app.press(/^(Shared|Team only) · /)
  await capture(app, 'notes-links')
  await app.press(/^Event:/)
  await capture(app, 'notes-event-picker')
})

defineTour('empty and narrow calendar', async ({ open, capture }) => {
  const owner = await Actor.createOwner()
  const app = await open({ actor: owner, viewport: { width: 320, height: 640 } })
  await app.press('Activity')
  await capture(app, 'narrow-activity-empty')
  await app.press('Back')
  await app.openTab('Calendar')
  await capture(app, 'narrow-agenda-empty')
  await app.press('My notes')
  await capture(app, 'narrow-notes-empty')
  await app.press('Back')

  const project = await owner.createProject(LONG_NAME)
  const guest = await inviteUser(owner, LONG_NAME, { role: 'guest', projectIds: [project.id] })
  await createEvent(owner, LONG_NAME, {
    projectId: project.id,
    inviteeIds: [guest.userId],
    location: LONG_NAME,
  })
  const note = await createNote(owner, LONG_NAME, { projectId: project.id, body: 'Agenda' })
  await app.press('Month', 'radio')
  await capture(app, 'narrow-month')
  await app.press('Agenda', 'radio')
  await app.press(/Quarterly review/)
  await capture(app, 'narrow-event')
  await app.press('Edit event')
  await capture(app, 'narrow-event-form')
  await app.press('Back')
  await app.press('Back')
  await openMyNotes(app)
  await capture(app, 'narrow-notes')
  await app.press(/^Quarterly review/)
  await capture(app, 'narrow-note')
  await app.page.context().setOffline(true)
  await app.fill('Note', 'Agenda\nOrder the posters')
  await owner.send('PATCH', `/notes/${note.id}`, {
    expectedRevision: 1,
    body: 'Agenda\nBook the hall',
  })
  await app.page.context().setOffline(false)
  await expect(app.findText('Their version')).toBeVisible()
  await capture(app, 'narrow-note-conflict')
})
