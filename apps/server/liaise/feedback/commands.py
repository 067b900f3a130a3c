from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.models import User
from liaise.feedback.models import Feedback


def escape_control_characters(text: str) -> str:
    """Keep users' text from sending escape sequences to the operator's terminal."""
    return "".join(char if char.isprintable() else ascii(char)[1:-1] for char in text)


async def format_feedback(session: AsyncSession) -> str:
    """Return every feedback, oldest first: a heading line, then the indented text."""
    rows = await session.execute(
        select(Feedback, User).join(User).order_by(Feedback.created_at, Feedback.id)
    )
    lines: list[str] = []
    for feedback, user in rows:
        author = f"{user.display_name} <{user.email}>" if user.email else user.display_name
        lines.append(f"{feedback.created_at:%Y-%m-%d %H:%M} UTC  {author}")
        lines.extend(f"    {line}" for line in feedback.body.splitlines())
    return "\n".join(map(escape_control_characters, lines)) or "No feedback yet."
