import { ApiError } from '../../lib/api'
import type { FileService, LocalFile, TransferOptions } from '../../services/files'
import { getRemoteSource, splitFileName } from './file'

const PHOTO_TYPE_PATTERN = /^image\/(jpeg|jpg|png|heic|heif|webp|avif|dng|x-adobe-dng)/

export function createFileError(code: string, message: string): ApiError {
  return new ApiError(undefined, { code, message })
}

function parseErrorResponse(status: number, body: string): ApiError {
  const details = { code: 'upload_interrupted', message: `Upload answered status=${status}.` }
  try {
    return new ApiError(status, { ...details, ...JSON.parse(body) })
  } catch {
    // A proxy answers with HTML, for example when its own size limit is lower than the server's.
    return new ApiError(status, status === 413 ? { ...details, code: 'body_too_large' } : details)
  }
}

/** Uploads `file` to the server-relative `path`, and returns the response's JSON. */
export async function putFile<Body>(
  service: FileService,
  path: string,
  file: LocalFile,
  options: TransferOptions = {},
): Promise<Body> {
  const { status, body } = await service
    .uploadFile(file, getRemoteSource(path), options)
    .catch(() => {
      throw createFileError('upload_interrupted', `PUT path=${path} got no response.`)
    })
  if (status !== 200) throw parseErrorResponse(status, body)
  return JSON.parse(body)
}

/** Re-encodes a photo, which converts HEIC and drops its GPS position. Deletes the original. */
export async function preparePhoto(
  service: FileService,
  file: LocalFile,
  maxWidth?: number,
): Promise<LocalFile> {
  if (!PHOTO_TYPE_PATTERN.test(file.mimeType)) return file
  const format = file.mimeType === 'image/png' ? 'png' : 'jpeg'
  const photo = await service.encodePhoto(file, format, maxWidth).catch(() => {
    throw createFileError('invalid_image', `mimeType=${file.mimeType} could not be decoded.`)
  })
  service.deleteLocalFile(file)
  const name = `${splitFileName(file.name).stem}.${format === 'png' ? 'png' : 'jpg'}`
  return { ...photo, name }
}
