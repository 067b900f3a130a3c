"""The operator's commands."""

import asyncio
from collections.abc import Coroutine
from typing import Annotated, Any, NoReturn, TypeVar

import asyncpg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from liaise.core.settings import DatabaseSettings, Settings
from liaise.migrations.runner import is_schema_current, upgrade_schema

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")

MAX_WEBSOCKET_FRAME_BYTES = 128 * 1024

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        reasons = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        exit_with_error(f"Invalid environment variables. {'; '.join(reasons)}.")


def run_database_task(task: Coroutine[Any, Any, ResultT], hint: str = "") -> ResultT:
    try:
        return asyncio.run(task)
    except (OSError, asyncpg.PostgresError) as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error}. {hint}")
    except DBAPIError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}. {hint}")


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema to this version."""
    run_database_task(upgrade_schema(load_settings(DatabaseSettings).database_url))
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API."""
    settings = load_settings(Settings)
    if not run_database_task(is_schema_current(settings.database_url)):
        exit_with_error("The database schema does not match this version. Run: liaise migrate")
    uvicorn.run(
        "liaise.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        # Request targets can contain search text and link secrets.
        access_log=False,
    )
