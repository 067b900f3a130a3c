import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  CardList,
  FallbackScreen,
  Header,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components'
import { useSession } from '../../hooks/use-session'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { MemberRow } from '../people/member-row'
import type { Member } from '../people/queries'
import { AddChannelMemberSheet } from './add-channel-member-sheet'
import { ChannelIcon, getChannelCaption, getChannelName } from './channel-format'
import {
  type Channel,
  deleteChannel,
  leaveChannel,
  removeChannelMember,
  updateChannel,
  useChannel,
  useChannelMembers,
} from './channel-queries'

function ChannelSettings({ channel }: { channel: Channel }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { isMuted, projectId } = channel
  return (
    <RowGroup>
      <Row
        title={t(isMuted ? 'chat.details.unmute' : 'chat.details.mute')}
        caption={t('chat.details.muteHint')}
        leading={<IconTile icon={isMuted ? BellOff : Bell} tone={isMuted ? 'warning' : 'muted'} />}
        onPress={() => updateChannel(channel.id, { isMuted: !isMuted }).catch(showErrorToast)}
        requiresConnection
      />
      {channel.canEdit && (
        <Row
          title={t('chat.details.rename')}
          leading={<IconTile icon={Pencil} tone="muted" />}
          hasChevron
          onPress={() => navigation.navigate('GroupRename', { channel })}
          requiresConnection
        />
      )}
      {projectId && (
        <Row
          title={t('chat.details.openProject')}
          caption={t('chat.details.projectHint')}
          leading={<IconTile icon={FolderKanban} tone="muted" />}
          hasChevron
          onPress={() => navigation.navigate('ProjectDetail', { projectId })}
        />
      )}
    </RowGroup>
  )
}

function ExitActions({ channel }: { channel: Channel }) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const navigation = useAppNavigation()

  async function confirmExit(action: 'leave' | 'delete') {
    const isConfirmed = await requestConfirmation({
      title: t(`chat.${action}.title`, { name: channel.displayName }),
      message: t(`chat.${action}.message`),
      confirmLabel: t(`chat.${action}.confirm`),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await (action === 'leave' ? leaveChannel(channel, userId) : deleteChannel(channel))
    navigation.popToTop()
  }

  const renderRow = (action: 'leave' | 'delete') => (
    <Row
      title={t(`chat.${action}.action`)}
      titleColor="danger"
      leading={<IconTile icon={action === 'leave' ? LogOut : Trash} tone="danger" />}
      onPress={() => confirmExit(action).catch(showErrorToast)}
      requiresConnection
    />
  )
  return (
    <RowGroup>
      {channel.canLeave && renderRow('leave')}
      {channel.canDelete && renderRow('delete')}
    </RowGroup>
  )
}

function ChannelMemberRow({ channel, member }: { channel: Channel; member: Member }) {
  const { t } = useTranslation()
  const canRemove = useSession().userId !== member.userId && channel.canEdit
  const name = member.displayName

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.remove.title', { name }),
      message: t('chat.remove.message'),
      confirmLabel: t('chat.remove.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) await removeChannelMember(channel, member.userId).catch(showErrorToast)
  }

  const removeButton = (
    <IconButton
      icon={UserMinus}
      variant="plain"
      label={t('common.remove', { name })}
      onPress={confirmRemoval}
      requiresConnection
      style={styles.remove}
    />
  )
  return <MemberRow member={member} trailing={canRemove && removeButton} />
}

export function ChannelDetailsScreen({ route }: ScreenProps<'ChannelDetails'>) {
  const { channelId } = route.params
  const { t } = useTranslation()
  const [isAdding, setIsAdding] = useState(false)
  const members = useChannelMembers(channelId)
  const query = useChannel(channelId)
  const channel = query.data
  const title = t('chat.details.title')
  if (!channel) return <FallbackScreen title={title} query={query} />

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('chat.add.title'),
    onPress: () => setIsAdding(true),
    requiresConnection: true,
  }
  const header = (
    <>
      <View style={styles.summary}>
        <ChannelIcon channel={channel} size="lg" />
        <View style={styles.name}>
          <Text variant="title">{getChannelName(channel)}</Text>
          <Text variant="caption" color="muted">
            {getChannelCaption(channel)}
          </Text>
        </View>
      </View>
      <ChannelSettings channel={channel} />
      <View style={styles.membersHeader}>
        <SectionHeader
          title={t('chat.details.members')}
          action={channel.canEdit ? addAction : undefined}
        />
      </View>
    </>
  )
  return (
    <Screen header={<Header title={title} />}>
      <CardList
        query={members}
        items={members.data}
        getKey={({ userId }) => userId}
        renderItem={(member) => <ChannelMemberRow channel={channel} member={member} />}
        header={header}
        footer={<ExitActions channel={channel} />}
        empty={null}
      />
      <AddChannelMemberSheet
        channel={channel}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  name: { flex: 1, gap: spacing.xxs },
  membersHeader: { marginBottom: -spacing.md },
  remove: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
})
