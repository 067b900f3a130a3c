import { isToday } from 'date-fns/isToday'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import Hash from 'lucide-react-native/icons/hash'
import Users from 'lucide-react-native/icons/users'
import { Avatar, Banner, IconTile } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import { t } from '../../i18n'
import { formatDay, formatTime } from '../../lib/dates'
import { getPersonName } from '../people/person-name'
import type { Channel } from './channel-queries'

export function getChannelName({ otherPerson, displayName }: Channel): string {
  return otherPerson ? getPersonName(otherPerson) : displayName
}

export function getChannelCaption({ kind, projectId, memberCount }: Channel): string {
  if (kind === 'private') return t('chat.kinds.private')
  if (memberCount !== undefined) return t('chat.memberCount', { count: memberCount })
  return t(projectId ? 'chat.kinds.project' : 'chat.kinds.group')
}

export function formatActivityTime(timestamp: string): string {
  const date = new Date(timestamp)
  return isToday(date) ? formatTime(date) : formatDay(date)
}

export function ChannelIcon({ channel, size }: { channel: Channel; size?: 'md' | 'lg' }) {
  if (channel.otherPerson) {
    const person = { ...channel.otherPerson, displayName: getChannelName(channel) }
    return <Avatar person={person} size={size} />
  }
  if (channel.projectId) return <IconTile icon={FolderKanban} size={size} />
  return <IconTile icon={Hash} tone="info" size={size} />
}

/** Tells staff which partners' guests can read the channel. */
export function GuestBanner({ channel }: { channel: Channel }) {
  const { guestCount: count = 0, guestPartnerNames = [] } = channel
  if (!useIsStaff() || count === 0) return null
  const partners = guestPartnerNames.join(', ')
  const message = partners
    ? t('chat.sharedWithPartners', { count, partners })
    : t('chat.sharedWithGuests', { count })
  return <Banner message={message} icon={Users} />
}
