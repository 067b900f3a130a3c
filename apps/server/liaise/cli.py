"""The operator's commands."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Annotated, Any, NoReturn, TypeVar

import asyncpg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.accounts.commands import create_account, create_reset_link
from liaise.core.database import create_engine, create_session_factory
from liaise.core.errors import ApiError
from liaise.core.settings import DatabaseSettings, Settings
from liaise.feedback.commands import format_feedback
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


def print_command_result(
    settings: DatabaseSettings, command: Callable[[AsyncSession], Awaitable[str]]
) -> None:
    """Run `command` in one transaction, and print its text once that has committed."""

    async def run_command() -> str:
        engine = create_engine(settings.database_url)
        try:
            async with create_session_factory(engine).begin() as session:
                return await command(session)
        finally:
            await engine.dispose()

    try:
        typer.echo(run_database_task(run_command()))
    except ApiError as error:
        exit_with_error(error.message)
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))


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
        # Frames are small, and each socket would compress its own copy.
        ws_per_message_deflate=False,
        # Request targets can contain search text and link secrets.
        access_log=False,
    )


@cli.command("create-account")
def print_new_account_link(email: str, name: Annotated[str, typer.Option()]) -> None:
    """Create an account in any SIGNUP_MODE, and print the link that sets its password."""
    settings = load_settings(Settings)
    print_command_result(settings, lambda session: create_account(session, settings, email, name))


@cli.command("create-reset-link")
def print_reset_link(email: str) -> None:
    """Print a link that sets an account's password. It works once, within 24 hours."""
    settings = load_settings(Settings)
    print_command_result(settings, lambda session: create_reset_link(session, settings, email))


@cli.command("list-feedback")
def print_feedback() -> None:
    """Print the feedback that users have sent, oldest first."""
    print_command_result(load_settings(DatabaseSettings), format_feedback)
