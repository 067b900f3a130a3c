import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import func, select

from dev.fake_push_sender import FakePushSender
from liaise.access.principal import Principal
from liaise.notifications.creation import notify_users
from liaise.notifications.jobs import delete_old_notifications, push_notifications
from liaise.notifications.models import DeviceToken, NotificationKind
from liaise.notifications.push import WebSocketPushSender
from liaise.notifications.service import delete_workspace_notifications
from liaise.tasks.jobs import notify_tasks_due_today
from liaise.workspaces.models import Role
from tests.support.actor import list_values
from tests.support.calendar import (
    collect_pushes,
    create_event,
    freeze_time,
    get_time_in,
    listen_for_frames,
    read_notification_kinds,
    register_device,
)
from tests.support.queries import count_queries

ASSIGNMENT = "task_assignment"


@pytest.fixture
async def task(owner, guest, project):
    """A task that the owner has assigned to the guest."""
    return await owner.create_task(project, assigneeId=guest.id)


async def read_unread_count(actor, **params):
    return (await actor.read("/notifications/unread-count", **params))["unreadCount"]


async def test_assignment_notifies_the_assignee(owner, guest, task):
    [row] = await guest.read_items("/notifications")
    assert (row["title"], row["body"]) == ("Send price list", "Assigned to you · Spring launch")
    assert row["target"] == {"type": "task", "id": task["id"]}
    assert (row["actor"]["userId"], row["shouldAlert"]) == (owner.id, True)


async def test_reassignment_moves_the_notification(owner, member, guest, task):
    await owner.update(f"/tasks/{task['id']}", assigneeId=member.id)
    assert await read_notification_kinds(member) == [ASSIGNMENT]
    assert await read_notification_kinds(guest) == []


async def test_own_action_does_not_notify(owner, project):
    await owner.create_task(project, assigneeId=owner.id)
    await owner.update(f"/events/{(await create_event(owner))['id']}", title="Renamed")
    assert await read_notification_kinds(owner) == []


async def test_event_change_notifies_followers_and_invites_new_invitees(owner, member, guest):
    path = f"/events/{(await create_event(owner, invitees=[member]))['id']}"
    await owner.update(path, reminderMinutes=5)
    await owner.update(path, location="Room 2", inviteeIds=[member.id, guest.id])
    assert await read_notification_kinds(member) == ["event_change", "event_invitation"]
    assert await read_notification_kinds(guest) == ["event_invitation"]


async def test_text_follows_the_source(owner, guest, task):
    await owner.update(f"/tasks/{task['id']}", title="Renamed")
    assert list_values(await guest.read_items("/notifications"), "title") == ["Renamed"]


async def test_unreadable_source_is_not_listed_counted_or_pushed(
    session_factory, owner, guest, project
):
    event = await create_event(owner, project, [guest])
    [row] = await guest.read_items("/notifications")
    await owner.update(f"/events/{event['id']}", visibility="staff_only", title="Secret")
    assert await guest.read_items("/notifications") == []
    assert await read_unread_count(guest) == 0
    assert (await guest.put(f"/notifications/{row['id']}/read")).status_code == 404
    assert await collect_pushes(session_factory, "event_invitation") == []


async def test_done_task_of_a_left_project_is_not_listed(owner, guest, project, task):
    await owner.update(f"/tasks/{task['id']}", status="done")
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    assert await guest.read_items("/notifications") == []


async def test_guest_does_not_learn_of_an_unknown_actor(member, guest, project):
    await create_event(member, project, [guest])
    assert list_values(await guest.read_items("/notifications"), "actor") == [None]


async def test_marking_one_and_then_all_read(owner, guest, project, task):
    await create_event(owner, project, [guest])
    newest, oldest = await guest.read_items("/notifications", limit=1)
    await guest.put(f"/notifications/{newest['id']}/read")
    assert await guest.read_items("/notifications", unread=True) == [oldest]
    assert await read_unread_count(guest) == 1
    await guest.put("/notifications/read")
    assert await read_unread_count(guest) == 0


async def test_notification_of_another_user_cannot_be_marked(owner, guest, task):
    [row] = await guest.read_items("/notifications")
    assert (await owner.put(f"/notifications/{row['id']}/read")).status_code == 404
    await owner.put("/notifications/read")
    assert await read_unread_count(guest) == 1


async def test_workspace_scope_excludes_other_workspaces(guest, other_owner, task):
    assert await read_unread_count(guest, workspaceId=guest.workspace_id) == 1
    assert await read_unread_count(guest, workspaceId=other_owner.workspace_id) == 0


