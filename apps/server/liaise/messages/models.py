from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, WorkspaceEntity
from liaise.core.text_search import (
    create_search_column,
    create_trigram_column,
    create_trigram_index,
)


class Message(WorkspaceEntity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("channel_id", "revision"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "author_id", "created_at"),
        create_trigram_index(),
        Index(None, "quoted_message_id", postgresql_where=text("quoted_message_id IS NOT NULL")),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The value of Channel.revision at creation, and at the latest change.
    sequence: Mapped[int]
    revision: Mapped[int]
    body: Mapped[str]
    search_text: Mapped[str] = create_search_column("ARRAY[body]")
    trigram_text: Mapped[str] = create_trigram_column("ARRAY[body]")
    mentioned_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid()), default=list)
    quoted_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL")
    )
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class MessageReaction(Base):
    __tablename__ = "message_reactions"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
