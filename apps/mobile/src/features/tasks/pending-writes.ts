import { getSyncState, isItemOf, type OutboxItem } from '../../lib/outbox'
import {
  createTaskOperation,
  deleteTaskOperation,
  taskOperations,
  updateTaskOperation,
} from './operations'
import type { Task } from './task'

export function isTaskWrite(item: OutboxItem): boolean {
  return taskOperations.some(({ kind }) => kind === item.kind)
}

/** Returns the task after `item`, or undefined if it no longer exists. */
function applyWrite(stored: Task | undefined, item: OutboxItem): Task | undefined {
  const syncState = stored?.syncState === 'failed' ? 'failed' : getSyncState(item)
  if (isItemOf(createTaskOperation, item))
    return { ...item.payload.task, ...item.payload.source, syncState }
  // A refused change is marked, but not shown as if it had been applied.
  if (item.failure) return stored && { ...stored, syncState }
  if (isItemOf(deleteTaskOperation, item)) return undefined
  if (!isItemOf(updateTaskOperation, item)) return stored

  // Fields that the write leaves alone keep following the server.
  const { task, changes } = item.payload
  return {
    ...(stored ?? task),
    ...changes,
    ...('assigneeId' in changes && { assignee: task.assignee }),
    ...('projectId' in changes && { projectName: task.projectName }),
    syncState,
  }
}

/** Overlays the outbox's task writes on fetched tasks, so that they survive any refetch. */
export function applyPendingWrites(tasks: Task[], items: OutboxItem[]): Task[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]))
  for (const item of items) {
    const task = applyWrite(tasksById.get(item.entityId), item)
    if (task) tasksById.set(item.entityId, task)
    else tasksById.delete(item.entityId)
  }
  return [...tasksById.values()]
}
