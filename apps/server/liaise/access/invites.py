"""Staff manage invites. A recipient reads one through its token or a confirmed address."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, literal, or_, select
from sqlalchemy.orm import aliased

from liaise.access.principal import Principal
from liaise.accounts.models import User
from liaise.accounts.tokens import hash_token
from liaise.core.clock import get_current_time
from liaise.invites.models import Invite, InviteStatus
from liaise.workspaces.models import Role

Recipient = aliased(User)


def can_invite(principal: Principal, role: Role) -> bool:
    return principal.is_owner or (principal.is_staff and role is Role.GUEST)


def select_readable_invites(principal: Principal) -> Select[Invite]:
    """The pending invites, expired ones included, that the principal could have issued."""
    return select(Invite).where(
        Invite.workspace_id == principal.workspace_id,
        Invite.status == InviteStatus.PENDING,
        literal(principal.is_staff),
        or_(literal(principal.is_owner), Invite.role == Role.GUEST),
    )


def match_usable_invite() -> ColumnElement[bool]:
    return and_(Invite.status == InviteStatus.PENDING, Invite.expires_at > get_current_time())


def match_invite_token(token: str) -> ColumnElement[bool]:
    return Invite.token_hash == hash_token(token)


def select_received_invites(user_id: UUID, token: str | None = None) -> Select[Invite]:
    """Typing an address proves nothing, so an unconfirmed user reads only the invite of `token`."""
    confirmed_email = select(Recipient.email).where(
        Recipient.id == user_id, Recipient.is_email_confirmed
    )
    is_addressed = Invite.email == confirmed_email.scalar_subquery()
    return select(Invite).where(
        or_(is_addressed, match_invite_token(token)) if token else is_addressed
    )
