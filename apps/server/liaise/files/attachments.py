"""Links uploads to the message that sends them."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_files
from liaise.access.principal import Principal
from liaise.access.rows import get_referenced_rows
from liaise.core.errors import InvalidFieldError
from liaise.files.models import FileItem, FileStatus
from liaise.files.service import delete_file, publish_file_change


async def attach_files(
    session: AsyncSession,
    principal: Principal,
    channel_id: UUID,
    message_id: UUID,
    file_ids: list[UUID],
) -> None:
    if not file_ids:
        return
    # The only readable unsent files of a channel are the principal's own.
    unsent_files = (
        select_readable_files(principal)
        .where(FileItem.channel_id == channel_id, FileItem.message_id.is_(None))
        .with_for_update(of=FileItem, key_share=True)
    )
    for file in await get_referenced_rows(session, unsent_files, file_ids, "attachment_ids"):
        if file.status is not FileStatus.READY:
            reason = f"file with id={file.id} has status={file.status}, expected ready."
            raise InvalidFieldError("attachment_ids", "file_not_ready", reason)
        file.message_id = message_id
        file.attachment_index = file_ids.index(file.id)
        await publish_file_change(session, file)


async def has_attachments(session: AsyncSession, message_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(FileItem.message_id == message_id))))


async def delete_attachments(session: AsyncSession, message_id: UUID) -> None:
    for file in await session.scalars(select(FileItem).where(FileItem.message_id == message_id)):
        await delete_file(session, file)
