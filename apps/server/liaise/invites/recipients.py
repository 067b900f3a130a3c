"""An invite from its recipient's side."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.invites import match_invite_token, match_usable_invite, select_received_invites
from liaise.access.rows import get_row
from liaise.accounts.schemas import AccountResponse
from liaise.core.clock import get_current_time
from liaise.core.errors import ApiError, ForbiddenError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.invites.listing import INVITER_NAME_COLUMN
from liaise.invites.models import Invite, InviteStatus
from liaise.invites.schemas import ReceivedInviteResponse
from liaise.invites.service import publish_invite_change
from liaise.workspaces.memberships import lock_workspace_row
from liaise.workspaces.models import Workspace

STATUS_ERROR_CODES = {
    InviteStatus.ACCEPTED: "invite_used",
    InviteStatus.DECLINED: "invite_declined",
    InviteStatus.REVOKED: "invite_revoked",
}
WORKSPACE_NAME_COLUMN = (
    select(Workspace.name).where(Workspace.id == Invite.workspace_id).label("workspace_name")
)


class UnknownInviteTokenError(ApiError):
    status_code = 404

    def __init__(self) -> None:
        super().__init__("invite_not_found", "token matches no invite, or has been replaced.")


def require_usable_invite(invite: Invite) -> None:
    if code := STATUS_ERROR_CODES.get(invite.status):
        raise ForbiddenError(code, f"Invite with id={invite.id} has status={invite.status}.")
    if invite.expires_at <= get_current_time():
        message = f"Invite with id={invite.id} expired at {invite.expires_at.isoformat()}."
        raise ForbiddenError("invite_expired", message)


def require_recipient(invite: Invite, email: str) -> None:
    if invite.email != email:
        message = f"Invite with id={invite.id} is not addressed to email={email}."
        raise ForbiddenError("invite_email_mismatch", message)


def select_received_columns(invites: Select[Invite]) -> Select[*tuple[Any, ...]]:
    return invites.with_only_columns(
        *Invite.__table__.columns, WORKSPACE_NAME_COLUMN, INVITER_NAME_COLUMN
    )


async def list_received_invites(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[ReceivedInviteResponse]:
    invites = select_received_invites(user_id).where(match_usable_invite())
    sort_key = [Invite.created_at, Invite.id]
    rows, next_cursor = await fetch_page(session, select_received_columns(invites), sort_key, query)
    items = [ReceivedInviteResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_usable_invite(session: AsyncSession, token: str) -> Invite:
    invite = await session.scalar(select(Invite).where(match_invite_token(token)))
    if invite is None:
        raise UnknownInviteTokenError
    require_usable_invite(invite)
    return invite


async def look_up_invite(session: AsyncSession, token: str) -> ReceivedInviteResponse:
    invite = await get_usable_invite(session, token)
    statement = select_received_columns(select(Invite).where(Invite.id == invite.id))
    return ReceivedInviteResponse.from_row((await session.execute(statement)).one())


async def close_invite(
    session: AsyncSession,
    account: AccountResponse,
    invite_id: UUID,
    token: str | None,
    status: InviteStatus,
) -> Invite:
    """Record the recipient's answer, and leave the invite's workspace locked."""
    received = select_received_invites(account.id, token)
    invite = await get_row(session, received, invite_id)
    await lock_workspace_row(session, invite.workspace_id)
    invite = await get_row(session, received, invite_id, lock=True)
    require_recipient(invite, account.email)
    require_usable_invite(invite)
    invite.status = status
    await publish_invite_change(session, invite)
    return invite
