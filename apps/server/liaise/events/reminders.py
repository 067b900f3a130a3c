"""Who is reminded of an event, and when. The server and the phone derive both from here."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Select, cast, exists, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.events import match_event_reader
from liaise.core.clock import get_current_time
from liaise.events.models import Event, EventFollower, Rsvp
from liaise.events.schemas import MAX_LOCAL_REMINDER_COUNT, LocalReminder, LocalReminders
from liaise.notifications.models import NotificationKind
from liaise.notifications.settings import match_enabled_kind
from liaise.projects.models import Project
from liaise.workspaces.models import Membership

REMINDER_KEY = func.concat_ws(
    ":",
    NotificationKind.EVENT_REMINDER.value,
    Event.id,
    cast(extract("epoch", Event.starts_at), BigInteger),
    Event.reminder_minutes,
).label("key")
IN_ARCHIVED_PROJECT = exists().where(Project.id == Event.project_id, Project.archived)


def schedule_reminder(event: Event) -> None:
    minutes = event.reminder_minutes
    event.reminder_due_at = event.starts_at - timedelta(minutes=minutes) if minutes else None


def select_reminders() -> Select[*tuple[Any, ...]]:
    """One row for each future event and each of its followers who has not declined."""
    return (
        select(
            EventFollower.user_id.label("recipient_id"),
            Event.workspace_id,
            Event.id.label("source_id"),
            REMINDER_KEY,
            Event.starts_at.label("alert_expires_at"),
        )
        .join_from(Event, EventFollower)
        .join(Membership, (Membership.user_id == EventFollower.user_id) & match_event_reader())
        .where(
            EventFollower.rsvp != Rsvp.NO,
            Event.starts_at > get_current_time(),
            ~IN_ARCHIVED_PROJECT,
        )
    )


async def list_local_reminders(session: AsyncSession, user_id: UUID) -> LocalReminders:
    rows = await session.execute(
        select_reminders()
        .add_columns(
            Event.reminder_due_at.label("fires_at"),
            Event.id.label("event_id"),
            Event.title,
            Event.starts_at,
            Event.location,
        )
        .where(
            EventFollower.user_id == user_id,
            Event.reminder_due_at > get_current_time(),
            match_enabled_kind(EventFollower.user_id, NotificationKind.EVENT_REMINDER),
        )
        .order_by(Event.reminder_due_at, Event.id)
        .limit(MAX_LOCAL_REMINDER_COUNT)
    )
    return LocalReminders(items=[LocalReminder.from_row(row) for row in rows])
