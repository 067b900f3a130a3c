from sqlalchemy import Select, and_, or_, select

from liaise.access.principal import Principal
from liaise.access.projects import match_readable_project_item
from liaise.events.models import Event, EventFollower


def select_readable_events(principal: Principal) -> Select[Event]:
    """An event outside a project is readable by its creator and its invitees."""
    invited_event_ids = (
        select(EventFollower.event_id)
        .where(EventFollower.user_id == principal.user_id)
        .correlate(None)
    )
    in_readable_project = and_(
        Event.project_id.is_not(None),
        match_readable_project_item(principal, Event.project_id, Event.visibility),
    )
    is_participant = and_(
        Event.project_id.is_(None),
        or_(Event.created_by == principal.user_id, Event.id.in_(invited_event_ids)),
    )
    return select(Event).where(
        Event.workspace_id == principal.workspace_id, or_(in_readable_project, is_participant)
    )
