import { useInfiniteQuery } from '@tanstack/react-query'
import { useRowQuery } from '../../hooks/use-row-query'
import type { RowWriter } from '../../hooks/use-save-row'
import { useWorkspace } from '../../hooks/use-workspace'
import { api, type Schemas } from '../../lib/api'
import {
  createPagedQuery,
  getSearchOptions,
  invalidateEntity,
  listCachedItems,
  queryClient,
  updateCachedItems,
} from '../../lib/query'

export type Partner = Schemas['PartnerResponse']
export type PartnerStatus = Schemas['PartnerStatus']
export type PartnerFields = Omit<Schemas['PartnerCreate'], 'id'>
export type Contact = Schemas['ContactResponse']
export type ContactFields = Omit<Schemas['ContactCreate'], 'id'>

const partnerKeys = {
  lists: (workspaceId: string) => [workspaceId, 'partner', 'list'],
  detail: (workspaceId: string, id: string) => [workspaceId, 'partner', 'detail', id],
  contacts: (workspaceId: string, id: string) => [workspaceId, 'partner', 'contacts', id],
}

export function usePartners(search: string, status?: PartnerStatus) {
  const { id } = useWorkspace()
  return useInfiniteQuery({
    ...createPagedQuery([...partnerKeys.lists(id), { search, status }], (cursor, signal) =>
      api.get('/workspaces/{id}/partners', {
        path: { id },
        query: { query: search, status, cursor },
        signal,
      }),
    ),
    ...getSearchOptions(search),
  })
}

export function usePartner(id: string) {
  const workspaceId = useWorkspace().id
  return useRowQuery(
    {
      queryKey: partnerKeys.detail(workspaceId, id),
      queryFn: ({ signal }) => api.get('/partners/{id}', { path: { id }, signal }),
    },
    () => listCachedItems<Partner>(partnerKeys.lists(workspaceId)).find((row) => row.id === id),
  )
}

function cachePartner(partner: Partner): Partner {
  queryClient.setQueryData(partnerKeys.detail(partner.workspaceId, partner.id), partner)
  invalidateEntity(partner.workspaceId, 'partner')
  return partner
}

export function usePartnerWriter(): RowWriter<PartnerFields, Partner> {
  const path = { id: useWorkspace().id }
  return {
    create: (body) => api.post('/workspaces/{id}/partners', { path, body }).then(cachePartner),
    update: (id, body) => api.patch('/partners/{id}', { path: { id }, body }).then(cachePartner),
  }
}

export async function deletePartner({ id, workspaceId }: Partner): Promise<void> {
  await api.delete('/partners/{id}', { path: { id } })
  updateCachedItems<Partner>(partnerKeys.lists(workspaceId), (rows) =>
    rows.filter((row) => row.id !== id),
  )
  invalidateEntity(workspaceId, 'partner')
}

export function useContacts(partnerId: string) {
  return useInfiniteQuery(
    createPagedQuery(partnerKeys.contacts(useWorkspace().id, partnerId), (cursor, signal) =>
      api.get('/partners/{id}/contacts', { path: { id: partnerId }, query: { cursor }, signal }),
    ),
  )
}

export function useContactWriter(partnerId: string) {
  const workspaceId = useWorkspace().id
  const refreshPartner = () => invalidateEntity(workspaceId, 'partner')
  const writer: RowWriter<ContactFields, Contact> = {
    create: (body) =>
      api
        .post('/partners/{id}/contacts', { path: { id: partnerId }, body })
        .finally(refreshPartner),
    update: (id, body) =>
      api.patch('/contacts/{id}', { path: { id }, body }).finally(refreshPartner),
  }
  const deleteContact = (id: string) =>
    api.delete('/contacts/{id}', { path: { id } }).finally(refreshPartner)
  return { ...writer, delete: deleteContact }
}
