import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'
import InCallManager from 'react-native-incall-manager'
import { MediaStream, mediaDevices } from 'react-native-webrtc'
import { audioSession } from './audio-session'
import { calls, mediaPlatform } from './calls'

const mockCloseConnection = jest.fn()

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCPeerConnection: class {
    close() {
      mockCloseConnection()
    }
  },
  RTCView: 'RTCView',
}))
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(),
}))
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: () => true,
}))

it('releases the stream of a captured track but not the track', async () => {
  const track = { kind: 'audio' }
  const stream = { getTracks: () => [track], release: jest.fn() }
  mediaDevices.getUserMedia.mockResolvedValue(stream)
  expect(await mediaPlatform.captureTrack({ audio: true })).toBe(track)
  expect(stream.release).toHaveBeenCalledWith(false)
})

it('frees the native device of a track, which stop alone does not', () => {
  const track = { stop: jest.fn(), release: jest.fn() }
  mediaPlatform.releaseTrack(track)
  expect(track.release).toHaveBeenCalled()
})

function renderTrack(track) {
  const stream = { toURL: () => 'stream-url', release: jest.fn() }
  MediaStream.mockReturnValue(stream)
  render(<calls.VideoView track={track} isMirrored />)
  return stream
}

it('renders a track through its own stream', () => {
  renderTrack({})
  expect(screen.toJSON().props).toMatchObject({ streamURL: 'stream-url', mirror: true })
})

function expectReleaseBefore(stream, disposeTrack) {
  expect(stream.release.mock.calls).toEqual([[false]])
  const [releaseOrder] = stream.release.mock.invocationCallOrder
  expect(releaseOrder).toBeLessThan(disposeTrack.mock.invocationCallOrder[0])
}

it('releases the stream of a local track before the track', () => {
  const track = { stop: jest.fn(), release: jest.fn() }
  const stream = renderTrack(track)
  mediaPlatform.releaseTrack(track)
  screen.unmount()
  expectReleaseBefore(stream, track.release)
})

it('releases the stream of a remote track before its connection closes', () => {
  const track = {}
  const stream = renderTrack(track)
  const connection = mediaPlatform.createPeerConnection({})
  connection.getTransceivers = () => [{ receiver: { track } }]
  connection.close()
  screen.unmount()
  expectReleaseBefore(stream, mockCloseConnection)
})

it('returns to a headset on Android when the speaker is turned off', () => {
  audioSession.setSpeakerOn(false)
  expect(InCallManager.chooseAudioRoute.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? ['WIRED_HEADSET', 'BLUETOOTH'] : [],
  )
})

it('routes audio for the length of the call', async () => {
  await audioSession.start('audio')
  audioSession.setSpeakerOn(true)
  await audioSession.stop()
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' })
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true)
  expect(InCallManager.stop).toHaveBeenCalled()
})

it('runs a microphone service on Android alone', async () => {
  await audioSession.enableBackgroundAudio?.()
  const types = BackgroundService.start.mock.calls.map(
    ([, options]) => options.foregroundServiceType,
  )
  expect(types).toEqual(Platform.OS === 'android' ? [['microphone']] : [])
})
