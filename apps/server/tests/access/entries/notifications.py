from tests.access.entry import Entry, Statuses, allow_signed_in
from tests.support.calendar import create_event
from tests.support.chat import create_group, send_message


async def add_latest_notification(scenario, name, is_hidden):
    [notification, *_] = await scenario.inside_guest.read_items("/notifications")
    scenario.add_row(name, notification, is_hidden)


async def create_rows(scenario):
    """The guest is notified of three sources, which are then hidden and given a marker."""
    owner, guest, project = scenario.owner, scenario.inside_guest, scenario.shared_project
    task = await owner.create_task(project, assigneeId=guest.id)
    event = await create_event(owner, project, [guest])
    await add_latest_notification(scenario, "withdrawn_notification", is_hidden=True)
    for collection, row in [("tasks", task), ("events", event)]:
        name = f"withdrawn_{collection}"
        title = scenario.create_marker(f"{name}-title")
        await owner.update(f"/{collection}/{row['id']}", title=title, visibility="staff_only")
        scenario.add_row(name, row, is_hidden=True)

    channel_id = await create_group(owner, guest)
    message = await send_message(owner, channel_id, mentionedUserIds=[guest.id])
    await owner.delete(f"/channels/{channel_id}/members/{guest.id}")
    await owner.update(f"/messages/{message['id']}", body=scenario.create_marker("withdrawn-body"))
    scenario.add_row("withdrawn_message", message, is_hidden=True)

    await owner.create_task(project, assigneeId=guest.id)
    await add_latest_notification(scenario, "guest_notification", is_hidden=False)


ENTRIES = [
    Entry("listNotifications", allow_signed_in(200)),
    Entry("countUnreadNotifications", allow_signed_in(200)),
    Entry("markAllNotificationsRead", allow_signed_in(204)),
    Entry("markNotificationRead", Statuses(404, 204, 404, 404), "guest_notification"),
    Entry("markNotificationRead", Statuses(404, 404, 404, 404), "withdrawn_notification"),
    Entry("getNotificationSettings", allow_signed_in(200)),
    Entry(
        "updateNotificationSetting",
        allow_signed_in(200),
        body={"enabled": False},
        path_values=("mention",),
    ),
    Entry("saveDeviceToken", allow_signed_in(204), body={"token": None, "platform": "ios"}),
]
