"""Who is invited to an event, and who follows it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.events import select_event_reader_ids
from liaise.access.principal import Principal
from liaise.core.errors import InvalidFieldError
from liaise.core.models import Visibility
from liaise.events.listing import select_invitee_ids
from liaise.events.models import Event, EventFollower, EventInvitee, Rsvp
from liaise.notifications.creation import notify_users
from liaise.notifications.models import NotificationKind
from liaise.people.service import get_referenced_members, load_people

PARTICIPATION_MODELS = (EventInvitee, EventFollower)


async def insert_invitees(
    session: AsyncSession, event_id: UUID, user_ids: Collection[UUID], rsvp: Rsvp = Rsvp.NONE
) -> None:
    """Invitees follow the event. One who follows it already keeps their RSVP."""
    rows = [{"event_id": event_id, "user_id": user_id} for user_id in user_ids]
    await session.execute(insert(EventInvitee).on_conflict_do_nothing(), rows)
    await session.execute(insert(EventFollower).values(rsvp=rsvp).on_conflict_do_nothing(), rows)


async def invite_users(
    session: AsyncSession, principal: Principal, event: Event, user_ids: set[UUID]
) -> None:
    """Invite `user_ids`, or answer 422 if one of them could not read `event` afterwards."""
    if not user_ids:
        return
    await get_referenced_members(session, principal, list(user_ids), "invitee_ids")
    await insert_invitees(session, event.id, user_ids)
    if guest_ids := user_ids - set(await session.scalars(select_event_reader_ids(event.id))):
        if event.visibility is Visibility.STAFF_ONLY:
            reason = f"userId={min(guest_ids)} is a guest, and the event has visibility=staff_only."
            raise InvalidFieldError("invitee_ids", "guest_on_staff_only_item", reason)
        reason = f"userId={min(guest_ids)} is not a member of project id={event.project_id}."
        raise InvalidFieldError("invitee_ids", "not_project_member", reason)
    await notify_users(session, principal, NotificationKind.EVENT_INVITATION, event.id, user_ids)


async def replace_invitees(
    session: AsyncSession, principal: Principal, event: Event, user_ids: Collection[UUID]
) -> set[UUID]:
    """Return the ids of the new invitees. The creator, and people unknown to `principal`, stay."""
    current_ids = set(await session.scalars(select_invitee_ids(event.id)))
    dropped_ids = current_ids - {*user_ids, event.created_by}
    known_dropped_ids = (await load_people(session, principal, dropped_ids)).keys()
    for model in PARTICIPATION_MODELS:
        await session.execute(
            delete(model).where(model.event_id == event.id, model.user_id.in_(known_dropped_ids))
        )
    added_ids = set(user_ids) - current_ids
    await invite_users(session, principal, event, added_ids)
    return added_ids


async def remove_non_readers(session: AsyncSession, event: Event) -> None:
    """Remove the invitees and followers whom the project or visibility of `event` now excludes."""
    reader_ids = select_event_reader_ids(event.id)
    for model in PARTICIPATION_MODELS:
        await session.execute(
            delete(model).where(model.event_id == event.id, model.user_id.not_in(reader_ids))
        )


async def remove_user_from_events(
    session: AsyncSession, workspace_id: UUID, user_id: UUID, project_id: UUID | None = None
) -> None:
    """Drop the invitations and follows of `user_id` in one project, or in the whole workspace."""
    event_ids = select(Event.id).where(Event.workspace_id == workspace_id)
    if project_id is not None:
        event_ids = event_ids.where(Event.project_id == project_id)
    for model in PARTICIPATION_MODELS:
        await session.execute(
            delete(model).where(model.user_id == user_id, model.event_id.in_(event_ids))
        )
