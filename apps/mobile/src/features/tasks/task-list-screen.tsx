import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'
import { CardList, EmptyState, Header, Screen } from '../../components'
import type { ScreenProps } from '../../lib/navigation'
import { useProject } from '../projects/queries'
import { NewTaskButton } from './new-task-button'
import { useTasks } from './queries'
import { TaskRow } from './task-row'

/** The tasks behind one figure of a dashboard. */
export function TaskListScreen({ route }: ScreenProps<'TaskList'>) {
  const { filter } = route.params
  const { t } = useTranslation()
  const tasks = useTasks(filter)
  const isProjectList = 'projectId' in filter
  const project = useProject(isProjectList ? filter.projectId : null).data
  const name = isProjectList ? 'overdue' : filter.filter

  return (
    <Screen
      header={
        <Header
          title={t(`home.cards.${name}`)}
          caption={isProjectList ? project?.name : t('home.myTasks')}
          actions={name === 'open' && <NewTaskButton />}
        />
      }
    >
      <CardList
        query={tasks}
        items={tasks.data}
        getKey={({ id }) => id}
        renderItem={(task) => (
          <TaskRow
            task={task}
            showsProject={!isProjectList}
            showsVisibility={project?.type !== 'internal'}
          />
        )}
        empty={
          <EmptyState
            icon={ListChecks}
            tone="success"
            title={t(`tasks.empty.${name}.title`)}
            message={t(`tasks.empty.${name}.message`)}
          />
        }
      />
    </Screen>
  )
}
