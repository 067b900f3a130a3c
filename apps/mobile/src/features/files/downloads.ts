import { create } from 'zustand'
import type { FileService } from '../../services/files'
import { showErrorToast } from '../../stores/overlays'
import { type Attachment, getRemoteSource, getSafeFileName } from './file'

type Download = { controller: AbortController; progress: number }

/** Running downloads by file id. */
const useDownloadStore = create<Record<string, Download | undefined>>(() => ({}))

/** From 0 to 1, or undefined unless the file is being downloaded. */
export function useDownloadProgress(fileId: string): number | undefined {
  return useDownloadStore((downloads) => downloads[fileId]?.progress)
}

/** Downloads a file and opens the share sheet. A second call cancels the download. */
export async function toggleDownload(service: FileService, file: Attachment): Promise<void> {
  const running = useDownloadStore.getState()[file.id]
  if (running) return running.controller.abort()

  const controller = new AbortController()
  const { signal } = controller
  let isFinished = false
  function onProgress(progress: number) {
    if (!isFinished) useDownloadStore.setState({ [file.id]: { controller, progress } })
  }

  const name = getSafeFileName(file.name)
  onProgress(0)
  try {
    const uri = await service
      .downloadFile(getRemoteSource(`/files/${file.id}`), name, { signal, onProgress })
      .finally(() => {
        isFinished = true
        useDownloadStore.setState({ [file.id]: undefined })
      })
    await service.shareFile({ uri, name, mimeType: file.mimeType })
  } catch {
    if (!signal.aborted) showErrorToast({ code: 'download_failed' })
  }
}

export function abortDownloads(): void {
  for (const download of Object.values(useDownloadStore.getState())) download?.controller.abort()
}
