from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.principal import WorkspacePrincipal
from liaise.core.database import RequestSession
from liaise.core.pagination import Page
from liaise.people import service
from liaise.people.schemas import MemberQuery, MemberResponse

router = APIRouter(tags=["people"])


@router.get("/workspaces/{id}/members")
async def list_members(
    query: Annotated[MemberQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[MemberResponse]:
    return await service.list_members(session, principal, query)
