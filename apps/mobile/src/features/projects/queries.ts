import { queryOptions, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useRowQuery } from '../../hooks/use-row-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { getTimeZone } from '../../lib/dates'
import {
  createPagedQuery,
  getSearchOptions,
  invalidateEntity,
  listCachedItems,
  queryClient,
  updateCachedItems,
} from '../../lib/query'

export type Project = Schemas['ProjectResponse']
export type ProjectSummary = Schemas['ProjectSummary']
export type ProjectFields = Omit<Schemas['ProjectCreate'], 'id'>
export type ProjectDashboard = Schemas['ProjectDashboard']
export type GroupedProject = Schemas['GroupedProject']

type ProjectFilter = {
  search?: string
  archived?: boolean
  partnerId?: string
  type?: Project['type']
}

const projectKeys = {
  lists: (workspaceId: string) => [workspaceId, 'project', 'list'],
  groupedLists: (workspaceId: string) => [workspaceId, 'project', 'grouped'],
  detail: (workspaceId: string, id: string | null) => [workspaceId, 'project', 'detail', id],
}

export function createProjectsQuery(id: string, { search = '', ...filter }: ProjectFilter = {}) {
  return createPagedQuery([...projectKeys.lists(id), search, filter], (cursor, signal) => {
    const query = { ...filter, query: search, timeZone: getTimeZone(), cursor }
    return api.get('/workspaces/{id}/projects', { path: { id }, query, signal })
  })
}

export function createGroupedProjectsQuery(
  id: string,
  groupBy: Schemas['ProjectGrouping'],
  search = '',
) {
  return createPagedQuery([...projectKeys.groupedLists(id), search, groupBy], (cursor, signal) => {
    const query = { groupBy, query: search, timeZone: getTimeZone(), cursor }
    return api.get('/workspaces/{id}/grouped-projects', { path: { id }, query, signal })
  })
}

export function useProjects(filter: ProjectFilter = {}) {
  return useInfiniteQuery({
    ...createProjectsQuery(useWorkspace().id, filter),
    ...getSearchOptions(filter.search ?? ''),
  })
}

export function useGroupedProjects(groupBy: Schemas['ProjectGrouping'], search: string) {
  return useInfiniteQuery({
    ...createGroupedProjectsQuery(useWorkspace().id, groupBy, search),
    ...getSearchOptions(search),
  })
}

function findCachedProject(workspaceId: string, id: string | null): Project | undefined {
  const grouped = listCachedItems<GroupedProject>(projectKeys.groupedLists(workspaceId))
  return [
    ...listCachedItems<ProjectSummary>(projectKeys.lists(workspaceId)),
    ...grouped.map(({ project }) => project),
  ].find((project) => project.id === id)
}

/** Fetches nothing while `id` is null. */
export function createProjectQuery(workspaceId: string, id: string | null) {
  return queryOptions({
    queryKey: projectKeys.detail(workspaceId, id),
    queryFn: id ? ({ signal }) => api.get('/projects/{id}', { path: { id }, signal }) : skipToken,
  })
}

export function useProject(id: string | null) {
  const workspaceId = useWorkspace().id
  return useRowQuery(createProjectQuery(workspaceId, id), () => findCachedProject(workspaceId, id))
}

export function createProjectDashboardQuery(workspaceId: string, id: string) {
  return queryOptions({
    queryKey: [workspaceId, 'dashboard', 'project', id],
    queryFn: ({ signal }) =>
      api.get('/projects/{id}/dashboard', {
        path: { id },
        query: { timeZone: getTimeZone() },
        signal,
      }),
  })
}

export function useProjectDashboard(id: string) {
  return useQuery(createProjectDashboardQuery(useWorkspace().id, id))
}

function cacheProject(project: Project): Project {
  queryClient.setQueryData(projectKeys.detail(project.workspaceId, project.id), project)
  invalidateEntity(project.workspaceId, 'project')
  return project
}

export function updateProject(id: string, body: Schemas['ProjectUpdate']): Promise<Project> {
  return api.patch('/projects/{id}', { path: { id }, body }).then(cacheProject)
}

export function useProjectWriter(): RowWriter<ProjectFields, Project> {
  const path = { id: useWorkspace().id }
  return {
    create: (body) => api.post('/workspaces/{id}/projects', { path, body }).then(cacheProject),
    update: updateProject,
  }
}

export async function deleteProject(
  { id, workspaceId }: Project,
  confirmationName: string,
): Promise<void> {
  await api.delete('/projects/{id}', { path: { id }, body: { confirmationName } })
  updateCachedItems<ProjectSummary>(projectKeys.lists(workspaceId), (rows) =>
    rows.filter((row) => row.id !== id),
  )
  updateCachedItems<GroupedProject>(projectKeys.groupedLists(workspaceId), (rows) =>
    rows.filter((row) => row.project.id !== id),
  )
  invalidateEntity(workspaceId, 'project')
}

export async function addProjectMember(
  { id, workspaceId }: Project,
  userId: string,
): Promise<void> {
  await api.put('/projects/{id}/members/{userId}', { path: { id, userId } })
  invalidateEntity(workspaceId, 'project')
}

export async function removeProjectMember(
  { id, workspaceId }: Project,
  userId: string,
): Promise<void> {
  await api.delete('/projects/{id}/members/{userId}', { path: { id, userId } })
  invalidateEntity(workspaceId, 'project')
}
