"""The switch for each kind of notification, which applies to the whole account."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.notifications.models import DisabledNotificationKind, NotificationKind
from liaise.notifications.schemas import NotificationSetting, NotificationSettings


def match_enabled_kind(
    user_id: SQLColumnExpression[UUID],
    kind: NotificationKind | SQLColumnExpression[NotificationKind],
) -> ColumnElement[bool]:
    return ~exists().where(
        DisabledNotificationKind.user_id == user_id, DisabledNotificationKind.kind == kind
    ).correlate_except(DisabledNotificationKind)


async def get_notification_settings(session: AsyncSession, user_id: UUID) -> NotificationSettings:
    statement = select(DisabledNotificationKind.kind).filter_by(user_id=user_id)
    disabled_kinds = set(await session.scalars(statement))
    return NotificationSettings(
        items=[
            NotificationSetting(kind=kind, enabled=kind not in disabled_kinds)
            for kind in NotificationKind
        ]
    )


async def update_notification_setting(
    session: AsyncSession, user_id: UUID, kind: NotificationKind, enabled: bool
) -> None:
    row = {"user_id": user_id, "kind": kind}
    if enabled:
        await session.execute(delete(DisabledNotificationKind).filter_by(**row))
    else:
        await session.execute(insert(DisabledNotificationKind).values(row).on_conflict_do_nothing())
