"""Transfers the partners and open tasks of a person who is being removed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_staff_role
from liaise.access.tasks import select_readable_tasks
from liaise.core.errors import InvalidFieldError
from liaise.partners.models import Partner
from liaise.people.service import get_membership, get_referenced_staff
from liaise.projects.roster import insert_project_member
from liaise.relationships.ownership import reassign_partners
from liaise.relationships.schemas import HandoverPreview
from liaise.tasks.models import Task, TaskStatus
from liaise.tasks.service import publish_task_change
from liaise.workflows.member_removal import lock_joined_projects
from liaise.workspaces.models import Membership


def match_unfinished_task(user_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(Task.assignee_id.in_(user_ids), Task.status != TaskStatus.DONE)


async def count_unfinished_tasks(
    session: AsyncSession, principal: Principal, user_ids: Collection[UUID]
) -> int:
    tasks = select_readable_tasks(principal).where(match_unfinished_task(user_ids))
    return (await session.scalars(tasks.with_only_columns(func.count(Task.id)))).one()


async def preview_handover(
    session: AsyncSession, principal: Principal, user_id: UUID
) -> HandoverPreview:
    require_staff_role(principal, "preview a handover")
    await get_membership(session, principal, user_id)
    partners = select_readable_partners(principal).filter_by(relationship_owner_id=user_id)
    partner_count = (
        await session.scalars(partners.with_only_columns(func.count(Partner.id)))
    ).one()
    task_count = await count_unfinished_tasks(session, principal, [user_id])
    return HandoverPreview(partner_count=partner_count, open_task_count=task_count)


async def transfer_responsibilities(
    session: AsyncSession, principal: Principal, membership: Membership, successor_id: UUID
) -> None:
    """The successor joins the projects of the tasks, as any assignee does."""
    require_staff_role(principal, "name a successor")
    if successor_id == membership.user_id:
        reason = f"userId={successor_id} is the person being removed."
        raise InvalidFieldError("successor_id", "same_person", reason)
    # A reopened task can be in a project that its assignee has left.
    assigned_project_ids = await session.scalars(
        select_readable_tasks(principal)
        .where(match_unfinished_task([membership.user_id]))
        .with_only_columns(Task.project_id)
        .distinct()
    )
    projects = await lock_joined_projects(session, membership, assigned_project_ids.all())
    # The lock makes a concurrent assignment to the person finish first.
    await get_membership(session, principal, membership.user_id, lock=True)
    await get_referenced_staff(session, principal, successor_id, "successor_id")
    await reassign_partners(session, membership, successor_id)
    tasks = await session.scalars(
        update(Task)
        .where(
            Task.workspace_id == membership.workspace_id,
            match_unfinished_task([membership.user_id]),
        )
        .values(assignee_id=successor_id)
        .returning(Task)
    )
    project_ids = set()
    for task in tasks.all():
        project_ids.add(task.project_id)
        await publish_task_change(session, task)
    for project in projects:
        if project.id in project_ids:
            await insert_project_member(session, project, successor_id)
