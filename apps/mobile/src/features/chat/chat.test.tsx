import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildChannel, buildMessage, buildPerson, CHANNEL_ID } from '../../../dev/testing/chat-rows'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { USER_ID } from '../../../dev/testing/rows'
import { useSessionStore } from '../../stores/session'
import { eraseDrafts } from './drafts'
import * as messageText from './message-text'
import { useVisibleChannelStore } from './visible-channel'

const OWN_FIELDS = { authorId: USER_ID, author: buildPerson({ userId: USER_ID }) }

async function openChannel({ messages = [buildMessage()], channel = {}, role = 'owner' } = {}) {
  const api = createApi(role)
  api.addRows('channels', buildChannel(channel))
  api.addRows('messages', ...messages)
  api.setResponse('get', '/channels/{id}/changes', () => ({ items: [], nextCursor: null }))
  api.setResponse('put', '/channels/{id}/read', () => ({}))
  api.setResponse('post', '/channels/{id}/messages', ({ body }) =>
    buildMessage({ ...OWN_FIELDS, ...body, sequence: 9, revision: 9 }),
  )
  const app = await renderApp({ api })
  await press(/Chat/, 'tab')
  await press(/^Launch crew/)
  await screen.findByText(messages[0].body)
  return app
}

async function sendMessage(body) {
  await fill('Message', body)
  await press('Send')
}

async function chooseAction(text, action) {
  const message = await screen.findByText(text)
  await act(async () => fireEvent(message, 'longPress'))
  await press(action)
}

function refuseRequests(api, method, route) {
  api.setResponse(method, route, () => {
    throw new Refusal(409, 'project_archived')
  })
}

const listSentBodies = (api) =>
  api.listRequests('post', '/channels/{id}/messages').map(({ body }) => body.body)

const listDraftKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft|'))

it('sends only the final text of unsent messages that were edited and deleted', async () => {
  const { api, setOnline } = await openChannel()
  await setOnline(false)
  await sendMessage('Tuesday')
  await sendMessage('Never mind')
  await chooseAction('Tuesday', 'Edit message')
  await fill('Message', 'Wednesday')
  await press('Save')
  await chooseAction('Never mind', 'Delete message')
  await press('Delete')
  await setOnline(true)
  await waitFor(() => expect(listSentBodies(api)).toEqual(['Wednesday']))
})

it('keeps a refused message with its reason, and sends it again on Retry', async () => {
  const { api } = await openChannel()
  refuseRequests(api, 'post', '/channels/{id}/messages')
  await sendMessage('Tuesday')
  await screen.findByText(/^Not sent. This project is archived/)
  await press('Retry')
  await waitFor(() => expect(listSentBodies(api)).toEqual(['Tuesday', 'Tuesday']))
})

it('keeps the text of a refused edit until it is discarded', async () => {
  const { api } = await openChannel({ messages: [buildMessage(OWN_FIELDS)] })
  refuseRequests(api, 'patch', '/messages/{id}')
  await chooseAction('Hello', 'Edit message')
  await fill('Message', 'Hello again')
  await press('Save')
  await screen.findByText(/^Not sent/)
  expect(screen.getByText('Hello again')).toBeVisible()
  await press('Discard')
  await press('Discard')
  expect(await screen.findByText('Hello')).toBeVisible()
})

it.each(['Edit message', 'Reply'])(
  'asks before %s replaces an edit with changed text',
  async (action) => {
    const messages = ['Second', 'First'].map((body, index) =>
      buildMessage({ ...OWN_FIELDS, id: body, body, sequence: 2 - index, revision: 2 - index }),
    )
    await openChannel({ messages })
    await chooseAction('First', 'Edit message')
    await fill('Message', 'First, corrected')
    await chooseAction('Second', action)
    await press('Keep editing')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('First, corrected')
  },
)

it('warns before signing out erases a draft', async () => {
  await openChannel()
  await fill('Message', 'Half a thought')
  await press('Back')
  await press('Profile', 'tab')
  await press('Sign out')
  expect(await screen.findByText('1 change hasn’t been sent')).toBeVisible()
})

it('creates a group under a new id if it was edited after a failed attempt', async () => {
  const { api } = await renderApp()
  api.setResponse('post', '/workspaces/{id}/channels', () => {
    throw new Refusal(500, 'internal_error')
  })
  await press(/Chat/, 'tab')
  await press('New channel')
  await press(/^New group/)
  await fill('Group name', 'Launch')
  await press('Create group')
  await press('Retry')
  await fill('Group name', 'Launch crew')
  await press('Retry')
  const [first, retried, edited] = api
    .listRequests('post', '/workspaces/{id}/channels')
    .map(({ body }) => body.id)
  expect(retried).toBe(first)
  expect(edited).toEqual(expect.not.stringMatching(first))
})

it('counts the limit of 4,000 in code points', async () => {
  await openChannel()
  await fill('Message', '😀'.repeat(4000))
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled()
  await fill('Message', '😀'.repeat(4001))
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

it('renders no message row while the user types', async () => {
  await openChannel()
  await fill('Message', 'T')
  const splitSegments = jest.spyOn(messageText, 'splitSegments')
  await fill('Message', 'Tuesday')
  expect(splitSegments).not.toHaveBeenCalled()
  await press('Send')
  expect(splitSegments).toHaveBeenCalled()
  splitSegments.mockRestore()
})

it('erases the drafts of one account only', async () => {
  await openChannel()
  await fill('Message', 'Half a thought')
  const { session } = useSessionStore.getState()
  await eraseDrafts({ ...session, userId: 'another-user' })
  expect(await listDraftKeys()).toHaveLength(1)
  await eraseDrafts(session)
  expect(await listDraftKeys()).toEqual([])
})

it('catches up a channel that is not open from its last message', async () => {
  const message = buildMessage()
  const { api, sockets } = await openChannel({ messages: [message] })
  await press('Back')
  await act(async () => sockets.at(-1).acceptConnection())
  await waitFor(() =>
    expect(api.listRequests('get', '/channels/{id}/changes')).toMatchObject([
      { query: { afterMessageId: message.id } },
    ]),
  )
})

it('records the channel as visible until it is left', async () => {
  await openChannel()
  expect(useVisibleChannelStore.getState().channelId).toBe(CHANNEL_ID)
  await press('Back')
  expect(useVisibleChannelStore.getState().channelId).toBeNull()
})

it('names a deleted account “Former member”', async () => {
  await openChannel({ messages: [buildMessage({ author: buildPerson({ isFormerMember: true }) })] })
  expect(screen.getByText('Former member')).toBeVisible()
})

it.each([
  ['member', 1],
  ['guest', 0],
])('shows a %s %i guest banners', async (role, bannerCount) => {
  await openChannel({ role, channel: { guestCount: 2, guestPartnerNames: ['Northwind Ltd'] } })
  expect(screen.queryAllByText('Shared with 2 people from Northwind Ltd')).toHaveLength(bannerCount)
})

it('has no composer in an archived project’s channel', async () => {
  await openChannel({ channel: { isArchived: true, canSend: false } })
  expect(screen.queryByLabelText('Message')).toBeNull()
})
