import type { AxiosAdapter } from 'axios'
import type { ComponentType } from 'react'
import type { CallServices } from './calls/types'
import type { FileService, VideoPlayerProps } from './files'
import type { IncomingLinks, ShareText } from './links'
import type { NotificationService } from './notifications'

export type SecretStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type NetworkMonitor = {
  /** Reports whether the device has a network, not whether the server answers. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export type SocketFactory = (url: string) => WebSocket

export type DateTimePickerProps = {
  title: string
  mode: 'date' | 'time'
  isOpen: boolean
  value: Date
  /** Receives `value` with its date or its time replaced. */
  onConfirm(value: Date): void
  onClose(): void
}

/** What differs by environment. Each entry point passes its own set to `<App>`. */
export type Services = {
  /** The server to offer before the user has chosen one. May be empty. */
  defaultServerUrl: string
  deviceName: string
  httpAdapter: AxiosAdapter
  createSocket: SocketFactory
  secretStorage: SecretStorage
  network: NetworkMonitor
  incomingLinks: IncomingLinks
  shareText: ShareText
  files: FileService
  VideoPlayer: ComponentType<VideoPlayerProps>
  notifications: NotificationService
  calls: CallServices
  DateTimePicker: ComponentType<DateTimePickerProps>
}
