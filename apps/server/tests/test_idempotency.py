import asyncio
from uuid import uuid4


async def post_task(actor, project, task_id, title="First"):
    return await actor.post(f"/projects/{project['id']}/tasks", id=task_id, title=title)


async def test_repeated_create_answers_200_with_the_stored_row(owner, project):
    task_id = str(uuid4())
    await post_task(owner, project, task_id)
    response = await post_task(owner, project, task_id, title="Second")
    assert (response.status_code, response.json()["title"]) == (200, "First")


async def test_concurrent_creates_store_one_row(owner, project):
    task_id = str(uuid4())
    responses = await asyncio.gather(*(post_task(owner, project, task_id) for _ in range(4)))
    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_repeated_create_of_a_deleted_row_answers_410(owner, project):
    task = await owner.create_task(project)
    await owner.delete(f"/tasks/{task['id']}")
    assert (await post_task(owner, project, task["id"])).status_code == 410


async def test_repeated_create_in_a_deleted_parent_answers_410(owner, project):
    task = await owner.create_task(project)
    await owner.delete(f"/projects/{project['id']}", confirmationName=project["name"])
    assert (await post_task(owner, project, task["id"])).status_code == 410


async def test_id_of_another_caller_answers_409(owner, member, project):
    task = await owner.create_task(project)
    assert (await post_task(member, project, task["id"])).status_code == 409


async def test_refused_create_leaves_its_id_usable(owner, project):
    task_id = str(uuid4())
    path = f"/projects/{project['id']}/tasks"
    await owner.post(path, id=task_id, title="First", assigneeId=str(uuid4()))
    assert (await post_task(owner, project, task_id)).status_code == 201


async def test_repeated_update_does_not_overwrite_a_later_change(owner, project):
    path = f"/tasks/{(await owner.create_task(project))['id']}"
    request = {"json": {"title": "Queued"}, "headers": {"Idempotency-Key": str(uuid4())}}
    await owner.request("PATCH", path, **request)
    await owner.update(path, title="Later")
    assert (await owner.request("PATCH", path, **request)).json()["title"] == "Later"
