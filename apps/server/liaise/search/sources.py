"""For each result type, the readable rows that match a query."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, func, null, select

from liaise.access.events import select_readable_events
from liaise.access.files import match_published_file, select_readable_files
from liaise.access.messages import select_readable_messages
from liaise.access.notes import select_readable_notes
from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.access.tasks import select_readable_tasks
from liaise.accounts.models import User
from liaise.channels.models import Channel
from liaise.core.text_search import match_search_text, match_text
from liaise.events.models import Event
from liaise.files.models import FileItem
from liaise.messages.models import Message
from liaise.notes.models import MeetingNote
from liaise.partners.models import Partner, PartnerContact
from liaise.projects.models import Project
from liaise.search.schemas import ResultType
from liaise.tasks.models import Task

Column = SQLColumnExpression[Any]


@dataclass(frozen=True)
class SearchSource:
    select_matches: Callable[[Principal, str], Select[Any]]
    title: Column
    text: Column
    occurred_at: Column
    parent_id: Column
    parent_name: Column
    is_sorted_by_title: bool = False


def select_partners(principal: Principal, query: str) -> Select[Partner]:
    return select_readable_partners(principal).where(match_search_text(Partner.search_text, query))


def select_contacts(principal: Principal, query: str) -> Select[PartnerContact]:
    return select_readable_contacts(principal).where(
        match_search_text(PartnerContact.search_text, query)
    )


def select_projects(principal: Principal, query: str) -> Select[Project]:
    # Project.search_text includes the keywords, which are for staff alone.
    is_match = (
        match_search_text(Project.search_text, query)
        if principal.is_staff
        else match_text(Project.name, query)
    )
    return select_readable_projects(principal).where(is_match)


def select_tasks(principal: Principal, query: str) -> Select[Task]:
    return select_readable_tasks(principal).where(match_search_text(Task.search_text, query))


def select_notes(principal: Principal, query: str) -> Select[MeetingNote]:
    return select_readable_notes(principal).where(match_search_text(MeetingNote.search_text, query))


def select_files(principal: Principal, query: str) -> Select[FileItem]:
    return select_readable_files(principal).where(
        match_published_file(principal), match_search_text(FileItem.search_text, query)
    )


def select_events(principal: Principal, query: str) -> Select[Event]:
    return select_readable_events(principal).where(match_search_text(Event.search_text, query))


def select_messages(principal: Principal, query: str) -> Select[Message]:
    return select_readable_messages(principal).where(
        Message.deleted_at.is_(None), match_search_text(Message.search_text, query)
    )


def select_name(model: type[Project | Partner], row_id: Column) -> Column:
    return select(model.name).where(model.id == row_id).scalar_subquery()


def create_item_source(
    select_matches: Callable[[Principal, str], Select[Any]],
    title: Column,
    text: Column,
    occurred_at: Column,
    project_id: Column,
) -> SearchSource:
    return SearchSource(
        select_matches, title, text, occurred_at, project_id, select_name(Project, project_id)
    )


AUTHOR_NAME = select(User.display_name).where(User.id == Message.author_id).scalar_subquery()
CHANNEL_NAME = (
    select(func.coalesce(Channel.name, select_name(Project, Channel.project_id)))
    .where(Channel.id == Message.channel_id)
    .scalar_subquery()
)
PARTNER_DETAILS = func.concat_ws(
    " · ", Partner.industry, func.nullif(func.array_to_string(Partner.tags, ", "), "")
)
CONTACT_DETAILS = func.concat_ws(
    " · ", PartnerContact.role, PartnerContact.email, PartnerContact.phone
)

SEARCH_SOURCES = {
    ResultType.PARTNER: SearchSource(
        select_partners,
        Partner.name,
        PARTNER_DETAILS,
        Partner.created_at,
        null(),
        null(),
        is_sorted_by_title=True,
    ),
    ResultType.CONTACT: SearchSource(
        select_contacts,
        PartnerContact.name,
        CONTACT_DETAILS,
        PartnerContact.created_at,
        PartnerContact.partner_id,
        select_name(Partner, PartnerContact.partner_id),
        is_sorted_by_title=True,
    ),
    ResultType.PROJECT: SearchSource(
        select_projects,
        Project.name,
        Project.description,
        Project.created_at,
        null(),
        null(),
        is_sorted_by_title=True,
    ),
    ResultType.TASK: create_item_source(
        select_tasks, Task.title, Task.description, Task.created_at, Task.project_id
    ),
    ResultType.NOTE: create_item_source(
        select_notes,
        MeetingNote.title,
        MeetingNote.body,
        MeetingNote.updated_at,
        MeetingNote.project_id,
    ),
    ResultType.FILE: create_item_source(
        select_files, FileItem.name, null(), FileItem.created_at, FileItem.project_id
    ),
    ResultType.EVENT: create_item_source(
        select_events, Event.title, Event.location, Event.starts_at, Event.project_id
    ),
    ResultType.MESSAGE: SearchSource(
        select_messages,
        AUTHOR_NAME,
        Message.body,
        Message.created_at,
        Message.channel_id,
        CHANNEL_NAME,
    ),
}
