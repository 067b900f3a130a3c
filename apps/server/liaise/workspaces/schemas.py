from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import NoNul
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.workspaces.models import Role

WorkspaceName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=60), NoNul
]


class WorkspaceCreate(CreateModel):
    name: WorkspaceName


class WorkspaceUpdate(UpdateModel):
    name: WorkspaceName = OMITTED


class WorkspaceResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    role: Role
    """The caller's role."""
    access_revision: int
    """Rises when the caller loses access to rows of this workspace."""
