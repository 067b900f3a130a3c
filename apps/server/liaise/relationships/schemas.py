from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from liaise.core.fields import Description, Instant, SearchText, TimeZone
from liaise.core.pagination import PageQuery
from liaise.core.schemas import ApiModel, CreateModel
from liaise.partners.schemas import PartnerResponse
from liaise.people.schemas import MemberResponse, Person
from liaise.relationships.models import ContactLogKind


class ContactLogCreate(CreateModel):
    kind: ContactLogKind
    summary: Description = ""
    occurred_at: Instant | None = None
    """Defaults to, and is capped at, now."""


class ContactLogResponse(ApiModel):
    id: UUID
    partner_id: UUID
    kind: ContactLogKind
    summary: str
    occurred_at: datetime


class AlertReason(StrEnum):
    OVERDUE_TASKS = "overdue_tasks"
    RENEWAL_DUE = "renewal_due"
    CONTACT_DUE = "contact_due"


class RelationshipResponse(ApiModel):
    partner: PartnerResponse
    relationship_owner: Person | None
    last_contact_at: datetime | None
    """The latest contact log, shared meeting, or message of its guests in a project's channel."""
    staff_assigned_task_count: int
    staff_assigned_overdue_count: int
    guest_assigned_task_count: int
    guest_assigned_overdue_count: int
    alert_reasons: list[AlertReason]
    """Empty unless the partner needs attention."""
    can_end_partnership: bool


class PartnerAlertQuery(PageQuery):
    query: SearchText = ""
    time_zone: TimeZone = "UTC"


class AssigneeKind(StrEnum):
    STAFF = "staff"
    GUEST = "guest"


class PartnerTaskQuery(PageQuery):
    assigned_to: AssigneeKind


class TimelineKind(StrEnum):
    CONTACT_LOG = "contact_log"
    TASK_COMPLETED = "task_completed"
    FILE = "file"
    EVENT = "event"
    NOTE = "note"
    GUEST_JOINED = "guest_joined"


class TimelineEntry(ApiModel):
    kind: TimelineKind
    id: UUID
    """The id of the item to open. For guest_joined it only identifies the entry."""
    occurred_at: datetime
    title: str
    """The item's title, or a contact log's summary. Empty for guest_joined."""
    person: Person | None
    """The author, uploader, organizer, assignee, or the guest who joined."""
    project_id: UUID | None
    project_name: str | None
    contact_log_kind: ContactLogKind | None
    can_delete: bool
    """True for a contact log that the caller may delete."""


class NamedRow(ApiModel):
    id: UUID
    name: str


class GuestAccess(ApiModel):
    guest: MemberResponse
    projects: list[NamedRow]
    """Each includes the project's channel."""
    channels: list[NamedRow]
    """The guest's other group channels that the caller is in too."""
    other_group_count: int
    """The guest's group channels that the caller is not in. Private channels are never counted."""


class PartnerInvite(ApiModel):
    id: UUID
    email: str
    expires_at: datetime


class PartnerAccess(ApiModel):
    guests: list[GuestAccess]
    invites: list[PartnerInvite]


class PartnershipEndPreview(PartnerAccess):
    """The guests who are removed from the workspace, and the invites that are revoked."""

    unassigned_task_count: int
    """The open tasks of these guests, which lose their assignee."""


GuestItemType = Literal["task", "file", "event", "note", "message"]


class GuestViewQuery(PageQuery):
    type: GuestItemType


class GuestViewItem(ApiModel):
    type: GuestItemType
    id: UUID
    title: str
    """For a message, the start of its text."""
    created_at: datetime


class HandoverPreview(ApiModel):
    partner_count: int
    open_task_count: int
