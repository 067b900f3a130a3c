from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from liaise.core.models import NameColumn, WorkspaceEntity


class CustomGroup(WorkspaceEntity):
    __tablename__ = "custom_groups"
    __table_args__ = (Index(None, "workspace_id", "sort_order"),)

    name: Mapped[NameColumn]
    sort_order: Mapped[int]
