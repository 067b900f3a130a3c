"""The item that a task was made from."""

from uuid import UUID

from sqlalchemy import Label
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.messages import select_readable_messages
from liaise.access.notes import select_readable_notes
from liaise.access.principal import Principal, cache_by_principal
from liaise.access.projects import resolve_visibility
from liaise.access.rows import get_referenced_rows
from liaise.channels.project_channels import get_project_channel
from liaise.core.models import Visibility
from liaise.messages.models import Message
from liaise.notes.models import MeetingNote
from liaise.projects.models import Project
from liaise.tasks.models import Task
from liaise.tasks.schemas import TaskCreate


async def is_note_shared(
    session: AsyncSession, principal: Principal, project: Project, note_id: UUID
) -> bool:
    """Return whether the guests of `project` read the note, or answer 422 if `principal` cannot."""
    readable = select_readable_notes(principal).with_for_update(
        of=MeetingNote, read=True, key_share=True
    )
    [note] = await get_referenced_rows(session, readable, [note_id], "source_note_id")
    return note.project_id == project.id and note.visibility is Visibility.SHARED


async def is_message_shared(
    session: AsyncSession, principal: Principal, project: Project, message_id: UUID
) -> bool:
    """The counterpart of `is_note_shared`. The guests of `project` read its own channel."""
    readable = select_readable_messages(principal).with_for_update(
        of=Message, read=True, key_share=True
    )
    [message] = await get_referenced_rows(session, readable, [message_id], "source_message_id")
    return message.channel_id == (await get_project_channel(session, project.id)).id


async def resolve_new_task_visibility(
    session: AsyncSession, principal: Principal, project: Project, body: TaskCreate
) -> Visibility:
    """A task that staff make from a source that the project's guests cannot read is staff_only."""
    is_source_shared = True
    if body.source_note_id is not None:
        is_source_shared &= await is_note_shared(session, principal, project, body.source_note_id)
    if (message_id := body.source_message_id) is not None:
        is_source_shared &= await is_message_shared(session, principal, project, message_id)
    if body.visibility is None and principal.is_staff and not is_source_shared:
        return Visibility.STAFF_ONLY
    return resolve_visibility(principal, project, body.visibility)


@cache_by_principal
def list_source_columns(principal: Principal) -> list[Label[UUID]]:
    """The source note's id and the source message's channel id, each NULL unless readable."""
    note_id = (
        select_readable_notes(principal)
        .with_only_columns(MeetingNote.id)
        .where(MeetingNote.id == Task.source_note_id)
    )
    channel_id = (
        select_readable_messages(principal)
        .with_only_columns(Message.channel_id)
        .where(Message.id == Task.source_message_id, Message.deleted_at.is_(None))
    )
    return [note_id.label("source_note_id"), channel_id.label("source_channel_id")]
