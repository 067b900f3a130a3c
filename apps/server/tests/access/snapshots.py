"""Copies and restores every row of the database, so that the scenario is built only once."""

from sqlalchemy import text

from liaise.core.models import Base


async def take_snapshot(session_factory):
    """Return each table's rows as JSON text, by table name."""
    columns = ", ".join(
        f"(SELECT json_agg(t ORDER BY t::text)::text FROM {name} t) AS {name}"
        for name in Base.metadata.tables
    )
    async with session_factory() as session:
        return (await session.execute(text(f"SELECT {columns}"))).one()._asdict()


def format_insert(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
    rows = f"CAST(CAST(:{table.name} AS text) AS json)"
    return (
        f"INSERT INTO {table.name} ({columns}) OVERRIDING SYSTEM VALUE SELECT {columns} "
        f"FROM json_populate_recordset(NULL::{table.name}, {rows})"
    )


def combine_statements(statements):
    """Foreign keys are checked at the end of a statement, so table order does not matter."""
    clauses = ", ".join(f"step_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"WITH {clauses} SELECT 1")


async def clear_database(session):
    await session.execute(
        combine_statements(f"DELETE FROM {name}" for name in Base.metadata.tables)
    )


async def restore_snapshot(session_factory, snapshot):
    async with session_factory.begin() as session:
        await clear_database(session)
        inserts = map(format_insert, Base.metadata.tables.values())
        await session.execute(combine_statements(inserts), snapshot)
