"""Sends, edits and deletes messages."""

from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import match_joined_channel
from liaise.access.messages import can_change_message
from liaise.access.people import select_readable_people
from liaise.access.principal import Principal, require_permission
from liaise.channels.locking import get_sendable_channel
from liaise.channels.models import Channel, ChannelMember
from liaise.core.clock import get_current_time
from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.files.attachments import attach_files, delete_attachments, has_attachments
from liaise.messages.models import Message, MessageReaction
from liaise.messages.notifications import delete_message_notifications, notify_channel_members
from liaise.messages.reading import get_referenced_message, load_messages
from liaise.messages.revisions import (
    lock_message,
    publish_messages,
    require_undeleted_message,
    revise_message_and_replies,
)
from liaise.messages.schemas import MessageCreate, MessageResponse, MessageUpdate
from liaise.workspaces.models import Membership

ALLOCATE_SEQUENCE = (
    update(Channel)
    .where(
        Channel.id == bindparam("channel_id"),
        match_joined_channel(bindparam("user_id"), Channel.id),
    )
    .values(revision=Channel.revision + 1, last_activity_at=bindparam("sent_at"))
    .returning(Channel.revision)
)
INSERT_MESSAGE = insert(Message)


def validate_content(text: str, has_attachment: bool) -> None:
    if not text.strip() and not has_attachment:
        reason = "expected 1 to 4000 characters or at least one attachment."
        raise InvalidFieldError("body", "string_too_short", reason)


async def resolve_mentions(
    session: AsyncSession, principal: Principal, channel_id: UUID, user_ids: list[UUID]
) -> list[UUID]:
    """Keep the channel's members. Someone can leave while a message waits in the outbox."""
    if not user_ids:
        return []
    is_member = (
        select(ChannelMember)
        .where(ChannelMember.channel_id == channel_id, ChannelMember.user_id == Membership.user_id)
        .exists()
    )
    rows = await session.execute(
        select_readable_people(principal)
        .where(Membership.user_id.in_(user_ids))
        .with_only_columns(Membership.user_id, is_member)
    )
    is_member_by_id = dict(rows.all())
    if unknown_ids := set(user_ids) - is_member_by_id.keys():
        reason = f"member with userId={min(unknown_ids)} was not found."
        raise InvalidFieldError("mentioned_user_ids", "not_found", reason)
    return [user_id for user_id in user_ids if is_member_by_id[user_id]]


async def send_message(
    session: AsyncSession, principal: Principal, channel_id: UUID, body: MessageCreate
) -> MessageResponse:
    await get_sendable_channel(session, principal, channel_id)
    validate_content(body.body, bool(body.attachment_ids))
    mentioned_ids = await resolve_mentions(session, principal, channel_id, body.mentioned_user_ids)
    if body.quoted_message_id is not None:
        await get_referenced_message(
            session, principal, channel_id, body.quoted_message_id, "quoted_message_id"
        )

    now = get_current_time()
    connection = await session.connection()
    sequence = await connection.scalar(
        ALLOCATE_SEQUENCE, {"channel_id": channel_id, "user_id": principal.user_id, "sent_at": now}
    )
    if sequence is None:
        raise NotFoundError(Channel, channel_id)
    values = {
        "id": body.id,
        "workspace_id": principal.workspace_id,
        "channel_id": channel_id,
        "author_id": principal.user_id,
        "sequence": sequence,
        "revision": sequence,
        "body": body.body,
        "mentioned_user_ids": mentioned_ids,
        "quoted_message_id": body.quoted_message_id,
        "created_at": now,
    }
    await connection.execute(INSERT_MESSAGE, values)
    await attach_files(session, principal, channel_id, body.id, body.attachment_ids)
    [message] = await load_messages(session, [body.id])
    await announce_sent_message(session, message)
    return message


async def announce_sent_message(session: AsyncSession, message: MessageResponse) -> None:
    """Everything that tells other people about a new message."""
    await publish_messages(session, message.channel_id, "message.new", [message.id])
    await notify_channel_members(session, message.id)


async def lock_own_message(
    session: AsyncSession, principal: Principal, message_id: UUID
) -> tuple[Message, Channel]:
    message, channel = await lock_message(session, principal, message_id)
    is_permitted = can_change_message(principal, message)
    require_permission(is_permitted, principal, "change another person's message")
    return message, channel


async def update_message(
    session: AsyncSession, principal: Principal, message_id: UUID, body: MessageUpdate
) -> None:
    message, channel = await lock_own_message(session, principal, message_id)
    require_undeleted_message(message)
    validate_content(body.body, await has_attachments(session, message_id))
    if "mentioned_user_ids" in body.get_changes():
        # An existing mention stays valid after that person has left the channel.
        kept_ids = [id_ for id_ in message.mentioned_user_ids if id_ in body.mentioned_user_ids]
        added_ids = [id_ for id_ in body.mentioned_user_ids if id_ not in kept_ids]
        added_ids = await resolve_mentions(session, principal, channel.id, added_ids)
        message.mentioned_user_ids = kept_ids + added_ids
    if body.body != message.body:
        message.body = body.body
        message.edited_at = get_current_time()
    await revise_message_and_replies(session, channel, message)


async def erase_message(session: AsyncSession, channel: Channel, message: Message) -> None:
    """Erase everything that derives from a locked message. Its row remains, marked as deleted."""
    message.deleted_at = get_current_time()
    message.body = ""
    message.mentioned_user_ids = []
    message.quoted_message_id = None
    await session.execute(delete(MessageReaction).where(MessageReaction.message_id == message.id))
    await delete_attachments(session, message.id)
    await delete_message_notifications(session, message)
    await revise_message_and_replies(session, channel, message)


async def delete_message(session: AsyncSession, principal: Principal, message_id: UUID) -> None:
    message, channel = await lock_own_message(session, principal, message_id)
    if message.deleted_at is None:
        await erase_message(session, channel, message)
