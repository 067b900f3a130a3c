from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import Ids, NoNul
from liaise.core.models import Visibility
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.messages.schemas import MAX_BODY_LENGTH
from liaise.people.schemas import Person

CommentBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH), NoNul
]


class CommentCreate(CreateModel):
    body: CommentBody
    mentioned_user_ids: Ids = []
    """The people that `body` names as `@Display Name`. Only those who read it are notified."""
    visibility: Visibility = Visibility.SHARED
    """A comment on a staff_only task is staff_only, and stays so if the task is shared later."""


class CommentUpdate(UpdateModel):
    body: CommentBody
    mentioned_user_ids: Ids = OMITTED


class CommentResponse(ApiModel):
    id: UUID
    task_id: UUID
    author: Person | None
    """Null if the caller may not know the author."""
    body: str
    mentions: list[Person]
    visibility: Visibility
    created_at: datetime
    edited_at: datetime | None
    can_edit: bool
    can_delete: bool
