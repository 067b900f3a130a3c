"""The engine, and the one transaction that each request runs in."""

from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 16

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses database_url itself, so libpq options such as sslmode apply.
    connect = partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        # JIT compilation takes longer than any query of this server.
        server_settings={"jit": "off"},
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


# For work that needs its own transaction, or must not hold a connection while it waits.
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def begin_request_transaction(
    session_factory: AppSessionFactory,
) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
RequestSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
