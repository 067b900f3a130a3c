import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import Hash from 'lucide-react-native/icons/hash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import {
  CardList,
  EmptyState,
  Header,
  IconTile,
  ListControls,
  NoMatches,
  Row,
  RowGroup,
  Screen,
  SearchInput,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { useIsStaff, useWorkspace } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { showErrorToast } from '../../stores/overlays'
import { MemberRow } from '../people/member-row'
import { createChannel } from './channel-queries'
import { useOtherMembers } from './use-other-members'

export function NewChannelScreen({ navigation }: ScreenProps<'NewChannel'>) {
  const { t } = useTranslation()
  const workspaceId = useWorkspace().id
  const isStaff = useIsStaff()
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const members = useOtherMembers(search)
  const opening = useMutation({
    mutationFn: (userId: string) =>
      createChannel(workspaceId, { id: randomUUID(), kind: 'private', memberIds: [userId] }),
    onError: showErrorToast,
  })

  function openPrivateChannel(userId: string) {
    opening.mutate(userId, {
      onSuccess: ({ id }) => navigation.replace('Channel', { channelId: id }),
    })
  }

  const groupRow = (
    <RowGroup>
      <Row
        title={t('chat.create.group')}
        caption={t('chat.create.groupHint')}
        leading={<IconTile icon={Hash} tone="info" />}
        hasChevron
        onPress={() => navigation.replace('NewGroup')}
      />
    </RowGroup>
  )
  return (
    <Screen header={<Header title={t('chat.create.title')} />}>
      <ListControls>
        <SearchInput label={t('chat.create.search')} value={searchText} onChange={setSearchText} />
      </ListControls>
      <CardList
        query={members}
        sections={[{ key: 'people', title: t('chat.kinds.private'), items: members.data ?? [] }]}
        getKey={({ userId }) => userId}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() => openPrivateChannel(member.userId)}
            trailing={
              opening.isPending && opening.variables === member.userId && <ActivityIndicator />
            }
          />
        )}
        header={isStaff && !search && groupRow}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={UserRound}
              tone="muted"
              title={t('chat.create.nobodyTitle')}
              message={t('chat.create.nobodyMessage')}
            />
          )
        }
      />
    </Screen>
  )
}
