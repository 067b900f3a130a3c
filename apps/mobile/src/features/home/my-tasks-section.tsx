import ListChecks from 'lucide-react-native/icons/list-checks'
import ListTodo from 'lucide-react-native/icons/list-todo'
import { useTranslation } from 'react-i18next'
import { Card, EmptyState, IconTile, QueryContent, Row, RowGroup, Section } from '../../components'
import { useAppNavigation } from '../../lib/navigation'
import { useTasks } from '../tasks/queries'
import { TaskRow } from '../tasks/task-row'

const PREVIEW_COUNT = 5
const OPEN_TASKS = { filter: 'open' } as const

/** The user's next open tasks. `hasAnyTask` also counts the ones that are done. */
export function MyTasksSection({ hasAnyTask }: { hasAnyTask: boolean }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const query = useTasks(OPEN_TASKS)

  if (!hasAnyTask && !query.data?.length) {
    return (
      <Card style={{ padding: 0 }}>
        <EmptyState
          icon={ListTodo}
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          action={{ label: t('tasks.create'), onPress: () => navigation.navigate('TaskForm', {}) }}
        />
      </Card>
    )
  }
  return (
    <Section
      title={t('home.myTasks')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('TaskList', { filter: OPEN_TASKS }),
      }}
    >
      <QueryContent query={query}>
        {(tasks) => (
          <RowGroup>
            {tasks.slice(0, PREVIEW_COUNT).map((task) => (
              <TaskRow key={task.id} task={task} showsProject showsVisibility />
            ))}
            {tasks.length === 0 && (
              <Row
                title={t('home.allDone')}
                leading={<IconTile icon={ListChecks} tone="success" />}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  )
}
