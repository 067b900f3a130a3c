"""Who may hold a task."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.core.errors import InvalidFieldError
from liaise.core.models import Visibility
from liaise.people.service import get_referenced_members
from liaise.projects.models import Project
from liaise.projects.roster import insert_project_member, is_project_member
from liaise.tasks.models import Task
from liaise.workspaces.models import Role


async def admit_assignee(
    session: AsyncSession,
    principal: Principal,
    project: Project,
    assignee_id: UUID,
    visibility: Visibility,
) -> None:
    """Validate a requested assignee. Staff whom staff assign join the project."""
    [assignee] = await get_referenced_members(session, principal, [assignee_id], "assignee_id")
    if assignee.role is Role.GUEST and visibility is Visibility.STAFF_ONLY:
        reason = f"userId={assignee_id} is a guest, and the task has visibility=staff_only."
        raise InvalidFieldError("assignee_id", "guest_on_staff_only_item", reason)
    if principal.is_staff and assignee.role is not Role.GUEST:
        await insert_project_member(session, project, assignee_id)
    elif not await is_project_member(session, project.id, assignee_id):
        reason = f"userId={assignee_id} is not a member of project id={project.id}."
        raise InvalidFieldError("assignee_id", "not_project_member", reason)


async def reconcile_assignee(
    session: AsyncSession, principal: Principal, project: Project, task: Task
) -> None:
    """Keep the current assignee if they could be assigned now; otherwise unassign the task."""
    if task.assignee_id is None:
        return
    try:
        await admit_assignee(session, principal, project, task.assignee_id, task.visibility)
    except InvalidFieldError:
        task.assignee_id = None
