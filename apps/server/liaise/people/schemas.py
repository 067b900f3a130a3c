from uuid import UUID

from liaise.core.fields import SearchText
from liaise.core.pagination import PageQuery
from liaise.core.schemas import ApiModel
from liaise.workspaces.models import Role


class Person(ApiModel):
    """A person as they appear inside another row. Every field is safe to show to a guest."""

    user_id: UUID
    display_name: str
    avatar_url: str | None
    role: Role


class MemberResponse(Person):
    email: str | None
    """Null when the caller is a guest."""
    partner_names: list[str]
    """The partners that list this person as a contact. Empty when the caller is a guest."""


class MemberQuery(PageQuery):
    query: SearchText = ""
    """Matches part of the display name."""
