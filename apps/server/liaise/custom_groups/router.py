from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.custom_groups import service
from liaise.custom_groups.models import CustomGroup
from liaise.custom_groups.schemas import CustomGroupCreate, CustomGroupResponse, CustomGroupUpdate
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["custom groups"])

GroupPrincipal = Annotated[Principal, Depends(create_principal_dependency(CustomGroup))]


@router.get("/workspaces/{id}/custom-groups")
async def list_custom_groups(
    query: Annotated[PageQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[CustomGroupResponse]:
    return await service.list_custom_groups(session, principal, query)


@router.post("/workspaces/{id}/custom-groups", status_code=201)
async def create_custom_group(
    workspace_id: PathId, body: CustomGroupCreate, session: RequestSession, create: IdempotentCreate
) -> CustomGroupResponse:
    if group := await create.replay(CustomGroup, body.id, service.get_custom_group):
        return group
    principal = await create.get_principal(Workspace, workspace_id)
    return await service.create_custom_group(session, principal, body)


@router.get("/custom-groups/{id}")
async def get_custom_group(
    group_id: PathId, session: RequestSession, principal: GroupPrincipal
) -> CustomGroupResponse:
    return await service.get_custom_group(session, principal, group_id)


@router.patch("/custom-groups/{id}")
async def update_custom_group(
    group_id: PathId,
    body: CustomGroupUpdate,
    session: RequestSession,
    principal: GroupPrincipal,
    is_new: IsNewUpdate,
) -> CustomGroupResponse:
    if is_new:
        await service.update_custom_group(session, principal, group_id, body)
    return await service.get_custom_group(session, principal, group_id)


@router.delete("/custom-groups/{id}", status_code=204)
async def delete_custom_group(
    group_id: PathId, session: RequestSession, principal: GroupPrincipal
) -> None:
    await service.delete_custom_group(session, principal, group_id)
