"""How far each member has read. It only moves forward, and is shared by their devices."""

from uuid import UUID

from sqlalchemy import and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import select_readable_channels
from liaise.access.principal import Principal
from liaise.channels.locking import get_readable_channel
from liaise.channels.models import Channel, ChannelMember
from liaise.channels.schemas import MAX_UNREAD_COUNT, ReadState, UnreadSummary
from liaise.core.clock import get_current_time
from liaise.messages.models import Message
from liaise.messages.notifications import mark_messages_read
from liaise.messages.reading import get_referenced_message
from liaise.realtime.publisher import Audience, publish_event

UNREAD_MESSAGES = (
    select(Message.sequence)
    .where(
        Message.channel_id == ChannelMember.channel_id,
        Message.sequence > ChannelMember.last_read_sequence,
        Message.author_id != ChannelMember.user_id,
        Message.deleted_at.is_(None),
    )
    .order_by(Message.sequence)
    .limit(MAX_UNREAD_COUNT)
    .correlate(ChannelMember)
    .subquery()
)
# Correlates with the ChannelMember row of the enclosing statement.
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGES).scalar_subquery()


async def get_unread_summary(session: AsyncSession, principal: Principal) -> UnreadSummary:
    statement = (
        select_readable_channels(principal)
        .join(ChannelMember, ChannelMember.channel_id == Channel.id)
        .where(
            ChannelMember.user_id == principal.user_id,
            ~ChannelMember.is_muted,
            Channel.revision > ChannelMember.last_read_sequence,
        )
        .with_only_columns(func.coalesce(func.sum(UNREAD_COUNT), 0))
    )
    return UnreadSummary(unread_count=(await session.execute(statement)).scalar_one())


async def update_read_state(
    session: AsyncSession, principal: Principal, channel_id: UUID, message_id: UUID
) -> ReadState:
    await get_readable_channel(session, principal, channel_id)
    message = await get_referenced_message(session, principal, channel_id, message_id, "message_id")
    is_own_row = and_(
        ChannelMember.channel_id == channel_id, ChannelMember.user_id == principal.user_id
    )
    has_advanced = await session.scalar(
        update(ChannelMember)
        .where(is_own_row, ChannelMember.last_read_sequence < message.sequence)
        .values(last_read_sequence=message.sequence, last_read_at=get_current_time())
        .returning(ChannelMember.user_id)
    )
    result = await session.execute(
        select(ChannelMember.last_read_sequence, UNREAD_COUNT).where(is_own_row)
    )
    # The row is missing if the caller was removed concurrently.
    last_read_sequence, unread_count = result.first() or (message.sequence, 0)
    state = ReadState(
        workspace_id=principal.workspace_id,
        channel_id=channel_id,
        last_read_sequence=last_read_sequence,
        unread_count=unread_count,
    )
    if has_advanced:
        await mark_messages_read(session, principal.user_id, message)
        await publish_event(session, Audience(user_ids=[principal.user_id]), "read", state)
    return state
