import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar, Icon, Row, SyncBadge, Text, Touchable, VisibilityBadge } from '../../components'
import { playSuccessHaptic } from '../../lib/haptics'
import { useAppNavigation } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { size, spacing } from '../../theme'
import { formatCompletedAt, formatDueDate } from './format'
import { StatusSwipe } from './status-swipe'
import { isOverdue, type Task, type TaskStatus } from './task'
import { STATUS_ICONS, STATUS_TONES } from './task-status'
import { useTaskWriter } from './use-task-writer'

type Props = {
  task: Task
  /** In a list of the user's own tasks, the project takes the place of the assignee. */
  showsProject?: boolean
  /** In an internal project every task is team only, so the badge would say nothing. */
  showsVisibility?: boolean
}

export function TaskRow({ task, showsProject, showsVisibility }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const writer = useTaskWriter()
  const isDone = task.status === 'done'
  const details = joinCaption(
    !isDone && task.priority !== 'normal' && t(`tasks.priorities.${task.priority}`),
    showsProject && task.projectName,
    !showsProject && task.assignee?.role === 'guest' && t('common.roles.guest'),
  )

  function changeStatus(status: TaskStatus) {
    playSuccessHaptic()
    writer.changeStatus(task, status)
  }

  return (
    // The key keeps a recycled list cell from staying swiped open for another task.
    <StatusSwipe key={task.id} task={task} onChange={changeStatus}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.status === 'in_progress' ? 'mixed' : isDone}
          disabled={!task.canChangeStatus}
          onPress={() => changeStatus(isDone ? 'todo' : 'done')}
          style={styles.checkbox}
        >
          <Icon icon={STATUS_ICONS[task.status]} color={STATUS_TONES[task.status]} size="lg" />
        </Touchable>
        <Row
          title={task.title}
          titleColor={isDone ? 'muted' : 'text'}
          caption={
            <>
              <Text variant="caption" color={isOverdue(task) ? 'danger' : 'muted'}>
                {task.completedAt ? formatCompletedAt(task.completedAt) : formatDueDate(task)}
              </Text>
              {details && ` · ${details}`}
            </>
          }
          trailing={
            <>
              <View style={styles.badges}>
                <SyncBadge state={task.syncState} />
                {showsVisibility && <VisibilityBadge visibility={task.visibility} />}
              </View>
              {!showsProject && task.assignee && <Avatar person={task.assignee} size="sm" />}
            </>
          }
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          style={styles.content}
        />
      </View>
    </StatusSwipe>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    width: size.touchTarget + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  content: { flex: 1, gap: spacing.sm, paddingLeft: 0 },
  badges: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
})
