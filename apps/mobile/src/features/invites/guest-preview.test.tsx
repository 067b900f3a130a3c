import { screen } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildMember, buildPartner, buildProject, PROJECT_ID } from '../../../dev/testing/rows'

it('sends no guest invite before its preview has loaded', async () => {
  const api = createApi()
  api.addRows('partners', buildPartner())
  api.addRows('projects', buildProject())
  api.setResponse('get', '/workspaces/{id}/guest-preview', () => {
    throw new Refusal(422, 'validation_failed')
  })
  await renderApp({ api })
  await press('Projects', 'tab')
  await press('Partners', 'radio')
  await press(/Northwind Ltd/)
  await press('Invite contact')
  await fill('Email', 'jon@northwind.example')
  await press(/^Projects:/)
  await press(/^Spring launch/, 'checkbox')
  await press('Done')
  await press('Send invite')
  expect(await screen.findByText(/^Check what they will see/)).toBeVisible()
  expect(api.listRows('invites')).toEqual([])
})

it('names a former partner before a guest is added to a project', async () => {
  const api = createApi()
  const route = '/projects/{id}/members/{userId}'
  api.addRows('projects', buildProject())
  api.addRows('members', buildMember({ role: 'guest' }))
  api.setResponse('get', '/projects/{id}/members', () => ({ items: [], nextCursor: null }))
  api.setResponse('put', route, () => undefined)
  api.setResponse('get', '/workspaces/{id}/guest-preview', () => ({
    projects: [
      {
        projectId: PROJECT_ID,
        projectName: 'Spring launch',
        history: { taskCount: 1, fileCount: 0, eventCount: 0, noteCount: 0, messageCount: 0 },
        otherPartners: [{ id: 'fabrikam', name: 'Fabrikam', involvement: 'former' }],
        otherGuests: [],
      },
    ],
  }))
  await renderApp({ api })
  await press('Projects', 'tab')
  await press(/^Spring launch/)
  await press('Add member')
  await press(/Ada Lind/, 'radio')
  expect(await screen.findByText('Fabrikam used to be in this project.')).toBeVisible()
  expect(api.listRequests('put', route)).toEqual([])
  await press('Add guest')
  expect(api.listRequests('put', route)).toHaveLength(1)
})
