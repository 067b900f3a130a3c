import { addHours } from 'date-fns/addHours'
import { isToday } from 'date-fns/isToday'
import { setHours } from 'date-fns/setHours'
import { startOfHour } from 'date-fns/startOfHour'
import type { Schemas } from '../../lib/api'
import { parseCalendarDate } from '../../lib/dates'
import type { Person } from '../people/queries'
import type { Project } from '../projects/queries'
import type { CalendarEvent } from './event'
import type { EventFields } from './queries'

export type EventFormParams = {
  /** The event to edit, with its invitees. */
  event?: CalendarEvent
  project?: Project
  /** The day of a new event, as `YYYY-MM-DD`. */
  day?: string
}

/** The names are those of the request, so that the server's errors find their fields. */
export type EventFormValues = Pick<
  CalendarEvent,
  'title' | 'startsAt' | 'endsAt' | 'projectId' | 'projectName' | 'reminderMinutes' | 'visibility'
> & {
  location: string
  hasCall: boolean
  inviteeIds: string[]
  invitees: Person[]
}

const DEFAULT_START_HOUR = 9
const DEFAULT_REMINDER_MINUTES = 15

/** The visibility that an event gets when `project` is chosen for it. Guests always share. */
export function getEventVisibility(
  project: Project | undefined,
  event: CalendarEvent | undefined,
  isStaff: boolean,
): Schemas['Visibility'] {
  if (!isStaff) return 'shared'
  if (event) return (project?.id ?? null) === event.projectId ? event.visibility : 'staff_only'
  return project?.type === 'internal' ? 'staff_only' : 'shared'
}

function getDefaultStart(day: string | undefined): Date {
  const date = day ? parseCalendarDate(day) : new Date()
  return isToday(date) ? addHours(startOfHour(new Date()), 1) : setHours(date, DEFAULT_START_HOUR)
}

export function getDefaultValues(
  { event, project, day }: EventFormParams,
  isStaff: boolean,
): EventFormValues {
  const start = event ? new Date(event.startsAt) : getDefaultStart(day)
  return {
    title: event?.title ?? '',
    startsAt: start.toISOString(),
    endsAt: (event ? new Date(event.endsAt) : addHours(start, 1)).toISOString(),
    projectId: event?.projectId ?? project?.id ?? null,
    projectName: event?.projectName ?? project?.name ?? null,
    location: event?.location ?? '',
    hasCall: Boolean(event?.callRoom),
    inviteeIds: event?.inviteeIds ?? [],
    invitees: event?.invitees ?? [],
    reminderMinutes: event ? event.reminderMinutes : DEFAULT_REMINDER_MINUTES,
    visibility: event?.visibility ?? getEventVisibility(project, undefined, isStaff),
  }
}

export function buildEventFields(values: EventFormValues): EventFields {
  const { title, location, startsAt, endsAt, projectId, inviteeIds, reminderMinutes, visibility } =
    values
  return {
    title: title.trim(),
    location: location.trim() || null,
    hasCall: values.hasCall,
    startsAt,
    endsAt,
    projectId,
    inviteeIds,
    reminderMinutes,
    visibility,
  }
}
