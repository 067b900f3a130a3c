from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Entity, NameColumn, WorkspaceEntity


class Role(StrEnum):
    OWNER = "owner"
    MEMBER = "member"
    GUEST = "guest"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Workspace(Entity):
    __tablename__ = "workspaces"

    name: Mapped[NameColumn]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Membership(WorkspaceEntity):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("workspace_id", "user_id"),
        Index(
            "uq_memberships_owner",
            "workspace_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    # Incremented when the user loses access to rows; the app then drops its cached rows.
    access_revision: Mapped[int] = mapped_column(default=0)
