from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import Identity, encode_token, select_readable_auth_sessions
from liaise.access.rows import get_row
from liaise.accounts.models import AuthSession, User
from liaise.accounts.schemas import AccountResponse, AuthResponse, AuthSessionResponse
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.core.settings import Settings
from liaise.realtime.publisher import publish_auth_session_revocation


async def create_auth_session(
    session: AsyncSession, settings: Settings, user: User, device_name: str | None
) -> AuthResponse:
    auth_session = AuthSession(user_id=user.id, device_name=device_name)
    session.add(auth_session)
    await session.flush()
    token = encode_token(settings, auth_session.id)
    return AuthResponse(token=token, user=AccountResponse.from_row(user))


async def list_auth_sessions(
    session: AsyncSession, identity: Identity, query: PageQuery
) -> Page[AuthSessionResponse]:
    statement = select_readable_auth_sessions(identity.user_id).with_only_columns(
        *AuthSession.__table__.columns,
        (AuthSession.id == identity.auth_session_id).label("is_current"),
    )
    sort_key = [AuthSession.created_at, AuthSession.id]
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    items = [AuthSessionResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def revoke_auth_sessions(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Revoke the auth sessions of `user_id` that match `conditions`, and close their sockets."""
    revoked_ids = await session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user_id, *conditions)
        .returning(AuthSession.id)
    )
    for auth_session_id in revoked_ids:
        await publish_auth_session_revocation(session, auth_session_id)


async def revoke_auth_session(session: AsyncSession, user_id: UUID, auth_session_id: UUID) -> None:
    await get_row(session, select_readable_auth_sessions(user_id), auth_session_id)
    await revoke_auth_sessions(session, user_id, AuthSession.id == auth_session_id)
