from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from liaise.access.channels import ChannelPrincipal
from liaise.access.events import select_readable_events
from liaise.access.principal import Principal, create_principal_dependency
from liaise.access.rows import get_row
from liaise.calls import listing, service
from liaise.calls.models import Call
from liaise.calls.schemas import CallCreate, CallListItem, CallResponse
from liaise.channels.locking import get_readable_channel
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.events.models import Event

router = APIRouter(tags=["calls"])

CallPrincipal = Annotated[Principal, Depends(create_principal_dependency(Call))]
EventPrincipal = Annotated[Principal, Depends(create_principal_dependency(Event))]
CallPageQuery = Annotated[PageQuery, Query()]


@router.post("/channels/{id}/calls", status_code=201)
async def start_channel_call(
    channel_id: PathId,
    body: CallCreate,
    response: Response,
    session: RequestSession,
    principal: ChannelPrincipal,
) -> CallResponse:
    """Start a call, or answer 200 with the active one. The frame `call.join` joins it."""
    call_id, is_new = await service.start_channel_call(session, principal, channel_id, body.mode)
    response.status_code = 201 if is_new else 200
    return await listing.get_call(session, principal, call_id)


@router.post("/events/{id}/calls", status_code=201)
async def start_event_call(
    event_id: PathId,
    body: CallCreate,
    response: Response,
    session: RequestSession,
    principal: EventPrincipal,
) -> CallResponse:
    """As for a channel. An event without `callRoom` answers 409 `event_has_no_call`."""
    call_id, is_new = await service.start_event_call(session, principal, event_id, body.mode)
    response.status_code = 201 if is_new else 200
    return await listing.get_call(session, principal, call_id)


@router.get("/channels/{id}/calls")
async def list_channel_calls(
    channel_id: PathId, query: CallPageQuery, session: RequestSession, principal: ChannelPrincipal
) -> Page[CallListItem]:
    """List newest first."""
    await get_readable_channel(session, principal, channel_id)
    return await listing.list_calls(session, principal, Call.channel_id == channel_id, query)


@router.get("/events/{id}/calls")
async def list_event_calls(
    event_id: PathId, query: CallPageQuery, session: RequestSession, principal: EventPrincipal
) -> Page[CallListItem]:
    """List newest first."""
    await get_row(session, select_readable_events(principal), event_id)
    return await listing.list_calls(session, principal, Call.event_id == event_id, query)


@router.get("/calls/{id}")
async def get_call(
    call_id: PathId, session: RequestSession, principal: CallPrincipal
) -> CallResponse:
    return await listing.get_call(session, principal, call_id)
