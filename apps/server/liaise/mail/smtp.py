"""Sends mail through the operator's SMTP server."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import unquote

from pydantic import AnyUrl, NameEmail

from liaise.core.clock import get_current_time
from liaise.core.settings import Settings
from liaise.mail.sender import Mail, MailDeliveryError

TIMEOUT_SECONDS = 10
MAX_CONNECTION_COUNT = 8
DEFAULT_PORTS = {"smtp": 587, "smtps": 465, "smtp+insecure": 25}


class SmtpMailSender:
    def __init__(
        self, url: AnyUrl, mail_from: NameEmail, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self.url = url
        self.mail_from = mail_from
        self.timeout_seconds = timeout_seconds
        # A stalled mail server must not occupy the default executor, which hashes passwords.
        self.executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, "smtp")

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.get_running_loop().run_in_executor(self.executor, self.transmit, mail)
        except (OSError, ValueError) as error:
            # OSError covers smtplib and ssl errors; ValueError covers text that cannot be encoded.
            raise MailDeliveryError(f"{type(error).__name__}: {error}") from error

    def transmit(self, mail: Mail) -> None:
        with self.open_connection() as connection:
            if self.url.scheme == "smtp":
                connection.starttls(context=ssl.create_default_context())
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            message = self.create_message(mail)
            connection.send_message(message, self.mail_from.email, [mail.recipient])

    def open_connection(self) -> smtplib.SMTP:
        host = str(self.url.host).strip("[]")
        port = self.url.port or DEFAULT_PORTS[self.url.scheme]
        if self.url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=self.timeout_seconds, context=context)
        return smtplib.SMTP(host, port, timeout=self.timeout_seconds)

    def create_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = str(self.mail_from)
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=self.mail_from.email.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message


def create_smtp_sender(settings: Settings) -> SmtpMailSender | None:
    if settings.smtp_url is None or settings.mail_from is None:
        return None
    return SmtpMailSender(settings.smtp_url, settings.mail_from)
