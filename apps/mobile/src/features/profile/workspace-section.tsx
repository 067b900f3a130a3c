import DoorOpen from 'lucide-react-native/icons/door-open'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { NameTile, NavigationRow, Row, RowGroup, Section } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useWorkspace } from '../../hooks/use-workspace'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { leaveWorkspace } from '../workspaces/queries'

export function WorkspaceSection() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { userId } = useSession()
  const { id, name, role } = useWorkspace()

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.leave.title', { name }),
      message: t('workspaces.leave.message'),
      confirmLabel: t('workspaces.leave.action'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await leaveWorkspace(id, userId)
    showToast({ message: t('workspaces.leave.done', { name }) })
  }

  return (
    <Section title={t('profile.workspace')}>
      <RowGroup>
        <Row
          title={name}
          caption={joinCaption(t(`common.roles.${role}`), t('profile.switchWorkspace'))}
          leading={<NameTile name={name} initialCount={2} />}
          onPress={() => navigation.navigate('WorkspacePicker')}
          hasChevron
        />
        {role === 'owner' ? (
          <NavigationRow
            title={t('settings.title')}
            icon={Settings}
            tone="info"
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
        ) : (
          <NavigationRow
            title={t('workspaces.leave.action')}
            icon={DoorOpen}
            tone="muted"
            hasChevron={false}
            onPress={() => confirmLeaving().catch(showErrorToast)}
            requiresConnection
          />
        )}
      </RowGroup>
    </Section>
  )
}
