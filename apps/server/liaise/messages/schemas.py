from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, Field, StringConstraints

from liaise.core.fields import Ids, NoNul, remove_duplicate_items
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.files.schemas import Attachment
from liaise.people.schemas import Person

MAX_BODY_LENGTH = 4_000
MAX_ATTACHMENT_COUNT = 10
MAX_QUOTE_LENGTH = 200
MAX_EMOJI_LENGTH = 16

PICTOGRAPH_PATTERN = r"\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F]*"
# A flag, a keycap, a subdivision flag, or pictographs joined by U+200D.
EMOJI_PATTERN = (
    r"^(?:\p{Regional_Indicator}{2}|[0-9#*]\uFE0F?\u20E3|\u{1F3F4}[\u{E0020}-\u{E007F}]+"
    rf"|{PICTOGRAPH_PATTERN}(?:\u200D{PICTOGRAPH_PATTERN})*)$"
)

MessageBody = Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH), NoNul]
AttachmentIds = Annotated[
    list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(remove_duplicate_items)
]
PathEmoji = Annotated[str, Path(max_length=MAX_EMOJI_LENGTH, pattern=EMOJI_PATTERN)]


class MessageCreate(CreateModel):
    body: MessageBody = ""
    """Plain text. It may be blank if there is an attachment."""
    attachment_ids: AttachmentIds = []
    """The caller's finished, unsent uploads to this channel, in display order."""
    quoted_message_id: UUID | None = None
    mentioned_user_ids: Ids = []
    """The people that `body` names as `@Display Name`. Non-members of the channel are dropped."""


class MessageUpdate(UpdateModel):
    body: MessageBody
    mentioned_user_ids: Ids = OMITTED


class ChangesQuery(PageQuery):
    after_message_id: UUID | None = None
    """The newest message that the client has. Omit it if the channel was empty."""


class Quote(ApiModel):
    id: UUID
    sequence: int
    author: Person
    body: str
    """The first 200 characters. Empty once the quoted message is deleted."""
    attachment_count: int
    is_deleted: bool


class Reaction(ApiModel):
    emoji: str
    user_ids: list[UUID]


class MessageResponse(ApiModel):
    """The same for every reader. Only the author may edit or delete a message."""

    id: UUID
    workspace_id: UUID
    channel_id: UUID
    sequence: int
    """Orders the messages of a channel. It has gaps."""
    revision: int
    """Rises with each change. Of two copies of a message, the higher revision is the newer."""
    author_id: UUID
    author: Person
    body: str
    """Plain text. Empty once the message is deleted."""
    mentioned_user_ids: list[UUID]
    mentions: list[Person]
    """Highlight each `@` followed by one of these display names in `body`."""
    attachment_ids: list[UUID]
    attachments: list[Attachment]
    quote: Quote | None
    reactions: list[Reaction]
    created_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None


class MessageReferences(ApiModel):
    """The data of a `message.*` event, which each worker expands to one frame a message."""

    message_ids: list[UUID]
