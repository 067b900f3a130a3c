from datetime import timedelta
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    literal,
)
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.access.rows import get_selected_model
from liaise.core.errors import InvalidFieldError
from liaise.core.pagination import fetch_page
from liaise.core.text_search import match_trigram_text, normalize_text
from liaise.search.planning import SET_PLANNER_OPTIONS, TRIGRAM_COLUMNS, get_scan_conditions
from liaise.search.schemas import ResultType, SearchPage, SearchQuery, SearchResult
from liaise.search.sources import SEARCH_SOURCES

EXCERPT_LENGTH = 160
EXCERPT_PREFIX_LENGTH = 30


def select_excerpt(column: SQLColumnExpression[Any], query: str) -> ColumnElement[str]:
    body = func.coalesce(cast(column, Text), "")
    match_index = func.strpos(normalize_text(body), normalize_text(literal(query, Text)))
    # Normalization can change the length, so the index is scaled back to the original text.
    # The product of two indexes into a long note overflows a 32-bit integer.
    start_index = cast(
        cast(match_index, BigInteger)
        * func.length(body, type_=Integer)
        // func.greatest(func.length(normalize_text(body)), 1, type_=Integer)
        - EXCERPT_PREFIX_LENGTH,
        Integer,
    )
    return case(
        (start_index > 1, func.concat("…", func.substr(body, start_index, EXCERPT_LENGTH))),
        else_=func.left(body, EXCERPT_LENGTH),
    )


async def search_workspace(
    session: AsyncSession, principal: Principal, query: SearchQuery
) -> SearchPage:
    if query.cursor is not None and query.type is None:
        raise InvalidFieldError("cursor", "invalid_cursor", "a cursor needs the type parameter.")
    page = SearchPage(items=[], next_cursor=None, truncated_types=[])
    if not query.query:
        return page
    await session.execute(SET_PLANNER_OPTIONS)
    scan_conditions = await get_scan_conditions(session, principal)
    for result_type in [query.type] if query.type else ResultType:
        source = SEARCH_SOURCES[result_type]
        matches = source.select_matches(principal, query.query)
        sort_column = source.title if source.is_sorted_by_title else source.occurred_at
        if result_type in scan_conditions:
            matches = matches.where(scan_conditions[result_type])
            # An expression keeps PostgreSQL from walking the whole workspace in time order.
            sort_column = sort_column + timedelta(0)
        elif result_type in TRIGRAM_COLUMNS:
            matches = matches.where(match_trigram_text(TRIGRAM_COLUMNS[result_type], query.query))
        row_id = get_selected_model(matches).id
        statement = matches.with_only_columns(
            row_id,
            source.title.label("title"),
            select_excerpt(source.text, query.query).label("excerpt"),
            source.parent_id.label("parent_id"),
            source.parent_name.label("parent_name"),
            source.occurred_at.label("occurred_at"),
        )
        sort_key = (sort_column, row_id)
        rows, next_cursor = await fetch_page(
            session, statement, sort_key, query, descending=not source.is_sorted_by_title
        )
        page.items += [SearchResult(type=result_type, **row._asdict()) for row in rows]
        if next_cursor is not None:
            page.truncated_types.append(result_type)
            page.next_cursor = next_cursor if query.type else None
    return page
