import ListTodo from 'lucide-react-native/icons/list-todo'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { type Project, useProjectDashboard } from '../projects/queries'
import { useTasks } from './queries'
import { TASK_STATUSES } from './task'
import { TaskRow } from './task-row'

export function ProjectTasks({ project }: { project: Project }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const tasks = useTasks({ projectId: project.id })
  const serverCounts = useProjectDashboard(project.id).data?.taskCountByStatus
  const sections = TASK_STATUSES.map((status) => {
    const items = tasks.data?.filter((task) => task.status === status) ?? []
    const count = tasks.hasNextPage ? serverCounts?.[status] : items.length
    return { key: status, title: t(`tasks.statuses.${status}`), count, items }
  })

  return (
    <CardList
      query={tasks}
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(task) => <TaskRow task={task} showsVisibility={project.type === 'external'} />}
      empty={
        <EmptyState
          icon={ListTodo}
          title={t('tasks.empty.project.title')}
          message={t('tasks.empty.project.message')}
          action={
            !project.archived && {
              label: t('tasks.create'),
              onPress: () => navigation.navigate('TaskForm', { project }),
            }
          }
        />
      }
    />
  )
}
