from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import MAX_NAME_LENGTH, Ids, NoNul
from liaise.core.models import Visibility
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.people.schemas import Person

MAX_BODY_LENGTH = 100_000

# The editor autosaves, so a title may be empty, and neither field is trimmed.
NoteTitle = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), NoNul]
NoteBody = Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH), NoNul]


class NoteCreate(CreateModel):
    title: NoteTitle = ""
    body: NoteBody = ""
    project_id: UUID | None = None
    event_id: UUID | None = None
    call_id: UUID | None = None
    attendee_ids: Ids = []
    visibility: Visibility | None = None
    """Defaults to staff_only for staff and to shared for a guest."""


class NoteUpdate(UpdateModel):
    expected_revision: int
    """The revision that the edit is based on. Any other answers 409 `revision_conflict`."""
    title: NoteTitle = OMITTED
    body: NoteBody = OMITTED
    project_id: UUID | None = None
    """A note that staff move becomes staff_only unless `visibility` is also given."""
    event_id: UUID | None = None
    attendee_ids: Ids = OMITTED
    """Replaces the attendees whom the caller may know."""
    visibility: Visibility = OMITTED


class NoteQuery(PageQuery):
    project_id: UUID | None = None
    event_id: UUID | None = None
    mine: bool = False
    """Lists only the notes that have the caller as author or attendee."""


class NoteListItem(ApiModel):
    id: UUID
    workspace_id: UUID
    project_id: UUID | None
    project_name: str | None
    event_id: UUID | None
    """Null, as `eventTitle` is, if the caller may not read the linked event."""
    event_title: str | None
    title: str
    excerpt: str
    """The start of the body, on one line."""
    author_id: UUID | None
    """Null, as `author` is, if the caller may not know the author."""
    author: Person | None
    visibility: Visibility
    revision: int
    created_at: datetime
    updated_at: datetime
    can_edit: bool
    can_change_audience: bool
    """Covers the project, the attendees and the visibility."""
    can_clear_project: bool
    can_delete: bool


class NoteResponse(NoteListItem):
    body: str
    call_id: UUID | None
    """Null if the caller may not read the linked call."""
    attendees: list[Person]
    """Those whom the caller may know."""
    attendee_ids: list[UUID]


class NoteSaveResponse(NoteResponse):
    saved_revision: int
    """The revision that this request produced, to send as the next `expectedRevision`.

    It is below `revision` if the request is a replay and the note has been saved since.
    """
