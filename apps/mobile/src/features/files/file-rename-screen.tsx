import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen, TextField } from '../../components'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { splitFileName } from './file'
import { updateFile } from './queries'

/** The extension is kept, since other apps choose how to open a file by it. */
export function FileRenameScreen({ route }: ScreenProps<'FileRename'>) {
  const { file } = route.params
  const { t } = useTranslation()
  const { stem, extension } = splitFileName(file.name)
  const form = useForm({ defaultValues: { name: stem } })
  const constraints = fieldConstraints.FileUpdate.name
  return (
    <FormScreen
      title={t('files.rename.title')}
      form={form}
      onSubmit={({ name }) => updateFile(file.id, { name: name.trim() + extension })}
    >
      {(submit) => (
        <TextField
          control={form.control}
          name="name"
          label={t('files.rename.label')}
          hint={extension ? t('files.rename.hint', { extension }) : undefined}
          constraints={{ ...constraints, maxLength: constraints.maxLength - extension.length }}
          onSubmitEditing={submit}
          selectTextOnFocus
          autoFocus
        />
      )}
    </FormScreen>
  )
}
