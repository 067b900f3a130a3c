from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.authentication import CurrentIdentity
from liaise.access.principal import WorkspacePrincipal
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.workflows import members as member_workflows
from liaise.workflows import workspaces as workspace_workflows
from liaise.workspaces import service
from liaise.workspaces.models import Workspace
from liaise.workspaces.schemas import (
    OwnershipTransfer,
    WorkspaceCreate,
    WorkspaceDelete,
    WorkspaceResponse,
    WorkspaceUpdate,
)

router = APIRouter(tags=["workspaces"])


@router.get("/workspaces")
async def list_workspaces(
    query: Annotated[PageQuery, Query()], session: RequestSession, identity: CurrentIdentity
) -> Page[WorkspaceResponse]:
    return await service.list_workspaces(session, identity.user_id, query)


@router.post("/workspaces", status_code=201)
async def create_workspace(
    body: WorkspaceCreate, session: RequestSession, create: IdempotentCreate
) -> WorkspaceResponse:
    if workspace := await create.replay(Workspace, body.id, service.get_workspace):
        return workspace
    return await service.create_workspace(session, create.user_id, body)


@router.get("/workspaces/{id}")
async def get_workspace(
    session: RequestSession, principal: WorkspacePrincipal
) -> WorkspaceResponse:
    return await service.get_workspace(session, principal, principal.workspace_id)


@router.patch("/workspaces/{id}")
async def update_workspace(
    body: WorkspaceUpdate,
    session: RequestSession,
    principal: WorkspacePrincipal,
    is_new: IsNewUpdate,
) -> WorkspaceResponse:
    if is_new:
        await service.update_workspace(session, principal, body)
    return await service.get_workspace(session, principal, principal.workspace_id)


@router.delete("/workspaces/{id}", status_code=204)
async def delete_workspace(
    body: WorkspaceDelete, session: RequestSession, principal: WorkspacePrincipal
) -> None:
    await workspace_workflows.delete_workspace(session, principal, body.confirmation_name)


@router.post("/workspaces/{id}/ownership-transfer")
async def transfer_ownership(
    body: OwnershipTransfer, session: RequestSession, principal: WorkspacePrincipal
) -> WorkspaceResponse:
    await member_workflows.transfer_ownership(session, principal, body.user_id)
    return await service.get_workspace(session, principal, principal.workspace_id)
