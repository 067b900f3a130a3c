import { Actor } from '../support/api'
import { expect } from '../support/app'
import { disconnect, reconnect } from '../support/network'
import { defineTour } from '../support/screenshots'

defineTour('loading and error states', async ({ open, capture }) => {
  const app = await open({ role: 'owner' })
  await app.page.route(/\/(dashboard|partners)\?/, () => undefined)
  await app.page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('query|')) localStorage.removeItem(key)
  })
  await app.page.reload()
  await expect(app.find('progressbar', 'Loading').first()).toBeVisible()
  await capture(app, 'states-home-loading', { isLoading: true })
  await app.openTab('Projects')
  await app.press('Partners', 'radio')
  await capture(app, 'states-list-loading', { isLoading: true })
  await app.page.route(/\/partners\?/, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  )
  await app.press('Prospect', 'radio')
  await expect(app.findText('This didn’t load')).toBeVisible()
  await capture(app, 'states-list-error')
})

defineTour('offline states', async ({ open, capture }) => {
  const actor = await Actor.createOwner('Mara Keller')
  const project = await actor.createProject('Spring retail launch')
  await actor.createTask(project, 'Approve shelf layout', { assigneeId: actor.userId })
  const app = await open({ actor })
  await app.openProject('Spring retail launch')
  await app.openTab('Tasks')
  await expect(app.findText('Approve shelf layout')).toBeVisible()
  await disconnect(app)
  await app.press('New task')
  await app.fill('Title', 'Book photographer')
  await app.fill('Description', 'Half a day in the flagship store, before opening.')
  await app.press('Create task')
  await app.press('Approve shelf layout', 'checkbox')
  await app.page.getByRole('status').waitFor({ state: 'hidden' })
  await capture(app, 'states-offline-tasks')
  await app.press(/^Offline/)
  await capture(app, 'states-unsent-waiting')
  await actor.send('PATCH', `/projects/${project.id}`, { archived: true })
  await reconnect(app)
  await expect(app.find('button', 'Retry')).toHaveCount(2)
  await capture(app, 'states-unsent-failed')
  await app.press('Back')
  await capture(app, 'states-failed-tasks')
  await app.press('Back')
  await disconnect(app)
  await app.press('Partners', 'radio')
  await capture(app, 'states-not-cached')
})
