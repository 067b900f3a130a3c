// Fetches, one request at a time, what a day without a connection needs.
import type { FetchInfiniteQueryOptions, FetchQueryOptions, QueryKey } from '@tanstack/react-query'
import { startOfMonth } from 'date-fns/startOfMonth'
import type { Workspace } from '../../hooks/use-workspace'
import type { Page } from '../../lib/api'
import { formatCalendarDate } from '../../lib/dates'
import { type Pages, queryClient } from '../../lib/query'
import { usePreferencesStore } from '../../stores/preferences'
import { accountQuery } from '../auth/queries'
import { createEventDaysQuery, createEventsQuery } from '../calendar/queries'
import { createChannelQuery, createChannelsQuery } from '../chat/channel-queries'
import { createMessagesQuery } from '../chat/message-queries'
import { createNoteQuery, createNotesQuery } from '../notes/queries'
import { activityQuery } from '../notifications/queries'
import { createMembersQuery, createProjectMembersQuery } from '../people/queries'
import {
  createGroupedProjectsQuery,
  createProjectDashboardQuery,
  createProjectQuery,
  createProjectsQuery,
} from '../projects/queries'
import { createTasksQuery } from '../tasks/queries'

/** Data that is younger than this is left alone, so that a reconnect costs the server little. */
export const PREFETCH_INTERVAL_MS = 5 * 60_000

const RECENT_CHANNEL_COUNT = 15
const RECENT_PROJECT_COUNT = 10
const RECENT_NOTE_COUNT = 15

class Prefetcher {
  constructor(private readonly signal: AbortSignal) {}

  async fetchRow<Data, Key extends QueryKey>(
    options: FetchQueryOptions<Data, Error, Data, Key>,
  ): Promise<void> {
    if (this.shouldFetch(options.queryKey)) await queryClient.prefetchQuery(options)
  }

  /** Returns the items of the first page. */
  async fetchList<Item>(
    options: FetchInfiniteQueryOptions<Page<Item>, Error, Page<Item>, QueryKey, string | null>,
  ): Promise<Item[]> {
    if (this.shouldFetch(options.queryKey)) await queryClient.prefetchInfiniteQuery(options)
    return queryClient.getQueryData<Pages<Item>>(options.queryKey)?.pages[0]?.items ?? []
  }

  private shouldFetch(queryKey: QueryKey): boolean {
    const { data, dataUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {}
    return (
      !this.signal.aborted &&
      (data === undefined || Date.now() - dataUpdatedAt >= PREFETCH_INTERVAL_MS)
    )
  }
}

async function prefetchProject(prefetcher: Prefetcher, workspaceId: string, projectId: string) {
  await prefetcher.fetchRow(createProjectQuery(workspaceId, projectId))
  await prefetcher.fetchRow(createProjectDashboardQuery(workspaceId, projectId))
  await prefetcher.fetchList(createTasksQuery(workspaceId, { projectId }))
  await prefetcher.fetchList(createProjectMembersQuery(workspaceId, projectId))
  await prefetcher.fetchList(createNotesQuery(workspaceId, { projectId }))
}

/** The first screen of each tab comes first. It stops when `signal` aborts. */
export async function prefetchWorkspace(
  { id, role }: Pick<Workspace, 'id' | 'role'>,
  signal: AbortSignal,
): Promise<void> {
  const prefetcher = new Prefetcher(signal)
  const { projectGrouping } = usePreferencesStore.getState()
  const month = startOfMonth(new Date())

  await prefetcher.fetchRow(accountQuery)
  await prefetcher.fetchList(createTasksQuery(id, { filter: 'open' }))
  if (role !== 'guest' && projectGrouping !== 'none') {
    await prefetcher.fetchList(createGroupedProjectsQuery(id, projectGrouping))
  }
  await prefetcher.fetchList(createProjectsQuery(id))
  const channels = await prefetcher.fetchList(createChannelsQuery(id))
  await prefetcher.fetchList(createEventsQuery(id, { period: 'from_today' }))
  await prefetcher.fetchList(
    createTasksQuery(id, { filter: 'open', dueFrom: formatCalendarDate(month) }),
  )
  await prefetcher.fetchRow(createEventDaysQuery(id, month))
  await prefetcher.fetchList(createEventsQuery(id, { period: 'attending' }))
  await prefetcher.fetchList(createTasksQuery(id, { filter: 'overdue' }))
  await prefetcher.fetchList(createTasksQuery(id, { filter: 'completed_this_week' }))
  await prefetcher.fetchList(createMembersQuery(id))
  await prefetcher.fetchList(activityQuery)
  const notes = await prefetcher.fetchList(createNotesQuery(id, { mine: true }))

  for (const channel of channels.slice(0, RECENT_CHANNEL_COUNT)) {
    await prefetcher.fetchRow(createChannelQuery(id, channel.id))
    await prefetcher.fetchRow(createMessagesQuery(id, channel.id))
  }
  // The user's projects are those whose channel they are in, and channels sort by activity.
  const projectIds = channels.flatMap(({ projectId, isArchived }) =>
    projectId && !isArchived ? [projectId] : [],
  )
  for (const projectId of projectIds.slice(0, RECENT_PROJECT_COUNT)) {
    await prefetchProject(prefetcher, id, projectId)
  }
  for (const note of notes.slice(0, RECENT_NOTE_COUNT)) {
    await prefetcher.fetchRow(createNoteQuery(id, note.id))
  }
}
