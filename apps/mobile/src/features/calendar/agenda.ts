import { addDays } from 'date-fns/addDays'
import { max } from 'date-fns/max'
import { min } from 'date-fns/min'
import { startOfDay } from 'date-fns/startOfDay'
import { formatCalendarDate, parseCalendarDate } from '../../lib/dates'
import type { Task } from '../tasks/task'
import { type CalendarEvent, type EventTimes, getLastInstant } from './event'

export type AgendaEntry = { day: string; event: CalendarEvent } | { day: string; task: Task }

/** Inclusive, as `YYYY-MM-DD`. Without `lastDay` the range has no end. */
export type DayRange = { firstDay: string; lastDay?: string }

// Bounds the rows of one event in a range that has no end.
const MAX_DAY_COUNT = 366

/** The local days within `range` that an event touches. */
export function listEventDays(event: EventTimes, { firstDay, lastDay }: DayRange): string[] {
  const first = max([startOfDay(event.startsAt), parseCalendarDate(firstDay)])
  const limit = lastDay ? parseCalendarDate(lastDay) : addDays(first, MAX_DAY_COUNT - 1)
  const lastDate = formatCalendarDate(min([getLastInstant(event), limit]))
  const days: string[] = []
  for (let day = first; formatCalendarDate(day) <= lastDate; day = addDays(day, 1)) {
    days.push(formatCalendarDate(day))
  }
  return days
}

/** Lists the days that have an entry, in order. Each holds its events, then the tasks due on it. */
export function groupByDay(
  events: CalendarEvent[],
  tasks: Task[],
  range: DayRange,
): [string, AgendaEntry[]][] {
  const entries: AgendaEntry[] = events.flatMap((event) =>
    listEventDays(event, range).map((day) => ({ day, event })),
  )
  for (const task of tasks) {
    const day = task.dueDate
    if (day && day >= range.firstDay && day <= (range.lastDay ?? day)) entries.push({ day, task })
  }
  const entriesByDay = new Map<string, AgendaEntry[]>()
  for (const entry of entries) {
    entriesByDay.set(entry.day, [...(entriesByDay.get(entry.day) ?? []), entry])
  }
  return [...entriesByDay].sort(([first], [second]) => (first < second ? -1 : 1))
}
