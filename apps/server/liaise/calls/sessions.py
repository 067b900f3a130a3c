"""The sockets of this worker that are in a call."""

from uuid import UUID, uuid4

from liaise.access.principal import Principal
from liaise.calls.frames import CallError
from liaise.calls.topology import Endpoint, Topology
from liaise.core.database import SessionFactory
from liaise.core.errors import ApiError
from liaise.core.schemas import ApiModel
from liaise.people.schemas import Person
from liaise.realtime.connections import Connection, encode_frame


def send_call_error(connection: Connection, call_id: UUID, error: ApiError) -> None:
    data = CallError(call_id=call_id, code=error.code, message=error.message)
    connection.enqueue_frame(encode_frame("call.error", data))


class CallSession:
    """One socket's participation in one call."""

    def __init__(
        self, registry: "CallRegistry", connection: Connection, principal: Principal, call_id: UUID
    ) -> None:
        self.connection = connection
        self.principal = principal
        self.call_id = call_id
        self.participant_id = uuid4()
        # False until the delivery loop has seen the participant's row and sent `call.joined`.
        self.is_joined = False
        self.is_closed = False
        # None stands for a person whom `principal` may not know.
        self.people_by_user_id: dict[UUID, Person | None] = {}
        endpoint = Endpoint(call_id, self.participant_id, self.send_frame, registry.session_factory)
        self.media_router = registry.topology(endpoint)

    def send_frame(self, frame_type: str, data: ApiModel) -> None:
        self.send_encoded_frame(encode_frame(frame_type, data))

    def send_encoded_frame(self, frame: str) -> None:
        if self.is_joined and not self.is_closed:
            self.connection.enqueue_frame(frame)


class CallRegistry:
    def __init__(self, session_factory: SessionFactory, topology: Topology) -> None:
        self.session_factory = session_factory
        self.topology = topology
        self.sessions_by_connection: dict[Connection, CallSession] = {}
        self.sessions_by_call_id: dict[UUID, dict[UUID, CallSession]] = {}

    def open_session(
        self, connection: Connection, principal: Principal, call_id: UUID
    ) -> CallSession:
        call_session = CallSession(self, connection, principal, call_id)
        self.sessions_by_connection[connection] = call_session
        self.sessions_by_call_id.setdefault(call_id, {})[call_session.participant_id] = call_session
        return call_session

    def close_session(self, call_session: CallSession) -> None:
        if call_session.is_closed:
            return
        call_session.is_closed = True
        del self.sessions_by_connection[call_session.connection]
        sessions = self.sessions_by_call_id[call_session.call_id]
        del sessions[call_session.participant_id]
        if not sessions:
            del self.sessions_by_call_id[call_session.call_id]
        call_session.media_router.close()

    def fail_session(self, call_session: CallSession, error: ApiError) -> None:
        if not call_session.is_closed:
            self.close_session(call_session)
            send_call_error(call_session.connection, call_session.call_id, error)

    def list_sessions(self, call_id: UUID) -> list[CallSession]:
        return list(self.sessions_by_call_id.get(call_id, {}).values())
