import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField, PickerSheet } from '../../components'
import type { CalendarEvent } from '../calendar/event'
import { LocationTile } from '../calendar/event-row'
import { formatEventTime } from '../calendar/format'
import { useEvents } from '../calendar/queries'
import type { Note } from './note'

/** Events by their distance from now. The server does not search them, so loaded ones are filtered. */
function useNearestEvents(projectId: string | undefined, search: string) {
  const coming = useEvents({ period: 'from_today', projectId })
  const past = useEvents({ period: 'past', projectId })
  const getDistance = ({ startsAt }: CalendarEvent) => Math.abs(Date.parse(startsAt) - Date.now())
  const eventsById = new Map(
    [...(coming.data ?? []), ...(past.data ?? [])].map((event) => [event.id, event]),
  )
  const events = [...eventsById.values()]
    .filter(({ title }) => title.toLowerCase().includes(search.toLowerCase()))
    .sort((first, second) => getDistance(first) - getDistance(second))
  return { ...(past.hasNextPage ? past : coming), data: (coming.data ?? past.data) && events }
}

type Props = { note: Note; onChange(fields: Pick<Note, 'eventId' | 'eventTitle'>): void }

export function EventField({ note, onChange }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('calendar.event')
  return (
    <>
      <PickerField
        label={label}
        value={note.eventTitle}
        placeholder={t('notes.fields.noEvent')}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange({ eventId: null, eventTitle: null })}
      />
      <PickerSheet<CalendarEvent>
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        useItems={useNearestEvents.bind(null, note.projectId ?? undefined)}
        describeItem={(event) => ({
          id: event.id,
          title: event.title,
          caption: formatEventTime(event),
          leading: <LocationTile location={event.location} />,
        })}
        selectedIds={note.eventId ? [note.eventId] : []}
        onSelect={({ id, title }) => onChange({ eventId: id, eventTitle: title })}
      />
    </>
  )
}
