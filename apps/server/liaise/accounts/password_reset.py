from datetime import timedelta

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.auth_sessions import revoke_auth_sessions
from liaise.accounts.limits import (
    create_account_password_limit,
    create_client_password_limit,
    list_reset_failure_limits,
    list_reset_request_limits,
)
from liaise.accounts.models import PasswordReset, User
from liaise.accounts.passwords import hash_password
from liaise.accounts.tokens import create_link, generate_token, hash_token
from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.core.errors import ForbiddenError
from liaise.core.settings import Settings
from liaise.mail.messages import create_reset_mail
from liaise.mail.sender import Mail
from liaise.rate_limits.service import check_rate_limits, clear_rate_limit, count_attempt

RESET_PAGE_PATH = "/reset-password"
MAILED_LINK_LIFETIME = timedelta(hours=1)
OPERATOR_LINK_LIFETIME = timedelta(hours=24)


class InvalidResetTokenError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("invalid_reset_token", "token is unknown, used, replaced or expired.")


def select_valid_reset(token: str) -> Select[PasswordReset]:
    return select(PasswordReset).where(
        PasswordReset.secret_hash == hash_token(token),
        PasswordReset.expires_at > get_current_time(),
    )


async def issue_reset_link(
    session: AsyncSession, settings: Settings, email: str, is_mailed: bool
) -> str | None:
    """Replace the account's reset link. Return None if `email` has no account."""
    user_id = await session.scalar(
        select(User.id).where(User.email == email).with_for_update(key_share=True)
    )
    if user_id is None:
        return None
    token = generate_token()
    lifetime = MAILED_LINK_LIFETIME if is_mailed else OPERATOR_LINK_LIFETIME
    await session.merge(
        PasswordReset(
            user_id=user_id,
            secret_hash=hash_token(token),
            expires_at=get_current_time() + lifetime,
            is_mailed=is_mailed,
        )
    )
    return create_link(settings, RESET_PAGE_PATH, token)


async def request_password_reset(
    session: AsyncSession, settings: Settings, email: str, client_address: str
) -> Mail | None:
    await count_attempt(session, list_reset_request_limits(email, client_address))
    link = await issue_reset_link(session, settings, email, is_mailed=True)
    return create_reset_mail(email, link, MAILED_LINK_LIFETIME) if link else None


async def verify_reset_token(
    session_factory: SessionFactory, token: str, client_address: str
) -> PasswordReset:
    limits = list_reset_failure_limits(client_address)
    async with session_factory.begin() as session:
        await check_rate_limits(session, limits)
        if reset := await session.scalar(select_valid_reset(token)):
            return reset
        await count_attempt(session, limits)
    raise InvalidResetTokenError


async def reset_password(
    session_factory: SessionFactory, token: str, password: str, client_address: str
) -> None:
    user_id = (await verify_reset_token(session_factory, token, client_address)).user_id
    password_hash = await hash_password(password)
    async with session_factory.begin() as session:
        user = await session.get_one(User, user_id, with_for_update={"key_share": True})
        # A concurrent request can have used the token while the hash was computed.
        reset = await session.scalar(select_valid_reset(token))
        if reset is None or user.email is None:
            raise InvalidResetTokenError
        await session.delete(reset)
        user.password_hash = password_hash
        user.is_email_confirmed |= reset.is_mailed
        await revoke_auth_sessions(session, user.id)
        await clear_rate_limit(session, create_client_password_limit(user.email, client_address))
        await clear_rate_limit(session, create_account_password_limit(user.email))
