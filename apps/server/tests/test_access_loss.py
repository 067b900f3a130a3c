"""Rejoining restores nothing, and a member who becomes a guest keeps only the chosen projects."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select, text

from liaise.access.principal import Principal
from liaise.notifications.models import DisabledNotificationKind, Notification
from liaise.people.schemas import MemberUpdate
from liaise.workflows.members import change_role
from liaise.workspaces.models import Role
from tests.support.actor import parse_success
from tests.support.calendar import (
    create_event,
    create_note,
    format_time_range,
    get_time_in,
    read_notification_kinds,
)
from tests.support.chat import create_group, open_private_channel, send_attachment, send_message
from tests.support.factory import PASSWORD
from tests.support.invites import join_by_invite
from tests.support.sockets import connect_socket

SELECT_IS_BLOCKING = text(
    "SELECT count(*) > 0 FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(params=["rejoin", "change_to_guest"])
def reset_access(request, owner, member, project):
    """Ends the member's membership, and leaves them in the workspace and in `project`."""
    path = f"{owner.workspace_path}/members/{member.id}"

    async def rejoin():
        assert (await owner.delete(path)).status_code == 204
        await join_by_invite(owner, member, "member", [project])

    async def change_to_guest():
        await owner.update(path, role="guest", projectIds=[project["id"]])

    return {"rejoin": rejoin, "change_to_guest": change_to_guest}[request.param]


async def test_events_outside_projects_are_not_restored(owner, member, reset_access):
    await create_event(member, invitees=[owner])
    await create_event(owner, invitees=[member])
    await reset_access()
    assert await member.read_items(f"{member.workspace_path}/events") == []
    assert len(await owner.read_items(f"{owner.workspace_path}/events")) == 2


async def test_notes_outside_projects_are_not_restored(owner, member, reset_access):
    await create_note(member, attendeeIds=[owner.id], visibility="shared")
    await create_note(owner, attendeeIds=[member.id], visibility="shared")
    await reset_access()
    assert await member.read_items(f"{member.workspace_path}/notes") == []
    assert len(await owner.read_items(f"{owner.workspace_path}/notes")) == 2


async def test_private_channel_is_not_restored(owner, member, reset_access):
    channel = parse_success(await open_private_channel(owner, member))
    message, file = await send_attachment(member, channel["id"])
    await reset_access()
    reopened = parse_success(await open_private_channel(member, owner))
    assert await member.read_items(f"/channels/{reopened['id']}/messages") == []
    for path in (
        f"/channels/{channel['id']}",
        f"/messages/{message['id']}",
        f"/files/{file['id']}",
    ):
        assert (await member.get(path)).status_code == 404
        assert (await owner.get(path)).status_code == 200


async def test_notifications_are_not_restored(owner, member, project, reset_access):
    await owner.create_task(project, assigneeId=member.id)
    await create_event(owner, project, [member])
    await send_message(owner, project["channelId"])
    assert len(await read_notification_kinds(member)) == 3
    await reset_access()
    assert await read_notification_kinds(member) == []


async def test_guest_who_rejoins_a_project_regains_no_invitation_or_notification(
    owner, guest, project
):
    event = await create_event(owner, project, [guest])
    note = await create_note(owner, project, attendeeIds=[guest.id], visibility="shared")
    await send_message(owner, project["channelId"])
    outside_event = await create_event(owner, invitees=[guest])
    for method in ("DELETE", "PUT"):
        await owner.request(method, f"/projects/{project['id']}/members/{guest.id}")
    assert (await owner.read(f"/events/{event['id']}"))["inviteeIds"] == []
    assert (await owner.read(f"/notes/{note['id']}"))["attendeeIds"] == []
    [notification] = await guest.read_items("/notifications")
    assert notification["sourceId"] == outside_event["id"]


async def test_rejoining_a_channel_restores_no_notification(owner, member):
    channel_id = await create_group(owner, member)
    await send_message(owner, channel_id)
    for method in ("DELETE", "PUT"):
        await owner.request(method, f"/channels/{channel_id}/members/{member.id}")
    assert await read_notification_kinds(member) == []


async def test_deleted_account_keeps_its_messages_and_no_notification_data(
    session_factory, owner, member
):
    channel_id = await create_group(owner, member)
    await send_message(owner, channel_id)
    message = await send_message(member, channel_id)
    await member.put("/account/notification-settings/mention", enabled=False)
    assert (await member.delete("/account", password=PASSWORD)).status_code == 204
    author = (await owner.read(f"/messages/{message['id']}"))["author"]
    assert author["displayName"] == "Former member"
    async with session_factory() as session:
        assert await session.scalar(select(DisabledNotificationKind)) is None
        assert await session.scalar(select(Notification).filter_by(recipient_id=member.id)) is None


async def test_removed_member_gets_access_changed_and_no_further_frame(app, owner, member, project):
    channel_id = await create_group(owner, member)
    async with connect_socket(app, member) as socket:
        await owner.delete(f"{owner.workspace_path}/members/{member.id}")
        assert await socket.drain_frames("access.changed")
        await send_message(owner, channel_id)
        await owner.create_task(project)
        await owner.update(owner.workspace_path, name="Renamed")
        assert await socket.drain_frames() == []


async def test_remote_sign_out_closes_that_devices_socket_only(app, client, member):
    [auth_session] = await member.read_items("/account/auth-sessions")
    credentials = {"email": member.email, "password": PASSWORD}
    async with connect_socket(app, member) as revoked_socket:
        member.token = parse_success(await client.post("/auth/login", json=credentials))["token"]
        async with connect_socket(app, member) as socket:
            await member.delete(f"/account/auth-sessions/{auth_session['id']}")
            assert await revoked_socket.receive_close_code() == 4401
            assert await socket.drain_frames() == []


@pytest.mark.parametrize("collection", ["events", "notes", "channels"])
async def test_row_created_during_a_change_to_guest_is_not_kept(
    session_factory, owner, member, collection
):
    body = {
        "events": {"title": "Review", **format_time_range(get_time_in(20))},
        "notes": {"visibility": "shared"},
        "channels": {"kind": "group", "name": "Team", "memberIds": [owner.id]},
    }[collection]
    path = f"{member.workspace_path}/{collection}"
    principal = Principal(UUID(owner.id), UUID(owner.workspace_id), Role.OWNER)
    async with session_factory.begin() as session:
        await change_role(session, principal, UUID(member.id), MemberUpdate(role=Role.GUEST))
        request = asyncio.create_task(member.post(path, **body))
        while not request.done() and not await session.scalar(SELECT_IS_BLOCKING):
            continue
    assert (await request).status_code == 403
    assert await member.read_items(path) == []
