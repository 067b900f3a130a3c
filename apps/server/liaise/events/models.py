from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base, Visibility, WorkspaceEntity


class Rsvp(StrEnum):
    NONE = "none"
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


class Event(WorkspaceEntity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        Index(None, "workspace_id", "ends_at"),
        Index(None, "project_id", "ends_at"),
    )

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    location: Mapped[str | None]
    call_room: Mapped[str | None]
    reminder_minutes: Mapped[int | None]
    visibility: Mapped[Visibility]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class EventFollower(Base):
    __tablename__ = "event_followers"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    rsvp: Mapped[Rsvp] = mapped_column(default=Rsvp.NONE)
