import type { Schemas } from '../../lib/api'
import type { SyncState } from '../../lib/outbox'

export type Rsvp = Schemas['Rsvp']
export type Participation = { isFollowing: boolean; rsvp: Rsvp }

/** A list row has none of the detail's fields. `syncState` is set while an RSVP is in the outbox. */
export type CalendarEvent = Schemas['EventListItem'] &
  Partial<Schemas['EventResponse']> & { syncState?: SyncState }

export type EventTimes = Pick<CalendarEvent, 'startsAt' | 'endsAt'>

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const

/** Only a follower who has not declined is reminded, and has the event on Home. */
export function isAttending({ isFollowing, rsvp }: Participation): boolean {
  return isFollowing && rsvp !== 'no'
}

export function hasEnded({ endsAt }: EventTimes): boolean {
  return Date.parse(endsAt) <= Date.now()
}

/** The last millisecond of an event. One that ends at midnight ends on the day before. */
export function getLastInstant({ endsAt }: EventTimes): Date {
  return new Date(Date.parse(endsAt) - 1)
}
