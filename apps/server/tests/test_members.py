import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.core.models import Visibility
from liaise.events.models import Event, EventFollower
from tests.support.actor import get_field_errors, list_values
from tests.support.invites import accept_invite, create_invite, get_error, join_by_invite


def get_member_path(actor):
    return f"{actor.workspace_path}/members/{actor.id}"


async def insert_channel_and_event(factory, owner, actor, event_project_id=None):
    common_fields = {"workspace_id": owner.workspace_id, "created_by": owner.id}
    channel = Channel(id=uuid4(), kind=ChannelKind.GROUP, name="Pricing", **common_fields)
    now = datetime.now(UTC)
    event = Event(
        id=uuid4(),
        project_id=event_project_id,
        title="Review",
        starts_at=now,
        ends_at=now + timedelta(hours=1),
        visibility=Visibility.SHARED,
        **common_fields,
    )
    await factory.insert_rows(
        channel,
        event,
        ChannelMember(channel_id=channel.id, user_id=actor.id),
        EventFollower(event_id=event.id, user_id=actor.id),
    )


async def list_user_values(session_factory, column, actor):
    async with session_factory() as session:
        return list(await session.scalars(select(column).where(column.class_.user_id == actor.id)))


async def test_member_changed_to_guest_keeps_only_the_chosen_projects(
    factory, session_factory, owner, member, project
):
    await member.create_project("Own project")
    await insert_channel_and_event(factory, owner, member)
    await owner.update(get_member_path(member), role="guest", projectIds=[project["id"]])
    projects = await member.read_items(f"{member.workspace_path}/projects")
    channel_ids = await list_user_values(session_factory, ChannelMember.channel_id, member)
    assert list_values(projects, "id") == [project["id"]]
    assert list(map(str, channel_ids)) == [project["channelId"]]
    assert await list_user_values(session_factory, EventFollower.event_id, member) == []


async def test_member_cannot_become_a_guest_of_an_internal_project(owner, member):
    project = await owner.create_project(type="internal")
    response = await owner.patch(get_member_path(member), role="guest", projectIds=[project["id"]])
    assert get_field_errors(response) == {"projectIds": "internal_project_guest"}


@pytest.mark.parametrize(("name", "role"), [("member", "guest"), ("guest", "member")])
async def test_role_change_raises_the_access_revision(owner, member, guest, name, role):
    actor = {"member": member, "guest": guest}[name]
    await owner.update(get_member_path(actor), role=role)
    workspace = await actor.read(actor.workspace_path)
    assert workspace["role"] == role
    assert workspace["accessRevision"] > 0


async def test_removal_unassigns_only_open_tasks(owner, member, project):
    for status in ("todo", "done"):
        await owner.create_task(project, assigneeId=member.id, status=status)
    await owner.delete(get_member_path(member))
    tasks = await owner.read_items(f"/projects/{project['id']}/tasks")
    assert list_values(tasks, "assigneeId") == [None, member.id]


async def test_removal_revokes_invites_from_and_to_the_person(owner, member):
    await create_invite(member, "ida@example.com")
    invite = await create_invite(owner, member.email, "member")
    await owner.delete(get_member_path(member))
    assert await owner.read_items(f"{owner.workspace_path}/invites") == []
    assert get_error(await accept_invite(member, invite)) == (403, "invite_revoked")


async def test_removal_unlinks_the_contact(owner, guest):
    partner = await owner.create_partner()
    await join_by_invite(owner, guest, partnerId=partner["id"])
    await owner.delete(get_member_path(guest))
    [contact] = await owner.read_items(f"/partners/{partner['id']}/contacts")
    assert contact["userId"] is None


async def test_leaving_keeps_the_projects_of_another_workspace(owner, other_owner):
    project = await other_owner.create_project()
    await accept_invite(other_owner, await create_invite(owner, other_owner.email, "member"))
    response = await other_owner.delete(f"{owner.workspace_path}/members/{other_owner.id}")
    assert response.status_code == 204
    assert (await other_owner.read(f"/projects/{project['id']}"))["isMember"] is True


async def test_rejoining_restores_no_project(owner, guest):
    await guest.delete(get_member_path(guest))
    await join_by_invite(owner, guest)
    assert await guest.read_items(f"{guest.workspace_path}/projects") == []


async def test_assignment_during_a_removal_leaves_no_task_assigned(owner, member, project):
    path = f"/projects/{project['id']}/tasks"
    assignments = [owner.post(path, title="Call", assigneeId=member.id) for _ in range(4)]
    await asyncio.gather(owner.delete(get_member_path(member)), *assignments)
    assert member.id not in list_values(await owner.read_items(path), "assigneeId")


async def test_transfer_swaps_the_roles(owner, member):
    workspace = await owner.create(f"{owner.workspace_path}/ownership-transfer", userId=member.id)
    assert (workspace["role"], workspace["ownerId"]) == ("member", member.id)
    assert (await member.read(member.workspace_path))["role"] == "owner"


async def test_simultaneous_transfers_leave_one_owner(factory, owner, member):
    successors = [member, await factory.create_member(owner, "Max Member")]
    path = f"{owner.workspace_path}/ownership-transfer"
    responses = await asyncio.gather(*(owner.post(path, userId=actor.id) for actor in successors))
    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_guest_cannot_become_the_owner(owner, guest):
    response = await owner.post(f"{owner.workspace_path}/ownership-transfer", userId=guest.id)
    assert get_field_errors(response) == {"userId": "not_member"}


async def test_deleting_a_workspace_needs_its_name(owner):
    response = await owner.delete(owner.workspace_path, confirmationName="Acme")
    assert get_field_errors(response) == {"confirmationName": "confirmation_mismatch"}


async def test_deleted_workspace_is_gone_for_everyone(owner, guest):
    await owner.delete(owner.workspace_path, confirmationName="Acme Ops")
    assert await guest.read_items("/workspaces") == await owner.read_items("/workspaces") == []


async def test_guest_figures_ignore_staff_only_tasks(owner, project, guest):
    await owner.create_task(project, status="done")
    await owner.create_task(project, visibility="staff_only", dueDate="2020-01-01")
    dashboard = await guest.read(f"/projects/{project['id']}/dashboard")
    [summary] = await guest.read_items(f"{guest.workspace_path}/projects")
    for figures in (dashboard, summary):
        assert (figures["completionPercent"], figures["overdueTaskCount"]) == (100, 0)


async def test_project_created_during_a_change_to_guest_is_not_kept(owner, member):
    path = f"{member.workspace_path}/projects"
    creations = [member.post(path, name="Pricing", type="internal") for _ in range(8)]
    await asyncio.gather(owner.update(get_member_path(member), role="guest"), *creations)
    assert await member.read_items(path) == []


async def test_guest_removed_from_a_project_stops_following_its_events(
    factory, session_factory, owner, project, guest
):
    await insert_channel_and_event(factory, owner, guest, project["id"])
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    assert await list_user_values(session_factory, EventFollower.event_id, guest) == []
