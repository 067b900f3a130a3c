// Task writes go through the outbox. Each payload holds the task as it looks after the write.
import { t } from '../../i18n'
import { api, type Schemas } from '../../lib/api'
import { formatDay, parseCalendarDate } from '../../lib/dates'
import { ignoreNotFound, type OutboxOperation } from '../../lib/outbox'
import { cacheTask, evictTask } from './cache'
import type { Task } from './task'

export type TaskChanges = Schemas['TaskUpdate']
export type TaskSource = Pick<Schemas['TaskCreate'], 'sourceNoteId' | 'sourceMessageId'>

/** The fields of a task that a write can set. */
export function getWritableFields(task: Task) {
  const { title, description, assigneeId, dueDate, priority, status, visibility } = task
  return { title, description, assigneeId, dueDate, priority, status, visibility }
}

function describeChanges(task: Task, changes: TaskChanges): string {
  const dueDate = task.dueDate && formatDay(parseCalendarDate(task.dueDate))
  const lines = [
    changes.title,
    changes.description,
    changes.status && `${t('tasks.fields.status')}: ${t(`tasks.statuses.${task.status}`)}`,
    changes.priority && `${t('tasks.fields.priority')}: ${t(`tasks.priorities.${task.priority}`)}`,
    changes.projectId && `${t('tasks.fields.project')}: ${task.projectName}`,
    changes.visibility && t(`common.visibility.${task.visibility}`),
    'dueDate' in changes && `${t('tasks.fields.dueDate')}: ${dueDate ?? t('tasks.noDueDate')}`,
    'assigneeId' in changes &&
      `${t('tasks.fields.assignee')}: ${task.assignee?.displayName ?? t('tasks.unassigned')}`,
  ]
  return lines.filter(Boolean).join('\n')
}

export const createTaskOperation: OutboxOperation<{ task: Task; source?: TaskSource }, Task> = {
  kind: 'task.create',
  send: ({ payload: { task, source } }) =>
    api.post('/projects/{id}/tasks', {
      path: { id: task.projectId },
      body: { ...getWritableFields(task), ...source, id: task.id, completedAt: task.completedAt },
    }),
  applyResult: (_item, task) => cacheTask(task),
  describe: ({ task }) => ({
    title: t('tasks.unsent.create', { project: task.projectName }),
    text: describeChanges(task, { title: task.title, description: task.description }),
  }),
}

export const updateTaskOperation: OutboxOperation<{ task: Task; changes: TaskChanges }, Task> = {
  kind: 'task.update',
  send: ({ id, entityId, payload }) =>
    api.patch('/tasks/{id}', { path: { id: entityId }, body: payload.changes, idempotencyKey: id }),
  applyResult: (_item, task) => cacheTask(task),
  describe: ({ task, changes }) => ({
    title: t('tasks.unsent.update', { title: task.title }),
    text: describeChanges(task, changes),
  }),
}

export const deleteTaskOperation: OutboxOperation<{ task: Task }> = {
  kind: 'task.delete',
  send: ({ entityId }) =>
    api.delete('/tasks/{id}', { path: { id: entityId } }).catch(ignoreNotFound),
  applyResult: ({ payload }) => evictTask(payload.task),
  describe: ({ task }) => ({ title: t('tasks.unsent.delete', { title: task.title }), text: '' }),
}

export const taskOperations = [createTaskOperation, updateTaskOperation, deleteTaskOperation]
