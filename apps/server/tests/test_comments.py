from uuid import uuid4

import pytest

from tests.support.actor import list_values


@pytest.fixture
async def task_path(owner, project):
    return f"/tasks/{(await owner.create_task(project))['id']}"


async def test_repeated_create_adds_one_comment(guest, task_path):
    body = {"id": str(uuid4()), "body": "Done"}
    responses = [await guest.post(f"{task_path}/comments", **body) for _ in range(2)]
    assert [response.status_code for response in responses] == [201, 200]
    assert (await guest.read(task_path))["commentCount"] == 1


async def test_staff_only_comment_is_not_counted_for_a_guest(owner, guest, task_path):
    await owner.create(f"{task_path}/comments", body="Margin", visibility="staff_only")
    assert [(await actor.read(task_path))["commentCount"] for actor in (owner, guest)] == [1, 0]


async def test_mention_notifies_only_readers(owner, member, guest, task_path):
    await owner.create(
        f"{task_path}/comments",
        body="Margin",
        visibility="staff_only",
        mentionedUserIds=[member.id, guest.id],
    )
    assert list_values(await member.read_items("/notifications"), "body") == [
        "You were mentioned: Margin"
    ]
    assert await guest.read_items("/notifications") == []


async def test_sharing_a_task_does_not_share_earlier_comments(owner, guest, task_path):
    await owner.update(task_path, visibility="staff_only")
    await owner.create(f"{task_path}/comments", body="Margin")
    await owner.update(task_path, visibility="shared")
    assert await guest.read_items(f"{task_path}/comments") == []


async def test_moving_a_task_hides_its_comments_from_the_new_guests(
    factory, owner, guest, task_path
):
    await guest.create(f"{task_path}/comments", body="Our price")
    rival_project = await owner.create_project("Rival")
    rival = await factory.create_guest(owner, "Rita Rival", [rival_project])
    await owner.update(task_path, projectId=rival_project["id"], visibility="shared")
    assert await rival.read_items(f"{task_path}/comments") == []
