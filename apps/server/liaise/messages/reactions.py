from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.core.errors import InvalidFieldError
from liaise.messages.models import MessageReaction
from liaise.messages.revisions import lock_message, require_undeleted_message, revise_message

MAX_REACTIONS_PER_USER = 20


async def add_reaction(
    session: AsyncSession, principal: Principal, message_id: UUID, emoji: str
) -> None:
    message, channel = await lock_message(session, principal, message_id)
    require_undeleted_message(message)
    key = {"message_id": message_id, "user_id": principal.user_id}
    own_emojis = (await session.scalars(select(MessageReaction.emoji).filter_by(**key))).all()
    if emoji in own_emojis:
        return
    if len(own_emojis) >= MAX_REACTIONS_PER_USER:
        reason = f"one person adds at most {MAX_REACTIONS_PER_USER} reactions to a message."
        raise InvalidFieldError("emoji", "too_many_reactions", reason)
    session.add(MessageReaction(emoji=emoji, **key))
    await revise_message(session, channel, message)


async def remove_reaction(
    session: AsyncSession, principal: Principal, message_id: UUID, emoji: str
) -> None:
    message, channel = await lock_message(session, principal, message_id)
    removed_emoji = await session.scalar(
        delete(MessageReaction)
        .filter_by(message_id=message_id, user_id=principal.user_id, emoji=emoji)
        .returning(MessageReaction.emoji)
    )
    if removed_emoji:
        await revise_message(session, channel, message)
