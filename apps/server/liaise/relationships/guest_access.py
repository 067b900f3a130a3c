"""What a partner's guests can reach."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import match_joined_channel
from liaise.access.events import select_readable_events
from liaise.access.files import select_readable_project_files
from liaise.access.invites import select_readable_invites
from liaise.access.messages import select_readable_messages
from liaise.access.notes import select_readable_notes
from liaise.access.partners import select_readable_partners
from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_row, get_selected_model
from liaise.access.tasks import select_readable_tasks
from liaise.accounts.models import User
from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.core.errors import NotFoundError
from liaise.core.models import match_ids
from liaise.core.pagination import Page, fetch_page
from liaise.events.models import Event
from liaise.files.models import FileItem
from liaise.invites.models import Invite
from liaise.messages.models import Message
from liaise.notes.models import MeetingNote
from liaise.partners.models import PartnerContact
from liaise.people.schemas import MemberResponse
from liaise.people.service import get_membership, select_member_columns
from liaise.projects.models import Project, ProjectMember
from liaise.relationships.figures import select_partner_guest_ids
from liaise.relationships.schemas import (
    GuestAccess,
    GuestItemType,
    GuestViewItem,
    GuestViewQuery,
    NamedRow,
    PartnerAccess,
    PartnerInvite,
)
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Role

MAX_TITLE_LENGTH = 255
TITLE_COLUMNS = {
    "task": Task.title,
    "file": FileItem.name,
    "event": Event.title,
    "note": MeetingNote.title,
    "message": Message.body,
}


def select_partner_guests(principal: Principal, partner_id: UUID) -> Select[Membership]:
    return select_readable_members(principal).where(
        Membership.role == Role.GUEST, Membership.user_id.in_(select_partner_guest_ids(partner_id))
    )


def match_partner_invite(partner_id: UUID) -> ColumnElement[bool]:
    """Match guest invites for the partner, or to the address of one of its contacts."""
    emails = select(PartnerContact.email).where(PartnerContact.partner_id == partner_id)
    return and_(
        Invite.role == Role.GUEST, or_(Invite.partner_id == partner_id, Invite.email.in_(emails))
    )


async def get_partner_access(
    session: AsyncSession, principal: Principal, partner_id: UUID
) -> PartnerAccess:
    await get_row(session, select_readable_partners(principal), partner_id)
    members = select_member_columns(principal, select_partner_guests(principal, partner_id))
    guests = {
        row.user_id: GuestAccess(
            guest=MemberResponse.from_row(row), projects=[], channels=[], other_group_count=0
        )
        for row in await session.execute(members.order_by(User.display_name))
    }
    projects = (
        select_readable_projects(principal)
        .with_only_columns(Project.id, Project.name, ProjectMember.user_id)
        .where(ProjectMember.project_id == Project.id, match_ids(ProjectMember.user_id, guests))
    )
    for project in await session.execute(projects.order_by(Project.name)):
        guests[project.user_id].projects.append(NamedRow.from_row(project))
    is_readable = match_joined_channel(principal.user_id, Channel.id).label("is_readable")
    groups = select(Channel.id, Channel.name, ChannelMember.user_id, is_readable).where(
        ChannelMember.channel_id == Channel.id,
        match_ids(ChannelMember.user_id, guests),
        Channel.workspace_id == principal.workspace_id,
        Channel.kind == ChannelKind.GROUP,
        Channel.project_id.is_(None),
    )
    for group in await session.execute(groups.order_by(Channel.name)):
        if group.is_readable:
            guests[group.user_id].channels.append(NamedRow.from_row(group))
        else:
            guests[group.user_id].other_group_count += 1
    invites = await session.scalars(
        select_readable_invites(principal)
        .where(match_partner_invite(partner_id))
        .order_by(Invite.email)
    )
    return PartnerAccess(
        guests=list(guests.values()), invites=[PartnerInvite.from_row(row) for row in invites]
    )


def select_project_items(
    principal: Principal, project_id: UUID, item_type: GuestItemType
) -> Select[Any]:
    match item_type:
        case "task":
            return select_readable_tasks(principal).filter_by(project_id=project_id)
        case "file":
            return select_readable_project_files(principal).filter_by(project_id=project_id)
        case "event":
            return select_readable_events(principal).filter_by(project_id=project_id)
        case "note":
            return select_readable_notes(principal).filter_by(project_id=project_id)
        case "message":
            channel_id = select(Channel.id).filter_by(project_id=project_id).scalar_subquery()
            return select_readable_messages(principal).filter_by(
                channel_id=channel_id, deleted_at=None
            )


async def list_guest_view(
    session: AsyncSession,
    principal: Principal,
    project_id: UUID,
    user_id: UUID,
    query: GuestViewQuery,
) -> Page[GuestViewItem]:
    """List the items that both the guest and `principal` read, so the view grants nothing."""
    await get_row(session, select_readable_projects(principal), project_id)
    require_staff_role(principal, "list what a guest reads")
    membership = await get_membership(session, principal, user_id)
    if membership.role is not Role.GUEST:
        raise NotFoundError(Membership, user_id)
    guest = Principal(user_id, principal.workspace_id, Role.GUEST)
    items = select_project_items(guest, project_id, query.type)
    model = get_selected_model(items)
    own_items = select_project_items(principal, project_id, query.type)
    title = func.left(TITLE_COLUMNS[query.type], MAX_TITLE_LENGTH).label("title")
    statement = items.with_only_columns(model.id, model.created_at, title).where(
        model.id.in_(own_items.with_only_columns(model.id).correlate(None))
    )
    rows, next_cursor = await fetch_page(
        session, statement, (model.created_at, model.id), query, descending=True
    )
    return Page(
        items=[GuestViewItem(type=query.type, **row._asdict()) for row in rows],
        next_cursor=next_cursor,
    )
