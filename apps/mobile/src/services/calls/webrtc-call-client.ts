import { createStore, type StoreApi } from 'zustand'
import { ApiError, type Schemas } from '../../lib/api'
import { LocalMedia } from './local-media'
import { Peer } from './peer'
import { watchSpeaking } from './speech-detector'
import type {
  CallClient,
  CallParticipant,
  CallState,
  JoinOptions,
  MediaPlatform,
  Signalling,
} from './types'

const JOIN_TIMEOUT_MS = 15_000
const RECONNECT_TIMEOUT_MS = 60_000
const REJOIN_DELAY_MS = 1_000
/** After any other `call.error`, joining again can succeed. */
const FINAL_ERROR_CODES = ['not_found', 'call_ended', 'joined_elsewhere']

type Timer = ReturnType<typeof setTimeout> | undefined

/** Holds the peer connections that the server names, and does not know their topology. */
export class WebRtcCallClient implements CallClient {
  readonly store: StoreApi<CallState>

  private readonly media: LocalMedia
  private readonly peers = new Map<string, Peer>()
  private stopFunctions: (() => void)[] = []
  private callId: string | undefined
  /** Set from `call.joined` until the connection is lost. */
  private joinResult: Schemas['JoinResult'] | undefined
  private participants: Schemas['Participant'][] = []
  private videoParticipantIds: string[] = []
  private isSpeaking = false
  private deadlineTimer: Timer
  private rejoinTimer: Timer

  constructor(
    private readonly platform: MediaPlatform,
    private readonly signalling: Signalling,
  ) {
    this.media = new LocalMedia(platform, () => this.handleLocalChange())
    this.store = createStore(() => ({ ...this.media.state, status: 'joining', participants: [] }))
  }

  joinCall(options: JoinOptions): void {
    this.startJoining(options).catch((error) =>
      this.endCall(error instanceof ApiError ? error.code : 'unexpected'),
    )
  }

  leaveCall(): void {
    this.endCall()
  }

  setMicrophoneMuted(isMuted: boolean): void {
    void this.media.setMuted(isMuted)
  }

  setCameraEnabled(isEnabled: boolean): void {
    void this.media.setCameraEnabled(isEnabled)
  }

  switchCamera(): void {
    void this.media.switchCamera()
  }

  setSpeakerOn(isOn: boolean): void {
    void this.media.setSpeakerOn(isOn)
  }

  subscribeToVideo(participantIds: string[]): void {
    this.videoParticipantIds = participantIds
    if (this.joinResult) {
      this.signalling.sendFrame({ type: 'call.subscribe_video', data: { participantIds } })
    }
  }

  getParticipants(): CallParticipant[] {
    return this.store.getState().participants
  }

  private hasStatus(status: CallState['status']): boolean {
    return this.store.getState().status === status
  }

  private async startJoining({ mode, getCallId }: JoinOptions): Promise<void> {
    await this.media.start(mode)
    if (this.hasStatus('ended')) return
    this.setDeadline(JOIN_TIMEOUT_MS)
    const callId = await getCallId()
    if (this.hasStatus('ended')) return
    this.callId = callId
    this.stopFunctions = [
      this.signalling.subscribeToFrames((frame) => this.handleFrame(frame)),
      this.signalling.subscribeToReadiness((isReady) =>
        isReady ? this.sendJoin() : this.handleConnectionLoss(),
      ),
      watchSpeaking(
        () => this.measureAudioLevel(),
        (isSpeaking) => {
          this.isSpeaking = isSpeaking
          this.handleLocalChange()
        },
      ),
    ]
    this.sendJoin()
  }

  private setDeadline(timeoutMs: number): void {
    this.deadlineTimer = setTimeout(() => this.endCall('call_timeout'), timeoutMs)
  }

  private sendJoin(): void {
    clearTimeout(this.rejoinTimer)
    if (!this.callId || !this.signalling.isReady()) return
    const data = { callId: this.callId, ...this.getMediaState() }
    this.signalling.sendFrame({ type: 'call.join', data })
  }

  private handleFrame(frame: Schemas['ServerFrame']): void {
    if (frame.type === 'call.joined' && frame.data.callId === this.callId) {
      this.handleJoined(frame.data)
    } else if (frame.type === 'call.error' && frame.data.callId === this.callId) {
      this.handleError(frame.data.code)
    } else if (this.joinResult) {
      this.handleSessionFrame(frame, this.joinResult)
    }
  }

