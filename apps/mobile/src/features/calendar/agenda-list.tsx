import type { ReactNode } from 'react'
import { CardList, loadNextPage, type PagedQueryState } from '../../components'
import { formatDay, parseCalendarDate } from '../../lib/dates'
import type { Task } from '../tasks/task'
import { TaskRow } from '../tasks/task-row'
import { type DayRange, groupByDay } from './agenda'
import type { CalendarEvent } from './event'
import { EventRow } from './event-row'

type Props = {
  events: PagedQueryState<CalendarEvent[]>
  tasks: PagedQueryState<Task[]>
  range: DayRange
  header?: ReactNode
  empty: ReactNode
}

/** Events and due tasks, in one card a day. */
export function AgendaList({ events, tasks, range, header, empty }: Props) {
  const sections = groupByDay(events.data ?? [], tasks.data ?? [], range).map(([day, items]) => ({
    key: day,
    title: formatDay(parseCalendarDate(day)),
    items,
  }))
  const query = {
    ...events,
    hasNextPage: events.hasNextPage || tasks.hasNextPage,
    fetchNextPage() {
      loadNextPage(events)
      loadNextPage(tasks)
    },
  }
  return (
    <CardList
      query={query}
      sections={sections}
      getKey={(entry) => ('event' in entry ? entry.event.id : entry.task.id)}
      renderItem={(entry) =>
        'event' in entry ? (
          <EventRow event={entry.event} day={entry.day} />
        ) : (
          <TaskRow task={entry.task} showsProject />
        )
      }
      header={header}
      empty={empty}
    />
  )
}
