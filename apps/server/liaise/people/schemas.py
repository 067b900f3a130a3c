from typing import Literal
from uuid import UUID

from liaise.core.fields import Ids, SearchText
from liaise.core.pagination import PageQuery
from liaise.core.schemas import ApiModel, RequestModel
from liaise.workspaces.models import Role

AssignableRole = Literal[Role.MEMBER, Role.GUEST]


class Person(ApiModel):
    """A person as they appear inside another row. Every field is safe to show to a guest."""

    user_id: UUID
    display_name: str
    avatar_url: str | None
    role: Role
    is_former_member: bool
    """True only if the account was deleted. The name and the avatar are then erased."""


class MemberResponse(Person):
    email: str | None
    """Null when the caller is a guest."""
    partner_names: list[str]
    """The partners that list this person as a contact. Empty when the caller is a guest."""


class MemberQuery(PageQuery):
    query: SearchText = ""
    """Matches part of the display name."""


class MemberUpdate(RequestModel):
    role: AssignableRole
    project_ids: Ids = []
    """The external projects that a member who becomes a guest joins. They keep nothing else."""
