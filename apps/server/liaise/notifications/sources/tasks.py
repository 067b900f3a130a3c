from typing import Any

from sqlalchemy import Select

from liaise.access.projects import match_project_item_reader
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.sources.content import select_source_content
from liaise.projects.models import Project
from liaise.tasks.models import Task

BODIES = {
    NotificationKind.TASK_ASSIGNMENT: "Assigned to you",
    NotificationKind.TASK_DUE_TODAY: "Due today",
}


def select_task_content() -> Select[*tuple[Any, ...]]:
    content = select_source_content("task", Task.id, Task.title, BODIES, Project.name)
    return content.join_from(Task, Project).where(
        Task.id == Notification.source_id,
        Task.assignee_id == Notification.recipient_id,
        match_project_item_reader(Task.project_id, Task.visibility),
    )
