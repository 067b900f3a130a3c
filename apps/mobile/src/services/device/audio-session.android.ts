import { PermissionsAndroid, Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'
import InCallManager from 'react-native-incall-manager'
import { t } from '../../i18n'
import type { AudioSession } from '../calls/types'
import { audioRouting } from './audio-routing'

/** From this API level, Android lists Bluetooth headsets only with a runtime permission. */
const BLUETOOTH_PERMISSION_API_LEVEL = 31

/** In ascending priority. `chooseAudioRoute` ignores a route that is not connected. */
const HEADSET_ROUTES = ['WIRED_HEADSET', 'BLUETOOTH']

/** The service has no work of its own. It runs until `BackgroundService.stop`. */
const waitForever = () => new Promise<void>(() => undefined)

export const audioSession: AudioSession = {
  ...audioRouting,

  async start(mode) {
    if (Number(Platform.Version) >= BLUETOOTH_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT')
    }
    await audioRouting.start(mode)
  },

  /** Turning the speaker off selects the earpiece, even while a headset is connected. */
  setSpeakerOn(isOn) {
    audioRouting.setSpeakerOn(isOn)
    if (isOn) return
    for (const route of HEADSET_ROUTES) void InCallManager.chooseAudioRoute(route)
  },

  enableBackgroundAudio: () =>
    BackgroundService.start(waitForever, {
      taskName: 'call',
      taskTitle: t('calls.service.title'),
      taskDesc: t('calls.service.message'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    }),

  async stop() {
    await audioRouting.stop()
    if (BackgroundService.isRunning()) await BackgroundService.stop()
  },
}
