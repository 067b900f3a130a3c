from typing import Any
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, require_owner_role
from liaise.access.rows import get_row
from liaise.access.workspaces import select_readable_workspaces
from liaise.core.models import apply_changes
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.realtime.publisher import Audience, EntityChange, publish_change
from liaise.workspaces.models import Membership, Role, Workspace
from liaise.workspaces.schemas import WorkspaceCreate, WorkspaceResponse, WorkspaceUpdate


def select_workspace_responses(user_id: UUID) -> Select[*tuple[Any, ...]]:
    return select_readable_workspaces(user_id).with_only_columns(
        *Workspace.__table__.columns, Membership.role, Membership.access_revision
    )


async def publish_workspace_change(session: AsyncSession, workspace_id: UUID) -> None:
    change = EntityChange(entity="workspace", id=workspace_id, workspace_id=workspace_id)
    await publish_change(session, Audience(members_of_workspace_id=workspace_id), change)


async def list_workspaces(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[WorkspaceResponse]:
    statement = select_workspace_responses(user_id)
    rows, next_cursor = await fetch_page(session, statement, [Workspace.name, Workspace.id], query)
    items = [WorkspaceResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_workspace(
    session: AsyncSession, principal: Principal, workspace_id: UUID
) -> WorkspaceResponse:
    statement = select_workspace_responses(principal.user_id).where(Workspace.id == workspace_id)
    return WorkspaceResponse.from_row((await session.execute(statement)).one())


async def create_workspace(
    session: AsyncSession, user_id: UUID, body: WorkspaceCreate
) -> WorkspaceResponse:
    session.add(Workspace(id=body.id, name=body.name, owner_id=user_id))
    await session.flush()
    session.add(Membership(workspace_id=body.id, user_id=user_id, role=Role.OWNER))
    await publish_workspace_change(session, body.id)
    return await get_workspace(session, Principal(user_id, body.id, Role.OWNER), body.id)


async def update_workspace(
    session: AsyncSession, principal: Principal, body: WorkspaceUpdate
) -> None:
    require_owner_role(principal, "change the workspace")
    readable = select_readable_workspaces(principal.user_id)
    workspace = await get_row(session, readable, principal.workspace_id, lock=True)
    apply_changes(workspace, body.get_changes())
    await publish_workspace_change(session, workspace.id)
