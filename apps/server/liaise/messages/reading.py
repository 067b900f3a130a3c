"""Reads messages with prebuilt statements: one for the rows, and one for the people in them."""

from base64 import urlsafe_b64encode
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, BigInteger, Row, Select, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from liaise.access.messages import select_message_participants, select_readable_messages
from liaise.access.principal import Principal
from liaise.access.rows import get_referenced_rows, get_row
from liaise.channels.locking import get_readable_channel
from liaise.core.pagination import Page, PageQuery, decode_cursor
from liaise.files.models import FileItem
from liaise.messages.models import Message, MessageReaction
from liaise.messages.schemas import (
    MAX_QUOTE_LENGTH,
    ChangesQuery,
    MessageReferences,
    MessageResponse,
    Quote,
    Reaction,
)
from liaise.people.schemas import Person
from liaise.people.service import select_person_columns
from liaise.workspaces.models import Membership

MAX_SEQUENCE = 2**31 - 1

MessageRow = Row[*tuple[Any, ...]]
QuotedMessage = aliased(Message, name="quoted_message")

ATTACHMENT_OBJECT = func.json_build_object(
    *("id", FileItem.id),
    *("name", FileItem.name),
    *("mime_type", FileItem.mime_type),
    *("size_bytes", FileItem.size_bytes),
    *("width", FileItem.width),
    *("height", FileItem.height),
    *("has_thumbnail", FileItem.thumbnail_key.is_not(None)),
)
ATTACHMENTS = select(
    func.json_agg(aggregate_order_by(ATTACHMENT_OBJECT, FileItem.attachment_index), type_=JSON)
).where(FileItem.message_id == Message.id)
REACTION_PAIRS = select(
    func.json_agg(
        aggregate_order_by(
            func.json_build_array(MessageReaction.emoji, MessageReaction.user_id),
            MessageReaction.created_at,
            MessageReaction.user_id,
        ),
        type_=JSON,
    )
).where(MessageReaction.message_id == Message.id)
QUOTE_OBJECT = func.json_build_object(
    *("id", QuotedMessage.id),
    *("sequence", QuotedMessage.sequence),
    *("author_id", QuotedMessage.author_id),
    *("body", func.left(QuotedMessage.body, MAX_QUOTE_LENGTH)),
    *("is_deleted", QuotedMessage.deleted_at.is_not(None)),
    "attachment_count",
    select(func.count()).where(FileItem.message_id == QuotedMessage.id).scalar_subquery(),
    type_=JSON,
)
QUOTE = select(QUOTE_OBJECT).where(QuotedMessage.id == Message.quoted_message_id)

# One statement reads a message and its parts from one snapshot, so they match its revision.
SELECT_MESSAGES = select(
    *Message.__table__.columns,
    ATTACHMENTS.label("attachments"),
    REACTION_PAIRS.label("reaction_pairs"),
    QUOTE.label("quote"),
)
SELECT_MESSAGES_BY_ID = SELECT_MESSAGES.where(
    Message.id == any_(bindparam("message_ids", type_=ARRAY(Uuid())))
).order_by(Message.revision)
SELECT_PAGE = SELECT_MESSAGES.where(Message.channel_id == bindparam("channel_id")).limit(
    bindparam("limit")
)
BOUNDARY = bindparam("boundary", type_=BigInteger())
SELECT_HISTORY = SELECT_PAGE.where(Message.sequence < BOUNDARY).order_by(Message.sequence.desc())
SELECT_CHANGES = SELECT_PAGE.where(Message.revision > BOUNDARY).order_by(Message.revision)
SELECT_PARTICIPANTS = select_person_columns(select_message_participants()).where(
    Membership.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid())))
)


async def load_participants(
    session: AsyncSession, workspace_id: UUID, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, Person]:
    """Return the people that readable messages or private channels name, by id."""
    distinct_ids = [user_id for user_id in set(user_ids) if user_id is not None]
    if not distinct_ids:
        return {}
    connection = await session.connection()
    parameters = {"workspace_id": workspace_id, "user_ids": distinct_ids}
    rows = await connection.execute(SELECT_PARTICIPANTS, parameters)
    return {row.user_id: Person.from_row(row) for row in rows}