async def test_disabled_kind_creates_nothing_until_enabled(owner, guest, project):
    for enabled in (False, True):
        response = await guest.put(f"/account/notification-settings/{ASSIGNMENT}", enabled=enabled)
        assert {"kind": ASSIGNMENT, "enabled": enabled} in response.json()["items"]
        await owner.create_task(project, assigneeId=guest.id)
    assert await read_notification_kinds(guest) == [ASSIGNMENT]


async def test_list_query_count_does_not_grow_with_rows(app, owner, guest, project, task):
    expected = await count_queries(app, guest.read("/notifications"))
    for _ in range(3):
        await create_event(owner, project, [guest])
    assert await count_queries(app, guest.read("/notifications")) == expected


async def test_device_without_a_token_is_still_alerted(session_factory, guest, task):
    await register_device(guest, token=None)
    assert [push.token for push in await collect_pushes(session_factory, ASSIGNMENT)] == [None]


async def test_token_moves_to_the_account_that_registered_last(session_factory, owner, guest, task):
    await register_device(guest, token="shared")
    await register_device(owner, token="shared")
    assert [push.token for push in await collect_pushes(session_factory, ASSIGNMENT)] == [None]


async def test_token_ends_with_its_auth_session(session_factory, guest, task):
    await register_device(guest)
    await guest.post("/auth/logout")
    assert await collect_pushes(session_factory, ASSIGNMENT) == []
    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(DeviceToken)) == 0


async def test_nothing_is_pushed_before_the_commit(session_factory, owner, member, project):
    event = await create_event(owner, project)
    actor = Principal(UUID(owner.id), UUID(owner.workspace_id), Role.OWNER)
    kind = NotificationKind.EVENT_CHANGE
    async with session_factory.begin() as session:
        await notify_users(session, actor, kind, UUID(event["id"]), [UUID(member.id)])
        assert await collect_pushes(session_factory, kind) == []
    assert len(await collect_pushes(session_factory, kind)) == 1


async def test_failed_push_does_not_stop_the_others(session_factory, owner, member, guest):
    class FailingPushSender(FakePushSender):
        async def send(self, *arguments):
            await super().send(*arguments)
            raise ConnectionError

    await create_event(owner, invitees=[member, guest])
    sender = FailingPushSender()
    await push_notifications(session_factory, sender)
    assert len(sender.pushes) == 2


async def test_production_sender_publishes_the_longest_text_to_one_device(
    settings, session_factory, owner, member
):
    event = await create_event(owner, invitees=[member], title="😀" * 120, location="\x01" * 2000)
    async with listen_for_frames(settings) as receive_frame:
        await push_notifications(session_factory, WebSocketPushSender(session_factory))
        frame = await receive_frame()
    assert (frame["type"], list(frame["audience"])) == ("notification.new", ["auth_session_id"])
    assert frame["data"]["target"] == {"type": "event", "id": event["id"]}
    assert frame["data"]["title"] == event["title"]


@pytest.mark.parametrize(
    ("utc_hour", "status", "expected_count"), [(10, "todo", 0), (11, "todo", 1), (11, "done", 0)]
)
async def test_open_task_notifies_once_from_8_local_time_on_its_due_date(
    session_factory, factory, utc_hour, status, expected_count
):
    with freeze_time(datetime(2031, 3, 12, utc_hour, tzinfo=UTC)):
        owner = await factory.create_owner("Paula Paulo")
        await register_device(owner, "America/Sao_Paulo")
        project = await owner.create_project()
        for due_date in ("2031-03-11", "2031-03-12", "2031-03-13"):
            await owner.create_task(project, assigneeId=owner.id, dueDate=due_date, status=status)
        await asyncio.gather(*(notify_tasks_due_today(session_factory) for _ in range(2)))
        assert await read_notification_kinds(owner) == ["task_due_today"] * expected_count


@pytest.mark.parametrize(("day_count", "expected"), [(89, [ASSIGNMENT]), (91, [])])
async def test_notifications_are_kept_for_90_days(
    session_factory, guest, task, day_count, expected
):
    with freeze_time(get_time_in(day_count * 24 * 60)):
        await delete_old_notifications(session_factory)
    assert await read_notification_kinds(guest) == expected


async def test_removal_from_the_workspace_deletes_notifications(session_factory, guest, task):
    async with session_factory.begin() as session:
        await delete_workspace_notifications(session, guest.workspace_id, guest.id)
    assert await read_notification_kinds(guest) == []
