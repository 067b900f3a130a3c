from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import Name, NoNul
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, RequestModel, UpdateModel
from liaise.workspaces.models import Role

WorkspaceName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=60), NoNul
]


class WorkspaceCreate(CreateModel):
    name: WorkspaceName


class WorkspaceUpdate(UpdateModel):
    name: WorkspaceName = OMITTED


class WorkspaceDelete(RequestModel):
    confirmation_name: Name


class OwnershipTransfer(RequestModel):
    user_id: UUID
    """A member. The caller becomes a member, and pending invites of members are revoked."""


class WorkspaceResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    role: Role
    """The caller's role."""
    access_revision: int
    """Rises when the caller loses access to rows of this workspace."""
