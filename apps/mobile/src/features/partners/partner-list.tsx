import Handshake from 'lucide-react-native/icons/handshake'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  CardList,
  EmptyState,
  ListControls,
  NameTile,
  NoMatches,
  Row,
  SearchInput,
  SegmentedControl,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { PartnerStatusBadge, usePartnerStatusChoices } from './partner-status'
import { type Partner, type PartnerStatus, usePartners } from './queries'

function PartnerRow({ partner }: { partner: Partner }) {
  const navigation = useAppNavigation()
  return (
    <Row
      title={partner.name}
      caption={joinCaption(partner.industry, ...partner.tags)}
      leading={<NameTile name={partner.name} />}
      trailing={<PartnerStatusBadge status={partner.status} />}
      onPress={() => navigation.navigate('PartnerDetail', { partnerId: partner.id })}
    />
  )
}

export function PartnerList() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [searchText, setSearchText] = useState('')
  const [status, setStatus] = useState<PartnerStatus | 'all'>('all')
  const search = useDebouncedValue(searchText.trim())
  const partners = usePartners(search, status === 'all' ? undefined : status)
  const statusChoices = [
    { value: 'all' as const, label: t('partners.all') },
    ...usePartnerStatusChoices(),
  ]

  function renderEmpty() {
    if (search) return <NoMatches />
    if (status !== 'all') return <NoMatches message={t('partners.noneWithStatus')} />
    return (
      <EmptyState
        icon={Handshake}
        title={t('partners.emptyTitle')}
        message={t('partners.emptyMessage')}
        action={{
          label: t('partners.add'),
          onPress: () => navigation.navigate('PartnerForm', {}),
          requiresConnection: true,
        }}
      />
    )
  }

  return (
    <>
      <ListControls>
        <SearchInput label={t('partners.search')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          label={t('partners.statusFilter')}
          choices={statusChoices}
          value={status}
          onChange={setStatus}
        />
      </ListControls>
      <CardList
        query={partners}
        items={partners.data}
        getKey={({ id }) => id}
        renderItem={(partner) => <PartnerRow partner={partner} />}
        empty={renderEmpty()}
      />
    </>
  )
}
