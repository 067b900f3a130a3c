from datetime import timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_project_files
from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_row
from liaise.core.clock import get_current_date, get_week_start
from liaise.dashboards.schemas import (
    EventSummary,
    PersonalDashboard,
    ProjectDashboard,
    TaskCountByStatus,
    WeekBucket,
)
from liaise.events.models import Event
from liaise.events.upcoming import select_unfinished_events, select_upcoming_events
from liaise.files.models import FileItem
from liaise.tasks.models import Task
from liaise.tasks.statistics import (
    count_project_tasks,
    match_completed_since,
    match_open_task,
    match_overdue_task,
    select_assigned_tasks,
)

WEEK_COUNT = 8
PROJECT_EVENT_COUNT = 3


async def get_personal_dashboard(
    session: AsyncSession, principal: Principal, time_zone: str
) -> PersonalDashboard:
    current_week = get_week_start(get_current_date(time_zone))
    week_starts = [current_week - timedelta(weeks=age) for age in reversed(range(WEEK_COUNT))]
    completed_counts = [
        func.count().filter(
            match_completed_since(week_start, time_zone),
            ~match_completed_since(week_start + timedelta(weeks=1), time_zone),
        )
        for week_start in week_starts
    ]
    event_count = select_upcoming_events(principal).with_only_columns(func.count(Event.id))
    statement = select_assigned_tasks(principal).with_only_columns(
        func.count(Task.id).label("assigned"),
        func.count().filter(match_open_task(principal)).label("open"),
        func.count().filter(match_overdue_task(principal, time_zone)).label("overdue"),
        event_count.label("events"),
        *completed_counts,
    )
    row = (await session.execute(statement)).one()
    return PersonalDashboard(
        assigned_task_count=row.assigned,
        open_task_count=row.open,
        overdue_task_count=row.overdue,
        upcoming_event_count=row.events,
        completed_by_week=[
            WeekBucket(week_start=week_start, task_count=task_count)
            for week_start, task_count in zip(week_starts, row[-WEEK_COUNT:], strict=True)
        ],
    )


async def get_project_dashboard(
    session: AsyncSession, principal: Principal, project_id: UUID, time_zone: str
) -> ProjectDashboard:
    await get_row(session, select_readable_projects(principal), project_id)
    counts = (await count_project_tasks(session, principal, [project_id], time_zone))[project_id]
    file_count = await session.execute(
        select_readable_project_files(principal)
        .where(FileItem.project_id == project_id)
        .with_only_columns(func.count(FileItem.id))
    )
    events = await session.scalars(
        select_unfinished_events(principal)
        .where(Event.project_id == project_id)
        .order_by(Event.starts_at, Event.id)
        .limit(PROJECT_EVENT_COUNT)
    )
    return ProjectDashboard(
        task_count_by_status=TaskCountByStatus.from_row(counts),
        completion_percent=counts.completion_percent,
        overdue_task_count=counts.overdue,
        file_count=file_count.scalar_one(),
        upcoming_events=[EventSummary.from_row(event) for event in events],
    )
