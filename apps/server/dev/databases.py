"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

from liaise.core.database import CONNECT_TIMEOUT_SECONDS
from liaise.migrations.runner import upgrade_schema


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


async def run_database_command(database_url: str, command_format: str) -> None:
    """Run `command_format`, whose %I stands for the database that `database_url` names."""
    maintenance_url = replace_database_name(database_url, "postgres")
    connection = await asyncpg.connect(maintenance_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        command = await connection.fetchval(
            "SELECT format($1, $2::text)", command_format, get_database_name(database_url)
        )
        await connection.execute(command)
    finally:
        await connection.close()


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        command_format = "CREATE DATABASE %I ENCODING 'UTF8' TEMPLATE template0"
        await run_database_command(database_url, command_format)


@asynccontextmanager
async def create_temporary_database(server_url: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database beside `server_url`, and drop it afterwards."""
    database_url = replace_database_name(server_url, f"liaise_temporary_{uuid4().hex}")
    await create_missing_database(database_url)
    try:
        await upgrade_schema(database_url)
        yield database_url
    finally:
        await run_database_command(database_url, "DROP DATABASE %I WITH (FORCE)")
