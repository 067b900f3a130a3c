import { getAdapter } from 'axios'
import { modelName } from 'expo-device'
import { Platform } from 'react-native'
import type { Services } from '../types'
import { calls } from './calls'
import { DateTimePicker } from './date-time-picker'
import { files } from './files'
import { incomingLinks, shareText } from './links'
import { network } from './network'
import { notifications } from './notifications'
import { secretStorage } from './secret-storage'
import { VideoPlayer } from './video-player'

export const deviceServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: modelName ?? Platform.OS,
  calls,
  httpAdapter: getAdapter('xhr'),
  createSocket: (url) => new WebSocket(url),
  secretStorage,
  network,
  incomingLinks,
  shareText,
  files,
  VideoPlayer,
  notifications,
  DateTimePicker,
}
