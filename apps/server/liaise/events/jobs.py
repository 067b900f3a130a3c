from sqlalchemy import or_, select, update

from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.events.models import Event
from liaise.events.reminders import IN_ARCHIVED_PROJECT, select_reminders
from liaise.notifications.creation import insert_notifications
from liaise.notifications.models import NotificationKind

EVENT_BATCH_SIZE = 500


async def create_due_reminders(session_factory: SessionFactory) -> None:
    """Create the notifications of each due reminder in the transaction that clears its due time."""
    while True:
        now = get_current_time()
        due_ids = (
            select(Event.id)
            # The reminder of an archived project stays due until the start, in case it is restored.
            .where(Event.reminder_due_at <= now, or_(~IN_ARCHIVED_PROJECT, Event.starts_at <= now))
            .order_by(Event.reminder_due_at)
            .limit(EVENT_BATCH_SIZE)
            .with_for_update(of=Event, key_share=True, skip_locked=True)
        )
        async with session_factory.begin() as session:
            event_ids = (await session.scalars(due_ids)).all()
            if not event_ids:
                return
            in_batch = Event.id.in_(event_ids)
            reminders = select_reminders().where(in_batch)
            await insert_notifications(session, NotificationKind.EVENT_REMINDER, reminders)
            await session.execute(update(Event).where(in_batch).values(reminder_due_at=None))
