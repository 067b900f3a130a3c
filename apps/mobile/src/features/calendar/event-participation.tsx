import { useTranslation } from 'react-i18next'
import { Section, SegmentedControl } from '../../components'
import { showErrorToast } from '../../stores/overlays'
import { useRequestPermission } from '../notifications/permission'
import {
  type CalendarEvent,
  isAttending,
  type Participation,
  RSVP_ANSWERS,
  type Rsvp,
} from './event'
import { useSetParticipation } from './queries'

/** RSVP, Follow and Unfollow. Answering follows the event too. */
export function EventParticipation({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const setParticipation = useSetParticipation(event)
  const requestPermission = useRequestPermission()
  const { isFollowing } = event

  function changeParticipation(participation: Participation) {
    setParticipation(participation).catch(showErrorToast)
    if (isAttending(participation)) requestPermission()
  }

  return (
    <Section
      title={t('calendar.rsvpQuestion')}
      action={{
        label: t(isFollowing ? 'calendar.unfollow' : 'calendar.follow'),
        onPress: () => changeParticipation({ isFollowing: !isFollowing, rsvp: 'none' }),
      }}
    >
      <SegmentedControl<Rsvp>
        label={t('calendar.rsvpQuestion')}
        choices={RSVP_ANSWERS.map((value) => ({ value, label: t(`calendar.rsvps.${value}`) }))}
        value={event.rsvp}
        onChange={(rsvp) => changeParticipation({ isFollowing: true, rsvp })}
      />
    </Section>
  )
}
