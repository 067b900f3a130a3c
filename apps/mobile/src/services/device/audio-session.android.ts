import { PermissionsAndroid, Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'
import { t } from '../../i18n'
import type { AudioSession } from '../calls/types'
import { audioRouting } from './audio-routing'

/** From this API level, Android lists Bluetooth headsets only with a runtime permission. */
const BLUETOOTH_PERMISSION_API_LEVEL = 31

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
