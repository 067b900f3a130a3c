import { useTranslation } from 'react-i18next'
import { TypedConfirmationScreen } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useWorkspace } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { showToast } from '../../stores/overlays'
import { deleteWorkspace } from '../workspaces/queries'

export function DeleteWorkspaceScreen({ navigation }: ScreenProps<'DeleteWorkspace'>) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const { id, name } = useWorkspace()
  return (
    <TypedConfirmationScreen
      title={t('settings.delete.title')}
      warning={t('settings.delete.warning')}
      fieldLabel={t('workspaces.create.name')}
      expectedName={name}
      // The picker replaces this screen as soon as the workspace is gone.
      onConfirm={async (confirmationName) => {
        await deleteWorkspace(id, userId, confirmationName)
        showToast({ message: t('settings.delete.done', { name }) })
      }}
      onDone={() => navigation.popToTop()}
    />
  )
}
