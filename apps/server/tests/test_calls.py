import asyncio
import json
import os
import signal

import pytest
from sqlalchemy import func, select

from dev.worker_clients import start_workers
from liaise.calls.jobs import expire_call_rows, renew_call_heartbeats
from liaise.calls.models import CallSignal
from tests.support.actor import get_field_errors, list_values
from tests.support.calendar import create_event, create_note, freeze_time, get_time_in, set_rsvp
from tests.support.calls import (
    get_join_error,
    join_call,
    read_call,
    receive_data,
    send_and_wait,
    start_call,
    start_event_call,
)
from tests.support.chat import create_group, open_private_channel
from tests.support.sockets import connect_socket


@pytest.fixture
async def channel_id(owner, member):
    return await create_group(owner, member)


@pytest.fixture
async def call(owner, channel_id):
    return await start_call(owner, channel_id)


@pytest.fixture
async def pair(app, owner, member, call):
    """The sockets of the owner and of the member, who joined in that order."""
    async with join_call(app, owner, call) as first, join_call(app, member, call) as second:
        yield first, second


async def test_concurrent_starts_share_one_call(owner, member, channel_id):
    path = f"/channels/{channel_id}/calls"
    responses = await asyncio.gather(*(a.post(path, mode="audio") for a in [owner, member] * 2))
    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert len({response.json()["id"] for response in responses}) == 1


async def test_call_started_reaches_only_channel_members(app, owner, member, guest, channel_id):
    async with connect_socket(app, member) as inside, connect_socket(app, guest) as outside:
        call = await start_call(owner, channel_id)
        assert (await receive_data(inside, "call.started"))["id"] == call["id"]
        assert await outside.drain_frames("call.") == []


async def test_archived_project_starts_no_call(owner, project):
    event = await create_event(owner, project, hasCall=True)
    await owner.update(f"/projects/{project['id']}", archived=True)
    for path in (f"/channels/{project['channelId']}", f"/events/{event['id']}"):
        assert (await owner.post(f"{path}/calls", mode="audio")).json()[
            "code"
        ] == "project_archived"


async def test_event_without_call_room_starts_no_call(owner):
    response = await owner.post(f"/events/{(await create_event(owner))['id']}/calls", mode="video")
    assert (response.status_code, response.json()["code"]) == (409, "event_has_no_call")


async def test_private_call_is_titled_with_the_other_person(owner, member):
    call = await start_call(owner, (await open_private_channel(owner, member)).json()["id"])
    assert (call["title"], (await read_call(member, call))["title"]) == (
        "Mia Member",
        "Olivia Owner",
    )


async def test_event_call_names_its_event_and_project(owner, project):
    call = await start_event_call(owner, await create_event(owner, project, hasCall=True))
    assert (call["title"], call["projectId"]) == ("Launch review", project["id"])


async def test_call_is_incoming_until_joined(app, member, call):
    assert (call["isIncoming"], (await read_call(member, call))["isIncoming"]) == (False, True)
    async with join_call(app, member, call):
        assert not (await read_call(member, call))["isIncoming"]


async def test_event_call_is_incoming_only_for_attending_followers(owner, member, guest, project):
    event = await create_event(owner, project, [guest], hasCall=True)
    call = await start_event_call(owner, event)
    assert [(await read_call(a, call))["isIncoming"] for a in (guest, member)] == [True, False]
    await set_rsvp(guest, event, "no")
    assert not (await read_call(guest, call))["isIncoming"]


async def test_non_member_cannot_join(app, guest, other_owner, call):
    assert [await get_join_error(app, a, call) for a in (guest, other_owner)] == ["not_found"] * 2


async def test_later_participant_offers(pair):
    first, second = pair
    peers = [await receive_data(socket, "call.peer_open") for socket in pair]
    assert [(peer["peerId"], peer["isOfferer"]) for peer in peers] == [
        (second.participant_id, False),
        (first.participant_id, True),
    ]


async def test_description_over_the_notify_limit_is_relayed_with_its_mids(pair):
    first, second = pair
    sdp = "v=0\r\na=mid:0\r\na=mid:1\r\n" + "a=x\0\r\n" * 5000
    await send_and_wait(
        second, "call.description", peerId=first.participant_id, type="offer", sdp=sdp
    )
    assert await receive_data(first, "call.description") == {
        "peerId": second.participant_id,
        "type": "offer",
        "sdp": sdp,
        "participantIdsByMid": {"0": second.participant_id, "1": second.participant_id},
    }


