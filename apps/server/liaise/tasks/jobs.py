from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.clock import get_current_time, get_day_start
from liaise.core.database import SessionFactory
from liaise.notifications.creation import insert_notifications
from liaise.notifications.devices import select_user_time_zones
from liaise.notifications.models import DeviceToken, Notification, NotificationKind
from liaise.projects.models import Project
from liaise.tasks.models import Task

# The local hour from which a task that is due that day notifies its assignee.
DUE_TODAY_HOUR = 8


async def notify_time_zone(session: AsyncSession, time_zone: str) -> None:
    local_time = get_current_time().astimezone(ZoneInfo(time_zone))
    if local_time.hour < DUE_TODAY_HOUR:
        return
    kind, today = NotificationKind.TASK_DUE_TODAY, local_time.date()
    day_end = get_day_start(today + timedelta(days=1), time_zone)
    user = select_user_time_zones().subquery()
    candidates = (
        select(
            Task.assignee_id.label("recipient_id"),
            Task.workspace_id,
            Task.id.label("source_id"),
            func.concat_ws(":", kind.value, Task.id, today.isoformat()).label("key"),
            literal(day_end, Notification.alert_expires_at.type).label("alert_expires_at"),
        )
        .join_from(Task, user, user.c.user_id == Task.assignee_id)
        .join(Project, Project.id == Task.project_id)
        .where(
            user.c.time_zone == time_zone,
            Task.due_date == today,
            Task.completed_at.is_(None),
            ~Project.archived,
        )
    )
    await insert_notifications(session, kind, candidates)


async def notify_tasks_due_today(session_factory: SessionFactory) -> None:
    """The unique key of a task and a date makes this safe to repeat, on any worker."""
    async with session_factory() as session:
        time_zones = (await session.scalars(select(DeviceToken.time_zone).distinct())).all()
    for time_zone in time_zones:
        async with session_factory.begin() as session:
            await notify_time_zone(session, time_zone)
