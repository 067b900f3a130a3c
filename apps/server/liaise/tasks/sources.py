"""The item that a task was made from."""

from uuid import UUID

from sqlalchemy import Label
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.notes import select_readable_notes
from liaise.access.principal import Principal
from liaise.access.projects import resolve_visibility
from liaise.access.rows import get_referenced_rows
from liaise.core.models import Visibility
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


async def resolve_new_task_visibility(
    session: AsyncSession, principal: Principal, project: Project, body: TaskCreate
) -> Visibility:
    """A task that staff make from a source that the project's guests cannot read is staff_only."""
    is_source_shared = True
    if body.source_note_id is not None:
        is_source_shared &= await is_note_shared(session, principal, project, body.source_note_id)
    if body.visibility is None and principal.is_staff and not is_source_shared:
        return Visibility.STAFF_ONLY
    return resolve_visibility(principal, project, body.visibility)


def list_source_columns(principal: Principal) -> list[Label[UUID]]:
    """The ids of a task's sources, each NULL unless `principal` may read that source."""
    note_id = (
        select_readable_notes(principal)
        .with_only_columns(MeetingNote.id)
        .where(MeetingNote.id == Task.source_note_id)
    )
    return [note_id.label("source_note_id")]
