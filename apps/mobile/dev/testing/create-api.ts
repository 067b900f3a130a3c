import type { Schemas } from '../../src/lib/api'
import { InMemoryApi } from './in-memory-api'
import {
  buildAccount,
  buildPartner,
  buildPersonalDashboard,
  buildProject,
  buildProjectDashboard,
  buildTask,
  buildWorkspace,
} from './rows'

/** An API with one empty workspace, in which the user has `role`. */
export function createApi(role: Schemas['Role'] = 'owner'): InMemoryApi {
  const api = new InMemoryApi({
    workspaces: buildWorkspace,
    partners: buildPartner,
    projects: buildProject,
    tasks: buildTask,
  })
  api.addRows('workspaces', buildWorkspace({ role }))
  api.setResponse('get', '/health/live', () => ({ status: 'ok' as const }))
  api.setResponse('get', '/server', () => ({ signupMode: 'open' as const, isMailConfigured: true }))
  api.setResponse('get', '/invites', () => ({ items: [], nextCursor: null }))
  api.setResponse('get', '/account', () => buildAccount())
  api.setResponse('get', '/workspaces/{id}/dashboard', () => buildPersonalDashboard())
  api.setResponse('get', '/projects/{id}/dashboard', () => buildProjectDashboard())
  api.setResponse('get', '/workspaces/{id}/unread-summary', () => ({ unreadCount: 0 }))
  api.setResponse('get', '/notifications/unread-count', () => ({ unreadCount: 0 }))
  api.setResponse('get', '/account/reminders', () => ({ items: [] }))
  api.setResponse('put', '/account/device-token', () => undefined)
  return api
}
