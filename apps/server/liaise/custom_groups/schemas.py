from typing import Annotated
from uuid import UUID

from pydantic import Field

from liaise.core.fields import Name
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel

SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]


class CustomGroupCreate(CreateModel):
    name: Name


class CustomGroupUpdate(UpdateModel):
    name: Name = OMITTED
    sort_order: SortOrder = OMITTED
    """The index to move the group to. The other groups shift."""


class CustomGroupResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    sort_order: int
