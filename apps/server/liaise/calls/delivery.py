"""Applies published events to the call sessions of this worker, in commit order."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_call_reader_ids
from liaise.calls.frames import JoinResult, Participant, ParticipantList, ParticipantState
from liaise.calls.models import Call, CallParticipant, CallSignal
from liaise.calls.participants import remove_non_readers
from liaise.calls.publishing import WorkerEvent
from liaise.calls.sessions import CallRegistry, CallSession
from liaise.core.errors import ApiError, NotFoundError
from liaise.people.service import load_people
from liaise.realtime.connections import Connection
from liaise.realtime.publisher import RealtimeEvent

# A change to one of these entities can change who reads a call, or delete it.
PARENT_ENTITIES = {"channel", "event", "project"}


async def get_removal_error(
    session: AsyncSession, call_session: CallSession, rows: Sequence[CallParticipant]
) -> ApiError:
    user_id, call_id = call_session.principal.user_id, call_session.call_id
    if any(row.user_id == user_id for row in rows):
        return ApiError("joined_elsewhere", f"Another socket has joined call id={call_id}.")
    call = await session.get(Call, call_id)
    if call is None or user_id not in set(await session.scalars(select_call_reader_ids(call))):
        return NotFoundError(Call, call_id)
    return ApiError("call_interrupted", f"The heartbeat for call id={call_id} timed out.")


async def send_participants(
    session: AsyncSession, call_session: CallSession, rows: Sequence[CallParticipant]
) -> None:
    people = call_session.people_by_user_id
    new_user_ids = {row.user_id for row in rows} - people.keys()
    readable_people = await load_people(session, call_session.principal, new_user_ids)
    people.update({user_id: readable_people.get(user_id) for user_id in new_user_ids})
    if call_session.is_closed:
        return
    if not call_session.is_joined:
        call_session.is_joined = True
        result = JoinResult(
            call_id=call_session.call_id, participant_id=call_session.participant_id, ice_servers=[]
        )
        call_session.send_frame("call.joined", result)
    participants = [
        Participant(**dict(ParticipantState.model_validate(row)), person=people[row.user_id])
        for row in rows
    ]
    call_session.send_frame("call.participants", ParticipantList(participants=participants))
    call_session.media_router.update_participants(rows)


async def synchronize_sessions(
    session: AsyncSession, registry: CallRegistry, call_id: UUID
) -> None:
    statement = select(CallParticipant).filter_by(call_id=call_id)
    order = (CallParticipant.created_at, CallParticipant.id)
    rows = (await session.scalars(statement.order_by(*order))).all()
    participant_ids = {row.id for row in rows}
    for call_session in registry.list_sessions(call_id):
        if call_session.participant_id in participant_ids:
            await send_participants(session, call_session, rows)
        elif call_session.is_joined:
            error = await get_removal_error(session, call_session, rows)
            registry.fail_session(call_session, error)


async def deliver_worker_event(
    session: AsyncSession, registry: CallRegistry, event: WorkerEvent
) -> None:
    sessions = registry.sessions_by_call_id.get(event.call_id)
    if sessions is None:
        return
    if event.signal is not None:
        recipient = sessions.get(event.signal.recipient_id)
        if recipient and (signal := await session.get(CallSignal, event.signal.signal_id)):
            recipient.send_encoded_frame(signal.frame)
    elif event.state is not None:
        for call_session in sessions.values():
            call_session.send_frame("call.state", event.state)
    else:
        await synchronize_sessions(session, registry, event.call_id)


async def recheck_call_access(
    session: AsyncSession,
    registry: CallRegistry,
    event: RealtimeEvent,
    recipients: Iterable[Connection],
) -> None:
    """Drop those of `recipients` who are in a call to which `event` has cost them access."""
    is_parent_change = event.type == "entity.changed" and event.data["entity"] in PARENT_ENTITIES
    if not (is_parent_change or event.type == "access.changed"):
        return
    sessions = filter(None, map(registry.sessions_by_connection.get, recipients))
    for call_id in {call_session.call_id for call_session in sessions}:
        await remove_non_readers(session, call_id)
        await session.commit()
