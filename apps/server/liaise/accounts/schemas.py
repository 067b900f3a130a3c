from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.accounts.tokens import LinkToken
from liaise.core.fields import Email, Name
from liaise.core.schemas import OMITTED, ApiModel, RequestModel, UpdateModel
from liaise.core.settings import SignupMode
from liaise.mail.sender import MailStatus

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
CurrentPassword = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class ServerResponse(ApiModel):
    signup_mode: SignupMode
    is_mail_configured: bool
    """If false, the server sends no invites, confirmation codes or reset links."""


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name
    device_name: Name | None = None
    invite_token: LinkToken | None = None
    """Required if `signupMode` is invite_only. Signing up does not accept the invite."""


class SignInRequest(RequestModel):
    email: Email
    password: CurrentPassword
    device_name: Name | None = None


class AccountUpdate(UpdateModel):
    display_name: Name = OMITTED


class AccountDelete(RequestModel):
    password: CurrentPassword


class PasswordChange(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword


class PasswordResetRequest(RequestModel):
    email: Email


class PasswordResetCompletion(RequestModel):
    token: LinkToken
    password: NewPassword


class EmailConfirmationCompletion(RequestModel):
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class MailResponse(ApiModel):
    mail_status: MailStatus


class AccountResponse(ApiModel):
    id: UUID
    email: str
    is_email_confirmed: bool
    display_name: str
    avatar_url: str | None
    created_at: datetime


class AuthResponse(ApiModel):
    token: str
    user: AccountResponse


class AuthSessionResponse(ApiModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    """Accurate to one hour."""
    is_current: bool
    """Whether this request was made with it."""
