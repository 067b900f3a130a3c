from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, Visibility, WorkspaceEntity
from liaise.core.text_search import (
    create_search_column,
    create_trigram_column,
    create_trigram_index,
)

FIRST_REVISION = 1


class MeetingNote(WorkspaceEntity):
    __tablename__ = "meeting_notes"
    __table_args__ = (
        Index(None, "workspace_id", "updated_at", "id"),
        create_trigram_index(),
        Index(None, "project_id", "updated_at", "id"),
    )

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    call_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("calls.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    body: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    search_text: Mapped[str] = create_search_column("ARRAY[title, body]")
    trigram_text: Mapped[str] = create_trigram_column("ARRAY[title, body]")
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # False once the author has left the workspace, so that rejoining restores nothing.
    author_has_access: Mapped[bool] = mapped_column(default=True)
    visibility: Mapped[Visibility]
    revision: Mapped[int] = mapped_column(default=FIRST_REVISION)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class NoteAttendee(Base):
    __tablename__ = "note_attendees"

    note_id: Mapped[UUID] = mapped_column(
        ForeignKey("meeting_notes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class NoteSave(Base):
    """The revision that the update with one Idempotency-Key produced."""

    __tablename__ = "note_saves"

    idempotency_key: Mapped[UUID] = mapped_column(
        ForeignKey("idempotency_records.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int]
