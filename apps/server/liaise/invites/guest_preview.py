"""What a guest would gain by joining projects, and who else is or was involved in them."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.people import select_readable_people
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_referenced_rows
from liaise.channels.models import Channel
from liaise.core.models import Visibility
from liaise.events.models import Event
from liaise.files.models import FileItem, FileStatus
from liaise.invites.guest_preview_schemas import (
    GuestPreview,
    GuestPreviewQuery,
    InvolvedGuest,
    Involvement,
    ProjectGuestPreview,
    SharedHistory,
)
from liaise.invites.involved_partners import load_involved_partners
from liaise.messages.models import Message
from liaise.notes.models import MeetingNote
from liaise.partners.models import PartnerContact
from liaise.people.schemas import Person
from liaise.people.service import get_referenced_members, select_person_columns
from liaise.projects.models import Project, ProjectGuestRecord, ProjectMember
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Role


def list_history_columns() -> list[Label[int]]:
    """Return one count for each field of `SharedHistory`, correlated to Project."""
    items_by_field: dict[str, Select[Any]] = {
        "task_count": select(Task).where(
            Task.project_id == Project.id, Task.visibility == Visibility.SHARED
        ),
        "file_count": select(FileItem).where(
            FileItem.project_id == Project.id,
            FileItem.status == FileStatus.READY,
            # A sent attachment has no visibility, and the project's guests read its channel.
            or_(FileItem.visibility == Visibility.SHARED, FileItem.message_id.is_not(None)),
        ),
        "note_count": select(MeetingNote).where(
            MeetingNote.project_id == Project.id, MeetingNote.visibility == Visibility.SHARED
        ),
        "message_count": select(Message)
        .join(Channel)
        .where(Channel.project_id == Project.id, Message.deleted_at.is_(None)),
        "event_count": select(Event).where(
            Event.project_id == Project.id, Event.visibility == Visibility.SHARED
        ),
    }
    return [
        items.with_only_columns(func.count(), maintain_column_froms=True).label(field_name)
        for field_name, items in items_by_field.items()
    ]


async def list_own_partner_ids(
    session: AsyncSession, principal: Principal, query: GuestPreviewQuery
) -> set[UUID]:
    partner_ids: set[UUID] = set()
    if query.partner_id:
        readable = select_readable_partners(principal)
        await get_referenced_rows(session, readable, [query.partner_id], "partner_id")
        partner_ids.add(query.partner_id)
    if query.user_id:
        await get_referenced_members(session, principal, [query.user_id], "user_id")
        contacts = select_readable_contacts(principal).where(
            PartnerContact.user_id == query.user_id
        )
        partner_ids.update(contact.partner_id for contact in await session.scalars(contacts))
    return partner_ids


async def load_other_guests(
    session: AsyncSession, principal: Principal, query: GuestPreviewQuery
) -> dict[UUID, list[InvolvedGuest]]:
    is_current = exists().where(
        ProjectMember.project_id == ProjectGuestRecord.project_id,
        ProjectMember.user_id == ProjectGuestRecord.user_id,
    )
    rows = await session.execute(
        select_person_columns(select_readable_people(principal))
        .join(ProjectGuestRecord, ProjectGuestRecord.user_id == Membership.user_id)
        .add_columns(ProjectGuestRecord.project_id, is_current.label("is_current"))
        .where(
            ProjectGuestRecord.project_id.in_(query.project_ids),
            Membership.role == Role.GUEST,
            Membership.user_id != query.user_id,
        )
        .order_by("display_name")
    )
    guests: dict[UUID, list[InvolvedGuest]] = defaultdict(list)
    for row in rows:
        involvement = Involvement.CURRENT if row.is_current else Involvement.FORMER
        guest = InvolvedGuest(person=Person.from_row(row), involvement=involvement)
        guests[row.project_id].append(guest)
    return guests


async def get_guest_preview(
    session: AsyncSession, principal: Principal, query: GuestPreviewQuery
) -> GuestPreview:
    require_staff_role(principal, "preview a guest's access")
    readable = select_readable_projects(principal)
    await get_referenced_rows(session, readable, query.project_ids, "project_ids")
    own_partner_ids = await list_own_partner_ids(session, principal, query)
    partners = await load_involved_partners(session, query.project_ids)
    guests = await load_other_guests(session, principal, query)
    rows = await session.execute(
        readable.with_only_columns(Project.id, Project.name, *list_history_columns())
        .where(Project.id.in_(query.project_ids))
        .order_by(Project.name, Project.id)
    )
    projects = [
        ProjectGuestPreview(
            project_id=row.id,
            project_name=row.name,
            history=SharedHistory.from_row(row),
            other_partners=[
                partner
                for partner in partners[row.id].values()
                if partner.id not in own_partner_ids
            ],
            other_guests=guests[row.id],
        )
        for row in rows
    ]
    return GuestPreview(projects=projects)
