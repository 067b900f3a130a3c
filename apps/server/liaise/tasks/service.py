from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, require_permission
from liaise.access.projects import resolve_moved_visibility, resolve_visibility
from liaise.access.tasks import (
    can_change_task_status,
    can_delete_task,
    can_edit_task,
    select_readable_tasks,
)
from liaise.core.clock import get_current_time
from liaise.core.models import Visibility, apply_changes
from liaise.notifications.creation import expire_alerts, notify_users
from liaise.notifications.models import NotificationKind
from liaise.projects.items import lock_item
from liaise.projects.locking import get_writable_project
from liaise.projects.models import Project
from liaise.projects.roster import publish_guest_access_loss
from liaise.realtime.publisher import EntityChange, create_project_audience, publish_change
from liaise.tasks.assignment import admit_assignee, reconcile_assignee
from liaise.tasks.listing import get_task
from liaise.tasks.models import Task, TaskStatus
from liaise.tasks.schemas import TaskCreate, TaskResponse, TaskUpdate
from liaise.tasks.sources import resolve_new_task_visibility

STATUS_FIELDS = {"status", "completed_at"}
PLAIN_FIELDS = {"title", "description", "due_date", "priority"}


async def publish_task_change(session: AsyncSession, task: Task) -> None:
    """Notify those who can read `task` in its current project and visibility."""
    is_shared = task.visibility is Visibility.SHARED
    audience = create_project_audience(task.workspace_id, task.project_id, is_shared)
    change = EntityChange(
        entity="task", id=task.id, workspace_id=task.workspace_id, project_id=task.project_id
    )
    await publish_change(session, audience, change)


def set_task_status(task: Task, status: TaskStatus, completed_at: datetime | None) -> None:
    now = get_current_time()
    if status is not TaskStatus.DONE:
        task.completed_at = None
    elif task.status is not TaskStatus.DONE:
        task.completed_at = min(completed_at or now, now)
    task.status = status


async def notify_assignee(session: AsyncSession, principal: Principal, task: Task) -> None:
    if task.assignee_id is not None and task.status is not TaskStatus.DONE:
        kind = NotificationKind.TASK_ASSIGNMENT
        await notify_users(session, principal, kind, task.id, [task.assignee_id])


async def lock_task(
    session: AsyncSession, principal: Principal, task_id: UUID
) -> tuple[Task, Project]:
    task, project = await lock_item(session, principal, select_readable_tasks(principal), task_id)
    assert project is not None, "Task.project_id is NOT NULL."
    return task, project


async def create_task(
    session: AsyncSession, principal: Principal, project_id: UUID, body: TaskCreate
) -> TaskResponse:
    project = await get_writable_project(session, principal, project_id)
    visibility = await resolve_new_task_visibility(session, principal, project, body)
    if body.assignee_id is not None:
        await admit_assignee(session, principal, project, body.assignee_id, visibility)
    task = Task(
        id=body.id,
        workspace_id=project.workspace_id,
        project_id=project.id,
        creator_id=principal.user_id,
        assignee_id=body.assignee_id,
        visibility=visibility,
        source_note_id=body.source_note_id,
        source_message_id=body.source_message_id,
        **body.model_dump(by_alias=False, include=PLAIN_FIELDS),
    )
    set_task_status(task, body.status, body.completed_at)
    session.add(task)
    await notify_assignee(session, principal, task)
    await publish_task_change(session, task)
    return await get_task(session, principal, task.id)


async def update_task(
    session: AsyncSession, principal: Principal, task_id: UUID, body: TaskUpdate
) -> None:
    task, project = await lock_task(session, principal, task_id)
    changes = body.get_changes()
    if changes.keys() <= STATUS_FIELDS:
        is_permitted = can_change_task_status(principal, task)
    else:
        is_permitted = can_edit_task(principal, task)
    require_permission(is_permitted, principal, f"change {sorted(changes)} of this task")

    # Readers from before a move or a change of visibility are notified as well.
    # PostgreSQL delivers identical notifications of one transaction once.
    await publish_task_change(session, task)
    previous_assignee_id, previous_due_date = task.assignee_id, task.due_date
    previous_project_id, previous_visibility = task.project_id, task.visibility
    if changes.get("project_id", project.id) != project.id:
        project = await get_writable_project(session, principal, body.project_id, "project_id")
        task.project_id = project.id
        task.visibility = resolve_moved_visibility(principal)
    if "visibility" in changes:
        task.visibility = resolve_visibility(principal, project, body.visibility)
    is_audience_changed = (
        task.project_id != previous_project_id or task.visibility is not previous_visibility
    )
    if is_audience_changed and previous_visibility is Visibility.SHARED:
        await publish_guest_access_loss(session, principal, previous_project_id)

    if changes.get("assignee_id", task.assignee_id) != task.assignee_id:
        if body.assignee_id is not None:
            await admit_assignee(session, principal, project, body.assignee_id, task.visibility)
        task.assignee_id = body.assignee_id
    elif is_audience_changed:
        await reconcile_assignee(session, principal, project, task)

    if "status" in changes:
        set_task_status(task, body.status, body.completed_at)
    apply_changes(task, {name: changes[name] for name in PLAIN_FIELDS & changes.keys()})
    if task.assignee_id != previous_assignee_id:
        await notify_assignee(session, principal, task)
    if task.status is TaskStatus.DONE or task.due_date != previous_due_date:
        await expire_alerts(session, NotificationKind.TASK_DUE_TODAY, task.id)
    await publish_task_change(session, task)


async def delete_task(session: AsyncSession, principal: Principal, task_id: UUID) -> None:
    task, _ = await lock_task(session, principal, task_id)
    require_permission(can_delete_task(principal, task), principal, "delete this task")
    await session.delete(task)
    await publish_task_change(session, task)
