import { t } from '../../i18n'
import type { CallParticipant } from '../../services/calls/types'
import { getPersonName } from '../people/person-name'

const padNumber = (value: number) => String(value).padStart(2, '0')

function splitDuration(durationMs: number) {
  const total = Math.max(0, Math.floor(durationMs / 1000))
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  }
}

/** "4:07" or "1:04:07". */
export function formatElapsedTime(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  return `${hours ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(seconds)}`
}

/** "42 sec", "18 min" or "1 h 5 min". */
export function formatCallLength(durationMs: number): string {
  const parts = splitDuration(durationMs)
  if (parts.hours) return t('calls.length.hours', parts)
  return parts.minutes ? t('calls.length.minutes', parts) : t('calls.length.seconds', parts)
}

export function getParticipantName({ person, isSelf }: CallParticipant): string {
  if (isSelf) return t('calls.you')
  return person ? getPersonName(person) : t('calls.unknownParticipant')
}
