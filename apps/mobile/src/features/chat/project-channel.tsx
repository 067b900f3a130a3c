import { useMutation } from '@tanstack/react-query'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { useTranslation } from 'react-i18next'
import { EmptyState, ScrollContent } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useAppNavigation } from '../../lib/navigation'
import { showErrorToast } from '../../stores/overlays'
import { addProjectMember, type Project } from '../projects/queries'

/** The Channel sub-tab, which staff see when they are not members of the project. */
export function ProjectChannel({ project }: { project: Project }) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const navigation = useAppNavigation()
  const openChannel = () => navigation.navigate('Channel', { channelId: project.channelId })
  const joining = useMutation({
    mutationFn: () => addProjectMember(project, userId),
    onError: showErrorToast,
  })
  const joinAction = !project.archived && {
    label: t('chat.join.action'),
    onPress: () => joining.mutate(undefined, { onSuccess: openChannel }),
    requiresConnection: true,
  }
  const state = project.isMember ? 'member' : 'nonMember'
  return (
    <ScrollContent>
      <EmptyState
        icon={MessagesSquare}
        title={t(`chat.join.${state}Title`)}
        message={t(`chat.join.${state}Message`)}
        action={
          project.isMember ? { label: t('chat.join.open'), onPress: openChannel } : joinAction
        }
      />
    </ScrollContent>
  )
}
