from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from liaise.core.fields import TimeZone
from liaise.core.schemas import ApiModel


class DashboardQuery(ApiModel):
    time_zone: TimeZone = "UTC"
    """The device's IANA time zone, which defines today and the weeks."""


class WeekBucket(ApiModel):
    week_start: date
    task_count: int


class PersonalDashboard(ApiModel):
    assigned_task_count: int
    """Every task assigned to the caller, in any status."""
    open_task_count: int
    overdue_task_count: int
    upcoming_event_count: int
    completed_by_week: list[WeekBucket]
    """Eight weeks that start on Monday. The last is the current week."""


class TaskCountByStatus(ApiModel):
    """The keys are the values of a task's `status`."""

    todo: int
    in_progress: int = Field(alias="in_progress")
    done: int


class EventSummary(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str | None
    call_room: str | None


class ProjectDashboard(ApiModel):
    task_count_by_status: TaskCountByStatus
    completion_percent: int | None
    """Null when the project has no tasks."""
    overdue_task_count: int
    file_count: int
    upcoming_events: list[EventSummary]
    """The next three that have not ended."""
