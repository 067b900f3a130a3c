from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base


class Avatar(Base):
    """The content behind `User.avatar_url`."""

    __tablename__ = "avatars"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    storage_key: Mapped[str] = mapped_column(ForeignKey("blobs.storage_key"), unique=True)
