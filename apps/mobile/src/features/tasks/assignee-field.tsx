import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { GuestBadge, PickerField, PickerSheet } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import { describeMember } from '../people/member-row'
import { type Member, type Person, useMembers, useProjectMembers } from '../people/queries'

type Props = {
  projectId: string
  isShared: boolean
  value: Person | null
  onChange(person: Person | null): void
  hint?: string
}

/** Offers the project's members, then, to staff, the other staff, who join when assigned. */
export function useCandidates(projectId: string, isShared: boolean, search: string) {
  const isStaff = useIsStaff()
  const roster = useProjectMembers(projectId, search)
  const workspace = useMembers(search)
  const isStaffMember = (member: Member) => member.role !== 'guest'
  const members = (roster.data ?? []).filter((member) => isShared || isStaffMember(member))
  if (!isStaff || roster.hasNextPage || !workspace.data)
    return { ...roster, data: roster.data && members }
  const memberIds = new Set(members.map(({ userId }) => userId))
  const otherStaff = workspace.data.filter(
    (member) => isStaffMember(member) && !memberIds.has(member.userId),
  )
  return { ...workspace, data: [...members, ...otherStaff] }
}

export function AssigneeField({ projectId, isShared, value, onChange, hint }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('tasks.fields.assignee')

  return (
    <>
      <PickerField
        label={label}
        value={value?.displayName}
        placeholder={t('tasks.unassigned')}
        hint={hint}
        icon={UserRound}
        accessory={value && <GuestBadge person={value} />}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <PickerSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        useItems={useCandidates.bind(null, projectId, isShared)}
        describeItem={describeMember}
        selectedIds={value ? [value.userId] : []}
        onSelect={onChange}
      />
    </>
  )
}
