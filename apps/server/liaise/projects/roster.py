"""A project's members. Every change is mirrored to the project's channel."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import require_unarchived_project, select_readable_projects
from liaise.access.rows import get_row
from liaise.channels.project_channels import (
    add_project_channel_member,
    remove_project_channel_member,
)
from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.core.pagination import Page
from liaise.people.schemas import MemberQuery, MemberResponse
from liaise.people.service import fetch_member_page
from liaise.projects.locking import lock_project
from liaise.projects.models import Project, ProjectMember, ProjectType
from liaise.realtime.publisher import (
    EntityChange,
    create_project_audience,
    publish_access_loss,
    publish_change,
)
from liaise.workspaces.models import Membership, Role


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
    inserted_id = await session.scalar(
        insert(ProjectMember)
        .values(project_id=project.id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(ProjectMember.user_id)
    )
    if inserted_id:
        await add_project_channel_member(session, project.id, user_id)
        await publish_project_change(session, project)


async def delete_project_member(session: AsyncSession, project: Project, user_id: UUID) -> None:
    await session.execute(
        delete(ProjectMember).where(
            ProjectMember.project_id == project.id, ProjectMember.user_id == user_id
        )
    )
    await remove_project_channel_member(session, project.id, user_id)
    await publish_project_change(session, project)
    await publish_access_loss(session, project.workspace_id, user_id)


async def lock_roster(
    session: AsyncSession, principal: Principal, project_id: UUID, user_id: UUID
) -> tuple[Project, Membership]:
    """Authorize a change to the roster, and return the project and the person's membership."""
    project = await lock_project(session, principal, project_id)
    require_staff_role(principal, "change a project's members")
    membership = await session.scalar(
        select_readable_members(principal)
        .where(Membership.user_id == user_id)
        .with_for_update(of=Membership, key_share=True)
    )
    if membership is None:
        raise NotFoundError(Membership, user_id)
    return project, membership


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
    if membership.role is Role.GUEST and project.type is ProjectType.INTERNAL:
        reason = f"userId={user_id} is a guest, and project id={project_id} is internal."
        raise InvalidFieldError("user_id", "internal_project_guest", reason)
    await insert_project_member(session, project, user_id)
