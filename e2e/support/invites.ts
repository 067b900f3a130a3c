import { Actor, PASSWORD } from './api'
import type { App } from './app'
import { previewUrl, serverUrls } from './environment'

type InviteFields = { role?: 'member' | 'guest'; projectIds?: string[]; partnerId?: string }
type IssuedInvite = { id: string; token: string; link: string }

export function createInvite(
  inviter: Actor,
  email: string,
  fields: InviteFields = {},
): Promise<IssuedInvite> {
  return inviter.send('POST', `${inviter.workspacePath}/invites`, {
    email,
    role: 'member',
    ...fields,
  })
}

/** Signs up a new user, who accepts an invite to the inviter's workspace. */
export async function inviteMember(
  inviter: Actor,
  displayName: string,
  fields: InviteFields = {},
): Promise<Actor> {
  const invitee = await Actor.signUp(displayName)
  const { id, token } = await createInvite(inviter, invitee.login.email, fields)
  await invitee.send('POST', `/invites/${id}/accept`, { token })
  invitee.workspaceId = inviter.workspaceId
  return invitee
}

/** Returns the first match of `pattern` in the latest mail that the first worker sent. */
export async function findInLatestMail(recipient: string, pattern: RegExp): Promise<string> {
  const response = await fetch(`${serverUrls[0]}/dev/mails?${new URLSearchParams({ recipient })}`)
  const mails = (await response.json()) as { body: string }[]
  const match = mails.at(-1)?.body.match(pattern)
  if (!match) throw new Error(`The latest mail to recipient=${recipient} lacks ${pattern}.`)
  return match[0]
}

/** Starts the app from `link`. */
export async function openLink(app: App, link: string): Promise<void> {
  await app.page.goto(`${previewUrl}/?${new URLSearchParams({ link })}`)
}

/** Completes the sign-up form that an invite link opened, which has the address filled in. */
export async function signUpInvitee(app: App, displayName: string): Promise<void> {
  await app.fill('Your name', displayName)
  await app.fill('Password', PASSWORD)
  await app.press('Create account')
}

export function readDeviceStorage(app: App): Promise<string> {
  return app.page.evaluate('JSON.stringify(localStorage)')
}
