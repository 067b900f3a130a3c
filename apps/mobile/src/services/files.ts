export type FileSource = 'library' | 'camera' | 'documents'

export type LocalFile = { uri: string; name: string; mimeType: string; sizeBytes: number }

export type PickOptions = { maxCount?: number; isImageOnly?: boolean }

export type RemoteSource = { uri: string; headers: Record<string, string> }

export type TransferOptions = { signal?: AbortSignal; onProgress?(fraction: number): void }

export class PermissionDeniedError extends Error {}

export type FileService = {
  /** Resolves to no file if the user cancels. Rejects with `PermissionDeniedError`. */
  pickFiles(source: FileSource, options: PickOptions): Promise<LocalFile[]>
  /** Returns an upright copy without metadata, at most `maxWidth` pixels wide. */
  encodePhoto(file: LocalFile, format: 'jpeg' | 'png', maxWidth?: number): Promise<LocalFile>
  createPoster(video: LocalFile): Promise<LocalFile>
  /** PUTs the multipart field `file`. Rejects only if no response arrives. */
  uploadFile(
    file: LocalFile,
    target: RemoteSource,
    options: TransferOptions,
  ): Promise<{ status: number; body: string }>
  /** Resolves to the URI of the local copy. `name` must be a safe file name. */
  downloadFile(source: RemoteSource, name: string, options: TransferOptions): Promise<string>
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>
  deleteLocalFile(file: LocalFile): void
  /** Deletes every picked, encoded and downloaded copy. */
  eraseLocalFiles(): void
}

export type VideoPlayerProps = { source: RemoteSource; onError(): void }
