"""Checks and changes passwords. No database connection is held while hashing."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import Identity, InvalidTokenError
from liaise.accounts.auth_sessions import create_auth_session, revoke_auth_sessions
from liaise.accounts.limits import create_client_password_limit, list_password_limits
from liaise.accounts.models import AuthSession, PasswordReset, User
from liaise.accounts.passwords import hash_password, verify_password
from liaise.accounts.schemas import AuthResponse, PasswordChange, SignInRequest
from liaise.core.database import SessionFactory
from liaise.core.errors import ForbiddenError, UnauthorizedError
from liaise.core.settings import Settings
from liaise.rate_limits.service import check_rate_limits, clear_rate_limit, count_attempt


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email and password match no account.")


async def find_user_by_credentials(
    session_factory: SessionFactory, email: str, password: str, client_address: str
) -> User | None:
    """Return the user that `email` and `password` identify. Only failures count as attempts."""
    limits = list_password_limits(email, client_address)
    async with session_factory() as session:
        await check_rate_limits(session, limits)
        user = await session.scalar(select(User).where(User.email == email))
    is_match = await verify_password(password, user.password_hash if user else None)
    async with session_factory.begin() as session:
        if not is_match:
            await count_attempt(session, limits)
            return None
        # Concurrent guesses all pass the first check; the second one withholds their result.
        await check_rate_limits(session, limits)
        await clear_rate_limit(session, create_client_password_limit(email, client_address))
    return user


async def verify_own_password(
    session_factory: SessionFactory,
    user_id: UUID,
    password: str,
    client_address: str,
    field_name: str,
) -> User:
    """Answer 403 for a wrong password, because 401 tells the app that its token is revoked."""
    async with session_factory() as session:
        email = await session.scalar(select(User.email).where(User.id == user_id))
    if email is None:
        raise InvalidTokenError
    user = await find_user_by_credentials(session_factory, email, password, client_address)
    if user is None:
        message = f"{field_name} is not the password of this account."
        raise ForbiddenError("wrong_password", message, {field_name: "wrong_password"})
    return user


async def lock_verified_user(session: AsyncSession, verified_user: User) -> User:
    """Lock the user's row, provided that the password has not changed since it was verified."""
    user = await session.scalar(
        select(User)
        .where(User.id == verified_user.id, User.password_hash == verified_user.password_hash)
        .with_for_update(key_share=True)
    )
    if user is None:
        raise InvalidCredentialsError
    return user


async def sign_in(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    body: SignInRequest,
    client_address: str,
) -> AuthResponse:
    user = await find_user_by_credentials(
        session_factory, body.email, body.password, client_address
    )
    if user is None:
        raise InvalidCredentialsError
    user = await lock_verified_user(session, user)
    return await create_auth_session(session, settings, user, body.device_name)


async def change_password(
    session: AsyncSession,
    session_factory: SessionFactory,
    identity: Identity,
    body: PasswordChange,
    client_address: str,
) -> None:
    user = await verify_own_password(
        session_factory, identity.user_id, body.current_password, client_address, "currentPassword"
    )
    password_hash = await hash_password(body.new_password)
    user = await lock_verified_user(session, user)
    user.password_hash = password_hash
    await session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await revoke_auth_sessions(session, user.id, AuthSession.id != identity.auth_session_id)
