"""The development server: prepares the database, seeds it once, and serves with reload."""

import typer
import uvicorn

from dev.databases import create_missing_database
from dev.seed import seed_database
from dev.seed.people import DEMO_PASSWORD, TEST_LOGINS
from dev.settings import SERVER_DIRECTORY, DevSettings
from liaise.cli import MAX_WEBSOCKET_FRAME_BYTES, load_settings, run_database_task
from liaise.migrations.runner import upgrade_schema

DATABASE_HINT = "Start PostgreSQL, or set DATABASE_URL in .env (see .env.example)."


async def prepare_database(settings: DevSettings) -> None:
    await create_missing_database(settings.database_url)
    await upgrade_schema(settings.database_url)
    await seed_database(settings)


def run_dev_server(port: int = 8000) -> None:
    run_database_task(prepare_database(load_settings(DevSettings)), DATABASE_HINT)
    typer.echo(f"Test logins, each with the password {DEMO_PASSWORD}")
    for role, email in TEST_LOGINS.items():
        typer.echo(f"  {role:<7}{email}")
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        # Phones on the local network connect to this server.
        host="0.0.0.0",
        port=port,
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "liaise"), str(SERVER_DIRECTORY / "dev")],
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
        access_log=False,
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
