"""Handles the `call.*` frames that a client sends."""

from typing import Annotated

from pydantic import Field, TypeAdapter

from liaise.access.principal import get_principal
from liaise.calls.frames import (
    CallCandidateFrame,
    CallDescriptionRequestFrame,
    CallJoinFrame,
    CallLeaveFrame,
    CallStateRequestFrame,
    CallSubscriptionFrame,
    ClientCallFrame,
    JoinRequest,
)
from liaise.calls.models import Call, CallParticipant
from liaise.calls.participants import (
    add_participant,
    lock_call,
    remove_participants,
    update_media_state,
)
from liaise.calls.sessions import CallRegistry, send_call_error
from liaise.core.errors import ApiError, ConflictError
from liaise.realtime.connections import Connection

FRAME_ADAPTER: TypeAdapter[ClientCallFrame] = TypeAdapter(
    Annotated[ClientCallFrame, Field(discriminator="type")]
)


async def leave_call(registry: CallRegistry, connection: Connection, is_disconnect: bool) -> None:
    call_session = registry.sessions_by_connection.get(connection)
    if call_session is None:
        return
    registry.close_session(call_session)
    async with registry.session_factory.begin() as session:
        if call := await lock_call(session, call_session.call_id):
            is_own_row = CallParticipant.id == call_session.participant_id
            await remove_participants(session, call, is_own_row, is_disconnect)


async def join_call(registry: CallRegistry, connection: Connection, request: JoinRequest) -> None:
    """Answer a refusal with `call.error`. The delivery loop sends `call.joined`."""
    if previous := registry.sessions_by_connection.get(connection):
        await leave_call(registry, connection, is_disconnect=previous.call_id == request.call_id)
    try:
        async with registry.session_factory.begin() as session:
            user_id = connection.identity.user_id
            principal = await get_principal(session, user_id, Call, request.call_id)
            # Registered before the commit, so that it receives the event of its own join.
            call_session = registry.open_session(connection, principal, request.call_id)
            await add_participant(session, principal, call_session.participant_id, request)
    except ApiError as error:
        if refused := registry.sessions_by_connection.get(connection):
            registry.close_session(refused)
        send_call_error(connection, request.call_id, error)


async def handle_call_frame(registry: CallRegistry, connection: Connection, text: str) -> None:
    frame = FRAME_ADAPTER.validate_json(text)
    call_session = registry.sessions_by_connection.get(connection)
    match frame:
        case CallJoinFrame():
            await join_call(registry, connection, frame.data)
        case CallLeaveFrame():
            await leave_call(registry, connection, is_disconnect=False)
        case _ if call_session is None:
            raise ConflictError("not_in_call", f"type={frame.type} requires a prior call.join.")
        case CallStateRequestFrame():
            async with registry.session_factory.begin() as session:
                await update_media_state(
                    session, call_session.call_id, call_session.participant_id, frame.data
                )
        case CallDescriptionRequestFrame():
            await call_session.media_router.handle_description(frame.data)
        case CallCandidateFrame():
            await call_session.media_router.handle_candidate(frame.data)
        case CallSubscriptionFrame():
            await call_session.media_router.subscribe_video(set(frame.data.participant_ids))
