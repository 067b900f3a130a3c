import AsyncStorage from '@react-native-async-storage/async-storage'
import { createApi } from './create-api'
import { Refusal } from './in-memory-api'
import { press, renderApp } from './render-app'
import { buildProject, buildTask } from './rows'

export async function listStoredKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

/** Renders the app on its tabs, with one write that stays in the outbox. */
export async function renderWithUnsentWork(options: Parameters<typeof renderApp>[0] = {}) {
  const api = createApi()
  api.addRows('projects', buildProject())
  api.addRows('tasks', buildTask())
  api.setResponse('patch', '/tasks/{id}', () => {
    throw new Refusal(500, 'internal_error')
  })
  const app = await renderApp({ ...options, api })
  await press('Projects', 'tab')
  await press(/^Spring launch/)
  await press('Tasks', 'tab')
  await press('Send price list', 'checkbox')
  await press('Back')
  return app
}
