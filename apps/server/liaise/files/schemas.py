from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from liaise.core.fields import Name
from liaise.core.models import Visibility
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.files.models import FileStatus
from liaise.people.schemas import Person

MAX_FILE_BYTES = 200 * 1024 * 1024

# RFC 6838: type/subtype, without parameters.
MEDIA_NAME_PATTERN = r"[A-Za-z0-9][A-Za-z0-9!#$&^_.+-]{0,126}"
MimeType = Annotated[
    str, StringConstraints(pattern=rf"^{MEDIA_NAME_PATTERN}/{MEDIA_NAME_PATTERN}$", to_lower=True)
]


class FileCreate(CreateModel):
    workspace_id: UUID
    project_id: UUID | None = None
    channel_id: UUID | None = None
    """Makes the file an attachment, which only the caller reads until it is sent."""
    name: Name
    mime_type: MimeType
    size_bytes: int = Field(ge=0, le=MAX_FILE_BYTES)
    visibility: Visibility | None = None
    """Only for an upload to a project. The default depends on the project's type."""


class FileUpdate(UpdateModel):
    name: Name = OMITTED
    visibility: Visibility = OMITTED


class Attachment(ApiModel):
    id: UUID
    name: str
    mime_type: str
    size_bytes: int
    width: int | None
    """The upright width in pixels of an image, or of a video's poster."""
    height: int | None
    has_thumbnail: bool


class FileFields(Attachment):
    workspace_id: UUID
    project_id: UUID | None
    channel_id: UUID | None
    message_id: UUID | None
    uploader_id: UUID
    status: FileStatus
    visibility: Visibility | None
    """Null for an attachment, which has its channel's audience."""
    created_at: datetime


class FileResponse(FileFields):
    uploader: Person | None
    """Null if the caller may not see that person."""
    upload_url: str
    """The path, relative to the server's address, that takes the content with PUT."""
    can_edit: bool
    can_change_visibility: bool
    can_delete: bool
