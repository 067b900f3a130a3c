import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { type FieldProps, type PagedQueryState, PickerField, PickerSheet } from '../../components'
import { t } from '../../i18n'
import { describeMember } from '../people/member-row'
import { type Member, type Person, useMembers } from '../people/queries'
import { useCandidates } from '../tasks/assignee-field'

type Audience = {
  projectId: string | null
  /** Guests are offered only for a shared item. */
  isShared: boolean
  /** Someone who takes part in any case, and is not offered. */
  excludedId?: string | null
}

type Props = FieldProps &
  Audience & {
    placeholder: string
    value: Person[]
    onChange(people: Person[]): void
    /** Resolves to false if `person` is not to be added after all. */
    confirmAddition?(person: Person): Promise<boolean>
  }

function filterMembers(query: PagedQueryState<Member[]>, { isShared, excludedId }: Audience) {
  const isOffered = ({ userId, role }: Member) =>
    userId !== excludedId && (isShared || role !== 'guest')
  return { ...query, data: query.data?.filter(isOffered) }
}

function useWorkspacePeople(audience: Audience, search: string) {
  return filterMembers(useMembers(search), audience)
}

function useProjectPeople(projectId: string, audience: Audience, search: string) {
  return filterMembers(useCandidates(projectId, audience.isShared, search), audience)
}

export function formatPeople(people: Person[]): string {
  return people
    .map(({ displayName: name, role }) =>
      role === 'guest' ? t('calendar.fields.guestName', { name }) : name,
    )
    .join(', ')
}

/** Chooses an event's invitees or a note's attendees, among those who could read it. */
export function PeopleField(props: Props) {
  const { projectId, isShared, excludedId, value, onChange, confirmAddition, ...field } = props
  const [isOpen, setIsOpen] = useState(false)
  const audience = { projectId, isShared, excludedId }
  const selectedIds = value.map(({ userId }) => userId)

  async function togglePerson({ userId, displayName, avatarUrl, role, isFormerMember }: Member) {
    const person = { userId, displayName, avatarUrl, role, isFormerMember }
    if (selectedIds.includes(userId)) onChange(value.filter((other) => other.userId !== userId))
    else if (!confirmAddition || (await confirmAddition(person))) onChange([...value, person])
  }

  return (
    <>
      <PickerField
        {...field}
        value={formatPeople(value)}
        icon={Users}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      <PickerSheet<Member>
        // The two hooks differ, so the sheet mounts anew when the project changes.
        key={projectId}
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        useItems={
          projectId
            ? useProjectPeople.bind(null, projectId, audience)
            : useWorkspacePeople.bind(null, audience)
        }
        describeItem={describeMember}
        selectedIds={selectedIds}
        onSelect={togglePerson}
        isMultiple
      />
    </>
  )
}
