from sqlalchemy import select

from liaise.channels.models import ChannelMember
from tests.support.actor import get_field_errors, list_values


async def list_member_ids(actor, project):
    return list_values(await actor.read_items(f"/projects/{project['id']}/members"), "userId")


async def test_creator_is_a_member(owner, project):
    assert await list_member_ids(owner, project) == [owner.id]


async def test_channel_mirrors_the_roster(session_factory, owner, guest, project):
    await owner.delete(f"/projects/{project['id']}/members/{owner.id}")
    async with session_factory() as session:
        user_ids = await session.scalars(
            select(ChannelMember.user_id).where(ChannelMember.channel_id == project["channelId"])
        )
    assert [str(user_id) for user_id in user_ids] == [guest.id]


async def test_internal_project_takes_no_partner(owner):
    partner = await owner.create_partner()
    response = await owner.post(
        f"{owner.workspace_path}/projects", name="A", type="internal", partnerIds=[partner["id"]]
    )
    assert get_field_errors(response) == {"partnerIds": "internal_project_partner"}


async def test_internal_project_takes_no_guest(owner, guest):
    internal = await owner.create_project(type="internal")
    response = await owner.put(f"/projects/{internal['id']}/members/{guest.id}")
    assert get_field_errors(response) == {"userId": "internal_project_guest"}


async def test_project_with_a_guest_cannot_become_internal(owner, guest, project):
    response = await owner.patch(f"/projects/{project['id']}", type="internal")
    assert get_field_errors(response) == {"type": "internal_project_guest"}


async def test_project_with_a_partner_cannot_become_internal(owner):
    project = await owner.create_project(partnerIds=[(await owner.create_partner())["id"]])
    response = await owner.patch(f"/projects/{project['id']}", type="internal")
    assert get_field_errors(response) == {"type": "internal_project_partner"}


async def test_project_becomes_internal_when_its_partners_are_removed_with_it(owner):
    project = await owner.create_project(partnerIds=[(await owner.create_partner())["id"]])
    updated = await owner.update(f"/projects/{project['id']}", type="internal", partnerIds=[])
    assert updated["type"] == "internal"


async def test_guest_gets_no_staff_fields(owner, guest, project):
    path = f"/projects/{project['id']}"
    partner, group = await owner.create_partner(), await owner.create_custom_group()
    await owner.update(path, keywords=["q3"], partnerIds=[partner["id"]], customGroupId=group["id"])
    row = await guest.read(path)
    assert not any(row[name] for name in ("keywords", "partners", "partnerIds", "customGroupId"))


async def test_member_archives_only_their_own_project(member, project):
    own = await member.create_project("Own")
    assert (await member.patch(f"/projects/{own['id']}", archived=True)).status_code == 200
    assert (await member.patch(f"/projects/{project['id']}", archived=True)).status_code == 403


async def test_archived_project_is_read_only(owner, project):
    await owner.update(f"/projects/{project['id']}", archived=True)
    response = await owner.patch(f"/projects/{project['id']}", name="Renamed")
    assert (response.status_code, response.json()["code"]) == (403, "project_archived")


async def test_archived_project_can_be_restored(owner, project):
    await owner.update(f"/projects/{project['id']}", archived=True)
    assert (await owner.update(f"/projects/{project['id']}", archived=False))["canEdit"]


async def test_deletion_needs_the_project_name(owner, project):
    response = await owner.delete(f"/projects/{project['id']}", confirmationName="Other")
    assert get_field_errors(response) == {"confirmationName": "confirmation_mismatch"}


async def test_deletion_removes_the_tasks(owner, project):
    task = await owner.create_task(project)
    await owner.delete(f"/projects/{project['id']}", confirmationName=project["name"])
    assert (await owner.get(f"/tasks/{task['id']}")).status_code == 404


async def test_removed_guest_loses_the_project(owner, guest, project):
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    assert (await guest.get(f"/projects/{project['id']}")).status_code == 404


async def test_removal_unassigns_open_tasks_only(owner, guest, project):
    for status in ("todo", "done"):
        await owner.create_task(project, assigneeId=guest.id, status=status)
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    tasks = await owner.read_items(f"/projects/{project['id']}/tasks")
    assert list_values(tasks, "assigneeId") == [None, guest.id]
