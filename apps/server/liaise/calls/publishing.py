"""Publishes changes of a call to its readers, and to the workers that hold its participants."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_call_reader_ids
from liaise.calls.frames import ParticipantState
from liaise.calls.models import Call, CallSignal
from liaise.calls.schemas import CallSummary
from liaise.core.schemas import ApiModel
from liaise.realtime.connections import encode_frame
from liaise.realtime.publisher import Audience, publish_event

# An event of this type has no audience: each worker applies it to its own sessions of the call.
WORKER_EVENT_TYPE = "call.worker_event"


class SignalReference(ApiModel):
    signal_id: UUID
    recipient_id: UUID


class WorkerEvent(ApiModel):
    """Without `state` and `signal`, it means that the set of participants has changed."""

    call_id: UUID
    state: ParticipantState | None = None
    signal: SignalReference | None = None


async def publish_worker_event(session: AsyncSession, event: WorkerEvent) -> None:
    await publish_event(session, Audience(), WORKER_EVENT_TYPE, event)


async def publish_to_readers(session: AsyncSession, call: Call, frame_type: str) -> None:
    if call.channel_id is not None:
        audience = Audience(members_of_channel_id=call.channel_id)
    else:
        audience = Audience(user_ids=list(await session.scalars(select_call_reader_ids(call))))
    await publish_event(session, audience, frame_type, CallSummary.model_validate(call))


async def publish_participant_change(session: AsyncSession, call: Call) -> None:
    await publish_worker_event(session, WorkerEvent(call_id=call.id))
    await publish_to_readers(session, call, "call.updated")


async def publish_signal(
    session: AsyncSession, call_id: UUID, recipient_id: UUID, frame_type: str, data: ApiModel
) -> None:
    """Send a frame to participant `recipient_id`, on whichever worker."""
    signal = CallSignal(frame=encode_frame(frame_type, data))
    session.add(signal)
    await session.flush()
    reference = SignalReference(signal_id=signal.id, recipient_id=recipient_id)
    await publish_worker_event(session, WorkerEvent(call_id=call_id, signal=reference))
