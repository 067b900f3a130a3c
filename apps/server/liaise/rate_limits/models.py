from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.models import Base


class RateLimitCounter(Base):
    """The attempts of one subject in one fixed window."""

    __tablename__ = "rate_limit_counters"

    # A digest of the limit's name and its subject, so that the table holds no address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
