import { useState } from 'react'
import { type Control, Controller, useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceField, FormScreen, LabelsField, PickerField, TextField } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { fieldConstraints } from '../../lib/api'
import type { RouteParams, ScreenProps } from '../../lib/navigation'
import { CustomGroupField } from '../custom-groups/custom-group-field'
import { PartnerPicker } from '../partners/partner-picker'
import { type Project, type ProjectFields, useProjectWriter } from './queries'

const TYPES: Project['type'][] = ['external', 'internal']
const constraints = fieldConstraints.ProjectCreate

function getDefaultValues({ project, partner }: RouteParams['ProjectForm']) {
  return {
    name: project?.name ?? '',
    description: project?.description ?? '',
    type: project?.type ?? 'external',
    partners: project?.partners ?? (partner ? [partner] : []),
    keywords: project?.keywords ?? [],
    customGroupId: project?.customGroupId ?? null,
  }
}

type Values = ReturnType<typeof getDefaultValues>

function convertToFields({ partners, ...values }: Values): ProjectFields {
  return { ...values, partnerIds: values.type === 'external' ? partners.map(({ id }) => id) : [] }
}

function PartnersField({ control }: { control: Control<Values> }) {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'partners' })
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField
        label={t('projects.fields.partners')}
        value={field.value.map(({ name }) => name).join(', ')}
        placeholder={t('projects.fields.partnersPlaceholder')}
        hint={t('projects.fields.partnersHint')}
        onPress={() => setIsOpen(true)}
      />
      <PartnerPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  )
}

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>) {
  const { project } = route.params
  const { t } = useTranslation()
  const form = useForm({ defaultValues: getDefaultValues(route.params) })
  const saveProject = useSaveRow(useProjectWriter(), project)
  const { control } = form
  const type = form.watch('type')

  return (
    <FormScreen
      title={t(project ? 'projects.edit' : 'projects.new')}
      form={form}
      onSubmit={(values) => saveProject(convertToFields(values))}
      onSaved={({ id }) =>
        project ? navigation.goBack() : navigation.replace('ProjectDetail', { projectId: id })
      }
      submitLabel={project ? undefined : t('projects.create')}
    >
      <TextField
        control={control}
        name="name"
        label={t('projects.fields.name')}
        constraints={constraints.name}
        nextField="description"
        autoFocus={!project}
      />
      <TextField
        control={control}
        name="description"
        label={t('projects.fields.description')}
        constraints={constraints.description}
        multiline
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('projects.fields.type')}
        hint={t(`projects.typeHints.${type}`)}
        choices={TYPES.map((value) => ({ value, label: t(`projects.types.${value}`) }))}
      />
      {type === 'external' && <PartnersField control={control} />}
      <LabelsField
        control={control}
        name="keywords"
        label={t('projects.fields.keywords')}
        placeholder={t('projects.fields.keywordsPlaceholder')}
        constraints={constraints.keywords}
      />
      <Controller
        control={control}
        name="customGroupId"
        render={({ field, fieldState }) => (
          <CustomGroupField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  )
}
