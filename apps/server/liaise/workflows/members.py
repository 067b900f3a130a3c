"""The owner's changes to roles and members, and leaving."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, require_owner_role
from liaise.core.errors import ConflictError, InvalidFieldError
from liaise.invites.models import Invite
from liaise.invites.service import revoke_invites
from liaise.people.schemas import MemberUpdate
from liaise.people.service import get_membership, get_referenced_members
from liaise.projects.roster import get_joinable_projects, insert_project_member
from liaise.realtime.publisher import publish_access_loss
from liaise.workflows.handover import transfer_responsibilities
from liaise.workflows.member_removal import end_membership, lock_joined_projects, unlink_contacts
from liaise.workspaces.memberships import lock_workspace, publish_member_change
from liaise.workspaces.models import Membership, MembershipStatus, Role, Workspace
from liaise.workspaces.service import publish_workspace_change


def reject_owner(membership: Membership) -> None:
    if membership.role is Role.OWNER:
        message = f"userId={membership.user_id} owns the workspace; transfer the ownership first."
        raise ConflictError("ownership_transfer_required", message)


async def set_role(session: AsyncSession, membership: Membership, role: Role) -> None:
    membership.role = role
    await session.flush()
    # Cached rows hold the fields and permission flags of the previous role.
    await publish_access_loss(session, membership.workspace_id, membership.user_id)
    await publish_member_change(session, membership.workspace_id, membership.user_id)


async def promote_guest(session: AsyncSession, membership: Membership) -> None:
    await set_role(session, membership, Role.MEMBER)
    await unlink_contacts(session, membership)


async def demote_member(
    session: AsyncSession, principal: Principal, membership: Membership, project_ids: list[UUID]
) -> None:
    await lock_joined_projects(session, membership, project_ids)
    projects = await get_joinable_projects(session, principal, project_ids, Role.GUEST)
    await end_membership(session, membership)
    membership.status = MembershipStatus.ACTIVE
    await set_role(session, membership, Role.GUEST)
    for project in projects:
        await insert_project_member(session, project, membership.user_id)


async def change_role(
    session: AsyncSession, principal: Principal, user_id: UUID, body: MemberUpdate
) -> None:
    principal = await lock_workspace(session, principal)
    membership = await get_membership(session, principal, user_id)
    require_owner_role(principal, "change a role")
    reject_owner(membership)
    if membership.role is Role.MEMBER and body.role is Role.GUEST:
        await demote_member(session, principal, membership, body.project_ids)
    elif body.project_ids:
        reason = f"applies only to a member who becomes a guest; userId={user_id} does not."
        raise InvalidFieldError("project_ids", "not_applicable", reason)
    elif membership.role is not body.role:
        await promote_guest(session, membership)


async def remove_member(
    session: AsyncSession, principal: Principal, user_id: UUID, successor_id: UUID | None = None
) -> None:
    principal = await lock_workspace(session, principal)
    membership = await get_membership(session, principal, user_id)
    if user_id != principal.user_id:
        require_owner_role(principal, "remove another person")
    reject_owner(membership)
    if successor_id is not None:
        await transfer_responsibilities(session, principal, membership, successor_id)
    await end_membership(session, membership)


async def transfer_ownership(session: AsyncSession, principal: Principal, user_id: UUID) -> None:
    principal = await lock_workspace(session, principal)
    require_owner_role(principal, "transfer the ownership")
    [successor] = await get_referenced_members(session, principal, [user_id], "user_id")
    if successor.role is not Role.MEMBER:
        reason = f"userId={user_id} has role={successor.role}; expected role=member."
        raise InvalidFieldError("user_id", "not_member", reason)
    workspace = await session.get_one(Workspace, principal.workspace_id)
    workspace.owner_id = user_id
    # A unique index allows one owner at a time, so the previous owner changes first.
    previous_owner = await get_membership(session, principal, principal.user_id)
    await set_role(session, previous_owner, Role.MEMBER)
    await set_role(session, successor, Role.OWNER)
    await revoke_invites(session, workspace.id, Invite.role == Role.MEMBER)
    await publish_workspace_change(session, workspace.id)
