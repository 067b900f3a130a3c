import type { LucideIcon } from 'lucide-react-native'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import type { Tone } from '../../theme'
import type { TaskStatus } from './task'

export const STATUS_TONES: Record<TaskStatus, Tone> = {
  todo: 'muted',
  in_progress: 'info',
  done: 'success',
}

export const STATUS_ICONS: Record<TaskStatus, LucideIcon> = {
  todo: Circle,
  in_progress: CircleDot,
  done: CircleCheck,
}
