import { Actor, createEmail, PASSWORD } from '../support/api'
import { type App, expect, test } from '../support/app'
import {
  createInvite,
  findInLatestMail,
  inviteMember,
  openLink,
  readDeviceStorage,
  signUpInvitee,
} from '../support/invites'

async function openSettings(app: App, rowName: string | RegExp): Promise<void> {
  await app.openTab('Profile')
  await app.press('Workspace settings')
  await app.press(rowName)
}

async function chooseProject(app: App, name: string): Promise<void> {
  await app.press(/^Projects:/)
  await app.press(new RegExp(`^${name}`), 'checkbox')
  await app.press('Done')
}

test('acceptance check 6: guest scope', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const createPartner = (name: string) =>
    owner.send('POST', `${owner.workspacePath}/partners`, { name })
  const partner = await createPartner('Northwind')
  const competitor = await createPartner('Fabrikam')
  const project = await owner.createProject('Spring launch', {
    partnerIds: [partner.id, competitor.id],
  })
  await owner.createProject('Warehouse deal', { partnerIds: [competitor.id] })
  await owner.createTask(project, 'Send price list', { visibility: 'shared' })
  await owner.createTask(project, 'Agree margin floor', { visibility: 'staff_only' })
  const email = createEmail()

  const ownerApp = await openApp({ actor: owner })
  await ownerApp.openTab('Projects')
  await ownerApp.press('Partners', 'radio')
  await ownerApp.press(/Northwind/)
  await ownerApp.press('Invite contact')
  await ownerApp.fill('Email', email)
  await chooseProject(ownerApp, 'Spring launch')
  await expect(
    ownerApp.findText('1 task · 0 files · 0 events · 0 notes · 0 messages'),
  ).toBeVisible()
  await expect(ownerApp.findText('Fabrikam is also in this project.')).toBeVisible()
  await ownerApp.press('Send invite')
  await expect(ownerApp.findText(`Invite sent to ${email}`)).toBeVisible()

  // The second worker has another address than the link, as a new installation would.
  const guestApp = await openApp({ workerIndex: 1 })
  await guestApp.page.goto(await findInLatestMail(email, /http\S+/))
  const deepLink = await guestApp.page.locator('a[href^="liaise:"]').getAttribute('href')
  await openLink(guestApp, deepLink ?? '')
  await guestApp.press('Switch server')
  await expect(guestApp.findText(/^Olivia Owner invited you to Acme Ops/)).toBeVisible()
  await signUpInvitee(guestApp, 'Jon Okafor')
  await expect(guestApp.find('button', 'Accept')).toBeVisible()
  await guestApp.page.reload()
  await guestApp.press('Accept')

  await guestApp.openTab('Profile')
  await expect(guestApp.find('button', 'Leave workspace')).toBeVisible()
  await expect(guestApp.find('button', 'Workspace settings')).toHaveCount(0)
  await guestApp.openTab('Projects')
  await expect(guestApp.findText('Spring launch')).toBeVisible()
  await expect(guestApp.findText(/Warehouse deal|Partners/)).toHaveCount(0)
  await expect(guestApp.find('button', 'New project')).toHaveCount(0)
  await guestApp.press(/^Spring launch/)
  await expect(guestApp.findText('Guest')).toBeVisible()
  await expect(guestApp.find('button', /Add member|More actions/)).toHaveCount(0)
  await guestApp.openTab('Tasks')
  await expect(guestApp.findText('Send price list')).toBeVisible()
  await expect(guestApp.findText('Agree margin floor')).toHaveCount(0)
  await expect.poll(() => readDeviceStorage(guestApp)).toContain('Send price list')
  expect(await readDeviceStorage(guestApp)).not.toMatch(/Fabrikam|Warehouse|margin floor/)

  await ownerApp.openTab('Contacts')
  await expect(ownerApp.find('button', /Jon Okafor.*Guest/)).toBeVisible()
})

test('a removed member’s open app loses the workspace and its stored rows', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  await owner.createProject('Spring launch')
  const memberApp = await openApp({ actor: await inviteMember(owner, 'Ada Lind'), workerIndex: 1 })
  await memberApp.openProject('Spring launch')
  await expect.poll(() => readDeviceStorage(memberApp)).toContain('Spring launch')

  const ownerApp = await openApp({ actor: owner })
  await openSettings(ownerApp, 'Members and guests')
  await ownerApp.press(/Ada Lind/)
  await ownerApp.press('Remove from workspace')
  await expect(ownerApp.findText('Remove Ada Lind?')).toBeVisible()
  await ownerApp.press('Remove from workspace')

  await expect(memberApp.findText(/^You no longer have access/)).toBeVisible()
  await expect.poll(() => readDeviceStorage(memberApp)).not.toContain('Spring launch')
})

