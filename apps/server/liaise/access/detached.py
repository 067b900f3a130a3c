"""The principal of a route that holds no connection while it receives or sends a stream."""

from typing import Annotated

from fastapi import Depends

from liaise.access.authentication import DetachedIdentity
from liaise.access.principal import Principal, get_principal
from liaise.core.database import AppSessionFactory
from liaise.core.schemas import PathId
from liaise.workspaces.models import Workspace


async def get_detached_principal(
    workspace_id: PathId, session_factory: AppSessionFactory, identity: DetachedIdentity
) -> Principal:
    async with session_factory() as session:
        return await get_principal(session, identity.user_id, Workspace, workspace_id)


DetachedWorkspacePrincipal = Annotated[Principal, Depends(get_detached_principal)]
