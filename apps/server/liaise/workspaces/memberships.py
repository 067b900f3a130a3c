"""Locks and notifications that every change to a workspace's people shares.

Lock order: user, workspace, then the order of projects.locking.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_peer_ids
from liaise.access.principal import Principal, get_principal
from liaise.access.workspaces import select_readable_workspaces
from liaise.realtime.publisher import Audience, EntityChange, publish_change
from liaise.workspaces.models import Membership, Role, Workspace


async def lock_workspace_row(session: AsyncSession, workspace_id: UUID) -> None:
    await session.execute(
        select(Workspace.id).where(Workspace.id == workspace_id).with_for_update(key_share=True)
    )


async def lock_workspace(session: AsyncSession, principal: Principal) -> Principal:
    """Serialize changes to memberships and invites. Return the principal as of the lock."""
    await lock_workspace_row(session, principal.workspace_id)
    return await get_principal(session, principal.user_id, Workspace, principal.workspace_id)


async def publish_member_change(session: AsyncSession, workspace_id: UUID, user_id: UUID) -> None:
    """Notify the person, staff, and the guests who may know the person."""
    guest_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.workspace_id == workspace_id,
            Membership.role == Role.GUEST,
            Membership.user_id.in_(select_peer_ids(workspace_id, user_id)),
        )
    )
    audience = Audience(staff_of_workspace_id=workspace_id, user_ids=[user_id, *guest_ids])
    change = EntityChange(entity="member", id=user_id, workspace_id=workspace_id)
    await publish_change(session, audience, change)


async def publish_profile_change(session: AsyncSession, user_id: UUID) -> None:
    for workspace in await session.scalars(select_readable_workspaces(user_id)):
        await publish_member_change(session, workspace.id, user_id)
