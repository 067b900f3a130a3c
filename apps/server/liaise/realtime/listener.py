"""Receives published events with LISTEN, on one dedicated database connection a worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from liaise.calls.sessions import CallRegistry
from liaise.core.database import CONNECT_TIMEOUT_SECONDS, SessionFactory
from liaise.realtime.connections import ConnectionRegistry
from liaise.realtime.delivery import deliver_event
from liaise.realtime.publisher import NOTIFY_CHANNEL, RealtimeEvent

logger = logging.getLogger(__name__)

APPLICATION_NAME = "liaise-listener"
HEALTH_CHECK_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_EVENTS = 10_000


async def deliver_events(
    payloads: asyncio.Queue[str],
    session_factory: SessionFactory,
    registry: ConnectionRegistry,
    call_registry: CallRegistry,
) -> None:
    """Deliver one event at a time, which keeps frames in commit order."""
    async with session_factory() as session:
        while True:
            payload = await payloads.get()
            if payloads.qsize() > MAX_PENDING_EVENTS:
                raise OverflowError(f"More than {MAX_PENDING_EVENTS} events await delivery.")
            if registry.connections_by_user_id:
                event = RealtimeEvent.model_validate_json(payload)
                await deliver_event(session, registry, call_registry, event)
            # Releases the connection, if this event needed one, and forgets its rows.
            if session.in_transaction():
                await session.reset()


async def monitor_connection(connection: asyncpg.Connection) -> None:
    """Raise once `connection` has closed or has stopped answering."""
    closed_event = asyncio.Event()
    connection.add_termination_listener(lambda _: closed_event.set())
    while True:
        try:
            await asyncio.wait_for(closed_event.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
        except TimeoutError:
            await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        else:
            raise ConnectionError("The LISTEN connection was closed.")


async def listen_until_failure(
    database_url: str,
    session_factory: SessionFactory,
    registry: ConnectionRegistry,
    call_registry: CallRegistry,
) -> None:
    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    payloads: asyncio.Queue[str] = asyncio.Queue()
    try:
        await connection.add_listener(
            NOTIFY_CHANNEL,
            lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload),
        )
        registry.listening_event.set()
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(deliver_events(payloads, session_factory, registry, call_registry))
            tasks.create_task(monitor_connection(connection))
    finally:
        # Events are lost from here on, so every client must reconnect and catch up.
        registry.listening_event.clear()
        registry.close_all_connections()
        connection.terminate()


@asynccontextmanager
async def run_listener(
    database_url: str,
    session_factory: SessionFactory,
    registry: ConnectionRegistry,
    call_registry: CallRegistry,
) -> AsyncIterator[None]:
    async def listen_forever() -> None:
        while True:
            try:
                await listen_until_failure(database_url, session_factory, registry, call_registry)
            except Exception:
                logger.exception("The listener failed. Retrying in %s s.", RECONNECT_DELAY_SECONDS)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(listen_forever())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
