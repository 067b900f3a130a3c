from dataclasses import dataclass, field
from datetime import datetime

from liaise.core.clock import get_current_time
from liaise.notifications.push import PushContext


@dataclass(frozen=True)
class RecordedPush:
    token: str | None
    title: str
    body: str
    context: PushContext
    sent_at: datetime


@dataclass
class FakePushSender:
    """Records each push and delivers none."""

    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(self, token: str | None, title: str, body: str, context: PushContext) -> None:
        self.pushes.append(RecordedPush(token, title, body, context, get_current_time()))

    async def flush(self) -> None:
        """`send` buffers nothing."""
