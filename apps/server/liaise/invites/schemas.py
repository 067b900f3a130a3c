from datetime import datetime
from uuid import UUID

from liaise.accounts.tokens import LinkToken
from liaise.core.fields import Email, Ids
from liaise.core.pagination import PageQuery
from liaise.core.schemas import ApiModel, CreateModel, RequestModel
from liaise.mail.sender import MailStatus
from liaise.people.schemas import AssignableRole
from liaise.workspaces.models import Role


class InviteCreate(CreateModel):
    email: Email
    role: AssignableRole
    project_ids: Ids = []
    partner_id: UUID | None = None
    """For a guest: the partner whose contact they become."""


class InviteResend(RequestModel):
    send_mail: bool = True
    """Pass false to get a new link for the share sheet without mailing it."""


class InviteQuery(PageQuery):
    partner_id: UUID | None = None


class InviteLookup(RequestModel):
    token: LinkToken


class InviteReply(RequestModel):
    token: LinkToken | None = None
    """Required unless the caller's address is confirmed."""


class InviteProjectResponse(ApiModel):
    id: UUID
    name: str


class InviteResponse(ApiModel):
    """A pending invite as staff see it. Whoever reads it may resend and revoke it."""

    id: UUID
    workspace_id: UUID
    email: str
    role: Role
    partner_id: UUID | None
    partner_name: str | None
    project_ids: list[UUID]
    projects: list[InviteProjectResponse]
    inviter_name: str
    created_at: datetime
    expires_at: datetime
    is_expired: bool


class IssuedInviteResponse(InviteResponse):
    token: str | None = None
    """Given once. Null in the answer to a repeated create: resend the invite for a new one."""
    link: str | None = None
    """`<server address>/invite?token=<token>`. Null when `token` is."""
    mail_status: MailStatus | None = None
    """Null if this request did not ask for a mail. Unless it is sent, share `link`."""


class ReceivedInviteResponse(ApiModel):
    """An invite as its recipient sees it. It names no project and no partner."""

    id: UUID
    workspace_id: UUID
    workspace_name: str
    inviter_name: str
    email: str
    role: Role
    expires_at: datetime
