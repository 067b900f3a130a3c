import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  FormScreen,
  IconButton,
  NameFormScreen,
  Notice,
  PickerField,
  PickerSheet,
  RowGroup,
  TextField,
} from '../../components'
import { useContentId } from '../../hooks/use-content-id'
import { useWorkspace } from '../../hooks/use-workspace'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { describeMember, MemberRow } from '../people/member-row'
import type { Member } from '../people/queries'
import { createChannel, updateChannel } from './channel-queries'
import { getUserIds } from './message'
import { useOtherMembers } from './use-other-members'

type GroupValues = { name: string; members: Member[] }

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation()
  const workspaceId = useWorkspace().id
  const getContentId = useContentId()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const form = useForm<GroupValues>({ defaultValues: { name: '', members: [] } })
  const { value: members, onChange } = useController({
    control: form.control,
    name: 'members',
  }).field
  const memberIds = getUserIds(members)
  const guests = members.filter(({ role }) => role === 'guest')
  const partners = [...new Set(guests.flatMap(({ partnerNames }) => partnerNames))].join(', ')

  function createGroup({ name }: GroupValues) {
    const fields = { name: name.trim(), memberIds }
    return createChannel(workspaceId, { ...fields, id: getContentId(fields), kind: 'group' })
  }

  function toggleMember(member: Member) {
    const others = members.filter(({ userId }) => userId !== member.userId)
    onChange(others.length < members.length ? others : [...members, member])
  }

  return (
    <FormScreen
      title={t('chat.create.group')}
      form={form}
      submitLabel={t('chat.create.submit')}
      onSubmit={createGroup}
      onSaved={(channel) => navigation.replace('Channel', { channelId: channel.id })}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('chat.create.name')}
        constraints={fieldConstraints.ChannelUpdate.name}
        autoFocus
      />
      <PickerField
        label={t('chat.details.members')}
        icon={Users}
        value={members.length > 0 ? t('chat.create.chosen', { count: members.length }) : null}
        placeholder={t('chat.create.choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      {guests.length > 0 && (
        <Notice
          tone="warning"
          icon={Users}
          message={
            partners ? t('chat.create.partnerNotice', { partners }) : t('chat.create.guestNotice')
          }
        />
      )}
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={t('common.remove', { name: member.displayName })}
                onPress={() => toggleMember(member)}
              />
            }
          />
        ))}
      </RowGroup>
      <PickerSheet
        title={t('chat.details.members')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        useItems={useOtherMembers}
        describeItem={describeMember}
        selectedIds={memberIds}
        onSelect={toggleMember}
        isMultiple
      />
    </FormScreen>
  )
}

export function GroupRenameScreen({ route }: ScreenProps<'GroupRename'>) {
  const { channel } = route.params
  const { t } = useTranslation()
  return (
    <NameFormScreen
      title={t('chat.details.rename')}
      label={t('chat.create.name')}
      initialName={channel.displayName}
      constraints={fieldConstraints.ChannelUpdate.name}
      onSubmit={({ name }) => updateChannel(channel.id, { name: name.trim() })}
    />
  )
}
