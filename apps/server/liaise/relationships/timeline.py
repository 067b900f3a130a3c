"""A partner's history: the union of `TIMELINE_SOURCES`, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Uuid,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.contact_logs import can_delete_contact_log, select_readable_contact_logs
from liaise.access.events import select_readable_events
from liaise.access.files import select_readable_project_files
from liaise.access.notes import select_readable_notes
from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.access.tasks import select_readable_tasks
from liaise.core.clock import get_current_time
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.events.models import Event
from liaise.files.models import FileItem
from liaise.notes.models import MeetingNote
from liaise.people.service import load_people
from liaise.projects.models import Project, ProjectGuestRecord
from liaise.relationships.figures import select_partner_project_ids
from liaise.relationships.models import ContactLog
from liaise.relationships.schemas import TimelineEntry, TimelineKind
from liaise.tasks.models import Task

Column = SQLColumnExpression[Any]
Entries = Select[*tuple[Any, ...]]


def select_entries(
    rows: Select[Any],
    kind: TimelineKind,
    row_id: Column,
    occurred_at: Column,
    title: Column,
    user_id: Column,
    project_id: Column,
    contact_log_kind: Column | None = None,
) -> Entries:
    return rows.with_only_columns(
        literal(kind.value).label("kind"),
        row_id.label("id"),
        occurred_at.label("occurred_at"),
        title.label("title"),
        user_id.label("user_id"),
        project_id.label("project_id"),
        cast(contact_log_kind, ContactLog.kind.type).label("contact_log_kind"),
    )


def select_contact_log_entries(principal: Principal, partner_id: UUID) -> Entries:
    logs = select_readable_contact_logs(principal).where(ContactLog.partner_id == partner_id)
    columns = (ContactLog.id, ContactLog.occurred_at, ContactLog.summary, ContactLog.author_id)
    return select_entries(
        logs, TimelineKind.CONTACT_LOG, *columns, cast(null(), Uuid()), ContactLog.kind
    )


def select_task_entries(principal: Principal, partner_id: UUID) -> Entries:
    tasks = select_readable_tasks(principal).where(
        Task.project_id.in_(select_partner_project_ids(partner_id)), Task.completed_at.is_not(None)
    )
    columns = (Task.id, Task.completed_at, Task.title, Task.assignee_id)
    return select_entries(tasks, TimelineKind.TASK_COMPLETED, *columns, Task.project_id)


def select_file_entries(principal: Principal, partner_id: UUID) -> Entries:
    files = select_readable_project_files(principal).where(
        FileItem.project_id.in_(select_partner_project_ids(partner_id))
    )
    columns = (FileItem.id, FileItem.created_at, FileItem.name, FileItem.uploader_id)
    return select_entries(files, TimelineKind.FILE, *columns, FileItem.project_id)


def select_event_entries(principal: Principal, partner_id: UUID) -> Entries:
    events = select_readable_events(principal).where(
        Event.project_id.in_(select_partner_project_ids(partner_id)),
        Event.starts_at <= get_current_time(),
    )
    columns = (Event.id, Event.starts_at, Event.title, Event.created_by)
    return select_entries(events, TimelineKind.EVENT, *columns, Event.project_id)


def select_note_entries(principal: Principal, partner_id: UUID) -> Entries:
    notes = select_readable_notes(principal).where(
        MeetingNote.project_id.in_(select_partner_project_ids(partner_id))
    )
    columns = (MeetingNote.id, MeetingNote.created_at, MeetingNote.title, MeetingNote.author_id)
    return select_entries(notes, TimelineKind.NOTE, *columns, MeetingNote.project_id)


def select_guest_entries(_: Principal, partner_id: UUID) -> Entries:
    record = ProjectGuestRecord
    records = select(record).where(record.project_id.in_(select_partner_project_ids(partner_id)))
    entry_id = cast(func.md5(func.concat(record.project_id, record.user_id)), Uuid())
    columns = (entry_id, record.created_at, literal(""), record.user_id)
    return select_entries(records, TimelineKind.GUEST_JOINED, *columns, record.project_id)


TIMELINE_SOURCES = [
    select_contact_log_entries,
    select_task_entries,
    select_file_entries,
    select_event_entries,
    select_note_entries,
    select_guest_entries,
]


async def list_timeline(
    session: AsyncSession, principal: Principal, partner_id: UUID, query: PageQuery
) -> Page[TimelineEntry]:
    await get_row(session, select_readable_partners(principal), partner_id)
    entry = union_all(*(source(principal, partner_id) for source in TIMELINE_SOURCES)).subquery()
    project_name = select(Project.name).where(Project.id == entry.c.project_id)
    statement = select(entry, project_name.label("project_name"))
    sort_key = (entry.c.occurred_at, entry.c.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    people = await load_people(session, principal, (row.user_id for row in rows))
    items = [
        TimelineEntry(
            **row._asdict(),
            person=people.get(row.user_id),
            can_delete=row.kind == TimelineKind.CONTACT_LOG
            and can_delete_contact_log(principal, row.user_id),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
