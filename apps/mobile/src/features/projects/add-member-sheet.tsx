import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, PickerSheet, Sheet } from '../../components'
import { useLastDefinedValue } from '../../hooks/use-last-defined-value'
import { showErrorToast, showToast } from '../../stores/overlays'
import { GuestPreview } from '../invites/guest-preview'
import { useGuestPreview } from '../invites/queries'
import { describeMember } from '../people/member-row'
import { type Member, useMembers, useProjectMembers } from '../people/queries'
import { addProjectMember, type Project } from './queries'

function useCandidates(project: Project, search: string) {
  const memberIds = new Set(useProjectMembers(project.id, search).data?.map(({ userId }) => userId))
  const query = useMembers(search)
  const canJoin = ({ userId, role }: Member) =>
    !memberIds.has(userId) && (role !== 'guest' || project.type === 'external')
  return { ...query, data: query.data?.filter(canJoin) }
}

type ConfirmationProps = { projectId: string; userId: string; onConfirm(): void }

function GuestConfirmation({ projectId, userId, onConfirm }: ConfirmationProps) {
  const { t } = useTranslation()
  const preview = useGuestPreview({ projectIds: [projectId], userId })
  return (
    <>
      <GuestPreview query={preview} />
      <Button
        label={t('invites.preview.addConfirm')}
        onPress={onConfirm}
        disabled={!preview.data}
        requiresConnection
      />
    </>
  )
}

type Props = { project: Project; isOpen: boolean; onClose(): void }

export function AddMemberSheet({ project, ...sheet }: Props) {
  const { t } = useTranslation()
  const [pendingGuest, setPendingGuest] = useState<Member | null>(null)
  const guest = useLastDefinedValue(pendingGuest)

  function addMember({ userId, displayName }: Member) {
    setPendingGuest(null)
    addProjectMember(project, userId).then(
      () => showToast({ message: t('projects.members.added', { name: displayName }) }),
      showErrorToast,
    )
  }

  return (
    <>
      <PickerSheet
        {...sheet}
        title={t('projects.members.add')}
        emptyMessage={t('projects.members.everyoneAdded')}
        useItems={useCandidates.bind(null, project)}
        describeItem={describeMember}
        selectedIds={[]}
        onSelect={(member) => (member.role === 'guest' ? setPendingGuest : addMember)(member)}
      />
      {guest && (
        <Sheet
          title={t('invites.preview.addTitle', { name: guest.displayName })}
          isOpen={pendingGuest !== null}
          onClose={() => setPendingGuest(null)}
        >
          <GuestConfirmation
            projectId={project.id}
            userId={guest.userId}
            onConfirm={() => addMember(guest)}
          />
        </Sheet>
      )}
    </>
  )
}