async def test_signal_does_not_reach_another_call(app, pair, guest, project):
    first, _ = pair
    async with join_call(app, guest, await start_call(guest, project["channelId"])) as other:
        await send_and_wait(other, "call.candidate", peerId=first.participant_id, candidate="c")
    assert await first.drain_frames("call.candidate") == []


async def test_signal_without_join_is_refused(app, pair, guest):
    async with connect_socket(app, guest) as socket:
        data = {"peerId": pair[0].participant_id, "candidate": "c"}
        socket.send_frame(type="call.candidate", data=data)
        assert (await receive_data(socket, "error"))["code"] == "not_in_call"


async def test_subscription_starts_and_stops_a_peers_video(pair):
    first, second = pair
    for participant_ids in ([first.participant_id], [first.participant_id], []):
        await send_and_wait(second, "call.subscribe_video", participantIds=participant_ids)
    frames = await first.drain_frames("call.send_video")
    assert [frame["data"]["isVideoRequested"] for frame in frames] == [True, False]


async def test_subscription_to_ten_participants_is_refused(pair):
    first, second = pair
    data = {"participantIds": [first.participant_id] * 10}
    second.send_frame(type="call.subscribe_video", data=data)
    assert "participantIds" in (await receive_data(second, "error"))["message"]


async def test_media_state_reaches_other_participants(pair):
    first, second = pair
    await send_and_wait(second, "call.state", isMuted=True)
    state = await receive_data(first, "call.state")
    assert (state["id"], state["isMuted"]) == (second.participant_id, True)


async def test_guest_receives_no_name_of_an_unknown_participant(app, factory, owner, guest):
    rival = await factory.create_guest(owner, "Rita Rival")
    call = await start_event_call(
        owner, await create_event(owner, None, [guest, rival], hasCall=True)
    )
    async with join_call(app, rival, call), join_call(app, guest, call) as socket:
        unknown, own = (await receive_data(socket, "call.participants"))["participants"]
    assert (unknown["person"], own["person"]["userId"]) == (None, guest.id)


async def test_second_device_replaces_the_first(app, owner, call):
    async with join_call(app, owner, call) as first, join_call(app, owner, call):
        assert (await receive_data(first, "call.error"))["code"] == "joined_elsewhere"
        assert (await read_call(owner, call))["participantCount"] == 1


async def test_call_ends_when_the_last_participant_leaves(app, owner, channel_id, call, pair):
    await send_and_wait(pair[0], "call.leave")
    assert (await read_call(owner, call))["endedAt"] is None
    await send_and_wait(pair[1], "call.leave")
    [ended] = await owner.read_items(f"/channels/{channel_id}/calls")
    assert (bool(ended["endedAt"]), ended["participantCount"], ended["attendeeCount"]) == (
        True,
        0,
        2,
    )
    assert await get_join_error(app, owner, call) == "call_ended"


async def test_closed_socket_leaves(app, owner, member, call):
    async with join_call(app, owner, call) as first:
        async with join_call(app, member, call) as second:
            await receive_data(first, "call.peer_open")
        assert (await receive_data(first, "call.peer_close"))["peerId"] == second.participant_id


@pytest.fixture
async def disconnected_call(app, owner, call):
    async with join_call(app, owner, call):
        pass
    assert (await read_call(owner, call))["endedAt"]
    return call


async def test_rejoin_resumes_a_call_that_a_disconnect_ended(app, owner, disconnected_call):
    async with join_call(app, owner, disconnected_call):
        assert (await read_call(owner, disconnected_call))["endedAt"] is None


async def test_call_is_not_resumed_after_the_timeout(app, owner, disconnected_call):
    with freeze_time(get_time_in(2)):
        assert await get_join_error(app, owner, disconnected_call) == "call_ended"


async def test_call_is_not_resumed_beside_a_newer_one(app, owner, channel_id, disconnected_call):
    await start_call(owner, channel_id)
    assert await get_join_error(app, owner, disconnected_call) == "call_ended"


async def test_timed_out_participant_is_told_to_rejoin(session_factory, pair):
    with freeze_time(get_time_in(1)):
        await expire_call_rows(session_factory)
    assert (await receive_data(pair[0], "call.error"))["code"] == "call_interrupted"


