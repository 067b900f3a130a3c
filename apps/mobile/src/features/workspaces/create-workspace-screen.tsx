import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, TextField } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { useSession } from '../../hooks/use-session'
import { fieldConstraints } from '../../lib/api'
import { selectWorkspace } from '../../stores/preferences'
import { workspaceWriter } from './queries'

export function CreateWorkspaceScreen() {
  const { t } = useTranslation()
  const { userId } = useSession()
  const form = useForm({ defaultValues: { name: '' } })
  const saveWorkspace = useSaveRow(workspaceWriter)
  return (
    <FormScreen
      title={t('workspaces.create.title')}
      form={form}
      onSubmit={saveWorkspace}
      onSaved={(workspace) => selectWorkspace(userId, workspace.id)}
      submitLabel={t('workspaces.create.submit')}
    >
      {(submit) => (
        <TextField
          control={form.control}
          name="name"
          label={t('workspaces.create.name')}
          hint={t('workspaces.create.hint')}
          constraints={fieldConstraints.WorkspaceCreate.name}
          autoComplete="organization"
          autoCapitalize="words"
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  )
}
