from fastapi import APIRouter

from liaise.access.authentication import CurrentIdentity
from liaise.accounts import service
from liaise.accounts.schemas import (
    AccountResponse,
    AccountUpdate,
    AuthResponse,
    SignInRequest,
    SignUpRequest,
)
from liaise.core.database import AppSessionFactory, RequestSession
from liaise.core.settings import AppSettings
from liaise.idempotency.service import IsNewUpdate

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
async def sign_up(
    body: SignUpRequest, session: RequestSession, settings: AppSettings
) -> AuthResponse:
    return await service.sign_up(session, settings, body)


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> AuthResponse:
    user = await service.verify_credentials(session_factory, body)
    return await service.create_auth_session(session, settings, user)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: RequestSession, identity: CurrentIdentity) -> None:
    await service.revoke_auth_session(session, identity.auth_session_id)


@router.get("/account")
async def get_account(session: RequestSession, identity: CurrentIdentity) -> AccountResponse:
    return await service.get_account(session, identity.user_id)


@router.patch("/account")
async def update_account(
    body: AccountUpdate, session: RequestSession, identity: CurrentIdentity, is_new: IsNewUpdate
) -> AccountResponse:
    if is_new:
        await service.update_account(session, identity.user_id, body)
    return await service.get_account(session, identity.user_id)
