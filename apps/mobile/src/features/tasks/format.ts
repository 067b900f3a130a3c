import { isToday } from 'date-fns/isToday'
import { t } from '../../i18n'
import { formatDay, parseCalendarDate } from '../../lib/dates'
import type { Task } from './task'

export function formatDueDate({ dueDate }: Pick<Task, 'dueDate'>): string {
  return dueDate ? formatDay(parseCalendarDate(dueDate)) : t('tasks.noDueDate')
}

export function formatCompletedAt(completedAt: string): string {
  const date = new Date(completedAt)
  return isToday(date)
    ? t('tasks.completedToday')
    : t('tasks.completedOn', { day: formatDay(date) })
}
