import Archive from 'lucide-react-native/icons/archive'
import FolderKanban from 'lucide-react-native/icons/folder-kanban'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  CardList,
  EmptyState,
  ListControls,
  type ListSection,
  NoMatches,
  type PagedQueryState,
  SearchInput,
  SegmentedControl,
} from '../../components'
import { useDebouncedValue } from '../../hooks/use-debounced-value'
import { useIsStaff } from '../../hooks/use-workspace'
import type { Schemas } from '../../lib/api'
import { useAppNavigation } from '../../lib/navigation'
import { type ProjectGrouping, usePreferencesStore } from '../../stores/preferences'
import { ProjectRow } from './project-row'
import {
  type GroupedProject,
  type ProjectSummary,
  useGroupedProjects,
  useProjects,
} from './queries'

const GROUPINGS: ProjectGrouping[] = ['keyword', 'partner', 'custom_group', 'none']

/** The server sorts entries by group, so each run of equal keys is one section. */
function listSections(entries: GroupedProject[], ungroupedTitle: string) {
  const sections: ListSection<ProjectSummary>[] = []
  for (const { group, project } of entries) {
    const key = `group:${group.key ?? ''}`
    if (sections.at(-1)?.key !== key) {
      sections.push({
        key,
        title: group.name ?? ungroupedTitle,
        count: group.projectCount,
        items: [],
      })
    }
    sections.at(-1)?.items.push(project)
  }
  return sections
}

type ResultsProps = {
  search: string
  query: PagedQueryState<unknown>
  sections: ListSection<ProjectSummary>[]
}

function ProjectResults({ search, query, sections }: ResultsProps) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isStaff = useIsStaff()
  const emptyState = (
    <EmptyState
      icon={FolderKanban}
      title={t('projects.emptyTitle')}
      message={t(isStaff ? 'projects.emptyMessage' : 'projects.guestEmptyMessage')}
      action={
        isStaff && {
          label: t('projects.create'),
          onPress: () => navigation.navigate('ProjectForm', {}),
          requiresConnection: true,
        }
      }
    />
  )
  return (
    <CardList
      query={query}
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(project) => <ProjectRow project={project} />}
      empty={search ? <NoMatches /> : emptyState}
      footer={
        <Button
          label={t('projects.archived.title')}
          icon={Archive}
          variant="ghost"
          isCompact
          onPress={() => navigation.navigate('ArchivedProjects')}
        />
      }
    />
  )
}

function FlatResults({ search }: { search: string }) {
  const query = useProjects({ search })
  return (
    <ProjectResults
      search={search}
      query={query}
      sections={[{ key: 'all', items: query.data ?? [] }]}
    />
  )
}

function GroupedResults({
  search,
  groupBy,
}: {
  search: string
  groupBy: Schemas['ProjectGrouping']
}) {
  const { t } = useTranslation()
  const query = useGroupedProjects(groupBy, search)
  const sections = listSections(query.data ?? [], t(`projects.ungrouped.${groupBy}`))
  return <ProjectResults search={search} query={query} sections={sections} />
}

export function ProjectList() {
  const { t } = useTranslation()
  const isStaff = useIsStaff()
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const grouping = usePreferencesStore((state) => state.projectGrouping)
  return (
    <>
      <ListControls>
        <SearchInput label={t('projects.search')} value={searchText} onChange={setSearchText} />
        {isStaff && (
          <SegmentedControl
            label={t('projects.groupBy')}
            choices={GROUPINGS.map((value) => ({ value, label: t(`projects.groupings.${value}`) }))}
            value={grouping}
            onChange={(projectGrouping) => usePreferencesStore.setState({ projectGrouping })}
          />
        )}
      </ListControls>
      {isStaff && grouping !== 'none' ? (
        <GroupedResults key={grouping} search={search} groupBy={grouping} />
      ) : (
        <FlatResults search={search} />
      )}
    </>
  )
}
