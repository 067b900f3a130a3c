import { isSameDay } from 'date-fns/isSameDay'
import { t } from '../../i18n'
import { formatCalendarDate, formatDay, formatTime } from '../../lib/dates'
import { formatUrl } from '../../lib/urls'
import { type EventTimes, getLastInstant } from './event'

export const MINUTES_PER_HOUR = 60
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR

/** "Today, 10:30 – 11:15", or with both days for an event of several. */
export function formatEventTime(event: EventTimes): string {
  const [start, end] = [new Date(event.startsAt), new Date(event.endsAt)]
  const endDay = isSameDay(start, getLastInstant(event)) ? '' : `${formatDay(end)}, `
  return `${formatDay(start)}, ${formatTime(start)} – ${endDay}${formatTime(end)}`
}

/** The two lines that give an event's times on one of its days. */
export function formatTimesOnDay(event: EventTimes, day: string): [string, string?] {
  const start = formatTime(new Date(event.startsAt))
  const end = formatTime(new Date(event.endsAt))
  const isFirstDay = formatCalendarDate(new Date(event.startsAt)) === day
  const isLastDay = formatCalendarDate(getLastInstant(event)) === day
  if (isFirstDay) return [start, isLastDay ? end : t('calendar.onward')]
  return isLastDay ? [t('calendar.until'), end] : [t('calendar.allDay')]
}

export function formatReminder(minutes: number | null): string {
  if (minutes === null) return t('calendar.reminders.none')
  if (minutes % MINUTES_PER_DAY === 0)
    return t('calendar.reminders.days', { count: minutes / MINUTES_PER_DAY })
  if (minutes % MINUTES_PER_HOUR === 0)
    return t('calendar.reminders.hours', { count: minutes / MINUTES_PER_HOUR })
  return t('calendar.reminders.minutes', { count: minutes })
}

export function isCallLink(location: string | null): boolean {
  return /^https:\/\/\S+$/i.test(location ?? '')
}

export function formatLocation(location: string | null): string | null {
  return location && isCallLink(location) ? formatUrl(location) : location
}
