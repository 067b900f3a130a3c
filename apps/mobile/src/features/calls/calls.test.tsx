import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { buildEvent, buildNote } from '../../../dev/testing/calendar-rows'
import { buildChannel, buildPerson, CHANNEL_ID } from '../../../dev/testing/chat-rows'
import { createApi } from '../../../dev/testing/create-api'
import { buildCall, FakeCalls } from '../../../dev/testing/fake-calls'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { useSessionStore } from '../../stores/session'

const CALL = buildCall({ channelId: CHANNEL_ID, starter: buildPerson({ displayName: 'Ben' }) })

async function renderWithCalls(script, api = createApi()) {
  const calls = new FakeCalls(script)
  api.setResponse('post', '/channels/{id}/calls', () => CALL)
  api.setResponse('get', '/channels/{id}/changes', () => ({ items: [], nextCursor: null }))
  api.addRows('channels', buildChannel())
  return { ...(await renderApp({ api, services: { calls } })), calls }
}

async function openChannel(script, rows = []) {
  const api = createApi()
  api.addRows('calls', ...rows)
  const app = await renderWithCalls(script, api)
  await press(/Chat/, 'tab')
  await press(/^Launch crew/)
  return app
}

async function startCall(script) {
  const app = await openChannel(script)
  app.api.setResponse('get', '/calls/{id}', () => CALL)
  await press('Start video call')
  await screen.findByRole('button', { name: 'Notes' })
  return { ...app, client: app.calls.clients[0] }
}

async function receiveCall(call = CALL) {
  const app = await renderWithCalls()
  app.api.addRows('calls', { ...call })
  await act(async () => {
    app.sockets[0].acceptConnection()
    app.sockets[0].receiveFrame({ type: 'call.started', data: call })
  })
  await screen.findByText('Ben started a video call')
  return app
}

const listTileLabels = () => screen.getAllByRole('img').map((tile) => tile.props['aria-label'])

it('shows 25 participants on three pages', async () => {
  await startCall({ participantCount: 25 })
  const tileCounts = []
  for (const number of [1, 2, 3]) {
    await screen.findByText(`Page ${number} of 3`)
    tileCounts.push(listTileLabels().length)
    await press('Next page')
  }
  expect(tileCounts).toEqual([9, 9, 7])
})

it('moves a speaker from page 3 to the start of page 1', async () => {
  const { client } = await startCall({ participantCount: 25 })
  expect(listTileLabels()).not.toContain('Person 24')
  await act(async () => client.setSpeaker(24))
  await waitFor(() => expect(listTileLabels()[0]).toBe('Person 24, speaking'))
  expect(client.videoParticipantIds).toContain('participant-24')
})

it('subscribes to the video of the visible page only', async () => {
  const { client } = await startCall({ participantCount: 11 })
  await press('Next page')
  expect(client.videoParticipantIds).toEqual(['participant-10', 'participant-9'])
  await press('Back')
  expect(client.videoParticipantIds).toEqual([])
})

it.each([
  ['Mute', { isMuted: true }],
  ['Turn camera off', { isCameraEnabled: false }],
  ['Switch camera', { isFrontCamera: false }],
  ['Turn speaker off', { isSpeakerOn: false }],
  ['Leave call', { status: 'ended' }],
])('applies %s to the call', async (label, expected) => {
  const { client } = await startCall()
  await press(label)
  expect(client.store.getState()).toMatchObject(expected)
})

it('keeps the call in a bar on other screens', async () => {
  const { calls } = await startCall()
  await press('Back')
  await press('Return to call: Launch team')
  expect(await screen.findByRole('button', { name: 'Notes' })).toBeVisible()
  expect(calls.clients.map(({ store }) => store.getState().status)).toEqual(['connected'])
})

it('shows in the bar whether the camera is on', async () => {
  const { client } = await startCall()
  await press('Back')
  expect(await screen.findByText(/ · Camera on$/)).toBeVisible()
  await act(async () => client.setCameraEnabled(false))
  expect(screen.queryByText(/Camera on$/)).toBeNull()
})

it('stays in the channel after a failed join and offers Retry', async () => {
  await openChannel({ joinErrorCodes: ['call_timeout'] })
  await press('Start video call')
  await screen.findByText('Couldn’t connect to the call')
  expect(screen.getByLabelText('Message')).toBeVisible()
  await press('Retry')
  expect(await screen.findByRole('button', { name: 'Notes' })).toBeVisible()
})

