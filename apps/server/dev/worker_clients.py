"""Starts workers on free loopback ports and connects to them, for tests and benchmarks."""

import asyncio
import json
import socket
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass

import httpx
from websockets.asyncio.client import ClientConnection, connect

from dev.settings import DevSettings
from dev.temporary_server import run_workers

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


@dataclass
class Worker:
    process_id: int
    port: int
    client: httpx.AsyncClient

    async def connect_socket(
        self, token: str, compression: str | None = "deflate"
    ) -> ClientConnection:
        """Return a socket that has received `ready`."""
        url = f"ws://{HOST}:{self.port}/ws"
        websocket = await connect(url, compression=compression, proxy=None)
        await websocket.send(json.dumps({"type": "auth", "token": token}))
        await websocket.recv()
        return websocket


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        servers = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)]
        return [server.getsockname()[1] for server in servers]


async def wait_until_serving(client: httpx.AsyncClient) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            try:
                await client.get("/health/live")
                return
            except httpx.ConnectError:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def start_workers(settings: DevSettings, worker_count: int) -> AsyncIterator[list[Worker]]:
    ports = find_free_ports(worker_count)
    clients = [
        httpx.AsyncClient(
            base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        for port in ports
    ]
    async with run_workers(settings, ports) as processes:
        try:
            await asyncio.gather(*map(wait_until_serving, clients))
            process_ids = [process.pid for process in processes]
            yield list(map(Worker, process_ids, ports, clients))
        finally:
            await asyncio.gather(*(client.aclose() for client in clients))
