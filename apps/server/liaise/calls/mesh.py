"""The peer-to-peer topology: one peer connection for each pair, with no media on the server."""

import re
from collections.abc import Sequence
from uuid import UUID

from liaise.calls.frames import (
    IceCandidate,
    PeerOptions,
    PeerReference,
    RemoteDescription,
    SessionDescription,
    VideoRequest,
)
from liaise.calls.models import CallParticipant
from liaise.calls.publishing import publish_signal
from liaise.calls.topology import Endpoint
from liaise.core.schemas import ApiModel

MID_PATTERN = re.compile(r"^a=mid:(\S+)", re.MULTILINE)


class MeshRouter:
    """A peer's id is the other participant's id. Of each pair, the later to join offers."""

    def __init__(self, endpoint: Endpoint) -> None:
        self.endpoint = endpoint
        self.peer_ids: set[UUID] = set()
        self.video_peer_ids: set[UUID] = set()

    def update_participants(self, participants: Sequence[CallParticipant]) -> None:
        participant_ids = [participant.id for participant in participants]
        own_index = participant_ids.index(self.endpoint.participant_id)
        for peer_id in self.peer_ids.difference(participant_ids):
            self.endpoint.send_frame("call.peer_close", PeerReference(peer_id=peer_id))
        for index, peer_id in enumerate(participant_ids):
            if index != own_index and peer_id not in self.peer_ids:
                options = PeerOptions(
                    peer_id=peer_id,
                    is_offerer=index < own_index,
                    direction="sendrecv",
                    is_video_requested=False,
                )
                self.endpoint.send_frame("call.peer_open", options)
        self.peer_ids = set(participant_ids) - {self.endpoint.participant_id}

    async def relay_frame(self, peer_id: UUID, frame_type: str, data: ApiModel) -> None:
        """A frame for an unknown `peer_id` is dropped, since that peer may have just left."""
        if peer_id in self.peer_ids:
            async with self.endpoint.session_factory.begin() as session:
                await publish_signal(session, self.endpoint.call_id, peer_id, frame_type, data)

    async def handle_description(self, description: SessionDescription) -> None:
        own_id = self.endpoint.participant_id
        relayed = RemoteDescription(
            peer_id=own_id,
            type=description.type,
            sdp=description.sdp,
            participant_ids_by_mid=dict.fromkeys(MID_PATTERN.findall(description.sdp), own_id),
        )
        await self.relay_frame(description.peer_id, "call.description", relayed)

    async def handle_candidate(self, candidate: IceCandidate) -> None:
        relayed = candidate.model_copy(update={"peer_id": self.endpoint.participant_id})
        await self.relay_frame(candidate.peer_id, "call.candidate", relayed)

    async def subscribe_video(self, participant_ids: set[UUID]) -> None:
        changed_ids = participant_ids ^ self.video_peer_ids
        self.video_peer_ids = participant_ids
        for peer_id in changed_ids:
            request = VideoRequest(
                peer_id=self.endpoint.participant_id, is_video_requested=peer_id in participant_ids
            )
            await self.relay_frame(peer_id, "call.send_video", request)

    def close(self) -> None:
        self.peer_ids = set()
