from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.principal import WorkspacePrincipal
from liaise.core.database import RequestSession
from liaise.core.schemas import PathId
from liaise.messages.router import MessagePrincipal
from liaise.search import message_context, service
from liaise.search.schemas import MessageContext, SearchPage, SearchQuery

router = APIRouter(tags=["search"])


@router.get("/workspaces/{id}/search")
async def search_workspace(
    query: Annotated[SearchQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> SearchPage:
    """List by type. Partners, contacts and projects sort by name, and the rest newest first."""
    return await service.search_workspace(session, principal, query)


@router.get("/messages/{id}/context")
async def get_message_context(
    message_id: PathId, session: RequestSession, principal: MessagePrincipal
) -> MessageContext:
    """Get the page of the channel's history that has this message in its middle."""
    return await message_context.get_message_context(session, principal, message_id)
