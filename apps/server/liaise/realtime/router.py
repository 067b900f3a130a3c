"""The WebSocket. A socket holds a database connection only while it authenticates."""

import asyncio
from contextlib import ExitStack, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import Identity, InvalidTokenError, authenticate_token
from liaise.access.workspaces import select_readable_workspaces
from liaise.calls.signalling import leave_call
from liaise.core.database import AppSessionFactory
from liaise.core.settings import AppSettings
from liaise.realtime.connections import CloseCode, Connection, ConnectionRegistry, encode_frame
from liaise.realtime.frames import AuthFrame, ReadyState
from liaise.realtime.handlers import handle_client_frame
from liaise.realtime.publisher import AccessChange
from liaise.workspaces.models import Membership

AUTH_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


async def receive_text(websocket: WebSocket) -> str:
    """A binary frame reads as empty text, which no schema accepts."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def load_ready_state(session: AsyncSession, identity: Identity) -> ReadyState:
    rows = await session.execute(
        select_readable_workspaces(identity.user_id).with_only_columns(
            Membership.workspace_id, Membership.access_revision, maintain_column_froms=True
        )
    )
    return ReadyState(workspaces=[AccessChange.model_validate(row) for row in rows])


async def send_frames(websocket: WebSocket, connection: Connection, ready: ReadyState) -> None:
    await websocket.send_text(encode_frame("ready", ready))
    while True:
        await websocket.send_text(await connection.send_queue.get())


async def receive_frames(websocket: WebSocket, connection: Connection) -> None:
    while True:
        await handle_client_frame(websocket, connection, await receive_text(websocket))


async def exchange_frames(
    websocket: WebSocket, connection: Connection, ready: ReadyState
) -> CloseCode:
    """Run until the server decides to close. Raises WebSocketDisconnect if the client does."""
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_frames(websocket, connection, ready))
        receiver = tasks.create_task(receive_frames(websocket, connection))
        close_code = await connection.close_code
        sender.cancel()
        receiver.cancel()
    return close_code


async def run_connection(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> CloseCode:
    registry: ConnectionRegistry = websocket.app.state.connection_registry
    try:
        text = await asyncio.wait_for(receive_text(websocket), AUTH_TIMEOUT_SECONDS)
    except TimeoutError:
        return CloseCode.AUTH_TIMEOUT
    try:
        await asyncio.wait_for(registry.listening_event.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError:
        return CloseCode.TRY_AGAIN_LATER

    with ExitStack() as stack:
        try:
            token = AuthFrame.model_validate_json(text).token
            async with session_factory.begin() as session:
                identity = await authenticate_token(session, settings, token)
                connection = stack.enter_context(registry.register_connection(identity))
                # Read after registering, so that no revocation or access change falls in between.
                await authenticate_token(session, settings, token)
                ready = await load_ready_state(session, identity)
        except (ValidationError, InvalidTokenError):
            return CloseCode.UNAUTHORIZED
        try:
            return await exchange_frames(websocket, connection, ready)
        finally:
            await leave_call(websocket.app.state.call_registry, connection, is_disconnect=True)


@router.websocket("/ws")
async def serve_websocket(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    await websocket.accept()
    try:
        close_code = await run_connection(websocket, session_factory, settings)
        # Closing waits for the send buffer, which a client that has stopped reading never drains.
        with suppress(TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)
    except* WebSocketDisconnect:
        pass
