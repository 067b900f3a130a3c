import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

from liaise.core.schemas import ApiModel
from liaise.realtime.publisher import Audience, publish_event

RECEIVE_TIMEOUT_SECONDS = 20


class AsgiSocket:
    """A WebSocket client that calls the ASGI application in the test's event loop."""

    def __init__(self, app, user_id):
        self.app = app
        self.user_id = user_id
        self.inbound = asyncio.Queue()
        self.outbound = asyncio.Queue()
        self.writable_event = asyncio.Event()
        self.writable_event.set()
        self.ready = None

    async def accept_message(self, message):
        await self.writable_event.wait()
        self.outbound.put_nowait(message)

    def send_text(self, text):
        self.inbound.put_nowait({"type": "websocket.receive", "text": text})

    def send_frame(self, **frame):
        self.send_text(json.dumps(frame))

    async def receive_message(self):
        return await asyncio.wait_for(self.outbound.get(), RECEIVE_TIMEOUT_SECONDS)

    async def receive_frame(self):
        return json.loads((await self.receive_message())["text"])

    async def receive_close_code(self):
        while (message := await self.receive_message())["type"] != "websocket.close":
            continue
        return message["code"]

    async def drain_frames(self, type_prefix=""):
        """Return the frames of everything committed so far. A marker event shows the end."""
        marker_type = f"marker.{uuid4()}"
        async with self.app.state.session_factory.begin() as session:
            await publish_event(session, Audience(user_ids=[self.user_id]), marker_type, ApiModel())
        frames = []
        while (frame := await self.receive_frame())["type"] != marker_type:
            frames.append(frame)
        frames = [frame for frame in frames if not frame["type"].startswith("marker.")]
        return [frame for frame in frames if frame["type"].startswith(type_prefix)]


@asynccontextmanager
async def open_socket(app, user_id=None):
    socket = AsgiSocket(app, user_id)
    scope = {"type": "websocket", "path": "/ws", "headers": [], "query_string": b""}
    socket.inbound.put_nowait({"type": "websocket.connect"})
    task = asyncio.create_task(app(scope, socket.inbound.get, socket.accept_message))
    try:
        assert (await socket.receive_message())["type"] == "websocket.accept"
        yield socket
    finally:
        socket.writable_event.set()
        socket.inbound.put_nowait({"type": "websocket.disconnect", "code": 1000})
        await task


@asynccontextmanager
async def connect_socket(app, actor):
    """Yield an authenticated socket that has no frames from earlier writes."""
    async with open_socket(app, actor.id) as socket:
        socket.send_frame(type="auth", token=actor.token)
        socket.ready = await socket.receive_frame()
        await socket.drain_frames()
        yield socket
