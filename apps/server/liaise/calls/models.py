from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, Entity, WorkspaceEntity

IS_ACTIVE = text("ended_at IS NULL")


class CallMode(StrEnum):
    AUDIO = "audio"
    VIDEO = "video"


class Call(WorkspaceEntity):
    __tablename__ = "calls"
    __table_args__ = (
        CheckConstraint("num_nonnulls(channel_id, event_id) = 1", name="one_parent"),
        Index(None, "workspace_id"),
        Index(None, "channel_id", "started_at", "id"),
        Index(None, "event_id", "started_at", "id"),
        Index("uq_calls_active_channel", "channel_id", unique=True, postgresql_where=IS_ACTIVE),
        Index("uq_calls_active_event", "event_id", unique=True, postgresql_where=IS_ACTIVE),
    )

    channel_id: Mapped[UUID | None] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    room_name: Mapped[str]
    mode: Mapped[CallMode]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    started_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ended_at: Mapped[datetime | None]
    # Set if a lost connection ended the call. Until then, a join makes the call active again.
    resumable_until: Mapped[datetime | None]


class CallParticipant(Entity):
    """A socket that is in a call now. Each join makes a new row, and so a new id."""

    __tablename__ = "call_participants"
    __table_args__ = (UniqueConstraint("call_id", "user_id"),)

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    is_muted: Mapped[bool]
    is_camera_enabled: Mapped[bool]
    is_speaking: Mapped[bool]
    # Renewed by the worker that holds the socket.
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CallAttendee(Base):
    """A user who has been in a call at any time."""

    __tablename__ = "call_attendees"

    call_id: Mapped[UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class CallSignal(Entity):
    """An encoded frame in transit between workers. An SDP can exceed NOTIFY's 8,000 bytes."""

    __tablename__ = "call_signals"

    frame: Mapped[str]
