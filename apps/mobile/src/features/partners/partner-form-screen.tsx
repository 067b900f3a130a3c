import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceField, FormScreen, LabelsField, TextField, URL_INPUT_PROPS } from '../../components'
import { useSaveRow } from '../../hooks/use-save-row'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { addDefaultScheme } from '../../lib/urls'
import { usePartnerStatusChoices } from './partner-status'
import { type Partner, type PartnerFields, usePartnerWriter } from './queries'

const constraints = fieldConstraints.PartnerCreate

function getDefaultValues(partner: Partner | undefined) {
  return {
    name: partner?.name ?? '',
    website: partner?.website ?? '',
    industry: partner?.industry ?? '',
    tags: partner?.tags ?? [],
    status: partner?.status ?? 'active',
    notes: partner?.notes ?? '',
  }
}

function convertToFields(values: ReturnType<typeof getDefaultValues>): PartnerFields {
  return {
    ...values,
    website: values.website.trim() ? addDefaultScheme(values.website) : null,
    industry: values.industry.trim() || null,
  }
}

export function PartnerFormScreen({ route, navigation }: ScreenProps<'PartnerForm'>) {
  const { partner, isEditingNotes } = route.params
  const { t } = useTranslation()
  const form = useForm({ defaultValues: getDefaultValues(partner) })
  const savePartner = useSaveRow(usePartnerWriter(), partner)
  const { control } = form

  return (
    <FormScreen
      title={t(partner ? 'partners.edit' : 'partners.add')}
      form={form}
      onSubmit={(values) => savePartner(convertToFields(values))}
      onSaved={({ id }) =>
        partner ? navigation.goBack() : navigation.replace('PartnerDetail', { partnerId: id })
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('partners.fields.name')}
        constraints={constraints.name}
        nextField="website"
        autoCapitalize="words"
        autoFocus={!partner}
      />
      <TextField
        control={control}
        name="website"
        label={t('partners.fields.website')}
        placeholder={t('partners.fields.websitePlaceholder')}
        constraints={constraints.website}
        nextField="industry"
        {...URL_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="industry"
        label={t('partners.fields.industry')}
        constraints={constraints.industry}
        nextField="tags"
      />
      <LabelsField
        control={control}
        name="tags"
        label={t('partners.fields.tags')}
        placeholder={t('partners.fields.tagsPlaceholder')}
        constraints={constraints.tags}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('partners.fields.status')}
        choices={usePartnerStatusChoices()}
      />
      <TextField
        control={control}
        name="notes"
        label={t('partners.fields.notes')}
        hint={t('partners.fields.notesHint')}
        constraints={constraints.notes}
        autoFocus={isEditingNotes}
        multiline
      />
    </FormScreen>
  )
}
