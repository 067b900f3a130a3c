"""Changes a file together with the message that it is attached to."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_files
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.errors import ConflictError
from liaise.files import service
from liaise.files.attachments import has_attachments
from liaise.files.models import FileItem
from liaise.files.schemas import FileUpdate
from liaise.messages.revisions import lock_message, revise_message_and_replies
from liaise.messages.service import erase_message


@asynccontextmanager
async def change_file(
    session: AsyncSession, principal: Principal, file_id: UUID
) -> AsyncIterator[FileItem]:
    """Yield the locked file. Afterwards revise its message, or erase it if nothing is left."""
    message_id = (await get_row(session, select_readable_files(principal), file_id)).message_id
    # The channel is locked before the file; see channels.locking.
    locked_rows = await lock_message(session, principal, message_id) if message_id else None
    file = await service.lock_file(session, principal, file_id)
    if file.message_id != message_id:
        raise ConflictError("conflict", f"File with id={file_id} was sent concurrently.")
    yield file
    if locked_rows is None:
        return
    message, channel = locked_rows
    if message.body.strip() or await has_attachments(session, message.id):
        await revise_message_and_replies(session, channel, message)
    else:
        await erase_message(session, channel, message)


async def update_file(
    session: AsyncSession, principal: Principal, file_id: UUID, body: FileUpdate
) -> None:
    async with change_file(session, principal, file_id) as file:
        await service.update_file(session, principal, file, body)


async def delete_file(session: AsyncSession, principal: Principal, file_id: UUID) -> None:
    async with change_file(session, principal, file_id) as file:
        await service.delete_file(session, file)
