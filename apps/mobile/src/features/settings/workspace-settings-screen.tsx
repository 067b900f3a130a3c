import Crown from 'lucide-react-native/icons/crown'
import Layers from 'lucide-react-native/icons/layers'
import Mail from 'lucide-react-native/icons/mail'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Badge,
  Header,
  NameTile,
  NavigationRow,
  PickerSheet,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../components'
import { useWorkspace } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { usePendingInvites } from '../invites/queries'
import { describeMember } from '../people/member-row'
import { useMembers } from '../people/queries'
import { useConfirmMemberChange } from './use-confirm-member-change'

function useOwnerCandidates(search: string) {
  const query = useMembers(search)
  return { ...query, data: query.data?.filter(({ role }) => role === 'member') }
}

export function WorkspaceSettingsScreen({ navigation }: ScreenProps<'WorkspaceSettings'>) {
  const { t } = useTranslation()
  const { name, role } = useWorkspace()
  const inviteCount = usePendingInvites().data?.length ?? 0
  const confirmChange = useConfirmMemberChange()
  const [isTransferring, setIsTransferring] = useState(false)

  // A transfer, from this device or another, closes every settings screen.
  useEffect(() => {
    if (role !== 'owner') navigation.popToTop()
  }, [role, navigation])

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <RowGroup>
          <Row
            title={name}
            caption={t('settings.rename')}
            leading={<NameTile name={name} initialCount={2} />}
            onPress={() => navigation.navigate('RenameWorkspace')}
            requiresConnection
            hasChevron
          />
          <NavigationRow
            title={t('settings.groups.title')}
            icon={Layers}
            tone="info"
            onPress={() => navigation.navigate('CustomGroups')}
          />
        </RowGroup>
        <Section title={t('settings.people')}>
          <RowGroup>
            <NavigationRow
              title={t('settings.members.title')}
              icon={Users}
              onPress={() => navigation.navigate('Members')}
            />
            <NavigationRow
              title={t('invites.pending.title')}
              icon={Mail}
              trailing={inviteCount > 0 && <Badge label={String(inviteCount)} />}
              onPress={() => navigation.navigate('PendingInvites')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.ownership')}>
          <RowGroup>
            <NavigationRow
              title={t('settings.transfer.action')}
              icon={Crown}
              tone="warning"
              onPress={() => setIsTransferring(true)}
              requiresConnection
            />
            <NavigationRow
              title={t('settings.delete.title')}
              icon={Trash}
              tone="danger"
              onPress={() => navigation.navigate('DeleteWorkspace')}
              requiresConnection
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      <PickerSheet
        title={t('settings.transfer.choose')}
        isOpen={isTransferring}
        onClose={() => setIsTransferring(false)}
        emptyMessage={t('settings.transfer.empty')}
        useItems={useOwnerCandidates}
        describeItem={describeMember}
        selectedIds={[]}
        onSelect={(member) => confirmChange('transfer', member)}
      />
    </Screen>
  )
}
