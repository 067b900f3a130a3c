"""Reads notes, with a number of queries that does not depend on the row count."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_readable_calls
from liaise.access.events import select_readable_events
from liaise.access.notes import (
    can_change_note_audience,
    can_delete_note,
    can_edit_note,
    match_note_participant,
    select_readable_notes,
)
from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_row
from liaise.calls.models import Call
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, fetch_page
from liaise.events.models import Event
from liaise.notes.models import MeetingNote, NoteAttendee
from liaise.notes.schemas import NoteListItem, NoteQuery, NoteResponse
from liaise.people.schemas import Person
from liaise.people.service import load_people
from liaise.projects.models import Project

EXCERPT_LENGTH = 200


def select_note_details(principal: Principal) -> Select[*tuple[Any, ...]]:
    event_title = (
        select_readable_events(principal)
        .with_only_columns(Event.title)
        .where(Event.id == MeetingNote.event_id)
    )
    return (
        select_readable_notes(principal)
        .outerjoin(Project, Project.id == MeetingNote.project_id)
        .add_columns(
            Project.name.label("project_name"),
            Project.archived,
            event_title.label("event_title"),
            # substr, unlike left, reads only the start of a long stored value.
            func.substr(MeetingNote.body, 1, EXCERPT_LENGTH).label("body_start"),
        )
    )


def get_list_fields(
    principal: Principal, row: Row[*tuple[Any, ...]], people: dict[UUID | None, Person]
) -> dict[str, Any]:
    note: MeetingNote = row.MeetingNote
    is_writable = not row.archived
    return {
        "id": note.id,
        "workspace_id": note.workspace_id,
        "project_id": note.project_id,
        "project_name": row.project_name,
        "event_id": None if row.event_title is None else note.event_id,
        "event_title": row.event_title,
        "title": note.title,
        "excerpt": " ".join(row.body_start.split()),
        "author_id": note.author_id if note.author_id in people else None,
        "author": people.get(note.author_id),
        "visibility": note.visibility,
        "revision": note.revision,
        "created_at": note.created_at,
        "updated_at": note.updated_at,
        "can_edit": is_writable and can_edit_note(principal, note),
        "can_change_audience": is_writable
        and can_change_note_audience(principal, note, note.project_id),
        "can_clear_project": is_writable and can_change_note_audience(principal, note, None),
        "can_delete": is_writable and can_delete_note(principal, note),
    }


def select_attendee_ids(note_id: UUID) -> Select[UUID]:
    return select(NoteAttendee.user_id).where(NoteAttendee.note_id == note_id)


async def get_note(session: AsyncSession, principal: Principal, note_id: UUID) -> NoteResponse:
    attendee_ids = func.array(select_attendee_ids(note_id).scalar_subquery()).label("attendee_ids")
    calls = select_readable_calls(principal).where(Call.id == MeetingNote.call_id)
    call_id = calls.with_only_columns(Call.id).label("readable_call_id")
    statement = select_note_details(principal).add_columns(MeetingNote.body, attendee_ids, call_id)
    row = (await session.execute(statement.where(MeetingNote.id == note_id))).first()
    if row is None:
        raise NotFoundError(MeetingNote, note_id)
    people = await load_people(session, principal, [row.MeetingNote.author_id, *row.attendee_ids])
    attendees = [people[user_id] for user_id in row.attendee_ids if user_id in people]
    attendees.sort(key=lambda person: person.display_name.casefold())
    return NoteResponse(
        **get_list_fields(principal, row, people),
        body=row.body,
        call_id=row.readable_call_id,
        attendees=attendees,
        attendee_ids=[person.user_id for person in attendees],
    )


async def list_notes(
    session: AsyncSession, principal: Principal, query: NoteQuery
) -> Page[NoteListItem]:
    statement = select_note_details(principal)
    if query.project_id:
        await get_row(session, select_readable_projects(principal), query.project_id)
        statement = statement.where(MeetingNote.project_id == query.project_id)
    if query.event_id:
        await get_row(session, select_readable_events(principal), query.event_id)
        statement = statement.where(MeetingNote.event_id == query.event_id)
    if query.mine:
        statement = statement.where(match_note_participant(principal.user_id))
    sort_key = (MeetingNote.updated_at, MeetingNote.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    people = await load_people(session, principal, (row.MeetingNote.author_id for row in rows))
    items = [NoteListItem(**get_list_fields(principal, row, people)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
