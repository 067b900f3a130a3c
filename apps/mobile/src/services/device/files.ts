import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator'
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import { createVideoPlayer, type VideoPlayer } from 'expo-video'
import { type FileService, type LocalFile, PermissionDeniedError, type PickOptions } from '../files'

const JPEG_QUALITY = 0.85
const MAX_POSTER_SIDE = 800
const VIDEO_LOAD_TIMEOUT_MS = 5_000
const DEFAULT_MIME_TYPE = 'application/octet-stream'

const getRootDirectory = () => new Directory(Paths.cache, 'files')

function createDirectory(...names: string[]): Directory {
  const directory = new Directory(getRootDirectory(), ...names)
  directory.create({ intermediates: true, idempotent: true })
  return directory
}

/** Moves a library's temporary file to a random name, which is safe in a multipart header. */
async function storeFile(uri: string, name?: string | null, mimeType?: string): Promise<LocalFile> {
  const file = new File(uri)
  const description = { name: name ?? file.name, mimeType: mimeType || DEFAULT_MIME_TYPE }
  // The video player selects its demuxer by the extension.
  const extension = /^\.\w+$/.test(file.extension) ? file.extension : ''
  await file.move(new File(createDirectory(), randomUUID() + extension))
  return { ...description, uri: file.uri, sizeBytes: file.size }
}

async function pickDocuments({ maxCount }: PickOptions): Promise<LocalFile[]> {
  const assets = (await getDocumentAsync({ multiple: maxCount !== 1 })).assets ?? []
  return Promise.all(assets.map(({ uri, name, mimeType }) => storeFile(uri, name, mimeType)))
}

async function launchCamera(options: ImagePickerOptions) {
  const { granted } = await requestCameraPermissionsAsync()
  if (!granted) throw new PermissionDeniedError('The camera permission was denied.')
  return launchCameraAsync(options)
}

async function saveImage(image: ImageRef, format: 'jpeg' | 'png', name: string) {
  try {
    const { uri } = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    return await storeFile(uri, name, `image/${format}`)
  } finally {
    image.release()
  }
}

/** On iOS a player returns no thumbnail until its source has loaded. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, VIDEO_LOAD_TIMEOUT_MS)
    const subscription = player.addListener('statusChange', checkStatus)
    checkStatus(player)

    function checkStatus({ status }: Pick<VideoPlayer, 'status'>) {
      if (status === 'readyToPlay' || status === 'error') stopWaiting()
    }

    function stopWaiting() {
      clearTimeout(timer)
      subscription.remove()
      resolve()
    }
  })
}

export const files: FileService = {
  async pickFiles(source, options) {
    if (source === 'documents') return pickDocuments(options)
    const mediaTypes: ImagePickerOptions['mediaTypes'] = options.isImageOnly
      ? ['images']
      : ['images', 'videos']
    // The system's photo picker runs in its own process and needs no permission.
    const { assets } = await (source === 'camera'
      ? launchCamera({ mediaTypes })
      : launchImageLibraryAsync({
          mediaTypes,
          allowsMultipleSelection: options.maxCount !== 1,
          selectionLimit: options.maxCount ?? 0,
          orderedSelection: true,
          shouldDownloadFromNetwork: true,
        }))
    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType }) => storeFile(uri, fileName, mimeType)),
    )
  },

  async encodePhoto(file, format, maxWidth) {
    const context = ImageManipulator.manipulate(file.uri)
    try {
      if (maxWidth) context.resize({ width: maxWidth })
      return await saveImage(await context.renderAsync(), format, file.name)
    } finally {
      context.release()
    }
  },

  async createPoster(video) {
    const player = createVideoPlayer(video.uri)
    try {
      await waitUntilLoaded(player)
      const [frame] = await player.generateThumbnailsAsync([0], {
        maxWidth: MAX_POSTER_SIDE,
        maxHeight: MAX_POSTER_SIDE,
      })
      if (!frame) throw new Error(`The video at uri=${video.uri} has no frame.`)
      const image = await ImageManipulator.manipulate(frame).renderAsync()
      return await saveImage(image, 'jpeg', 'poster.jpg')
    } finally {
      player.release()
    }
  },

  uploadFile: (file, { uri, headers }, { signal, onProgress }) =>
    new File(file.uri).upload(uri, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    }),

  async downloadFile({ uri, headers }, name, { signal, onProgress }) {
    const destination = new File(createDirectory(randomUUID()), name)
    const file = await File.downloadFileAsync(uri, destination, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    })
    return file.uri
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  deleteLocalFile({ uri }) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },

  eraseLocalFiles() {
    const directory = getRootDirectory()
    if (directory.exists) directory.delete()
  },
}
