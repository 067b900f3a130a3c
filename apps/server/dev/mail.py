"""A mail sender that prints and records, and the route from which browser tests read its mails."""

import typer
from fastapi import APIRouter

from liaise.mail.sender import Mail


class FakeMailSender:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.mails.append(mail)
        typer.echo(f"\nMail to {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}")

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient.lower()]


def create_mail_router(mail_sender: FakeMailSender) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mails")
    async def list_mails(recipient: str) -> list[Mail]:
        """List the mails that this worker has sent to `recipient`, oldest first."""
        return mail_sender.list_mails(recipient)

    return router
