import AsyncStorage from '@react-native-async-storage/async-storage'
import { getAdapter } from 'axios'
import type { NetworkMonitor, Services } from '../../src/services/types'
import { calls } from './calls'
import { BrowserDateTimePicker } from './date-time-picker'
import { BrowserVideoPlayer, browserFiles } from './files'
import { incomingLinks, shareText } from './links'
import './styles'
import { previewNotifications } from './notifications'

const DEV_SERVER_PORT = 8000

const network: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine)
    const controller = new AbortController()
    window.addEventListener('online', reportState, controller)
    window.addEventListener('offline', reportState, controller)
    reportState()
    return () => controller.abort()
  },
}

export const previewServices: Services = {
  defaultServerUrl:
    new URLSearchParams(location.search).get('server') ??
    `http://${location.hostname}:${DEV_SERVER_PORT}`,
  deviceName: 'Browser preview',
  calls,
  httpAdapter: getAdapter('xhr'),
  createSocket: (url) => new WebSocket(url),
  secretStorage: AsyncStorage,
  network,
  incomingLinks,
  shareText,
  files: browserFiles,
  VideoPlayer: BrowserVideoPlayer,
  notifications: previewNotifications,
  DateTimePicker: BrowserDateTimePicker,
}
