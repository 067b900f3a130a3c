from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_readable_members
from liaise.access.principal import Principal
from liaise.access.workspaces import select_readable_workspaces
from liaise.accounts.auth_sessions import create_auth_session
from liaise.accounts.credentials import lock_verified_user
from liaise.accounts.models import User
from liaise.accounts.passwords import hash_password
from liaise.accounts.schemas import AuthResponse, SignUpRequest
from liaise.accounts.service import anonymize_user, insert_user
from liaise.avatars.models import Avatar
from liaise.core.database import SessionFactory
from liaise.core.errors import ConflictError, ForbiddenError
from liaise.core.settings import Settings, SignupMode
from liaise.invites.models import Invite, InviteStatus
from liaise.invites.recipients import get_usable_invite, require_recipient
from liaise.notifications.models import DisabledNotificationKind
from liaise.workflows.member_removal import end_membership
from liaise.workflows.workspaces import erase_workspace
from liaise.workspaces.models import Membership, MembershipStatus, Role, Workspace


async def require_invite(session_factory: SessionFactory, body: SignUpRequest) -> None:
    if body.invite_token is None:
        raise ForbiddenError("invite_required", "SIGNUP_MODE=invite_only requires inviteToken.")
    async with session_factory() as session:
        require_recipient(await get_usable_invite(session, body.invite_token), body.email)


async def sign_up(
    session: AsyncSession, session_factory: SessionFactory, settings: Settings, body: SignUpRequest
) -> AuthResponse:
    if settings.signup_mode is SignupMode.INVITE_ONLY:
        await require_invite(session_factory, body)
    # The session acquires its connection at the first statement, after the hash is computed.
    password_hash = await hash_password(body.password)
    user = await insert_user(session, body.email, body.display_name, password_hash)
    return await create_auth_session(session, settings, user, body.device_name)


async def lock_memberships(session: AsyncSession, user_id: UUID) -> list[Membership]:
    """Lock the user's workspaces, and return the memberships as of those locks."""
    workspaces = select_readable_workspaces(user_id).order_by(Workspace.id)
    await session.execute(workspaces.with_for_update(of=Workspace, key_share=True))
    memberships = select(Membership).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE
    )
    return list(await session.scalars(memberships))


async def erase_unshared_workspace(session: AsyncSession, owner: Principal) -> None:
    other_people = select_readable_members(owner).where(Membership.user_id != owner.user_id)
    if await session.scalar(select(other_people.exists())):
        message = f"Workspace with id={owner.workspace_id} has other people; transfer or delete it."
        raise ConflictError("owns_shared_workspace", message)
    await erase_workspace(session, owner)


async def delete_account(session: AsyncSession, verified_user: User) -> None:
    """Memberships remain with status=removed, because messages name their authors by them."""
    user = await lock_verified_user(session, verified_user)
    for membership in await lock_memberships(session, user.id):
        if membership.role is Role.OWNER:
            owner = Principal(user.id, membership.workspace_id, Role.OWNER)
            await erase_unshared_workspace(session, owner)
        else:
            await end_membership(session, membership)
    # A pending invite belongs to whoever reads the mailbox, who may not be this user.
    await session.execute(
        delete(Invite).where(Invite.email == user.email, Invite.status != InviteStatus.PENDING)
    )
    for model in (Avatar, DisabledNotificationKind):
        await session.execute(delete(model).where(model.user_id == user.id))
    await anonymize_user(session, user)
