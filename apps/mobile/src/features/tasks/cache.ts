import { invalidateEntity, listCachedItems, queryClient, updateCachedItems } from '../../lib/query'
import { useSessionStore } from '../../stores/session'
import { isTaskInList, type Task, type TaskFilter } from './task'

export const taskKeys = {
  lists: (workspaceId: string) => [workspaceId, 'task', 'list'],
  list: (workspaceId: string, filter: TaskFilter) => [workspaceId, 'task', 'list', filter],
  detail: (workspaceId: string, id: string) => [workspaceId, 'task', 'detail', id],
}

export function findCachedTask(workspaceId: string, id: string): Task | undefined {
  return listCachedItems<Task>(taskKeys.lists(workspaceId)).find((task) => task.id === id)
}

function removeFromLists({ workspaceId, id }: Task): void {
  // A response that is on its way can predate this write.
  void queryClient.cancelQueries({ queryKey: [workspaceId, 'task'] })
  updateCachedItems<Task>(taskKeys.lists(workspaceId), (tasks) =>
    tasks.filter((task) => task.id !== id),
  )
}

/** Puts a saved task into every cached list that it belongs to, so no row waits for a refetch. */
export function cacheTask(task: Task): void {
  const userId = useSessionStore.getState().session?.userId ?? ''
  removeFromLists(task)
  queryClient.setQueryData(taskKeys.detail(task.workspaceId, task.id), task)
  for (const { queryKey } of queryClient
    .getQueryCache()
    .findAll({ queryKey: taskKeys.lists(task.workspaceId) })) {
    if (!isTaskInList(task, queryKey.at(-1) as TaskFilter, userId)) continue
    updateCachedItems<Task>(
      queryKey,
      (tasks, pageIndex) => (pageIndex === 0 ? [...tasks, task] : tasks),
      { exact: true },
    )
  }
  invalidateEntity(task.workspaceId, 'task')
}

export function evictTask(task: Task): void {
  removeFromLists(task)
  invalidateEntity(task.workspaceId, 'task')
}
