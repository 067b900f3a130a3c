import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ListTodo from 'lucide-react-native/icons/list-todo'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  QueryContent,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  StatCard,
  TabHeader,
} from '../../components'
import type { Schemas } from '../../lib/api'
import { useAppNavigation } from '../../lib/navigation'
import { spacing } from '../../theme'
import { UpNextSection } from '../calendar/event-sections'
import { ActivityButton } from '../notifications/activity-button'
import { NewTaskButton } from '../tasks/new-task-button'
import { CompletedCard } from './completed-card'
import { MyTasksSection } from './my-tasks-section'
import { usePersonalDashboard } from './queries'
import { WorkspaceSwitch } from './workspace-switch'

function HomeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.stats}>
        <SkeletonBlock flex={1} height={130} />
        <SkeletonBlock flex={1} height={130} />
        <SkeletonBlock flex={1} height={130} />
      </View>
      <SkeletonBlock height={204} />
    </Skeleton>
  )
}

export function HomeScreen() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTasks = (filter: Schemas['AssignedTaskFilter']) =>
    navigation.navigate('TaskList', { filter: { filter } })

  return (
    <Screen
      header={
        <TabHeader
          title={<WorkspaceSwitch />}
          actions={
            <>
              <ActivityButton />
              <NewTaskButton />
            </>
          }
        />
      }
    >
      <ScrollContent>
        <QueryContent query={usePersonalDashboard()} skeleton={<HomeSkeleton />}>
          {(dashboard) => (
            <>
              <View style={styles.stats}>
                <StatCard
                  label={t('home.cards.open')}
                  value={dashboard.openTaskCount}
                  icon={ListTodo}
                  tone="primary"
                  onPress={() => openTasks('open')}
                />
                <StatCard
                  label={t('home.cards.overdue')}
                  value={dashboard.overdueTaskCount}
                  icon={AlarmClock}
                  tone="danger"
                  onPress={() => openTasks('overdue')}
                />
                <StatCard
                  label={t('home.cards.events')}
                  value={dashboard.upcomingEventCount}
                  icon={CalendarDays}
                  tone="info"
                  onPress={() => navigation.navigate('UpcomingEvents')}
                />
              </View>
              <CompletedCard
                weeks={dashboard.completedByWeek}
                onPress={() => openTasks('completed_this_week')}
              />
              <UpNextSection />
              <MyTasksSection hasAnyTask={dashboard.assignedTaskCount > 0} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.sm },
})
