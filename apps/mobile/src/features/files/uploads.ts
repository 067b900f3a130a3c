// Uploads continue while the user is on another screen. They do not outlast the app's process.
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Schemas } from '../../lib/api'
import type { FileService, LocalFile } from '../../services/files'
import { showErrorToast } from '../../stores/overlays'
import { type FileItem, MAX_FILE_BYTES, truncateFileName } from './file'
import { cacheUploadedFile, createFile, deleteFile } from './queries'
import { createFileError, preparePhoto, putFile } from './transfer'

export type UploadTarget = Pick<
  Schemas['FileCreate'],
  'workspaceId' | 'projectId' | 'channelId' | 'visibility'
>

export type Upload = {
  /** Also the id of the file's row, so that a retry creates no second one. */
  id: string
  target: UploadTarget
  file: LocalFile
  isPrepared: boolean
  controller: AbortController
  /** From 0 to 1. */
  progress: number
  error?: unknown
  /** Set when an attachment is ready to be sent. */
  result?: FileItem
}

const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }))

/** Photos are decoded one at a time, since each takes up to 200 MB of memory. */
let lastPreparation: Promise<unknown> = Promise.resolve()

/** The uploads to one channel or project, in the order of picking. */
export function useUploads(targetId: string): Upload[] {
  return useUploadStore(
    useShallow(({ uploads }) =>
      uploads.filter(({ target }) => (target.channelId ?? target.projectId) === targetId),
    ),
  )
}

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }))
}

export function removeUploads(ids: string[]): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => !ids.includes(id)),
  }))
}

async function prepareFile(service: FileService, upload: Upload): Promise<LocalFile> {
  if (upload.isPrepared) return upload.file
  const preparation = lastPreparation.then(() => preparePhoto(service, upload.file))
  lastPreparation = preparation.catch(() => undefined)
  const file = await preparation
  updateUpload(upload.id, { file, isPrepared: true })
  return file
}

/** A video whose poster cannot be made or stored is kept without one. */
async function attachPoster(service: FileService, video: LocalFile, row: FileItem) {
  try {
    const poster = await service.createPoster(video)
    return await putFile<FileItem>(service, `/files/${row.id}/thumbnail`, poster).finally(() =>
      service.deleteLocalFile(poster),
    )
  } catch {
    return row
  }
}

async function transferFile(service: FileService, upload: Upload): Promise<FileItem | undefined> {
  const { id, target } = upload
  const { signal } = upload.controller
  const file = await prepareFile(service, upload)
  if (signal.aborted) return undefined
  const { mimeType, sizeBytes } = file
  const name = truncateFileName(file.name)
  const { uploadUrl } = await createFile({ ...target, id, name, mimeType, sizeBytes })
  if (signal.aborted) return undefined
  const onProgress = (progress: number) => updateUpload(id, { progress })
  const row = await putFile<FileItem>(service, uploadUrl, file, { signal, onProgress })
  const result = mimeType.startsWith('video/') ? await attachPoster(service, file, row) : row
  service.deleteLocalFile(file)
  return result
}

/** Runs the first attempt, or a retry. */
export async function runUpload(service: FileService, upload: Upload): Promise<void> {
  updateUpload(upload.id, { error: undefined, progress: 0 })
  try {
    const result = await transferFile(service, upload)
    if (!result || upload.controller.signal.aborted) return
    if (upload.target.channelId) return updateUpload(upload.id, { result, progress: 1 })
    cacheUploadedFile(result)
    removeUploads([upload.id])
  } catch (error) {
    updateUpload(upload.id, { error })
  }
}

/** Refuses each file over the size limit before any request, and uploads the others. */
export function startUploads(service: FileService, target: UploadTarget, files: LocalFile[]): void {
  for (const file of files) {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      service.deleteLocalFile(file)
      showErrorToast(createFileError('file_too_large', `sizeBytes=${file.sizeBytes} is too large.`))
      continue
    }
    const controller = new AbortController()
    const upload = { id: randomUUID(), target, file, controller, isPrepared: false, progress: 0 }
    useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }))
    void runUpload(service, upload)
  }
}

export function cancelUpload(service: FileService, upload: Upload): void {
  upload.controller.abort()
  removeUploads([upload.id])
  service.deleteLocalFile(upload.file)
  // The row may not exist yet. One that this request misses is removed by the server's cleanup.
  deleteFile(upload.target.workspaceId, upload.id).catch(() => undefined)
}

export function abortUploads(): void {
  for (const { controller } of useUploadStore.getState().uploads) controller.abort()
  useUploadStore.setState({ uploads: [] })
}
