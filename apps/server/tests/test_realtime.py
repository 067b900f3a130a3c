import pytest
from sqlalchemy import text, update

from liaise.realtime import connections
from liaise.realtime.frames import ServerFrame
from liaise.realtime.listener import APPLICATION_NAME
from liaise.workspaces.models import Membership, MembershipStatus
from tests.support.actor import list_values
from tests.support.chat import create_group, send_attachment, send_message, upload_file
from tests.support.sockets import connect_socket, open_socket


@pytest.fixture
async def channel_id(owner, member):
    return await create_group(owner, member)


@pytest.fixture
async def member_socket(app, member, channel_id):
    async with connect_socket(app, member) as socket:
        yield socket


@pytest.mark.parametrize("frame", ['{"type": "auth", "token": "bad"}', '{"type": "ping"}', "["])
async def test_socket_without_a_valid_token_is_closed(app, frame):
    async with open_socket(app) as socket:
        socket.send_text(frame)
        assert await socket.receive_close_code() == 4401


async def test_ready_carries_the_access_revision_of_each_workspace(app, member, channel_id):
    await member.delete(f"/channels/{channel_id}/members/{member.id}")
    async with connect_socket(app, member) as socket:
        expected = [{"workspaceId": member.workspace_id, "accessRevision": 1}]
        assert socket.ready == {"type": "ready", "data": {"workspaces": expected}}


async def test_open_socket_holds_no_database_connection(app, member_socket):
    assert app.state.engine.pool.checkedout() == 0


async def test_malformed_frames_are_answered_and_leave_the_socket_open(member_socket):
    for frame in ["[", '{"type": "unknown"}', '{"type": "typing"}', '{"type": "ping"}']:
        member_socket.send_text(frame)
    frames = [await member_socket.receive_frame() for _ in range(4)]
    assert list_values(frames, "type") == ["error", "error", "error", "pong"]


async def test_message_of_4000_emoji_is_delivered(owner, channel_id, member_socket):
    message = await send_message(owner, channel_id, "😀" * 4000)
    assert await member_socket.drain_frames() == [{"type": "message.new", "data": message}]


async def test_frames_arrive_in_commit_order_and_match_their_schema(
    owner, channel_id, member_socket
):
    path = f"/messages/{(await send_message(owner, channel_id))['id']}"
    await owner.update(path, body="Edited")
    await owner.delete(path)
    frames = [ServerFrame.model_validate(frame) for frame in await member_socket.drain_frames()]
    expected_types = ["message.new", "message.edit", "message.delete"]
    assert [frame.root.type for frame in frames] == expected_types


async def test_refused_write_publishes_nothing(owner, channel_id, member_socket):
    await owner.post(f"/channels/{channel_id}/messages", attachmentIds=[channel_id])
    assert await member_socket.drain_frames() == []


async def test_removed_member_gets_no_further_event_and_no_file(
    owner, member, channel_id, member_socket
):
    _, file = await send_attachment(member, channel_id)
    await member_socket.drain_frames()
    await owner.delete(f"/channels/{channel_id}/members/{member.id}")
    await send_message(owner, channel_id, "@Mia Member", mentionedUserIds=[member.id])
    assert list_values(await member_socket.drain_frames(), "type") == ["access.changed"]
    assert (await member.get(f"/files/{file['id']}")).status_code == 404


async def test_inactive_membership_gets_no_event(
    owner, member, channel_id, member_socket, session_factory
):
    async with session_factory.begin() as session:
        statement = update(Membership).filter_by(user_id=member.id)
        await session.execute(statement.values(status=MembershipStatus.REMOVED))
    await send_message(owner, channel_id)
    await owner.create_project()
    assert await member_socket.drain_frames() == []


async def test_guest_gets_events_of_shared_items_only(app, owner, guest, project, channel_id):
    async with connect_socket(app, guest) as socket:
        await owner.create_partner()
        await owner.create_task(await owner.create_project("Other"))
        await owner.create_task(project, visibility="staff_only")
        await upload_file(owner, projectId=project["id"], visibility="staff_only")
        await upload_file(owner, channelId=project["channelId"])
        await send_attachment(owner, channel_id)
        task = await owner.create_task(project)
        assert [frame["data"]["id"] for frame in await socket.drain_frames()] == [task["id"]]


async def test_read_state_reaches_only_the_readers_devices(
    app, owner, member, channel_id, member_socket
):
    message = await send_message(owner, channel_id)
    async with connect_socket(app, owner) as owner_socket:
        response = await member.put(f"/channels/{channel_id}/read", messageId=message["id"])
        assert await owner_socket.drain_frames() == []
    assert await member_socket.drain_frames("read") == [{"type": "read", "data": response.json()}]


async def test_repeated_typing_frames_are_delivered_once(app, owner, channel_id, member_socket):
    async with connect_socket(app, owner) as socket:
        for _ in range(3):
            socket.send_frame(type="typing", data={"channelId": channel_id})
        socket.send_frame(type="ping")
        while (await socket.receive_frame())["type"] != "pong":
            continue
    [frame] = await member_socket.drain_frames()
    assert frame["data"]["person"]["displayName"] == "Olivia Owner"


async def test_typing_in_an_unreadable_channel_is_refused(app, guest, channel_id):
    async with connect_socket(app, guest) as socket:
        socket.send_frame(type="typing", data={"channelId": channel_id})
        assert (await socket.receive_frame())["data"]["code"] == "not_found"


async def test_sign_out_closes_the_socket(member, member_socket):
    await member.post("/auth/logout")
    assert await member_socket.receive_close_code() == 4401


async def test_socket_that_stops_reading_is_closed_and_delays_nobody(
    app, owner, channel_id, member_socket, monkeypatch
):
    monkeypatch.setattr(connections, "MAX_QUEUED_FRAMES", 10)
    async with connect_socket(app, owner) as stalled_socket:
        stalled_socket.writable_event.clear()
        for _ in range(15):
            await send_message(owner, channel_id)
        assert len(await member_socket.drain_frames()) == 15
        stalled_socket.writable_event.set()
        assert await stalled_socket.receive_close_code() == 1013


async def test_lost_listener_closes_sockets_and_then_recovers(
    app, owner, member, channel_id, member_socket, session_factory
):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with session_factory() as session:
        await session.execute(statement, {"name": APPLICATION_NAME})
    assert await member_socket.receive_close_code() == 1013
    async with connect_socket(app, member) as socket:
        await send_message(owner, channel_id)
        assert list_values(await socket.drain_frames(), "type") == ["message.new"]
