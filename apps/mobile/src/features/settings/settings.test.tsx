import { screen, waitFor } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { buildInvite } from '../../../dev/testing/invite-rows'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildMember, WORKSPACE_ID } from '../../../dev/testing/rows'

async function openSettings(rowName, api = createApi(), services = {}) {
  await renderApp({ api, services })
  await press('Profile', 'tab')
  await press('Workspace settings')
  await press(rowName)
  return api
}

it('renames the workspace', async () => {
  await openSettings(/Rename workspace/)
  await fill('Workspace name', 'Acme Europe')
  await press('Save')
  expect(await screen.findByText('Acme Europe')).toBeVisible()
})

it('deletes no workspace while the typed name differs', async () => {
  const api = await openSettings('Delete workspace')
  await fill('Workspace name', 'Acme')
  await press('Delete workspace')
  expect(await screen.findByText('That doesn’t match the name.')).toBeVisible()
  expect(api.listRows('workspaces')).toHaveLength(1)
})

it.each([
  ['guest', 'Make member', { role: 'member' }],
  ['member', 'Change to guest', { role: 'guest', projectIds: [] }],
])('changes the role of a %s after a second step', async (role, label, expectedBody) => {
  const api = createApi()
  const route = '/workspaces/{id}/members/{userId}'
  api.addRows('members', buildMember({ role }))
  api.setResponse('patch', route, () => buildMember())
  await openSettings('Members and guests', api)
  await press(/Ada Lind/)
  await press(label)
  expect(api.listRequests('patch', route)).toEqual([])
  await press(label)
  expect(api.listRequests('patch', route)).toMatchObject([{ body: expectedBody }])
})

it('adds a custom group', async () => {
  await openSettings('Custom groups')
  await press('Add group')
  await fill('Group name', 'Europe')
  await press('Save')
  expect(await screen.findByText('Europe')).toBeVisible()
})

it('moves a custom group by sending its new index', async () => {
  const api = createApi()
  const groups = ['Europe', 'Asia'].map((name) => ({ id: name, name, workspaceId: WORKSPACE_ID }))
  api.addRows('custom-groups', ...groups)
  await openSettings('Custom groups', api)
  await press('Move Asia up')
  await waitFor(() =>
    expect(api.listRequests('patch', '/custom-groups/{id}')).toMatchObject([
      { path: '/custom-groups/Asia', body: { sortOrder: 0 } },
    ]),
  )
})

it.each(['failed', 'not_configured'])('offers the link for mailStatus=%s', async (mailStatus) => {
  const shareText = jest.fn(async () => undefined)
  const api = await openSettings(/^Pending invites/, createApi(), { shareText })
  api.setResponse('post', '/workspaces/{id}/invites', () => buildInvite({ mailStatus }))
  await press('Invite member')
  await fill('Email', 'noor@acme.example')
  await press('Send invite')
  await press('Share link')
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('/invite?token=secret'))
})

it('shares a pending invite without mailing it', async () => {
  const shareText = jest.fn(async () => undefined)
  const api = createApi()
  api.addRows('invites', buildInvite())
  api.setResponse('post', '/invites/{id}/resend', () => buildInvite())
  await openSettings(/^Pending invites/, api, { shareText })
  await press(/^noor@/)
  await press('Share link')
  expect(api.listRequests('post', '/invites/{id}/resend')).toMatchObject([
    { body: { sendMail: false } },
  ])
  expect(shareText).toHaveBeenCalledTimes(1)
})

it('revokes a pending invite', async () => {
  const api = createApi()
  api.addRows('invites', buildInvite())
  await openSettings(/^Pending invites/, api)
  await press(/^noor@/)
  await press('Revoke invite')
  await press('Revoke invite')
  expect(await screen.findByText('Nobody is waiting')).toBeVisible()
})
