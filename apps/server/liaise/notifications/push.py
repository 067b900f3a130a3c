from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from liaise.core.database import SessionFactory
from liaise.notifications.schemas import NotificationAlert
from liaise.realtime.publisher import Audience, encode_event, send_payloads


@dataclass(frozen=True)
class PushContext:
    auth_session_id: UUID
    alert: NotificationAlert


class PushSender(Protocol):
    async def send(self, token: str | None, title: str, body: str, context: PushContext) -> None:
        """Alert one device. `token` is None if the device has no native push token."""

    async def flush(self) -> None:
        """Deliver what `send` has buffered. It is called after each batch."""


class WebSocketPushSender:
    """Sends `notification.new` to the sockets of the device, so it needs no token."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self.session_factory = session_factory
        self.payloads: list[str] = []

    async def send(self, token: str | None, title: str, body: str, context: PushContext) -> None:
        audience = Audience(auth_session_id=context.auth_session_id)
        alert = context.alert.model_copy(update={"title": title, "body": body})
        self.payloads += encode_event(audience, "notification.new", alert)

    async def flush(self) -> None:
        payloads, self.payloads = self.payloads, []
        async with self.session_factory.begin() as session:
            await send_payloads(session, payloads)
