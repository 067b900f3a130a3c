import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { registerBackgroundTask } from './background-task'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

it.each([
  [() => Promise.resolve(), 1],
  [() => Promise.reject(new Error('Network Error')), 2],
])('registers the task that it defines, and reports its result (%#)', async (runTask, expected) => {
  await registerBackgroundTask(runTask)
  const [name, executeTask] = jest.mocked(defineTask).mock.lastCall
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 15 })
  expect(await executeTask()).toBe(expected)
})