async def test_call_ends_after_its_worker_is_killed(settings, session_factory, owner, channel_id):
    async with start_workers(settings, 1) as [worker]:
        websocket = await worker.connect_socket(owner.token)
        call = await start_call(owner, channel_id)
        await websocket.send(json.dumps({"type": "call.join", "data": {"callId": call["id"]}}))
        async with asyncio.timeout(30):
            while json.loads(await websocket.recv())["type"] != "call.joined":
                continue
        os.kill(worker.process_id, signal.SIGKILL)
        await websocket.wait_closed()
    assert (await read_call(owner, call))["endedAt"] is None
    with freeze_time(get_time_in(1)):
        await expire_call_rows(session_factory)
    assert (await read_call(owner, call))["endedAt"]


async def test_heartbeat_keeps_participants(app, session_factory, owner, call, pair):
    with freeze_time(get_time_in(1)):
        await renew_call_heartbeats(app.state.call_registry)
        await expire_call_rows(session_factory)
    assert (await read_call(owner, call))["participantCount"] == 2


async def test_call_that_nobody_joins_ends_with_no_length(session_factory, owner, call):
    with freeze_time(get_time_in(1)):
        await expire_call_rows(session_factory)
    assert (await read_call(owner, call))["endedAt"] == call["startedAt"]


async def test_old_signals_are_deleted(session_factory, pair):
    await send_and_wait(pair[1], "call.candidate", peerId=pair[0].participant_id, candidate="c")
    await receive_data(pair[0], "call.candidate")
    with freeze_time(get_time_in(1)):
        await expire_call_rows(session_factory)
    async with session_factory() as session:
        assert await session.scalar(select(func.count(CallSignal.id))) == 0


async def expect_drop(remaining, dropped):
    assert (await receive_data(dropped, "call.error"))["code"] == "not_found"
    assert (await receive_data(remaining, "call.peer_close"))["peerId"] == dropped.participant_id


async def test_removal_from_the_channel_drops_the_participant(owner, member, channel_id, pair):
    await owner.delete(f"/channels/{channel_id}/members/{member.id}")
    await expect_drop(*pair)


async def test_removal_from_the_workspace_drops_the_participant(owner, member, pair):
    await owner.delete(f"{owner.workspace_path}/members/{member.id}")
    await expect_drop(*pair)


async def test_removal_from_the_project_drops_staff_from_its_channel(app, owner, member, project):
    path = f"/projects/{project['id']}/members/{member.id}"
    await owner.put(path)
    call = await start_call(owner, project["channelId"])
    async with join_call(app, owner, call) as first, join_call(app, member, call) as second:
        await owner.delete(path)
        await expect_drop(first, second)


async def test_making_the_event_staff_only_drops_a_guest(app, owner, guest, project):
    event = await create_event(owner, project, hasCall=True)
    call = await start_event_call(owner, event)
    async with join_call(app, owner, call) as first, join_call(app, guest, call) as second:
        await owner.update(f"/events/{event['id']}", visibility="staff_only")
        await expect_drop(first, second)


async def test_sign_out_drops_the_participant(member, pair):
    await member.post("/auth/logout")
    assert (await receive_data(pair[0], "call.peer_close"))["peerId"] == pair[1].participant_id


async def test_deleting_the_channel_drops_everyone(owner, channel_id, pair):
    await owner.delete(f"/channels/{channel_id}")
    assert [(await receive_data(s, "call.error"))["code"] for s in pair] == ["not_found"] * 2


async def test_call_returns_the_callers_own_note(owner, member, call):
    note = await create_note(owner, callId=call["id"], attendeeIds=[member.id])
    assert note["callId"] == call["id"]
    assert [(await read_call(a, call))["noteId"] for a in (owner, member)] == [note["id"], None]


async def test_call_lists_everyone_who_has_joined(owner, member, call, pair):
    await send_and_wait(pair[1], "call.leave")
    attendees = (await read_call(owner, call))["attendees"]
    assert list_values(attendees, "userId") == [member.id, owner.id]


async def test_note_cannot_link_an_unreadable_call(guest, call):
    response = await guest.post(f"{guest.workspace_path}/notes", callId=call["id"])
    assert get_field_errors(response) == {"callId": "not_found"}
