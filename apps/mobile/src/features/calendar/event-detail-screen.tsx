import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Badge,
  FallbackScreen,
  Header,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SyncBadge,
  Text,
  VisibilityBadge,
} from '../../components'
import { copyText } from '../../lib/clipboard'
import { openLink } from '../../lib/links'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { EventCallRow } from '../calls/event-calls'
import { EventNotes } from '../notes/note-lists'
import { type CalendarEvent, isAttending } from './event'
import { EventAttendees } from './event-attendees'
import { EventParticipation } from './event-participation'
import { LocationTile } from './event-row'
import { formatEventTime, formatLocation, formatReminder } from './format'
import { deleteEvent, useEvent } from './queries'

/** Opens a call link, and copies any other location. */
function LocationRow({ event: { location, locationUrl } }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  return (
    <Row
      title={formatLocation(location) ?? ''}
      caption={t(locationUrl ? 'calendar.callLink' : 'calendar.location')}
      leading={<LocationTile location={location} />}
      onPress={locationUrl ? () => openLink(locationUrl) : () => copyText(location ?? '')}
      accessibilityHint={locationUrl ? undefined : t('common.copy')}
      hasChevron={Boolean(locationUrl)}
    />
  )
}

function EventFacts({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { projectId, reminderMinutes } = event
  const isReminded = reminderMinutes !== null && isAttending(event)
  return (
    <RowGroup>
      {event.callRoom ? <EventCallRow event={event} canStart={event.canFollow} /> : null}
      {event.location ? <LocationRow event={event} /> : null}
      {projectId && (
        <Row
          title={event.projectName ?? ''}
          caption={t('calendar.fields.project')}
          leading={<IconTile icon={FolderKanban} />}
          onPress={() => navigation.navigate('ProjectDetail', { projectId })}
          hasChevron
        />
      )}
      <Row
        title={formatReminder(reminderMinutes)}
        caption={t(
          isReminded || reminderMinutes === null
            ? 'calendar.fields.reminder'
            : 'calendar.notReminded',
        )}
        leading={
          <IconTile icon={isReminded ? Bell : BellOff} tone={isReminded ? 'info' : 'muted'} />
        }
      />
    </RowGroup>
  )
}

function EventActions({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()

  async function confirmDeletion() {
    const confirmation = {
      title: t('calendar.delete.title'),
      message: t('calendar.delete.message'),
    }
    if (
      !(await requestConfirmation({
        ...confirmation,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }))
    )
      return
    await deleteEvent(event)
    navigation.goBack()
    showToast({ message: t('calendar.delete.done') })
  }

  return (
    <>
      {event.canDelete && (
        <IconButton
          icon={Trash}
          label={t('calendar.delete.action')}
          onPress={() => confirmDeletion().catch(showErrorToast)}
          requiresConnection
        />
      )}
      {event.canEdit && (
        <IconButton
          icon={Pencil}
          label={t('calendar.edit')}
          // A row of a list lacks the invitees, which the form would then replace.
          onPress={() => event.invitees && navigation.navigate('EventForm', { event })}
          requiresConnection
        />
      )}
    </>
  )
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation()
  const query = useEvent(route.params.eventId)
  const event = query.data
  if (!event) return <FallbackScreen title={t('calendar.event')} query={query} />

  return (
    <Screen
      header={<Header title={t('calendar.event')} actions={<EventActions event={event} />} />}
    >
      <ScrollContent>
        <View style={styles.heading}>
          <Text role="heading" variant="title" selectable>
            {event.title}
          </Text>
          <Text color="muted">{formatEventTime(event)}</Text>
          <View style={styles.badges}>
            {event.isFollowing && <Badge label={t('calendar.following')} tone="info" icon={Bell} />}
            <VisibilityBadge visibility={event.visibility} />
            <SyncBadge state={event.syncState} />
          </View>
        </View>
        {event.canFollow && <EventParticipation event={event} />}
        <EventFacts event={event} />
        <EventAttendees event={event} />
        <EventNotes event={event} />
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight, paddingHorizontal: spacing.xs },
  badges: { minHeight: spacing.xl, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
})
