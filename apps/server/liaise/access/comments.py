"""A guest reads a comment if it is shared and was written in the task's current project."""

from sqlalchemy import ColumnElement, Select, and_, or_, select

from liaise.access.principal import Principal
from liaise.access.projects import match_project_item_reader, match_readable_project_item
from liaise.comments.models import TaskComment
from liaise.core.models import Visibility
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Role

IS_SHARED = and_(
    TaskComment.visibility == Visibility.SHARED, TaskComment.project_id == Task.project_id
)


def match_readable_comment(principal: Principal) -> ColumnElement[bool]:
    """The join condition between a readable Task and its readable comments."""
    belongs_to_task = TaskComment.task_id == Task.id
    return belongs_to_task if principal.is_staff else and_(belongs_to_task, IS_SHARED)


def select_readable_comments(principal: Principal) -> Select[TaskComment]:
    return (
        select(TaskComment)
        .join(Task, match_readable_comment(principal))
        .where(
            TaskComment.workspace_id == principal.workspace_id,
            match_readable_project_item(principal, Task.project_id, Task.visibility),
        )
    )


def match_comment_reader() -> ColumnElement[bool]:
    """The rule of `select_readable_comments` between TaskComment, Task and Membership."""
    return and_(
        TaskComment.task_id == Task.id,
        Membership.workspace_id == TaskComment.workspace_id,
        match_project_item_reader(Task.project_id, Task.visibility),
        or_(Membership.role != Role.GUEST, IS_SHARED),
    )


def can_edit_comment(principal: Principal, comment: TaskComment) -> bool:
    return comment.author_id == principal.user_id


def can_delete_comment(principal: Principal, comment: TaskComment) -> bool:
    return principal.is_owner or can_edit_comment(principal, comment)
