import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

// The system stores the name, so it never changes.
const TASK_NAME = 'collect-notifications'
// The least that Android accepts. Both systems can wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15

/** Call it at the top level of the entry point: a background launch mounts no component. */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
