import { useEffect } from 'react'
import { useTasks } from '../tasks/queries'

/**
 * The user's open tasks that are due from `dueFrom`. Pages load until they pass `loadedDay`,
 * because the list's own scrolling does not reach the tasks of a later day.
 */
export function useDueTasks(range: { dueFrom: string; dueTo?: string }, loadedDay: string) {
  const tasks = useTasks({ filter: 'open', ...range })
  const { hasNextPage, isFetching, isError, fetchNextPage } = tasks
  const isIncomplete = hasNextPage && (tasks.data?.at(-1)?.dueDate ?? '') <= loadedDay
  useEffect(() => {
    if (isIncomplete && !isFetching && !isError) void fetchNextPage()
  }, [isIncomplete, isFetching, isError, fetchNextPage])
  return tasks
}
