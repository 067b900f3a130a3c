import type { CallMode, DeviceKind, DeviceState, MediaPlatform } from './types'

export type LocalTracks = Partial<Record<DeviceKind, MediaStreamTrack>>

/** Calls share the audio session, so one call's `stop` must precede the next call's `start`. */
const releasesByPlatform = new WeakMap<MediaPlatform, Promise<void>>()

/** The camera, microphone and speaker. Changes run in order, since one can wait for a prompt. */
export class LocalMedia {
  readonly tracks: LocalTracks = {}
  state: DeviceState = {
    isMuted: false,
    isCameraEnabled: false,
    isFrontCamera: true,
    isSpeakerOn: false,
    unavailableDevices: [],
  }

  private queue: Promise<void>
  private isReleased = false

  constructor(
    private readonly platform: MediaPlatform,
    private readonly onChange: () => void,
  ) {
    this.queue = releasesByPlatform.get(platform) ?? Promise.resolve()
  }

  async start(mode: CallMode): Promise<void> {
    const isVideo = mode === 'video'
    void this.enqueueChange(async () => {
      await this.platform.audioSession?.start(mode)
      return { isSpeakerOn: isVideo }
    })
    // Requested one by one: react-native-webrtc drops a denied device from a joint request.
    await this.setMuted(false)
    await this.setCameraEnabled(isVideo)
  }

  setMuted(isMuted: boolean): Promise<void> {
    return this.enqueueChange(async () => {
      if (!isMuted && !this.tracks.audio && (await this.captureTrack('audio'))) {
        await this.platform.audioSession?.enableBackgroundAudio?.().catch(console.warn)
      }
      const { audio } = this.tracks
      if (audio) audio.enabled = !isMuted
      return { isMuted: isMuted || !audio }
    })
  }

  setCameraEnabled(isEnabled: boolean): Promise<void> {
    return this.enqueueChange(async () => {
      if (!isEnabled) this.releaseTrack('video')
      else if (!this.tracks.video) await this.captureTrack('video')
      return { isCameraEnabled: this.tracks.video !== undefined }
    })
  }

  switchCamera(): Promise<void> {
    return this.enqueueChange(async () => {
      const isFrontCamera = !this.state.isFrontCamera
      await this.tracks.video?.applyConstraints(this.getVideoConstraints(isFrontCamera))
      return { isFrontCamera }
    })
  }

  setSpeakerOn(isSpeakerOn: boolean): Promise<void> {
    return this.enqueueChange(async () => {
      this.platform.audioSession?.setSpeakerOn(isSpeakerOn)
      return { isSpeakerOn }
    })
  }

  /** Releases the open devices at once, without waiting for a pending change. */
  release(): void {
    this.isReleased = true
    this.releaseTrack('audio')
    this.releaseTrack('video')
    this.queue = this.queue.then(() => this.platform.audioSession?.stop()).catch(console.warn)
    releasesByPlatform.set(this.platform, this.queue)
  }

  /** A change that fails leaves the state as it was. */
  private enqueueChange(applyChange: () => Promise<Partial<DeviceState>>): Promise<void> {
    this.queue = this.queue
      .then(async () => {
        if (this.isReleased) return
        const changes = await applyChange()
        this.state = { ...this.state, ...changes }
        this.onChange()
      })
      .catch(console.warn)
    return this.queue
  }

  private getVideoConstraints(isFrontCamera: boolean): MediaTrackConstraints {
    return { ...this.platform.videoConstraints, facingMode: isFrontCamera ? 'user' : 'environment' }
  }

  private async captureTrack(kind: DeviceKind): Promise<boolean> {
    const constraints = kind === 'audio' || this.getVideoConstraints(this.state.isFrontCamera)
    const track = await this.platform.captureTrack({ [kind]: constraints }).catch(() => undefined)
    const otherKinds = this.state.unavailableDevices.filter((other) => other !== kind)
    this.state = { ...this.state, unavailableDevices: track ? otherKinds : [...otherKinds, kind] }
    this.tracks[kind] = track
    if (this.isReleased) this.releaseTrack(kind)
    return this.tracks[kind] !== undefined
  }

  private releaseTrack(kind: DeviceKind): void {
    const track = this.tracks[kind]
    if (track) this.platform.releaseTrack(track)
    this.tracks[kind] = undefined
  }
}
