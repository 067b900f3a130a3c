from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base, WorkspaceEntity
from liaise.workspaces.models import Role


class InviteStatus(StrEnum):
    """An expired invite stays pending, so that it can be resent."""

    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"


class Invite(WorkspaceEntity):
    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint("role <> 'owner'", name="role"),
        Index(
            "uq_invites_pending",
            *("workspace_id", "email"),
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    # Stored in lower case.
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    partner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("partners.id", ondelete="SET NULL"), index=True
    )
    # The user who issued the current token.
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    expires_at: Mapped[datetime]


class InviteProject(Base):
    __tablename__ = "invite_projects"

    invite_id: Mapped[UUID] = mapped_column(
        ForeignKey("invites.id", ondelete="CASCADE"), primary_key=True
    )
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True, index=True
    )
