import { useTranslation } from 'react-i18next'
import {
  Avatar,
  Button,
  GuestBadge,
  loadNextPage,
  QueryContent,
  Row,
  RowGroup,
  Section,
} from '../../components'
import { useSession } from '../../hooks/use-session'
import type { CalendarEvent } from './event'
import { RsvpBadge } from './event-row'
import { useAttendees } from './queries'

export function EventAttendees({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const query = useAttendees(event.id)
  return (
    <Section title={t('calendar.attendees')}>
      <QueryContent query={query}>
        {(attendees) => (
          <RowGroup>
            {attendees.map((person) => (
              <Row
                key={person.userId}
                title={person.displayName}
                caption={person.userId === event.createdBy && t('calendar.organiser')}
                leading={<Avatar person={person} />}
                trailing={
                  <>
                    <GuestBadge person={person} />
                    {/* The user's own answer can still be in the outbox. */}
                    <RsvpBadge rsvp={person.userId === userId ? event.rsvp : person.rsvp} />
                  </>
                }
              />
            ))}
            {attendees.length === 0 && (
              <Row title={t('calendar.fields.noInvitees')} titleColor="muted" />
            )}
            {query.hasNextPage && (
              <Button
                label={t('calendar.showMore')}
                variant="ghost"
                isBusy={query.isFetchingNextPage}
                onPress={() => loadNextPage(query)}
                requiresConnection
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  )
}
