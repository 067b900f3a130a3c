from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Entity


class IdempotencyRecord(Entity):
    """Records that a write was applied. `id` is the created row's id or the Idempotency-Key.

    It outlives the row, so a late replay cannot recreate what was deleted.
    """

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The method and path of the request.
    operation: Mapped[str]
