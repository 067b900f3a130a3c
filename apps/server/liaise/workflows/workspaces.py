from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_owner_role
from liaise.realtime.publisher import publish_access_loss
from liaise.workflows.confirmation import validate_confirmation_name
from liaise.workspaces.memberships import lock_workspace
from liaise.workspaces.models import Membership, Workspace


async def erase_workspace(session: AsyncSession, owner: Principal) -> None:
    """Foreign keys cascade to every row of the workspace. The caller holds its lock."""
    members = select_readable_members(owner).order_by(Membership.user_id)
    for membership in await session.scalars(members):
        await publish_access_loss(session, owner.workspace_id, membership.user_id)
    await session.execute(delete(Workspace).where(Workspace.id == owner.workspace_id))


async def delete_workspace(
    session: AsyncSession, principal: Principal, confirmation_name: str
) -> None:
    principal = await lock_workspace(session, principal)
    require_owner_role(principal, "delete the workspace")
    workspace = await session.get_one(Workspace, principal.workspace_id)
    validate_confirmation_name(confirmation_name, workspace.name)
    await erase_workspace(session, principal)
