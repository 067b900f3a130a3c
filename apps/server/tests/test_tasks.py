import pytest

from tests.support.actor import get_field_errors, list_values


def get_path(task):
    return f"/tasks/{task['id']}"


async def test_leaving_done_clears_completed_at(owner, project):
    task = await owner.create_task(project, status="done")
    assert task["completedAt"] is not None
    assert (await owner.update(get_path(task), status="todo"))["completedAt"] is None


async def test_saving_a_done_task_keeps_completed_at(owner, project):
    task = await owner.create_task(project, status="done")
    updated = await owner.update(get_path(task), status="done", title="Renamed")
    assert updated["completedAt"] == task["completedAt"]


async def test_completed_at_from_the_client_is_capped_at_now(owner, project):
    task = await owner.create_task(project, status="done", completedAt="2999-01-01T00:00:00Z")
    assert task["completedAt"] <= task["createdAt"]


async def test_list_sorts_by_status_then_due_date(owner, project):
    await owner.create_task(project, "Done earlier", status="done", completedAt="2020-01-01T00:00Z")
    await owner.create_task(project, "Done now", status="done")
    await owner.create_task(project, "Started", status="in_progress")
    await owner.create_task(project, "Undated")
    await owner.create_task(project, "Dated", dueDate="2030-03-12")
    tasks = await owner.read_items(f"/projects/{project['id']}/tasks", limit=1)
    expected = ["Dated", "Undated", "Started", "Done now", "Done earlier"]
    assert list_values(tasks, "title") == expected


@pytest.mark.parametrize(
    ("project_type", "expected"), [("external", "shared"), ("internal", "staff_only")]
)
async def test_default_visibility_follows_the_project_type(owner, project_type, expected):
    task = await owner.create_task(await owner.create_project(type=project_type))
    assert task["visibility"] == expected


async def test_assigned_staff_join_the_project(owner, member, project):
    await owner.create_task(project, assigneeId=member.id)
    assert (await member.read(f"/projects/{project['id']}"))["isMember"]


async def test_guest_outside_the_project_cannot_be_assigned(owner, guest):
    other = await owner.create_project("Other")
    response = await owner.post(f"/projects/{other['id']}/tasks", title="A", assigneeId=guest.id)
    assert get_field_errors(response) == {"assigneeId": "not_project_member"}


async def test_guest_cannot_be_assigned_a_staff_only_task(owner, guest, project):
    task = await owner.create_task(project, visibility="staff_only")
    response = await owner.patch(get_path(task), assigneeId=guest.id)
    assert get_field_errors(response) == {"assigneeId": "guest_on_staff_only_item"}


async def test_making_a_task_staff_only_unassigns_a_guest(owner, guest, project):
    task = await owner.create_task(project, assigneeId=guest.id)
    assert (await owner.update(get_path(task), visibility="staff_only"))["assigneeId"] is None


async def test_task_that_staff_move_becomes_staff_only(owner, project):
    task, other = await owner.create_task(project), await owner.create_project("Other")
    moved = await owner.update(get_path(task), projectId=other["id"])
    assert (moved["projectName"], moved["visibility"]) == ("Other", "staff_only")


async def test_task_cannot_move_to_another_workspace(owner, other_owner, project):
    task, foreign = await owner.create_task(project), await other_owner.create_project()
    response = await owner.patch(get_path(task), projectId=foreign["id"])
    assert get_field_errors(response) == {"projectId": "not_found"}


async def test_guest_changes_only_the_status_of_an_assigned_task(owner, guest, project):
    task = await owner.create_task(project, assigneeId=guest.id)
    assert (await guest.patch(get_path(task), status="done")).status_code == 200
    assert (await guest.patch(get_path(task), title="Renamed")).status_code == 403


async def test_guest_cannot_change_the_status_of_another_task(owner, guest, project):
    task = await owner.create_task(project)
    assert (await guest.patch(get_path(task), status="done")).status_code == 403


async def test_guest_cannot_create_a_staff_only_task(guest, project):
    path = f"/projects/{project['id']}/tasks"
    assert (await guest.post(path, title="A", visibility="staff_only")).status_code == 403


async def test_member_deletes_only_their_own_task(owner, member, project):
    own, other = await member.create_task(project), await owner.create_task(project)
    assert (await member.delete(get_path(own))).status_code == 204
    assert (await member.delete(get_path(other))).status_code == 403


async def test_task_of_an_archived_project_is_read_only(owner, project):
    task = await owner.create_task(project)
    await owner.update(f"/projects/{project['id']}", archived=True)
    assert (await owner.patch(get_path(task), status="done")).json()["code"] == "project_archived"
