"""The `call.*` frames of the WebSocket. They are the same for every topology."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from liaise.calls.schemas import CallSummary
from liaise.core.schemas import ApiModel, RequestModel
from liaise.people.schemas import Person

MAX_VIDEO_SUBSCRIPTIONS = 9


class MediaState(RequestModel):
    is_muted: bool = False
    is_camera_enabled: bool = False
    is_speaking: bool = False


class JoinRequest(MediaState):
    call_id: UUID


class SessionDescription(RequestModel):
    peer_id: UUID
    type: Literal["offer", "answer"]
    sdp: str


class IceCandidate(RequestModel):
    peer_id: UUID
    candidate: str
    sdp_mid: str | None = None
    sdp_m_line_index: int | None = Field(None, ge=0, lt=2**16)


class VideoSubscription(RequestModel):
    participant_ids: list[UUID] = Field(max_length=MAX_VIDEO_SUBSCRIPTIONS)
    """Replaces the previous subscription."""


class CallJoinFrame(RequestModel):
    type: Literal["call.join"]
    data: JoinRequest


class CallLeaveFrame(RequestModel):
    type: Literal["call.leave"]


class CallStateRequestFrame(RequestModel):
    type: Literal["call.state"]
    data: MediaState


class CallDescriptionRequestFrame(RequestModel):
    type: Literal["call.description"]
    data: SessionDescription


class CallCandidateFrame(RequestModel):
    type: Literal["call.candidate"]
    data: IceCandidate


class CallSubscriptionFrame(RequestModel):
    type: Literal["call.subscribe_video"]
    data: VideoSubscription


ClientCallFrame = (
    CallJoinFrame
    | CallLeaveFrame
    | CallStateRequestFrame
    | CallDescriptionRequestFrame
    | CallCandidateFrame
    | CallSubscriptionFrame
)


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class JoinResult(ApiModel):
    call_id: UUID
    participant_id: UUID
    ice_servers: list[IceServer]


class ParticipantState(ApiModel):
    id: UUID
    is_muted: bool
    is_camera_enabled: bool
    is_speaking: bool


class Participant(ParticipantState):
    person: Person | None
    """Null if the recipient may not know this person."""


class ParticipantList(ApiModel):
    participants: list[Participant]
    """In the order of joining, the recipient included."""


class PeerReference(ApiModel):
    peer_id: UUID


class PeerOptions(PeerReference):
    is_offerer: bool
    """Whether the client makes the offers of this peer connection."""
    direction: Literal["sendrecv", "sendonly", "recvonly"]
    is_video_requested: bool
    """Whether to send the camera's track, until `call.send_video` changes it."""


class VideoRequest(PeerReference):
    is_video_requested: bool


class RemoteDescription(PeerReference):
    type: Literal["offer", "answer"]
    sdp: str
    participant_ids_by_mid: dict[str, UUID]
    """Whose media each m-line carries."""


class CallError(ApiModel):
    call_id: UUID
    code: str
    message: str


class CallChangeFrame(ApiModel):
    type: Literal["call.started", "call.updated"]
    data: CallSummary


class CallJoinedFrame(ApiModel):
    type: Literal["call.joined"]
    data: JoinResult


class CallParticipantsFrame(ApiModel):
    type: Literal["call.participants"]
    data: ParticipantList


class CallStateFrame(ApiModel):
    type: Literal["call.state"]
    data: ParticipantState


class CallPeerOpenFrame(ApiModel):
    type: Literal["call.peer_open"]
    data: PeerOptions


class CallPeerCloseFrame(ApiModel):
    type: Literal["call.peer_close"]
    data: PeerReference


class CallDescriptionFrame(ApiModel):
    type: Literal["call.description"]
    data: RemoteDescription


class CallSendVideoFrame(ApiModel):
    type: Literal["call.send_video"]
    data: VideoRequest


class CallErrorFrame(ApiModel):
    type: Literal["call.error"]
    data: CallError


ServerCallFrame = (
    CallChangeFrame
    | CallJoinedFrame
    | CallParticipantsFrame
    | CallStateFrame
    | CallPeerOpenFrame
    | CallPeerCloseFrame
    | CallDescriptionFrame
    | CallCandidateFrame
    | CallSendVideoFrame
    | CallErrorFrame
)
