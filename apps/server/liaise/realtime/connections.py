"""The authenticated sockets of this worker."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from pydantic_core import to_json

from liaise.access.authentication import Identity

MAX_QUEUED_FRAMES = 1_000


class CloseCode(IntEnum):
    # Frames may have been missed. The client reconnects and catches up.
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    AUTH_TIMEOUT = 4408


def encode_frame(frame_type: str, data: object) -> str:
    return to_json({"type": frame_type, "data": data}, by_alias=True).decode()


class Connection:
    """One socket. Queueing a frame never waits, so a slow client delays nobody else."""

    def __init__(self, identity: Identity) -> None:
        self.identity = identity
        self.send_queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self.accepted_at_by_frame_type: dict[str, float] = {}

    def enqueue_frame(self, frame: str) -> None:
        # Once closing, a later frame would hide from the client that it has missed one.
        if self.close_code.done():
            return
        try:
            self.send_queue.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


@contextmanager
def index_connection(
    index: dict[UUID, set[Connection]], key: UUID, connection: Connection
) -> Iterator[None]:
    connections = index.setdefault(key, set())
    connections.add(connection)
    try:
        yield
    finally:
        connections.remove(connection)
        if not connections:
            del index[key]


class ConnectionRegistry:
    def __init__(self) -> None:
        self.connections_by_user_id: dict[UUID, set[Connection]] = {}
        self.connections_by_auth_session_id: dict[UUID, set[Connection]] = {}
        self.listening_event = asyncio.Event()

    @contextmanager
    def register_connection(self, identity: Identity) -> Iterator[Connection]:
        connection = Connection(identity)
        if not self.listening_event.is_set():
            connection.request_close(CloseCode.TRY_AGAIN_LATER)
        with (
            index_connection(self.connections_by_user_id, identity.user_id, connection),
            index_connection(
                self.connections_by_auth_session_id, identity.auth_session_id, connection
            ),
        ):
            yield connection

    def find_user_connections(self, user_ids: Iterable[UUID]) -> set[Connection]:
        return {
            connection
            for user_id in user_ids
            for connection in self.connections_by_user_id.get(user_id, ())
        }

    def find_auth_session_connections(self, auth_session_id: UUID) -> set[Connection]:
        return set(self.connections_by_auth_session_id.get(auth_session_id, ()))

    def close_all_connections(self) -> None:
        for connection in self.find_user_connections(self.connections_by_user_id):
            connection.request_close(CloseCode.TRY_AGAIN_LATER)
