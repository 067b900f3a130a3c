import { useEffect, useState } from 'react'
import { Linking, StyleSheet } from 'react-native'
import {
  mediaDevices,
  RTCPeerConnection as NativePeerConnection,
  MediaStream as NativeStream,
  type MediaStreamTrack as NativeTrack,
  RTCView,
} from 'react-native-webrtc'
import type { CallServices, CallVideoProps, MediaPlatform } from '../calls/types'
import { WebRtcCallClient } from '../calls/webrtc-call-client'
import { audioSession } from './audio-session'

// react-native-webrtc implements the part of the W3C API that the client uses, under its own types.
type NativeConfiguration = ConstructorParameters<typeof NativePeerConnection>[0]
type NativeConstraints = Parameters<typeof mediaDevices.getUserMedia>[0]
const getNativeTrack = (track: MediaStreamTrack) => track as unknown as NativeTrack

/** RTCView renders a stream, so each rendered track has one. */
const streamsByTrack = new WeakMap<NativeTrack, NativeStream>()

function getStreamUrl(track: NativeTrack): string {
  const stream = streamsByTrack.get(track) ?? new NativeStream([track])
  streamsByTrack.set(track, stream)
  return stream.toURL()
}

/** Must precede the disposal of `track`: Android throws on releasing a stream of a disposed one. */
function releaseStream(track: NativeTrack): void {
  streamsByTrack.get(track)?.release(false)
  streamsByTrack.delete(track)
}

class PeerConnection extends NativePeerConnection {
  override close(): void {
    for (const { receiver } of this.getTransceivers()) {
      if (receiver.track) releaseStream(receiver.track)
    }
    super.close()
  }
}

export const mediaPlatform: MediaPlatform = {
  createPeerConnection: (configuration) =>
    new PeerConnection(configuration as NativeConfiguration) as unknown as RTCPeerConnection,

  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints as NativeConstraints)
    const [track] = stream.getTracks()
    stream.release(false)
    if (!track) throw new Error(`No track matches constraints=${JSON.stringify(constraints)}.`)
    return track as unknown as MediaStreamTrack
  },

  releaseTrack(track) {
    releaseStream(getNativeTrack(track))
    track.stop()
    getNativeTrack(track).release()
  },

  // The default is 720p at 30 frames a second, and a mesh encodes once for each peer.
  videoConstraints: { width: 640, height: 480, frameRate: 20 },
  audioSession,
}

function VideoView({ track, isMirrored }: CallVideoProps) {
  const [streamUrl, setStreamUrl] = useState<string>()
  useEffect(() => setStreamUrl(getStreamUrl(getNativeTrack(track))), [track])
  return (
    <RTCView
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  )
}

export const calls: CallServices = {
  createClient: (signalling) => new WebRtcCallClient(mediaPlatform, signalling),
  VideoView,
  openSettings: () => void Linking.openSettings(),
}
