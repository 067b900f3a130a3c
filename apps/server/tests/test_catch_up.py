"""A cached channel, plus events and catch-up, equals a fresh fetch."""

from contextlib import AsyncExitStack

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.chat import create_group, send_attachment, send_message
from tests.support.sockets import connect_socket

WRITES = ["send", "attach", "reply", "edit", "delete", "react", "unreact", "rename", "detach"]
ACTIONS = [*WRITES, "send_own", "disconnect", "connect", "connect_partially"]


class CachingClient:
    """Follows the catch-up rules of docs/realtime.md."""

    def __init__(self, app, actor, channel_id):
        self.app = app
        self.actor = actor
        self.channel_id = channel_id
        self.messages = {}
        self.last_message = None
        self.socket = None
        self.exit_stack = AsyncExitStack()

    def store_message(self, message):
        cached = self.messages.get(message["id"])
        if cached is None or message["revision"] > cached["revision"]:
            self.messages[message["id"]] = message

    def store_and_advance(self, message):
        self.store_message(message)
        if self.last_message is None or message["sequence"] > self.last_message["sequence"]:
            self.last_message = message

    def get_changes_parameters(self):
        after = {"afterMessageId": self.last_message["id"]} if self.last_message else {}
        return {"limit": 2, **after}

    async def fetch_first_changes_page(self):
        path = f"/channels/{self.channel_id}/changes"
        for message in (await self.actor.read(path, **self.get_changes_parameters()))["items"]:
            self.store_and_advance(message)

    async def connect(self):
        if self.socket is None:
            connection = connect_socket(self.app, self.actor)
            self.socket = await self.exit_stack.enter_async_context(connection)
            path = f"/channels/{self.channel_id}/changes"
            for message in await self.actor.read_items(path, **self.get_changes_parameters()):
                self.store_and_advance(message)

    async def apply_frames(self):
        for frame in await self.socket.drain_frames("message.") if self.socket else []:
            self.store_and_advance(frame["data"])

    async def disconnect(self):
        await self.exit_stack.aclose()
        self.socket = None


async def apply_write(author, channel_id, sent_messages, action, index):
    if action == "attach":
        sent_messages.append((await send_attachment(author, channel_id, "x" * (index % 2)))[0])
        return
    if action == "send" or not sent_messages:
        sent_messages.append(await send_message(author, channel_id, f"Text {index}"))
        return
    target = sent_messages[index % len(sent_messages)]
    path = f"/messages/{target['id']}"
    if action == "reply":
        sent_messages.append(await send_message(author, channel_id, quotedMessageId=target["id"]))
    elif action == "edit":
        await author.patch(path, body=f"Edited {index}")
    elif action == "delete":
        await author.delete(path)
    elif action in ("react", "unreact"):
        await author.request("PUT" if action == "react" else "DELETE", f"{path}/reactions/👍")
    else:
        for file_id in target["attachmentIds"]:
            method = "PATCH" if action == "rename" else "DELETE"
            await author.request(method, f"/files/{file_id}", json={"name": f"{index}.txt"})


@seed(4)
@settings(
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    steps=st.lists(
        st.tuples(st.sampled_from(ACTIONS), st.integers(0, 5), st.booleans()),
        min_size=8,
        max_size=25,
    )
)
async def test_cache_with_events_and_catch_up_equals_a_fresh_fetch(app, owner, member, steps):
    channel_id = await create_group(owner, member)
    client = CachingClient(app, member, channel_id)
    sent_messages = []
    async with client.exit_stack:
        await client.connect()
        for action, index, should_apply_frames in steps:
            if action in WRITES:
                await apply_write(owner, channel_id, sent_messages, action, index)
            elif action == "send_own":
                client.store_message(await send_message(member, channel_id))
            elif action == "connect":
                await client.connect()
            else:
                await client.disconnect()
                if action == "connect_partially":
                    await client.fetch_first_changes_page()
            if should_apply_frames:
                await client.apply_frames()
        await client.connect()
        await client.apply_frames()
    fresh_messages = await member.read_items(f"/channels/{channel_id}/messages")
    assert client.messages == {message["id"]: message for message in fresh_messages}
