"""Resolves a bearer token to its user. A token is a signed reference to an auth session."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.models import AuthSession
from liaise.core.clock import get_current_time
from liaise.core.database import AppSessionFactory, RequestSession
from liaise.core.errors import UnauthorizedError
from liaise.core.settings import AppSettings, Settings

TOKEN_ALGORITHM = "HS256"
AUTH_SESSION_LIFETIME = timedelta(days=90)
# last_used_at is written at most this often, so that reads stay read-only.
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_AUTH_SESSION = select(AuthSession.user_id, AuthSession.last_used_at).where(
    AuthSession.id == bindparam("auth_session_id")
)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    auth_session_id: UUID


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_token",
            "The bearer token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


def encode_token(settings: Settings, auth_session_id: UUID) -> str:
    claims = {"sid": str(auth_session_id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Identity:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None

    auth_session_id = UUID(claims["sid"])
    connection = await session.connection()
    result = await connection.execute(SELECT_AUTH_SESSION, {"auth_session_id": auth_session_id})
    row = result.first()
    now = get_current_time()
    if row is None or now - row.last_used_at > AUTH_SESSION_LIFETIME:
        raise InvalidTokenError
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        await session.execute(
            update(AuthSession).where(AuthSession.id == auth_session_id).values(last_used_at=now)
        )
    return Identity(row.user_id, auth_session_id)


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    session: RequestSession, settings: AppSettings, credentials: BearerCredentials
) -> Identity:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(session, settings, credentials.credentials)


async def authenticate_in_own_transaction(
    session_factory: AppSessionFactory, settings: AppSettings, credentials: BearerCredentials
) -> Identity:
    async with session_factory.begin() as session:
        return await authenticate_request(session, settings, credentials)


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]
# Holds no connection afterwards: for routes that hash, send mail or receive an upload.
DetachedIdentity = Annotated[Identity, Depends(authenticate_in_own_transaction)]


def select_readable_auth_sessions(user_id: UUID) -> Select[AuthSession]:
    return select(AuthSession).where(
        AuthSession.user_id == user_id,
        AuthSession.last_used_at >= get_current_time() - AUTH_SESSION_LIFETIME,
    )
