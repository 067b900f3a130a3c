"""Behaviour that only shows with real server processes and TCP connections."""

import asyncio
import json
from copy import copy
from tempfile import TemporaryFile

import pytest

from dev.worker_clients import start_workers
from liaise.files.schemas import MAX_FILE_BYTES
from tests.support.chat import (
    create_group,
    declare_file,
    encode_image,
    put_content,
    send_attachment,
    send_message,
    upload_file,
)

MAX_MEMORY_GROWTH_BYTES = 30 * 1024 * 1024
SAMPLE_INTERVAL_SECONDS = 0.02


@pytest.fixture(scope="module")
async def workers(settings):
    async with start_workers(settings, 2) as workers:
        yield workers


def bind_actor(actor, worker):
    bound_actor = copy(actor)
    bound_actor.client = worker.client
    return bound_actor


async def receive_new_message(websocket):
    async with asyncio.timeout(30):
        while (frame := json.loads(await websocket.recv()))["type"] != "message.new":
            continue
    return frame["data"]


async def read_resident_bytes(process_id):
    command = ["ps", "-o", "rss=", "-p", str(process_id)]
    process = await asyncio.create_subprocess_exec(*command, stdout=asyncio.subprocess.PIPE)
    return int((await process.communicate())[0]) * 1024


async def measure_memory_growth(process_id, coroutine):
    samples = [await read_resident_bytes(process_id)]
    task = asyncio.create_task(coroutine)
    while not task.done():
        await asyncio.wait([task], timeout=SAMPLE_INTERVAL_SECONDS)
        samples.append(await read_resident_bytes(process_id))
    return task.result(), max(samples) - samples[0]


async def count_downloaded_bytes(actor, file):
    headers = {"Authorization": f"Bearer {actor.token}"}
    async with actor.client.stream("GET", f"/files/{file['id']}", headers=headers) as response:
        return sum([len(chunk) async for chunk in response.aiter_raw()])


async def test_image_sent_to_one_worker_is_delivered_by_another(workers, owner, member):
    channel_id = await create_group(owner, member)
    async with await workers[1].connect_socket(member.token) as websocket:
        sender = bind_actor(owner, workers[0])
        await send_attachment(sender, channel_id, content=encode_image(), mimeType="image/png")
        [attachment] = (await receive_new_message(websocket))["attachments"]
    response = await bind_actor(member, workers[1]).get(f"/files/{attachment['id']}/thumbnail")
    assert response.status_code == 200


async def test_delivery_continues_while_another_socket_has_stopped_reading(workers, owner, member):
    channel_id = await create_group(owner, member)
    stalled_socket = await workers[0].connect_socket(owner.token, compression=None)
    stalled_socket.transport.pause_reading()
    async with await workers[0].connect_socket(member.token) as websocket:
        # 400 frames of 16 KB exceed the kernel's socket buffers.
        for _ in range(400):
            message = await send_message(owner, channel_id, "😀" * 4000)
            assert (await receive_new_message(websocket))["id"] == message["id"]
    stalled_socket.transport.abort()


async def test_200_mb_upload_and_download_each_raise_memory_by_less_than_30_mb(workers, owner):
    actor, process_id = bind_actor(owner, workers[0]), workers[0].process_id
    await count_downloaded_bytes(actor, await upload_file(actor))
    file = (await declare_file(actor, MAX_FILE_BYTES)).json()
    with TemporaryFile() as content:
        content.truncate(MAX_FILE_BYTES)
        upload = put_content(actor, file["uploadUrl"], content)
        _, upload_growth = await measure_memory_growth(process_id, upload)
    download = count_downloaded_bytes(actor, file)
    size_bytes, download_growth = await measure_memory_growth(process_id, download)
    assert size_bytes == MAX_FILE_BYTES
    assert max(upload_growth, download_growth) < MAX_MEMORY_GROWTH_BYTES
