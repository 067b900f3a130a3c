import { screen } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildAccount, CREATED_AT } from '../../../dev/testing/rows'
import { listStoredKeys, renderWithUnsentWork } from '../../../dev/testing/unsent-work'

async function openProfile(role = 'owner') {
  const { api } = await renderApp({ api: createApi(role) })
  await press('Profile', 'tab')
  return api
}

it('shows a changed name', async () => {
  const api = await openProfile()
  api.setResponse('patch', '/account', ({ body }) => buildAccount(body))
  await press('Change name')
  await fill('Your name', 'Mara Lind')
  await press('Save')
  expect(await screen.findByText('Mara Lind')).toBeVisible()
})

it('shows a wrong current password inline', async () => {
  const api = await openProfile()
  api.setResponse('put', '/account/password', () => {
    throw new Refusal(403, 'wrong_password', { currentPassword: 'wrong_password' })
  })
  await press('Change password')
  await fill('Current password', 'wrong')
  await fill('New password', 'correct horse')
  await press('Save')
  expect(await screen.findByText('That password is wrong.')).toBeVisible()
})

it('offers remote sign-out for other devices only', async () => {
  const api = await openProfile()
  const items = ['Pixel 9', 'iPhone 16'].map((deviceName, index) => ({
    id: deviceName,
    deviceName,
    isCurrent: index === 0,
    createdAt: CREATED_AT,
    lastUsedAt: CREATED_AT,
  }))
  api.setResponse('get', '/account/auth-sessions', () => ({ items, nextCursor: null }))
  await press('Signed-in devices')
  expect(await screen.findByRole('button', { name: 'Sign out iPhone 16' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Sign out Pixel 9' })).toBeNull()
})

it('refuses feedback of more than 2,000 characters', async () => {
  await openProfile()
  await press('Feedback')
  await fill('Your feedback', 'a'.repeat(2001))
  await press('Send feedback')
  expect(await screen.findByText('Use at most 2,000 characters.')).toBeVisible()
})

it('erases unsent work with the account', async () => {
  const { api } = await renderWithUnsentWork()
  api.setResponse('delete', '/account', () => undefined)
  expect(await listStoredKeys('outbox|')).toHaveLength(1)
  await press('Profile', 'tab')
  await press('Delete account')
  await fill('Password', 'correct horse')
  await press('Delete account')
  await screen.findByText('Welcome back')
  expect(await listStoredKeys('outbox|')).toEqual([])
})

it('reaches the account settings after leaving the only workspace', async () => {
  const api = await openProfile('guest')
  api.setResponse('delete', '/workspaces/{id}/members/{userId}', () => {
    api.listRows('workspaces').pop()
  })
  await press('Leave workspace')
  await press('Leave workspace')
  await screen.findByText('Start your first workspace')
  await press('Profile')
  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeVisible()
})
