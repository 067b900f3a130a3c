from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_readable_calls
from liaise.access.events import select_readable_events
from liaise.access.notes import (
    can_change_note_audience,
    can_delete_note,
    can_edit_note,
    select_note_reader_ids,
    select_readable_notes,
)
from liaise.access.principal import Principal, require_permission
from liaise.access.projects import resolve_moved_visibility, resolve_visibility
from liaise.access.rows import get_referenced_rows
from liaise.calls.models import Call
from liaise.core.clock import get_current_time
from liaise.core.errors import ConflictError
from liaise.core.models import Visibility, apply_changes
from liaise.events.models import Event
from liaise.notes.listing import get_note, select_attendee_ids
from liaise.notes.models import MeetingNote, NoteAttendee, NoteSave
from liaise.notes.schemas import NoteCreate, NoteResponse, NoteUpdate
from liaise.people.service import get_referenced_members, load_people, lock_own_membership
from liaise.projects.items import (
    get_optional_project,
    lock_item,
    publish_item_change,
    track_guest_access_loss,
)
from liaise.projects.models import Project

TEXT_FIELDS = {"title", "body"}
AUDIENCE_FIELDS = {"project_id", "visibility", "attendee_ids"}


async def publish_note_change(session: AsyncSession, note: MeetingNote) -> None:
    await publish_item_change(session, "note", note, select_note_reader_ids(note.id))


def require_audience_permission(principal: Principal, note: MeetingNote) -> None:
    is_permitted = can_change_note_audience(principal, note, note.project_id)
    require_permission(is_permitted, principal, "change who reads this note")


async def link_event(
    session: AsyncSession, principal: Principal, note: MeetingNote, event_id: UUID | None
) -> None:
    """A link that `principal` cannot read appears to them as null, so null leaves it in place."""
    if event_id == note.event_id:
        return
    events = select_readable_events(principal)
    if event_id is not None:
        locked_events = events.with_for_update(of=Event, read=True, key_share=True)
        await get_referenced_rows(session, locked_events, [event_id], "event_id")
        note.event_id = event_id
    elif await session.scalar(events.where(Event.id == note.event_id)):
        note.event_id = None


async def replace_attendees(
    session: AsyncSession, principal: Principal, note: MeetingNote, user_ids: Collection[UUID]
) -> None:
    """Attendees whom `principal` may not know stay."""
    current_ids = await session.scalars(select_attendee_ids(note.id))
    people = await load_people(session, principal, current_ids)
    known_ids = {person.user_id for person in people.values()}
    if known_ids == set(user_ids):
        return
    require_audience_permission(principal, note)
    added_ids = set(user_ids) - known_ids
    await get_referenced_members(session, principal, list(added_ids), "attendee_ids")
    await session.execute(
        delete(NoteAttendee).where(
            NoteAttendee.note_id == note.id, NoteAttendee.user_id.in_(known_ids - set(user_ids))
        )
    )
    session.add_all(NoteAttendee(note_id=note.id, user_id=user_id) for user_id in added_ids)


async def create_note(
    session: AsyncSession, principal: Principal, body: NoteCreate
) -> NoteResponse:
    project = await get_optional_project(session, principal, body.project_id, "project_id")
    await lock_own_membership(session, principal)
    default_visibility = Visibility.STAFF_ONLY if principal.is_staff else Visibility.SHARED
    note = MeetingNote(
        id=body.id,
        workspace_id=principal.workspace_id,
        project_id=body.project_id,
        title=body.title,
        body=body.body,
        author_id=principal.user_id,
        visibility=resolve_visibility(principal, project, body.visibility or default_visibility),
    )
    await link_event(session, principal, note, body.event_id)
    if body.call_id is not None:
        calls = select_readable_calls(principal).with_for_update(of=Call, read=True, key_share=True)
        await get_referenced_rows(session, calls, [body.call_id], "call_id")
        note.call_id = body.call_id
    session.add(note)
    await replace_attendees(session, principal, note, body.attendee_ids)
    await publish_note_change(session, note)
    return await get_note(session, principal, note.id)


async def apply_audience_changes(
    session: AsyncSession,
    principal: Principal,
    note: MeetingNote,
    project: Project | None,
    body: NoteUpdate,
) -> None:
    fields = body.model_fields_set
    if "project_id" in fields and body.project_id != note.project_id:
        require_audience_permission(principal, note)
        project = await get_optional_project(session, principal, body.project_id, "project_id")
        note.project_id = body.project_id
        note.visibility = resolve_moved_visibility(principal)
        require_audience_permission(principal, note)
        note.author_has_access |= note.author_id == principal.user_id
    if "visibility" in fields and body.visibility != note.visibility:
        require_audience_permission(principal, note)
        note.visibility = resolve_visibility(principal, project, body.visibility)
    if "attendee_ids" in fields:
        await replace_attendees(session, principal, note, body.attendee_ids)


async def update_note(
    session: AsyncSession,
    principal: Principal,
    note_id: UUID,
    body: NoteUpdate,
    idempotency_key: UUID | None,
) -> int:
    """Return the revision that the update produced."""
    note, project = await lock_item(session, principal, select_readable_notes(principal), note_id)
    require_permission(can_edit_note(principal, note), principal, "edit this note")
    if body.expected_revision != note.revision:
        message = f"expectedRevision={body.expected_revision}, but revision={note.revision}."
        raise ConflictError("revision_conflict", message)
    # Readers from before the change are notified as well.
    await publish_note_change(session, note)
    if AUDIENCE_FIELDS & body.model_fields_set:
        async with track_guest_access_loss(session, principal, select_note_reader_ids(note.id)):
            await apply_audience_changes(session, principal, note, project, body)
    if "event_id" in body.model_fields_set:
        await link_event(session, principal, note, body.event_id)
    apply_changes(note, body.model_dump(by_alias=False, include=TEXT_FIELDS, exclude_unset=True))
    note.revision += 1
    note.updated_at = get_current_time()
    if idempotency_key is not None:
        session.add(NoteSave(idempotency_key=idempotency_key, revision=note.revision))
    await publish_note_change(session, note)
    return note.revision


async def get_saved_revision(session: AsyncSession, idempotency_key: UUID | None) -> int:
    return (await session.get_one(NoteSave, idempotency_key)).revision


async def delete_note(session: AsyncSession, principal: Principal, note_id: UUID) -> None:
    note, _ = await lock_item(session, principal, select_readable_notes(principal), note_id)
    require_permission(can_delete_note(principal, note), principal, "delete this note")
    await publish_note_change(session, note)
    await session.delete(note)


async def remove_user_from_notes(
    session: AsyncSession, workspace_id: UUID, user_id: UUID, project_id: UUID | None = None
) -> None:
    """Drop the attendance of `user_id` in one project, or in the whole workspace."""
    in_scope = MeetingNote.workspace_id == workspace_id
    if project_id is not None:
        in_scope &= MeetingNote.project_id == project_id
    else:
        await session.execute(
            update(MeetingNote)
            .where(in_scope, MeetingNote.author_id == user_id)
            .values(author_has_access=False)
        )
    await session.execute(
        delete(NoteAttendee).where(
            NoteAttendee.user_id == user_id,
            NoteAttendee.note_id.in_(select(MeetingNote.id).where(in_scope)),
        )
    )
