from datetime import datetime
from uuid import UUID

from liaise.channels.models import ChannelKind
from liaise.core.fields import Ids, Name
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, RequestModel, UpdateModel
from liaise.messages.schemas import MessageResponse
from liaise.people.schemas import Person

MAX_UNREAD_COUNT = 1_000


class ChannelCreate(CreateModel):
    kind: ChannelKind
    name: Name | None = None
    """Required for a group. A private channel has none."""
    member_ids: Ids
    """The caller is always a member. A private channel takes exactly one other person."""


class ChannelUpdate(UpdateModel):
    name: Name = OMITTED
    is_muted: bool = OMITTED
    """Applies to the caller alone."""


class ChannelResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    project_id: UUID | None
    kind: ChannelKind
    name: str | None
    display_name: str
    """The name of the group, of the project, or of the other person."""
    other_person: Person | None
    """Set for a private channel."""
    created_by: UUID
    created_at: datetime
    last_activity_at: datetime
    last_message: MessageResponse | None
    """The latest message that is not deleted."""
    unread_count: int
    """Other people's undeleted messages after `lastReadSequence`, counted up to 1,000."""
    last_read_sequence: int
    last_read_at: datetime | None
    is_muted: bool
    is_archived: bool
    """The channel's project is archived, so no message can be sent, changed or reacted to."""
    can_send: bool
    can_edit: bool
    """The caller may rename the channel, and add and remove members."""
    can_leave: bool
    can_delete: bool


class ChannelDetailResponse(ChannelResponse):
    member_count: int
    guest_count: int
    guest_partner_names: list[str]
    """The partners whose guests can read the channel. Empty when the caller is a guest."""


class UnreadSummary(ApiModel):
    unread_count: int
    """The sum over the caller's unmuted channels."""


class ReadStateUpdate(RequestModel):
    message_id: UUID


class ReadState(ApiModel):
    workspace_id: UUID
    channel_id: UUID
    last_read_sequence: int
    unread_count: int


class ChannelPartner(ApiModel):
    name: str
    is_current: bool
    """False if every guest of this partner has left the channel."""


class ChannelAccessPreview(ApiModel):
    """What a person gains by being added to a channel."""

    message_count: int
    file_count: int
    other_partners: list[ChannelPartner]
    """Partners, other than the person's own, whose guests are or were in the channel."""


class TypingRequest(RequestModel):
    channel_id: UUID


class TypingReference(ApiModel):
    workspace_id: UUID
    channel_id: UUID
    user_id: UUID


class TypingIndicator(ApiModel):
    workspace_id: UUID
    channel_id: UUID
    person: Person
