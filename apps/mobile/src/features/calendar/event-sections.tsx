import { addHours } from 'date-fns/addHours'
import { useTranslation } from 'react-i18next'
import { RowGroup, Section } from '../../components'
import type { Schemas } from '../../lib/api'
import { useAppNavigation } from '../../lib/navigation'
import { JoinableRow } from '../calls/event-calls'
import { type CalendarEvent, hasEnded } from './event'
import { EventRow } from './event-row'
import { useEvents } from './queries'

const UP_NEXT_HOURS = 24
const UP_NEXT_COUNT = 2

type Props = {
  title: string
  events: (Schemas['EventSummary'] & Partial<CalendarEvent>)[]
  onSeeAll(): void
}

/** Renders nothing without events. */
function EventSection({ title, events, onSeeAll }: Props) {
  const { t } = useTranslation()
  if (events.length === 0) return null
  const action = {
    label: t('common.seeAll'),
    accessibilityLabel: t('calendar.seeAll'),
    onPress: onSeeAll,
  }
  return (
    <Section title={title} action={action}>
      <RowGroup>
        {events.map((event) =>
          event.callRoom && event.canFollow ? (
            <JoinableRow key={event.id} event={event}>
              <EventRow event={event} hasRsvp={false} />
            </JoinableRow>
          ) : (
            <EventRow key={event.id} event={event} />
          ),
        )}
      </RowGroup>
    </Section>
  )
}

/** For a project's Overview. */
export function UpcomingEventsSection(props: Omit<Props, 'title'>) {
  const { t } = useTranslation()
  return <EventSection title={t('calendar.upcoming')} {...props} />
}

/** For Home: the user's events that are under way or near. */
export function UpNextSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const limit = addHours(new Date(), UP_NEXT_HOURS)
  const events = (useEvents({ period: 'attending' }).data ?? [])
    .filter((event) => !hasEnded(event) && new Date(event.startsAt) < limit)
    .slice(0, UP_NEXT_COUNT)
  return (
    <EventSection
      title={t('calendar.upNext')}
      events={events}
      onSeeAll={() => navigation.navigate('UpcomingEvents')}
    />
  )
}
