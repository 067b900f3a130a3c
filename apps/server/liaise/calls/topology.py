"""The interface between a call's membership and the way in which its media is routed."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from liaise.calls.frames import IceCandidate, SessionDescription
from liaise.calls.models import CallParticipant
from liaise.core.database import SessionFactory
from liaise.core.schemas import ApiModel


@dataclass(frozen=True)
class Endpoint:
    """One participant's socket, as a topology sees it."""

    call_id: UUID
    participant_id: UUID
    send_frame: Callable[[str, ApiModel], None]
    session_factory: SessionFactory


class MediaRouter(Protocol):
    """Negotiates the peer connections of one endpoint, on the worker that holds its socket."""

    def update_participants(self, participants: Sequence[CallParticipant]) -> None:
        """Open and close peers to match `participants`, which are in the order of joining.

        It runs in the worker's delivery loop, so slow work belongs in a task.
        """

    async def handle_description(self, description: SessionDescription) -> None: ...

    async def handle_candidate(self, candidate: IceCandidate) -> None: ...

    async def subscribe_video(self, participant_ids: set[UUID]) -> None: ...

    def close(self) -> None:
        """Release everything that the endpoint holds. It has left the call."""


Topology = Callable[[Endpoint], MediaRouter]
