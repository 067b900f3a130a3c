import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import type { Schemas } from '../../lib/api'
import { formatCalendarDate } from '../../lib/dates'
import type { SyncState } from '../../lib/outbox'

/** `syncState` is set while the outbox holds a write to the task. */
export type Task = Schemas['TaskResponse'] & { syncState?: SyncState }
export type TaskStatus = Schemas['TaskStatus']

/** Which tasks a list holds: a project's, a note's, or those assigned to the user. */
export type TaskFilter =
  | { projectId: string; overdue?: boolean }
  | { noteId: string }
  | { filter: Schemas['AssignedTaskFilter']; dueFrom?: string; dueTo?: string }

export const TASK_STATUSES: TaskStatus[] = ['todo', 'in_progress', 'done']

const LAST_DATE = '9999-12-31'

export function isOverdue({ dueDate, status }: Task): boolean {
  return status !== 'done' && dueDate !== null && dueDate < formatCalendarDate(new Date())
}

/** Places a task that was changed on this device, until the server lists it. */
export function isTaskInList(task: Task, list: TaskFilter, userId: string): boolean {
  if ('projectId' in list)
    return task.projectId === list.projectId && (!list.overdue || isOverdue(task))
  if ('noteId' in list) return task.sourceNoteId === list.noteId
  if (task.assigneeId !== userId) return false
  if (list.dueFrom && (task.dueDate ?? '') < list.dueFrom) return false
  if (list.dueTo && (task.dueDate ?? LAST_DATE) > list.dueTo) return false
  switch (list.filter) {
    case 'open':
      return task.status !== 'done'
    case 'overdue':
      return isOverdue(task)
    case 'completed_this_week':
      return task.completedAt !== null && new Date(task.completedAt) >= startOfISOWeek(new Date())
  }
}

/** The server's order: latest completion first, then earliest due date, then oldest. */
export function compareTasks(first: Task, second: Task): number {
  const getRank = ({ completedAt, dueDate }: Task) =>
    completedAt ? -Date.parse(completedAt) : Date.parse(dueDate ?? LAST_DATE)
  return (
    getRank(first) - getRank(second) || Date.parse(first.createdAt) - Date.parse(second.createdAt)
  )
}
