from typing import Any

from sqlalchemy import Select

from liaise.access.events import match_event_reader
from liaise.events.models import Event
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.sources.content import select_source_content

BODIES = {
    NotificationKind.EVENT_INVITATION: "You're invited",
    NotificationKind.EVENT_CHANGE: "Event updated",
    NotificationKind.EVENT_REMINDER: "Event reminder",
}


def select_event_content() -> Select[*tuple[Any, ...]]:
    return select_source_content("event", Event.id, Event.title, BODIES, Event.location).where(
        Event.id == Notification.source_id, match_event_reader()
    )
