"""Starts calls. A channel or an event has at most one active call, which an index enforces."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.events import select_readable_events
from liaise.access.principal import Principal
from liaise.calls.models import Call, CallMode
from liaise.calls.publishing import publish_to_readers
from liaise.channels.locking import get_sendable_channel
from liaise.core.errors import ConflictError
from liaise.projects.items import lock_item


async def ensure_active_call(
    session: AsyncSession, principal: Principal, mode: CallMode, **parent_id: UUID
) -> tuple[UUID, bool]:
    """Return the active call's id, and whether it is new. `parent_id` is one keyword."""
    insert_call = (
        insert(Call)
        .values(
            workspace_id=principal.workspace_id,
            started_by=principal.user_id,
            room_name=uuid4().hex,
            mode=mode,
            **parent_id,
        )
        .on_conflict_do_nothing()
        .returning(Call)
    )
    select_active_id = select(Call.id).filter_by(ended_at=None, **parent_id)
    # The conflicting call can end between the two statements.
    while (call := await session.scalar(insert_call)) is None:
        if active_id := await session.scalar(select_active_id):
            return active_id, False
    await publish_to_readers(session, call, "call.started")
    return call.id, True


async def start_channel_call(
    session: AsyncSession, principal: Principal, channel_id: UUID, mode: CallMode
) -> tuple[UUID, bool]:
    await get_sendable_channel(session, principal, channel_id)
    return await ensure_active_call(session, principal, mode, channel_id=channel_id)


async def start_event_call(
    session: AsyncSession, principal: Principal, event_id: UUID, mode: CallMode
) -> tuple[UUID, bool]:
    event, _ = await lock_item(session, principal, select_readable_events(principal), event_id)
    if event.call_room is None:
        raise ConflictError("event_has_no_call", f"Event with id={event_id} has callRoom=null.")
    return await ensure_active_call(session, principal, mode, event_id=event_id)
