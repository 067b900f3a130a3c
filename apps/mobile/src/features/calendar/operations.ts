// Following, unfollowing and RSVPs go through the outbox. Each write sets the whole participation.
import { t } from '../../i18n'
import { api } from '../../lib/api'
import {
  getSyncState,
  ignoreNotFound,
  isItemOf,
  type OutboxItem,
  type OutboxOperation,
} from '../../lib/outbox'
import { cacheParticipation } from './cache'
import { type CalendarEvent, isAttending, type Participation } from './event'

type Payload = { title: string; participation: Participation }

export const participationOperation: OutboxOperation<Payload> = {
  kind: 'event.participation',
  send({ id, entityId, payload: { participation } }) {
    const options = { path: { id: entityId }, idempotencyKey: id }
    return participation.isFollowing
      ? api.put('/events/{id}/follow', { ...options, body: { rsvp: participation.rsvp } })
      : api.delete('/events/{id}/follow', options).catch(ignoreNotFound)
  },
  applyResult: ({ workspaceId, entityId, payload }) =>
    cacheParticipation(workspaceId, entityId, payload.participation),
  describe: ({ title, participation: { isFollowing, rsvp } }) => ({
    title: t(`calendar.unsent.${isFollowing ? rsvp : 'unfollow'}`, { title }),
    text: '',
  }),
}

export const eventOperations = [participationOperation]

export function isParticipationWrite(item: OutboxItem): item is OutboxItem<Payload> {
  return isItemOf(participationOperation, item)
}

function findLatestWrite(eventId: string, items: OutboxItem[]): OutboxItem<Payload> | undefined {
  return items
    .filter(isParticipationWrite)
    .filter(({ entityId }) => entityId === eventId)
    .at(-1)
}

/** Overlays the outbox on a fetched event. A refused write is marked, but not applied. */
export function applyPendingParticipation(
  event: CalendarEvent,
  items: OutboxItem[],
): CalendarEvent {
  const write = findLatestWrite(event.id, items)
  if (!write) return event
  return {
    ...event,
    ...(!write.failure && write.payload.participation),
    syncState: getSyncState(write),
  }
}

/** Whether a write that the server has not received yet ends the event's reminder. */
export function isReminderDeclined(eventId: string, items: OutboxItem[]): boolean {
  const write = findLatestWrite(eventId, items)
  return write !== undefined && !write.failure && !isAttending(write.payload.participation)
}
