from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import TimeZone
from liaise.core.pagination import PageQuery
from liaise.core.schemas import ApiModel, RequestModel
from liaise.notifications.models import DevicePlatform, NotificationKind
from liaise.people.schemas import Person

MAX_TOKEN_LENGTH = 1_024

# Printable ASCII, as the tokens of both platforms are.
PushToken = Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class NotificationTarget(ApiModel):
    """The item that a tap opens."""

    type: Literal["task", "event", "channel"]
    id: UUID


class NotificationAlert(ApiModel):
    """The data of a `notification.new` frame."""

    id: UUID
    key: str
    """Unique for each recipient. Show no alert whose key the device has scheduled or shown."""
    kind: NotificationKind
    workspace_id: UUID
    source_id: UUID
    """The task, event or message that caused the notification."""
    target: NotificationTarget
    title: str
    body: str


class NotificationResponse(NotificationAlert):
    actor: Person | None
    """Who caused it. Null for a scheduled notification, or if the caller may not know them."""
    created_at: datetime
    read_at: datetime | None
    should_alert: bool
    """False once read, and once out of date, as the reminder of a moved or started event is."""


class NotificationScope(ApiModel):
    workspace_id: UUID | None = None
    """Defaults to all of the caller's workspaces."""


class NotificationQuery(PageQuery, NotificationScope):
    unread: bool = False


class UnreadNotificationCount(ApiModel):
    unread_count: int
    """Counting stops at 100."""


class NotificationSetting(ApiModel):
    kind: NotificationKind
    enabled: bool


class NotificationSettings(ApiModel):
    items: list[NotificationSetting]


class NotificationSettingUpdate(RequestModel):
    enabled: bool


class DeviceTokenUpdate(RequestModel):
    token: PushToken | None
    """The native push token, or null if the device cannot obtain one."""
    platform: DevicePlatform
    time_zone: TimeZone = "UTC"
    """The device's IANA time zone, which defines the day of `task_due_today`."""
