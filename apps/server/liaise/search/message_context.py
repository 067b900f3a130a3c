from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.messages import select_readable_messages
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.pagination import DEFAULT_PAGE_SIZE, PageQuery
from liaise.messages.models import Message
from liaise.messages.reading import MAX_SEQUENCE, SELECT_HISTORY, fetch_message_page
from liaise.search.schemas import MessageContext

NEWER_MESSAGE_COUNT = DEFAULT_PAGE_SIZE // 2


async def get_message_context(
    session: AsyncSession, principal: Principal, message_id: UUID
) -> MessageContext:
    readable = select_readable_messages(principal)
    message = await get_row(session, readable, message_id)
    end_sequence = await session.scalar(
        readable.with_only_columns(Message.sequence)
        .where(Message.channel_id == message.channel_id, Message.sequence > message.sequence)
        .order_by(Message.sequence)
        .offset(NEWER_MESSAGE_COUNT)
        .limit(1)
    )
    page = await fetch_message_page(
        session,
        SELECT_HISTORY,
        "sequence",
        message.channel_id,
        end_sequence or MAX_SEQUENCE,
        PageQuery(),
    )
    return MessageContext(
        items=page.items, next_cursor=page.next_cursor, has_newer=end_sequence is not None
    )
