import { t } from '../../i18n'
import { fieldConstraints, getAuthHeaders, type Schemas } from '../../lib/api'
import type { RemoteSource } from '../../services/files'
import { getServerUrl } from '../../stores/session'

export type Attachment = Schemas['Attachment']
export type FileItem = Schemas['FileResponse']

export const MAX_FILE_BYTES = 200 * 1024 * 1024

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_LOCAL_NAME_LENGTH = 60
const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes'] as const
const PLAYABLE_TYPES = ['video/mp4', 'video/quicktime', 'video/webm', 'video/3gpp']

/** `path` is relative to the server's address. */
export function getRemoteSource(path: string): RemoteSource {
  return { uri: getServerUrl() + path, headers: getAuthHeaders() }
}

/** An image without a thumbnail is one that the server could not decode. */
export function getMediaKind(file: Attachment): 'image' | 'video' | undefined {
  if (PLAYABLE_TYPES.includes(file.mimeType)) return 'video'
  return file.mimeType.startsWith('image/') && file.hasThumbnail ? 'image' : undefined
}

export function formatFileSize(sizeBytes: number): string {
  const exponent = Math.min(Math.floor(Math.log2(Math.max(sizeBytes, 1)) / 10), 2)
  const value = sizeBytes / 1024 ** exponent
  const size = Number(value.toFixed(value < 10 ? 1 : 0))
  return t(`files.sizes.${SIZE_UNITS[exponent] ?? 'bytes'}`, { size })
}

/** `extension` includes its dot, and is empty if `name` has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ''] = /^(.+)(\.\w{1,10})$/s.exec(name) ?? []
  return { stem, extension }
}

/** Shortens `name` to `maxLength` code points and keeps its extension. */
export function truncateFileName(
  name: string,
  maxLength: number = fieldConstraints.FileCreate.name.maxLength,
): string {
  const { stem, extension } = splitFileName(name.trim() || t('files.untitled'))
  const codePoints = Array.from(stem).slice(0, maxLength - extension.length)
  return codePoints.join('') + extension
}

/** A name without separators, URI syntax, control or direction characters, or a leading dot. */
export function getSafeFileName(name: string): string {
  const safeName = name.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069/\\:*?"<>|%#[\]^`{}]/gu, '_')
  return truncateFileName(safeName.replace(/^[.\s]+/, ''), MAX_LOCAL_NAME_LENGTH)
}
