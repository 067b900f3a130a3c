import type { Schemas } from '../../lib/api'
import { invalidateEntity, listCachedItems, queryClient, updateCachedItems } from '../../lib/query'
import { evictReminder, refreshReminders } from '../notifications/queries'
import { type CalendarEvent, isAttending, type Participation } from './event'

export const eventKeys = {
  lists: (workspaceId: string) => [workspaceId, 'event', 'list'],
  detail: (workspaceId: string, id: string) => [workspaceId, 'event', 'detail', id],
}

export function findCachedEvent(workspaceId: string, id: string): CalendarEvent | undefined {
  return listCachedItems<CalendarEvent>(eventKeys.lists(workspaceId)).find((row) => row.id === id)
}

function updateCachedEvent(workspaceId: string, id: string, fields: Partial<CalendarEvent>): void {
  // A response that is on its way can predate this write.
  void queryClient.cancelQueries({ queryKey: [workspaceId, 'event'] })
  updateCachedItems<CalendarEvent>(eventKeys.lists(workspaceId), (rows) =>
    rows.map((row) => (row.id === id ? { ...row, ...fields } : row)),
  )
  queryClient.setQueryData<CalendarEvent>(
    eventKeys.detail(workspaceId, id),
    (row) => row && { ...row, ...fields },
  )
  invalidateEntity(workspaceId, 'event')
  refreshReminders()
}

export function cacheEvent(event: Schemas['EventResponse']): Schemas['EventResponse'] {
  queryClient.setQueryData(eventKeys.detail(event.workspaceId, event.id), event)
  updateCachedEvent(event.workspaceId, event.id, event)
  return event
}

export function cacheParticipation(
  workspaceId: string,
  id: string,
  participation: Participation,
): void {
  if (!isAttending(participation)) evictReminder(id)
  updateCachedEvent(workspaceId, id, participation)
}

export function evictEvent({ workspaceId, id }: CalendarEvent): void {
  updateCachedItems<CalendarEvent>(eventKeys.lists(workspaceId), (rows) =>
    rows.filter((row) => row.id !== id),
  )
  evictReminder(id)
  invalidateEntity(workspaceId, 'event')
  refreshReminders()
}
