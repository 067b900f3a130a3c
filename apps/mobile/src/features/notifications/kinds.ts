import type { LucideIcon } from 'lucide-react-native'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import AtSign from 'lucide-react-native/icons/at-sign'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ListTodo from 'lucide-react-native/icons/list-todo'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { Tone } from '../../theme'
import type { NotificationKind } from './queries'

export const KIND_GROUPS = ['messages', 'tasks', 'events'] as const

type KindStyle = { icon: LucideIcon; tone: Tone; group: (typeof KIND_GROUPS)[number] }

export const KIND_STYLES: Record<NotificationKind, KindStyle> = {
  private_message: { icon: MessageCircle, tone: 'primary', group: 'messages' },
  mention: { icon: AtSign, tone: 'primary', group: 'messages' },
  group_message: { icon: MessagesSquare, tone: 'primary', group: 'messages' },
  task_assignment: { icon: ListTodo, tone: 'success', group: 'tasks' },
  task_due_today: { icon: AlarmClock, tone: 'success', group: 'tasks' },
  event_invitation: { icon: CalendarPlus, tone: 'info', group: 'events' },
  event_change: { icon: CalendarClock, tone: 'info', group: 'events' },
  event_reminder: { icon: BellRing, tone: 'info', group: 'events' },
}
