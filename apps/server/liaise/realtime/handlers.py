"""Dispatches the frames that an authenticated client sends."""

import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from fastapi import WebSocket
from pydantic import BaseModel, ValidationError

from liaise.calls.signalling import handle_call_frame
from liaise.channels.typing_indicators import publish_typing
from liaise.core.database import get_session_factory
from liaise.core.error_handlers import ErrorResponse
from liaise.core.errors import ApiError
from liaise.realtime.connections import Connection, encode_frame
from liaise.realtime.frames import TypingRequestFrame


class FrameHeader(BaseModel):
    type: str


@dataclass(frozen=True)
class FrameHandler:
    handle_frame: Callable[[WebSocket, Connection, str], Awaitable[None]]
    # A frame that follows the previous one of its type sooner than this is dropped.
    min_interval_seconds: float = 0


async def handle_ping(_websocket: WebSocket, connection: Connection, _text: str) -> None:
    connection.enqueue_frame(encode_frame("pong", None))


async def handle_typing(websocket: WebSocket, connection: Connection, text: str) -> None:
    frame = TypingRequestFrame.model_validate_json(text)
    session_factory = await get_session_factory(websocket)
    async with session_factory.begin() as session:
        await publish_typing(session, connection.identity.user_id, frame.data.channel_id)


async def handle_call(websocket: WebSocket, connection: Connection, text: str) -> None:
    await handle_call_frame(websocket.app.state.call_registry, connection, text)


FRAME_HANDLERS = {
    "ping": FrameHandler(handle_ping),
    "typing": FrameHandler(handle_typing, min_interval_seconds=2),
    "call.join": FrameHandler(handle_call),
    "call.leave": FrameHandler(handle_call),
    "call.state": FrameHandler(handle_call),
    "call.description": FrameHandler(handle_call),
    "call.candidate": FrameHandler(handle_call),
    "call.subscribe_video": FrameHandler(handle_call),
}


async def dispatch_frame(websocket: WebSocket, connection: Connection, text: str) -> None:
    frame_type = FrameHeader.model_validate_json(text).type
    handler = FRAME_HANDLERS.get(frame_type)
    if handler is None:
        raise ApiError("unknown_frame_type", f"type: expected one of {sorted(FRAME_HANDLERS)}.")
    now = time.monotonic()
    accepted_at = connection.accepted_at_by_frame_type.get(frame_type)
    if accepted_at is None or now - accepted_at >= handler.min_interval_seconds:
        connection.accepted_at_by_frame_type[frame_type] = now
        await handler.handle_frame(websocket, connection, text)


async def handle_client_frame(websocket: WebSocket, connection: Connection, text: str) -> None:
    """Answer a refused or malformed frame with an `error` frame. The socket stays open."""
    try:
        await dispatch_frame(websocket, connection, text)
        return
    except ApiError as error:
        response = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    except ValidationError as error:
        detail = error.errors()[0]
        field_name = ".".join(map(str, detail["loc"])) or "frame"
        response = ErrorResponse(code="validation_failed", message=f"{field_name}: {detail['msg']}")
    connection.enqueue_frame(encode_frame("error", response))
