"""Issues and revokes invites. Each write holds the workspace's lock; see `lock_workspace`."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.invites import can_invite, select_readable_invites
from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_permission
from liaise.access.rows import get_referenced_rows, get_row
from liaise.accounts.models import User
from liaise.accounts.tokens import create_link, generate_token, hash_token
from liaise.core.clock import get_current_time
from liaise.core.errors import InvalidFieldError
from liaise.core.settings import Settings
from liaise.invites.listing import get_invite
from liaise.invites.models import Invite, InviteProject, InviteStatus
from liaise.invites.schemas import InviteCreate, IssuedInviteResponse
from liaise.mail.messages import create_invite_mail
from liaise.mail.sender import Mail
from liaise.projects.models import Project
from liaise.projects.roster import get_joinable_projects
from liaise.realtime.publisher import publish_staff_change
from liaise.workspaces.memberships import lock_workspace
from liaise.workspaces.models import Role, Workspace

INVITE_LIFETIME = timedelta(days=14)
INVITE_PAGE_PATH = "/invite"


@dataclass(frozen=True)
class IssuedInvite:
    response: IssuedInviteResponse
    mail: Mail


async def publish_invite_change(session: AsyncSession, invite: Invite) -> None:
    await publish_staff_change(session, "invite", invite.id, invite.workspace_id)


def assign_token(invite: Invite, principal: Principal) -> str:
    """Give `invite` a new token and expiry, which invalidates its previous link."""
    token = generate_token()
    invite.token_hash = hash_token(token)
    invite.inviter_id = principal.user_id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    return token


async def create_issued_invite(
    session: AsyncSession, settings: Settings, principal: Principal, invite: Invite, token: str
) -> IssuedInvite:
    response = await get_invite(session, principal, invite.id)
    response.token = token
    response.link = create_link(settings, INVITE_PAGE_PATH, token)
    workspace = await session.get_one(Workspace, invite.workspace_id)
    mail = create_invite_mail(
        invite.email, response.inviter_name, workspace.name, response.link, INVITE_LIFETIME
    )
    return IssuedInvite(response, mail)


async def validate_partner(session: AsyncSession, principal: Principal, body: InviteCreate) -> None:
    if body.partner_id is None:
        return
    if body.role is not Role.GUEST:
        reason = f"an invite with role={body.role} takes no partner."
        raise InvalidFieldError("partner_id", "partner_for_member", reason)
    readable = select_readable_partners(principal)
    await get_referenced_rows(session, readable, [body.partner_id], "partner_id")


async def revoke_invites(
    session: AsyncSession, workspace_id: UUID, *conditions: ColumnElement[bool]
) -> list[Invite]:
    """Revoke and return the workspace's pending invites that match `conditions`."""
    invites = list(
        await session.scalars(
            update(Invite)
            .where(
                Invite.workspace_id == workspace_id,
                Invite.status == InviteStatus.PENDING,
                *conditions,
            )
            .values(status=InviteStatus.REVOKED)
            .returning(Invite)
        )
    )
    for invite in invites:
        await publish_invite_change(session, invite)
    return invites


def match_recipient(user_id: UUID) -> ColumnElement[bool]:
    return Invite.email == select(User.email).where(User.id == user_id).scalar_subquery()


async def withdraw_project_invite(session: AsyncSession, project: Project, user_id: UUID) -> None:
    """Drop `project` from the user's invites, which would otherwise put them back on its roster."""
    await session.execute(
        delete(InviteProject).where(
            InviteProject.project_id == project.id,
            InviteProject.invite_id.in_(select(Invite.id).where(match_recipient(user_id))),
        )
    )


async def create_invite(
    session: AsyncSession, settings: Settings, principal: Principal, body: InviteCreate
) -> IssuedInvite:
    principal = await lock_workspace(session, principal)
    require_permission(can_invite(principal, body.role), principal, f"invite a {body.role}")
    await validate_partner(session, principal, body)
    projects = await get_joinable_projects(session, principal, body.project_ids, body.role)
    for replaced in await revoke_invites(
        session, principal.workspace_id, Invite.email == body.email
    ):
        action = f"replace the pending invite of email={body.email}"
        require_permission(can_invite(principal, replaced.role), principal, action)

    invite = Invite(
        workspace_id=principal.workspace_id,
        **body.model_dump(by_alias=False, exclude={"project_ids"}),
    )
    token = assign_token(invite, principal)
    session.add(invite)
    await session.flush()
    session.add_all(InviteProject(invite_id=invite.id, project_id=row.id) for row in projects)
    await publish_invite_change(session, invite)
    return await create_issued_invite(session, settings, principal, invite, token)


async def lock_invite(session: AsyncSession, principal: Principal, invite_id: UUID) -> Invite:
    principal = await lock_workspace(session, principal)
    return await get_row(session, select_readable_invites(principal), invite_id, lock=True)


async def resend_invite(
    session: AsyncSession, settings: Settings, principal: Principal, invite_id: UUID
) -> IssuedInvite:
    invite = await lock_invite(session, principal, invite_id)
    token = assign_token(invite, principal)
    await publish_invite_change(session, invite)
    return await create_issued_invite(session, settings, principal, invite, token)


async def revoke_invite(session: AsyncSession, principal: Principal, invite_id: UUID) -> None:
    invite = await lock_invite(session, principal, invite_id)
    await revoke_invites(session, invite.workspace_id, Invite.id == invite.id)
