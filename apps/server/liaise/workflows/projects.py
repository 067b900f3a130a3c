from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, require_permission
from liaise.access.projects import can_manage_project
from liaise.events.invitations import remove_user_from_events
from liaise.invites.service import withdraw_project_invite
from liaise.notes.service import remove_user_from_notes
from liaise.notifications.service import delete_unreadable_notifications
from liaise.projects.locking import lock_project
from liaise.projects.models import ProjectMember
from liaise.projects.roster import (
    delete_project_member,
    is_project_member,
    lock_roster,
    publish_project_change,
)
from liaise.realtime.publisher import publish_access_loss
from liaise.tasks.models import Task, TaskStatus
from liaise.workflows.confirmation import validate_confirmation_name
from liaise.workspaces.models import Role


async def unassign_open_tasks(
    session: AsyncSession, user_id: UUID, scope: ColumnElement[bool]
) -> None:
    await session.execute(
        update(Task)
        .where(scope, Task.assignee_id == user_id, Task.status != TaskStatus.DONE)
        .values(assignee_id=None)
    )


async def remove_project_member(
    session: AsyncSession, principal: Principal, project_id: UUID, user_id: UUID
) -> None:
    """Take `user_id` off the roster and unassign their open tasks in the project.

    Staff still read the project afterwards, so they keep its events and notes.
    This is allowed in an archived project, so that access can always be revoked.
    """
    project, membership = await lock_roster(session, principal, project_id, user_id)
    if not await is_project_member(session, project_id, user_id):
        return
    await unassign_open_tasks(session, user_id, Task.project_id == project_id)
    await withdraw_project_invite(session, project, user_id)
    if membership.role is Role.GUEST:
        await remove_user_from_events(session, project.workspace_id, user_id, project_id)
        await remove_user_from_notes(session, project.workspace_id, user_id, project_id)
    await delete_project_member(session, project, user_id)
    await delete_unreadable_notifications(session, project.workspace_id, user_id)


async def delete_project(
    session: AsyncSession, principal: Principal, project_id: UUID, confirmation_name: str
) -> None:
    """Foreign keys cascade to the project's items and its channel."""
    project = await lock_project(session, principal, project_id)
    require_permission(can_manage_project(principal, project), principal, "delete this project")
    validate_confirmation_name(confirmation_name, project.name)
    member_ids = await session.scalars(
        select(ProjectMember.user_id)
        .where(ProjectMember.project_id == project_id)
        .order_by(ProjectMember.user_id)
    )
    for user_id in member_ids:
        await publish_access_loss(session, project.workspace_id, user_id)
    await publish_project_change(session, project)
    await session.delete(project)
