"""Substring search that ignores case and accents.

The migration defines the SQL function `create_search_text(text[])`, which joins and normalizes,
and `create_trigram_text(text[])`, which also maps the result to what pg_trgm indexes.
"""

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import MappedColumn, mapped_column


def create_search_column(texts_sql: str) -> MappedColumn[str]:
    """A stored column with the normalized form of the SQL array `texts_sql`."""
    expression = Computed(f"create_search_text({texts_sql})", persisted=True)
    return mapped_column(expression, deferred=True, deferred_raiseload=True)


def create_trigram_column(texts_sql: str) -> MappedColumn[str]:
    """The lossy, indexable companion of a search column. Name it `trigram_text`."""
    expression = Computed(f"create_trigram_text({texts_sql})", persisted=True)
    return mapped_column(expression, deferred=True, deferred_raiseload=True)


def create_trigram_index() -> Index:
    operator_classes = {"trigram_text": "gin_trgm_ops"}
    return Index(
        None,
        "trigram_text",
        postgresql_using="gin",
        postgresql_ops=operator_classes,
        # In kB. Every search scans the pending list, and one insert pays for merging it.
        postgresql_with={"gin_pending_list_limit": 256},
    )


def match_trigram_text(trigram_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match a superset of `match_search_text` through the index."""
    return trigram_text.contains(
        func.create_trigram_text(array([literal(query, Text)]), type_=Text)
    )


def normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.create_search_text(array([text]), type_=Text)


def match_search_text(search_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalized `search_text` contains `query`, which has no wildcards."""
    # The subquery makes PostgreSQL normalize `query` once instead of once a row.
    normalized_query = select(normalize_text(literal(query, Text))).scalar_subquery()
    return func.strpos(search_text, normalized_query) > 0


def match_text(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """For a column of few rows, which is normalized at each search."""
    return match_search_text(normalize_text(column), query)
