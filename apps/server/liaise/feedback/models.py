from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Entity


class Feedback(Entity):
    __tablename__ = "feedback"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
