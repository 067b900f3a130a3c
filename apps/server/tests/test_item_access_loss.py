"""A guest's app drops its cache when an item that they could read is no longer shared with them."""

from functools import partial

import pytest

from tests.support.actor import parse_success
from tests.support.calendar import create_event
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


@pytest.fixture(params=["events", "notes"])
def create_shared_item(request, owner, guest):
    """Create an item with `guest` in it. Return its update function and participant field."""

    async def create_item(project=None):
        if request.param == "events":
            item = await create_event(owner, project, [guest], visibility="shared")
            return partial(owner.update, f"/events/{item['id']}"), "inviteeIds"
        item = await owner.create(
            f"{owner.workspace_path}/notes",
            title="Kick-off",
            projectId=project and project["id"],
            attendeeIds=[guest.id],
            visibility="shared",
        )
        return partial(owner.update, f"/notes/{item['id']}", expectedRevision=1), "attendeeIds"

    return create_item


@pytest.mark.parametrize("has_project", [True, False])
async def test_hiding_an_event_or_note_raises_the_revision(
    create_shared_item, guest, member, project, has_project
):
    update_item, _ = await create_shared_item(project if has_project else None)
    await update_item(visibility="staff_only")
    assert await get_access_revision(guest) == 1
    assert await get_access_revision(member) == 0


async def test_moving_an_event_or_note_raises_the_revision(
    create_shared_item, owner, guest, project
):
    update_item, _ = await create_shared_item(project)
    target = await owner.create_project("Other")
    await update_item(projectId=target["id"], visibility="shared")
    assert await get_access_revision(guest) == 1


@pytest.mark.parametrize(("has_project", "expected_revision"), [(True, 0), (False, 1)])
async def test_removing_a_participant_raises_the_revision_if_they_lose_access(
    create_shared_item, guest, project, has_project, expected_revision
):
    update_item, participant_field = await create_shared_item(project if has_project else None)
    await update_item(**{participant_field: []})
    assert await get_access_revision(guest) == expected_revision
