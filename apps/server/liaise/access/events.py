from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from liaise.access.principal import Principal, cache_by_principal
from liaise.access.projects import (
    match_project_item_reader,
    match_readable_project_item,
    match_readable_visibility,
    match_visibility_reader,
)
from liaise.events.models import Event, EventInvitee
from liaise.workspaces.models import Membership, MembershipStatus


@cache_by_principal
def select_readable_events(principal: Principal) -> Select[Event]:
    """An event outside a project is readable by its invitees, who include its creator."""
    invited_event_ids = (
        select(EventInvitee.event_id)
        .where(EventInvitee.user_id == principal.user_id)
        .correlate(None)
    )
    in_readable_project = and_(
        Event.project_id.is_not(None),
        match_readable_project_item(principal, Event.project_id, Event.visibility),
    )
    is_invitee = and_(
        Event.project_id.is_(None),
        match_readable_visibility(principal, Event.visibility),
        Event.id.in_(invited_event_ids),
    )
    return select(Event).where(
        Event.workspace_id == principal.workspace_id, or_(in_readable_project, is_invitee)
    )


def match_event_reader() -> ColumnElement[bool]:
    """The rule of `select_readable_events` as a join condition between Event and Membership."""
    invitation = (
        exists()
        .where(EventInvitee.event_id == Event.id, EventInvitee.user_id == Membership.user_id)
        .correlate_except(EventInvitee)
    )
    in_readable_project = and_(
        Event.project_id.is_not(None), match_project_item_reader(Event.project_id, Event.visibility)
    )
    is_invitee = and_(
        Event.project_id.is_(None), match_visibility_reader(Event.visibility), invitation
    )
    return and_(
        Membership.workspace_id == Event.workspace_id,
        Membership.status == MembershipStatus.ACTIVE,
        or_(in_readable_project, is_invitee),
    )


def select_event_reader_ids(event_id: UUID) -> Select[UUID]:
    return select(Membership.user_id).join(Event, match_event_reader()).where(Event.id == event_id)


def can_change_event(principal: Principal, created_by: UUID) -> bool:
    """Changing is editing and deleting."""
    return principal.is_owner or created_by == principal.user_id
