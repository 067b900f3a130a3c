import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'
import { IconTile, Row, RowGroup, Section } from '../../components'
import { formatCalendarDate, formatDay, parseCalendarDate } from '../../lib/dates'
import { useAppNavigation } from '../../lib/navigation'
import { groupByDay } from './agenda'
import { AgendaList } from './agenda-list'
import { MonthGrid } from './month-grid'
import { useEventDays, useEvents } from './queries'
import { useDueTasks } from './use-due-tasks'

type Props = { day: string; onSelectDay(day: string): void }

export function MonthView({ day, onSelectDay }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const date = parseCalendarDate(day)
  const firstDay = formatCalendarDate(startOfMonth(date))
  const lastDay = formatCalendarDate(endOfMonth(date))
  const tasks = useDueTasks({ dueFrom: firstDay, dueTo: lastDay }, lastDay)
  const eventDays = useEventDays(startOfMonth(date)).data?.items
  const dayEvents = useEvents({ period: 'day', day })

  // The agenda's events stand in for the queries above while those load, and offline.
  const agenda = useEvents({ period: 'from_today' })
  const isInAgenda =
    day >= formatCalendarDate(new Date()) &&
    (!agenda.hasNextPage || day < formatCalendarDate(new Date(agenda.data?.at(-1)?.startsAt ?? 0)))
  const events = { ...dayEvents, data: dayEvents.data ?? (isInAgenda ? agenda.data : undefined) }
  const localDays = groupByDay(eventDays ? [] : (agenda.data ?? []), tasks.data ?? [], {
    firstDay,
    lastDay,
  })
  const markedDays = new Set([
    ...localDays.map(([markedDay]) => markedDay),
    ...(eventDays ?? []).filter(({ eventCount }) => eventCount > 0).map((item) => item.day),
  ])

  return (
    <AgendaList
      events={events}
      tasks={tasks}
      range={{ firstDay: day, lastDay: day }}
      header={<MonthGrid selectedDay={day} markedDays={markedDays} onSelectDay={onSelectDay} />}
      empty={
        <Section title={formatDay(date)}>
          <RowGroup>
            <Row
              title={t('calendar.empty.day.title')}
              caption={t('calendar.empty.day.message')}
              leading={<IconTile icon={CalendarPlus} />}
              onPress={() => navigation.navigate('EventForm', { day })}
              requiresConnection
              hasChevron
            />
          </RowGroup>
        </Section>
      }
    />
  )
}
