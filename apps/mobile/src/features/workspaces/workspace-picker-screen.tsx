import Building from 'lucide-react-native/icons/building'
import LogOut from 'lucide-react-native/icons/log-out'
import Plus from 'lucide-react-native/icons/plus'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Badge,
  Button,
  CardList,
  EmptyState,
  Header,
  IconButton,
  NameTile,
  Row,
  Screen,
  TabHeader,
} from '../../components'
import { useSession } from '../../hooks/use-session'
import { type Workspace, WorkspaceContext } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { selectWorkspace } from '../../stores/preferences'
import { useSignOut } from '../auth/queries'
import { useWorkspaces } from './queries'

/** The first screen after sign-in, and the screen that Home's header opens to switch. */
export function WorkspacePickerScreen({ navigation }: ScreenProps<'WorkspacePicker'>) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const currentWorkspace = useContext(WorkspaceContext)
  const workspaces = useWorkspaces()
  const signOut = useSignOut()
  const title = t('workspaces.picker.title')
  const createAction = {
    label: t('workspaces.create.title'),
    onPress: () => navigation.navigate('CreateWorkspace'),
    requiresConnection: true,
  }

  function renderWorkspace({ id, name, role }: Workspace) {
    const isCurrent = id === currentWorkspace?.id
    return (
      <Row
        title={name}
        caption={t(`common.roles.${role}`)}
        leading={<NameTile name={name} initialCount={2} />}
        trailing={isCurrent && <Badge label={t('workspaces.picker.current')} tone="primary" />}
        hasChevron={!isCurrent}
        onPress={() => (isCurrent ? navigation.goBack() : selectWorkspace(userId, id))}
      />
    )
  }

  const signOutButton = <IconButton icon={LogOut} label={t('profile.signOut')} onPress={signOut} />
  return (
    <Screen
      header={
        currentWorkspace ? (
          <Header title={title} />
        ) : (
          <TabHeader title={title} actions={signOutButton} />
        )
      }
    >
      <CardList
        query={workspaces}
        items={workspaces.data}
        getKey={({ id }) => id}
        renderItem={renderWorkspace}
        empty={
          <EmptyState
            icon={Building}
            title={t('workspaces.picker.emptyTitle')}
            message={t('workspaces.picker.emptyMessage')}
            action={createAction}
          />
        }
        footer={
          Boolean(workspaces.data?.length) && (
            <Button {...createAction} variant="outline" icon={Plus} />
          )
        }
      />
    </Screen>
  )
}
