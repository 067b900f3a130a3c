import { useTranslation } from 'react-i18next'
import { PickerSheet } from '../../components'
import { t } from '../../i18n'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { describeMember } from '../people/member-row'
import { type Member, useMembers } from '../people/queries'
import {
  addChannelMember,
  type Channel,
  fetchAccessPreview,
  useChannelMembers,
} from './channel-queries'

function useCandidates(channelId: string, search: string) {
  const memberIds = new Set(useChannelMembers(channelId, search).data?.map(({ userId }) => userId))
  const query = useMembers(search)
  return { ...query, data: query.data?.filter(({ userId }) => !memberIds.has(userId)) }
}

/** Says what history a guest gains, and which other partners are or were in the channel. */
async function confirmGuestAccess(channel: Channel, guest: Member): Promise<boolean> {
  const { messageCount, fileCount, otherPartners } = await fetchAccessPreview(
    channel.id,
    guest.userId,
  )
  const partners = otherPartners
    .map(({ name, isCurrent }) => (isCurrent ? name : t('chat.add.formerPartner', { name })))
    .join(', ')
  const history = t('chat.add.history', {
    messages: t('chat.add.messageCount', { count: messageCount }),
    files: t('chat.add.fileCount', { count: fileCount }),
  })
  return requestConfirmation({
    title: t('chat.add.guestTitle', { name: guest.displayName }),
    message: partners ? `${history}\n\n${t('chat.add.otherPartners', { partners })}` : history,
    confirmLabel: t('chat.add.confirm'),
  })
}

async function addMember(channel: Channel, member: Member): Promise<void> {
  if (member.role === 'guest' && !(await confirmGuestAccess(channel, member))) return
  await addChannelMember(channel, member.userId)
  showToast({ message: t('chat.add.added', { name: member.displayName }) })
}

type Props = { channel: Channel; isOpen: boolean; onClose(): void }

export function AddChannelMemberSheet({ channel, ...sheet }: Props) {
  const { t } = useTranslation()
  return (
    <PickerSheet
      {...sheet}
      title={t('chat.add.title')}
      emptyMessage={t('chat.add.everyoneAdded')}
      useItems={useCandidates.bind(null, channel.id)}
      describeItem={describeMember}
      selectedIds={[]}
      onSelect={(member) => addMember(channel, member).catch(showErrorToast)}
    />
  )
}
