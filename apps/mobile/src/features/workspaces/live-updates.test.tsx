import { act, screen, waitFor } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { press, renderApp } from '../../../dev/testing/render-app'
import { buildProject, PROJECT_ID, WORKSPACE_ID } from '../../../dev/testing/rows'

async function openProjectList() {
  const api = createApi('guest')
  api.addRows('projects', buildProject())
  const { sockets } = await renderApp({ api })
  await press('Projects', 'tab')
  await screen.findByText('Spring launch')
  return { api, receiveFrame: (frame) => act(async () => sockets[0].receiveFrame(frame)) }
}

it('refetches a list when another person changes its entity', async () => {
  const { api, receiveFrame } = await openProjectList()
  api.listRows('projects')[0].name = 'Summer launch'
  await receiveFrame({
    type: 'entity.changed',
    data: { entity: 'project', id: PROJECT_ID, workspaceId: WORKSPACE_ID },
  })
  expect(await screen.findByText('Summer launch')).toBeVisible()
})

it('drops cached rows when the access revision rises, before any refetch answers', async () => {
  const { api, receiveFrame } = await openProjectList()
  api.listRows('workspaces')[0].accessRevision = 1
  api.setResponse('get', '/workspaces/{id}/projects', () => new Promise(() => undefined))
  await receiveFrame({
    type: 'access.changed',
    data: { workspaceId: WORKSPACE_ID, accessRevision: 1 },
  })
  await waitFor(() => expect(screen.queryByText('Spring launch')).toBeNull())
})
