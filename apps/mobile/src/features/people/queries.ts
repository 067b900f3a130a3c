import { useInfiniteQuery } from '@tanstack/react-query'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import { createPagedQuery, getSearchOptions } from '../../lib/query'

export type Person = Schemas['Person']
export type Member = Schemas['MemberResponse']

export function createMembersQuery(id: string, search = '') {
  return createPagedQuery([id, 'member', 'workspace', search], (cursor, signal) =>
    api.get('/workspaces/{id}/members', { path: { id }, query: { query: search, cursor }, signal }),
  )
}

export function createProjectMembersQuery(workspaceId: string, id: string, search = '') {
  return createPagedQuery([workspaceId, 'member', 'project', id, search], (cursor, signal) =>
    api.get('/projects/{id}/members', { path: { id }, query: { query: search, cursor }, signal }),
  )
}

/** The workspace's members, as far as the user may know them. */
export function useMembers(search = '') {
  return useInfiniteQuery({
    ...createMembersQuery(useWorkspace().id, search),
    ...getSearchOptions(search),
  })
}

export function useProjectMembers(projectId: string, search = '') {
  return useInfiniteQuery({
    ...createProjectMembersQuery(useWorkspace().id, projectId, search),
    ...getSearchOptions(search),
  })
}
