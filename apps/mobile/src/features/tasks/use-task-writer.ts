import { useTranslation } from 'react-i18next'
import { pickChangedFields } from '../../lib/forms/changes'
import { useOutbox } from '../../lib/outbox'
import { showErrorToast, showToast } from '../../stores/overlays'
import {
  createTaskOperation,
  deleteTaskOperation,
  getWritableFields,
  type TaskChanges,
  type TaskSource,
  updateTaskOperation,
} from './operations'
import type { Task, TaskStatus } from './task'

/** Returns `task` in `status`. A task that stays done keeps the time of its completion. */
export function applyStatus(task: Task, status: TaskStatus): Task {
  const completedAt = status === 'done' ? (task.completedAt ?? new Date().toISOString()) : null
  return { ...task, status, completedAt }
}

function listChanges(previous: Task, next: Task): TaskChanges {
  const changes: TaskChanges = pickChangedFields(previous, getWritableFields(next))
  if (changes.status) changes.completedAt = next.completedAt
  if (next.projectId !== previous.projectId) {
    // The server would otherwise choose the visibility of a moved task, not the one that was shown.
    Object.assign(changes, { projectId: next.projectId, visibility: next.visibility })
  }
  return changes
}

/** Each write resolves once it is in the outbox, from which lists show it at once. */
export function useTaskWriter() {
  const { t } = useTranslation()
  const outbox = useOutbox()
  const getTarget = (task: Task) => ({ workspaceId: task.workspaceId, entityId: task.id })

  function createTask(task: Task, source?: TaskSource): Promise<void> {
    return outbox.enqueue(createTaskOperation, { ...getTarget(task), payload: { task, source } })
  }

  async function updateTask(previous: Task, task: Task): Promise<void> {
    const changes = listChanges(previous, task)
    if (Object.keys(changes).length === 0) return
    if (await outbox.amend(createTaskOperation, task.id, (payload) => ({ ...payload, task })))
      return
    await outbox.enqueue(updateTaskOperation, { ...getTarget(task), payload: { task, changes } })
  }

  async function deleteTask(task: Task): Promise<void> {
    if (await outbox.cancelCreate(createTaskOperation, task.id)) return
    await outbox.enqueue(deleteTaskOperation, { ...getTarget(task), payload: { task } })
  }

  /** Changes the status, and offers Undo. */
  function changeStatus(task: Task, status: TaskStatus): void {
    if (status === task.status) return
    const changed = applyStatus(task, status)
    const action = {
      label: t('common.undo'),
      onPress: () => updateTask(changed, task).catch(showErrorToast),
    }
    updateTask(task, changed).then(
      () => showToast({ message: t(`tasks.statusToasts.${status}`), action }),
      showErrorToast,
    )
  }

  return { createTask, updateTask, deleteTask, changeStatus }
}
