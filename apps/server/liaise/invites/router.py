from typing import Annotated

from fastapi import APIRouter, Body, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import CurrentIdentity
from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.accounts.limits import list_invite_mail_limits
from liaise.accounts.service import get_account
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.core.settings import AppSettings
from liaise.idempotency.service import IdempotentCreate
from liaise.invites import guest_preview, listing, recipients, service
from liaise.invites.guest_preview_schemas import GuestPreview, GuestPreviewQuery
from liaise.invites.models import Invite, InviteStatus
from liaise.invites.schemas import (
    InviteCreate,
    InviteLookup,
    InviteQuery,
    InviteReply,
    InviteResend,
    InviteResponse,
    IssuedInviteResponse,
    ReceivedInviteResponse,
)
from liaise.mail.sender import MailSender, OptionalMailSender, deliver_mail
from liaise.rate_limits.service import count_attempt
from liaise.workflows import invites as workflows
from liaise.workspaces.models import Workspace
from liaise.workspaces.schemas import WorkspaceResponse

router = APIRouter(tags=["invites"])

InvitePrincipal = Annotated[Principal, Depends(create_principal_dependency(Invite))]
OptionalReply = Annotated[InviteReply, Body(default_factory=InviteReply)]


async def commit_and_mail_invite(
    session: AsyncSession,
    principal: Principal,
    mail_sender: MailSender | None,
    issued: service.IssuedInvite,
) -> IssuedInviteResponse:
    """Commit first, so that a slow or failing mail server neither holds nor loses the invite."""
    if mail_sender is not None:
        await count_attempt(session, list_invite_mail_limits(principal.user_id))
    await session.commit()
    issued.response.mail_status = await deliver_mail(mail_sender, issued.mail)
    return issued.response


@router.get("/workspaces/{id}/invites")
async def list_invites(
    query: Annotated[InviteQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[InviteResponse]:
    """List pending invites, expired ones included, newest first. A member gets those of guests."""
    return await listing.list_invites(session, principal, query)


@router.post("/workspaces/{id}/invites", status_code=201)
async def create_invite(
    workspace_id: PathId,
    body: InviteCreate,
    session: RequestSession,
    settings: AppSettings,
    create: IdempotentCreate,
    mail_sender: OptionalMailSender,
) -> IssuedInviteResponse:
    """Invite an address, replacing its pending invite."""
    if invite := await create.replay(Invite, body.id, listing.get_invite):
        return invite
    principal = await create.get_principal(Workspace, workspace_id)
    issued = await service.create_invite(session, settings, principal, body)
    return await commit_and_mail_invite(session, principal, mail_sender, issued)


@router.get("/workspaces/{id}/guest-preview")
async def get_guest_preview(
    query: Annotated[GuestPreviewQuery, Query()],
    session: RequestSession,
    principal: WorkspacePrincipal,
) -> GuestPreview:
    """Tell staff what a guest would gain in each project, and who else is involved there."""
    return await guest_preview.get_guest_preview(session, principal, query)


@router.post("/invites/{id}/resend")
async def resend_invite(
    invite_id: PathId,
    body: Annotated[InviteResend, Body(default_factory=InviteResend)],
    session: RequestSession,
    settings: AppSettings,
    principal: InvitePrincipal,
    mail_sender: OptionalMailSender,
) -> IssuedInviteResponse:
    """Issue a new token that lasts 14 days. The previous link stops working."""
    issued = await service.resend_invite(session, settings, principal, invite_id)
    if not body.send_mail:
        return issued.response
    return await commit_and_mail_invite(session, principal, mail_sender, issued)


@router.delete("/invites/{id}", status_code=204)
async def revoke_invite(
    invite_id: PathId, session: RequestSession, principal: InvitePrincipal
) -> None:
    await service.revoke_invite(session, principal, invite_id)


@router.get("/invites")
async def list_received_invites(
    query: Annotated[PageQuery, Query()], session: RequestSession, identity: CurrentIdentity
) -> Page[ReceivedInviteResponse]:
    """List the invites that the caller can accept. Empty until their address is confirmed."""
    return await recipients.list_received_invites(session, identity.user_id, query)


@router.post("/invites/lookup")
async def look_up_invite(body: InviteLookup, session: RequestSession) -> ReceivedInviteResponse:
    """Read the invite of a link, before or after signing in.

    Answers 404 `invite_not_found`, or 403 `invite_expired`, `invite_used`, `invite_declined` or
    `invite_revoked`.
    """
    return await recipients.look_up_invite(session, body.token)


@router.post("/invites/{id}/accept")
async def accept_invite(
    invite_id: PathId, body: OptionalReply, session: RequestSession, identity: CurrentIdentity
) -> WorkspaceResponse:
    """Join the workspace. Answers 403 as a lookup does, or with `invite_email_mismatch`."""
    return await workflows.accept_invite(session, identity.user_id, invite_id, body.token)


@router.post("/invites/{id}/decline", status_code=204)
async def decline_invite(
    invite_id: PathId, body: OptionalReply, session: RequestSession, identity: CurrentIdentity
) -> None:
    account = await get_account(session, identity.user_id)
    await recipients.close_invite(session, account, invite_id, body.token, InviteStatus.DECLINED)
