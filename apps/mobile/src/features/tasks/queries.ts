import { useInfiniteQuery } from '@tanstack/react-query'
import { useRowQuery } from '../../hooks/use-row-query'
import { useSession } from '../../hooks/use-session'
import { useWorkspace } from '../../hooks/use-workspace'
import { api } from '../../lib/api'
import { getTimeZone } from '../../lib/dates'
import { isItemOf, useOutboxItems } from '../../lib/outbox'
import { createPagedQuery } from '../../lib/query'
import { findCachedTask, taskKeys } from './cache'
import { createTaskOperation } from './operations'
import { applyPendingWrites, isTaskWrite } from './pending-writes'
import { compareTasks, isTaskInList, type TaskFilter } from './task'

export function createTasksQuery(workspaceId: string, list: TaskFilter) {
  return createPagedQuery(taskKeys.list(workspaceId, list), (cursor, signal) => {
    const page = { timeZone: getTimeZone(), cursor }
    if ('projectId' in list) {
      const query = { ...page, overdue: list.overdue }
      return api.get('/projects/{id}/tasks', { path: { id: list.projectId }, query, signal })
    }
    if ('noteId' in list)
      return api.get('/notes/{id}/tasks', { path: { id: list.noteId }, query: { cursor }, signal })
    const query = { ...page, ...list }
    return api.get('/workspaces/{id}/assigned-tasks', { path: { id: workspaceId }, query, signal })
  })
}

/** A list of tasks, including the writes that wait in the outbox. */
export function useTasks(list: TaskFilter, { enabled = true } = {}) {
  const workspaceId = useWorkspace().id
  const { userId } = useSession()
  const query = useInfiniteQuery({ ...createTasksQuery(workspaceId, list), enabled })
  const writes = useOutboxItems((item) => item.workspaceId === workspaceId && isTaskWrite(item))
  const tasks = applyPendingWrites(query.data ?? [], writes)
    .filter((task) => !task.syncState || isTaskInList(task, list, userId))
    .sort(compareTasks)
  return { ...query, data: query.data || tasks.length > 0 ? tasks : undefined }
}

export function useTask(id: string) {
  const workspaceId = useWorkspace().id
  const writes = useOutboxItems((item) => item.entityId === id && isTaskWrite(item))
  const query = useRowQuery(
    {
      queryKey: taskKeys.detail(workspaceId, id),
      queryFn: ({ signal }) => api.get('/tasks/{id}', { path: { id }, signal }),
      enabled: !writes.some((item) => isItemOf(createTaskOperation, item)),
    },
    () => findCachedTask(workspaceId, id),
  )
  const [task] = applyPendingWrites(query.data ? [query.data] : [], writes)
  return { ...query, data: task }
}
