import { useQuery } from '@tanstack/react-query'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Vibration, View } from 'react-native'
import { Avatar, Button, IconTile, Row } from '../../components'
import { getErrorMessage } from '../../lib/api'
import { createStyles, radius, size, spacing } from '../../theme'
import { getPersonName } from '../people/person-name'
import { MODE_ICONS } from './call-card'
import { type CallRequest, dismissStartedCall, useCallStore } from './call-store'
import { type CallReference, createCallQuery } from './queries'
import { buildJoinRequest, useJoinCall } from './use-join-call'

const RING_TIMEOUT_MS = 30_000
/** Finite, because the timer that ends the prompt does not run in the background. */
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: 12 }, () => [600, 1_600]).flat()]

type PromptProps = {
  leading: ReactNode
  title: string
  caption: string
  acceptLabel: string
  dismissLabel: string
  onAccept(): void
  onDismiss(): void
}

function Prompt({ acceptLabel, dismissLabel, onAccept, onDismiss, ...rowProps }: PromptProps) {
  const styles = useStyles()
  const announcement = `${rowProps.title}. ${rowProps.caption}`
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement])
  const buttonProps = { isCompact: true, style: styles.button }
  return (
    <View role="alert" style={styles.prompt}>
      <Row {...rowProps} />
      <View style={styles.buttons}>
        <Button label={dismissLabel} variant="outline" onPress={onDismiss} {...buttonProps} />
        <Button label={acceptLabel} onPress={onAccept} requiresConnection {...buttonProps} />
      </View>
    </View>
  )
}

export function IncomingCallPrompt({ reference }: { reference: CallReference }) {
  const { t } = useTranslation()
  const joinCall = useJoinCall()
  const { data: call } = useQuery(createCallQuery(reference))
  const isRinging = call?.isIncoming === true

  useEffect(() => {
    const timer = setTimeout(() => dismissStartedCall(reference.id), RING_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [reference.id])

  useEffect(() => {
    if (!isRinging) return
    Vibration.vibrate(VIBRATION_PATTERN_MS)
    return () => Vibration.cancel()
  }, [isRinging])

  if (!call || !isRinging) return null
  const { starter, title, mode } = call
  const name = starter && getPersonName(starter)
  const hasDistinctCaller = name && name !== title
  return (
    <Prompt
      leading={starter ? <Avatar person={starter} /> : <IconTile icon={MODE_ICONS[mode]} />}
      title={title}
      caption={
        hasDistinctCaller ? t(`calls.startedBy.${mode}`, { name }) : t(`calls.incoming.${mode}`)
      }
      acceptLabel={t('calls.answer')}
      dismissLabel={t('calls.decline')}
      onAccept={() => joinCall(buildJoinRequest(call))}
      onDismiss={() => dismissStartedCall(call.id)}
    />
  )
}

const CONNECTION_ERROR_CODES = ['call_timeout', 'unreachable']

export function FailurePrompt({ request, errorCode }: { request: CallRequest; errorCode: string }) {
  const { t } = useTranslation()
  const joinCall = useJoinCall()
  const isConnectionError = CONNECTION_ERROR_CODES.includes(errorCode)
  return (
    <Prompt
      leading={<IconTile icon={PhoneMissed} tone="danger" />}
      title={t('calls.failure.title')}
      caption={
        isConnectionError ? t('calls.failure.message') : getErrorMessage({ code: errorCode })
      }
      acceptLabel={t('calls.failure.retry')}
      dismissLabel={t('calls.failure.dismiss')}
      onAccept={() => joinCall(request)}
      onDismiss={() => useCallStore.setState({ failure: null })}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  prompt: {
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  button: { flex: 1 },
}))
