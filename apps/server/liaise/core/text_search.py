"""Substring search that ignores case and accents."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal, select

from liaise.core.models import UNICODE_COLLATION


def normalize_text(text: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    return func.lower(func.unaccent(text, type_=Text).collate(UNICODE_COLLATION))


def match_text(column: SQLColumnExpression[str | None], query: str) -> ColumnElement[bool]:
    """Match rows whose `column` contains `query`. No character of `query` is a wildcard."""
    # The subquery makes PostgreSQL normalize `query` once instead of once a row.
    normalized_query = normalize_text(literal(query, Text)).label("query")
    return func.strpos(normalize_text(column), select(normalized_query).scalar_subquery()) > 0


def match_any_label(column: SQLColumnExpression[list[str]], query: str) -> ColumnElement[bool]:
    return match_text(func.array_to_string(column, "\n"), query)