def group_reactions(reaction_pairs: list[list[str]]) -> list[Reaction]:
    user_ids_by_emoji: dict[str, list[UUID]] = {}
    for emoji, user_id in reaction_pairs:
        user_ids_by_emoji.setdefault(emoji, []).append(UUID(user_id))
    return [Reaction(emoji=emoji, user_ids=ids) for emoji, ids in user_ids_by_emoji.items()]


def create_message_response(row: MessageRow, people: dict[UUID | None, Person]) -> MessageResponse:
    attachments = row.attachments or []
    quote = row.quote and Quote(**row.quote, author=people[UUID(row.quote["author_id"])])
    return MessageResponse.model_validate(
        {
            **row._asdict(),
            "author": people[row.author_id],
            "mentions": [people[user_id] for user_id in row.mentioned_user_ids],
            "attachment_ids": [attachment["id"] for attachment in attachments],
            "attachments": attachments,
            "quote": quote,
            "reactions": group_reactions(row.reaction_pairs or []),
        }
    )


async def create_message_responses(
    session: AsyncSession, rows: Sequence[MessageRow]
) -> list[MessageResponse]:
    """`rows` belong to one workspace."""
    if not rows:
        return []
    user_ids = [user_id for row in rows for user_id in (row.author_id, *row.mentioned_user_ids)]
    user_ids += [UUID(row.quote["author_id"]) for row in rows if row.quote]
    people = await load_participants(session, rows[0].workspace_id, user_ids)
    return [create_message_response(row, people) for row in rows]


async def load_messages(session: AsyncSession, message_ids: list[UUID]) -> list[MessageResponse]:
    """Load messages of one workspace. The caller has checked who may read them."""
    if not message_ids:
        return []
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(SELECT_MESSAGES_BY_ID, {"message_ids": message_ids})
    return await create_message_responses(session, result.all())


async def load_event_messages(
    session: AsyncSession, event_data: dict[str, Any]
) -> list[MessageResponse]:
    return await load_messages(session, MessageReferences.model_validate(event_data).message_ids)


async def get_message(
    session: AsyncSession, principal: Principal, message_id: UUID
) -> MessageResponse:
    await get_row(session, select_readable_messages(principal), message_id)
    [message] = await load_messages(session, [message_id])
    return message


async def get_referenced_message(
    session: AsyncSession, principal: Principal, channel_id: UUID, message_id: UUID, field_name: str
) -> Message:
    """Fetch the message of channel `channel_id` that field `field_name` names, or answer 422."""
    readable = select_readable_messages(principal).where(Message.channel_id == channel_id)
    [message] = await get_referenced_rows(session, readable, [message_id], field_name)
    return message


async def fetch_message_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_column_name: str,
    channel_id: UUID,
    first_boundary: int,
    query: PageQuery,
) -> Page[MessageResponse]:
    [boundary] = (first_boundary,) if query.cursor is None else decode_cursor(query.cursor, (int,))
    connection = await session.connection()
    parameters = {"channel_id": channel_id, "boundary": boundary, "limit": query.limit + 1}
    rows = (await connection.execute(statement, parameters)).all()
    items = await create_message_responses(session, rows[: query.limit])
    if len(rows) <= query.limit:
        return Page(items=items, next_cursor=None)
    last_key = [getattr(items[-1], sort_column_name)]
    return Page(items=items, next_cursor=urlsafe_b64encode(to_json(last_key)).decode())


async def list_messages(
    session: AsyncSession, principal: Principal, channel_id: UUID, query: PageQuery
) -> Page[MessageResponse]:
    await get_readable_channel(session, principal, channel_id)
    return await fetch_message_page(
        session, SELECT_HISTORY, "sequence", channel_id, MAX_SEQUENCE, query
    )


async def list_changes(
    session: AsyncSession, principal: Principal, channel_id: UUID, query: ChangesQuery
) -> Page[MessageResponse]:
    await get_readable_channel(session, principal, channel_id)
    sequence = 0
    if query.after_message_id is not None:
        message = await get_referenced_message(
            session, principal, channel_id, query.after_message_id, "after_message_id"
        )
        sequence = message.sequence
    return await fetch_message_page(
        session, SELECT_CHANGES, "revision", channel_id, sequence, query
    )
