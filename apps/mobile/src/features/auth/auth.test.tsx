import { act, screen, waitFor } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildAccount } from '../../../dev/testing/rows'
import { listStoredKeys, renderWithUnsentWork } from '../../../dev/testing/unsent-work'

async function renderSignIn(api = createApi()) {
  api.setResponse('post', '/auth/login', ({ body }) => {
    if (body.password !== 'correct horse') throw new Refusal(401, 'invalid_credentials')
    return { token: 'new-token', user: buildAccount() }
  })
  await renderApp({ api, isSignedIn: false })
  return api
}

async function signIn(password = 'correct horse') {
  await fill('Email', 'mara@acme.example')
  await fill('Password', password)
  await press('Sign in')
}

it('shows an invalid address inline without a request', async () => {
  const api = await renderSignIn()
  await fill('Email', 'mara')
  await press('Sign in')
  expect(await screen.findByText(/^Enter an email address/)).toBeVisible()
  expect(api.listRequests('post', '/auth/login')).toEqual([])
})

it('shows a wrong password inline', async () => {
  await renderSignIn()
  await signIn('wrong')
  expect(await screen.findByText('Wrong email or password.')).toBeVisible()
})

it('keeps the form while the server is unreachable, and signs in on Retry', async () => {
  const api = await renderSignIn()
  api.isReachable = false
  await signIn()
  await screen.findByText(/^Can’t reach the server/)
  api.isReachable = true
  await press('Retry')
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible()
})

it('signs in to the chosen server with the device name', async () => {
  const api = await renderSignIn()
  await press(/^Server/)
  await fill('Server address', 'other.test')
  await press('Connect')
  await screen.findByText('Server: other.test')
  await signIn()
  expect(api.listRequests('post', '/auth/login')).toMatchObject([
    { url: 'https://other.test/auth/login', body: { deviceName: 'Test phone' } },
  ])
})

it('refuses a server address at which nothing answers', async () => {
  const api = await renderSignIn()
  await press(/^Server/)
  api.isReachable = false
  await fill('Server address', 'other.test')
  await press('Connect')
  expect(await screen.findByText(/^No Liaise server answered/)).toBeVisible()
})

it('requests a reset link for the typed address', async () => {
  const api = await renderSignIn()
  api.setResponse('post', '/auth/password-reset', () => undefined)
  await fill('Email', 'mara@acme.example')
  await press('Forgot password?')
  await press('Send reset link')
  expect(await screen.findByText(/^If mara@acme.example has an account/)).toBeVisible()
})

it('refers to the operator for a reset on a server without mail', async () => {
  const api = createApi()
  api.setResponse('get', '/server', () => ({ signupMode: 'open', isMailConfigured: false }))
  await renderSignIn(api)
  await press('Forgot password?')
  expect(await screen.findByText(/^Ask whoever runs your Liaise server/)).toBeVisible()
})

it('refers to invite links instead of a code on a server without mail', async () => {
  const api = createApi()
  api.setResponse('get', '/account', () => buildAccount({ isEmailConfirmed: false }))
  api.setResponse('post', '/account/email-confirmation', () => {
    throw new Refusal(409, 'mail_not_configured')
  })
  await renderApp({ api })
  await press('Profile', 'tab')
  await press(/^Confirm your email/)
  expect(await screen.findByText(/ask for its invite link/)).toBeVisible()
})

it('wipes cached data but keeps unsent work on revocation', async () => {
  const { sockets } = await renderWithUnsentWork()
  await waitFor(async () => expect(await listStoredKeys('query|')).not.toEqual([]))
  await act(async () => sockets.at(-1).close(4401))
  await screen.findByText('Welcome back')
  await waitFor(async () => expect(await listStoredKeys('query|')).toEqual([]))
  expect(await listStoredKeys('outbox|')).toHaveLength(1)
})
