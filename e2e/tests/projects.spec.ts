import { Actor } from '../support/api'
import { type App, expect, test } from '../support/app'

async function startWorkspace(app: App) {
  await app.signUp()
  await app.createWorkspace('Acme Ops')
}

async function openProjectForm(app: App, name: string) {
  await app.openTab('Projects')
  await app.press('New project')
  await app.fill('Name', name)
}

async function addTask(app: App, title: string) {
  await app.press('New task')
  await app.fill('Title', title)
  await app.press('Create task')
  await expect(app.find('checkbox', title)).toBeVisible()
}

/** The headings and project names of the Projects tab, from top to bottom. */
async function listProjectLines(app: App, names: RegExp) {
  const lines = await app.findText(names).evaluateAll((elements) =>
    elements.map((element) => ({
      text: element.textContent,
      top: element.getBoundingClientRect().top,
    })),
  )
  return lines.sort((first, second) => first.top - second.top).map(({ text }) => text)
}

test('acceptance check 1: new workspace', async ({ openApp }) => {
  const app = await openApp()
  await startWorkspace(app)
  for (const card of ['Open tasks', 'Overdue', 'Next 7 days', 'Completed this week']) {
    await expect(app.find('button', new RegExp(`^${card}: 0`))).toBeVisible()
  }
  await expect(app.findText('No tasks yet – create one')).toBeVisible()
  await app.press(/Switch workspace/)
  await expect(app.find('button', /^Acme Ops Owner/)).toBeVisible()
})

test('acceptance check 2: partner grouping', async ({ openApp }) => {
  const app = await openApp()
  await startWorkspace(app)
  await app.openTab('Projects')
  await app.press('Partners', 'radio')
  await app.press('Add partner')
  await app.fill('Name', 'Northwind Ltd')
  await app.press('Save')
  await expect(app.find('heading', 'Northwind Ltd')).toBeVisible()
  await app.press('Back')
  await app.press('Projects', 'radio')
  await openProjectForm(app, 'Spring launch')
  await app.press('External', 'radio')
  await app.press(/^Partners:/)
  await app.press('Northwind Ltd', 'checkbox')
  await app.press('Done')
  await app.press('Create project')
  await expect(app.find('tab', 'Overview')).toBeVisible()
  await app.press('Back')
  await app.press('Partner', 'radio')
  await expect
    .poll(() => listProjectLines(app, /^(Northwind Ltd|Spring launch|Internal)$/))
    .toEqual(['Northwind Ltd', 'Spring launch'])
})

test('acceptance check 3: keyword grouping', async ({ openApp }) => {
  const app = await openApp()
  await startWorkspace(app)
  await openProjectForm(app, 'Spring launch')
  await app.fill('Keywords', 'retail')
  await app.page.keyboard.press('Enter')
  await app.fill('Keywords', 'q3')
  await app.press('Create project')
  await expect(app.find('tab', 'Overview')).toBeVisible()
  await app.press('Back')
  await app.press('Keyword', 'radio')
  await expect
    .poll(() => listProjectLines(app, /^(retail|q3|Spring launch)$/))
    .toEqual(['q3', 'Spring launch', 'retail', 'Spring launch'])
})

test('acceptance check 4: overdue task', async ({ openApp }) => {
  const app = await openApp({ timezoneId: 'UTC' })
  await startWorkspace(app)
  await app.press('Create task')
  await app.fill('Title', 'Send price list')
  await app.press(/^Project:/)
  await app.fill('Search or add a project', 'Spring launch')
  await app.press(/^Add internal project/)
  await expect(app.find('button', 'Assignee: Olivia Owner')).toBeVisible()
  await app.press(/^Due date:/)
  await app.pickDateTime(new Date(Date.now() - 86_400_000).toISOString().slice(0, 10))
  await app.press('Create task')
  await expect(app.find('button', 'Overdue: 1')).toBeVisible()

  await app.press('Send price list', 'checkbox')
  await expect(app.find('button', 'Overdue: 0')).toBeVisible()
  await expect(app.find('button', /^Completed this week: 1\..* 0, 1$/)).toBeVisible()
})

test('acceptance check 5: completion %', async ({ openApp }) => {
  const app = await openApp()
  await startWorkspace(app)
  await openProjectForm(app, 'Spring launch')
  await app.press('Create project')
  await expect(app.find('img', 'Completion: —')).toBeVisible()

  await app.openTab('Tasks')
  for (const title of ['First', 'Second', 'Third', 'Fourth']) await addTask(app, title)
  await app.press('First', 'checkbox')
  await app.openTab('Overview')
  await expect(app.find('img', 'Completion: 25%')).toBeVisible()
})

test('a swipe changes the status, and Undo restores it', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  const task = await actor.createTask(await actor.createProject('Launch'), 'Send price list')
  const getStatus = async () => (await actor.send('GET', `/tasks/${task.id}`)).status
  const app = await openApp({ actor })
  await app.openProject('Launch')
  await app.openTab('Tasks')
  await app.swipeLeft(app.findText('Send price list'))
  await app.press('Start')
  await expect.poll(getStatus).toBe('in_progress')
  await app.press('Undo')
  await expect.poll(getStatus).toBe('todo')
})

test('a due date picked in São Paulo is the same day in Auckland', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  await actor.createTask(await actor.createProject('Launch'), 'Ship', { assigneeId: actor.userId })
  const saoPaulo = await openApp({ actor, timezoneId: 'America/Sao_Paulo' })
  await saoPaulo.press(/^Ship/)
  await saoPaulo.press('Edit task')
  await saoPaulo.press(/^Due date:/)
  await saoPaulo.pickDateTime('2099-03-12')
  await saoPaulo.press('Save')
  const auckland = await openApp({ actor, timezoneId: 'Pacific/Auckland' })
  await expect(auckland.find('button', /^Ship 12 Mar 2099/)).toBeVisible()
})

test('a project is deleted once its name is typed', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  await actor.createProject('Launch')
  const app = await openApp({ actor })
  await app.openProject('Launch')
  await app.press('More actions')
  await app.press('Delete project')
  await app.fill('Project name', 'Lunch')
  await app.press('Delete project')
  await expect(app.findText('That doesn’t match the name.')).toBeVisible()
  await app.fill('Project name', 'Launch')
  await app.press('Delete project')
  await expect(app.findText('No projects yet')).toBeVisible()
})

test('search finds a project that is beyond the loaded page', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  await Promise.all(Array.from({ length: 60 }, (_, index) => actor.createProject(`Audit ${index}`)))
  await actor.createProject('Zanzibar rollout')
  const app = await openApp({ actor })
  await app.openTab('Projects')
  await app.fill('Search projects', 'zanz')
  await expect(app.findText('Zanzibar rollout')).toBeVisible()
})

test('a task changed on another worker appears without a refresh', async ({ openApp }) => {
  const actor = await Actor.createOwner()
  const project = await actor.createProject('Launch')
  const app = await openApp({ actor, workerIndex: 1 })
  await expect(app.find('button', 'Open tasks: 0')).toBeVisible()
  await actor.createTask(project, 'Ship', { assigneeId: actor.userId })
  await expect(app.find('button', 'Open tasks: 1')).toBeVisible()
})
