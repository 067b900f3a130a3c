"""The interface through which the server sends mail."""

import logging
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Protocol

from fastapi import Depends, Request

from liaise.core.errors import ConflictError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    """A plain-text mail, so that users' text is never interpreted as markup."""

    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server did not accept a mail."""


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Hand `mail` to the mail server, or raise MailDeliveryError."""


class MailStatus(StrEnum):
    SENT = "sent"
    FAILED = "failed"
    NOT_CONFIGURED = "not_configured"


async def get_mail_sender(request: Request) -> MailSender | None:
    mail_sender: MailSender | None = request.app.state.mail_sender
    return mail_sender


OptionalMailSender = Annotated[MailSender | None, Depends(get_mail_sender)]


def require_mail_sender(mail_sender: MailSender | None) -> None:
    if mail_sender is None:
        raise ConflictError("mail_not_configured", "SMTP_URL is not set on this server.")


async def deliver_mail(mail_sender: MailSender | None, mail: Mail) -> MailStatus:
    """Send `mail` and report the outcome. Call it after the transaction has committed."""
    if mail_sender is None:
        return MailStatus.NOT_CONFIGURED
    try:
        await mail_sender.send(mail)
    except MailDeliveryError as error:
        logger.warning("Mail delivery through SMTP_URL failed: %s", error)
        return MailStatus.FAILED
    return MailStatus.SENT
