"""Alembic's entry point, for `liaise migrate` and for the `alembic` command."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import liaise
from liaise.core.database import create_engine
from liaise.core.models import Base
from liaise.core.settings import DatabaseSettings


def import_models() -> None:
    for models_path in Path(liaise.__file__).parent.glob("*/models.py"):
        import_module(f"liaise.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    import_models()
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if existing_connection := context.config.attributes.get("connection"):
    run_migrations(existing_connection)
else:
    asyncio.run(connect_and_run_migrations())
