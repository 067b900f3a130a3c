"""A user's notifications, across their workspaces."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, delete, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.notifications import select_readable_notifications
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.clock import get_current_time
from liaise.core.pagination import Page, fetch_page
from liaise.core.schemas import ApiModel
from liaise.notifications.content import (
    get_alert_fields,
    select_notification_contents,
    should_alert,
)
from liaise.notifications.models import Notification
from liaise.notifications.schemas import NotificationQuery, NotificationResponse
from liaise.notifications.sources import READABLE_SOURCE
from liaise.people.schemas import Person
from liaise.people.service import load_people
from liaise.realtime.publisher import Audience, publish_event
from liaise.workspaces.models import Membership

MAX_UNREAD_COUNT = 100


def match_recipient(user_id: UUID, workspace_id: UUID | None = None) -> ColumnElement[bool]:
    in_workspace = Notification.workspace_id == workspace_id if workspace_id else true()
    return and_(Notification.recipient_id == user_id, in_workspace)


async def load_actors(
    session: AsyncSession, user_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> dict[UUID, dict[UUID | None, Person]]:
    """Return the actors that `user_id` may know, by workspace id and then by user id."""
    actor_ids: defaultdict[Principal, set[UUID | None]] = defaultdict(set)
    for row in rows:
        principal = Principal(user_id, row.Notification.workspace_id, row.role)
        actor_ids[principal].add(row.Notification.actor_id)
    return {
        principal.workspace_id: await load_people(session, principal, user_ids)
        for principal, user_ids in actor_ids.items()
    }


async def list_notifications(
    session: AsyncSession, user_id: UUID, query: NotificationQuery
) -> Page[NotificationResponse]:
    statement = (
        select_notification_contents()
        .add_columns(Membership.role)
        .where(match_recipient(user_id, query.workspace_id))
    )
    if query.unread:
        statement = statement.where(Notification.read_at.is_(None))
    sort_key = (Notification.created_at, Notification.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    actors = await load_actors(session, user_id, rows)
    items = [
        NotificationResponse(
            **get_alert_fields(row),
            actor=actors[row.Notification.workspace_id].get(row.Notification.actor_id),
            created_at=row.Notification.created_at,
            read_at=row.Notification.read_at,
            should_alert=should_alert(row.Notification),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(
    session: AsyncSession, user_id: UUID, workspace_id: UUID | None
) -> int:
    unread = (
        select_readable_notifications(READABLE_SOURCE)
        .where(match_recipient(user_id, workspace_id), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    result = await session.execute(select(func.count()).select_from(unread.subquery()))
    return result.scalar_one()


async def mark_matching_read(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Mark the notifications of `user_id` that match `condition`, and tell their other devices."""
    marked_id = await session.scalar(
        update(Notification)
        .where(match_recipient(user_id), Notification.read_at.is_(None), condition)
        .values(read_at=get_current_time())
        .returning(Notification.id)
    )
    if marked_id:
        await publish_event(session, Audience(user_ids=[user_id]), "notification.read", ApiModel())


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> None:
    readable = select_readable_notifications(READABLE_SOURCE).where(match_recipient(user_id))
    await get_row(session, readable, notification_id)
    await mark_matching_read(session, user_id, Notification.id == notification_id)


async def mark_all_notifications_read(
    session: AsyncSession, user_id: UUID, workspace_id: UUID | None
) -> None:
    await mark_matching_read(session, user_id, match_recipient(user_id, workspace_id))


async def delete_workspace_notifications(
    session: AsyncSession, workspace_id: UUID, user_id: UUID
) -> None:
    """Call it when `user_id` leaves the workspace, so that rejoining restores nothing."""
    await session.execute(delete(Notification).where(match_recipient(user_id, workspace_id)))


async def delete_unreadable_notifications(
    session: AsyncSession, workspace_id: UUID, user_id: UUID
) -> None:
    """Call it after `user_id` has left a project or a channel, for the same reason."""
    is_own = match_recipient(user_id, workspace_id)
    readable = select_readable_notifications(READABLE_SOURCE).where(is_own)
    readable_ids = readable.with_only_columns(Notification.id).correlate(None)
    await session.execute(delete(Notification).where(is_own, Notification.id.not_in(readable_ids)))
