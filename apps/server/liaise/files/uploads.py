"""Receives contents. Each step has its own short transaction, and none is open while streaming."""

from collections.abc import AsyncIterable, AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, get_principal, require_permission
from liaise.core.clock import get_current_time
from liaise.core.errors import ConflictError, InvalidFieldError
from liaise.files.images import Thumbnail, convert_uploaded_image, create_thumbnail
from liaise.files.listing import get_file
from liaise.files.models import FileItem, FileStatus
from liaise.files.schemas import FileResponse
from liaise.files.service import lock_file, publish_file_change
from liaise.files.storage import Storage


@asynccontextmanager
async def begin_upload_transaction(
    storage: Storage, user_id: UUID, file_id: UUID
) -> AsyncIterator[tuple[AsyncSession, Principal, FileItem]]:
    """Authorize again in each step, since access can be lost while the body is received."""
    async with storage.session_factory.begin() as session:
        principal = await get_principal(session, user_id, FileItem, file_id)
        file = await lock_file(session, principal, file_id)
        require_permission(file.uploader_id == user_id, principal, "upload to this file")
        yield session, principal, file


def set_thumbnail(file: FileItem, thumbnail_key: str, thumbnail: Thumbnail) -> None:
    file.thumbnail_key = thumbnail_key
    file.width, file.height = thumbnail.source_width, thumbnail.source_height


async def store_content(
    storage: Storage, file: FileItem, chunks: AsyncIterable[bytes]
) -> FileResponse:
    async with AsyncExitStack() as reservations:
        storage_key = await reservations.enter_async_context(storage.reserve_key())
        size_bytes = await storage.write_chunks(storage_key, chunks)
        if size_bytes != file.size_bytes:
            reason = f"received {size_bytes} bytes, expected sizeBytes={file.size_bytes}."
            raise InvalidFieldError("file", "size_mismatch", reason)

        is_image = file.mime_type.startswith("image/")
        thumbnail = await create_thumbnail(storage.get_path(storage_key)) if is_image else None
        if thumbnail:
            thumbnail_key = await reservations.enter_async_context(storage.reserve_key())
            await storage.write_bytes(thumbnail_key, thumbnail.content)

        transaction = begin_upload_transaction(storage, file.uploader_id, file.id)
        async with transaction as (session, principal, file):
            # A concurrent attempt may have finished first.
            if file.status is not FileStatus.READY:
                file.status = FileStatus.READY
                file.storage_key = storage_key
                if thumbnail:
                    set_thumbnail(file, thumbnail_key, thumbnail)
                await publish_file_change(session, file)
            return await get_file(session, principal, file.id)


async def upload_content(
    storage: Storage,
    user_id: UUID,
    file_id: UUID,
    stream_content: Callable[[int], AsyncIterable[bytes]],
) -> FileResponse:
    """`stream_content` takes the declared size, and is called only after authorization."""
    async with begin_upload_transaction(storage, user_id, file_id) as (session, principal, file):
        if file.status is FileStatus.READY:
            return await get_file(session, principal, file_id)
        file.status = FileStatus.UPLOADING
        file.upload_started_at = get_current_time()
    try:
        return await store_content(storage, file, stream_content(file.size_bytes))
    except Exception:
        async with storage.session_factory.begin() as session:
            await session.execute(
                update(FileItem)
                .where(FileItem.id == file_id, FileItem.status == FileStatus.UPLOADING)
                .values(status=FileStatus.FAILED)
            )
        raise


def require_poster_target(file: FileItem) -> None:
    if not file.mime_type.startswith("video/"):
        message = f"File with id={file.id} has mimeType={file.mime_type}, expected video/*."
        raise ConflictError("not_a_video", message)
    if file.message_id is not None:
        raise ConflictError("file_already_sent", f"File with id={file.id} has already been sent.")


async def upload_poster(
    storage: Storage, user_id: UUID, file_id: UUID, read_content: Callable[[], Awaitable[bytes]]
) -> FileResponse:
    async with begin_upload_transaction(storage, user_id, file_id) as (_, _, file):
        require_poster_target(file)
    thumbnail = await convert_uploaded_image(await read_content())
    async with storage.reserve_key() as thumbnail_key:
        await storage.write_bytes(thumbnail_key, thumbnail.content)
        transaction = begin_upload_transaction(storage, user_id, file_id)
        async with transaction as (session, principal, file):
            require_poster_target(file)
            set_thumbnail(file, thumbnail_key, thumbnail)
            await publish_file_change(session, file)
            return await get_file(session, principal, file_id)
