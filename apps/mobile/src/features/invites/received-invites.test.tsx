import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { FakeIncomingLinks } from '../../../dev/testing/fake-links'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { buildReceivedInvite } from '../../../dev/testing/invite-rows'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildAccount } from '../../../dev/testing/rows'
import { listStoredKeys, renderWithUnsentWork } from '../../../dev/testing/unsent-work'

const LINK = 'liaise://invite?server=https://liaise.test&token=secret'
const OTHER_SERVER_LINK = 'liaise://invite?server=https://other.test&token=secret'

async function openLink(url, lookUp = () => buildReceivedInvite()) {
  const incomingLinks = new FakeIncomingLinks()
  const { api } = await renderApp({ services: { incomingLinks } })
  api.setResponse('post', '/invites/lookup', lookUp)
  await act(async () => incomingLinks.openUrl(url))
  return api
}

it('declines the invite of a link with its token, and forgets the link', async () => {
  const api = await openLink(LINK)
  api.setResponse('post', '/invites/{id}/decline', () => undefined)
  await press('Decline')
  await press('Decline')
  await waitFor(async () => expect(await AsyncStorage.getItem('inviteLink')).toBeNull())
  expect(api.listRequests('post', '/invites/{id}/decline')).toMatchObject([
    { body: { token: 'secret' } },
  ])
})

it.each([
  ['invite_expired', /has expired/],
  ['invite_used', /already been used/],
  ['invite_not_found', /doesn’t work any more/],
])('shows the reason for %s inline', async (code, expectedMessage) => {
  await openLink(LINK, () => {
    throw new Refusal(403, code)
  })
  expect(await screen.findByText(expectedMessage)).toBeVisible()
})

it('offers no Accept button for an invite to another address', async () => {
  await openLink(LINK, () => buildReceivedInvite({ email: 'jon@northwind.example' }))
  expect(await screen.findByText(/^This invite is for jon@northwind.example/)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull()
})

it('signs up on an invite-only server with the token and address of a pasted link', async () => {
  const api = createApi()
  api.setResponse('get', '/server', () => ({ signupMode: 'invite_only', isMailConfigured: true }))
  api.setResponse('post', '/invites/lookup', () => buildReceivedInvite())
  api.setResponse('post', '/auth/signup', () => ({ token: 'new-token', user: buildAccount() }))
  await renderApp({ api, isSignedIn: false })
  await press(/Create an account/)
  expect(await screen.findByText(/by invite only/)).toBeVisible()
  await press('Paste an invite link')
  await fill('Invite link', 'https://liaise.test/invite?token=secret')
  await press('Open invite')
  await screen.findByText(/invited you to Contoso/)
  await fill('Your name', 'Mara Keller')
  await fill('Password', 'correct horse')
  await press('Create account')
  // The navigator is replaced once the workspaces load, so the button is found anew for the check.
  await waitFor(() => expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible())
  expect(api.listRequests('post', '/auth/signup')).toMatchObject([
    { body: { email: 'mara@acme.example', inviteToken: 'secret', deviceName: 'Test phone' } },
  ])
})

it('sends each token only to its own server when switching', async () => {
  const api = await openLink(OTHER_SERVER_LINK)
  await press('Switch server')
  expect(await screen.findByText(/invited you to Contoso/)).toBeVisible()
  const getOrigins = (secret) =>
    new Set(
      api.requests
        .filter((request) => JSON.stringify(request).includes(secret))
        .map(({ url }) => new URL(url).origin),
    )
  expect(getOrigins('test-token')).toEqual(new Set(['https://liaise.test']))
  expect(getOrigins('secret')).toEqual(new Set(['https://other.test']))
})

it('contacts no other server when the switch is cancelled', async () => {
  const api = await openLink(OTHER_SERVER_LINK)
  await press('Cancel')
  expect(api.requests.filter(({ url }) => url.includes('other.test'))).toEqual([])
  expect(await AsyncStorage.getItem('inviteLink')).toBeNull()
})

it('keeps the session and unsent work when the warning before a switch is cancelled', async () => {
  const incomingLinks = new FakeIncomingLinks()
  await renderWithUnsentWork({ services: { incomingLinks } })
  await act(async () => incomingLinks.openUrl(OTHER_SERVER_LINK))
  await press('Switch server')
  expect(await screen.findByText('1 change hasn’t been sent')).toBeVisible()
  await press('Cancel')
  expect(await AsyncStorage.getItem('session')).toContain('test-token')
  expect(await listStoredKeys('outbox|')).toHaveLength(1)
})
