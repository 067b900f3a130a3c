from tests.access.entry import Entry, Statuses, allow_project, allow_staff, allow_workspace
from tests.support.actor import parse_success
from tests.support.chat import create_group, open_private_channel, send_message

EMOJI = ("👍",)


async def add_channel(scenario, name, channel_id, is_hidden=False):
    """Add `<name>_channel`, and the owner's `<name>_message` in it."""
    scenario.add_row(f"{name}_channel", {"id": channel_id}, is_hidden)
    body = scenario.create_marker(f"{name}-message-body") if is_hidden else "Hello"
    message = await send_message(scenario.owner, channel_id, body)
    return scenario.add_row(f"{name}_message", message, is_hidden)


async def create_rows(scenario):
    owner, member, guest = scenario.owner, scenario.member, scenario.inside_guest
    channel_id = scenario.shared_project["channelId"]
    await add_channel(scenario, "shared", channel_id)
    await add_channel(scenario, "rival", scenario.rival_project["channelId"], is_hidden=True)
    group_id = await create_group(owner, member, guest, scenario.removed_member)
    await add_channel(scenario, "group", group_id)
    staff_id = await create_group(owner, member, name=scenario.create_marker("channel-name"))
    staff_message = await add_channel(scenario, "staff", staff_id, is_hidden=True)
    private = parse_success(await open_private_channel(owner, scenario.outside_guest))
    await add_channel(scenario, "private", private["id"], is_hidden=True)
    scenario.add_row("guest_message", await send_message(guest, channel_id))

    body = scenario.create_marker("deleted-message-body", is_owner_readable=False)
    deleted = await send_message(owner, channel_id, body, mentionedUserIds=[guest.id])
    await send_message(owner, channel_id, quotedMessageId=deleted["id"])
    assert (await owner.delete(f"/messages/{deleted['id']}")).status_code == 204
    await owner.create_task(
        scenario.shared_project, sourceMessageId=staff_message["id"], visibility="shared"
    )


def list_member_entries(operation_id, status, row_kind, **fields):
    """Entries for an operation that exactly the members of a channel may call."""
    statuses_by_name = {
        "shared": allow_project(status),
        "staff": allow_staff(status, 404),
        "rival": Statuses(status, 404, 404, status),
        "private": Statuses(status, 404, 404, status),
    }
    return [
        Entry(operation_id, statuses, f"{name}_{row_kind}", **fields)
        for name, statuses in statuses_by_name.items()
    ]


ENTRIES = [
    Entry("listChannels", allow_workspace(200), "workspace"),
    Entry("getUnreadSummary", allow_workspace(200), "workspace"),
    Entry(
        "createChannel",
        allow_staff(201, 403),
        "workspace",
        {"kind": "group", "name": "New", "memberIds": []},
    ),
    Entry(
        "createChannel",
        Statuses(422, 201, 422, 201),
        "workspace",
        lambda scenario: {"kind": "private", "memberIds": [scenario.member.id]},
    ),
    *list_member_entries("getChannel", 200, "channel"),
    *list_member_entries("listChannelMembers", 200, "channel"),
    *list_member_entries("listMessages", 200, "channel"),
    *list_member_entries("listMessageChanges", 200, "channel"),
    *list_member_entries("sendMessage", 201, "channel", body={"body": "New"}),
    *list_member_entries("getMessage", 200, "message"),
    *list_member_entries("addReaction", 200, "message", path_values=EMOJI),
    *list_member_entries("removeReaction", 204, "message", path_values=EMOJI),
    Entry("updateChannel", allow_project(200), "shared_channel", {"isMuted": True}),
    Entry("updateChannel", Statuses(404, 403, 403, 403), "shared_channel", {"name": "Renamed"}),
    Entry("updateChannel", Statuses(404, 403, 200, 200), "group_channel", {"name": "Renamed"}),
    Entry("updateChannel", allow_staff(200, 404), "staff_channel", {"name": "Renamed"}),
    Entry("deleteChannel", Statuses(404, 403, 403, 204), "group_channel"),
    Entry("deleteChannel", Statuses(404, 404, 403, 204), "staff_channel"),
    Entry("deleteChannel", Statuses(403, 404, 404, 403), "private_channel"),
    Entry(
        "updateReadState",
        allow_project(200),
        "shared_channel",
        lambda scenario: {"messageId": scenario.ids["shared_message"]},
    ),
    Entry(
        "sendMessage",
        allow_project(422),
        "shared_channel",
        lambda scenario: {"body": "New", "quotedMessageId": scenario.ids["staff_message"]},
    ),
    Entry(
        "getChannelAccessPreview", Statuses(404, 403, 200, 200), ("group_channel", "outside_guest")
    ),
    Entry("addChannelMember", Statuses(404, 403, 204, 204), ("group_channel", "outside_guest")),
    Entry("addChannelMember", allow_staff(204, 404), ("staff_channel", "outside_guest")),
    Entry("addChannelMember", Statuses(403, 404, 404, 403), ("private_channel", "member")),
    Entry("removeChannelMember", Statuses(404, 403, 204, 204), ("group_channel", "member")),
    Entry("removeChannelMember", allow_project(204), ("group_channel", "inside_guest")),
    Entry("removeChannelMember", allow_staff(204, 404), ("staff_channel", "member")),
    Entry("removeChannelMember", allow_project(403), ("shared_channel", "member")),
    Entry("updateMessage", Statuses(404, 200, 403, 403), "guest_message", {"body": "Edited"}),
    Entry("updateMessage", Statuses(404, 404, 403, 200), "staff_message", {"body": "Edited"}),
    Entry("deleteMessage", Statuses(404, 204, 403, 403), "guest_message"),
    Entry("deleteMessage", Statuses(404, 404, 403, 204), "staff_message"),
]
