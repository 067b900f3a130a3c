from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.events import can_change_event, select_event_reader_ids, select_readable_events
from liaise.access.principal import Principal, require_permission
from liaise.access.projects import resolve_moved_visibility, resolve_visibility
from liaise.core.errors import InvalidFieldError
from liaise.core.models import apply_changes
from liaise.events.invitations import (
    insert_invitees,
    invite_users,
    remove_non_readers,
    replace_invitees,
)
from liaise.events.listing import get_event
from liaise.events.models import Event, EventFollower, EventInvitee, Rsvp
from liaise.events.reminders import schedule_reminder
from liaise.events.schemas import EventCreate, EventResponse, EventUpdate
from liaise.notifications.creation import expire_alerts, notify_users
from liaise.notifications.models import NotificationKind
from liaise.people.service import lock_own_membership
from liaise.projects.items import (
    get_optional_project,
    lock_item,
    publish_item_change,
    track_guest_access_loss,
)
from liaise.projects.models import Project

PLAIN_FIELDS = {"title", "starts_at", "ends_at", "location", "reminder_minutes"}
# A change of one of these notifies the followers.
ANNOUNCED_FIELDS = {"title", "starts_at", "ends_at", "location", "call_room"}
REMINDER_FIELDS = {"starts_at", "reminder_minutes"}


async def publish_event_change(session: AsyncSession, event: Event) -> None:
    await publish_item_change(session, "event", event, select_event_reader_ids(event.id))


def validate_time_range(event: Event) -> None:
    if event.ends_at <= event.starts_at:
        reason = f"{event.ends_at.isoformat()} is not after startsAt={event.starts_at.isoformat()}."
        raise InvalidFieldError("ends_at", "end_not_after_start", reason)


def resolve_call_room(has_call: bool, current_room: str | None = None) -> str | None:
    return (current_room or uuid4().hex) if has_call else None


async def create_event(
    session: AsyncSession, principal: Principal, body: EventCreate
) -> EventResponse:
    project = await get_optional_project(session, principal, body.project_id, "project_id")
    await lock_own_membership(session, principal)
    event = Event(
        id=body.id,
        workspace_id=principal.workspace_id,
        project_id=body.project_id,
        created_by=principal.user_id,
        call_room=resolve_call_room(body.has_call),
        visibility=resolve_visibility(principal, project, body.visibility),
        **body.model_dump(by_alias=False, include=PLAIN_FIELDS),
    )
    validate_time_range(event)
    schedule_reminder(event)
    session.add(event)
    await session.flush()
    await insert_invitees(session, event.id, [principal.user_id], Rsvp.YES)
    await invite_users(session, principal, event, set(body.invitee_ids))
    await publish_event_change(session, event)
    return await get_event(session, principal, event.id)


def apply_detail_changes(event: Event, body: EventUpdate) -> set[str]:
    """Apply the fields that do not affect the audience, and return the names of changed ones."""
    values = {name: getattr(body, name) for name in PLAIN_FIELDS & body.model_fields_set}
    if "has_call" in body.model_fields_set:
        values["call_room"] = resolve_call_room(body.has_call, event.call_room)
    changes = {name: value for name, value in values.items() if value != getattr(event, name)}
    apply_changes(event, changes)
    validate_time_range(event)
    return set(changes)


async def apply_event_changes(
    session: AsyncSession,
    principal: Principal,
    event: Event,
    project: Project | None,
    body: EventUpdate,
) -> None:
    fields = body.model_fields_set
    if "project_id" in fields and body.project_id != event.project_id:
        project = await get_optional_project(session, principal, body.project_id, "project_id")
        event.project_id = body.project_id
        event.visibility = resolve_moved_visibility(principal)
    if "visibility" in fields:
        event.visibility = resolve_visibility(principal, project, body.visibility)
    changed_fields = apply_detail_changes(event, body)
    if changed_fields & REMINDER_FIELDS:
        schedule_reminder(event)
        await expire_alerts(session, NotificationKind.EVENT_REMINDER, event.id)
    await session.flush()

    invited_ids: set[UUID] = set()
    if "invitee_ids" in fields:
        invited_ids = await replace_invitees(session, principal, event, body.invitee_ids)
    if project is None and not await session.get(EventInvitee, (event.id, principal.user_id)):
        # Outside a project, an editor reads the event only as an invitee.
        await insert_invitees(session, event.id, [principal.user_id])
    await remove_non_readers(session, event)
    if changed_fields & ANNOUNCED_FIELDS:
        followers = select(EventFollower.user_id).where(EventFollower.event_id == event.id)
        user_ids = set(await session.scalars(followers)) - invited_ids
        await notify_users(session, principal, NotificationKind.EVENT_CHANGE, event.id, user_ids)


async def update_event(
    session: AsyncSession, principal: Principal, event_id: UUID, body: EventUpdate
) -> None:
    event, project = await lock_item(
        session, principal, select_readable_events(principal), event_id
    )
    require_permission(can_change_event(principal, event.created_by), principal, "edit this event")
    # Readers from before the change are notified as well.
    await publish_event_change(session, event)
    async with track_guest_access_loss(session, principal, select_event_reader_ids(event.id)):
        await apply_event_changes(session, principal, event, project, body)
    await publish_event_change(session, event)


async def delete_event(session: AsyncSession, principal: Principal, event_id: UUID) -> None:
    event, _ = await lock_item(session, principal, select_readable_events(principal), event_id)
    is_permitted = can_change_event(principal, event.created_by)
    require_permission(is_permitted, principal, "delete this event")
    await publish_event_change(session, event)
    await session.delete(event)


async def follow_event(
    session: AsyncSession, principal: Principal, event_id: UUID, rsvp: Rsvp | None
) -> None:
    event, _ = await lock_item(session, principal, select_readable_events(principal), event_id)
    await session.execute(
        insert(EventFollower)
        .values(event_id=event_id, user_id=principal.user_id, rsvp=rsvp or Rsvp.NONE)
        .on_conflict_do_update(
            index_elements=[EventFollower.event_id, EventFollower.user_id],
            set_={"rsvp": rsvp or EventFollower.rsvp},
        )
    )
    await publish_event_change(session, event)


async def unfollow_event(session: AsyncSession, principal: Principal, event_id: UUID) -> None:
    event, _ = await lock_item(session, principal, select_readable_events(principal), event_id)
    await session.execute(
        delete(EventFollower).filter_by(event_id=event_id, user_id=principal.user_id)
    )
    await publish_event_change(session, event)
