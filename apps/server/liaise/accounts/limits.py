"""The rate limits of accounts."""

from datetime import timedelta
from uuid import UUID

from liaise.rate_limits.service import RateLimit

SIGN_IN_WINDOW = timedelta(minutes=15)
HOUR = timedelta(hours=1)


def create_account_password_limit(email: str) -> RateLimit:
    return RateLimit("wrong passwords for an account", email, 50, SIGN_IN_WINDOW)


def create_client_password_limit(email: str, client_address: str) -> RateLimit:
    """The lowest limit includes the client, so that one other client cannot lock an account."""
    subject = f"{email} {client_address}"
    return RateLimit("wrong passwords for an account from a client", subject, 10, SIGN_IN_WINDOW)


def list_password_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        create_client_password_limit(email, client_address),
        create_account_password_limit(email),
        RateLimit("wrong passwords from a client", client_address, 100, SIGN_IN_WINDOW),
    ]


def list_confirmation_request_limits(email: str) -> list[RateLimit]:
    return [RateLimit("confirmation mails", email, 5, HOUR)]


def list_confirmation_failure_limits(email: str) -> list[RateLimit]:
    return [RateLimit("wrong confirmation codes", email, 5, HOUR)]


def list_reset_request_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit("reset requests for an account", email, 5, HOUR),
        RateLimit("reset requests from a client", client_address, 50, HOUR),
    ]


def list_reset_failure_limits(client_address: str) -> list[RateLimit]:
    return [RateLimit("invalid reset tokens", client_address, 20, HOUR)]


def list_invite_mail_limits(user_id: UUID) -> list[RateLimit]:
    return [RateLimit("invite mails", str(user_id), 500, HOUR)]
