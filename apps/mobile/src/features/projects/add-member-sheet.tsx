import { useTranslation } from 'react-i18next'
import { PickerSheet } from '../../components'
import { showErrorToast, showToast } from '../../stores/overlays'
import { describeMember } from '../people/member-row'
import { type Member, useMembers, useProjectMembers } from '../people/queries'
import { addProjectMember, type Project } from './queries'

function useCandidates(project: Project, search: string) {
  const memberIds = new Set(useProjectMembers(project.id).data?.map(({ userId }) => userId))
  const query = useMembers(search)
  const canJoin = ({ userId, role }: Member) =>
    !memberIds.has(userId) && (role !== 'guest' || project.type === 'external')
  return { ...query, data: query.data?.filter(canJoin) }
}

type Props = { project: Project; isOpen: boolean; onClose(): void }

export function AddMemberSheet({ project, ...sheet }: Props) {
  const { t } = useTranslation()

  async function addMember(member: Member) {
    await addProjectMember(project, member.userId)
    showToast({ message: t('projects.members.added', { name: member.displayName }) })
  }

  return (
    <PickerSheet
      {...sheet}
      title={t('projects.members.add')}
      emptyMessage={t('projects.members.everyoneAdded')}
      useItems={useCandidates.bind(null, project)}
      describeItem={describeMember}
      selectedIds={[]}
      onSelect={(member) => addMember(member).catch(showErrorToast)}
    />
  )
}
