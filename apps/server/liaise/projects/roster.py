"""A project's members. Every change is mirrored to the project's channel."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import require_unarchived_project, select_readable_projects
from liaise.access.rows import get_referenced_rows, get_row
from liaise.channels.project_channels import (
    add_project_channel_member,
    remove_project_channel_member,
)
from liaise.core.errors import InvalidFieldError
from liaise.core.pagination import Page
from liaise.people.schemas import MemberQuery, MemberResponse
from liaise.people.service import fetch_member_page, get_membership
from liaise.projects.involvement import record_guest
from liaise.projects.locking import lock_project
from liaise.projects.models import Project, ProjectMember, ProjectType
from liaise.realtime.publisher import (
    EntityChange,
    create_project_audience,
    publish_access_loss,
    publish_change,
)
from liaise.workspaces.models import Membership, Role

INSERT_MEMBER = insert(ProjectMember).on_conflict_do_nothing().returning(ProjectMember.user_id)


def select_project_members(principal: Principal, project_id: UUID) -> Select[Membership]:
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id == project_id)
    return select_readable_members(principal).where(Membership.user_id.in_(member_ids))


async def is_project_member(session: AsyncSession, project_id: UUID, user_id: UUID) -> bool:
    return await session.get(ProjectMember, (project_id, user_id)) is not None


async def publish_project_change(session: AsyncSession, project: Project) -> None:
    audience = create_project_audience(project.workspace_id, project.id, is_shared=True)
    change = EntityChange(
        entity="project", id=project.id, workspace_id=project.workspace_id, project_id=project.id
    )
    await publish_change(session, audience, change)


async def insert_project_member(session: AsyncSession, project: Project, user_id: UUID) -> None:
    """Add `user_id` unless they are a member. The caller has checked that they may join."""
    await session.flush()
    connection = await session.connection()
    inserted_id = await connection.scalar(
        INSERT_MEMBER, {"project_id": project.id, "user_id": user_id}
    )
    if inserted_id:
        await record_guest(session, project, user_id)
        await add_project_channel_member(session, project.id, user_id)
        await publish_project_change(session, project)


async def delete_project_member(session: AsyncSession, project: Project, user_id: UUID) -> None:
    # A guest can have become a partner's contact since joining.
    await record_guest(session, project, user_id)
    await session.execute(
        delete(ProjectMember).where(
            ProjectMember.project_id == project.id, ProjectMember.user_id == user_id
        )
    )
    await remove_project_channel_member(session, project.id, user_id)
    await publish_project_change(session, project)
    await publish_access_loss(session, project.workspace_id, user_id)


async def publish_guest_access_loss(
    session: AsyncSession, principal: Principal, project_id: UUID
) -> None:
    """Call it when a shared item leaves project `project_id` or becomes staff_only.

    `entity.changed` refetches only what is on screen, and misses a disconnected device.
    """
    guest_ids = await session.scalars(
        select_project_members(principal, project_id)
        .where(Membership.role == Role.GUEST, Membership.user_id != principal.user_id)
        .with_only_columns(Membership.user_id)
        .order_by(Membership.user_id)
    )
    for guest_id in guest_ids.all():
        await publish_access_loss(session, principal.workspace_id, guest_id)


def validate_project_role(project: Project, role: Role, field_name: str) -> None:
    if role is Role.GUEST and project.type is ProjectType.INTERNAL:
        reason = f"project id={project.id} is internal and takes no guests."
        raise InvalidFieldError(field_name, "internal_project_guest", reason)


async def get_joinable_projects(
    session: AsyncSession, principal: Principal, project_ids: list[UUID], role: Role
) -> Sequence[Project]:
    """Fetch the projects of body field `projectIds`, which someone with `role` is to join."""
    readable = select_readable_projects(principal)
    projects = await get_referenced_rows(session, readable, project_ids, "project_ids")
    for project in projects:
        validate_project_role(project, role, "project_ids")
        if project.archived:
            reason = f"project id={project.id} is archived."
            raise InvalidFieldError("project_ids", "project_archived", reason)
    return projects


async def lock_roster(
    session: AsyncSession, principal: Principal, project_id: UUID, user_id: UUID
) -> tuple[Project, Membership]:
    """Authorize a change to the roster, and return the project and the person's membership."""
    project = await lock_project(session, principal, project_id)
    require_staff_role(principal, "change a project's members")
    return project, await get_membership(session, principal, user_id, lock=True)


async def list_project_members(
    session: AsyncSession, principal: Principal, project_id: UUID, query: MemberQuery
) -> Page[MemberResponse]:
    await get_row(session, select_readable_projects(principal), project_id)
    members = select_project_members(principal, project_id)
    return await fetch_member_page(session, principal, members, query)


async def add_project_member(
    session: AsyncSession, principal: Principal, project_id: UUID, user_id: UUID
) -> None:
    project, membership = await lock_roster(session, principal, project_id, user_id)
    require_unarchived_project(project)
    validate_project_role(project, membership.role, "user_id")
    await insert_project_member(session, project, user_id)
