"""Stores contents under random keys. Only `jobs.clean_up_storage` ever unlinks them."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Annotated

import anyio
from fastapi import Depends
from sqlalchemy import update

from liaise.core.clock import get_current_time
from liaise.core.database import AppSessionFactory, SessionFactory
from liaise.core.settings import AppSettings
from liaise.files.models import Blob

MAX_UPLOAD_DURATION = timedelta(hours=24)


def get_blob_path(storage_directory: Path, storage_key: str) -> Path:
    return storage_directory / storage_key[:2] / storage_key


@dataclass(frozen=True)
class Storage:
    session_factory: SessionFactory
    directory: Path

    def get_path(self, storage_key: str) -> Path:
        return get_blob_path(self.directory, storage_key)

    @asynccontextmanager
    async def reserve_key(self) -> AsyncIterator[str]:
        """Yield a new key. Its content is kept afterwards only if a committed row references it.

        The Blob row is committed before any byte is written, so a crash leaves nothing untracked.
        """
        storage_key = secrets.token_hex(16)
        async with self.session_factory.begin() as session:
            reserved_until = get_current_time() + MAX_UPLOAD_DURATION
            session.add(Blob(storage_key=storage_key, reserved_until=reserved_until))
        try:
            yield storage_key
        finally:
            async with self.session_factory.begin() as session:
                await session.execute(
                    update(Blob).where(Blob.storage_key == storage_key).values(reserved_until=None)
                )

    async def create_parent_directory(self, storage_key: str) -> anyio.Path:
        path = anyio.Path(self.get_path(storage_key))
        await path.parent.mkdir(parents=True, exist_ok=True)
        return path

    async def write_bytes(self, storage_key: str, content: bytes) -> None:
        await (await self.create_parent_directory(storage_key)).write_bytes(content)

    async def write_chunks(self, storage_key: str, chunks: AsyncIterable[bytes]) -> int:
        """Return the number of bytes written, once they are on disk."""
        path = await self.create_parent_directory(storage_key)
        async with await path.open("xb") as file:
            async for chunk in chunks:
                await file.write(chunk)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.wrapped.fileno())
            return await file.tell()


async def get_storage(session_factory: AppSessionFactory, settings: AppSettings) -> Storage:
    return Storage(session_factory, settings.storage_directory)


AppStorage = Annotated[Storage, Depends(get_storage)]
