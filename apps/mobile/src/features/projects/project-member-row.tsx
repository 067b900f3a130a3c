import UserMinus from 'lucide-react-native/icons/user-minus'
import { useTranslation } from 'react-i18next'
import { useSession } from '../../hooks/use-session'
import { useIsStaff } from '../../hooks/use-workspace'
import { requestConfirmation, showErrorToast, showMenu } from '../../stores/overlays'
import { MemberRow } from '../people/member-row'
import type { Member } from '../people/queries'
import { type Project, removeProjectMember } from './queries'

export function ProjectMemberRow({ project, member }: { project: Project; member: Member }) {
  const { t } = useTranslation()
  const isSelf = useSession().userId === member.userId
  const label = t(isSelf ? 'projects.members.leave' : 'projects.members.remove')

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: isSelf ? label : t('projects.members.removeTitle', { name: member.displayName }),
      message: t(isSelf ? 'projects.members.leaveMessage' : 'projects.members.removeMessage'),
      confirmLabel: label,
      isDestructive: true,
    })
    if (isConfirmed) await removeProjectMember(project, member.userId).catch(showErrorToast)
  }

  function openMenu() {
    showMenu({
      title: member.displayName,
      actions: [
        {
          label,
          icon: UserMinus,
          onPress: confirmRemoval,
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  return <MemberRow member={member} onPress={useIsStaff() ? openMenu : undefined} />
}
