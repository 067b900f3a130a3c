import { screen } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildPartner } from '../../../dev/testing/rows'

async function openPartners(api = createApi()) {
  await renderApp({ api })
  await press('Projects', 'tab')
  await press('Partners', 'radio')
  return api
}

async function openPartner(partner = buildPartner(), role = 'owner') {
  const api = createApi(role)
  api.addRows('partners', partner)
  await openPartners(api)
  await press(new RegExp(partner.name))
  return api
}

it('adds https to a website that is typed without a scheme', async () => {
  const api = await openPartners()
  await press('Add partner')
  await fill('Name', 'Northwind Ltd')
  await fill('Website', 'northwind.example')
  await press('Save')
  expect(api.listRows('partners')).toMatchObject([{ website: 'https://northwind.example' }])
})

it('saves a tag that is still in the input', async () => {
  const api = await openPartners()
  await press('Add partner')
  await fill('Name', 'Northwind Ltd')
  await fill('Tags', 'EMEA, emea, reseller')
  await press('Save')
  expect(api.listRows('partners')).toMatchObject([{ tags: ['EMEA', 'reseller'] }])
})

it('shows a field error from the server beside its field', async () => {
  const api = await openPartners()
  api.setResponse('post', '/workspaces/{id}/partners', () => {
    throw new Refusal(422, 'validation_failed', { website: 'invalid_url' })
  })
  await press('Add partner')
  await fill('Name', 'Northwind Ltd')
  await press('Save')
  expect(await screen.findByText('Enter a web address, such as example.com.')).toBeVisible()
})

it('keeps one partner, with later edits, when the first response is lost', async () => {
  const api = await openPartners()
  api.setResponse('post', '/workspaces/{id}/partners', ({ body }) => {
    const [stored] = api.listRows('partners')
    if (stored?.id === body.id) return stored
    api.addRows('partners', buildPartner(body))
    throw new Refusal(500, 'internal_error')
  })
  await press('Add partner')
  await fill('Name', 'Northwind')
  await press('Save')
  await fill('Name', 'Northwind Ltd')
  await press('Retry')
  expect(api.listRows('partners')).toMatchObject([{ name: 'Northwind Ltd' }])
})

it('repeats the id when adding a partner from the project form is retried', async () => {
  const { api } = await renderApp()
  api.setResponse('post', '/workspaces/{id}/partners', () => {
    throw new Refusal(500, 'internal_error')
  })
  await press('Projects', 'tab')
  await press('New project')
  await press(/^Partners:/)
  await fill('Search or add a partner', 'Northwind')
  await press('Add partner “Northwind”')
  await screen.findByText('Something went wrong. Please try again.')
  await press('Add partner “Northwind”')
  const [first, second] = api.listRequests('post', '/workspaces/{id}/partners')
  expect(second.body).toEqual(first.body)
})

it('asks before an edited form is left', async () => {
  await openPartners()
  await press('Add partner')
  await fill('Name', 'Northwind Ltd')
  await press('Back')
  await press('Keep editing')
  expect(screen.getByDisplayValue('Northwind Ltd')).toBeVisible()
})

it('sends only the changed fields of an edit', async () => {
  const api = await openPartner()
  await press('More actions')
  await press('Edit partner')
  await fill('Industry', 'Retail')
  await press('Save')
  expect(api.listRequests('patch', '/partners/{id}').map(({ body }) => body)).toEqual([
    { industry: 'Retail' },
  ])
})

it('lists an added contact', async () => {
  await openPartner()
  await press('Contacts', 'tab')
  await press('Add contact')
  await fill('Name', 'Jon Okafor')
  await fill('Email', 'jon@northwind.example')
  await press('Save')
  expect(await screen.findByText('jon@northwind.example')).toBeVisible()
})

it('offers no deletion to a member', async () => {
  await openPartner(buildPartner(), 'member')
  await press('More actions')
  expect(await screen.findByText('Edit partner')).toBeVisible()
  expect(screen.queryByText('Delete partner')).toBeNull()
})

it('offers Retry when the list fails to load', async () => {
  const api = createApi()
  api.setResponse('get', '/workspaces/{id}/partners', () => {
    throw new Refusal(400, 'bad_request')
  })
  await openPartners(api)
  await screen.findByText('This didn’t load')
  api.setResponse('get', '/workspaces/{id}/partners', () => ({
    items: [buildPartner()],
    nextCursor: null,
  }))
  await press('Retry')
  expect(await screen.findByText('Northwind Ltd')).toBeVisible()
})
