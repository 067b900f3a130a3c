from datetime import timedelta

import pytest

from tests.support.actor import get_field_errors, list_values
from tests.support.calendar import create_event, create_note, get_time_in
from tests.support.chat import (
    create_group,
    open_private_channel,
    send_attachment,
    send_message,
    upload_file,
)
from tests.support.invites import create_invite


@pytest.fixture
async def path(owner, project, guest):
    """The path of the partner of `project` and `guest`."""
    partner = await owner.create_partner()
    await owner.update(f"/projects/{project['id']}", partnerIds=[partner["id"]])
    await owner.create(f"/partners/{partner['id']}/contacts", name="Gus", email=guest.email)
    return f"/partners/{partner['id']}"


def format_date_in(day_count):
    return (get_time_in(0).date() + timedelta(days=day_count)).isoformat()


async def read_alert_reasons(actor):
    alerts = await actor.read_items(f"{actor.workspace_path}/partner-alerts")
    partners = await actor.read_items(f"{actor.workspace_path}/partners", needsAttention=True)
    assert list_values(alerts, "partner") == partners
    return list_values(alerts, "alertReasons")


@pytest.mark.parametrize(("day_count", "expected"), [(6, []), (8, [["contact_due"]])])
async def test_contact_is_due_after_the_interval(owner, path, day_count, expected):
    await owner.update(path, contactIntervalDays=7)
    await owner.create(
        f"{path}/contact-logs", kind="call", occurredAt=get_time_in(-day_count * 1440).isoformat()
    )
    assert await read_alert_reasons(owner) == expected


async def test_message_of_a_guest_is_a_contact_with_their_partner_only(owner, guest, project, path):
    await owner.update(path, contactIntervalDays=7)
    await owner.create_partner("Other", contactIntervalDays=7)
    await send_message(guest, project["channelId"])
    [alert] = await owner.read_items(f"{owner.workspace_path}/partner-alerts")
    assert alert["partner"]["name"] == "Other"


@pytest.mark.parametrize(("day_count", "expected"), [(30, [["renewal_due"]]), (31, [])])
async def test_renewal_is_due_within_30_days(owner, path, day_count, expected):
    await owner.update(path, renewalDate=format_date_in(day_count))
    assert await read_alert_reasons(owner) == expected


async def test_tasks_are_split_by_assignee_with_overdue_first(owner, guest, project, path):
    await owner.create_partner("Other")
    await owner.create_task(project, "Undated", assigneeId=guest.id)
    await owner.create_task(project, "Late", assigneeId=guest.id, dueDate=format_date_in(-1))
    await owner.create_task(project, "Ours", assigneeId=owner.id)
    await owner.create_task(project, "Done", assigneeId=owner.id, status="done")
    assert list_values(await owner.read_items(f"{path}/tasks", assignedTo="guest"), "title") == [
        "Late",
        "Undated",
    ]
    figures = await owner.read(f"{path}/relationship")
    assert (figures["staffAssignedTaskCount"], figures["staffAssignedOverdueCount"]) == (1, 0)
    assert (figures["guestAssignedTaskCount"], figures["guestAssignedOverdueCount"]) == (2, 1)
    assert await read_alert_reasons(owner) == [["overdue_tasks"]]


async def test_guest_cannot_be_the_relationship_owner(owner, guest, path):
    assert get_field_errors(await owner.patch(path, relationshipOwnerId=guest.id)) == {
        "relationshipOwnerId": "not_staff"
    }


async def test_timeline_pages_every_source_without_private_content(owner, guest, project, path):
    await create_event(owner, project, starts_at=get_time_in(-90))
    await owner.create_task(project, status="done")
    await upload_file(owner, projectId=project["id"])
    await create_note(owner, project)
    await owner.create(f"{path}/contact-logs", kind="call")
    await send_attachment(owner, (await open_private_channel(owner, guest)).json()["id"])
    assert list_values(await owner.read_items(f"{path}/timeline", limit=2), "kind") == [
        "contact_log",
        "note",
        "file",
        "task_completed",
        "guest_joined",
        "event",
    ]


async def test_access_names_only_the_callers_channels(owner, member, guest, project, path):
    await create_group(owner, guest, name="Ours")
    await create_group(member, guest, name="Theirs")
    [access] = (await owner.read(f"{path}/access"))["guests"]
    assert list_values(access["projects"], "id") == [project["id"]]
    assert (list_values(access["channels"], "name"), access["otherGroupCount"]) == (["Ours"], 1)


@pytest.mark.parametrize("item_type", ["task", "note", "event", "file"])
async def test_guest_view_lists_only_shared_items(owner, guest, project, item_type):
    for visibility in ("shared", "staff_only"):
        fields = {"title": visibility, "visibility": visibility}
        await owner.create_task(project, **fields)
        await create_note(owner, project, **fields)
        await create_event(owner, project, **fields)
        await upload_file(owner, projectId=project["id"], name=visibility, visibility=visibility)
    items = await owner.read_items(
        f"/projects/{project['id']}/guest-view/{guest.id}", type=item_type
    )
    assert list_values(items, "title") == ["shared"]


async def test_guest_view_shows_messages_only_to_channel_members(owner, member, guest, project):
    await send_message(guest, project["channelId"])
    path = f"/projects/{project['id']}/guest-view/{guest.id}"
    assert [len(await actor.read_items(path, type="message")) for actor in (owner, member)] == [
        1,
        0,
    ]


async def test_ending_a_partnership_revokes_access_and_keeps_history(owner, guest, project, path):
    await create_invite(owner, "new@example.com", partnerId=path.split("/")[-1])
    preview = await owner.read(f"{path}/end-preview")
    assert (len(preview["guests"]), len(preview["invites"])) == (1, 1)
    assert (await owner.post(f"{path}/end")).status_code == 204
    assert (await guest.get(f"/projects/{project['id']}")).status_code == 404
    assert await owner.read(f"{path}/access") == {"guests": [], "invites": []}
    assert list_values(await owner.read_items(f"{path}/timeline"), "kind") == ["guest_joined"]


@pytest.mark.parametrize("has_successor", [True, False])
async def test_removal_transfers_or_clears_partners_and_tasks(
    owner, member, project, path, has_successor
):
    await owner.update(path, relationshipOwnerId=member.id)
    task = await owner.create_task(project, assigneeId=member.id)
    params = {"successorId": owner.id} if has_successor else {}
    await owner.request("DELETE", f"{owner.workspace_path}/members/{member.id}", params=params)
    assert (await owner.read(path))["relationshipOwnerId"] == params.get("successorId")
    assert (await owner.read(f"/tasks/{task['id']}"))["assigneeId"] == params.get("successorId")


async def test_successor_joins_the_project_of_a_reopened_task(factory, owner, member, project):
    successor = await factory.create_member(owner, "Sam Successor")
    members_path = f"/projects/{project['id']}/members"
    task = await owner.create_task(project, assigneeId=member.id, status="done")
    await owner.request("DELETE", f"{members_path}/{member.id}")
    await owner.update(f"/tasks/{task['id']}", status="todo")
    await owner.request(
        "DELETE",
        f"{owner.workspace_path}/members/{member.id}",
        params={"successorId": successor.id},
    )
    assert successor.id in list_values(await owner.read_items(members_path), "userId")
