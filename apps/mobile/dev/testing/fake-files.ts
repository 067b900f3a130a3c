import type { FileService, LocalFile } from '../../src/services/files'
import { defineBuilder } from './rows'

export const buildLocalFile = defineBuilder<LocalFile>(() => ({
  uri: 'file:///cache/picked',
  name: 'Price list.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
}))

/** A file service whose picker returns `pickedFiles`, and whose transfers succeed. */
export function createFakeFiles(pickedFiles: LocalFile[] = []): FileService {
  return {
    pickFiles: async () => pickedFiles,
    encodePhoto: async (file, format) => ({
      ...file,
      uri: 'file:///cache/encoded',
      mimeType: `image/${format}`,
    }),
    createPoster: async () => buildLocalFile({ name: 'poster.jpg', mimeType: 'image/jpeg' }),
    uploadFile: async () => ({ status: 200, body: '{}' }),
    downloadFile: async (_source, name) => `file:///cache/${name}`,
    shareFile: async () => undefined,
    deleteLocalFile: () => undefined,
    eraseLocalFiles: () => undefined,
  }
}
