from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query

from liaise.access.authentication import CurrentIdentity, DetachedIdentity
from liaise.accounts import auth_sessions, credentials, email_confirmation, password_reset, service
from liaise.accounts.schemas import (
    AccountDelete,
    AccountResponse,
    AccountUpdate,
    AuthResponse,
    AuthSessionResponse,
    EmailConfirmationCompletion,
    MailResponse,
    PasswordChange,
    PasswordResetCompletion,
    PasswordResetRequest,
    ServerResponse,
    SignInRequest,
    SignUpRequest,
)
from liaise.core.database import AppSessionFactory, RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.core.settings import AppSettings
from liaise.idempotency.service import IsNewUpdate
from liaise.mail.sender import OptionalMailSender, deliver_mail, require_mail_sender
from liaise.rate_limits.service import ClientAddress
from liaise.workflows import accounts as workflows

router = APIRouter(tags=["accounts"])


@router.get("/server")
async def get_server(settings: AppSettings, mail_sender: OptionalMailSender) -> ServerResponse:
    return ServerResponse(
        signup_mode=settings.signup_mode, is_mail_configured=mail_sender is not None
    )


@router.post("/auth/signup", status_code=201)
async def sign_up(
    body: SignUpRequest,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> AuthResponse:
    return await workflows.sign_up(session, session_factory, settings, body)


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> AuthResponse:
    return await credentials.sign_in(session, session_factory, settings, body, client_address)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: RequestSession, identity: CurrentIdentity) -> None:
    await auth_sessions.revoke_auth_session(session, identity.user_id, identity.auth_session_id)


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest,
    session: RequestSession,
    settings: AppSettings,
    mail_sender: OptionalMailSender,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset link. The answer is the same whether or not the address has an account."""
    require_mail_sender(mail_sender)
    mail = await password_reset.request_password_reset(
        session, settings, body.email, client_address
    )
    if mail is not None:
        background_tasks.add_task(deliver_mail, mail_sender, mail)


@router.post("/auth/password-reset/complete", status_code=204)
async def reset_password(
    body: PasswordResetCompletion, session_factory: AppSessionFactory, client_address: ClientAddress
) -> None:
    """Set the password and revoke every auth session."""
    await password_reset.reset_password(session_factory, body.token, body.password, client_address)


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


@router.delete("/account", status_code=204)
async def delete_account(
    body: AccountDelete,
    session: RequestSession,
    session_factory: AppSessionFactory,
    identity: DetachedIdentity,
    client_address: ClientAddress,
) -> None:
    """Answers 409 `owns_shared_workspace` while the caller owns a workspace with other people."""
    user = await credentials.verify_own_password(
        session_factory, identity.user_id, body.password, client_address, "password"
    )
    await workflows.delete_account(session, user)


@router.put("/account/password", status_code=204)
async def change_password(
    body: PasswordChange,
    session: RequestSession,
    session_factory: AppSessionFactory,
    identity: DetachedIdentity,
    client_address: ClientAddress,
) -> None:
    """Set the password and revoke every other auth session."""
    await credentials.change_password(session, session_factory, identity, body, client_address)


@router.post("/account/email-confirmation")
async def request_email_confirmation(
    session_factory: AppSessionFactory,
    settings: AppSettings,
    identity: DetachedIdentity,
    mail_sender: OptionalMailSender,
) -> MailResponse:
    """Mail a six-digit code, which replaces any earlier one."""
    require_mail_sender(mail_sender)
    async with session_factory.begin() as session:
        mail = await email_confirmation.issue_confirmation_code(session, settings, identity.user_id)
    return MailResponse(mail_status=await deliver_mail(mail_sender, mail))


@router.post("/account/email-confirmation/complete")
async def confirm_email(
    body: EmailConfirmationCompletion,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    identity: DetachedIdentity,
) -> AccountResponse:
    await email_confirmation.confirm_email(session_factory, settings, identity.user_id, body.code)
    return await service.get_account(session, identity.user_id)


@router.get("/account/auth-sessions")
async def list_auth_sessions(
    query: Annotated[PageQuery, Query()], session: RequestSession, identity: CurrentIdentity
) -> Page[AuthSessionResponse]:
    """List the signed-in devices, latest sign-in first."""
    return await auth_sessions.list_auth_sessions(session, identity, query)


@router.delete("/account/auth-sessions/{id}", status_code=204)
async def revoke_auth_session(
    auth_session_id: PathId, session: RequestSession, identity: CurrentIdentity
) -> None:
    await auth_sessions.revoke_auth_session(session, identity.user_id, auth_session_id)
