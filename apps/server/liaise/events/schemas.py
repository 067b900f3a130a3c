from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from liaise.core.fields import MAX_URL_LENGTH, CalendarDate, Ids, Instant, Name, NoNul, TimeZone
from liaise.core.models import Visibility
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, RequestModel, UpdateModel
from liaise.events.models import Rsvp
from liaise.invites.guest_preview_schemas import InvolvedPartner
from liaise.people.schemas import Person

MAX_REMINDER_MINUTES = 28 * 24 * 60
MAX_SUMMARY_DAY_COUNT = 62
# iOS keeps at most this many scheduled notifications for an app.
MAX_LOCAL_REMINDER_COUNT = 64

Location = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
    NoNul,
    AfterValidator(lambda text: text or None),
]
ReminderMinutes = Annotated[int, Field(ge=1, le=MAX_REMINDER_MINUTES)]


class EventCreate(CreateModel):
    title: Name
    starts_at: Instant
    ends_at: Instant
    project_id: UUID | None = None
    invitee_ids: Ids = []
    location: Location | None = None
    """A place, or the https address of a call."""
    has_call: bool = False
    """Whether the event has a Liaise call, for which the server generates `callRoom`."""
    reminder_minutes: ReminderMinutes | None = None
    visibility: Visibility | None = None
    """Defaults to staff_only in an internal project, and otherwise to shared."""


class EventUpdate(UpdateModel):
    title: Name = OMITTED
    starts_at: Instant = OMITTED
    ends_at: Instant = OMITTED
    project_id: UUID | None = None
    """An event that staff move becomes staff_only unless `visibility` is also given."""
    invitee_ids: Ids = OMITTED
    """Replaces the invitees whom the caller may know."""
    location: Location | None = None
    has_call: bool = OMITTED
    reminder_minutes: ReminderMinutes | None = None
    visibility: Visibility = OMITTED


class EventFollow(RequestModel):
    rsvp: Rsvp = OMITTED
    """If left out, a follower keeps their RSVP and a new follower has none."""


class EventQuery(PageQuery):
    range_start: Instant | None = Field(None, alias="from")
    """Lists the events that end after this instant."""
    range_end: Instant | None = Field(None, alias="to")
    """Lists the events that start before this instant."""
    project_id: UUID | None = None
    descending: bool = False
    """Lists the latest start first."""


class EventDayQuery(ApiModel):
    first_day: CalendarDate
    day_count: int = Field(ge=1, le=MAX_SUMMARY_DAY_COUNT)
    time_zone: TimeZone = "UTC"
    project_id: UUID | None = None


class EventDay(ApiModel):
    day: date
    event_count: int
    """A multi-day event counts on each of its days."""


class EventDays(ApiModel):
    items: list[EventDay]


class EventListItem(ApiModel):
    id: UUID
    workspace_id: UUID
    project_id: UUID | None
    project_name: str | None
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str | None
    call_room: str | None
    reminder_minutes: int | None
    visibility: Visibility
    is_following: bool
    rsvp: Rsvp
    """The caller's own; none if they do not follow the event."""
    can_follow: bool
    """Covers unfollowing and RSVP too. False in an archived project."""
    can_edit: bool
    can_delete: bool


class EventResponse(EventListItem):
    created_by: UUID | None
    """Null, as `creator` is, if the caller may not know the creator."""
    creator: Person | None
    invitees: list[Person]
    """Those whom the caller may know, without the creator."""
    invitee_ids: list[UUID]
    location_url: str | None
    """`location`, if it is an https address."""
    created_at: datetime


class EventAttendee(Person):
    """An invitee or a follower."""

    rsvp: Rsvp


class InvitationPreviewRequest(RequestModel):
    project_id: UUID | None = None
    invitee_ids: Ids
    """Every invitee that the event will have."""


class InvitedGuest(Person):
    other_partners: list[InvolvedPartner]
    """The other invitees' partners, and those that are, were or are invited in the project."""
    other_partner_names: list[str]
    """The names of `otherPartners`."""


class InvitationPreview(ApiModel):
    guests: list[InvitedGuest]
    """Each will read the event's title, time and location. An invitation shares no note."""


class LocalReminder(ApiModel):
    key: str
    """Equals the key of the notification that the server creates for this reminder."""
    fires_at: datetime
    workspace_id: UUID
    event_id: UUID
    title: str
    starts_at: datetime
    location: str | None


class LocalReminders(ApiModel):
    items: list[LocalReminder]
