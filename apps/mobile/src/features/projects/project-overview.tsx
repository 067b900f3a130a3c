import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Card,
  QueryContent,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonBlock,
  StatCard,
  Text,
} from '../../components'
import type { en } from '../../i18n/en'
import { useAppNavigation } from '../../lib/navigation'
import { spacing } from '../../theme'
import { UpcomingEventsSection } from '../calendar/event-sections'
import { CompletionCard } from './completion-card'
import { ProjectMembersSection } from './project-members-section'
import { type Project, useProjectDashboard } from './queries'

export type ProjectTabName = keyof typeof en.projects.detail.tabs

type Props = { project: Project; onOpenTab(name: ProjectTabName): void }

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={166} />
    <SkeletonBlock height={80} />
  </Skeleton>
)

export function ProjectOverview({ project, onOpenTab }: Props) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <ScrollContent>
      <QueryContent query={useProjectDashboard(project.id)} skeleton={skeleton}>
        {(dashboard) => (
          <>
            <CompletionCard dashboard={dashboard} />
            <View style={styles.stats}>
              <StatCard
                label={t('projects.overview.overdue')}
                value={dashboard.overdueTaskCount}
                icon={AlarmClock}
                tone="danger"
                onPress={() =>
                  navigation.navigate('TaskList', {
                    filter: { projectId: project.id, overdue: true },
                  })
                }
                isWide
              />
              <StatCard
                label={t('projects.overview.files')}
                value={dashboard.fileCount}
                icon={Paperclip}
                tone="info"
                onPress={() => onOpenTab('files')}
                isWide
              />
            </View>
            <UpcomingEventsSection
              events={dashboard.upcomingEvents}
              onSeeAll={() => onOpenTab('events')}
            />
          </>
        )}
      </QueryContent>
      <ProjectMembersSection project={project} />
      {project.description ? (
        <Section title={t('projects.overview.about')}>
          <Card>
            <Text selectable>{project.description}</Text>
          </Card>
        </Section>
      ) : null}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.sm },
})
