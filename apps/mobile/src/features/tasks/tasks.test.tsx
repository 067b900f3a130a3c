import { act, screen, waitFor } from '@testing-library/react-native'
import { createApi } from '../../../dev/testing/create-api'
import { Refusal } from '../../../dev/testing/in-memory-api'
import { fill, press, renderApp } from '../../../dev/testing/render-app'
import { buildMember, buildProject, buildTask } from '../../../dev/testing/rows'
import { queryClient } from '../../lib/query'

async function openTasks(...tasks) {
  const api = createApi()
  api.addRows('projects', buildProject())
  api.addRows('tasks', ...tasks)
  const app = await renderApp({ api })
  await press('Projects', 'tab')
  await press(/Spring launch/)
  await press('Tasks', 'tab')
  await screen.findByText(tasks[0]?.title ?? 'No tasks yet')
  return app
}

async function createTask(title) {
  await press('New task')
  await fill('Title', title)
  await press('Create task')
}

const listPatches = (api) => api.listRequests('patch', '/tasks/{id}').map(({ body }) => body)

it('shows a status change before the server answers', async () => {
  const { api } = await openTasks(buildTask())
  api.setResponse('patch', '/tasks/{id}', () => new Promise(() => undefined))
  await press('Send price list', 'checkbox')
  expect(
    await screen.findByRole('checkbox', { name: 'Send price list', checked: true }),
  ).toBeVisible()
})

it('restores the time of completion on Undo', async () => {
  const completedAt = '2026-01-06T10:00:00Z'
  const { api } = await openTasks(buildTask({ status: 'done', completedAt }))
  await press('Send price list', 'checkbox')
  await press('Undo')
  await waitFor(() => expect(listPatches(api).at(-1)).toEqual({ status: 'done', completedAt }))
})

it('blocks a title of more than 120 characters, counting an emoji as one', async () => {
  const { api } = await openTasks()
  await createTask('😀'.repeat(121))
  expect(await screen.findByText('Use at most 120 characters.')).toBeVisible()
  await fill('Title', '😀'.repeat(120))
  await press('Create task')
  await waitFor(() => expect(api.listRows('tasks')).toHaveLength(1))
})

it('unassigns a guest when the task becomes team only', async () => {
  const assignee = buildMember({ displayName: 'Jon Okafor', role: 'guest' })
  const { api } = await openTasks(buildTask({ assignee, assigneeId: assignee.userId }))
  await press(/Send price list/)
  await press('Edit task')
  await press('Team only', 'radio')
  await press('Save')
  await waitFor(() =>
    expect(listPatches(api)).toEqual([{ visibility: 'staff_only', assigneeId: null }]),
  )
})

async function chooseProject(name) {
  await press(/^Project:/)
  await press(name, 'radio')
}

it('keeps a new task team only when its project is changed afterwards', async () => {
  const { api } = await openTasks()
  api.addRows('projects', buildProject({ id: 'other-project', name: 'Warehouse deal' }))
  await press('New task')
  await fill('Title', 'Agree margin floor')
  await press('Team only', 'radio')
  await act(() => queryClient.invalidateQueries())
  await chooseProject(/Warehouse deal/)
  await press('Create task')
  await waitFor(() =>
    expect(api.listRows('tasks')).toMatchObject([
      { projectId: 'other-project', visibility: 'staff_only' },
    ]),
  )
})

it('clears the assignee when a guest changes the project of a new task', async () => {
  const api = createApi('guest')
  api.addRows(
    'projects',
    buildProject(),
    buildProject({ id: 'other-project', name: 'Warehouse deal' }),
  )
  api.addRows('members', buildMember({ userId: 'other-user', displayName: 'Ada Lind' }))
  await renderApp({ api })
  await press('Projects', 'tab')
  await press(/Spring launch/)
  await press('Tasks', 'tab')
  await press('New task')
  await press(/^Assignee:/)
  await press(/Ada Lind/, 'radio')
  await chooseProject(/Warehouse deal/)
  expect(screen.getByRole('button', { name: 'Assignee: Unassigned' })).toBeVisible()
})

it('shows a task as unavailable after a 404, although a cached list still holds it', async () => {
  const { api } = await openTasks(buildTask())
  api.setResponse('get', '/tasks/{id}', () => {
    throw new Refusal(404, 'not_found')
  })
  await press(/Send price list/)
  await screen.findByText('No longer available')
  await act(() =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes('list') }),
  )
  expect(screen.getByText('No longer available')).toBeVisible()
})

it('mounts a bounded number of rows of a long list', async () => {
  await openTasks(
    ...Array.from({ length: 1000 }, (_, index) => buildTask({ title: `Task ${index}` })),
  )
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40)
})

describe('offline', () => {
  it('marks a new task as pending and counts it in the banner', async () => {
    const { setOnline } = await openTasks()
    await setOnline(false)
    await createTask('Book photographer')
    expect(await screen.findByText('Pending')).toBeVisible()
    expect(screen.getByText('Offline · 1 change will send when you reconnect')).toBeVisible()
  })

  it('sends an edited unsent task as one create', async () => {
    const { api, setOnline } = await openTasks()
    await setOnline(false)
    await createTask('Book fotographer')
    await press(/Book fotographer/)
    await press('Edit task')
    await fill('Title', 'Book photographer')
    await press('Save')
    await setOnline(true)
    await waitFor(() =>
      expect(api.listRows('tasks')).toMatchObject([{ title: 'Book photographer' }]),
    )
    expect(listPatches(api)).toEqual([])
  })

  it('has nothing to send after an unsent task is deleted', async () => {
    const { setOnline } = await openTasks()
    await setOnline(false)
    await createTask('Book photographer')
    await press(/Book photographer/)
    await press('Delete task')
    await press('Delete')
    expect(await screen.findByText('No tasks yet')).toBeVisible()
    expect(screen.getByText('Offline')).toBeVisible()
  })

  it('lists a refused task with its reason, text and actions', async () => {
    const { api } = await openTasks()
    api.setResponse('post', '/projects/{id}/tasks', () => {
      throw new Refusal(403, 'project_archived')
    })
    await createTask('Book photographer')
    await press('1 change wasn’t sent')
    expect(
      await screen.findByText('This project is archived. Restore it to make changes.'),
    ).toBeVisible()
    expect(screen.getByText('Book photographer')).toBeVisible()
    for (const name of ['Retry', 'Copy', 'Discard'])
      expect(screen.getByRole('button', { name })).toBeVisible()
  })

  it('warns before signing out with unsent work', async () => {
    const { setOnline } = await openTasks()
    await setOnline(false)
    await createTask('Book photographer')
    await press('Back')
    await press('Profile', 'tab')
    await press('Sign out')
    expect(await screen.findByText('1 change hasn’t been sent')).toBeVisible()
  })

  it('says so when a screen was never cached', async () => {
    const { setOnline } = await renderApp()
    await setOnline(false)
    await press('Projects', 'tab')
    await press('Partners', 'radio')
    expect(await screen.findByText('Not available offline')).toBeVisible()
  })

  it('explains why a write that needs a connection is unavailable', async () => {
    const { setOnline } = await renderApp()
    await setOnline(false)
    await press('Projects', 'tab')
    await press('New project')
    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeVisible()
  })
})
