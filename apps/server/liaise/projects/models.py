from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, NameColumn, WorkspaceEntity
from liaise.core.text_search import create_search_column


class ProjectType(StrEnum):
    INTERNAL = "internal"
    EXTERNAL = "external"


class Project(WorkspaceEntity):
    __tablename__ = "projects"
    __table_args__ = (Index(None, "workspace_id", "archived", "name", "id"),)

    name: Mapped[NameColumn]
    description: Mapped[str] = mapped_column(default="")
    type: Mapped[ProjectType]
    keywords: Mapped[list[str]] = mapped_column(default=list)
    custom_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("custom_groups.id", ondelete="SET NULL"), index=True
    )
    archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("ARRAY[name] || keywords")
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class ProjectPartner(Base):
    __tablename__ = "project_partners"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    partner_id: Mapped[UUID] = mapped_column(
        ForeignKey("partners.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ProjectMember(Base):
    __tablename__ = "project_members"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ProjectPartnerRecord(Base):
    """A partner that is or was in a project, by a link or through a guest."""

    __tablename__ = "project_partner_records"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key, and a copy of the name: the record outlives a deleted partner.
    partner_id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_name: Mapped[NameColumn]


class ProjectGuestRecord(Base):
    """A guest who is or was on a project's roster."""

    __tablename__ = "project_guest_records"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
