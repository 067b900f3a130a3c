"""A guest's app drops its cache when an item that they could read is no longer shared with them."""

import pytest

from tests.support.actor import parse_success
from tests.support.chat import upload_file


async def get_access_revision(actor):
    return parse_success(await actor.get(actor.workspace_path))["accessRevision"]


async def create_task(actor, project, visibility="shared"):
    path = f"/projects/{project['id']}/tasks"
    return await actor.create(path, title="Agree margin", visibility=visibility)


@pytest.mark.parametrize(
    ("visibility", "changes", "expected_revision"),
    [
        ("shared", {"visibility": "staff_only"}, 1),
        ("shared", {"title": "Agree price"}, 0),
        ("staff_only", {"visibility": "shared"}, 0),
    ],
)
async def test_only_hiding_a_task_raises_the_revision(
    owner, guest, project, visibility, changes, expected_revision
):
    task = await create_task(owner, project, visibility)
    await owner.update(f"/tasks/{task['id']}", **changes)
    assert await get_access_revision(guest) == expected_revision
    assert await get_access_revision(owner) == 0


@pytest.mark.parametrize(("visibility", "expected_revision"), [("shared", 1), ("staff_only", 0)])
async def test_moving_a_task_raises_the_revision_if_it_was_shared(
    owner, guest, project, visibility, expected_revision
):
    task = await create_task(owner, project, visibility)
    target = await owner.create(f"{owner.workspace_path}/projects", name="Other", type="external")
    await owner.update(f"/tasks/{task['id']}", projectId=target["id"])
    assert await get_access_revision(guest) == expected_revision


async def test_hiding_a_file_raises_the_revision(owner, guest, project):
    file = await upload_file(owner, projectId=project["id"])
    await owner.update(f"/files/{file['id']}", visibility="staff_only")
    assert await get_access_revision(guest) == 1
