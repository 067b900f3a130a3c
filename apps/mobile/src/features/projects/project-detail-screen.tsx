import Archive from 'lucide-react-native/icons/archive'
import { type ComponentType, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, FallbackScreen, Header, Screen, SubTabs } from '../../components'
import { useIsStaff } from '../../hooks/use-workspace'
import type { ScreenProps } from '../../lib/navigation'
import { ProjectEvents } from '../calendar/event-lists'
import { NewEventButton } from '../calendar/new-event-button'
import { ProjectChannel } from '../chat/project-channel'
import { AddFilesButton, ProjectFiles } from '../files/project-files'
import { NewNoteButton, NoteList } from '../notes/note-lists'
import { NewTaskButton } from '../tasks/new-task-button'
import { ProjectTasks } from '../tasks/project-tasks'
import { formatProjectType } from './format'
import { ProjectMenuButton } from './project-menu-button'
import { ProjectOverview, type ProjectTabName } from './project-overview'
import { type Project, useProject } from './queries'

type ProjectTab = {
  Content: ComponentType<{ project: Project; onOpenTab(name: ProjectTabName): void }>
  /** The header's button. An archived project always shows its menu instead. */
  Action: ComponentType<{ project: Project }>
}

const TABS: Record<ProjectTabName, ProjectTab> = {
  overview: { Content: ProjectOverview, Action: ProjectMenuButton },
  tasks: { Content: ProjectTasks, Action: NewTaskButton },
  files: { Content: ProjectFiles, Action: AddFilesButton },
  notes: { Content: NoteList, Action: NewNoteButton },
  events: { Content: ProjectEvents, Action: NewEventButton },
  channel: { Content: ProjectChannel, Action: ProjectMenuButton },
}

export function ProjectDetailScreen({ route, navigation }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const [tabName, setTabName] = useState<ProjectTabName>('overview')
  const query = useProject(route.params.projectId)
  const project = query.data
  if (!project) return <FallbackScreen title={t('projects.detail.title')} query={query} />

  const openTab = (name: ProjectTabName) =>
    name === 'channel' && project.isMember
      ? navigation.navigate('Channel', { channelId: project.channelId })
      : setTabName(name)
  const { Content } = TABS[tabName]
  const Action = project.archived ? ProjectMenuButton : TABS[tabName].Action
  const choices = (Object.keys(TABS) as ProjectTabName[]).map((value) => ({
    value,
    label: t(`projects.detail.tabs.${value}`),
  }))
  return (
    <Screen
      header={
        <>
          <Header
            title={project.name}
            caption={isStaff ? formatProjectType(project) : undefined}
            actions={<Action project={project} />}
          />
          <SubTabs choices={choices} value={tabName} onChange={openTab} />
        </>
      }
    >
      {project.archived && (
        <Banner message={t('projects.archived.banner')} icon={Archive} tone="muted" />
      )}
      <Content project={project} onOpenTab={openTab} />
    </Screen>
  )
}
