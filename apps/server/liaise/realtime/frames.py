"""The schemas of the WebSocket's frames."""

from typing import Annotated, Literal

from fastapi import APIRouter
from pydantic import Field, RootModel

from liaise.calls.frames import ClientCallFrame, ServerCallFrame
from liaise.channels.schemas import ReadState, TypingIndicator, TypingRequest
from liaise.core.error_handlers import ErrorResponse
from liaise.core.schemas import ApiModel, RequestModel
from liaise.messages.schemas import MessageResponse
from liaise.notifications.schemas import NotificationAlert
from liaise.realtime.publisher import AccessChange, EntityChange


class AuthFrame(RequestModel):
    type: Literal["auth"]
    token: str


class PingFrame(RequestModel):
    type: Literal["ping"]


class TypingRequestFrame(RequestModel):
    type: Literal["typing"]
    data: TypingRequest


class ClientFrame(
    RootModel[
        Annotated[
            AuthFrame | PingFrame | TypingRequestFrame | ClientCallFrame,
            Field(discriminator="type"),
        ]
    ]
):
    pass


class ReadyState(ApiModel):
    workspaces: list[AccessChange]
    """The caller's workspaces. A cached workspace that is missing here is no longer readable."""


class ReadyFrame(ApiModel):
    type: Literal["ready"]
    data: ReadyState


class PongFrame(ApiModel):
    type: Literal["pong"]
    data: None


class ErrorFrame(ApiModel):
    type: Literal["error"]
    data: ErrorResponse


class MessageFrame(ApiModel):
    type: Literal["message.new", "message.edit", "message.delete"]
    data: MessageResponse


class ReadFrame(ApiModel):
    type: Literal["read"]
    data: ReadState


class TypingFrame(ApiModel):
    type: Literal["typing"]
    data: TypingIndicator


class EntityChangedFrame(ApiModel):
    type: Literal["entity.changed"]
    data: EntityChange


class AccessChangedFrame(ApiModel):
    type: Literal["access.changed"]
    data: AccessChange


class NotificationFrame(ApiModel):
    type: Literal["notification.new"]
    data: NotificationAlert


class NotificationReadFrame(ApiModel):
    type: Literal["notification.read"]
    data: ApiModel


class ServerFrame(
    RootModel[
        ReadyFrame
        | PongFrame
        | ErrorFrame
        | MessageFrame
        | ReadFrame
        | TypingFrame
        | EntityChangedFrame
        | AccessChangedFrame
        | NotificationFrame
        | NotificationReadFrame
        | ServerCallFrame
    ]
):
    pass


# OpenAPI has no WebSocket operations. A webhook entry adds the frames to the document's
# components without adding a route.
frame_documentation = APIRouter()


@frame_documentation.post("websocket", response_model=ServerFrame, operation_id="exchangeFrames")
def exchange_frames(frame: ClientFrame) -> None:
    """Not an HTTP operation: the request and response are the frames of the WebSocket at `/ws`."""
