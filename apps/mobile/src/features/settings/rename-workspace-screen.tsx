import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import { fieldConstraints } from '../../lib/api'
import { workspaceWriter } from '../workspaces/queries'

export function RenameWorkspaceScreen() {
  const { t } = useTranslation()
  const { id, name } = useWorkspace()
  return (
    <NameFormScreen
      title={t('settings.rename')}
      label={t('workspaces.create.name')}
      initialName={name}
      constraints={fieldConstraints.WorkspaceUpdate.name}
      onSubmit={(values) => workspaceWriter.update(id, values)}
    />
  )
}
