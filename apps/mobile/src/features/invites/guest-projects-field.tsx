import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { IconTile, PickerField, PickerSheet, Section } from '../../components'
import { formatProjectType } from '../projects/format'
import { type Project, useProjects } from '../projects/queries'
import { GuestPreview } from './guest-preview'
import { type GuestPreviewScope, useGuestPreview } from './queries'

const useExternalProjects = (search: string) => useProjects({ search, type: 'external' })

type Props = Omit<GuestPreviewScope, 'projectIds'> & { isRequired?: boolean }

/** The `projectIds` field of the enclosing form. It is invalid until its preview is shown. */
export function GuestProjectsField({ isRequired, ...invitee }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [projects, setProjects] = useState<Project[]>([])
  const projectIds = projects.map(({ id }) => id)
  const preview = useGuestPreview({ ...invitee, projectIds })

  function validateProjectIds(ids: string[]) {
    if (ids.length === 0) return isRequired ? t('invites.projects.required') : undefined
    // A change is validated before its preview is requested. Only a submit has to wait for it.
    const isChange = ids.length !== projects.length
    return isChange || preview.data ? undefined : t('invites.preview.required')
  }

  const { field, fieldState } = useController<{ projectIds: string[] }, 'projectIds'>({
    name: 'projectIds',
    rules: { validate: validateProjectIds },
  })

  function toggleProject(project: Project) {
    const selected = projectIds.includes(project.id)
      ? projects.filter(({ id }) => id !== project.id)
      : [...projects, project]
    field.onChange(selected.map(({ id }) => id))
    setProjects(selected)
  }

  return (
    <>
      <PickerField
        label={t('projects.title')}
        value={projects.map(({ name }) => name).join(', ')}
        placeholder={t('invites.projects.choose')}
        hint={t('invites.projects.hint')}
        error={fieldState.error?.message}
        icon={FolderKanban}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Project>
        title={t('invites.projects.choose')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        searchLabel={t('projects.search')}
        emptyMessage={t('invites.projects.empty')}
        useItems={useExternalProjects}
        describeItem={(project) => ({
          id: project.id,
          title: project.name,
          caption: formatProjectType(project),
          leading: <IconTile icon={FolderKanban} />,
        })}
        selectedIds={projectIds}
        onSelect={toggleProject}
        isMultiple
      />
      {projects.length > 0 && (
        <Section title={t('invites.preview.title')}>
          <GuestPreview query={preview} />
        </Section>
      )}
    </>
  )
}
