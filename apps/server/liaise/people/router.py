from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from liaise.access.principal import WorkspacePrincipal
from liaise.core.database import RequestSession
from liaise.core.pagination import Page
from liaise.core.schemas import PathUserId
from liaise.idempotency.service import IsNewUpdate
from liaise.people import service
from liaise.people.schemas import MemberQuery, MemberResponse, MemberUpdate
from liaise.workflows import members as workflows

router = APIRouter(tags=["people"])


@router.get("/workspaces/{id}/members")
async def list_members(
    query: Annotated[MemberQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[MemberResponse]:
    return await service.list_members(session, principal, query)


@router.get("/workspaces/{id}/members/{userId}")
async def get_member(
    user_id: PathUserId, session: RequestSession, principal: WorkspacePrincipal
) -> MemberResponse:
    return await service.get_member(session, principal, user_id)


@router.patch("/workspaces/{id}/members/{userId}")
async def update_member(
    user_id: PathUserId,
    body: MemberUpdate,
    session: RequestSession,
    principal: WorkspacePrincipal,
    is_new: IsNewUpdate,
) -> MemberResponse:
    if is_new:
        await workflows.change_role(session, principal, user_id, body)
    return await service.get_member(session, principal, user_id)


@router.delete("/workspaces/{id}/members/{userId}", status_code=204)
async def remove_member(
    user_id: PathUserId,
    session: RequestSession,
    principal: WorkspacePrincipal,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> None:
    """Remove a person, as the owner; or leave, by naming oneself.

    `successorId`, who is staff, takes over the person's partners and open tasks.
    """
    await workflows.remove_member(session, principal, user_id, successor_id)
