import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'
import InCallManager from 'react-native-incall-manager'
import { MediaStream, mediaDevices } from 'react-native-webrtc'
import { audioSession } from './audio-session'
import { calls, mediaPlatform } from './calls'

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCView: 'RTCView',
}))
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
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

it('renders a track through its own stream, and releases that on unmount', () => {
  const stream = { toURL: () => 'stream-url', release: jest.fn() }
  MediaStream.mockReturnValue(stream)
  render(<calls.VideoView track={{}} isMirrored />)
  expect(screen.toJSON().props).toMatchObject({ streamURL: 'stream-url', mirror: true })
  screen.unmount()
  expect(stream.release).toHaveBeenCalledWith(false)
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
