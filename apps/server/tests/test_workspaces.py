import pytest

from tests.support.actor import get_field_errors, list_values


async def test_creator_owns_the_workspace(owner):
    [workspace] = await owner.read_items("/workspaces")
    assert (workspace["role"], workspace["ownerId"]) == ("owner", owner.id)


@pytest.mark.parametrize("name", ["A", "x" * 61])
async def test_name_has_2_to_60_characters(owner, name):
    assert "name" in get_field_errors(await owner.post("/workspaces", name=name))


async def test_member_cannot_rename_the_workspace(member):
    assert (await member.patch(member.workspace_path, name="Renamed")).status_code == 403


async def test_guest_sees_only_people_of_shared_projects(factory, owner, member, guest):
    await factory.create_guest(owner, "Rival Guest", [await owner.create_project("Other")])
    members = await guest.read_items(f"{guest.workspace_path}/members")
    assert list_values(members, "displayName") == ["Gus Guest", "Olivia Owner"]


async def test_guest_sees_no_email_address(guest):
    members = await guest.read_items(f"{guest.workspace_path}/members")
    assert list_values(members, "email") == [None, None]


async def test_moving_a_custom_group_shifts_the_others(owner):
    groups = [await owner.create_custom_group(name) for name in "ABC"]
    await owner.update(f"/custom-groups/{groups[2]['id']}", sortOrder=0)
    listed = await owner.read_items(f"{owner.workspace_path}/custom-groups", limit=2)
    assert list_values(listed, "name") == ["C", "A", "B"]


async def test_deleting_a_custom_group_ungroups_its_projects(owner):
    group = await owner.create_custom_group()
    project = await owner.create_project(customGroupId=group["id"])
    await owner.delete(f"/custom-groups/{group['id']}")
    assert (await owner.read(f"/projects/{project['id']}"))["customGroupId"] is None
