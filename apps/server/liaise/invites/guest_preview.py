"""What a guest would gain by joining projects, and who else is or was involved in them."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, and_, exists, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_project_files
from liaise.access.invites import match_usable_invite
from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.people import select_readable_people
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_referenced_rows
from liaise.core.models import Visibility
from liaise.events.models import Event
from liaise.files.models import FileItem
from liaise.invites.guest_preview_schemas import (
    GuestPreview,
    GuestPreviewQuery,
    InvolvedGuest,
    InvolvedPartner,
    Involvement,
    ProjectGuestPreview,
    SharedHistory,
)
from liaise.invites.models import Invite, InviteProject
from liaise.partners.models import Partner, PartnerContact
from liaise.people.schemas import Person
from liaise.people.service import get_referenced_members, select_person_columns
from liaise.projects.involvement import select_current_partners
from liaise.projects.models import Project, ProjectGuestRecord, ProjectMember, ProjectPartnerRecord
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Role


def list_history_columns(principal: Principal) -> list[Label[int]]:
    """Return one count for each field of `SharedHistory`, correlated to Project."""
    items_by_field: dict[str, Select[Any]] = {
        "task_count": select(Task).where(
            Task.project_id == Project.id, Task.visibility == Visibility.SHARED
        ),
        "file_count": select_readable_project_files(principal).where(
            FileItem.project_id == Project.id, FileItem.visibility == Visibility.SHARED
        ),
        "event_count": select(Event).where(
            Event.project_id == Project.id, Event.visibility == Visibility.SHARED
        ),
    }
    return [
        items.with_only_columns(func.count(), maintain_column_froms=True).label(field_name)
        for field_name, items in items_by_field.items()
    ]


def select_invited_partners(project_ids: list[UUID]) -> Select[UUID, UUID, str]:
    is_contact = exists().where(
        PartnerContact.partner_id == Partner.id, PartnerContact.email == Invite.email
    )
    is_invited_partner = and_(
        Partner.workspace_id == Invite.workspace_id,
        or_(Partner.id == Invite.partner_id, is_contact),
    )
    return (
        select(InviteProject.project_id, Partner.id, Partner.name)
        .join_from(InviteProject, Invite)
        .join(Partner, is_invited_partner)
        .where(
            InviteProject.project_id.in_(project_ids),
            Invite.role == Role.GUEST,
            match_usable_invite(),
        )
    )


def select_recorded_partners(project_ids: list[UUID]) -> Select[UUID, UUID, str]:
    record = ProjectPartnerRecord
    name = func.coalesce(Partner.name, record.partner_name)
    return (
        select(record.project_id, record.partner_id, name)
        .outerjoin(Partner, Partner.id == record.partner_id)
        .where(record.project_id.in_(project_ids))
    )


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


async def load_other_partners(
    session: AsyncSession, principal: Principal, query: GuestPreviewQuery
) -> dict[UUID, dict[UUID, InvolvedPartner]]:
    """Return partners by project id and partner id, each with its first `Involvement`."""
    own_partner_ids = await list_own_partner_ids(session, principal, query)
    sources = {
        Involvement.CURRENT: select_current_partners(query.project_ids),
        Involvement.INVITED: select_invited_partners(query.project_ids),
        Involvement.FORMER: select_recorded_partners(query.project_ids),
    }
    involvements = list(sources)
    rows = union_all(
        *(source.add_columns(literal(index)) for index, source in enumerate(sources.values()))
    ).subquery()
    partners: dict[UUID, dict[UUID, InvolvedPartner]] = defaultdict(dict)
    for project_id, partner_id, name, index in await session.execute(
        select(rows).order_by(rows.c[3], rows.c[2])
    ):
        if partner_id not in own_partner_ids:
            partner = InvolvedPartner(id=partner_id, name=name, involvement=involvements[index])
            partners[project_id].setdefault(partner_id, partner)
    return partners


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
        guest = InvolvedGuest(person=Person.model_validate(row), involvement=involvement)
        guests[row.project_id].append(guest)
    return guests


async def get_guest_preview(
    session: AsyncSession, principal: Principal, query: GuestPreviewQuery
) -> GuestPreview:
    require_staff_role(principal, "preview a guest's access")
    readable = select_readable_projects(principal)
    await get_referenced_rows(session, readable, query.project_ids, "project_ids")
    partners = await load_other_partners(session, principal, query)
    guests = await load_other_guests(session, principal, query)
    rows = await session.execute(
        readable.with_only_columns(Project.id, Project.name, *list_history_columns(principal))
        .where(Project.id.in_(query.project_ids))
        .order_by(Project.name, Project.id)
    )
    projects = [
        ProjectGuestPreview(
            project_id=row.id,
            project_name=row.name,
            history=SharedHistory.model_validate(row),
            other_partners=list(partners[row.id].values()),
            other_guests=guests[row.id],
        )
        for row in rows
    ]
    return GuestPreview(projects=projects)
