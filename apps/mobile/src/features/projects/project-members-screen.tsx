import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  CardList,
  FallbackScreen,
  Header,
  ListControls,
  NoMatches,
  Screen,
  SearchInput,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import type { ScreenProps } from '../../lib/navigation'
import { useProjectMembers } from '../people/queries'
import { ProjectMemberRow } from './project-member-row'
import { useProject } from './queries'

export function ProjectMembersScreen({ route }: ScreenProps<'ProjectMembers'>) {
  const { projectId } = route.params
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const members = useProjectMembers(projectId, useDebouncedValue(searchText.trim()))
  const query = useProject(projectId)
  const project = query.data
  const title = t('projects.members.title')
  if (!project) return <FallbackScreen title={title} query={query} />

  return (
    <Screen header={<Header title={title} caption={project.name} />}>
      <ListControls>
        <SearchInput label={t('common.search')} value={searchText} onChange={setSearchText} />
      </ListControls>
      <CardList
        query={members}
        items={members.data}
        getKey={({ userId }) => userId}
        renderItem={(member) => <ProjectMemberRow project={project} member={member} />}
        empty={<NoMatches />}
      />
    </Screen>
  )
}
