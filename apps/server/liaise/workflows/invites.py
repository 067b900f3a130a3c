from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.invites import can_invite
from liaise.access.principal import Principal
from liaise.accounts.schemas import AccountResponse
from liaise.accounts.service import get_account
from liaise.core.errors import ForbiddenError
from liaise.invites.models import Invite, InviteProject, InviteStatus
from liaise.invites.recipients import close_invite
from liaise.partners.guest_links import link_guest_contacts
from liaise.partners.models import PartnerContact
from liaise.projects.models import Project, ProjectType
from liaise.projects.roster import insert_project_member
from liaise.workflows.members import promote_guest
from liaise.workspaces.memberships import publish_member_change
from liaise.workspaces.models import Membership, MembershipStatus, Role
from liaise.workspaces.schemas import WorkspaceResponse
from liaise.workspaces.service import get_workspace


async def find_membership(
    session: AsyncSession, invite: Invite, user_id: UUID
) -> Membership | None:
    return await session.scalar(
        select(Membership).where(
            Membership.workspace_id == invite.workspace_id, Membership.user_id == user_id
        )
    )


async def require_inviter_permission(session: AsyncSession, invite: Invite) -> None:
    inviter = await find_membership(session, invite, invite.inviter_id)
    if (
        inviter is None
        or inviter.status is not MembershipStatus.ACTIVE
        or not can_invite(
            Principal(inviter.user_id, inviter.workspace_id, inviter.role), invite.role
        )
    ):
        message = f"The inviter of invite id={invite.id} may no longer invite a {invite.role}."
        raise ForbiddenError("invite_revoked", message)


async def lock_invite_projects(session: AsyncSession, invite: Invite) -> list[Project]:
    """Leave out the projects that have been archived or, for a guest, made internal since."""
    project_ids = select(InviteProject.project_id).where(InviteProject.invite_id == invite.id)
    statement = select(Project).where(Project.id.in_(project_ids), ~Project.archived)
    if invite.role is Role.GUEST:
        statement = statement.where(Project.type == ProjectType.EXTERNAL)
    statement = statement.order_by(Project.id).with_for_update(key_share=True)
    return list(await session.scalars(statement))


async def grant_membership(session: AsyncSession, invite: Invite, user_id: UUID) -> Membership:
    """An active membership keeps its role unless the invite raises it."""
    membership = await find_membership(session, invite, user_id)
    if membership is None:
        membership = Membership(workspace_id=invite.workspace_id, user_id=user_id, role=invite.role)
        session.add(membership)
    elif membership.status is MembershipStatus.REMOVED:
        membership.status, membership.role = MembershipStatus.ACTIVE, invite.role
    elif membership.role is Role.GUEST and invite.role is Role.MEMBER:
        await promote_guest(session, membership)
    await session.flush()
    await publish_member_change(session, invite.workspace_id, user_id)
    return membership


async def link_contacts(session: AsyncSession, invite: Invite, account: AccountResponse) -> None:
    """Link the contacts that have the address, adding one to the invite's partner if needed."""
    if invite.partner_id is not None:
        await session.execute(
            insert(PartnerContact)
            .values(
                workspace_id=invite.workspace_id,
                partner_id=invite.partner_id,
                name=account.display_name,
                email=invite.email,
            )
            .on_conflict_do_nothing()
        )
    await link_guest_contacts(session, invite.workspace_id, invite.email)


async def accept_invite(
    session: AsyncSession, user_id: UUID, invite_id: UUID, token: str | None
) -> WorkspaceResponse:
    account = await get_account(session, user_id, lock=True)
    invite = await close_invite(session, account, invite_id, token, InviteStatus.ACCEPTED)
    await require_inviter_permission(session, invite)
    projects = await lock_invite_projects(session, invite)
    membership = await grant_membership(session, invite, user_id)
    if membership.role is Role.GUEST:
        await link_contacts(session, invite, account)
    for project in projects:
        await insert_project_member(session, project, user_id)
    principal = Principal(user_id, invite.workspace_id, membership.role)
    return await get_workspace(session, principal, invite.workspace_id)
