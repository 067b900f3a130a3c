"""Serves the seeded dev app from a temporary database, for browser tests and screenshots.

Each port is served by its own worker process. All of them share the database and the storage.
"""

import asyncio
import os
import signal
import sys
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
from pydantic import AnyHttpUrl

from dev.databases import create_temporary_database
from dev.seed import seed_database
from dev.settings import DevSettings
from liaise.cli import MAX_WEBSOCKET_FRAME_BYTES


@asynccontextmanager
async def create_temporary_settings(port: int) -> AsyncIterator[DevSettings]:
    async with create_temporary_database(DevSettings().database_url) as database_url:
        with TemporaryDirectory() as storage_directory:
            yield DevSettings(
                database_url=database_url,
                storage_directory=Path(storage_directory),
                public_url=AnyHttpUrl(f"http://localhost:{port}"),
            )


@asynccontextmanager
async def run_workers(
    settings: DevSettings, ports: list[int]
) -> AsyncIterator[list[asyncio.subprocess.Process]]:
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "PUBLIC_URL": str(settings.public_url),
    }
    command = [sys.executable, "-m", "uvicorn", "--factory", "dev.app:create_dev_app"]
    options = [
        "--log-level=warning",
        "--ws-per-message-deflate=false",
        f"--ws-max-size={MAX_WEBSOCKET_FRAME_BYTES}",
    ]
    workers = [
        await asyncio.create_subprocess_exec(*command, *options, f"--port={port}", env=environment)
        for port in ports
    ]
    try:
        yield workers
    finally:
        for worker in workers:
            if worker.returncode is None:
                worker.kill()
            await worker.wait()


async def serve_until_signal(
    ports: list[int], seed: Callable[[DevSettings], Awaitable[None]]
) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with create_temporary_settings(ports[0]) as settings:
        await seed(settings)
        async with run_workers(settings, ports):
            await stop_event.wait()


def run_temporary_server(ports: list[int]) -> None:
    asyncio.run(serve_until_signal(ports, seed_database))


if __name__ == "__main__":
    typer.run(run_temporary_server)
