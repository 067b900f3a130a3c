import { act, screen, waitFor } from '@testing-library/react-native'
import { buildEvent } from '../../../dev/testing/calendar-rows'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'

async function openEvent(fields = {}) {
  const api = createApi()
  const event = buildEvent(fields)
  api.addRows('events', event)
  api.setResponse('put', '/events/{id}/follow', ({ body }) => Object.assign(event, body))
  api.setResponse(
    'delete',
    '/events/{id}/follow',
    () => void Object.assign(event, { isFollowing: false }),
  )
  const app = await renderApp({ api })
  await press('Calendar', 'tab')
  await press(/Launch review/)
  await screen.findByText('Nobody yet')
  return { ...app, event }
}

it('sends only the last RSVP that was given offline', async () => {
  const { api, setOnline } = await openEvent()
  await setOnline(false)
  await press('Going', 'radio')
  await press('Maybe', 'radio')
  await screen.findByRole('radio', { name: 'Maybe', checked: true })
  await setOnline(true)
  await waitFor(() =>
    expect(api.listRequests('put', '/events/{id}/follow')).toMatchObject([
      { body: { rsvp: 'maybe' } },
    ]),
  )
})

it('unfollows an event', async () => {
  const { api } = await openEvent()
  await press('Unfollow')
  await waitFor(() => expect(api.listRequests('delete', '/events/{id}/follow')).toHaveLength(1))
  expect(await screen.findByText('You won’t be reminded')).toBeVisible()
})

it('sends only the fields that were edited', async () => {
  const { api } = await openEvent({
    startsAt: '2999-01-05T09:00:00Z',
    endsAt: '2999-01-05T10:00:00Z',
  })
  await press('Edit event')
  await fill('Location or call link', 'Room 2')
  await press('Save')
  await waitFor(() =>
    expect(api.listRequests('patch', '/events/{id}').map(({ body }) => body)).toEqual([
      { location: 'Room 2' },
    ]),
  )
})

it('removes a deleted event from the agenda', async () => {
  await openEvent()
  await press('Delete event')
  await press('Delete')
  expect(await screen.findByText('Nothing coming up')).toBeVisible()
})

it('offers no write in an archived project', async () => {
  await openEvent({ canFollow: false, canEdit: false, canDelete: false })
  expect(
    screen.queryByRole('button', { name: /Unfollow|Edit event|Delete event|Take notes/ }),
  ).toBeNull()
})

it('does not restore an unreadable event from a cached list', async () => {
  const { api, sockets, event } = await openEvent()
  api.setResponse('get', '/events/{id}', () => Promise.reject(new Refusal(404, 'not_found')))
  const data = { entity: 'event', id: event.id, workspaceId: event.workspaceId }
  await act(async () => sockets[0].receiveFrame({ type: 'entity.changed', data }))
  expect(await screen.findByText('No longer available')).toBeVisible()
})
