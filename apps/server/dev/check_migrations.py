"""Runs `alembic check` against a temporary database: fails if models and migrations differ."""

import asyncio
import os
import sys

from dev.databases import create_temporary_database
from dev.settings import DevSettings


async def check_migrations() -> int:
    async with create_temporary_database(DevSettings().database_url) as database_url:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            "alembic",
            "check",
            env=os.environ | {"DATABASE_URL": database_url},
        )
        return await process.wait()


if __name__ == "__main__":
    sys.exit(asyncio.run(check_migrations()))
