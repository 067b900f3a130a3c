import Calendar from 'lucide-react-native/icons/calendar'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Flag from 'lucide-react-native/icons/flag'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Avatar,
  Badge,
  Card,
  FallbackScreen,
  GuestBadge,
  Header,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SegmentedControl,
  SyncBadge,
  Text,
  VisibilityBadge,
} from '../../components'
import { type ScreenProps, useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast, showToast } from '../../stores/overlays'
import { spacing } from '../../theme'
import { formatCompletedAt, formatDueDate } from './format'
import { useTask } from './queries'
import { isOverdue, TASK_STATUSES, type Task } from './task'
import { STATUS_TONES } from './task-status'
import { useTaskWriter } from './use-task-writer'

function TaskFacts({ task }: { task: Task }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { assignee } = task
  return (
    <RowGroup>
      <Row
        title={
          assignee?.displayName ?? t(task.assigneeId ? 'tasks.formerAssignee' : 'tasks.unassigned')
        }
        caption={t('tasks.fields.assignee')}
        leading={
          assignee ? <Avatar person={assignee} /> : <IconTile icon={UserRound} tone="muted" />
        }
        trailing={assignee && <GuestBadge person={assignee} />}
      />
      <Row
        title={formatDueDate(task)}
        caption={t('tasks.fields.dueDate')}
        leading={<IconTile icon={Calendar} tone={isOverdue(task) ? 'danger' : 'info'} />}
        trailing={isOverdue(task) && <Badge label={t('tasks.overdue')} tone="danger" />}
      />
      <Row
        title={t(`tasks.priorities.${task.priority}`)}
        caption={t('tasks.fields.priority')}
        leading={<IconTile icon={Flag} tone={task.priority === 'high' ? 'warning' : 'muted'} />}
      />
      <Row
        title={task.projectName}
        caption={t('tasks.fields.project')}
        leading={<IconTile icon={FolderKanban} />}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: task.projectId })}
        hasChevron
      />
    </RowGroup>
  )
}

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation()
  const writer = useTaskWriter()
  const query = useTask(route.params.taskId)
  const task = query.data
  if (!task) return <FallbackScreen title={t('tasks.title')} query={query} />

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('tasks.delete.title'),
      message: t('tasks.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await writer.deleteTask(task)
    navigation.goBack()
    showToast({ message: t('tasks.delete.done') })
  }

  const actions = (
    <>
      {task.canDelete && (
        <IconButton
          icon={Trash}
          label={t('tasks.delete.action')}
          onPress={() => confirmDeletion().catch(showErrorToast)}
        />
      )}
      {task.canEdit && (
        <IconButton
          icon={Pencil}
          label={t('tasks.edit')}
          onPress={() => navigation.navigate('TaskForm', { task })}
        />
      )}
    </>
  )
  return (
    <Screen header={<Header title={t('tasks.title')} actions={actions} />}>
      <ScrollContent>
        <View style={styles.heading}>
          <Text role="heading" variant="title" selectable style={styles.title}>
            {task.title}
          </Text>
          {task.completedAt ? (
            <Badge label={formatCompletedAt(task.completedAt)} tone="success" icon={CircleCheck} />
          ) : (
            !task.canChangeStatus && (
              <Badge label={t(`tasks.statuses.${task.status}`)} tone={STATUS_TONES[task.status]} />
            )
          )}
          <VisibilityBadge visibility={task.visibility} />
          <SyncBadge state={task.syncState} />
        </View>
        {task.canChangeStatus && (
          <SegmentedControl
            label={t('tasks.fields.status')}
            choices={TASK_STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
            value={task.status}
            onChange={(status) => writer.changeStatus(task, status)}
          />
        )}
        {task.description ? (
          <Card>
            <Text selectable>{task.description}</Text>
          </Card>
        ) : null}
        <TaskFacts task={task} />
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tight,
    paddingHorizontal: spacing.xs,
  },
  title: { width: '100%' },
})
