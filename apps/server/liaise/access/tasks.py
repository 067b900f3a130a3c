from sqlalchemy import Select, select

from liaise.access.principal import Principal, cache_by_principal
from liaise.access.projects import match_readable_project_item
from liaise.tasks.models import Task


@cache_by_principal
def select_readable_tasks(principal: Principal) -> Select[Task]:
    return select(Task).where(
        Task.workspace_id == principal.workspace_id,
        match_readable_project_item(principal, Task.project_id, Task.visibility),
    )


def can_edit_task(principal: Principal, task: Task) -> bool:
    return principal.is_staff or task.creator_id == principal.user_id


def can_change_task_status(principal: Principal, task: Task) -> bool:
    return can_edit_task(principal, task) or task.assignee_id == principal.user_id


def can_delete_task(principal: Principal, task: Task) -> bool:
    return principal.is_owner or task.creator_id == principal.user_id
