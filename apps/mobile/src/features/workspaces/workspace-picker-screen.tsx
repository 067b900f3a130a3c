import Building from 'lucide-react-native/icons/building'
import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import Info from 'lucide-react-native/icons/info'
import Link from 'lucide-react-native/icons/link'
import Plus from 'lucide-react-native/icons/plus'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Badge,
  CardList,
  EmptyState,
  Header,
  IconButton,
  NameTile,
  NavigationRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  TabHeader,
} from '../../components'
import { useSession } from '../../hooks/use-session'
import { type Workspace, WorkspaceContext } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { selectWorkspace } from '../../stores/preferences'
import { ConfirmEmailRow } from '../auth/confirm-email-row'
import { useNeedsEmailConfirmation } from '../auth/queries'
import { ReceivedInvites, useHasReceivedInvites } from '../invites/received-invites'
import { deselectWorkspace, useHasLostWorkspace, useWorkspaces } from './queries'

/** The first screen after sign-in, and the screen that Home's header opens to switch. */
export function WorkspacePickerScreen({ navigation }: ScreenProps<'WorkspacePicker'>) {
  const { t } = useTranslation()
  const { userId } = useSession()
  const currentWorkspace = useContext(WorkspaceContext)
  const workspaces = useWorkspaces()
  const hasInvites = useHasReceivedInvites()
  const hasLostWorkspace = useHasLostWorkspace()
  const needsConfirmation = useNeedsEmailConfirmation()
  const showsEmptyState = workspaces.data?.length === 0 && !hasInvites
  const title = t('workspaces.picker.title')
  const createLabel = t('workspaces.create.title')
  const createProps = {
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

  const profileButton = (
    <IconButton
      icon={CircleUserRound}
      label={t('profile.title')}
      onPress={() => navigation.navigate('Account')}
    />
  )
  const listHeader = (
    <>
      {hasLostWorkspace && (
        <Notice
          message={t('workspaces.picker.lostAccess')}
          tone="warning"
          icon={Info}
          action={{ label: t('invites.dismiss'), onPress: () => deselectWorkspace(userId) }}
        />
      )}
      {hasInvites && <ReceivedInvites />}
    </>
  )

  return (
    <Screen
      header={
        currentWorkspace ? (
          <Header title={title} />
        ) : (
          <TabHeader title={title} actions={profileButton} />
        )
      }
    >
      <CardList
        query={workspaces}
        sections={[
          {
            key: 'workspaces',
            title: hasInvites ? t('workspaces.picker.joined') : undefined,
            items: workspaces.data ?? [],
          },
        ]}
        getKey={({ id }) => id}
        renderItem={renderWorkspace}
        header={(hasLostWorkspace || hasInvites) && listHeader}
        empty={
          showsEmptyState && (
            <EmptyState
              icon={Building}
              title={t('workspaces.picker.emptyTitle')}
              message={t('workspaces.picker.emptyMessage')}
              action={{ label: createLabel, ...createProps }}
            />
          )
        }
        footer={
          <RowGroup>
            {!showsEmptyState && <NavigationRow title={createLabel} icon={Plus} {...createProps} />}
            <NavigationRow
              title={t('invites.paste.title')}
              caption={t('invites.paste.caption')}
              icon={Link}
              tone="info"
              onPress={() => navigation.navigate('PasteInvite')}
            />
            {needsConfirmation && <ConfirmEmailRow />}
          </RowGroup>
        }
      />
    </Screen>
  )
}
