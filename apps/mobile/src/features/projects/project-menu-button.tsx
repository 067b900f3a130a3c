import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { showErrorToast, showMenu, showToast } from '../../stores/overlays'
import { type Project, updateProject } from './queries'

export function ProjectMenuButton({ project }: { project: Project }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  if (!project.canEdit && !project.canManage) return null

  function setArchived(archived: boolean) {
    const message = t(
      archived ? 'projects.archived.archivedToast' : 'projects.archived.restoredToast',
    )
    const action = { label: t('common.undo'), onPress: () => setArchived(!archived) }
    updateProject(project.id, { archived }).then(
      () => showToast({ message, action }),
      showErrorToast,
    )
  }

  function openMenu() {
    showMenu({
      title: project.name,
      actions: [
        project.canEdit && {
          label: t('projects.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ProjectForm', { project }),
          requiresConnection: true,
        },
        project.canManage && {
          label: t(project.archived ? 'projects.archived.restore' : 'projects.archived.archive'),
          icon: project.archived ? ArchiveRestore : Archive,
          onPress: () => setArchived(!project.archived),
          requiresConnection: true,
        },
        project.canManage && {
          label: t('projects.delete.title'),
          icon: Trash,
          onPress: () => navigation.navigate('DeleteProject', { project }),
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
}
