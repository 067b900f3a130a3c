"""Removes abandoned uploads, and the contents that nothing references any more."""

import asyncio
from datetime import timedelta
from pathlib import Path

from sqlalchemy import and_, delete, exists, or_, select

from liaise.avatars.models import Avatar
from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.files.models import Blob, FileItem, FileStatus
from liaise.files.storage import MAX_UPLOAD_DURATION, get_blob_path

# A message with attachments can wait this long in the outbox of an offline device.
UNSENT_ATTACHMENT_LIFETIME = timedelta(days=30)
BLOB_BATCH_SIZE = 500


async def delete_abandoned_rows(session_factory: SessionFactory) -> None:
    now = get_current_time()
    is_unfinished = and_(
        FileItem.status != FileStatus.READY, FileItem.upload_started_at < now - MAX_UPLOAD_DURATION
    )
    is_unsent = and_(
        FileItem.visibility.is_(None),
        FileItem.upload_started_at < now - UNSENT_ATTACHMENT_LIFETIME,
    )
    file_ids = (
        select(FileItem.id)
        .where(FileItem.message_id.is_(None), or_(is_unfinished, is_unsent))
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        await session.execute(delete(FileItem).where(FileItem.id.in_(file_ids)))


async def delete_blob_batch(session_factory: SessionFactory, storage_directory: Path) -> int:
    """Return the number of blobs deleted. A failed unlink rolls back, and the next run retries."""
    unreferenced_keys = (
        select(Blob.storage_key)
        .where(
            or_(Blob.reserved_until.is_(None), Blob.reserved_until < get_current_time()),
            ~exists().where(FileItem.storage_key == Blob.storage_key),
            ~exists().where(FileItem.thumbnail_key == Blob.storage_key),
            ~exists().where(Avatar.storage_key == Blob.storage_key),
        )
        .limit(BLOB_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        storage_keys = (await session.scalars(unreferenced_keys)).all()
        await session.execute(delete(Blob).where(Blob.storage_key.in_(storage_keys)))
        for storage_key in storage_keys:
            path = get_blob_path(storage_directory, storage_key)
            await asyncio.to_thread(path.unlink, missing_ok=True)
    return len(storage_keys)


async def clean_up_storage(session_factory: SessionFactory, storage_directory: Path) -> None:
    await delete_abandoned_rows(session_factory)
    while await delete_blob_batch(session_factory, storage_directory) == BLOB_BATCH_SIZE:
        continue
