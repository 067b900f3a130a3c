import Layers from 'lucide-react-native/icons/layers'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconTile, PickerField, PickerSheet } from '../../components'
import { useIsOwner } from '../../hooks/use-workspace'
import { useCustomGroups, useCustomGroupWriter } from './queries'

function useMatchingGroups(search: string) {
  const query = useCustomGroups()
  const data = query.data?.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()))
  return { ...query, data }
}

type Props = { value: string | null; onChange(groupId: string | null): void; error?: string }

export function CustomGroupField({ value, onChange, error }: Props) {
  const { t } = useTranslation()
  const isOwner = useIsOwner()
  const writer = useCustomGroupWriter()
  const [isOpen, setIsOpen] = useState(false)
  const selected = useCustomGroups().data?.find(({ id }) => id === value)
  const label = t('projects.fields.customGroup')
  return (
    <>
      <PickerField
        label={label}
        value={selected?.name}
        placeholder={t('projects.ungrouped.custom_group')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <PickerSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        searchLabel={isOwner ? t('projects.fields.searchGroups') : undefined}
        emptyMessage={t(isOwner ? 'projects.fields.noGroupsOwner' : 'projects.fields.noGroups')}
        useItems={useMatchingGroups}
        describeItem={({ id, name }) => ({
          id,
          title: name,
          leading: <IconTile icon={Layers} tone="info" />,
        })}
        selectedIds={value ? [value] : []}
        onSelect={({ id }) => onChange(id)}
        creation={
          isOwner && {
            getLabel: (name) => t('projects.fields.addGroup', { name }),
            create: writer.create,
          }
        }
      />
    </>
  )
}
