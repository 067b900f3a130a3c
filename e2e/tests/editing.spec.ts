import { Actor } from '../support/api'
import { type App, expect, test } from '../support/app'
import { inviteMember, readDeviceStorage } from '../support/invites'

async function chooseMenuAction(app: App, action: string): Promise<void> {
  await app.press('More actions')
  await app.press(action)
}

async function createSharedProject() {
  const owner = await Actor.createOwner()
  const project = await owner.createProject('Spring launch')
  const task = await owner.createTask(project, 'Agree margin floor')
  const guest = await inviteMember(owner, 'Jon Okafor', { role: 'guest', projectIds: [project.id] })
  return { owner, project, task, guest }
}

test('a project gains a partner and a group inline, and the grouping survives a restart', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  await owner.createProject('Spring launch')
  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await chooseMenuAction(app, 'Edit project')
  await app.fill('Name', 'Summer launch')
  await app.press(/^Partners:/)
  await app.fill('Search or add a partner', 'Northwind')
  await app.press('Add partner “Northwind”')
  await expect(app.find('checkbox', /Northwind/)).toBeChecked()
  await app.press('Done')
  await app.press(/^Group:/)
  await app.fill('Search or add a group', 'Nordics')
  await app.press('Add group “Nordics”')
  await expect(app.find('button', 'Group: Nordics')).toBeVisible()
  await app.press('Save')
  await expect(app.findText('External · Northwind')).toBeVisible()
  await app.press('Back')
  await app.press('Group', 'radio')
  await app.page.reload()
  await app.openTab('Projects')
  await expect(app.find('heading', 'Nordics')).toBeVisible()
  await expect(app.findText('Summer launch')).toBeVisible()
})

test('an archived project is read-only until it is restored', async ({ openApp }) => {
  const { owner } = await createSharedProject()
  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await chooseMenuAction(app, 'Archive project')
  await expect(app.findText('This project is archived and read-only.')).toBeVisible()
  await app.press('Back')
  await expect(app.findText('Spring launch')).toHaveCount(0)
  await app.press('Archived projects')
  await app.press(/^Spring launch/)
  await app.openTab('Tasks')
  await expect(app.find('checkbox', 'Agree margin floor')).toBeDisabled()
  await chooseMenuAction(app, 'Restore project')
  await expect(app.find('checkbox', 'Agree margin floor')).toBeEnabled()
})

test('a guest who is added to a project sees it at once', async ({ openApp }) => {
  const { owner, guest } = await createSharedProject()
  await owner.createTask(await owner.createProject('Warehouse deal'), 'Count pallets')
  const guestApp = await openApp({ actor: guest })
  await guestApp.openTab('Projects')
  const app = await openApp({ actor: owner })
  await app.openProject('Warehouse deal')
  await app.press('Add member')
  await app.press(/Jon Okafor/, 'radio')
  await expect(app.findText(/^1 task · 0 files/)).toBeVisible()
  await app.press('Add guest')
  await expect(app.find('button', /Jon Okafor.*Guest/)).toBeVisible()
  await expect(guestApp.findText('Warehouse deal')).toBeVisible()
})

test('a task that is moved away is erased from the guest’s device', async ({ openApp }) => {
  const { owner, guest } = await createSharedProject()
  const target = await owner.createProject('Warehouse deal')
  const guestApp = await openApp({ actor: guest })
  await guestApp.openProject('Spring launch')
  await guestApp.openTab('Tasks')
  await expect.poll(() => readDeviceStorage(guestApp)).toContain('margin floor')
  await guestApp.press('Back')

  const app = await openApp({ actor: owner })
  await app.openProject('Spring launch')
  await app.openTab('Tasks')
  await app.press(/^Agree margin floor/)
  await app.press('Edit task')
  await app.press(/^Project:/)
  await app.press(/^Warehouse deal/, 'radio')
  await app.press('Save')
  await expect
    .poll(() => owner.listItems(`/projects/${target.id}/tasks`))
    .toMatchObject([{ visibility: 'staff_only' }])
  await expect.poll(() => readDeviceStorage(guestApp)).not.toContain('margin floor')
})

test('an open task form keeps its text when the workspace’s cache is dropped', async ({
  openApp,
}) => {
  const { owner, task, guest } = await createSharedProject()
  const app = await openApp({ actor: guest })
  await app.openProject('Spring launch')
  await app.openTab('Tasks')
  await expect.poll(() => readDeviceStorage(app)).toContain('margin floor')
  await app.press('New task')
  await app.fill('Title', 'Send samples')
  await owner.send('PATCH', `/tasks/${task.id}`, { visibility: 'staff_only' })
  await expect.poll(() => readDeviceStorage(app)).toContain('accessRevision\\":1')
  await app.press('Create task')
  await expect(app.findText('Send samples')).toBeVisible()
})

test('an open task becomes unavailable when someone deletes it', async ({ openApp }) => {
  const { owner, task, guest } = await createSharedProject()
  const app = await openApp({ actor: guest })
  await app.openProject('Spring launch')
  await app.openTab('Tasks')
  await app.press(/^Agree margin floor/)
  await expect(app.find('heading', 'Agree margin floor')).toBeVisible()
  await owner.send('DELETE', `/tasks/${task.id}`)
  await expect(app.findText('No longer available')).toBeVisible()
})

test('contacts are added, edited and deleted, and deleting their partner keeps its project', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const partner = await owner.send('POST', `${owner.workspacePath}/partners`, { name: 'Northwind' })
  await owner.createProject('Spring launch', { partnerIds: [partner.id] })
  const app = await openApp({ actor: owner })
  await app.openTab('Projects')
  await app.press('Partners', 'radio')
  await app.press(/Northwind/)
  await app.openTab('Contacts')
  await app.press('Add contact')
  await app.fill('Name', 'Jon')
  await app.fill('Email', ' Jon@Northwind.example ')
  await app.press('Save')
  await app.press(/^Jon/)
  await app.press('Edit contact')
  await app.fill('Name', 'Jon Okafor')
  await app.press('Save')
  await app.press(/^Jon Okafor/)
  await app.press('Delete contact')
  await app.press('Delete')
  await expect(app.findText('No contacts yet')).toBeVisible()
  await chooseMenuAction(app, 'Delete partner')
  await app.press('Delete')
  await expect(app.findText('No partners yet')).toBeVisible()
  await app.press('Projects', 'radio')
  await expect(app.find('heading', 'Internal')).toBeVisible()
  await expect(app.findText('Spring launch')).toBeVisible()
})

test('custom groups keep the order that they are moved into', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const path = `${owner.workspacePath}/custom-groups`
  for (const name of ['Americas', 'Benelux', 'Nordics']) await owner.send('POST', path, { name })
  const app = await openApp({ actor: owner })
  await app.openTab('Profile')
  await app.press('Workspace settings')
  await app.press('Custom groups')
  await app.press('Move Nordics up')
  await app.press('Move Nordics up')
  await app.press('Move Americas down')
  await expect
    .poll(() => owner.listItems(path))
    .toMatchObject([{ name: 'Nordics' }, { name: 'Benelux' }, { name: 'Americas' }])
})
