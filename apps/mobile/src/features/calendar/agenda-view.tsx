import { max } from 'date-fns/max'
import { startOfMonth } from 'date-fns/startOfMonth'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components'
import { formatCalendarDate } from '../../lib/dates'
import { useAppNavigation } from '../../lib/navigation'
import { AgendaList } from './agenda-list'
import { useEvents } from './queries'
import { useDueTasks } from './use-due-tasks'

export function AgendaView() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const firstDay = formatCalendarDate(new Date())
  const events = useEvents({ period: 'from_today' })
  const lastStart = events.data?.at(-1)?.startsAt
  const loadedDay = formatCalendarDate(max([new Date(), lastStart ?? new Date()]))
  // Starting at the month keeps the query key, and so the offline cache, from changing each day.
  const tasks = useDueTasks({ dueFrom: formatCalendarDate(startOfMonth(new Date())) }, loadedDay)

  return (
    <AgendaList
      events={events}
      tasks={tasks}
      // Days after the loaded events would look complete, and are not.
      range={{ firstDay, lastDay: events.hasNextPage ? loadedDay : undefined }}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('calendar.empty.agenda.title')}
          message={t('calendar.empty.agenda.message')}
          action={{
            label: t('calendar.create'),
            onPress: () => navigation.navigate('EventForm', {}),
            requiresConnection: true,
          }}
        />
      }
    />
  )
}
