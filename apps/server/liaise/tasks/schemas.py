from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from liaise.core.fields import CalendarDate, Description, Instant, Name, TimeZone
from liaise.core.models import Visibility
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.people.schemas import Person
from liaise.tasks.models import TaskPriority, TaskStatus


class TaskCreate(CreateModel):
    title: Name
    description: Description = ""
    assignee_id: UUID | None = None
    due_date: CalendarDate | None = None
    priority: TaskPriority = TaskPriority.NORMAL
    status: TaskStatus = TaskStatus.TODO
    visibility: Visibility | None = None
    """Defaults to shared in an external project and to staff_only in an internal one."""
    completed_at: Instant | None = None
    """When the task was completed, if `status` is done. Defaults to, and is capped at, now."""
    source_note_id: UUID | None = None
    """If the project's guests cannot read this note, `visibility` defaults to staff_only."""
    source_message_id: UUID | None = None
    """Unless this message is in the project's channel, `visibility` defaults to staff_only."""


class TaskUpdate(UpdateModel):
    project_id: UUID = OMITTED
    """A task that staff move becomes staff_only unless `visibility` is also given."""
    title: Name = OMITTED
    description: Description = OMITTED
    assignee_id: UUID | None = None
    due_date: CalendarDate | None = None
    priority: TaskPriority = OMITTED
    status: TaskStatus = OMITTED
    visibility: Visibility = OMITTED
    completed_at: Instant | None = None
    """When the task was completed, if `status` becomes done. Defaults to, and is capped at, now."""


class ProjectTaskQuery(PageQuery):
    status: TaskStatus | None = None
    overdue: bool = False
    time_zone: TimeZone = "UTC"


class AssignedTaskFilter(StrEnum):
    OPEN = "open"
    OVERDUE = "overdue"
    COMPLETED_THIS_WEEK = "completed_this_week"


class AssignedTaskQuery(PageQuery):
    filter: AssignedTaskFilter = AssignedTaskFilter.OPEN
    due_from: CalendarDate | None = None
    due_to: CalendarDate | None = None
    """Inclusive, as `dueFrom` is."""
    time_zone: TimeZone = "UTC"


class TaskResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    project_id: UUID
    project_name: str
    title: str
    description: str
    assignee_id: UUID | None
    assignee: Person | None
    """Null if the task is unassigned, or the caller may no longer know the assignee."""
    creator_id: UUID
    due_date: date | None
    priority: TaskPriority
    status: TaskStatus
    visibility: Visibility
    completed_at: datetime | None
    created_at: datetime
    source_note_id: UUID | None
    """The note that the task was made from, if the caller may read it."""
    source_message_id: UUID | None
    """The message that the task was made from, if it is not deleted and the caller may read it."""
    source_channel_id: UUID | None
    """The channel of `sourceMessageId`."""
    comment_count: int
    """The comments that the caller may read."""
    can_edit: bool
    can_change_status: bool
    can_delete: bool
