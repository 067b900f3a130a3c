from sqlalchemy import delete, select

from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.rate_limits.models import RateLimitCounter


async def delete_expired_counters(session_factory: SessionFactory) -> None:
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys))
        )
