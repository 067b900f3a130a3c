"""Locks and notifications that every change to a workspace's people shares.

Lock order: user, workspace, then the order of projects.locking.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, get_principal
from liaise.realtime.publisher import Audience, EntityChange, publish_change
from liaise.workspaces.models import Workspace


async def lock_workspace_row(session: AsyncSession, workspace_id: UUID) -> None:
    await session.execute(
        select(Workspace.id).where(Workspace.id == workspace_id).with_for_update(key_share=True)
    )


async def lock_workspace(session: AsyncSession, principal: Principal) -> Principal:
    """Serialize changes to memberships and invites. Return the principal as of the lock."""
    await lock_workspace_row(session, principal.workspace_id)
    return await get_principal(session, principal.user_id, Workspace, principal.workspace_id)


async def publish_member_change(session: AsyncSession, workspace_id: UUID, user_id: UUID) -> None:
    """Other guests are left out, because they may not know that `user_id` exists."""
    audience = Audience(staff_of_workspace_id=workspace_id, user_ids=[user_id])
    change = EntityChange(entity="member", id=user_id, workspace_id=workspace_id)
    await publish_change(session, audience, change)
