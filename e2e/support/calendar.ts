import { Actor } from './api'
import type { App } from './app'

const HOUR_MS = 3_600_000

/** Signs up a user, who then accepts an invite to the owner's workspace. */
export async function inviteUser(
  owner: Actor,
  displayName: string,
  fields: object = { role: 'member' },
): Promise<Actor> {
  const user = await Actor.signUp(displayName)
  const invite = await owner.send('POST', `${owner.workspacePath}/invites`, {
    email: user.login.email,
    ...fields,
  })
  await user.send('POST', `/invites/${invite.id}/accept`, { token: invite.token })
  user.workspaceId = owner.workspaceId
  return user
}

/** Creates an event of one hour that starts in two hours. */
export function createEvent(actor: Actor, title: string, fields: object = {}) {
  return actor.send('POST', `${actor.workspacePath}/events`, {
    title,
    startsAt: new Date(Date.now() + 2 * HOUR_MS),
    endsAt: new Date(Date.now() + 3 * HOUR_MS),
    ...fields,
  })
}

export function createNote(actor: Actor, title: string, fields: object = {}) {
  return actor.send('POST', `${actor.workspacePath}/notes`, { title, ...fields })
}

export async function openMyNotes(app: App): Promise<void> {
  await app.openTab('Calendar')
  await app.press('My notes')
}

type RecordedNotifications = { shown: { title: string }[]; scheduled: { firesAt: string }[] }

/** What the app has asked the preview's stand-in for the system to show and to schedule. */
export function getNotifications(app: App): Promise<RecordedNotifications> {
  return app.page.evaluate(
    '({ shown: previewNotifications.shown, scheduled: previewNotifications.scheduled })',
  )
}