test('a member changed to a guest keeps only the chosen projects', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  await owner.createProject('Spring launch')
  await owner.createProject('Warehouse deal')
  const memberApp = await openApp({ actor: await inviteMember(owner, 'Ada Lind') })
  await memberApp.openProject('Warehouse deal')
  await expect.poll(() => readDeviceStorage(memberApp)).toContain('Warehouse deal')

  const ownerApp = await openApp({ actor: owner })
  await openSettings(ownerApp, 'Members and guests')
  await ownerApp.press(/Ada Lind/)
  await ownerApp.press('Change to guest')
  await chooseProject(ownerApp, 'Spring launch')
  await expect(ownerApp.findText('No other partner is involved.')).toBeVisible()
  await ownerApp.press('Change to guest')
  await expect(ownerApp.find('button', /Ada Lind.*Guest/)).toBeVisible()

  await memberApp.openTab('Projects')
  await expect(memberApp.findText('Spring launch')).toBeVisible()
  await expect(memberApp.findText(/Warehouse deal|Partners/)).toHaveCount(0)
  await expect.poll(() => readDeviceStorage(memberApp)).not.toContain('Warehouse deal')
})

test('remote sign-out wipes the other device’s stored data', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  await owner.createProject('Spring launch')
  const lostApp = await openApp({ workerIndex: 1 })
  await lostApp.fill('Email', owner.login.email)
  await lostApp.fill('Password', PASSWORD)
  await lostApp.press('Sign in')
  await lostApp.press(/Acme Ops/)
  await lostApp.openTab('Projects')
  await expect.poll(() => readDeviceStorage(lostApp)).toContain('Spring launch')

  const app = await openApp({ actor: owner })
  await app.openTab('Profile')
  await app.press('Signed-in devices')
  await app.press('Sign out Browser preview')
  await expect(app.findText('Sign out Browser preview?')).toBeVisible()
  await app.press('Sign out')

  await expect(lostApp.findText('Welcome back')).toBeVisible()
  await expect.poll(() => readDeviceStorage(lostApp)).not.toMatch(/Spring launch|Acme Ops|token/)
})

test('confirming the address by code reveals its invite', async ({ openApp }) => {
  const email = createEmail()
  await createInvite(await Actor.createOwner(), email)
  const app = await openApp()
  await app.signUp('Ada Lind', email)
  await expect(app.findText('Start your first workspace')).toBeVisible()
  await expect(app.findText('Acme Ops')).toHaveCount(0)

  await app.press(/^Confirm your email/)
  await expect(app.findText(/^We sent a code/)).toBeVisible()
  await app.fill('Six-digit code', await findInLatestMail(email, /\b\d{6}\b/))
  await app.press('Confirm')
  await app.press('Accept')
  await expect(app.find('tab', 'Home')).toBeVisible()
})

test('transferring ownership closes the settings, and the previous owner can leave', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  await inviteMember(owner, 'Ada Lind')
  const app = await openApp({ actor: owner })
  await openSettings(app, 'Transfer ownership')
  await app.press(/Ada Lind/, 'radio')
  await expect(app.findText('Make Ada Lind the owner?')).toBeVisible()
  await app.press('Transfer ownership')
  await app.press('Leave workspace')
  await expect(app.findText('Leave Acme Ops?')).toBeVisible()
  await app.press('Leave workspace')
  await expect(app.findText('Start your first workspace')).toBeVisible()
})

test('an owner deletes their workspace, then their account', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const app = await openApp({ actor: owner })
  await openSettings(app, 'Delete workspace')
  await app.fill('Workspace name', 'Acme Ops')
  await app.press('Delete workspace')
  await expect(app.findText('Acme Ops was deleted')).toBeVisible()
  await app.press('Profile')
  await app.press('Delete account')
  await app.fill('Password', PASSWORD)
  await app.press('Delete account')
  await expect(app.findText('Your account was deleted')).toBeVisible()
  await expect(Actor.signIn(owner.login)).rejects.toThrow('invalid_credentials')
})
