from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, WorkspaceEntity


class ChannelKind(StrEnum):
    PRIVATE = "private"
    GROUP = "group"


class Channel(WorkspaceEntity):
    __tablename__ = "channels"
    __table_args__ = (
        Index(None, "workspace_id"),
        Index(
            "uq_channels_private_pair",
            "workspace_id",
            "first_user_id",
            "second_user_id",
            unique=True,
            postgresql_where=text("NOT is_superseded"),
        ),
        CheckConstraint("first_user_id < second_user_id", name="ordered_pair"),
    )

    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[ChannelKind]
    # NULL for a private channel, and for a project's channel, which shows the project's name.
    name: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The two people of a private channel.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # True once one of the pair has lost access and the pair has opened a new private channel.
    is_superseded: Mapped[bool] = mapped_column(default=False)
    # The counter from which messages take their sequence and revision, under this row's lock.
    revision: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ChannelMember(Base):
    __tablename__ = "channel_members"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_at: Mapped[datetime | None]
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class ChannelPartnerRecord(Base):
    """Records that a partner's guest has been in a channel. It outlives their membership."""

    __tablename__ = "channel_partner_records"

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True
    )
    partner_id: Mapped[UUID] = mapped_column(
        ForeignKey("partners.id", ondelete="CASCADE"), primary_key=True, index=True
    )
