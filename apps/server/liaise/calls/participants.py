"""Adds and removes the participants of a call, under the lock of the call's row."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_call_reader_ids, select_readable_calls
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.calls.frames import JoinRequest, MediaState, ParticipantState
from liaise.calls.models import Call, CallAttendee, CallParticipant
from liaise.calls.publishing import WorkerEvent, publish_participant_change, publish_worker_event
from liaise.core.clock import get_current_time
from liaise.core.errors import GoneError

RESUME_TIMEOUT = timedelta(minutes=1)


async def lock_call(session: AsyncSession, call_id: UUID) -> Call | None:
    statement = select(Call).where(Call.id == call_id).with_for_update(key_share=True)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def resume_call(session: AsyncSession, call: Call) -> None:
    error = GoneError("call_ended", f"Call with id={call.id} has ended.")
    if call.resumable_until is None or call.resumable_until < get_current_time():
        raise error
    call.ended_at = call.resumable_until = None
    try:
        await session.flush()
    except IntegrityError:
        # Another call has become active in the same channel or event.
        raise error from None


async def add_participant(
    session: AsyncSession, principal: Principal, participant_id: UUID, request: JoinRequest
) -> None:
    """A user is in a call once, so this replaces their participant from any other socket."""
    call = await get_row(session, select_readable_calls(principal), request.call_id, lock=True)
    if call.ended_at is not None:
        await resume_call(session, call)
    keys = {"call_id": call.id, "user_id": principal.user_id}
    await session.execute(delete(CallParticipant).filter_by(**keys))
    state = request.model_dump(by_alias=False, exclude={"call_id"})
    await session.execute(insert(CallParticipant).values(id=participant_id, **keys, **state))
    await session.execute(insert(CallAttendee).values(keys).on_conflict_do_nothing())
    await publish_participant_change(session, call)


async def has_participants(session: AsyncSession, call: Call) -> bool:
    return bool(await session.scalar(select(exists().where(CallParticipant.call_id == call.id))))


async def remove_participants(
    session: AsyncSession, call: Call, condition: ColumnElement[bool], is_disconnect: bool = False
) -> None:
    """Remove those who match `condition`, and end the locked `call` if nobody is left."""
    statement = delete(CallParticipant).where(CallParticipant.call_id == call.id, condition)
    if (await session.scalars(statement.returning(CallParticipant.id))).first() is None:
        return
    if not await has_participants(session, call):
        call.ended_at = get_current_time()
        call.resumable_until = call.ended_at + RESUME_TIMEOUT if is_disconnect else None
    await publish_participant_change(session, call)


async def remove_non_readers(session: AsyncSession, call_id: UUID) -> None:
    """Lock the call, and remove the participants who have lost access to it."""
    if call := await lock_call(session, call_id):
        is_non_reader = CallParticipant.user_id.not_in(select_call_reader_ids(call))
        await remove_participants(session, call, is_non_reader)
    else:
        # The call and its participants were deleted with their channel or event.
        await publish_worker_event(session, WorkerEvent(call_id=call_id))


async def update_media_state(
    session: AsyncSession, call_id: UUID, participant_id: UUID, state: MediaState
) -> None:
    values = state.model_dump(by_alias=False)
    await session.execute(update(CallParticipant).filter_by(id=participant_id).values(values))
    event = WorkerEvent(call_id=call_id, state=ParticipantState(id=participant_id, **values))
    await publish_worker_event(session, event)
