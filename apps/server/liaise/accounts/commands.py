"""The operator's account commands. Each returns the link to hand to the user."""

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.password_reset import issue_reset_link
from liaise.accounts.service import insert_user
from liaise.core.errors import InvalidFieldError
from liaise.core.fields import Email, Name
from liaise.core.schemas import RequestModel
from liaise.core.settings import Settings


class AccountArguments(RequestModel):
    email: Email


class NewAccountArguments(AccountArguments):
    name: Name


async def create_reset_link(session: AsyncSession, settings: Settings, email: str) -> str:
    arguments = AccountArguments(email=email)
    link = await issue_reset_link(session, settings, arguments.email, is_mailed=False)
    if link is None:
        raise InvalidFieldError("email", "not_found", f"{arguments.email} has no account.")
    return link


async def create_account(session: AsyncSession, settings: Settings, email: str, name: str) -> str:
    arguments = NewAccountArguments(email=email, name=name)
    await insert_user(session, arguments.email, arguments.name, password_hash=None)
    return await create_reset_link(session, settings, email)
