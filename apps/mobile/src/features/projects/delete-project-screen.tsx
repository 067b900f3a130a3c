import { useTranslation } from 'react-i18next'
import { TypedConfirmationScreen } from '../../components'
import type { ScreenProps } from '../../lib/navigation'
import { showToast } from '../../stores/overlays'
import { deleteProject } from './queries'

export function DeleteProjectScreen({ route, navigation }: ScreenProps<'DeleteProject'>) {
  const { project } = route.params
  const { t } = useTranslation()
  return (
    <TypedConfirmationScreen
      title={t('projects.delete.title')}
      warning={t('projects.delete.warning')}
      fieldLabel={t('projects.delete.field')}
      expectedName={project.name}
      onConfirm={(confirmationName) => deleteProject(project, confirmationName)}
      onDone={() => {
        // Leaves this screen and the project's.
        navigation.pop(2)
        showToast({ message: t('projects.delete.done') })
      }}
    />
  )
}
