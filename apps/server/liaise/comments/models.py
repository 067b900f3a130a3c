from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Visibility, WorkspaceEntity


class TaskComment(WorkspaceEntity):
    __tablename__ = "task_comments"
    __table_args__ = (Index(None, "task_id", "created_at", "id"), Index(None, "workspace_id"))

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    # The task's project at the time of writing. Guests of a later project do not read the comment.
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    mentioned_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid()))
    visibility: Mapped[Visibility]
    edited_at: Mapped[datetime | None]
