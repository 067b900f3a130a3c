"""Runs the packaged Alembic migrations without a configuration file."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from liaise.core.database import create_engine

SCRIPT_DIRECTORY = Path(__file__).parent


def run_upgrade(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(SCRIPT_DIRECTORY))
    command.upgrade(config, "head")


def get_schema_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


async def upgrade_schema(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_upgrade)
    await engine.dispose()


async def is_schema_current(database_url: str) -> bool:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        revision = await connection.run_sync(get_schema_revision)
    await engine.dispose()
    return revision == ScriptDirectory(str(SCRIPT_DIRECTORY)).get_current_head()
