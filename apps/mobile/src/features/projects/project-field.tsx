import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type FieldProps, IconTile, PickerField, PickerSheet } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import { formatProjectType } from './format'
import { type Project, useProjects, useProjectWriter } from './queries'

const useMatchingProjects = (search: string) => useProjects({ search })

type Props = FieldProps & {
  value: { id: string; name: string } | null
  placeholder: string
  onChange(project: Project): void
  onClear?(): void
}

/** Chooses a project. Staff can add one by name, so an item can come before the first project. */
export function ProjectField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const writer = useProjectWriter()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField
        {...field}
        value={value?.name}
        icon={FolderKanban}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Project>
        title={t('projects.picker.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        searchLabel={t(isStaff ? 'projects.picker.search' : 'projects.search')}
        emptyMessage={t(isStaff ? 'projects.picker.empty' : 'projects.guestEmptyMessage')}
        useItems={useMatchingProjects}
        describeItem={(project) => ({
          id: project.id,
          title: project.name,
          caption: isStaff ? formatProjectType(project) : undefined,
          leading: <IconTile icon={FolderKanban} />,
        })}
        selectedIds={value ? [value.id] : []}
        onSelect={onChange}
        creation={
          isStaff && {
            getLabel: (name) => t('projects.picker.add', { name }),
            create: (fields) => writer.create({ ...fields, type: 'internal' }),
          }
        }
      />
    </>
  )
}
