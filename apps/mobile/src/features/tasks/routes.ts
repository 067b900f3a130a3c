import type { Screens } from '../../lib/navigation'
import type { TaskFilter } from './task'
import { TaskDetailScreen } from './task-detail-screen'
import { TaskFormScreen } from './task-form-screen'
import type { TaskFormParams } from './task-form-values'
import { TaskListScreen } from './task-list-screen'

declare module '../../lib/navigation' {
  interface RouteParams {
    TaskDetail: { taskId: string }
    TaskForm: TaskFormParams
    TaskList: { filter: Exclude<TaskFilter, { noteId: string }> }
  }
}

export const taskScreens: Screens = {
  TaskDetail: TaskDetailScreen,
  TaskForm: TaskFormScreen,
  TaskList: TaskListScreen,
}
