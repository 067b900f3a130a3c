import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../lib/navigation'
import { useServices } from '../../services/context'
import { requestConfirmation, showErrorToast, showMenu, showToast } from '../../stores/overlays'
import { toggleDownload } from './downloads'
import { type Attachment, type FileItem, getMediaKind } from './file'
import { deleteFile, updateFile } from './queries'

export function useFileActions() {
  const { t } = useTranslation()
  const { files } = useServices()
  const navigation = useAppNavigation()

  /** Images and videos open in the viewer. Other types download and open the share sheet. */
  function openFile(file: Attachment): void {
    if (getMediaKind(file)) navigation.navigate('FileViewer', { file })
    else void toggleDownload(files, file)
  }

  async function toggleVisibility(file: FileItem) {
    const visibility = file.visibility === 'shared' ? 'staff_only' : 'shared'
    await updateFile(file.id, { visibility })
    showToast({ message: t(`common.visibility.${visibility}Hint`) })
  }

  async function confirmDeletion(file: FileItem, onDeleted?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: t('files.delete.title', { name: file.name }),
      message: t(file.messageId ? 'files.delete.attachmentMessage' : 'files.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteFile(file.workspaceId, file.id)
    onDeleted?.()
  }

  function showFileMenu(file: FileItem, onDeleted?: () => void): void {
    const isShared = file.visibility === 'shared'
    const actions = [
      { label: t('files.share'), icon: Share, onPress: () => toggleDownload(files, file) },
      file.canEdit && {
        label: t('files.rename.action'),
        icon: Pencil,
        onPress: () => navigation.navigate('FileRename', { file }),
      },
      file.canChangeVisibility && {
        label: t(isShared ? 'files.makeStaffOnly' : 'files.makeShared'),
        icon: isShared ? Lock : Users,
        onPress: () => toggleVisibility(file).catch(showErrorToast),
      },
      file.canDelete && {
        label: t('files.delete.action'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmDeletion(file, onDeleted).catch(showErrorToast),
      },
    ]
    showMenu({
      title: file.name,
      actions: actions.map((action) => action && { ...action, requiresConnection: true }),
    })
  }

  return { openFile, showFileMenu }
}
