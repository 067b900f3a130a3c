import { randomUUID } from 'expo-crypto'
import type { Schemas } from '../../src/lib/api'
import { CREATED_AT, defineBuilder, USER_ID, WORKSPACE_ID } from './rows'

const MINUTE_MS = 60_000

export function getInstantIn(minutes: number): string {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString()
}

export const buildEvent = defineBuilder<Schemas['EventResponse']>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  projectId: null,
  projectName: null,
  title: 'Launch review',
  startsAt: getInstantIn(60),
  endsAt: getInstantIn(120),
  location: null,
  locationUrl: null,
  callRoom: null,
  reminderMinutes: 15,
  visibility: 'shared',
  isFollowing: true,
  rsvp: 'none',
  canFollow: true,
  canEdit: true,
  canDelete: true,
  createdBy: USER_ID,
  creator: null,
  invitees: [],
  inviteeIds: [],
  createdAt: CREATED_AT,
}))

export const buildNote = defineBuilder<Schemas['NoteResponse']>(() => ({
  callId: null,
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  projectId: null,
  projectName: null,
  eventId: null,
  eventTitle: null,
  title: 'Kick-off',
  body: 'Agenda',
  excerpt: 'Agenda',
  authorId: USER_ID,
  author: null,
  attendees: [],
  attendeeIds: [],
  visibility: 'staff_only',
  revision: 3,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  canEdit: true,
  canChangeAudience: true,
  canClearProject: true,
  canDelete: true,
}))

export const buildReminder = defineBuilder<Schemas['LocalReminder']>(() => ({
  key: `event_reminder:${randomUUID()}`,
  workspaceId: WORKSPACE_ID,
  eventId: randomUUID(),
  title: 'Launch review',
  firesAt: getInstantIn(45),
  startsAt: getInstantIn(60),
  location: null,
}))

export const buildNotification = defineBuilder<Schemas['NotificationResponse']>(() => ({
  id: randomUUID(),
  key: `event_invitation:${randomUUID()}`,
  kind: 'event_invitation',
  workspaceId: WORKSPACE_ID,
  sourceId: randomUUID(),
  target: { type: 'event', id: randomUUID() },
  title: 'Launch review',
  body: 'You’re invited',
  actor: null,
  createdAt: CREATED_AT,
  readAt: null,
  shouldAlert: true,
}))
