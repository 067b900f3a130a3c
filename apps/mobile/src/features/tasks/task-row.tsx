import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Avatar,
  GuestBadge,
  Icon,
  SyncBadge,
  Text,
  Touchable,
  VisibilityBadge,
} from '../../components'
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
  const assignee = showsProject ? null : task.assignee
  const details = joinCaption(
    !isDone && task.priority !== 'normal' && t(`tasks.priorities.${task.priority}`),
    showsProject && task.projectName,
  )

  function changeStatus(status: TaskStatus) {
    playSuccessHaptic()
    writer.changeStatus(task, status)
  }

  return (
    // The key keeps a recycled list cell from staying swiped open for another task.
    <StatusSwipe key={task.id} task={task} onChange={changeStatus}>
      {(isRevealed) => (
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
          <Touchable
            onPress={
              isRevealed ? undefined : () => navigation.navigate('TaskDetail', { taskId: task.id })
            }
            style={styles.content}
          >
            <View style={styles.text}>
              <Text variant="rowTitle" color={isDone ? 'muted' : 'text'} numberOfLines={2}>
                {task.title}
              </Text>
              <View style={styles.details}>
                <Text variant="caption" color="muted" numberOfLines={1} style={styles.caption}>
                  <Text variant="caption" color={isOverdue(task) ? 'danger' : 'muted'}>
                    {task.completedAt ? formatCompletedAt(task.completedAt) : formatDueDate(task)}
                  </Text>
                  {details && ` · ${details}`}
                </Text>
                {showsVisibility && <VisibilityBadge visibility={task.visibility} />}
                <SyncBadge state={task.syncState} />
              </View>
            </View>
            {assignee && <GuestBadge person={assignee} />}
            {assignee && <Avatar person={assignee} size="sm" />}
          </Touchable>
        </View>
      )}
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
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  caption: { flexShrink: 1 },
})
