"""Creates, marks and deletes the notifications of messages."""

from uuid import UUID

from sqlalchemy import DateTime, and_, any_, bindparam, case, cast, delete, func, null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.messages.models import Message
from liaise.notifications.creation import build_notification_insert
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.service import mark_matching_read
from liaise.notifications.settings import match_enabled_kind

GROUP_ALERT_INTERVAL_SECONDS = 30

# A member who has disabled mentions is notified as any other member is.
IS_MENTIONED = and_(
    ChannelMember.user_id == any_(Message.mentioned_user_ids),
    match_enabled_kind(ChannelMember.user_id, NotificationKind.MENTION),
)
KIND = case(
    (IS_MENTIONED, NotificationKind.MENTION.value),
    (Channel.kind == ChannelKind.PRIVATE, NotificationKind.PRIVATE_MESSAGE.value),
    else_=NotificationKind.GROUP_MESSAGE.value,
)
# Unread group messages of one interval share a key, so a burst notifies each member once.
GROUP_KEY = func.concat_ws(
    ":",
    "channel",
    Channel.id,
    ChannelMember.last_read_sequence,
    func.floor(func.date_part("epoch", Message.created_at) / GROUP_ALERT_INTERVAL_SECONDS),
)
KEY = case(
    (or_(IS_MENTIONED, Channel.kind == ChannelKind.PRIVATE), func.concat("message:", Message.id)),
    else_=GROUP_KEY,
)
INSERT_MESSAGE_NOTIFICATIONS = build_notification_insert(
    select(
        ChannelMember.user_id.label("recipient_id"),
        Message.workspace_id,
        Message.id.label("source_id"),
        KEY.label("key"),
        cast(null(), DateTime(timezone=True)).label("alert_expires_at"),
        cast(KIND, Notification.kind.type).label("kind"),
        Message.author_id.label("actor_id"),
        Message.created_at,
    )
    .join_from(Message, Channel, Channel.id == Message.channel_id)
    .join(ChannelMember, ChannelMember.channel_id == Channel.id)
    .where(
        Message.id == bindparam("message_id"),
        ChannelMember.user_id != Message.author_id,
        or_(IS_MENTIONED, ~ChannelMember.is_muted),
    )
)


async def notify_channel_members(session: AsyncSession, message_id: UUID) -> None:
    """Notify each member once, in one statement. A muted channel notifies of mentions only."""
    connection = await session.connection()
    await connection.execute(INSERT_MESSAGE_NOTIFICATIONS, {"message_id": message_id})


async def mark_messages_read(session: AsyncSession, user_id: UUID, last_message: Message) -> None:
    """Mark the notifications of `last_message` and of the earlier messages of its channel."""
    message_ids = select(Message.id).where(
        Message.channel_id == last_message.channel_id, Message.sequence <= last_message.sequence
    )
    await mark_matching_read(session, user_id, Notification.source_id.in_(message_ids))


async def delete_message_notifications(session: AsyncSession, message: Message) -> None:
    await session.execute(delete(Notification).where(Notification.source_id == message.id))
