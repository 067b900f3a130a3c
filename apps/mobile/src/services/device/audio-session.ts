// iOS. The `audio` background mode in app.json keeps the call going in the background.
import type { AudioSession } from '../calls/types'
import { audioRouting } from './audio-routing'

export const audioSession: AudioSession = audioRouting
