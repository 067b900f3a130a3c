import MicOff from 'lucide-react-native/icons/mic-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar, Icon, MAX_HEADER_FONT_SCALE, Text } from '../../components'
import type { CallParticipant } from '../../services/calls/types'
import { useServices } from '../../services/context'
import { createStyles, radius, size, spacing } from '../../theme'
import { getParticipantName } from './format'
import type { TileFrame } from './tile-layout'

type Props = {
  participant: CallParticipant
  frame: TileFrame
  isVisible: boolean
  isFrontCamera: boolean
}

const formatPercent = (fraction: number) => `${fraction * 100}%` as const

export function ParticipantTile({ participant, frame, isVisible, isFrontCamera }: Props) {
  const { person, isSelf, isMuted, isSpeaking, isCameraEnabled, peerStatus, videoTrack } =
    participant
  const { t } = useTranslation()
  const { VideoView } = useServices().calls
  const styles = useStyles()
  const name = getParticipantName(participant)
  const isGuest = person?.role === 'guest'
  const isConnected = peerStatus === 'connected'
  const statusText = !isConnected && t(`calls.peerStatuses.${peerStatus}`)
  const label = [
    name,
    isGuest && t('calls.tile.guest'),
    isMuted && t('calls.tile.muted'),
    isSpeaking && t('calls.tile.speaking'),
    statusText,
  ]
  const position = {
    left: formatPercent(frame.left),
    top: formatPercent(frame.top),
    width: formatPercent(frame.width),
    height: formatPercent(frame.height),
  }
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE }

  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.cell, position]}
    >
      <View style={styles.tile}>
        {isVisible && isConnected && isCameraEnabled && videoTrack ? (
          <VideoView track={videoTrack} isMirrored={isSelf && isFrontCamera} />
        ) : (
          <Avatar
            person={person ?? { displayName: name, avatarUrl: null }}
            size={frame.height < 0.5 ? 'md' : 'lg'}
          />
        )}
        {statusText && (
          <Text
            variant="micro"
            color={peerStatus === 'failed' ? 'danger' : 'muted'}
            style={styles.status}
            {...textProps}
          >
            {statusText}
          </Text>
        )}
        <View style={styles.footer}>
          <View style={styles.nameTag}>
            {isMuted && <Icon icon={MicOff} size="xs" color="danger" />}
            <Text
              variant="label"
              color={isGuest ? 'warning' : 'text'}
              style={styles.name}
              {...textProps}
            >
              {frame.width < 0.5 ? name.split(' ')[0] : name}
            </Text>
          </View>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.outline, isSpeaking && styles.speaking]} />
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  cell: { position: 'absolute', padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  outline: { borderRadius: radius.card, borderWidth: size.hairline, borderColor: colors.border },
  speaking: { borderWidth: size.underline, borderColor: colors.primary },
  status: { position: 'absolute', top: spacing.xs },
  footer: {
    position: 'absolute',
    left: spacing.tight,
    right: spacing.tight,
    bottom: spacing.tight,
    flexDirection: 'row',
  },
  nameTag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  name: { flexShrink: 1 },
}))
