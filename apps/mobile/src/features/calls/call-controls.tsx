import type { LucideIcon } from 'lucide-react-native'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import Volume1 from 'lucide-react-native/icons/volume-1'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon, Text, Touchable } from '../../components'
import { playSelectionHaptic } from '../../lib/haptics'
import type { CallClient } from '../../services/calls/types'
import { radius, size, spacing, useTheme } from '../../theme'

type ControlProps = {
  icon: LucideIcon
  label: string
  /** Shown under the button. Omitted in the call bar. */
  caption?: string
  fill?: 'field' | 'text' | 'danger'
  onPress(): void
}

function Control({ icon, label, caption, fill = 'field', onPress }: ControlProps) {
  const backgroundColor = useTheme().colors[fill]
  const side = caption ? size.control + spacing.xs : size.touchTarget
  function handlePress() {
    playSelectionHaptic()
    onPress()
  }
  return (
    <Touchable aria-label={label} onPress={handlePress} style={caption ? styles.control : null}>
      <View style={[styles.circle, { backgroundColor, width: side, height: side }]}>
        <Icon icon={icon} color={fill === 'field' ? 'text' : 'onTone'} />
      </View>
      {caption && (
        <Text variant="label" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {caption}
        </Text>
      )}
    </Touchable>
  )
}

type Props = { client: CallClient; hasCaption?: boolean }

export function MuteControl({ client, hasCaption }: Props) {
  const { t } = useTranslation()
  const isMuted = useStore(client.store, (state) => state.isMuted)
  const label = t(isMuted ? 'calls.controls.unmute' : 'calls.controls.mute')
  return (
    <Control
      icon={isMuted ? MicOff : Mic}
      label={label}
      caption={hasCaption ? label : undefined}
      fill={isMuted ? 'text' : 'field'}
      onPress={() => client.setMicrophoneMuted(!isMuted)}
    />
  )
}

export function LeaveControl({ client, hasCaption }: Props) {
  const { t } = useTranslation()
  return (
    <Control
      icon={PhoneOff}
      label={t('calls.controls.leaveCall')}
      caption={hasCaption ? t('calls.controls.leave') : undefined}
      fill="danger"
      onPress={() => client.leaveCall()}
    />
  )
}

export function CallControls({ client, onOpenNotes }: { client: CallClient; onOpenNotes(): void }) {
  const { t } = useTranslation()
  const isCameraEnabled = useStore(client.store, (state) => state.isCameraEnabled)
  const isSpeakerOn = useStore(client.store, (state) => state.isSpeakerOn)
  const notesLabel = t('calls.controls.notes')
  return (
    <View style={styles.controls}>
      <MuteControl client={client} hasCaption />
      <Control
        icon={isCameraEnabled ? Video : VideoOff}
        label={t(isCameraEnabled ? 'calls.controls.cameraOff' : 'calls.controls.cameraOn')}
        caption={t('calls.controls.camera')}
        fill={isCameraEnabled ? 'text' : 'field'}
        onPress={() => client.setCameraEnabled(!isCameraEnabled)}
      />
      <Control
        icon={isSpeakerOn ? Volume2 : Volume1}
        label={t(isSpeakerOn ? 'calls.controls.speakerOff' : 'calls.controls.speakerOn')}
        caption={t('calls.controls.speaker')}
        fill={isSpeakerOn ? 'text' : 'field'}
        onPress={() => client.setSpeakerOn(!isSpeakerOn)}
      />
      <Control icon={NotebookPen} label={notesLabel} caption={notesLabel} onPress={onOpenNotes} />
      <LeaveControl client={client} hasCaption />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: size.columnMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  control: { flex: 1, alignItems: 'center', gap: spacing.tight },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})
