from typing import Any

from sqlalchemy import Select, func

from liaise.access.comments import match_comment_reader
from liaise.comments.models import TaskComment
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.sources.content import select_source_content
from liaise.tasks.models import Task

BODIES = {NotificationKind.MENTION: func.concat("You were mentioned: ", TaskComment.body)}


def select_comment_content() -> Select[*tuple[Any, ...]]:
    return (
        select_source_content("task", Task.id, Task.title, BODIES)
        .join_from(TaskComment, Task)
        .where(TaskComment.id == Notification.source_id, match_comment_reader())
    )
