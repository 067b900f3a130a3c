"""Reads tasks, with a number of queries that does not depend on the row count."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.comments import match_readable_comment
from liaise.access.notes import select_readable_notes
from liaise.access.principal import Principal, cache_by_principal
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_row
from liaise.access.tasks import (
    can_change_task_status,
    can_delete_task,
    can_edit_task,
    select_readable_tasks,
)
from liaise.comments.models import TaskComment
from liaise.core.clock import get_current_date, get_week_start
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.people.service import load_people
from liaise.projects.models import Project
from liaise.tasks.models import Task
from liaise.tasks.schemas import (
    AssignedTaskFilter,
    AssignedTaskQuery,
    ProjectTaskQuery,
    TaskResponse,
)
from liaise.tasks.sources import list_source_columns
from liaise.tasks.statistics import (
    match_completed_since,
    match_open_task,
    match_overdue_task,
    select_assigned_tasks,
)

DUE_DATE_ORDER = (Task.sort_rank, Task.created_at, Task.id)
STATUS_ORDER = (Task.status, *DUE_DATE_ORDER)


def add_detail_columns(principal: Principal, tasks: Select[Task]) -> Select[*tuple[Any, ...]]:
    comment_count = select(func.count(TaskComment.id)).where(match_readable_comment(principal))
    return tasks.join(Project, Project.id == Task.project_id).add_columns(
        Project.name.label("project_name"),
        Project.archived,
        *list_source_columns(principal),
        comment_count.correlate(Task).label("comment_count"),
    )


async def create_task_responses(
    session: AsyncSession, principal: Principal, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[TaskResponse]:
    people = await load_people(session, principal, (row.Task.assignee_id for row in rows))
    return [
        TaskResponse(
            id=task.id,
            workspace_id=task.workspace_id,
            project_id=task.project_id,
            project_name=project_name,
            title=task.title,
            description=task.description,
            assignee_id=task.assignee_id,
            assignee=people.get(task.assignee_id),
            creator_id=task.creator_id,
            due_date=task.due_date,
            priority=task.priority,
            status=task.status,
            visibility=task.visibility,
            completed_at=task.completed_at,
            created_at=task.created_at,
            source_note_id=note_id,
            source_message_id=task.source_message_id if channel_id else None,
            source_channel_id=channel_id,
            comment_count=comment_count,
            can_edit=not is_archived and can_edit_task(principal, task),
            can_change_status=not is_archived and can_change_task_status(principal, task),
            can_delete=not is_archived and can_delete_task(principal, task),
        )
        for task, project_name, is_archived, note_id, channel_id, comment_count, *_ in rows
    ]


async def fetch_task_page(
    session: AsyncSession,
    principal: Principal,
    tasks: Select[Task],
    sort_key: Sequence[SQLColumnExpression[Any]],
    query: PageQuery,
) -> Page[TaskResponse]:
    rows, next_cursor = await fetch_page(
        session, add_detail_columns(principal, tasks), sort_key, query
    )
    items = await create_task_responses(session, principal, rows)
    return Page(items=items, next_cursor=next_cursor)


@cache_by_principal
def select_task_by_id(principal: Principal) -> Select[*tuple[Any, ...]]:
    task = select_readable_tasks(principal).where(Task.id == bindparam("task_id"))
    return add_detail_columns(principal, task)


async def get_task(session: AsyncSession, principal: Principal, task_id: UUID) -> TaskResponse:
    rows = (await session.execute(select_task_by_id(principal), {"task_id": task_id})).all()
    if not rows:
        raise NotFoundError(Task, task_id)
    [task] = await create_task_responses(session, principal, rows)
    return task


async def list_project_tasks(
    session: AsyncSession, principal: Principal, project_id: UUID, query: ProjectTaskQuery
) -> Page[TaskResponse]:
    await get_row(session, select_readable_projects(principal), project_id)
    tasks = select_readable_tasks(principal).where(Task.project_id == project_id)
    if query.status:
        tasks = tasks.where(Task.status == query.status)
    if query.overdue:
        tasks = tasks.where(match_overdue_task(principal, query.time_zone))
    return await fetch_task_page(session, principal, tasks, STATUS_ORDER, query)


async def list_note_tasks(
    session: AsyncSession, principal: Principal, note_id: UUID, query: PageQuery
) -> Page[TaskResponse]:
    await get_row(session, select_readable_notes(principal), note_id)
    tasks = select_readable_tasks(principal).where(Task.source_note_id == note_id)
    return await fetch_task_page(session, principal, tasks, (Task.created_at, Task.id), query)


def match_assigned_filter(principal: Principal, query: AssignedTaskQuery) -> ColumnElement[bool]:
    match query.filter:
        case AssignedTaskFilter.OPEN:
            return match_open_task(principal)
        case AssignedTaskFilter.OVERDUE:
            return match_overdue_task(principal, query.time_zone)
        case AssignedTaskFilter.COMPLETED_THIS_WEEK:
            week_start = get_week_start(get_current_date(query.time_zone))
            return match_completed_since(week_start, query.time_zone)


async def list_assigned_tasks(
    session: AsyncSession, principal: Principal, query: AssignedTaskQuery
) -> Page[TaskResponse]:
    tasks = select_assigned_tasks(principal).where(match_assigned_filter(principal, query))
    if query.due_from:
        tasks = tasks.where(Task.due_date >= query.due_from)
    if query.due_to:
        tasks = tasks.where(Task.due_date <= query.due_to)
    return await fetch_task_page(session, principal, tasks, DUE_DATE_ORDER, query)
