from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, Visibility, WorkspaceEntity
from liaise.core.text_search import (
    create_search_column,
    create_trigram_column,
    create_trigram_index,
)


class FileStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class Blob(Base):
    """One file in the storage directory. It outlives every cascade, so that a job can unlink it."""

    __tablename__ = "blobs"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    # Set while the content is being written, when nothing references it yet.
    reserved_until: Mapped[datetime | None]


class FileItem(WorkspaceEntity):
    __tablename__ = "files"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        create_trigram_index(),
        Index(None, "project_id", "created_at", "id"),
        Index(None, "upload_started_at", postgresql_where=text("message_id IS NULL")),
        CheckConstraint(
            "(visibility IS NOT NULL) = (project_id IS NOT NULL AND channel_id IS NULL)",
            name="visibility_of_project_upload",
        ),
    )

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    channel_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), index=True
    )
    # Set once the file has been sent as an attachment.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    attachment_index: Mapped[int | None]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    search_text: Mapped[str] = create_search_column("ARRAY[name]")
    trigram_text: Mapped[str] = create_trigram_column("ARRAY[name]")
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    status: Mapped[FileStatus]
    # NULL unless the file was uploaded to a project; an attachment has its channel's audience.
    visibility: Mapped[Visibility | None]
    # NULL until the status is ready.
    storage_key: Mapped[str | None] = mapped_column(ForeignKey("blobs.storage_key"), unique=True)
    thumbnail_key: Mapped[str | None] = mapped_column(ForeignKey("blobs.storage_key"), unique=True)
    # The upright pixel size of an image, or of a video's poster.
    width: Mapped[int | None]
    height: Mapped[int | None]
    upload_started_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_thumbnail(self) -> bool:
        return self.thumbnail_key is not None
