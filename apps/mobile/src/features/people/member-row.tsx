import type { ReactNode } from 'react'
import { Avatar, GuestBadge, type PickerOption, Row } from '../../components'
import { t } from '../../i18n'
import type { Member } from './queries'

/** How a member appears in a row or a picker. Only staff receive `partnerNames`. */
export function describeMember(member: Member): PickerOption {
  const roleLabel = member.role === 'guest' ? undefined : t(`common.roles.${member.role}`)
  return {
    id: member.userId,
    title: member.displayName,
    caption: roleLabel ?? member.partnerNames.join(', '),
    leading: <Avatar person={member} />,
    badge: <GuestBadge person={member} />,
  }
}

type Props = { member: Member; onPress?(): void; trailing?: ReactNode }

export function MemberRow({ member, onPress, trailing }: Props) {
  const { title, caption, leading, badge } = describeMember(member)
  return (
    <Row
      title={title}
      caption={caption}
      leading={leading}
      trailing={
        <>
          {badge}
          {trailing}
        </>
      }
      onPress={onPress}
    />
  )
}
