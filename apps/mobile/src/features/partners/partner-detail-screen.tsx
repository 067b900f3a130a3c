import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FallbackScreen, Header, IconButton, Screen, SubTabs } from '../../components'
import { useIsOwner } from '../../hooks/use-workspace'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast, showMenu, showToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { PartnerContacts } from './partner-contacts'
import { PartnerNotes } from './partner-notes'
import { PartnerProjects } from './partner-projects'
import { PartnerSummary } from './partner-summary'
import { deletePartner, type Partner, usePartner } from './queries'

const TAB_NAMES = ['projects', 'contacts', 'notes'] as const
const TAB_CONTENTS = { projects: PartnerProjects, contacts: PartnerContacts, notes: PartnerNotes }

function PartnerMenuButton({ partner }: { partner: Partner }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOwner = useIsOwner()

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('partners.delete.title', { name: partner.name }),
      message: t('partners.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deletePartner(partner)
    navigation.goBack()
    showToast({ message: t('partners.delete.done') })
  }

  function openMenu() {
    showMenu({
      title: partner.name,
      actions: [
        {
          label: t('partners.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('PartnerForm', { partner }),
          requiresConnection: true,
        },
        isOwner && {
          label: t('partners.delete.action'),
          icon: Trash,
          onPress: () => confirmDeletion().catch(showErrorToast),
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
}

export function PartnerDetailScreen({ route }: ScreenProps<'PartnerDetail'>) {
  const { t } = useTranslation()
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('projects')
  const query = usePartner(route.params.partnerId)
  const partner = query.data
  const title = t('partners.detail.title')
  if (!partner) return <FallbackScreen title={title} query={query} />

  const TabContent = TAB_CONTENTS[tabName]
  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`partners.detail.tabs.${value}`) }))
  return (
    <Screen header={<Header title={title} actions={<PartnerMenuButton partner={partner} />} />}>
      <TabContent
        partner={partner}
        header={
          <>
            <PartnerSummary partner={partner} />
            <View style={{ marginHorizontal: -spacing.lg }}>
              <SubTabs choices={tabs} value={tabName} onChange={setTabName} />
            </View>
          </>
        }
      />
    </Screen>
  )
}
