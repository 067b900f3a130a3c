"""Streams the workspace as a ZIP, holding one batch of rows or one chunk of a file at a time."""

import asyncio
import re
from collections.abc import AsyncIterator
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

import anyio
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Select, Table

from liaise.access.principal import Principal
from liaise.core.database import SessionFactory
from liaise.exports.batches import fetch_batches
from liaise.exports.tables import EXCLUDED_COLUMN_NAMES, list_exported_tables, select_exported_files
from liaise.files.models import FileItem
from liaise.files.storage import Storage

CHUNK_BYTES = 1024 * 1024


class ChunkBuffer(RawIOBase):
    """An unseekable output, which makes ZipFile write strictly in order."""

    def __init__(self) -> None:
        self.content = bytearray()

    def write(self, data: Any) -> int:
        self.content += data
        return len(data)

    def take_bytes(self) -> bytes:
        chunk, self.content = bytes(self.content), bytearray()
        return chunk


def get_table(statement: Select[Any]) -> Table:
    table: Table = statement.column_descriptions[0]["entity"].__table__
    return table


async def stream_json_array(
    session_factory: SessionFactory, principal: Principal, statement: Select[Any]
) -> AsyncIterator[bytes]:
    table = get_table(statement)
    columns: dict[str, Any] = {
        column.name: column
        for column in table.c
        if column.computed is None and column.name not in EXCLUDED_COLUMN_NAMES
    }
    # A column that `statement` adds replaces the table's column of the same name.
    columns |= {added["name"]: added["expr"] for added in statement.column_descriptions[1:]}
    keys = [to_camel(name) for name in columns]
    statement = statement.with_only_columns(*columns.values())
    separator = b"\n"
    yield b"["
    async for rows in fetch_batches(session_factory, principal, statement, list(table.primary_key)):
        if rows:
            yield separator + b",\n".join(
                to_json(dict(zip(keys, row, strict=False))) for row in rows
            )
            separator = b",\n"
    yield b"\n]\n"


async def stream_content(file: anyio.AsyncFile[bytes]) -> AsyncIterator[bytes]:
    while chunk := await file.read(CHUNK_BYTES):
        yield chunk


def sanitize_file_name(name: str) -> str:
    """Return one path segment that Windows, macOS and Linux can all extract."""
    return re.sub(r'[\x00-\x1f/\\:*?"<>|]', "_", name).rstrip(". ") or "file"


async def stream_members(
    storage: Storage, principal: Principal
) -> AsyncIterator[tuple[str, AsyncIterator[bytes]]]:
    for statement in list_exported_tables(principal):
        yield (
            f"{get_table(statement).name}.json",
            stream_json_array(storage.session_factory, principal, statement),
        )
    files = select_exported_files(principal).with_only_columns(
        FileItem.id, FileItem.name, FileItem.storage_key
    )
    async for rows in fetch_batches(storage.session_factory, principal, files, [FileItem.id]):
        for row in rows:
            try:
                file = await anyio.open_file(storage.get_path(row.storage_key), "rb")
            except FileNotFoundError:
                # The file was deleted after its batch was read.
                continue
            async with file:
                yield f"files/{row.id}/{sanitize_file_name(row.name)}", stream_content(file)


async def stream_workspace_zip(storage: Storage, principal: Principal) -> AsyncIterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        async for path, chunks in stream_members(storage, principal):
            with archive.open(path, "w", force_zip64=True) as member:
                async for chunk in chunks:
                    await asyncio.to_thread(member.write, chunk)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()
