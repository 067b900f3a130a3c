import { useInfiniteQuery } from '@tanstack/react-query'
import { useRowQuery } from '../../hooks/use-row-query'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import {
  ACCOUNT_KEY,
  createPagedQuery,
  invalidateEntity,
  listCachedItems,
  queryClient,
  updateCachedItems,
} from '../../lib/query'
import type { FileItem } from './file'

const fileKeys = {
  lists: (workspaceId: string) => [workspaceId, 'file', 'project'],
  detail: (workspaceId: string, id: string) => [workspaceId, 'file', 'detail', id],
}

export function createProjectFilesQuery(workspaceId: string, id: string) {
  return createPagedQuery([...fileKeys.lists(workspaceId), id], (cursor, signal) =>
    api.get('/projects/{id}/files', { path: { id }, query: { cursor }, signal }),
  )
}

export function useProjectFiles(projectId: string) {
  return useInfiniteQuery(createProjectFilesQuery(useWorkspace().id, projectId))
}

export function useFile(id: string) {
  const workspaceId = useWorkspace().id
  return useRowQuery(
    {
      queryKey: fileKeys.detail(workspaceId, id),
      queryFn: ({ signal }) => api.get('/files/{id}/metadata', { path: { id }, signal }),
    },
    () => listCachedItems<FileItem>(fileKeys.lists(workspaceId)).find((file) => file.id === id),
  )
}

export function createFile(body: Schemas['FileCreate']): Promise<FileItem> {
  return api.post('/files', { body })
}

/** Shows a finished upload at the top of its project's list. */
export function cacheUploadedFile(file: FileItem): void {
  updateCachedItems<FileItem>(
    [...fileKeys.lists(file.workspaceId), file.projectId],
    (rows, pageIndex) => {
      const otherRows = rows.filter(({ id }) => id !== file.id)
      return pageIndex === 0 ? [file, ...otherRows] : otherRows
    },
  )
  invalidateEntity(file.workspaceId, 'file')
}

export async function updateFile(id: string, body: Schemas['FileUpdate']): Promise<void> {
  const file = await api.patch('/files/{id}', { path: { id }, body })
  queryClient.setQueryData(fileKeys.detail(file.workspaceId, id), file)
  updateCachedItems<FileItem>(fileKeys.lists(file.workspaceId), (rows) =>
    rows.map((row) => (row.id === id ? file : row)),
  )
  invalidateEntity(file.workspaceId, 'file')
}

export async function deleteFile(workspaceId: string, id: string): Promise<void> {
  await api.delete('/files/{id}', { path: { id } })
  updateCachedItems<FileItem>(fileKeys.lists(workspaceId), (rows) =>
    rows.filter((row) => row.id !== id),
  )
  invalidateEntity(workspaceId, 'file')
}

/** Rows of every workspace embed the user's avatar, so all of them are refetched. */
export function cacheAvatarUrl(avatarUrl: string | null): void {
  queryClient.setQueryData<Schemas['AccountResponse']>(
    ACCOUNT_KEY,
    (account) => account && { ...account, avatarUrl },
  )
  void queryClient.invalidateQueries()
}

export async function deleteAvatar(): Promise<void> {
  await api.delete('/account/avatar', {})
  cacheAvatarUrl(null)
}
