import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import Video from 'lucide-react-native/icons/video'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, IconTile, Row, SyncBadge, Text } from '../../components'
import type { Schemas } from '../../lib/api'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { size, type Tone } from '../../theme'
import type { CalendarEvent, Rsvp } from './event'
import { formatEventTime, formatLocation, formatTimesOnDay, isCallLink } from './format'

const RSVP_TONES: Record<Rsvp, Tone> = {
  yes: 'success',
  maybe: 'warning',
  no: 'danger',
  none: 'muted',
}

export function RsvpBadge({ rsvp }: { rsvp: Rsvp }) {
  const { t } = useTranslation()
  return <Badge label={t(`calendar.rsvps.${rsvp}`)} tone={RSVP_TONES[rsvp]} />
}

export function LocationTile({
  location,
  hasCall,
}: {
  location: string | null
  hasCall?: boolean
}) {
  if (hasCall) return <IconTile icon={Video} />
  if (!location) return <IconTile icon={CalendarDays} tone="info" />
  return isCallLink(location) ? (
    <IconTile icon={Video} />
  ) : (
    <IconTile icon={MapPin} tone="warning" />
  )
}

function DayTimes({ lines: [first, second] }: { lines: [string, string?] }) {
  return (
    <View style={styles.times}>
      <Text variant="control">{first}</Text>
      {second && (
        <Text variant="caption" color="muted">
          {second}
        </Text>
      )}
    </View>
  )
}

type Props = {
  event: Schemas['EventSummary'] & Partial<CalendarEvent>
  /** In a list of one day, the row gives the event's times on that day. */
  day?: string
  hasRsvp?: boolean
}

export function EventRow({ event, day, hasRsvp = true }: Props) {
  const navigation = useAppNavigation()
  const { rsvp = 'none', syncState, location } = event
  return (
    <Row
      title={event.title}
      titleColor={rsvp === 'no' ? 'muted' : 'text'}
      caption={
        day ? joinCaption(event.projectName, formatLocation(location)) : formatEventTime(event)
      }
      leading={
        day ? (
          <DayTimes lines={formatTimesOnDay(event, day)} />
        ) : (
          <LocationTile location={location} hasCall={Boolean(event.callRoom)} />
        )
      }
      trailing={
        <View style={styles.badges}>
          {hasRsvp && rsvp !== 'none' && <RsvpBadge rsvp={rsvp} />}
          <SyncBadge state={syncState} />
        </View>
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  )
}

const styles = StyleSheet.create({
  times: { minWidth: size.control },
  badges: { alignItems: 'flex-end', gap: size.underline },
})
