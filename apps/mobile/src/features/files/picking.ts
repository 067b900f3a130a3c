import { openSettings } from 'expo-linking'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { t } from '../../i18n'
import {
  type FileService,
  type FileSource,
  type LocalFile,
  PermissionDeniedError,
  type PickOptions,
} from '../../services/files'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'

export const FILE_SOURCES = [
  { source: 'library', icon: Images, tone: 'primary' },
  { source: 'camera', icon: Camera, tone: 'info' },
  { source: 'documents', icon: FileText, tone: 'success' },
] as const

async function explainDeniedPermission(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('files.permission.title'),
    message: t('files.permission.message'),
    confirmLabel: t('files.permission.openSettings'),
  })
  if (isConfirmed) await openSettings()
}

/** Resolves to no file if the user cancels, or after telling them why picking failed. */
export async function pickFiles(
  service: FileService,
  source: FileSource,
  options: PickOptions = {},
): Promise<LocalFile[]> {
  try {
    const files = await service.pickFiles(source, options)
    // The document picker has no selection limit.
    const excessFiles = files.slice(options.maxCount ?? files.length)
    for (const file of excessFiles) service.deleteLocalFile(file)
    if (excessFiles.length > 0) {
      showToast({ message: t('files.leftOut', { count: excessFiles.length }), tone: 'warning' })
    }
    return files.slice(0, options.maxCount)
  } catch (error) {
    if (error instanceof PermissionDeniedError) await explainDeniedPermission()
    else showErrorToast({ code: 'pick_failed' })
    return []
  }
}
