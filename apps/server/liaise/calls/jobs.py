"""Keeps this worker's participants alive, and removes those of workers that have stopped."""

from datetime import timedelta

from sqlalchemy import delete, exists, or_, select, update

from liaise.calls.models import Call, CallParticipant, CallSignal
from liaise.calls.participants import (
    has_participants,
    lock_call,
    remove_non_readers,
    remove_participants,
)
from liaise.calls.publishing import publish_participant_change
from liaise.calls.sessions import CallRegistry
from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory

HEARTBEAT_INTERVAL = timedelta(seconds=5)
HEARTBEAT_TIMEOUT = timedelta(seconds=20)


async def renew_call_heartbeats(registry: CallRegistry) -> None:
    for call_id, sessions in list(registry.sessions_by_call_id.items()):
        async with registry.session_factory.begin() as session:
            await remove_non_readers(session, call_id)
            await session.execute(
                update(CallParticipant)
                .where(CallParticipant.id.in_(list(sessions)))
                .values(heartbeat_at=get_current_time())
            )


async def expire_call_rows(session_factory: SessionFactory) -> None:
    """Remove timed-out participants and old signals, and end the calls that nobody joined."""
    cutoff = get_current_time() - HEARTBEAT_TIMEOUT
    is_expired = CallParticipant.heartbeat_at < cutoff
    any_participant = exists().where(CallParticipant.call_id == Call.id)
    is_unused = ~any_participant & (Call.started_at < cutoff)
    async with session_factory.begin() as session:
        await session.execute(delete(CallSignal).where(CallSignal.created_at < cutoff))
        statement = select(Call.id).where(
            Call.ended_at.is_(None), or_(any_participant.where(is_expired), is_unused)
        )
        call_ids = (await session.scalars(statement)).all()
    for call_id in call_ids:
        async with session_factory.begin() as session:
            call = await lock_call(session, call_id)
            if call is None or call.ended_at is not None:
                continue
            if await has_participants(session, call):
                await remove_participants(session, call, is_expired, is_disconnect=True)
            else:
                call.ended_at = call.started_at
                await publish_participant_change(session, call)
