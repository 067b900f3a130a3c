"""Serves stored contents, with Range support and headers that keep them from running as a page."""

from pathlib import Path
from typing import Any
from urllib.parse import quote
from uuid import UUID

from fastapi.responses import FileResponse as ContentResponse
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_files
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.errors import NotFoundError
from liaise.files.images import THUMBNAIL_MIME_TYPE
from liaise.files.models import Blob, FileItem
from liaise.files.storage import Storage

INLINE_IMAGE_TYPES = {"image/jpeg", "image/png", "image/gif", "image/webp"}
INLINE_VIDEO_TYPES = {"video/mp4", "video/quicktime", "video/webm", "video/3gpp", "video/x-m4v"}
SAFETY_HEADERS = {
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    # Access is checked on every request.
    "Cache-Control": "private, no-cache",
}

# The `responses` of a route that answers with stored content.
CONTENT_OPENAPI: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}


def is_served_inline(file: FileItem) -> bool:
    """An image qualifies only if it was decoded, since `mime_type` is the uploader's claim."""
    is_image = file.mime_type in INLINE_IMAGE_TYPES and file.has_thumbnail
    return is_image or file.mime_type in INLINE_VIDEO_TYPES


def create_thumbnail_response(path: Path) -> ContentResponse:
    return ContentResponse(path, headers=SAFETY_HEADERS, media_type=THUMBNAIL_MIME_TYPE)


async def download_file(
    session: AsyncSession, storage: Storage, principal: Principal, file_id: UUID
) -> ContentResponse:
    file = await get_row(session, select_readable_files(principal), file_id)
    if file.storage_key is None:
        raise NotFoundError(Blob, file_id)
    disposition = "inline" if is_served_inline(file) else "attachment"
    # Starlette's `filename` argument leaves slashes unescaped.
    header = f"{disposition}; filename*=utf-8''{quote(file.name, safe='')}"
    return ContentResponse(
        storage.get_path(file.storage_key),
        headers={**SAFETY_HEADERS, "Content-Disposition": header},
        media_type=file.mime_type,
    )


async def download_thumbnail(
    session: AsyncSession, storage: Storage, principal: Principal, file_id: UUID
) -> ContentResponse:
    file = await get_row(session, select_readable_files(principal), file_id)
    if file.thumbnail_key is None:
        raise NotFoundError(Blob, file_id)
    return create_thumbnail_response(storage.get_path(file.thumbnail_key))
