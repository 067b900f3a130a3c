import type { Schemas } from '../../lib/api'
import type { Person } from '../people/queries'
import type { Project } from '../projects/queries'
import type { TaskSource } from './operations'
import type { Task } from './task'
import { applyStatus } from './use-task-writer'

export type TaskFormParams = {
  /** The task to edit. */
  task?: Task
  /** The project of a new task. Without it, the task starts assigned to the user. */
  project?: Project
  /** A new task's text, taken from a note or a message. */
  draft?: {
    title: string
    description?: string
    source: TaskSource
    /** The project whose guests can read the source. In any other the task starts team only. */
    sharedWithProjectId?: string
  }
}

export type TaskFormValues = Pick<
  Task,
  'title' | 'description' | 'dueDate' | 'priority' | 'status' | 'visibility'
> & {
  project: { id: string; name: string } | null
  assigneeId: string | null
  assignee: Person | null
}

/** The visibility that a task gets when `project` is chosen for it. Guests always share. */
export function getDefaultVisibility(
  project: Project,
  { task, draft }: TaskFormParams,
  isStaff: boolean,
): Schemas['Visibility'] {
  if (!isStaff) return 'shared'
  if (task) return project.id === task.projectId ? task.visibility : 'staff_only'
  if (draft && draft.sharedWithProjectId !== project.id) return 'staff_only'
  return project.type === 'external' ? 'shared' : 'staff_only'
}

export function getDefaultValues(
  params: TaskFormParams,
  self: Person | null,
  isStaff: boolean,
): TaskFormValues {
  const { task, project, draft } = params
  if (task) {
    const { title, description, dueDate, priority, status, visibility, assigneeId, assignee } = task
    const project = { id: task.projectId, name: task.projectName }
    return {
      title,
      description,
      dueDate,
      priority,
      status,
      visibility,
      assigneeId,
      assignee,
      project,
    }
  }
  const assignee = project ? null : self
  return {
    title: draft?.title ?? '',
    description: draft?.description ?? '',
    project: project ? { id: project.id, name: project.name } : null,
    assignee,
    assigneeId: assignee?.userId ?? null,
    dueDate: null,
    priority: 'normal',
    status: 'todo',
    visibility: project ? getDefaultVisibility(project, params, isStaff) : 'staff_only',
  }
}

type TaskIdentity = Pick<Task, 'id' | 'workspaceId' | 'creatorId'>

/** Builds the row that lists show until the server has stored the task. */
export function buildTask(base: Task | TaskIdentity, { project, ...values }: TaskFormValues): Task {
  if (!project) throw new Error('buildTask needs values.project.')
  const task: Task = {
    completedAt: null,
    createdAt: new Date().toISOString(),
    sourceNoteId: null,
    sourceMessageId: null,
    sourceChannelId: null,
    commentCount: 0,
    canEdit: true,
    canChangeStatus: true,
    canDelete: true,
    ...base,
    ...values,
    title: values.title.trim(),
    projectId: project.id,
    projectName: project.name,
  }
  return applyStatus(task, values.status)
}
