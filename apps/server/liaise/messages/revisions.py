"""Gives every change to a message a new revision, and publishes it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import select_readable_channels
from liaise.access.messages import select_readable_messages
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.channels.locking import get_writable_channel
from liaise.channels.models import Channel
from liaise.core.errors import ConflictError
from liaise.messages.models import Message
from liaise.messages.schemas import MessageReferences
from liaise.realtime.publisher import Audience, publish_event

# Keeps the payload of one NOTIFY under 8,000 bytes.
MAX_MESSAGE_IDS_PER_EVENT = 150


async def publish_messages(
    session: AsyncSession, channel_id: UUID, frame_type: str, message_ids: Sequence[UUID]
) -> None:
    audience = Audience(members_of_channel_id=channel_id)
    for start in range(0, len(message_ids), MAX_MESSAGE_IDS_PER_EVENT):
        batch = list(message_ids[start : start + MAX_MESSAGE_IDS_PER_EVENT])
        await publish_event(session, audience, frame_type, MessageReferences(message_ids=batch))


async def lock_message(
    session: AsyncSession, principal: Principal, message_id: UUID
) -> tuple[Message, Channel]:
    """Lock a message and its channel, which serializes all writes to that channel."""
    readable = select_readable_messages(principal)
    channel_id = (await get_row(session, readable, message_id)).channel_id
    await get_writable_channel(session, principal, channel_id)
    channel = await get_row(session, select_readable_channels(principal), channel_id, lock=True)
    return await get_row(session, readable, message_id, lock=True), channel


def require_undeleted_message(message: Message) -> None:
    if message.deleted_at is not None:
        raise ConflictError("message_deleted", f"Message with id={message.id} is deleted.")


async def revise_message(session: AsyncSession, channel: Channel, message: Message) -> None:
    """`channel` and `message` come from `lock_message`."""
    channel.revision += 1
    message.revision = channel.revision
    frame_type = "message.edit" if message.deleted_at is None else "message.delete"
    await publish_messages(session, channel.id, frame_type, [message.id])


async def revise_message_and_replies(
    session: AsyncSession, channel: Channel, message: Message
) -> None:
    """A reply embeds the content of the message that it quotes, so it changes with it."""
    await revise_message(session, channel, message)
    replies = select(Message.id).where(Message.quoted_message_id == message.id)
    reply_ids = (await session.scalars(replies.order_by(Message.sequence))).all()
    if not reply_ids:
        return
    revisions = enumerate(reply_ids, start=channel.revision + 1)
    await session.execute(
        update(Message), [{"id": reply_id, "revision": value} for value, reply_id in revisions]
    )
    channel.revision += len(reply_ids)
    await publish_messages(session, channel.id, "message.edit", reply_ids)
