"""Who is invited to an event, and who follows it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.events import select_event_reader_ids
from liaise.access.partners import select_readable_contacts
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_referenced_rows
from liaise.core.errors import InvalidFieldError
from liaise.core.models import Visibility
from liaise.events.listing import select_invitee_ids
from liaise.events.models import Event, EventFollower, EventInvitee, Rsvp
from liaise.events.schemas import InvitationPreview, InvitationPreviewRequest, InvitedGuest
from liaise.notifications.creation import notify_users
from liaise.notifications.models import NotificationKind
from liaise.partners.models import Partner, PartnerContact
from liaise.people.service import get_referenced_members, load_people
from liaise.projects.models import ProjectMember
from liaise.workspaces.models import Role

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


async def preview_invitation(
    session: AsyncSession, principal: Principal, body: InvitationPreviewRequest
) -> InvitationPreview:
    require_staff_role(principal, "preview an invitation")
    project_ids = [body.project_id] if body.project_id else []
    projects = select_readable_projects(principal)
    await get_referenced_rows(session, projects, project_ids, "project_id")
    members = await get_referenced_members(session, principal, body.invitee_ids, "invitee_ids")
    guest_ids = [member.user_id for member in members if member.role is Role.GUEST]
    roster_ids = select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
    result = await session.execute(
        select_readable_contacts(principal)
        .join(Partner, Partner.id == PartnerContact.partner_id)
        .with_only_columns(PartnerContact.user_id, Partner.id, Partner.name)
        .where(or_(PartnerContact.user_id.in_(guest_ids), PartnerContact.user_id.in_(roster_ids)))
        .order_by(Partner.name)
    )
    contacts = result.all()
    partner_names = {contact.id: contact.name for contact in contacts}
    own_partners = {(contact.user_id, contact.id) for contact in contacts}
    people = await load_people(session, principal, guest_ids)
    guests = [
        InvitedGuest(
            **people[user_id].model_dump(by_alias=False),
            other_partner_names=[
                name
                for partner_id, name in partner_names.items()
                if (user_id, partner_id) not in own_partners
            ],
        )
        for user_id in body.invitee_ids
        if user_id in people
    ]
    return InvitationPreview(guests=guests)
