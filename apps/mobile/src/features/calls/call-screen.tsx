import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Settings from 'lucide-react-native/icons/settings'
import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Banner, Header, IconButton, Screen } from '../../components'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import type { CallClient } from '../../services/calls/types'
import { useServices } from '../../services/context'
import { darkTheme, spacing, ThemeContext } from '../../theme'
import type { NoteEditorParams } from '../notes/note-editor-screen'
import { CallControls } from './call-controls'
import { type ActiveCall, useCallStore } from './call-store'
import { ParticipantGrid } from './participant-grid'
import { type Call, useCall } from './queries'
import { useElapsedTime } from './use-elapsed-time'

function getNoteParams(call: Call, newNoteId: string): NoteEditorParams {
  const { id: callId, noteId, title, projectId, projectName, eventId, attendees } = call
  if (noteId) return { noteId }
  const project = projectId ? { id: projectId, name: projectName ?? '' } : undefined
  const event = eventId ? { id: eventId, title } : undefined
  return { newNoteId, callId, title, project, event, attendees }
}

function CallHeader({ client, call }: { client: CallClient; call: Call }) {
  const { t } = useTranslation()
  const count = useStore(client.store, (state) => state.participants.length)
  const isCameraEnabled = useStore(client.store, (state) => state.isCameraEnabled)
  const presence = count > 1 ? t('calls.personCount', { count }) : t('calls.waiting')
  return (
    <Header
      title={call.title}
      caption={joinCaption(useElapsedTime(call.startedAt), presence)}
      actions={
        isCameraEnabled && (
          <IconButton
            icon={SwitchCamera}
            label={t('calls.controls.switchCamera')}
            onPress={() => client.switchCamera()}
          />
        )
      }
    />
  )
}

function CallBanners({ client }: { client: CallClient }) {
  const { t } = useTranslation()
  const { openSettings } = useServices().calls
  const isReconnecting = useStore(client.store, (state) => state.status === 'reconnecting')
  const [device, otherDevice] = useStore(client.store, (state) => state.unavailableDevices)
  if (!isReconnecting && !device) return null
  return (
    <View role="alert" aria-live="polite" style={styles.banners}>
      {isReconnecting && <Banner message={t('calls.reconnecting')} icon={RefreshCw} />}
      {device && (
        <Banner
          message={t(`calls.unavailable.${otherDevice ? 'both' : device}`)}
          icon={Settings}
          onPress={openSettings}
        />
      )}
    </View>
  )
}

function CallContent({ active, joinedCall }: { active: ActiveCall; joinedCall: Call }) {
  const { client, newNoteId } = active
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()
  const call = useCall(joinedCall)
  return (
    <Screen header={<CallHeader client={client} call={call} />} hasOfflineBanner={false}>
      <CallBanners client={client} />
      <ParticipantGrid client={client} />
      <View style={{ paddingBottom: bottom }}>
        <CallControls
          client={client}
          onOpenNotes={() => navigation.navigate('NoteEditor', getNoteParams(call, newNoteId))}
        />
      </View>
    </Screen>
  )
}

function recordFocus(): () => void {
  useCallStore.setState({ isScreenFocused: true })
  return () => useCallStore.setState({ isScreenFocused: false })
}

export function CallScreen({ navigation, route }: ScreenProps<'Call'>) {
  const active = useCallStore((state) => state.active)
  const isFocused = useIsFocused()
  const hasCall = active?.call !== undefined
  useFocusEffect(recordFocus)

  // Removes this route alone, so that a note that is open above it stays open.
  useEffect(() => {
    if (hasCall) return
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key)
      return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } }
    })
  }, [hasCall, navigation, route.key])

  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {active?.call ? (
        <CallContent active={active} joinedCall={active.call} />
      ) : (
        <Screen hasOfflineBanner={false}>{null}</Screen>
      )}
    </ThemeContext>
  )
}

const styles = StyleSheet.create({ banners: { marginBottom: spacing.xs } })
