from dataclasses import replace
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.custom_groups import select_readable_custom_groups
from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_permission, require_staff_role
from liaise.access.projects import can_manage_project, require_unarchived_project
from liaise.access.rows import get_referenced_rows
from liaise.channels.project_channels import create_project_channel
from liaise.core.errors import InvalidFieldError
from liaise.core.models import apply_changes
from liaise.people.service import get_membership
from liaise.projects.involvement import record_partners
from liaise.projects.locking import lock_project
from liaise.projects.models import Project, ProjectPartner, ProjectType
from liaise.projects.responses import get_project
from liaise.projects.roster import (
    insert_project_member,
    publish_project_change,
    select_project_members,
)
from liaise.projects.schemas import ProjectCreate, ProjectResponse, ProjectUpdate
from liaise.workspaces.models import Membership, Role


async def validate_custom_group(
    session: AsyncSession, principal: Principal, group_id: UUID | None
) -> None:
    if group_id is not None:
        readable = select_readable_custom_groups(principal)
        await get_referenced_rows(session, readable, [group_id], "custom_group_id")


async def replace_partners(
    session: AsyncSession, principal: Principal, project: Project, partner_ids: list[UUID]
) -> None:
    if partner_ids and project.type is ProjectType.INTERNAL:
        reason = "a project with type=internal takes no partners."
        raise InvalidFieldError("partner_ids", "internal_project_partner", reason)
    readable = select_readable_partners(principal)
    partners = await get_referenced_rows(session, readable, partner_ids, "partner_ids")
    await session.execute(delete(ProjectPartner).where(ProjectPartner.project_id == project.id))
    session.add_all(
        ProjectPartner(project_id=project.id, partner_id=partner.id) for partner in partners
    )
    if partners:
        await record_partners(session, [project.id])


async def validate_internal_project(
    session: AsyncSession, principal: Principal, project: Project
) -> None:
    guests = select_project_members(principal, project.id).where(Membership.role == Role.GUEST)
    if await session.scalar(select(guests.exists())):
        reason = f"project id={project.id} has guests, so it cannot be internal."
        raise InvalidFieldError("type", "internal_project_guest", reason)
    if await session.scalar(select(exists().where(ProjectPartner.project_id == project.id))):
        reason = f"project id={project.id} has partners, so it cannot be internal."
        raise InvalidFieldError("type", "internal_project_partner", reason)


async def create_project(
    session: AsyncSession, principal: Principal, body: ProjectCreate
) -> ProjectResponse:
    # The lock keeps a creator who is being changed to a guest off the new roster.
    creator = await get_membership(session, principal, principal.user_id, lock=True)
    require_staff_role(replace(principal, role=creator.role), "create a project")
    await validate_custom_group(session, principal, body.custom_group_id)
    project = Project(
        workspace_id=principal.workspace_id,
        creator_id=principal.user_id,
        **body.model_dump(by_alias=False, exclude={"partner_ids"}),
    )
    session.add(project)
    await session.flush()
    await replace_partners(session, principal, project, body.partner_ids)
    await create_project_channel(session, project)
    await insert_project_member(session, project, principal.user_id)
    return await get_project(session, principal, project.id)


async def update_project(
    session: AsyncSession, principal: Principal, project_id: UUID, body: ProjectUpdate
) -> None:
    project = await lock_project(session, principal, project_id)
    require_staff_role(principal, "change a project")
    changes = body.get_changes(exclude={"partner_ids"})
    if "archived" in changes:
        can_manage = can_manage_project(principal, project)
        require_permission(can_manage, principal, "archive or restore this project")
    is_restoring = changes.get("archived") is False
    if body.model_fields_set - {"archived"} and not is_restoring:
        require_unarchived_project(project)

    await validate_custom_group(session, principal, body.custom_group_id)
    apply_changes(project, changes)
    if "partner_ids" in body.model_fields_set:
        await replace_partners(session, principal, project, body.partner_ids)
    if changes.get("type") is ProjectType.INTERNAL:
        await validate_internal_project(session, principal, project)
    await publish_project_change(session, project)
