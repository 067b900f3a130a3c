"""The definitions behind the dashboards' event figures."""

from datetime import timedelta

from sqlalchemy import Select, select

from liaise.access.events import select_readable_events
from liaise.access.principal import Principal
from liaise.core.clock import get_current_time
from liaise.events.models import Event, EventFollower, Rsvp

UPCOMING_PERIOD = timedelta(days=7)


def select_unfinished_events(principal: Principal) -> Select[Event]:
    return select_readable_events(principal).where(Event.ends_at > get_current_time())


def select_upcoming_events(principal: Principal) -> Select[Event]:
    """Events that the principal follows and has not declined: ongoing, or within 7 days."""
    attended_event_ids = select(EventFollower.event_id).where(
        EventFollower.user_id == principal.user_id, EventFollower.rsvp != Rsvp.NO
    )
    return select_unfinished_events(principal).where(
        Event.starts_at < get_current_time() + UPCOMING_PERIOD, Event.id.in_(attended_event_ids)
    )
