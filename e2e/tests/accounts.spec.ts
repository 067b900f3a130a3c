import { Actor, createEmail, PASSWORD } from '../support/api'
import { type App, expect, test } from '../support/app'
import { createInvite, findInLatestMail, openLink } from '../support/invites'

const NEW_PASSWORD = 'another long phrase'

async function signIn(app: App, email: string, password: string): Promise<void> {
  await app.fill('Email', email)
  await app.fill('Password', password)
  await app.press('Sign in')
}

test('a changed password replaces the old one and signs out other devices', async ({ openApp }) => {
  const owner = await Actor.createOwner()
  const otherDevice = await openApp({ actor: await Actor.signIn(owner.login) })
  const app = await openApp({ actor: owner })
  await app.openTab('Profile')
  await app.press('Change password')
  await app.fill('Current password', 'not the password')
  await app.fill('New password', NEW_PASSWORD)
  await app.press('Save')
  await expect(app.findText('That password is wrong.')).toBeVisible()
  await app.fill('Current password', PASSWORD)
  await app.press('Save')
  await expect(app.findText('Password changed')).toBeVisible()

  await expect(otherDevice.findText('Welcome back')).toBeVisible()
  await signIn(otherDevice, owner.login.email, PASSWORD)
  await expect(otherDevice.findText('Wrong email or password.')).toBeVisible()
  await signIn(otherDevice, owner.login.email, NEW_PASSWORD)
  await expect(otherDevice.find('tab', 'Home')).toBeVisible()
  await expect(app.find('tab', 'Profile')).toBeVisible()
})

test('a forgotten password is reset by the mailed link', async ({ openApp }) => {
  const { email } = (await Actor.createOwner()).login
  const app = await openApp()
  await app.fill('Email', email)
  await app.press('Forgot password?')
  await app.press('Send reset link')
  await app.press('Back to sign in')

  const findLink = () => findInLatestMail(email, /http\S+/)
  await expect(findLink).toPass()
  const page = await app.page.context().newPage()
  await page.goto(await findLink())
  await page.locator('input[type=password]').fill(NEW_PASSWORD)
  await page.getByRole('button').click()
  await expect(page.locator('input[type=password]')).toHaveCount(0)
  await page.close()
  await signIn(app, email, NEW_PASSWORD)
  await expect(app.find('button', /Acme Ops/)).toBeVisible()
})

test('feedback is accepted up to 2,000 characters', async ({ openApp }) => {
  const app = await openApp({ actor: await Actor.createOwner() })
  await app.openTab('Profile')
  await app.press('Feedback')
  await app.fill('Your feedback', '😀'.repeat(2001))
  await app.press('Send feedback')
  await expect(app.findText('Use at most 2,000 characters.')).toBeVisible()
  await app.fill('Your feedback', '😀'.repeat(2000))
  await app.press('Send feedback')
  await expect(app.findText('Thank you. Your feedback was sent.')).toBeVisible()
})

test('a declined invite’s link says that it was declined', async ({ openApp }) => {
  const invitee = await Actor.signUp('Ben Brandt')
  const { link } = await createInvite(await Actor.createOwner(), invitee.login.email)
  const app = await openApp()
  await openLink(app, link)
  await app.press('Switch server')
  await expect(app.findText('Create your account')).toBeVisible()
  await app.press('Have an account? Sign in')
  await signIn(app, invitee.login.email, PASSWORD)
  await app.press('Decline')
  await expect(app.findText('Decline the invite to Acme Ops?')).toBeVisible()
  await app.press('Decline')
  await expect(app.findText('Start your first workspace')).toBeVisible()
  await openLink(app, link)
  await expect(app.findText('This invite was declined. Ask for a new one.')).toBeVisible()
})

test('resending and sharing each replace an invite’s link, and revoking ends it', async ({
  openApp,
}) => {
  const owner = await Actor.createOwner()
  const email = createEmail()
  const { link } = await createInvite(owner, email)
  const app = await openApp({ actor: owner, permissions: ['clipboard-read', 'clipboard-write'] })
  async function chooseAction(action: string) {
    await app.press(new RegExp(`^${email}`))
    await app.press(action)
  }
  await app.openTab('Profile')
  await app.press('Workspace settings')
  await app.press(/^Pending invites/)
  await chooseAction('Share link')
  await expect(app.findText('Copied')).toBeVisible()
  const sharedText = await app.page.evaluate<string>('navigator.clipboard.readText()')
  const inviteeApp = await openApp()
  await openLink(inviteeApp, sharedText)
  await inviteeApp.press('Switch server')
  await expect(inviteeApp.findText(/^Olivia Owner invited you/)).toBeVisible()

  await chooseAction('Resend email')
  await expect(app.findText(`Invite sent to ${email}`)).toBeVisible()
  for (const earlierLink of [link, sharedText]) {
    await openLink(inviteeApp, earlierLink)
    await expect(inviteeApp.findText(/^This invite link doesn’t work any more/)).toBeVisible()
  }

  await chooseAction('Revoke invite')
  await expect(app.findText('Revoke this invite?')).toBeVisible()
  await app.press('Revoke invite')
  await expect(app.findText('Nobody is waiting')).toBeVisible()
  await openLink(inviteeApp, await findInLatestMail(email, /http\S+/))
  await expect(inviteeApp.findText(/^This invite was withdrawn/)).toBeVisible()
})
