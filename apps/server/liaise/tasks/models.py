from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Visibility, WorkspaceEntity
from liaise.core.text_search import (
    create_search_column,
    create_trigram_column,
    create_trigram_index,
)


class TaskPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class TaskStatus(StrEnum):
    """Lists sort by this order."""

    TODO = "todo"
    IN_PROGRESS = "in_progress"
    DONE = "done"


# Done tasks: latest completion first. Open tasks: earliest due date first, undated ones last.
SORT_RANK_SQL = (
    "coalesce("
    "-extract(epoch FROM completed_at AT TIME ZONE 'UTC') * 1000, "
    "coalesce(due_date, DATE '9999-12-31') - DATE '1900-01-01')"
)


class Task(WorkspaceEntity):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="completed_at"),
        # The included columns let PostgreSQL compute both dashboards from these indexes alone.
        Index(
            "ix_tasks_project_order",
            *("project_id", "status", "sort_rank", "created_at", "id"),
            postgresql_include=["workspace_id", "due_date", "visibility"],
        ),
        Index(
            "ix_tasks_assignee_order",
            *("workspace_id", "assignee_id", "sort_rank", "created_at", "id"),
            postgresql_include=["project_id", "status", "due_date", "completed_at", "visibility"],
        ),
        Index(None, "workspace_id", "created_at", "id"),
        create_trigram_index(),
        Index(None, "due_date", postgresql_where=text("completed_at IS NULL")),
        Index(None, "source_note_id", postgresql_where=text("source_note_id IS NOT NULL")),
        Index(None, "source_message_id", postgresql_where=text("source_message_id IS NOT NULL")),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = create_search_column("ARRAY[title, description]")
    trigram_text: Mapped[str] = create_trigram_column("ARRAY[title, description]")
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_date: Mapped[date | None]
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    visibility: Mapped[Visibility]
    completed_at: Mapped[datetime | None]
    source_note_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meeting_notes.id", ondelete="SET NULL")
    )
    source_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL")
    )
    sort_rank: Mapped[int] = mapped_column(BigInteger, Computed(SORT_RANK_SQL, persisted=True))
