import { render } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { createVideoPlayer, useVideoPlayer } from 'expo-video'
import { buildLocalFile } from '../../../dev/testing/fake-files'
import { PermissionDeniedError } from '../files'
import { files } from './files'
import { VideoPlayer } from './video-player'

jest.mock('expo-file-system', () => {
  class Entry {
    size = 7
    extension = '.pdf'
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/')
    }
    create() {}
    async move({ uri }) {
      this.uri = uri
    }
  }
  Entry.prototype.upload = jest.fn()
  Entry.downloadFileAsync = jest.fn(async (_url, destination) => destination)
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' }, UploadType: { MULTIPART: 1 } }
})
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'saved' }), release() {} }
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  }
})
jest.mock('expo-sharing', () => ({}))
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
  VideoView: () => null,
}))

const SOURCE = { uri: 'https://liaise.test/files/1', headers: { Authorization: 'Bearer token' } }

it('moves a picked document to a random name in the erasable directory', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', name: 'a"b.pdf' }] })
  expect(await files.pickFiles('documents', {})).toEqual([
    {
      uri: expect.stringMatching(/^cache\/files\/[\w-]{36}\.pdf$/),
      name: 'a"b.pdf',
      mimeType: 'application/octet-stream',
      sizeBytes: 7,
    },
  ])
})

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  await expect(files.pickFiles('camera', {})).rejects.toThrow(PermissionDeniedError)
  expect(launchCameraAsync).not.toHaveBeenCalled()
})

it('encodes a photo as JPEG', async () => {
  const photo = await files.encodePhoto(buildLocalFile({ mimeType: 'image/heic' }), 'jpeg')
  expect(photo.mimeType).toBe('image/jpeg')
})

it('uploads with PUT as the multipart field "file"', async () => {
  await files.uploadFile(buildLocalFile(), SOURCE, {})
  const expected = { httpMethod: 'PUT', uploadType: 1, fieldName: 'file', headers: SOURCE.headers }
  expect(File.prototype.upload).toHaveBeenCalledWith(SOURCE.uri, expect.objectContaining(expected))
})

it('downloads into the erasable directory', async () => {
  expect(await files.downloadFile(SOURCE, 'a.pdf', {})).toMatch(/^cache\/files\/.+\/a\.pdf$/)
})

it('takes a poster once the video has loaded, and releases the player', async () => {
  const player = {
    status: 'loading',
    addListener: jest.fn(() => ({ remove() {} })),
    generateThumbnailsAsync: jest.fn(async () => [{}]),
    release: jest.fn(),
  }
  createVideoPlayer.mockReturnValue(player)
  const poster = files.createPoster(buildLocalFile())
  await Promise.resolve()
  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled()
  player.addListener.mock.calls[0][1]({ status: 'readyToPlay' })
  expect(await poster).toMatchObject({ mimeType: 'image/jpeg' })
  expect(player.release).toHaveBeenCalled()
})

it('reports a playback error', () => {
  const addListener = jest.fn(() => ({ remove() {} }))
  const onError = jest.fn()
  useVideoPlayer.mockReturnValue({ addListener })
  render(<VideoPlayer source={SOURCE} onError={onError} />)
  addListener.mock.calls[0][1]({ status: 'error' })
  expect(onError).toHaveBeenCalled()
})
