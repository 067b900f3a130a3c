from typing import Annotated

from fastapi import APIRouter, Query, Response

from liaise.access.channels import ChannelPrincipal
from liaise.access.principal import WorkspacePrincipal
from liaise.channels import guests, listing, read_state, service
from liaise.channels.models import Channel, ChannelKind
from liaise.channels.schemas import (
    ChannelAccessPreview,
    ChannelCreate,
    ChannelDetailResponse,
    ChannelResponse,
    ChannelUpdate,
    ReadState,
    ReadStateUpdate,
    UnreadSummary,
)
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId, PathUserId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.people.schemas import MemberQuery, MemberResponse
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["channels"])


@router.get("/workspaces/{id}/channels")
async def list_channels(
    query: Annotated[PageQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[ChannelResponse]:
    """List the caller's channels by last activity."""
    return await listing.list_channels(session, principal, query)


@router.get("/workspaces/{id}/unread-summary")
async def get_unread_summary(
    session: RequestSession, principal: WorkspacePrincipal
) -> UnreadSummary:
    return await read_state.get_unread_summary(session, principal)


@router.post("/workspaces/{id}/channels", status_code=201)
async def create_channel(
    workspace_id: PathId,
    body: ChannelCreate,
    session: RequestSession,
    create: IdempotentCreate,
    response: Response,
) -> ChannelDetailResponse:
    """If the pair already has a private channel, answer 200 with it, under its own id."""
    if body.kind is ChannelKind.PRIVATE:
        principal = await create.get_principal(Workspace, workspace_id)
        channel_id, is_created = await service.open_private_channel(session, principal, body)
        response.status_code = 201 if is_created else 200
        return await listing.get_channel(session, principal, channel_id)
    if channel := await create.replay(Channel, body.id, listing.get_channel):
        return channel
    principal = await create.get_principal(Workspace, workspace_id)
    await service.create_group_channel(session, principal, body)
    return await listing.get_channel(session, principal, body.id)


@router.get("/channels/{id}")
async def get_channel(
    channel_id: PathId, session: RequestSession, principal: ChannelPrincipal
) -> ChannelDetailResponse:
    return await listing.get_channel(session, principal, channel_id)


@router.patch("/channels/{id}")
async def update_channel(
    channel_id: PathId,
    body: ChannelUpdate,
    session: RequestSession,
    principal: ChannelPrincipal,
    is_new: IsNewUpdate,
) -> ChannelDetailResponse:
    if is_new:
        await service.update_channel(session, principal, channel_id, body)
    return await listing.get_channel(session, principal, channel_id)


@router.delete("/channels/{id}", status_code=204)
async def delete_channel(
    channel_id: PathId, session: RequestSession, principal: ChannelPrincipal
) -> None:
    await service.delete_channel(session, principal, channel_id)


@router.put("/channels/{id}/read")
async def update_read_state(
    channel_id: PathId, body: ReadStateUpdate, session: RequestSession, principal: ChannelPrincipal
) -> ReadState:
    return await read_state.update_read_state(session, principal, channel_id, body.message_id)


@router.get("/channels/{id}/members")
async def list_channel_members(
    channel_id: PathId,
    query: Annotated[MemberQuery, Query()],
    session: RequestSession,
    principal: ChannelPrincipal,
) -> Page[MemberResponse]:
    return await service.list_channel_members(session, principal, channel_id, query)


@router.get("/channels/{id}/members/{userId}/preview")
async def get_channel_access_preview(
    channel_id: PathId, user_id: PathUserId, session: RequestSession, principal: ChannelPrincipal
) -> ChannelAccessPreview:
    return await guests.get_access_preview(session, principal, channel_id, user_id)


@router.put("/channels/{id}/members/{userId}", status_code=204)
async def add_channel_member(
    channel_id: PathId, user_id: PathUserId, session: RequestSession, principal: ChannelPrincipal
) -> None:
    """Add a person to a group. A project's channel follows `/projects/{id}/members`."""
    await service.add_channel_member(session, principal, channel_id, user_id)


@router.delete("/channels/{id}/members/{userId}", status_code=204)
async def remove_channel_member(
    channel_id: PathId, user_id: PathUserId, session: RequestSession, principal: ChannelPrincipal
) -> None:
    """Remove a person from a group. The caller's own id leaves it."""
    await service.remove_channel_member(session, principal, channel_id, user_id)
