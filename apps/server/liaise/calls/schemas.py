from datetime import datetime
from uuid import UUID

from liaise.calls.models import CallMode
from liaise.core.schemas import ApiModel, RequestModel
from liaise.people.schemas import Person


class CallCreate(RequestModel):
    mode: CallMode
    """Ignored if a call is already active."""


class CallSummary(ApiModel):
    """The fields that are the same for every reader."""

    id: UUID
    workspace_id: UUID
    channel_id: UUID | None
    event_id: UUID | None
    room_name: str
    mode: CallMode
    started_at: datetime
    ended_at: datetime | None


class CallListItem(CallSummary):
    started_by: UUID | None
    """Null, as `starter` is, if the caller may not know that person."""
    starter: Person | None
    participant_count: int
    """The people who are in the call now."""
    attendee_count: int
    """The people who have been in the call at any time."""


class CallResponse(CallListItem):
    title: str
    """The title of the event, or the name under which the caller sees the channel."""
    project_id: UUID | None
    project_name: str | None
    attendees: list[Person]
    """The attendees whom the caller may know and who are still in the workspace."""
    note_id: UUID | None
    """The caller's own meeting note for this call."""
    is_incoming: bool
    """Whether to prompt the caller to join.

    The call is active, they have neither started nor joined it, and they have not muted its
    channel, or they follow its event without having declined.
    """
