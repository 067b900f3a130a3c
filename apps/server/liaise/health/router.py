import asyncio
import tempfile
from pathlib import Path
from typing import Literal

import asyncpg
from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from liaise.core.database import AppSessionFactory
from liaise.core.errors import ApiError
from liaise.core.schemas import ApiModel
from liaise.core.settings import AppSettings

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


class NotReadyError(ApiError):
    status_code = 503


def write_probe_file(directory: Path) -> None:
    with tempfile.TemporaryFile(dir=directory, buffering=0) as file:
        file.write(b"\0")


@router.get("/health/live")
async def check_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/health/ready")
async def check_readiness(
    session_factory: AppSessionFactory, settings: AppSettings
) -> HealthResponse:
    try:
        async with session_factory() as session:
            await session.execute(select(1))
    except (OSError, SQLAlchemyError, asyncpg.PostgresError):
        raise NotReadyError("database_unavailable", "DATABASE_URL is unreachable.") from None
    try:
        await asyncio.to_thread(write_probe_file, settings.storage_directory)
    except OSError:
        raise NotReadyError("storage_unavailable", "STORAGE_DIRECTORY is not writable.") from None
    return HealthResponse(status="ok")
