import type { ComponentType } from 'react'
import type { StoreApi } from 'zustand'
import type { Schemas } from '../../lib/api'

export type CallMode = Schemas['CallMode']
export type DeviceKind = 'audio' | 'video'
export type PeerStatus = 'connecting' | 'connected' | 'failed'

export type CallParticipant = Schemas['Participant'] & {
  isSelf: boolean
  peerStatus: PeerStatus
  videoTrack?: MediaStreamTrack
}

export type DeviceState = {
  isMuted: boolean
  isCameraEnabled: boolean
  isFrontCamera: boolean
  isSpeakerOn: boolean
  /** Devices that could not be opened, which is usually a denied permission. */
  unavailableDevices: DeviceKind[]
}

export type CallState = DeviceState & {
  status: 'joining' | 'connected' | 'reconnecting' | 'ended'
  /** The error code, if the call ended for another reason than `leaveCall`. */
  errorCode?: string
  /** In the order of joining, the user included. */
  participants: CallParticipant[]
}

export type JoinOptions = {
  mode: CallMode
  /** Called once the devices are open, so that nobody is rung during a permission prompt. */
  getCallId(): Promise<string>
}

/** One participation in one call. It reports every outcome, failures too, through `store`. */
export interface CallClient {
  readonly store: StoreApi<CallState>
  joinCall(options: JoinOptions): void
  /** Releases the camera and the microphone. */
  leaveCall(): void
  setMicrophoneMuted(isMuted: boolean): void
  setCameraEnabled(isEnabled: boolean): void
  switchCamera(): void
  setSpeakerOn(isOn: boolean): void
  /** Receives video from these participants only. At most 9. */
  subscribeToVideo(participantIds: string[]): void
  getParticipants(): CallParticipant[]
}

/** The app's WebSocket. */
export type Signalling = {
  isReady(): boolean
  sendFrame(frame: Schemas['ClientFrame']): void
  subscribeToFrames(listener: (frame: Schemas['ServerFrame']) => void): () => void
  subscribeToReadiness(listener: (isReady: boolean) => void): () => void
}

export type AudioSession = {
  start(mode: CallMode): Promise<void>
  /** Called once the microphone permission is granted. */
  enableBackgroundAudio?(): Promise<void>
  setSpeakerOn(isOn: boolean): void
  stop(): Promise<void>
}

/** The WebRTC and audio routing of one environment. */
export type MediaPlatform = {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection
  captureTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack>
  releaseTrack(track: MediaStreamTrack): void
  videoConstraints: MediaTrackConstraints
  /** Returns the function that stops it. Omitted where received audio plays by itself. */
  playAudio?(track: MediaStreamTrack): () => void
  /** Omitted where the environment routes audio by itself. */
  audioSession?: AudioSession
}

/** The view fills its parent. */
export type CallVideoProps = { track: MediaStreamTrack; isMirrored: boolean }

export type CallServices = {
  createClient(signalling: Signalling): CallClient
  VideoView: ComponentType<CallVideoProps>
  /** Opens the system's page of the app's permissions. */
  openSettings(): void
}
