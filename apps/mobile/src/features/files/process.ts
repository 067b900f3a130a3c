import type { Services } from '../../services/types'
import { abortDownloads } from './downloads'
import { abortUploads } from './uploads'

/** Transfers and local copies end with the session. Copies from the last launch are erased too. */
export function startFileTransfers({ services }: { services: Services }): () => void {
  services.files.eraseLocalFiles()
  return () => {
    abortUploads()
    abortDownloads()
    services.files.eraseLocalFiles()
  }
}
