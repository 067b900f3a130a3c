import { focusManager } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import { buildNote } from '../../../dev/testing/calendar-rows'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'

/** Opens the list of notes. `server.beforeSave` runs before each update is applied. */
async function openNotes(fields = {}) {
  const api = createApi()
  const note = buildNote(fields)
  const server = { beforeSave: async () => {} }
  api.addRows('notes', note)
  api.setResponse('patch', '/notes/{id}', async ({ body: { expectedRevision, ...changes } }) => {
    await server.beforeSave()
    if (expectedRevision !== note.revision) throw new Refusal(409, 'revision_conflict')
    Object.assign(note, changes, { revision: note.revision + 1 })
    return { ...note, savedRevision: note.revision }
  })
  const app = await renderApp({ api })
  await press('Calendar', 'tab')
  await press('My notes')
  return { ...app, note, server }
}

async function openNote() {
  const app = await openNotes()
  await press(/Kick-off/)
  await screen.findByDisplayValue('Agenda')
  return app
}

async function causeConflict() {
  const app = await openNote()
  Object.assign(app.note, { body: 'Their text', revision: 4 })
  await fill('Note', 'My text')
  await screen.findByText('Their text')
  return app
}

const listPatches = (api) => api.listRequests('patch', '/notes/{id}').map(({ body }) => body)

afterEach(() => focusManager.setFocused(undefined))

it('merges the saves that wait offline into one request', async () => {
  const { api, setOnline } = await openNote()
  await setOnline(false)
  await fill('Title', 'Launch')
  await screen.findByText('Waiting for connection')
  await fill('Note', 'Decisions')
  await screen.findByText('Waiting for connection')
  await setOnline(true)
  await screen.findByText('Saved')
  expect(listPatches(api)).toEqual([{ title: 'Launch', body: 'Decisions', expectedRevision: 3 }])
})

it('bases a queued save on the revision that its predecessor produced', async () => {
  const { api, server } = await openNote()
  let releaseSave: () => void
  server.beforeSave = () =>
    new Promise((resolve) => {
      releaseSave = resolve
    })
  await fill('Note', 'One')
  await waitFor(() => expect(listPatches(api)).toHaveLength(1))
  await fill('Note', 'One, two')
  await press('Back')
  server.beforeSave = async () => {}
  await act(async () => releaseSave())
  await waitFor(() =>
    expect(listPatches(api)[1]).toEqual({ body: 'One, two', expectedRevision: 4 }),
  )
})

it('saves when the app goes to the background, without waiting for the timer', async () => {
  const { setOnline } = await openNote()
  await setOnline(false)
  await fill('Note', 'Decisions')
  await act(async () => focusManager.setFocused(false))
  expect(screen.getByText('Waiting for connection')).toBeVisible()
})

it('creates nothing for a new note that is left untouched', async () => {
  const { api } = await openNotes()
  await press('New note')
  await press('Back')
  await screen.findByText('Kick-off')
  expect(api.listRequests('post', '/workspaces/{id}/notes')).toEqual([])
})

it('sends nothing for an unsent note that is deleted', async () => {
  const { api, setOnline } = await openNotes()
  await setOnline(false)
  await press('New note')
  await fill('Title', 'Draft')
  await press('Delete note')
  await press('Delete')
  await screen.findByText('Note deleted')
  await setOnline(true)
  expect(screen.queryByText('Draft')).toBeNull()
  expect(api.requests.filter(({ method }) => method !== 'get')).toEqual([])
})

it('keeps the text of a refused save, and sends it with the next edit', async () => {
  const { note, server } = await openNote()
  server.beforeSave = () => Promise.reject(new Refusal(409, 'project_archived'))
  await fill('Note', 'Decisions')
  await screen.findByText(/This project is archived/)
  server.beforeSave = async () => {}
  await fill('Title', 'Launch')
  await screen.findByText('Saved')
  expect(note).toMatchObject({ title: 'Launch', body: 'Decisions' })
})

it('forgets a refused save that a later one includes', async () => {
  const { api, server } = await openNote()
  let refuseSave: () => void
  server.beforeSave = () =>
    new Promise((_resolve, reject) => {
      refuseSave = () => reject(new Refusal(422, 'validation_failed'))
    })
  await fill('Note', 'One')
  await waitFor(() => expect(listPatches(api)).toHaveLength(1))
  await fill('Note', 'One, two')
  await act(async () => focusManager.setFocused(false))
  server.beforeSave = async () => {}
  await act(async () => refuseSave())
  await screen.findByText('Saved')
  expect(screen.getByDisplayValue('One, two')).toBeVisible()
})

it('replaces the other text when the user keeps their own in a conflict', async () => {
  const { note } = await causeConflict()
  await press('Keep mine')
  await screen.findByText('Keep only your version?')
  await press('Keep mine')
  await screen.findByText('Saved')
  expect(note).toMatchObject({ body: 'My text', revision: 5 })
})

it('saves nothing when the user keeps the other text in a conflict', async () => {
  const { note } = await causeConflict()
  await press('Keep theirs')
  await screen.findByText('Keep only their version?')
  await press('Keep theirs')
  expect(await screen.findByDisplayValue('Their text')).toBeVisible()
  expect(note.revision).toBe(4)
})

it('shows a note that the user may not edit as text', async () => {
  await openNotes({ canEdit: false, canDelete: false })
  await press(/Kick-off/)
  await screen.findByText('Read only')
  expect(screen.queryByLabelText('Title')).toBeNull()
})

/** Raises the access revision. The note's refetch waits until the returned function refuses it. */
async function dropWorkspaceCache({ api, sockets, note }) {
  let refuseFetch: () => void
  api.setResponse(
    'get',
    '/notes/{id}',
    () =>
      new Promise((_resolve, reject) => {
        refuseFetch = () => reject(new Refusal(404, 'not_found'))
      }),
  )
  api.listRows('workspaces')[0].accessRevision = 1
  const data = { workspaceId: note.workspaceId, accessRevision: 1 }
  await act(async () => sockets[0].receiveFrame({ type: 'access.changed', data }))
  await waitFor(() => expect(refuseFetch).toBeDefined())
  // Query observers are notified on a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)))
  return () => act(async () => refuseFetch())
}

it('keeps the editor mounted while a dropped cache is fetched again', async () => {
  await dropWorkspaceCache(await openNote())
  expect(screen.getByDisplayValue('Agenda')).toBeVisible()
})

it('closes the editor when the note is no longer readable', async () => {
  const refuseFetch = await dropWorkspaceCache(await openNote())
  await refuseFetch()
  expect(await screen.findByText('No longer available')).toBeVisible()
})
