from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import InvalidTokenError
from liaise.accounts.auth_sessions import revoke_auth_sessions
from liaise.accounts.models import EmailConfirmation, PasswordReset, User
from liaise.accounts.schemas import AccountResponse, AccountUpdate
from liaise.core.clock import get_current_time
from liaise.core.errors import ConflictError
from liaise.core.models import apply_changes
from liaise.workspaces.memberships import publish_profile_change

DELETED_DISPLAY_NAME = "Former member"


async def insert_user(
    session: AsyncSession, email: str, display_name: str, password_hash: str | None
) -> User:
    user: User | None = await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, display_name=display_name)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError(
            "email_taken", f"email={email} already has an account.", {"email": "email_taken"}
        )
    return user


async def get_user(session: AsyncSession, user_id: UUID, lock: bool = False) -> User:
    """Fetch the caller's row, or answer 401 if a concurrent request has deleted the account."""
    statement = select(User).where(User.id == user_id, User.deleted_at.is_(None))
    user = await session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if user is None:
        raise InvalidTokenError
    return user


async def get_account(session: AsyncSession, user_id: UUID, lock: bool = False) -> AccountResponse:
    return AccountResponse.from_row(await get_user(session, user_id, lock))


async def update_account(session: AsyncSession, user_id: UUID, body: AccountUpdate) -> None:
    apply_changes(await get_user(session, user_id, lock=True), body.get_changes())
    await publish_profile_change(session, user_id)


async def anonymize_user(session: AsyncSession, user: User) -> None:
    await revoke_auth_sessions(session, user.id)
    for model in (EmailConfirmation, PasswordReset):
        await session.execute(delete(model).where(model.user_id == user.id))
    user.email = user.password_hash = user.avatar_url = None
    user.display_name = DELETED_DISPLAY_NAME
    user.is_email_confirmed = False
    user.deleted_at = get_current_time()
