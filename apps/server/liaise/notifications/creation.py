"""Creates notifications in bulk. `jobs.push_notifications` hands them over after the commit."""

from collections.abc import Collection
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Select, Uuid, cast, func, literal, null, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.core.clock import get_current_time
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.settings import match_enabled_kind


def build_notification_insert(candidates: Select[*tuple[Any, ...]]) -> Insert:
    """Build the insert of `candidates`, except known keys and recipients who disabled the kind.

    Its columns are recipient_id, workspace_id, source_id, key, alert_expires_at, kind, actor_id
    and created_at.
    """
    candidate = candidates.subquery()
    values = {**dict(candidate.c.items()), "id": func.gen_random_uuid(), "is_push_pending": true()}
    rows = (
        select(*values.values())
        .where(match_enabled_kind(candidate.c.recipient_id, candidate.c.kind))
        # Workers that insert the same keys in the same order cannot deadlock.
        .order_by(candidate.c.key, candidate.c.recipient_id)
    )
    return insert(Notification).from_select(list(values), rows).on_conflict_do_nothing()


async def insert_notifications(
    session: AsyncSession,
    kind: NotificationKind,
    candidates: Select[*tuple[Any, ...]],
    actor_id: UUID | None = None,
) -> None:
    """`candidates` has recipient_id, workspace_id, source_id, key and alert_expires_at."""
    candidates = candidates.add_columns(
        literal(kind, Notification.kind.type).label("kind"),
        literal(actor_id, Uuid()).label("actor_id"),
        literal(get_current_time(), Notification.created_at.type).label("created_at"),
    )
    await session.execute(build_notification_insert(candidates))


async def notify_users(
    session: AsyncSession,
    actor: Principal,
    kind: NotificationKind,
    source_id: UUID,
    user_ids: Collection[UUID],
) -> None:
    """Notify `user_ids`, apart from `actor`, of something that `actor` did to row `source_id`."""
    recipient_ids = list(set(user_ids) - {actor.user_id})
    if not recipient_ids:
        return
    candidates = select(
        func.unnest(literal(recipient_ids, ARRAY(Uuid()))).label("recipient_id"),
        literal(actor.workspace_id, Uuid()).label("workspace_id"),
        literal(source_id, Uuid()).label("source_id"),
        literal(f"{kind}:{uuid4()}").label("key"),
        cast(null(), DateTime(timezone=True)).label("alert_expires_at"),
    )
    await insert_notifications(session, kind, candidates, actor.user_id)


async def expire_alerts(session: AsyncSession, kind: NotificationKind, source_id: UUID) -> None:
    """Stop the existing notifications of `kind` about row `source_id` from raising an alert."""
    await session.execute(
        update(Notification)
        .where(Notification.source_id == source_id, Notification.kind == kind)
        .values(alert_expires_at=get_current_time())
    )
