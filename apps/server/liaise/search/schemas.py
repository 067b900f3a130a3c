from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from liaise.core.fields import SearchText
from liaise.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from liaise.core.schemas import ApiModel
from liaise.messages.schemas import MessageResponse


class ResultType(StrEnum):
    PARTNER = "partner"
    CONTACT = "contact"
    PROJECT = "project"
    TASK = "task"
    NOTE = "note"
    FILE = "file"
    EVENT = "event"
    MESSAGE = "message"


class SearchQuery(PageQuery):
    query: SearchText = ""
    type: ResultType | None = None
    """Lists one type, in pages. `cursor` needs it."""
    limit: int = Field(5, ge=1, le=MAX_PAGE_SIZE)
    """For each type."""


class SearchResult(ApiModel):
    type: ResultType
    id: UUID
    title: str
    """For a message, its author's name."""
    excerpt: str
    """The text around the match in the row's body or details, or the start of that text."""
    parent_id: UUID | None
    """A contact's partner, a message's channel, or an item's project."""
    parent_name: str | None
    """Null for a private channel."""
    occurred_at: datetime
    """An event's start, a note's last change, or the row's creation."""


class SearchPage(Page[SearchResult]):
    truncated_types: list[ResultType]
    """The types that have more results."""


class MessageContext(Page[MessageResponse]):
    """Newest first. `nextCursor` continues in `listMessages`."""

    has_newer: bool
    """If true, the context of the first item holds the next newer messages."""
