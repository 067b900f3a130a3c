import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { addDays } from 'date-fns/addDays'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { startOfDay } from 'date-fns/startOfDay'
import { useRowQuery } from '../../hooks/use-row-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { formatCalendarDate, getTimeZone, parseCalendarDate } from '../../lib/dates'
import { useOutbox, useOutboxItems } from '../../lib/outbox'
import { createPagedQuery } from '../../lib/query'
import { cacheEvent, eventKeys, evictEvent, findCachedEvent } from './cache'
import { type CalendarEvent, isAttending, type Participation } from './event'
import {
  applyPendingParticipation,
  isParticipationWrite,
  participationOperation,
} from './operations'

export type EventFields = Omit<Schemas['EventCreate'], 'id' | 'visibility'> &
  Pick<CalendarEvent, 'visibility'>

/** A relative period keeps its query key from day to day, so that its cache serves offline. */
export type EventFilter =
  | { period: 'from_today' | 'past'; projectId?: string }
  | { period: 'day'; day: string }
  /** The events that Home counts. */
  | { period: 'attending' }

function buildRangeQuery(filter: Exclude<EventFilter, { period: 'attending' }>) {
  if (filter.period === 'day') {
    const start = parseCalendarDate(filter.day)
    return { from: start.toISOString(), to: addDays(start, 1).toISOString() }
  }
  const { projectId, period } = filter
  const today = startOfDay(new Date()).toISOString()
  return period === 'past' ? { projectId, to: today, descending: true } : { projectId, from: today }
}

export function createEventsQuery(id: string, filter: EventFilter) {
  return createPagedQuery<CalendarEvent>([...eventKeys.lists(id), filter], (cursor, signal) =>
    filter.period === 'attending'
      ? api.get('/workspaces/{id}/upcoming-events', { path: { id }, query: { cursor }, signal })
      : api.get('/workspaces/{id}/events', {
          path: { id },
          query: { ...buildRangeQuery(filter), cursor },
          signal,
        }),
  )
}

/** A list of events, including the RSVPs that wait in the outbox. */
export function useEvents(filter: EventFilter) {
  const query = useInfiniteQuery(createEventsQuery(useWorkspace().id, filter))
  const writes = useOutboxItems(isParticipationWrite)
  const data = query.data
    ?.map((event) => applyPendingParticipation(event, writes))
    .filter((event) => filter.period !== 'attending' || isAttending(event))
  return { ...query, data }
}

export function useEvent(id: string) {
  const workspaceId = useWorkspace().id
  const writes = useOutboxItems(isParticipationWrite)
  const query = useRowQuery(
    {
      queryKey: eventKeys.detail(workspaceId, id),
      queryFn: ({ signal }): Promise<CalendarEvent> =>
        api.get('/events/{id}', { path: { id }, signal }),
    },
    () => findCachedEvent(workspaceId, id),
  )
  return { ...query, data: query.data && applyPendingParticipation(query.data, writes) }
}

/** `month` is the month's first day. */
export function createEventDaysQuery(id: string, month: Date) {
  const query = {
    firstDay: formatCalendarDate(month),
    dayCount: getDaysInMonth(month),
    timeZone: getTimeZone(),
  }
  return queryOptions({
    queryKey: [id, 'event', 'days', query],
    queryFn: ({ signal }) =>
      api.get('/workspaces/{id}/event-days', { path: { id }, query, signal }),
  })
}

export function useEventDays(month: Date) {
  return useQuery(createEventDaysQuery(useWorkspace().id, month))
}

export function useAttendees(id: string) {
  return useInfiniteQuery(
    createPagedQuery([useWorkspace().id, 'event', 'attendees', id], (cursor, signal) =>
      api.get('/events/{id}/attendees', { path: { id }, query: { cursor }, signal }),
    ),
  )
}

export function useEventWriter(): RowWriter<EventFields, CalendarEvent> {
  const path = { id: useWorkspace().id }
  return {
    create: (body) => api.post('/workspaces/{id}/events', { path, body }).then(cacheEvent),
    update: (id, body) => api.patch('/events/{id}', { path: { id }, body }).then(cacheEvent),
  }
}

export async function deleteEvent(event: CalendarEvent): Promise<void> {
  await api.delete('/events/{id}', { path: { id: event.id } })
  evictEvent(event)
}

export function previewInvitation(id: string, body: Schemas['InvitationPreviewRequest']) {
  return api.post('/workspaces/{id}/event-invitation-preview', { path: { id }, body })
}

/** The returned function resolves once the write is in the outbox. */
export function useSetParticipation({ id, workspaceId, title }: CalendarEvent) {
  const outbox = useOutbox()
  return async (participation: Participation): Promise<void> => {
    const payload = { title, participation }
    if (await outbox.amend(participationOperation, id, () => payload)) return
    await outbox.enqueue(participationOperation, { workspaceId, entityId: id, payload })
  }
}
