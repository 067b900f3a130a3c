import { randomUUID } from 'expo-crypto'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceField, FormScreen, Notice, TextField, VisibilityField } from '../../components'
import { useSession } from '../../hooks/use-session'
import { useIsStaff, useWorkspace } from '../../hooks/use-workspace'
import { fieldConstraints } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import type { Person } from '../people/queries'
import { useSelf } from '../people/use-self'
import { ProjectField } from '../projects/project-field'
import { type Project, useProject } from '../projects/queries'
import { AssigneeField } from './assignee-field'
import { DueDateField } from './due-date-field'
import { TASK_STATUSES, type Task } from './task'
import {
  buildTask,
  getDefaultValues,
  getDefaultVisibility,
  type TaskFormValues,
} from './task-form-values'
import { useTaskWriter } from './use-task-writer'

const PRIORITIES: Task['priority'][] = ['low', 'normal', 'high']
const EDITED = { shouldDirty: true, shouldValidate: true }
const constraints = fieldConstraints.TaskCreate

export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const writer = useTaskWriter()
  const identity = { workspaceId: useWorkspace().id, creatorId: useSession().userId }
  const form = useForm({ defaultValues: getDefaultValues(params, useSelf(), isStaff) })
  const { control } = form
  const [project, assignee, visibility] = form.watch(['project', 'assignee', 'visibility'])
  const isInternal = useProject(project?.id ?? null).data?.type === 'internal'
  const [assigneeHint, setAssigneeHint] = useState<string>()
  const [hasChosenStaffOnly, setHasChosenStaffOnly] = useState(false)

  function setAssignee(person: Person | null) {
    form.setValue('assignee', person, EDITED)
    form.setValue('assigneeId', person?.userId ?? null, EDITED)
    setAssigneeHint(undefined)
  }

  /** A guest cannot follow a task out of their project, or into team only. */
  function unassignGuest() {
    if (assignee?.role !== 'guest') return
    setAssignee(null)
    setAssigneeHint(t('tasks.fields.guestUnassigned', { name: assignee.displayName }))
  }

  function changeVisibility(value: Task['visibility']) {
    form.setValue('visibility', value, EDITED)
    setHasChosenStaffOnly(value === 'staff_only')
    if (value === 'staff_only') unassignGuest()
  }

  function changeProject(selected: Project) {
    if (selected.id === project?.id) return
    form.setValue('project', { id: selected.id, name: selected.name }, EDITED)
    // A project's default never widens the audience that the user chose.
    if (!hasChosenStaffOnly)
      form.setValue('visibility', getDefaultVisibility(selected, params, isStaff), EDITED)
    if (isStaff) unassignGuest()
    // A guest can assign only the project's members, and this person may not be one.
    else if (assignee?.userId !== identity.creatorId) setAssignee(null)
  }

  function saveTask(values: TaskFormValues) {
    if (params.task) return writer.updateTask(params.task, buildTask(params.task, values))
    return writer.createTask(
      buildTask({ ...identity, id: randomUUID() }, values),
      params.draft?.source,
    )
  }

  return (
    <FormScreen
      title={t(params.task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      onSubmit={saveTask}
      submitLabel={params.task ? undefined : t('tasks.create')}
      worksOffline
    >
      <TextField
        control={control}
        name="title"
        label={t('tasks.fields.title')}
        constraints={constraints.title}
        nextField="description"
        autoFocus={!params.task}
      />
      <TextField
        control={control}
        name="description"
        label={t('tasks.fields.description')}
        constraints={constraints.description}
        multiline
      />
      <Controller
        control={control}
        name="project"
        rules={{ required: t('tasks.fields.projectRequired') }}
        render={({ fieldState }) => (
          <ProjectField
            label={t('tasks.fields.project')}
            placeholder={t('tasks.fields.projectPlaceholder')}
            value={project}
            onChange={changeProject}
            error={fieldState.error?.message}
          />
        )}
      />
      {project && isStaff && !isInternal && (
        <VisibilityField value={visibility} onChange={changeVisibility} />
      )}
      {project && !isStaff && (
        <Notice message={t('tasks.fields.guestAudience')} tone="muted" icon={Users} />
      )}
      {project && (
        <AssigneeField
          projectId={project.id}
          isShared={visibility === 'shared'}
          value={assignee}
          onChange={setAssignee}
          hint={assigneeHint}
        />
      )}
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
      <ChoiceField
        control={control}
        name="priority"
        label={t('tasks.fields.priority')}
        choices={PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('tasks.fields.status')}
        choices={TASK_STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
      />
    </FormScreen>
  )
}
