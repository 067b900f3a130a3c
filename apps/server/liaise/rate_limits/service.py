"""Fixed-window rate limits. The counters are rows, so every worker shares them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.clock import get_current_time
from liaise.core.errors import ApiError
from liaise.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key(self) -> str:
        return sha256(f"{self.name}:{self.subject}".encode()).hexdigest()


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, limit: RateLimit, expires_at: datetime) -> None:
        retry_seconds = max(1, ceil((expires_at - get_current_time()).total_seconds()))
        super().__init__(
            "rate_limited",
            f"The limit of {limit.max_count} {limit.name} in "
            f"{limit.window.total_seconds():.0f} seconds is reached.",
            headers={"Retry-After": str(retry_seconds)},
        )


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def check_rate_limits(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Answer 429 if any of `limits` is reached, without counting an attempt."""
    limits_by_key = {limit.key: limit for limit in limits}
    counters = await session.execute(
        select(RateLimitCounter.key, RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        .where(
            RateLimitCounter.key.in_(limits_by_key),
            RateLimitCounter.expires_at > get_current_time(),
        )
        .order_by(RateLimitCounter.expires_at.desc())
    )
    for key, attempt_count, expires_at in counters:
        if attempt_count >= limits_by_key[key].max_count:
            raise RateLimitError(limits_by_key[key], expires_at)


async def count_attempt(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    """Count one attempt against each of `limits`, and answer 429 if that exceeds one."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    for limit in limits:
        window_end = now + limit.window
        next_values = {
            "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
            "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
        }
        result = await session.execute(
            insert(RateLimitCounter)
            .values(key=limit.key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(index_elements=[RateLimitCounter.key], set_=next_values)
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > limit.max_count:
            raise RateLimitError(limit, expires_at)


async def clear_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == limit.key))
