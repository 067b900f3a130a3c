from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import WorkspaceEntity


class ContactLogKind(StrEnum):
    CALL = "call"
    EMAIL = "email"
    MEETING = "meeting"


class ContactLog(WorkspaceEntity):
    """A contact with a partner that took place outside Liaise."""

    __tablename__ = "contact_logs"
    __table_args__ = (Index(None, "partner_id", "occurred_at"), Index(None, "workspace_id"))

    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ContactLogKind]
    summary: Mapped[str]
    occurred_at: Mapped[datetime]
