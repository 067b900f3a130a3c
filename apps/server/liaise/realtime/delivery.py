"""Turns one published event into frames, for the sockets whose users may read it now."""

from collections.abc import Awaitable, Callable, Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.audiences import GROUP_STATEMENTS, list_group_user_ids
from liaise.calls.delivery import deliver_worker_event, recheck_call_access
from liaise.calls.publishing import WORKER_EVENT_TYPE, WorkerEvent
from liaise.calls.sessions import CallRegistry
from liaise.channels.typing_indicators import load_typing_indicators
from liaise.core.schemas import ApiModel
from liaise.messages.reading import load_event_messages
from liaise.realtime.connections import CloseCode, Connection, ConnectionRegistry, encode_frame
from liaise.realtime.publisher import Audience, RealtimeEvent

FrameLoader = Callable[[AsyncSession, dict[str, Any]], Awaitable[Sequence[ApiModel]]]

# Events of these types hold ids, which the loader expands. Any other event is forwarded as it is.
FRAME_LOADERS: dict[str, FrameLoader] = {
    "message.new": load_event_messages,
    "message.edit": load_event_messages,
    "message.delete": load_event_messages,
    "typing": load_typing_indicators,
}


async def resolve_audience(
    session: AsyncSession, registry: ConnectionRegistry, audience: Audience
) -> set[Connection]:
    user_ids = list(audience.user_ids)
    for group_name in GROUP_STATEMENTS:
        if group_id := getattr(audience, group_name):
            user_ids += await list_group_user_ids(session, group_name, group_id)
    connections = registry.find_user_connections(user_ids)
    if audience.auth_session_id is not None:
        connections |= registry.find_auth_session_connections(audience.auth_session_id)
    return connections


async def deliver_event(
    session: AsyncSession,
    registry: ConnectionRegistry,
    call_registry: CallRegistry,
    event: RealtimeEvent,
) -> None:
    if event.type == WORKER_EVENT_TYPE:
        await deliver_worker_event(session, call_registry, WorkerEvent.model_validate(event.data))
        return
    # The data is loaded first, so it is never newer than the audience that receives it.
    load_frames = FRAME_LOADERS.get(event.type)
    items = await load_frames(session, event.data) if load_frames else [event.data]
    frames = [encode_frame(event.type, item) for item in items]
    connections = await resolve_audience(session, registry, event.audience)
    for connection in connections:
        if event.type == "auth_session.revoked":
            connection.request_close(CloseCode.UNAUTHORIZED)
            continue
        for frame in frames:
            connection.enqueue_frame(frame)
    await recheck_call_access(session, call_registry, event, connections)
