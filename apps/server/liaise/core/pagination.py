"""Keyset pagination. A cursor holds the sort key of the last row of its page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BigInteger, Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.errors import InvalidFieldError
from liaise.core.fields import Instant, NoNul
from liaise.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

# A client can forge a cursor, so its values are limited to what PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, NoNul],
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    datetime: Instant,
}

ItemT = TypeVar("ItemT")


class PageQuery(ApiModel):
    cursor: str | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    tuple_type: Any = tuple
    return TypeAdapter(tuple_type[*(CURSOR_VALUE_TYPES.get(t, t) for t in value_types)])


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "expected the nextCursor of a page of this list."
        ) from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_key: Sequence[SQLColumnExpression[Any]],
    page: PageQuery,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the cursor of the next page.

    `sort_key` must be unique and contain no NULL. Its values are appended to each row.
    """
    columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if page.cursor is not None:
        values = decode_cursor(page.cursor, tuple(column.type.python_type for column in columns))
        parameters = [
            literal(value, BigInteger() if type(value) is int else column.type)
            for value, column in zip(values, columns, strict=True)
        ]
        key, boundary = tuple_(*sort_key), tuple_(*parameters)
        statement = statement.where(key < boundary if descending else key > boundary)

    ordering = [column.desc() if descending else column.asc() for column in columns]
    statement = statement.add_columns(*columns).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_key = tuple(rows[page.limit - 1][-len(columns) :])
    return rows[: page.limit], urlsafe_b64encode(to_json(last_key)).decode()
