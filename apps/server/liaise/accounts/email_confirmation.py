"""Proves, with a mailed code, that a user reads the mailbox of their address."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.limits import (
    list_confirmation_failure_limits,
    list_confirmation_request_limits,
)
from liaise.accounts.models import EmailConfirmation
from liaise.accounts.service import get_user
from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.core.errors import InvalidFieldError
from liaise.core.settings import Settings
from liaise.mail.messages import create_confirmation_mail
from liaise.mail.sender import Mail
from liaise.rate_limits.service import check_rate_limits, count_attempt

CODE_LIFETIME = timedelta(minutes=30)


def hash_code(settings: Settings, user_id: UUID, code: str) -> str:
    """The digest is keyed, because six digits are too few to survive a search of plain digests."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"email-confirmation:{user_id}:{code}".encode(), "sha256").hexdigest()


async def issue_confirmation_code(session: AsyncSession, settings: Settings, user_id: UUID) -> Mail:
    """Replace the user's code, and return the mail that carries the new one."""
    email = str((await get_user(session, user_id, lock=True)).email)
    await count_attempt(session, list_confirmation_request_limits(email))
    code = f"{secrets.randbelow(1_000_000):06}"
    await session.merge(
        EmailConfirmation(
            user_id=user_id,
            secret_hash=hash_code(settings, user_id, code),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    return create_confirmation_mail(email, code, CODE_LIFETIME)


async def confirm_email(
    session_factory: SessionFactory, settings: Settings, user_id: UUID, code: str
) -> None:
    """Run in a transaction of its own, so that the count of a wrong code outlasts the error."""
    async with session_factory.begin() as session:
        # The lock makes concurrent guesses count one after another.
        user = await get_user(session, user_id, lock=True)
        limits = list_confirmation_failure_limits(str(user.email))
        await check_rate_limits(session, limits)
        is_match = await session.scalar(
            delete(EmailConfirmation)
            .where(
                EmailConfirmation.secret_hash == hash_code(settings, user_id, code),
                EmailConfirmation.expires_at > get_current_time(),
            )
            .returning(EmailConfirmation.user_id)
        )
        if is_match:
            user.is_email_confirmed = True
            return
        await count_attempt(session, limits)
    raise InvalidFieldError("code", "invalid_code", "the code is wrong, used or expired.")
