from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import encode_token
from liaise.accounts.models import AuthSession, User
from liaise.accounts.passwords import hash_password, verify_password
from liaise.accounts.schemas import (
    AccountResponse,
    AccountUpdate,
    AuthResponse,
    SignInRequest,
    SignUpRequest,
)
from liaise.core.database import SessionFactory
from liaise.core.errors import ConflictError, UnauthorizedError
from liaise.core.models import apply_changes
from liaise.core.settings import Settings
from liaise.realtime.publisher import publish_auth_session_revocation


async def create_auth_session(
    session: AsyncSession, settings: Settings, user: User
) -> AuthResponse:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    await session.flush()
    token = encode_token(settings, auth_session.id)
    return AuthResponse(token=token, user=AccountResponse.model_validate(user))


async def sign_up(session: AsyncSession, settings: Settings, body: SignUpRequest) -> AuthResponse:
    # The session acquires its connection at the first statement, after the hash is computed.
    password_hash = await hash_password(body.password)
    user = await session.scalar(
        insert(User)
        .values(email=body.email, password_hash=password_hash, display_name=body.display_name)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError(
            "email_taken", f"email={body.email} already has an account.", {"email": "email_taken"}
        )
    return await create_auth_session(session, settings, user)


async def verify_credentials(session_factory: SessionFactory, body: SignInRequest) -> User:
    """Return the user that `body` identifies. No connection is held while hashing."""
    async with session_factory() as session:
        user = await session.scalar(select(User).where(User.email == body.email))
    is_match = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise UnauthorizedError("invalid_credentials", "email and password match no account.")
    return user


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await publish_auth_session_revocation(session, auth_session_id)


async def get_account(session: AsyncSession, user_id: UUID) -> AccountResponse:
    return AccountResponse.model_validate(await session.get_one(User, user_id))


async def update_account(session: AsyncSession, user_id: UUID, body: AccountUpdate) -> None:
    apply_changes(await session.get_one(User, user_id), body.get_changes())
    await session.flush()
