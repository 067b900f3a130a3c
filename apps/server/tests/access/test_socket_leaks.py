"""The owner makes every change of the matrix while the inside guest's socket is open."""

import json

from liaise.notifications.jobs import push_notifications
from liaise.notifications.push import WebSocketPushSender
from tests.access.entries import ENTRIES
from tests.support.sockets import connect_socket

# This entry makes the guest staff.
PROMOTION = "updateMember-workspace-inside_guest"
# A guest reads no row of any other entity.
ENTITY_PATHS = {
    "workspace": "/workspaces/{id}",
    "member": "/workspaces/{workspaceId}/members/{id}",
    "project": "/projects/{id}",
    "task": "/tasks/{id}",
    "channel": "/channels/{id}",
    "file": "/files/{id}/metadata",
    "event": "/events/{id}",
    "note": "/notes/{id}",
}


async def list_frame_leaks(scenario, frame):
    """A changed row must have been readable before the change, or be readable after it."""
    data = frame["data"]
    if frame["type"] != "entity.changed":
        return scenario.list_leaks(json.dumps(data))
    if path := ENTITY_PATHS.get(data["entity"]):
        was_readable = data["id"] in set(scenario.ids.values()) - scenario.hidden_ids
        if was_readable or (await scenario.inside_guest.get(path.format(**data))).is_success:
            return scenario.list_leaks(json.dumps(data), known_text=data["id"])
    return [f"{data['entity']} id={data['id']}"]


async def test_guest_socket_receives_no_marker_or_unreadable_id(app, scenario, restore_rows):
    session_factory = app.state.session_factory
    writes = [
        entry
        for entry in ENTRIES
        if not scenario.is_read(entry) and entry.statuses.owner < 300 and str(entry) != PROMOTION
    ]
    leaks, frame_types = [], set()
    async with connect_socket(app, scenario.inside_guest) as socket:
        for entry in writes:
            assert (await scenario.send(entry, "owner")).is_success, str(entry)
            await push_notifications(session_factory, WebSocketPushSender(session_factory))
            for frame in await socket.drain_frames():
                frame_types.add(frame["type"])
                leaks += [(str(entry), leak) for leak in await list_frame_leaks(scenario, frame)]
            await restore_rows()
    assert leaks == []
    assert frame_types >= {"entity.changed", "message.new", "notification.new", "access.changed"}
