import InCallManager from 'react-native-incall-manager'
import type { AudioSession } from '../calls/types'

/** The earpiece, the speaker, headsets and the proximity sensor, on both platforms. */
export const audioRouting = {
  start: async (mode) => InCallManager.start({ media: mode }),
  setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
  stop: async () => InCallManager.stop(),
} satisfies AudioSession