  private handleSessionFrame(
    { type, data }: Schemas['ServerFrame'],
    { iceServers }: Schemas['JoinResult'],
  ): void {
    switch (type) {
      case 'call.participants':
        this.participants = data.participants
        this.publishState()
        break
      case 'call.state':
        this.participants = this.participants.map((participant) =>
          participant.id === data.id ? { ...participant, ...data } : participant,
        )
        this.publishState()
        break
      case 'call.peer_open':
        this.openPeer(data, iceServers)
        break
      case 'call.peer_close':
        this.closePeer(data.peerId)
        break
      case 'call.description':
        this.peers.get(data.peerId)?.acceptDescription(data)
        break
      case 'call.candidate':
        this.peers.get(data.peerId)?.acceptCandidate(data)
        break
      case 'call.send_video':
        this.peers.get(data.peerId)?.setVideoRequested(data.isVideoRequested)
        break
    }
  }

  private handleJoined(result: Schemas['JoinResult']): void {
    clearTimeout(this.deadlineTimer)
    this.resetSession()
    this.joinResult = result
    this.store.setState({ status: 'connected' })
    // Both can have changed since `call.join` was sent.
    this.sendMediaState()
    if (this.videoParticipantIds.length > 0) this.subscribeToVideo(this.videoParticipantIds)
  }

  private handleError(code: string): void {
    if (this.hasStatus('joining') || FINAL_ERROR_CODES.includes(code)) {
      this.endCall(code)
      return
    }
    this.handleConnectionLoss()
    this.rejoinTimer = setTimeout(() => this.sendJoin(), REJOIN_DELAY_MS)
  }

  /** Media stops with the socket, since the server can no longer revoke access to it. */
  private handleConnectionLoss(): void {
    if (!this.hasStatus('connected')) return
    this.resetSession()
    this.setDeadline(RECONNECT_TIMEOUT_MS)
    const participants = this.getParticipants().map((participant) =>
      participant.isSelf ? participant : { ...participant, videoTrack: undefined },
    )
    this.store.setState({
      status: 'reconnecting',
      participants: participants.map((participant) => ({ ...participant, isSpeaking: false })),
    })
  }

  private endCall(errorCode?: string): void {
    if (this.hasStatus('ended')) return
    clearTimeout(this.deadlineTimer)
    clearTimeout(this.rejoinTimer)
    for (const stop of this.stopFunctions) stop()
    if (this.callId) this.signalling.sendFrame({ type: 'call.leave' })
    this.resetSession()
    this.media.release()
    this.store.setState({ status: 'ended', errorCode, participants: [] })
  }

  private resetSession(): void {
    this.joinResult = undefined
    for (const peerId of [...this.peers.keys()]) this.closePeer(peerId)
  }

  private openPeer(options: Schemas['PeerOptions'], iceServers: RTCIceServer[]): void {
    this.closePeer(options.peerId)
    const peer = new Peer(options, {
      platform: this.platform,
      iceServers,
      localTracks: this.media.tracks,
      sendFrame: this.signalling.sendFrame,
      onChange: () => this.publishState(),
    })
    this.peers.set(options.peerId, peer)
  }

  private closePeer(peerId: string): void {
    this.peers.get(peerId)?.close()
    this.peers.delete(peerId)
  }

  private async measureAudioLevel(): Promise<number> {
    if (this.media.state.isMuted) return 0
    for (const peer of this.peers.values()) {
      const audioLevel = await peer.measureAudioLevel()
      if (audioLevel !== undefined) return audioLevel
    }
    return 0
  }

  private getMediaState() {
    const { isMuted, isCameraEnabled } = this.media.state
    return { isMuted, isCameraEnabled, isSpeaking: this.isSpeaking && !isMuted }
  }

  private sendMediaState(): void {
    if (!this.joinResult) return
    this.signalling.sendFrame({ type: 'call.state', data: this.getMediaState() })
  }

  private handleLocalChange(): void {
    for (const peer of this.peers.values()) peer.updateLocalTracks()
    this.sendMediaState()
    this.store.setState(this.media.state)
    this.publishState()
  }

  private publishState(): void {
    const ownFields = { ...this.getMediaState(), videoTrack: this.media.tracks.video }
    const participants = this.joinResult ? this.listJoinedParticipants() : this.getParticipants()
    this.store.setState({
      participants: participants.map((participant) =>
        participant.isSelf ? { ...participant, ...ownFields } : participant,
      ),
    })
  }

  private listJoinedParticipants(): CallParticipant[] {
    const sources = [...this.peers.values()].flatMap((peer) =>
      peer.listRemoteTracks().map((source) => ({ ...source, peer })),
    )
    return this.participants.map((participant) => {
      const isSelf = participant.id === this.joinResult?.participantId
      const ownSources = sources.filter(({ participantId }) => participantId === participant.id)
      const peerStatus = isSelf ? 'connected' : (ownSources[0]?.peer.status ?? 'connecting')
      const videoTrack = ownSources.find(({ track }) => track.kind === 'video')?.track
      return { ...participant, isSelf, peerStatus, videoTrack }
    })
  }
}
