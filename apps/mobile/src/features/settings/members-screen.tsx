import Crown from 'lucide-react-native/icons/crown'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import UserCheck from 'lucide-react-native/icons/user-check'
import UserLock from 'lucide-react-native/icons/user-lock'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  CardList,
  Header,
  Icon,
  ListControls,
  NoMatches,
  Screen,
  SearchInput,
  Text,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { useAppNavigation } from '../../lib/navigation'
import { showMenu } from '../../stores/overlays'
import { spacing } from '../../theme'
import { InviteMemberButton } from '../invites/invite-member-button'
import { MemberRow } from '../people/member-row'
import { type Member, useMembers } from '../people/queries'
import { useConfirmMemberChange } from './use-confirm-member-change'

function ManagedMemberRow({ member }: { member: Member }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const confirmChange = useConfirmMemberChange()
  if (member.role === 'owner') return <MemberRow member={member} />

  const promote = {
    label: t('settings.promote.action'),
    icon: UserCheck,
    onPress: () => confirmChange('promote', member),
  }
  const demote = {
    label: t('settings.demote.action'),
    icon: UserLock,
    onPress: () => navigation.navigate('ChangeToGuest', { member }),
  }
  const transfer = {
    label: t('settings.transfer.action'),
    icon: Crown,
    onPress: () => confirmChange('transfer', member),
  }
  const remove = {
    label: t('settings.remove.action'),
    icon: UserMinus,
    onPress: () => confirmChange('remove', member),
    isDestructive: true,
  }

  function openMenu() {
    const actions = member.role === 'guest' ? [promote, remove] : [demote, transfer, remove]
    showMenu({
      title: member.displayName,
      header: (
        <Text variant="caption" color="muted" style={{ paddingHorizontal: spacing.xs }}>
          {member.email}
        </Text>
      ),
      actions: actions.map((action) => ({ ...action, requiresConnection: true })),
    })
  }

  return (
    <MemberRow
      member={member}
      onPress={openMenu}
      trailing={<Icon icon={Ellipsis} color="muted" />}
    />
  )
}

export function MembersScreen() {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const members = useMembers(useDebouncedValue(search.trim()))
  return (
    <Screen
      header={<Header title={t('settings.members.title')} actions={<InviteMemberButton />} />}
    >
      <ListControls>
        <SearchInput label={t('settings.members.search')} value={search} onChange={setSearch} />
      </ListControls>
      <CardList
        query={members}
        items={members.data}
        getKey={({ userId }) => userId}
        renderItem={(member) => <ManagedMemberRow member={member} />}
        empty={<NoMatches />}
      />
    </Screen>
  )
}
