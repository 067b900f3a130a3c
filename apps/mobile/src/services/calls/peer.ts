import type { Schemas } from '../../lib/api'
import type { LocalTracks } from './local-media'
import type { DeviceKind, MediaPlatform, PeerStatus, Signalling } from './types'

const DEVICE_KINDS: DeviceKind[] = ['audio', 'video']

type PeerContext = {
  platform: MediaPlatform
  iceServers: RTCIceServer[]
  localTracks: LocalTracks
  sendFrame: Signalling['sendFrame']
  onChange(): void
}

/** One peer connection: to another participant, or to a media server. */
export class Peer {
  private readonly connection: RTCPeerConnection
  private readonly senders: Partial<Record<DeviceKind, RTCRtpSender>> = {}
  private readonly stopAudioByTrack = new Map<MediaStreamTrack, (() => void) | undefined>()
  private participantIdsByMid: Record<string, string> = {}
  private pendingCandidates: RTCIceCandidateInit[] = []
  private isVideoRequested: boolean
  private hasFailed = false
  private isClosed = false
  private queue = Promise.resolve()

  constructor(
    private readonly options: Schemas['PeerOptions'],
    private readonly context: PeerContext,
  ) {
    const { iceServers, platform } = context
    this.isVideoRequested = options.isVideoRequested
    this.connection = platform.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' })
    this.connection.onicecandidate = ({ candidate }) => this.sendCandidate(candidate)
    this.connection.onconnectionstatechange = () => this.handleConnectionState()
    if (options.isOfferer) this.enqueueTask(() => this.sendFirstOffer())
  }

  get status(): PeerStatus {
    if (this.connection.connectionState === 'connected') return 'connected'
    return this.hasFailed ? 'failed' : 'connecting'
  }

  /** Matches transceivers by mid, because react-native-webrtc's `track` events are incomplete. */
  listRemoteTracks(): { participantId: string; track: MediaStreamTrack }[] {
    return this.connection.getTransceivers().flatMap(({ mid, receiver: { track } }) => {
      const participantId = mid !== null && this.participantIdsByMid[mid]
      return participantId && track ? [{ participantId, track }] : []
    })
  }

  acceptDescription({ type, sdp, participantIdsByMid }: Schemas['RemoteDescription']): void {
    this.enqueueTask(async () => {
      await this.connection.setRemoteDescription({ type, sdp })
      this.participantIdsByMid = participantIdsByMid
      if (type === 'offer') {
        await this.attachSenders()
        await this.sendDescription('answer', await this.connection.createAnswer())
      }
      await this.flushCandidates()
      if (this.isClosed) return
      this.playRemoteAudio()
      this.context.onChange()
    })
  }

  acceptCandidate({ candidate, sdpMid, sdpMLineIndex }: Schemas['IceCandidate']): void {
    this.pendingCandidates.push({ candidate, sdpMid, sdpMLineIndex })
    this.enqueueTask(() => this.flushCandidates())
  }

  setVideoRequested(isVideoRequested: boolean): void {
    this.isVideoRequested = isVideoRequested
    this.updateLocalTracks()
  }

  updateLocalTracks(): void {
    this.enqueueTask(() => this.replaceTracks())
  }

  /** From 0 to 1. Undefined if this peer sends no audio. */
  async measureAudioLevel(): Promise<number | undefined> {
    const report = await this.senders.audio?.getStats().catch(() => undefined)
    return [...(report?.values() ?? [])].find(({ type }) => type === 'media-source')?.audioLevel
  }

  close(): void {
    this.isClosed = true
    for (const stopAudio of this.stopAudioByTrack.values()) stopAudio?.()
    Object.assign(this.connection, { onicecandidate: null, onconnectionstatechange: null })
    this.connection.close()
  }

  /** A task that throws fails this peer alone, so that the rest of the call goes on. */
  private enqueueTask(runTask: () => Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.isClosed ? undefined : runTask()))
      .catch((error) => {
        if (this.isClosed) return
        console.warn(`Negotiation failed for peerId=${this.options.peerId}.`, error)
        this.hasFailed = true
        this.context.onChange()
      })
  }

  private handleConnectionState(): void {
    const { connectionState } = this.connection
    if (connectionState === 'connected') this.hasFailed = false
    if (connectionState === 'failed') {
      this.hasFailed = true
      if (this.options.isOfferer) this.enqueueTask(() => this.sendOffer({ iceRestart: true }))
    }
    this.context.onChange()
  }

  /** Always negotiates both kinds, so that turning the camera on needs no new offer. */
  private async sendFirstOffer(): Promise<void> {
    const { direction } = this.options
    for (const kind of DEVICE_KINDS) this.connection.addTransceiver(kind, { direction })
    await this.attachSenders()
    await this.sendOffer({})
  }

  private async sendOffer(options: RTCOfferOptions): Promise<void> {
    await this.sendDescription('offer', await this.connection.createOffer(options))
  }

  /** Sends before it applies, so that the description precedes its candidates. */
  private async sendDescription(type: 'offer' | 'answer', { sdp = '' }: RTCSessionDescriptionInit) {
    if (this.isClosed) return
    const data = { peerId: this.options.peerId, type, sdp }
    this.context.sendFrame({ type: 'call.description', data })
    await this.connection.setLocalDescription({ type, sdp })
  }

  private sendCandidate(iceCandidate: RTCIceCandidate | null): void {
    if (!iceCandidate?.candidate) return
    const { candidate, sdpMid, sdpMLineIndex } = iceCandidate
    const data = { peerId: this.options.peerId, candidate, sdpMid, sdpMLineIndex }
    this.context.sendFrame({ type: 'call.candidate', data })
  }

  private async flushCandidates(): Promise<void> {
    if (!this.connection.remoteDescription) return
    for (const candidate of this.pendingCandidates.splice(0)) {
      // A candidate from before an ICE restart is rejected, and the others still apply.
      await this.connection.addIceCandidate(candidate).catch(() => undefined)
    }
  }

  private async attachSenders(): Promise<void> {
    const { direction } = this.options
    if (direction === 'recvonly') return
    const transceivers = this.connection.getTransceivers()
    for (const kind of DEVICE_KINDS) {
      const transceiver = transceivers.find(({ receiver }) => receiver.track?.kind === kind)
      if (!transceiver) continue
      transceiver.direction = direction
      this.senders[kind] = transceiver.sender
    }
    await this.replaceTracks()
  }

  private async replaceTracks(): Promise<void> {
    for (const kind of DEVICE_KINDS) {
      const sender = this.senders[kind]
      const isSent = kind === 'audio' || this.isVideoRequested
      const track = (isSent && this.context.localTracks[kind]) || null
      if (sender && sender.track !== track) await sender.replaceTrack(track)
    }
  }

  private playRemoteAudio(): void {
    for (const { track } of this.listRemoteTracks()) {
      if (track.kind !== 'audio' || this.stopAudioByTrack.has(track)) continue
      this.stopAudioByTrack.set(track, this.context.platform.playAudio?.(track))
    }
  }
}
