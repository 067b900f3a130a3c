import { Actor } from '../support/api'
import { expect } from '../support/app'
import { defineTour } from '../support/screenshots'

defineTour('first run', async ({ open, capture }) => {
  const app = await open()
  await app.press('Sign in')
  await capture(app, 'start-sign-in')
  await app.press(/^Server/)
  await capture(app, 'start-server')
  await app.press('Back')
  await app.signUp()
  await expect(app.findText('Start your first workspace')).toBeVisible()
  await capture(app, 'start-picker')
  await app.createWorkspace('Acme Ops')
  await capture(app, 'start-home')
  await app.openTab('Projects')
  await capture(app, 'start-projects')
  await app.press('Partners', 'radio')
  await capture(app, 'start-partners')
})

defineTour('partners', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await app.openTab('Projects')
  await app.press('Partners', 'radio')
  await capture(app, 'partners-list')
  await app.press(/Northwind Ltd/)
  await capture(app, 'partners-detail')
  await app.openTab('Contacts')
  await capture(app, 'partners-contacts')
  await app.openTab('Notes')
  await capture(app, 'partners-notes')
  await app.press('More actions')
  await capture(app, 'partners-menu')
  await app.press('Edit partner')
  await capture(app, 'partners-form')
})

defineTour('projects and tasks', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await expect(app.findText('My tasks')).toBeVisible()
  await capture(app, 'projects-home')
  await app.press(/^Open tasks/)
  await capture(app, 'projects-my-tasks')
  await app.press('Back')
  await app.openTab('Projects')
  await capture(app, 'projects-list')
  await app.press('New project')
  await capture(app, 'projects-form')
  await app.press(/^Partners:/)
  await capture(app, 'projects-partner-picker')
  await app.press('Done')
  await app.press('Back')
  await app.openProject('Spring retail launch')
  await capture(app, 'projects-overview')
  await app.openTab('Tasks')
  await app.swipeLeft(app.findText('Send price list'))
  await capture(app, 'projects-tasks')
  await app.press(/^Approve shelf layout/)
  await capture(app, 'projects-task-detail')
  await app.press('Edit task')
  await capture(app, 'projects-task-form')
  await app.fill('Title', 'Changed')
  await app.press('Back')
  await capture(app, 'projects-discard')
})

defineTour('long names on a narrow phone', async ({ open, capture }) => {
  const longName =
    'International wholesale distribution and co-marketing agreement for the northern and western regions, second edition'
  const actor = await Actor.createOwner(
    'Maximiliana Wolfeschlegelsteinhausen',
    longName.slice(0, 60),
  )
  const partner = await actor.send('POST', `${actor.workspacePath}/partners`, {
    name: longName,
    tags: [longName],
  })
  const project = await actor.createProject(longName, {
    partnerIds: [partner.id],
    keywords: [longName],
  })
  await actor.createTask(project, longName, {
    assigneeId: actor.userId,
    dueDate: '2020-01-01',
    visibility: 'staff_only',
  })
  const app = await open({ actor, viewport: { width: 320, height: 640 } })
  await expect(app.findText('My tasks')).toBeVisible()
  await capture(app, 'narrow-home')
  await app.openTab('Projects')
  await capture(app, 'narrow-projects')
  await app.openProject(longName)
  await capture(app, 'narrow-overview')
  await app.openTab('Tasks')
  await capture(app, 'narrow-tasks')
  await app.press('Back')
  await app.press('Partners', 'radio')
  await app.press(/^International/)
  await capture(app, 'narrow-partner')
})
