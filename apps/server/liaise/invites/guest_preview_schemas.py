from enum import StrEnum
from uuid import UUID

from liaise.core.fields import Ids
from liaise.core.schemas import ApiModel
from liaise.people.schemas import Person


class GuestPreviewQuery(ApiModel):
    project_ids: Ids
    user_id: UUID | None = None
    """The person to add. They and their partners are left out of the answer."""
    partner_id: UUID | None = None
    """The partner of the contact to invite, which is left out of the answer."""


class Involvement(StrEnum):
    CURRENT = "current"
    INVITED = "invited"
    FORMER = "former"


class InvolvedPartner(ApiModel):
    id: UUID
    name: str
    involvement: Involvement


class InvolvedGuest(ApiModel):
    person: Person
    involvement: Involvement


class SharedHistory(ApiModel):
    """The existing items that a new guest would read."""

    task_count: int
    file_count: int
    """Shared uploads, and the attachments of the project's channel."""
    event_count: int
    note_count: int
    message_count: int


class ProjectGuestPreview(ApiModel):
    project_id: UUID
    project_name: str
    history: SharedHistory
    other_partners: list[InvolvedPartner]
    """Partners that are, were or are invited to be there, by a link or through a contact."""
    other_guests: list[InvolvedGuest]
    """Current and former guests, including those who are no partner's contact."""


class GuestPreview(ApiModel):
    projects: list[ProjectGuestPreview]
