from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import Email, Name
from liaise.core.schemas import OMITTED, ApiModel, RequestModel, UpdateModel

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
CurrentPassword = Annotated[str, StringConstraints(min_length=1, max_length=256)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name


class SignInRequest(RequestModel):
    email: Email
    password: CurrentPassword


class AccountUpdate(UpdateModel):
    display_name: Name = OMITTED


class AccountResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None
    created_at: datetime


class AuthResponse(ApiModel):
    token: str
    user: AccountResponse
