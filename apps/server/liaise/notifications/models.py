from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base, WorkspaceEntity


class NotificationKind(StrEnum):
    PRIVATE_MESSAGE = "private_message"
    MENTION = "mention"
    GROUP_MESSAGE = "group_message"
    TASK_ASSIGNMENT = "task_assignment"
    TASK_DUE_TODAY = "task_due_today"
    EVENT_INVITATION = "event_invitation"
    EVENT_CHANGE = "event_change"
    EVENT_REMINDER = "event_reminder"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(WorkspaceEntity):
    """Holds no text: each read derives it from the source, if the recipient may still read that."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("key", "recipient_id"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "created_at"),
        Index(None, "source_id"),
        Index(
            "ix_notifications_unread",
            *("recipient_id", "created_at", "id"),
            postgresql_where=text("read_at IS NULL"),
        ),
        Index("ix_notifications_pending", "created_at", postgresql_where=text("is_push_pending")),
    )

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The id of a row of the table that `kind` implies.
    source_id: Mapped[UUID] = mapped_column(index=True)
    key: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # From this instant on the notification is listed but raises no alert.
    alert_expires_at: Mapped[datetime | None]
    is_push_pending: Mapped[bool]
    read_at: Mapped[datetime | None]


class DisabledNotificationKind(Base):
    """Every kind is enabled for a user unless this table has a row for it."""

    __tablename__ = "disabled_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # NULL if the device cannot obtain a native push token.
    token: Mapped[str | None] = mapped_column(index=True)
    platform: Mapped[DevicePlatform]
    time_zone: Mapped[str]
    updated_at: Mapped[datetime]
