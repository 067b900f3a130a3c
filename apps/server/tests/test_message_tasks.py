from tests.support.actor import get_field_errors
from tests.support.chat import create_group, send_message


async def test_task_from_the_project_channel_is_shared_and_linked(owner, guest, project):
    message = await send_message(owner, project["channelId"])
    task = await owner.create_task(project, sourceMessageId=message["id"])
    task = await guest.read(f"/tasks/{task['id']}")
    assert task["sourceMessageId"] == message["id"]
    assert task["sourceChannelId"] == project["channelId"]


async def test_task_from_another_channel_starts_as_staff_only(owner, guest, project):
    message = await send_message(owner, await create_group(owner, guest))
    task = await owner.create_task(project, sourceMessageId=message["id"])
    assert task["visibility"] == "staff_only"


async def test_link_is_null_for_those_outside_the_channel(owner, member, guest, project):
    message = await send_message(owner, await create_group(owner))
    await owner.create_task(project, sourceMessageId=message["id"], visibility="shared")
    for reader in (member, guest):
        [task] = await reader.read_items(f"/projects/{project['id']}/tasks")
        assert (task["sourceMessageId"], task["sourceChannelId"]) == (None, None)


async def test_unreadable_source_message_is_refused(owner, member, project):
    message = await send_message(owner, await create_group(owner))
    path = f"/projects/{project['id']}/tasks"
    response = await member.post(path, title="Follow up", sourceMessageId=message["id"])
    assert get_field_errors(response) == {"sourceMessageId": "not_found"}


async def test_task_outlives_its_deleted_message_and_channel(owner, project):
    channel_id = await create_group(owner)
    message = await send_message(owner, channel_id)
    task = await owner.create_task(project, sourceMessageId=message["id"])
    for path in (f"/messages/{message['id']}", f"/channels/{channel_id}"):
        assert (await owner.delete(path)).status_code == 204
        assert (await owner.read(f"/tasks/{task['id']}"))["sourceMessageId"] is None
