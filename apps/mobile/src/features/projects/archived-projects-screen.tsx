import Archive from 'lucide-react-native/icons/archive'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  CardList,
  EmptyState,
  Header,
  ListControls,
  NoMatches,
  Screen,
  SearchInput,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { ProjectRow } from './project-row'
import { useProjects } from './queries'

export function ArchivedProjectsScreen() {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const projects = useProjects({ search, archived: true })
  return (
    <Screen header={<Header title={t('projects.archived.title')} />}>
      <ListControls>
        <SearchInput label={t('projects.search')} value={searchText} onChange={setSearchText} />
      </ListControls>
      <CardList
        query={projects}
        items={projects.data}
        getKey={({ id }) => id}
        renderItem={(project) => <ProjectRow project={project} />}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Archive}
              tone="muted"
              title={t('projects.archived.emptyTitle')}
              message={t('projects.archived.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  )
}
