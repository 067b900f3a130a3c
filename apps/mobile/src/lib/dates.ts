import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { parseISO } from 'date-fns/parseISO'
import { getCalendars } from 'expo-localization'
import { t } from '../i18n'

/** The device's IANA time zone. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** Formats the local day of `date` as the API's `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}

/** Parses `YYYY-MM-DD` as local midnight. `new Date` would parse it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate)
}

/** "Today", "Tomorrow", "Yesterday", "Fri 15 Jan" or, in another year, "15 Jan 2025". */
export function formatDay(date: Date): string {
  const dayOffset = differenceInCalendarDays(date, new Date())
  if (dayOffset === 0) return t('common.dates.today')
  if (dayOffset === 1) return t('common.dates.tomorrow')
  if (dayOffset === -1) return t('common.dates.yesterday')
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy')
}

/** Follows the device's 12-hour or 24-hour setting. */
export function formatTime(date: Date): string {
  return format(date, getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm')
}
