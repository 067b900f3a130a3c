import logging
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.notifications.content import (
    get_alert_fields,
    select_notification_contents,
    should_alert,
)
from liaise.notifications.devices import load_devices
from liaise.notifications.models import Notification
from liaise.notifications.push import PushContext, PushSender
from liaise.notifications.schemas import NotificationAlert

# Small enough that a batch does not noticeably delay the messages behind it.
PUSH_BATCH_SIZE = 50
RETENTION_PERIOD = timedelta(days=90)

logger = logging.getLogger(__name__)


async def claim_pushes(session: AsyncSession) -> list[tuple[str | None, PushContext]] | None:
    """Return the token and context of each push of one batch, or None if nothing is pending."""
    pending_ids = await session.scalars(
        select(Notification.id)
        .where(Notification.is_push_pending)
        .order_by(Notification.created_at)
        .limit(PUSH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notification_ids = pending_ids.all()
    if not notification_ids:
        return None
    in_batch = Notification.id.in_(notification_ids)
    await session.execute(update(Notification).where(in_batch).values(is_push_pending=False))
    contents = select_notification_contents().where(in_batch).order_by(Notification.created_at)
    rows = [row for row in await session.execute(contents) if should_alert(row.Notification)]
    devices = await load_devices(session, {row.Notification.recipient_id for row in rows})
    return [
        (token, PushContext(auth_session_id, NotificationAlert(**get_alert_fields(row))))
        for row in rows
        for auth_session_id, token in devices[row.Notification.recipient_id]
    ]


async def push_notifications(session_factory: SessionFactory, push_sender: PushSender) -> None:
    """Hand each committed notification to `push_sender` at most once for each device.

    The claim commits first. If a push then fails, the app still finds the notification in its list.
    """
    while True:
        async with session_factory.begin() as session:
            pushes = await claim_pushes(session)
        if pushes is None:
            return
        for token, context in pushes:
            try:
                await push_sender.send(token, context.alert.title, context.alert.body, context)
            except Exception:
                logger.exception("The push of notification id=%s failed.", context.alert.id)
        await push_sender.flush()


async def delete_old_notifications(session_factory: SessionFactory) -> None:
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < get_current_time() - RETENTION_PERIOD)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        await session.execute(delete(Notification).where(Notification.id.in_(old_ids)))
