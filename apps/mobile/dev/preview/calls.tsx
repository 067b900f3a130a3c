// The browser's WebRTC, for the same call client that runs on a phone.
import { useEffect, useRef } from 'react'
import type { CallServices, CallVideoProps, MediaPlatform } from '../../src/services/calls/types'
import { WebRtcCallClient } from '../../src/services/calls/webrtc-call-client'
import { showToast } from '../../src/stores/overlays'

const mediaPlatform: MediaPlatform = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  async captureTrack(constraints) {
    const stream = await navigator.mediaDevices.getUserMedia(constraints)
    return stream.getTracks()[0] as MediaStreamTrack
  },
  releaseTrack: (track) => track.stop(),
  videoConstraints: { width: 320, height: 240, frameRate: 15 },
  playAudio(track) {
    const audio = Object.assign(new Audio(), { autoplay: true })
    audio.srcObject = new MediaStream([track])
    return () => {
      audio.srcObject = null
    }
  },
}

function VideoView({ track, isMirrored }: CallVideoProps) {
  const videoRef = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track])
  }, [track])
  const transform = isMirrored ? 'scaleX(-1)' : undefined
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  )
}

export const calls: CallServices = {
  createClient: (signalling) => new WebRtcCallClient(mediaPlatform, signalling),
  VideoView,
  openSettings: () =>
    showToast({ message: 'Allow the device in the browser’s site settings.', tone: 'warning' }),
}
