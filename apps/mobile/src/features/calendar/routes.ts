import type { Screens } from '../../lib/navigation'
import { EventDetailScreen } from './event-detail-screen'
import { EventFormScreen } from './event-form-screen'
import type { EventFormParams } from './event-form-values'
import { UpcomingEventsScreen } from './event-lists'

declare module '../../lib/navigation' {
  interface RouteParams {
    EventDetail: { eventId: string }
    EventForm: EventFormParams
    UpcomingEvents: undefined
  }
}

export const calendarScreens: Screens = {
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  UpcomingEvents: UpcomingEventsScreen,
}
