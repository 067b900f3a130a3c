from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.channels import ChannelPrincipal
from liaise.access.principal import Principal, create_principal_dependency
from liaise.channels.models import Channel
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.messages import reactions, reading, service
from liaise.messages.models import Message
from liaise.messages.schemas import (
    ChangesQuery,
    MessageCreate,
    MessageResponse,
    MessageUpdate,
    PathEmoji,
)

router = APIRouter(tags=["messages"])

MessagePrincipal = Annotated[Principal, Depends(create_principal_dependency(Message))]


@router.get("/channels/{id}/messages")
async def list_messages(
    channel_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: ChannelPrincipal,
) -> Page[MessageResponse]:
    """List newest first, deleted messages included."""
    return await reading.list_messages(session, principal, channel_id, query)


@router.get("/channels/{id}/changes")
async def list_message_changes(
    channel_id: PathId,
    query: Annotated[ChangesQuery, Query()],
    session: RequestSession,
    principal: ChannelPrincipal,
) -> Page[MessageResponse]:
    """List, by revision, every message created or changed since `afterMessageId` was sent."""
    return await reading.list_changes(session, principal, channel_id, query)


@router.post("/channels/{id}/messages", status_code=201)
async def send_message(
    channel_id: PathId, body: MessageCreate, session: RequestSession, create: IdempotentCreate
) -> MessageResponse:
    if message := await create.replay(Message, body.id, reading.get_message):
        return message
    principal = await create.get_principal(Channel, channel_id)
    return await service.send_message(session, principal, channel_id, body)


@router.get("/messages/{id}")
async def get_message(
    message_id: PathId, session: RequestSession, principal: MessagePrincipal
) -> MessageResponse:
    return await reading.get_message(session, principal, message_id)


@router.patch("/messages/{id}")
async def update_message(
    message_id: PathId,
    body: MessageUpdate,
    session: RequestSession,
    principal: MessagePrincipal,
    is_new: IsNewUpdate,
) -> MessageResponse:
    if is_new:
        await service.update_message(session, principal, message_id, body)
    return await reading.get_message(session, principal, message_id)


@router.delete("/messages/{id}", status_code=204)
async def delete_message(
    message_id: PathId, session: RequestSession, principal: MessagePrincipal
) -> None:
    await service.delete_message(session, principal, message_id)


@router.put("/messages/{id}/reactions/{emoji}")
async def add_reaction(
    message_id: PathId, emoji: PathEmoji, session: RequestSession, principal: MessagePrincipal
) -> MessageResponse:
    await reactions.add_reaction(session, principal, message_id, emoji)
    return await reading.get_message(session, principal, message_id)


@router.delete("/messages/{id}/reactions/{emoji}", status_code=204)
async def remove_reaction(
    message_id: PathId, emoji: PathEmoji, session: RequestSession, principal: MessagePrincipal
) -> None:
    await reactions.remove_reaction(session, principal, message_id, emoji)
