from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liaise.core.clock import get_current_time
from liaise.core.models import Base, Entity, NameColumn


class User(Entity):
    """A deleted account keeps an anonymous row, because its work still references it."""

    __tablename__ = "users"

    # Stored in lower case. NULL once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    # NULL once the account is deleted, and until the user of `create-account` sets a password.
    password_hash: Mapped[str | None]
    display_name: Mapped[NameColumn]
    avatar_url: Mapped[str | None]
    is_email_confirmed: Mapped[bool] = mapped_column(default=False, server_default="false")
    deleted_at: Mapped[datetime | None]


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AccountSecret(Base):
    """A single-use secret. A user has at most one of each kind."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    secret_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class EmailConfirmation(AccountSecret):
    __tablename__ = "email_confirmations"


class PasswordReset(AccountSecret):
    __tablename__ = "password_resets"

    # Only a link that was mailed proves that its user reads that mailbox.
    is_mailed: Mapped[bool]
