import Phone from 'lucide-react-native/icons/phone'
import Video from 'lucide-react-native/icons/video'
import { useTranslation } from 'react-i18next'
import { Button, IconTile, Row, RowGroup } from '../../components'
import { t } from '../../i18n'
import { formatDay, formatTime } from '../../lib/dates'
import { joinCaption } from '../../lib/text'
import type { CallRequest } from './call-store'
import { formatCallLength } from './format'
import type { CallListItem } from './queries'
import { buildJoinRequest, useIsInCall, useJoinCall } from './use-join-call'

export const MODE_ICONS = { audio: Phone, video: Video }

/** `title` completes the accessible name, since a screen can have several of these buttons. */
export function JoinButton({ request, title }: { request: CallRequest; title: string }) {
  const { t } = useTranslation()
  const joinCall = useJoinCall()
  const isInCall = useIsInCall(request.parent.id)
  const label = t(isInCall ? 'calls.open' : 'calls.join')
  return (
    <Button
      label={label}
      aria-label={`${label}: ${title}`}
      isCompact
      requiresConnection={!isInCall}
      onPress={() => joinCall(request)}
    />
  )
}

export function getOngoingCaption({ participantCount: count }: CallListItem): string {
  return count === 0 ? t('calls.starting') : t('calls.presentCount', { count })
}

function getEndedCaption({ startedAt, attendeeCount: count }: CallListItem, endedAt: string) {
  const start = new Date(startedAt)
  return joinCaption(
    `${formatDay(start)} ${formatTime(start)}`,
    count > 1 ? t('calls.personCount', { count }) : t('calls.unanswered'),
    formatCallLength(Date.parse(endedAt) - start.getTime()),
  )
}

export function CallCard({ call }: { call: CallListItem }) {
  const { t } = useTranslation()
  const { mode, endedAt } = call
  const title = t(`calls.modes.${mode}`)
  return (
    <RowGroup>
      <Row
        title={endedAt ? t(`calls.ended.${mode}`) : title}
        caption={endedAt ? getEndedCaption(call, endedAt) : getOngoingCaption(call)}
        leading={<IconTile icon={MODE_ICONS[mode]} tone={endedAt ? 'muted' : 'success'} />}
        trailing={!endedAt && <JoinButton request={buildJoinRequest(call)} title={title} />}
      />
    </RowGroup>
  )
}