it('starts no call while offline', async () => {
  const { calls, setOnline } = await openChannel()
  await screen.findByRole('button', { name: 'Start audio call' })
  await setOnline(false)
  await press('Start audio call')
  expect(calls.clients).toEqual([])
})

it('links to Settings when the microphone is denied', async () => {
  const { calls } = await startCall({ deniedDevices: ['audio'] })
  await press(/Allow the microphone in Settings/)
  expect(calls.openedSettingsCount).toBe(1)
})

it('leaves the call on sign-out', async () => {
  const { client } = await startCall()
  await act(async () => useSessionStore.setState({ session: null }))
  expect(client.store.getState().status).toBe('ended')
})

it('pauses the camera in the background', async () => {
  const listeners = []
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener)
    return { remove: jest.fn() }
  })
  const { client } = await startCall()
  const cameraStates = []
  for (const status of ['background', 'active']) {
    await act(async () => listeners.map((listener) => listener(status)))
    cameraStates.push(client.store.getState().isCameraEnabled)
  }
  expect(cameraStates).toEqual([false, true])
})

it('keeps an open note when the call ends', async () => {
  const { api, client } = await startCall()
  api.setResponse('post', '/workspaces/{id}/notes', ({ body }) => ({
    ...buildNote(body),
    savedRevision: 1,
  }))
  await press('Notes')
  await fill('Note', 'Agreed')
  await act(async () => client.endCall('call_ended'))
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Agreed')
  await waitFor(() =>
    expect(api.listRequests('post', '/workspaces/{id}/notes')).toMatchObject([
      { body: { callId: CALL.id, body: 'Agreed' } },
    ]),
  )
})

it('answers an incoming call without starting another', async () => {
  const { api } = await receiveCall()
  await press('Answer')
  await screen.findByRole('button', { name: 'Notes' })
  expect(api.listRequests('post', '/channels/{id}/calls')).toEqual([])
})

it('withdraws the prompt when the call ends', async () => {
  const { api, sockets } = await receiveCall()
  api.listRows('calls')[0].isIncoming = false
  await act(async () => sockets[0].receiveFrame({ type: 'call.updated', data: CALL }))
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull())
})

it('keeps the prompt when a call starts in a muted channel', async () => {
  const { api, sockets } = await receiveCall()
  const mutedCall = buildCall({ id: 'call-2', channelId: 'muted-channel', isIncoming: false })
  api.addRows('calls', mutedCall)
  await act(async () => sockets[0].receiveFrame({ type: 'call.started', data: mutedCall }))
  expect(screen.getByRole('button', { name: 'Answer' })).toBeVisible()
})

it('joins from the card while another participant is joining', async () => {
  const { api, sockets } = await openChannel({}, [CALL])
  let sendResponse = (_call) => undefined
  const response = new Promise((resolve) => {
    sendResponse = resolve
  })
  api.setResponse('get', '/calls/{id}', () => response)
  await act(async () => sockets[0].acceptConnection())
  await press('Join: Video call')
  await act(async () => sockets[0].receiveFrame({ type: 'call.updated', data: CALL }))
  await act(async () => sendResponse(CALL))
  expect(await screen.findByRole('button', { name: 'Notes' })).toBeVisible()
})

it('shows the length of an ended call on its card', async () => {
  const times = { startedAt: '2027-01-04T09:00:00Z', endedAt: '2027-01-04T10:05:30Z' }
  await openChannel({}, [{ ...CALL, ...times, attendeeCount: 3 }])
  expect(await screen.findByText(/3 people · 1 h 5 min$/)).toBeVisible()
})

it('joins the call of an event from its screen', async () => {
  const api = createApi()
  const event = buildEvent({ callRoom: 'room' })
  api.addRows('events', event)
  api.setResponse('post', '/events/{id}/calls', () => buildCall({ eventId: event.id }))
  await renderWithCalls({}, api)
  await press('Calendar', 'tab')
  await press(/^Launch review/)
  await screen.findByText('Nobody is in the call')
  await press('Join: Launch review')
  expect(await screen.findByRole('button', { name: 'Leave call' })).toBeVisible()
  expect(api.listRequests('post', '/events/{id}/calls')).toHaveLength(1)
})

it('creates an event with a Liaise call', async () => {
  const api = createApi()
  api.setResponse('post', '/workspaces/{id}/events', () => buildEvent())
  await renderWithCalls({}, api)
  await press('Calendar', 'tab')
  await press('New event')
  await fill('Title', 'Launch review')
  await press('Liaise call', 'radio')
  await press('Create event')
  expect(api.listRequests('post', '/workspaces/{id}/events')).toMatchObject([
    { body: { hasCall: true } },
  ])
})
