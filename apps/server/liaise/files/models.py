from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Visibility, WorkspaceEntity


class FileStatus(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class FileItem(WorkspaceEntity):
    __tablename__ = "files"
    __table_args__ = (Index(None, "workspace_id"), Index(None, "project_id", "created_at", "id"))

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str] = mapped_column(unique=True)
    status: Mapped[FileStatus]
    visibility: Mapped[Visibility]
