import { useTranslation } from 'react-i18next'
import { NameTile, PickerSheet } from '../../components'
import type { Schemas } from '../../lib/api'
import { type Partner, usePartners, usePartnerWriter } from './queries'

type PartnerLink = Schemas['ProjectPartnerResponse']

type Props = {
  isOpen: boolean
  onClose(): void
  value: PartnerLink[]
  onChange(value: PartnerLink[]): void
}

/** Chooses partners, and adds a new one by name without leaving the form. */
export function PartnerPicker({ value, onChange, ...sheet }: Props) {
  const { t } = useTranslation()
  const writer = usePartnerWriter()

  function togglePartner({ id, name }: Partner) {
    const others = value.filter((partner) => partner.id !== id)
    onChange(others.length < value.length ? others : [...value, { id, name }])
  }

  return (
    <PickerSheet
      {...sheet}
      title={t('partners.title')}
      searchLabel={t('partners.picker.search')}
      emptyMessage={t('partners.picker.empty')}
      useItems={usePartners}
      describeItem={({ id, name, industry }) => ({
        id,
        title: name,
        caption: industry ?? undefined,
        leading: <NameTile name={name} />,
      })}
      selectedIds={value.map(({ id }) => id)}
      onSelect={togglePartner}
      creation={{
        getLabel: (name) => t('partners.picker.add', { name }),
        create: writer.create,
      }}
      isMultiple
    />
  )
}
