import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState, Header, Screen, SegmentedControl } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import type { Project } from '../projects/queries'
import { EventRow } from './event-row'
import { NewEventButton } from './new-event-button'
import { type EventFilter, useEvents } from './queries'

const PERIODS = ['from_today', 'past'] as const

type Props = {
  filter: Exclude<EventFilter, { period: 'day' }>
  project?: Project
  header?: ReactNode
}

function EventList({ filter, project, header }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const events = useEvents(filter)
  return (
    <CardList
      query={events}
      items={events.data}
      getKey={({ id }) => id}
      renderItem={(event) => <EventRow event={event} />}
      header={header}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t(`calendar.empty.${filter.period}.title`)}
          message={t(`calendar.empty.${filter.period}.message`)}
          action={
            filter.period !== 'past' &&
            !project?.archived && {
              label: t('calendar.create'),
              onPress: () => navigation.navigate('EventForm', { project }),
              requiresConnection: true,
            }
          }
        />
      }
    />
  )
}

/** A project's Events sub-tab. */
export function ProjectEvents({ project }: { project: Project }) {
  const { t } = useTranslation()
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('from_today')
  return (
    <EventList
      filter={{ period, projectId: project.id }}
      project={project}
      header={
        <SegmentedControl
          label={t('calendar.period')}
          choices={PERIODS.map((value) => ({ value, label: t(`calendar.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    />
  )
}

/** The events that Home's card counts. */
export function UpcomingEventsScreen() {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t('home.cards.events')} actions={<NewEventButton />} />}>
      <EventList filter={{ period: 'attending' }} />
    </Screen>
  )
}
