// The browser's file input, canvas, XMLHttpRequest and <video> in place of the phone's modules.
import axios from 'axios'
import { useEffect, useEffectEvent, useState } from 'react'
import type { FileService, LocalFile, VideoPlayerProps } from '../../src/services/files'

const blobsByUri = new Map<string, Blob>()

function storeBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob)
  blobsByUri.set(uri, blob)
  return { uri, name, mimeType: blob.type || 'application/octet-stream', sizeBytes: blob.size }
}

function getBlob({ uri }: LocalFile): Blob {
  const blob = blobsByUri.get(uri)
  if (!blob) throw new Error(`No local file has uri=${uri}.`)
  return blob
}

function deleteBlob(uri: string): void {
  URL.revokeObjectURL(uri)
  blobsByUri.delete(uri)
}

function encodeBitmap(bitmap: ImageBitmap, format: string): Promise<Blob> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0)
  return canvas.convertToBlob({ type: `image/${format}` })
}

export const browserFiles: FileService = {
  pickFiles: (source, { maxCount, isImageOnly }) =>
    new Promise((resolve) => {
      const mediaTypes = isImageOnly ? 'image/*' : 'image/*,video/*'
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: maxCount !== 1,
        accept: source === 'documents' ? '' : mediaTypes,
      })
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], (file) => storeBlob(file, file.name)))
      input.oncancel = () => resolve([])
      input.click()
    }),

  async encodePhoto(file, format, maxWidth) {
    const bitmap = await createImageBitmap(getBlob(file), { resizeWidth: maxWidth })
    return storeBlob(await encodeBitmap(bitmap, format), file.name)
  },

  async createPoster({ uri }) {
    const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.01 })
    await new Promise((onseeked, onerror) => Object.assign(video, { onseeked, onerror }))
    return storeBlob(await encodeBitmap(await createImageBitmap(video), 'jpeg'), 'poster.jpg')
  },

  async uploadFile(file, { uri, headers }, { signal, onProgress }) {
    const form = new FormData()
    form.append('file', getBlob(file), 'upload')
    const { status, data } = await axios.put(uri, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    })
    return { status, body: data }
  },

  async downloadFile({ uri, headers }, name, { signal, onProgress }) {
    const { data } = await axios.get(uri, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    })
    return storeBlob(data, name).uri
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click()
  },

  deleteLocalFile: ({ uri }) => deleteBlob(uri),

  eraseLocalFiles() {
    for (const uri of blobsByUri.keys()) deleteBlob(uri)
  },
}

/** A <video> cannot send the bearer token, so it plays a downloaded copy. */
export function BrowserVideoPlayer({ source, onError }: VideoPlayerProps) {
  const [uri, setUri] = useState<string>()
  const downloadVideo = useEffectEvent(() =>
    browserFiles.downloadFile(source, 'video', {}).then(setUri, onError),
  )
  useEffect(() => void downloadVideo(), [])
  return <video src={uri} controls autoPlay muted onError={onError} style={{ height: '100%' }} />
}
