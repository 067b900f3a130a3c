from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from liaise.notifications.jobs import push_notifications
from liaise.notifications.push import WebSocketPushSender
from tests.support.actor import list_values, parse_success
from tests.support.calendar import collect_pushes, read_notification_kinds
from tests.support.chat import create_group, open_private_channel, send_attachment, send_message
from tests.support.sockets import connect_socket


@pytest.fixture
async def channel_id(owner, member):
    return await create_group(owner, member)


async def read_texts(actor):
    return [(row["title"], row["body"]) for row in await actor.read_items("/notifications")]


async def test_private_message_notifies_the_other_person_only(owner, member):
    channel = parse_success(await open_private_channel(owner, member))
    await send_message(owner, channel["id"])
    [row] = await member.read_items("/notifications")
    assert (row["kind"], row["title"], row["body"]) == ("private_message", "Olivia Owner", "Hello")
    assert row["target"] == {"type": "channel", "id": channel["id"]}
    assert await read_notification_kinds(owner) == []


async def test_project_channel_is_titled_by_its_project(owner, guest, project):
    await send_attachment(owner, project["channelId"])
    assert await read_texts(guest) == [("Spring launch", "Olivia Owner: Sent an attachment")]


async def test_mention_replaces_the_group_notification(owner, member, guest):
    channel_id = await create_group(owner, member, guest)
    await send_message(owner, channel_id, mentionedUserIds=[member.id])
    assert await read_texts(member) == [("Launch team", "Olivia Owner mentioned you: Hello")]
    assert await read_notification_kinds(guest) == ["group_message"]


async def test_muted_channel_notifies_of_mentions_only(owner, member, channel_id):
    await member.update(f"/channels/{channel_id}", isMuted=True)
    await send_message(owner, channel_id)
    await send_message(owner, channel_id, mentionedUserIds=[member.id])
    assert await read_notification_kinds(member) == ["mention"]


@pytest.mark.parametrize(
    ("disabled_kind", "expected_kinds"),
    [("mention", ["group_message", "group_message"]), ("group_message", ["mention"])],
)
async def test_disabled_kind_leaves_the_other(
    owner, member, channel_id, disabled_kind, expected_kinds
):
    await member.put(f"/account/notification-settings/{disabled_kind}", enabled=False)
    await send_message(owner, channel_id)
    with travel_minutes(1):
        await send_message(owner, channel_id, mentionedUserIds=[member.id])
    assert await read_notification_kinds(member) == expected_kinds


def travel_minutes(minute_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(minutes=minute_count), tick=False)


async def test_reading_marks_that_channel_up_to_the_message(owner, member, channel_id):
    await send_message(owner, await create_group(owner, member), "Other")
    messages = []
    for minute_count, body in enumerate("ABC"):
        with travel_minutes(minute_count):
            messages.append(await send_message(owner, channel_id, body))
    parse_success(await member.put(f"/channels/{channel_id}/read", messageId=messages[1]["id"]))
    unread = await member.read_items("/notifications", unread=True)
    assert list_values(unread, "body") == ["Olivia Owner: C", "Olivia Owner: Other"]


async def test_someone_who_left_gets_nothing(session_factory, owner, member, channel_id):
    await send_message(owner, channel_id, mentionedUserIds=[member.id])
    await member.delete(f"/channels/{channel_id}/members/{member.id}")
    await send_message(owner, channel_id, mentionedUserIds=[member.id])
    assert await read_notification_kinds(member) == []
    assert await collect_pushes(session_factory, "mention") == []


async def test_text_follows_an_edit_and_disappears_with_the_message(owner, member, channel_id):
    path = f"/messages/{(await send_message(owner, channel_id))['id']}"
    await owner.update(path, body="Corrected")
    assert await read_texts(member) == [("Launch team", "Olivia Owner: Corrected")]
    await owner.delete(path)
    assert await read_texts(member) == []


async def test_alert_of_a_4000_emoji_message_reaches_only_the_recipients_socket(
    app, session_factory, owner, member, guest, channel_id
):
    async with connect_socket(app, member) as socket, connect_socket(app, guest) as guest_socket:
        message = await send_message(owner, channel_id, "🎉" * 4000)
        await push_notifications(session_factory, WebSocketPushSender(session_factory))
        [frame] = await socket.drain_frames("notification.new")
        assert frame["data"]["sourceId"] == message["id"]
        assert await guest_socket.drain_frames() == []


async def test_burst_of_group_messages_notifies_once(owner, member, channel_id):
    with travel_minutes(0):
        for body in "AB":
            await send_message(owner, channel_id, body)
    assert await read_texts(member) == [("Launch team", "Olivia Owner: A")]


async def test_group_notifies_again_once_it_has_been_read(owner, member, channel_id):
    with travel_minutes(0):
        message = await send_message(owner, channel_id, "A")
        await member.put(f"/channels/{channel_id}/read", messageId=message["id"])
        await send_message(owner, channel_id, "B")
    unread = await member.read_items("/notifications", unread=True)
    assert list_values(unread, "body") == ["Olivia Owner: B"]
