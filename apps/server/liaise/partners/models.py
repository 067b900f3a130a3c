from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import NameColumn, WorkspaceEntity
from liaise.core.text_search import create_search_column


class PartnerStatus(StrEnum):
    PROSPECT = "prospect"
    ACTIVE = "active"
    INACTIVE = "inactive"


class Partner(WorkspaceEntity):
    __tablename__ = "partners"
    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    name: Mapped[NameColumn]
    website: Mapped[str | None]
    industry: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[PartnerStatus] = mapped_column(default=PartnerStatus.ACTIVE)
    notes: Mapped[str] = mapped_column(default="")
    relationship_owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    contact_interval_days: Mapped[int | None]
    renewal_date: Mapped[date | None]
    search_text: Mapped[str] = create_search_column("ARRAY[name, industry] || tags")
    search_name: Mapped[str] = create_search_column("ARRAY[name]")
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class PartnerContact(WorkspaceEntity):
    __tablename__ = "partner_contacts"
    __table_args__ = (
        UniqueConstraint("partner_id", "email"),
        Index(None, "workspace_id", "user_id"),
    )

    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id", ondelete="CASCADE"))
    name: Mapped[NameColumn]
    # Stored in lower case.
    email: Mapped[str]
    role: Mapped[str | None]
    phone: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("ARRAY[name, email, role, phone]")
    # Set once the contact has joined the workspace.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
