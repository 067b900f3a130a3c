from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base, Visibility, WorkspaceEntity
from liaise.core.text_search import (
    create_search_column,
    create_trigram_column,
    create_trigram_index,
)


class Rsvp(StrEnum):
    NONE = "none"
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


class Event(WorkspaceEntity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        # The included columns let PostgreSQL count a month's events from this index alone.
        Index(
            None,
            *("workspace_id", "ends_at"),
            postgresql_include=["starts_at", "project_id", "visibility", "id"],
        ),
        Index("ix_events_start_order", "workspace_id", "starts_at", "id", "ends_at"),
        Index(None, "reminder_due_at", postgresql_where=text("reminder_due_at IS NOT NULL")),
        create_trigram_index(),
        Index(None, "project_id", "ends_at"),
    )

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    location: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("ARRAY[title, location]")
    trigram_text: Mapped[str] = create_trigram_column("ARRAY[title, location]")
    call_room: Mapped[str | None]
    reminder_minutes: Mapped[int | None]
    # NULL if the event has no reminder, or its notifications have been created.
    reminder_due_at: Mapped[datetime | None]
    visibility: Mapped[Visibility]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class EventParticipation(Base):
    __abstract__ = True

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class EventInvitee(EventParticipation):
    """The creator has a row too. Outside a project, this row is what grants access."""

    __tablename__ = "event_invitees"


class EventFollower(EventParticipation):
    __tablename__ = "event_followers"

    rsvp: Mapped[Rsvp] = mapped_column(default=Rsvp.NONE)
