from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base, WorkspaceEntity


class ChannelKind(StrEnum):
    PRIVATE = "private"
    GROUP = "group"


class Channel(WorkspaceEntity):
    __tablename__ = "channels"
    __table_args__ = (Index(None, "workspace_id"),)

    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[ChannelKind]
    # NULL for a private channel, and for a project's channel, which shows the project's name.
    name: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class ChannelMember(Base):
    __tablename__ = "channel_members"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_at: Mapped[datetime | None]
