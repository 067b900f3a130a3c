import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon, Text, Touchable } from '../../components'
import { joinCaption } from '../../lib/text'
import { createStyles, radius, size, spacing, useTheme } from '../../theme'
import { MODE_ICONS } from './call-card'
import { LeaveControl, MuteControl } from './call-controls'
import { type ActiveCall, requestCallScreen } from './call-store'
import { useElapsedTime } from './use-elapsed-time'

export const CALL_BAR_HEIGHT = size.touchTarget + 2 * spacing.tight

/** The bar's height is fixed, since screens reserve it. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

/** Names an enabled camera, since the bar has no preview of what the others see. */
function CallCaption({
  startedAt,
  isCameraEnabled,
}: {
  startedAt: string
  isCameraEnabled: boolean
}) {
  const { t } = useTranslation()
  return joinCaption(useElapsedTime(startedAt), isCameraEnabled && t('calls.cameraEnabled'))
}

/** Shows the call on every other screen. */
export function CallBar({ active: { client, call, request } }: { active: ActiveCall }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const status = useStore(client.store, (state) => state.status)
  const isCameraEnabled = useStore(client.store, (state) => state.isCameraEnabled)
  const isConnected = status === 'connected'
  const title = call?.title ?? t(`calls.modes.${request.mode}`)
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('calls.returnTo', { title })}
        onPress={requestCallScreen}
        style={styles.summary}
      >
        {isConnected ? (
          <Icon icon={MODE_ICONS[isCameraEnabled ? 'video' : 'audio']} color="success" />
        ) : (
          <ActivityIndicator color={colors.warning} />
        )}
        <View style={styles.text}>
          <Text variant="control" {...TEXT_PROPS}>
            {title}
          </Text>
          <Text variant="label" color={isConnected ? 'success' : 'warning'} {...TEXT_PROPS}>
            {isConnected && call ? (
              <CallCaption startedAt={call.startedAt} isCameraEnabled={isCameraEnabled} />
            ) : (
              t(call ? 'calls.reconnecting' : 'calls.joining')
            )}
          </Text>
        </View>
      </Touchable>
      <MuteControl client={client} />
      <LeaveControl client={client} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: CALL_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingRight: spacing.tight,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
}))
