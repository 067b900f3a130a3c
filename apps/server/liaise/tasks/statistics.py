"""The definitions behind every task figure, so that a count and its list always agree."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.access.tasks import select_readable_tasks
from liaise.core.clock import get_current_date, get_day_start
from liaise.core.models import match_ids
from liaise.projects.models import Project
from liaise.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class TaskCounts:
    todo: int = 0
    in_progress: int = 0
    done: int = 0
    overdue: int = 0

    @property
    def completion_percent(self) -> int | None:
        """Rounded half up, in integers: round() would round 12.5 to 12."""
        total = self.todo + self.in_progress + self.done
        return (200 * self.done + total) // (2 * total) if total else None


def select_assigned_tasks(principal: Principal) -> Select[Task]:
    return select_readable_tasks(principal).where(Task.assignee_id == principal.user_id)


def match_open_task(principal: Principal) -> ColumnElement[bool]:
    archived_project_ids = (
        select(Project.id)
        .where(Project.workspace_id == principal.workspace_id, Project.archived)
        .correlate(None)
    )
    return and_(Task.status != TaskStatus.DONE, Task.project_id.not_in(archived_project_ids))


def match_overdue_task(principal: Principal, time_zone: str) -> ColumnElement[bool]:
    return and_(Task.due_date < get_current_date(time_zone), match_open_task(principal))


def match_completed_since(day: date, time_zone: str) -> ColumnElement[bool]:
    return Task.completed_at >= get_day_start(day, time_zone)


async def count_project_tasks(
    session: AsyncSession, principal: Principal, project_ids: Collection[UUID], time_zone: str
) -> dict[UUID, TaskCounts]:
    statement = (
        select_readable_tasks(principal)
        .with_only_columns(
            Task.project_id,
            func.count().filter(Task.status == TaskStatus.TODO),
            func.count().filter(Task.status == TaskStatus.IN_PROGRESS),
            func.count().filter(Task.status == TaskStatus.DONE),
            func.count().filter(match_overdue_task(principal, time_zone)),
        )
        .where(match_ids(Task.project_id, project_ids))
        .group_by(Task.project_id)
    )
    counts = dict.fromkeys(project_ids, TaskCounts())
    for project_id, todo, in_progress, done, overdue in await session.execute(statement):
        counts[project_id] = TaskCounts(todo, in_progress, done, overdue)
    return counts
