import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.fake_push_sender import FakePushSender
from liaise.app import create_app
from liaise.events.jobs import create_due_reminders
from liaise.notifications.jobs import push_notifications
from tests.support.calendar import (
    collect_pushes,
    create_event,
    format_time_range,
    freeze_time,
    get_time_in,
    register_device,
    set_rsvp,
)

KIND = "event_reminder"
PUSH_TIMEOUT_SECONDS = 30


class ObservablePushSender(FakePushSender):
    def __init__(self):
        super().__init__()
        self.has_sent = asyncio.Event()

    async def send(self, *arguments):
        await super().send(*arguments)
        self.has_sent.set()


@pytest.fixture
async def event(owner, project):
    """Starts in 20 minutes, with a reminder that is due in 5. Only the owner follows it."""
    await register_device(owner)
    return await create_event(owner, project, reminderMinutes=15)


async def collect_tokens(session_factory, minutes):
    with freeze_time(get_time_in(minutes)):
        return [push.token for push in await collect_pushes(session_factory, KIND)]


async def test_scheduler_reminds_a_follower_who_accepted_and_not_one_who_declined(
    settings, session_factory, owner, member, event
):
    await register_device(member)
    await set_rsvp(member, event, "yes")
    await set_rsvp(owner, event, "no")
    assert await collect_tokens(session_factory, 4) == []
    sender = ObservablePushSender()
    worker = create_app(settings, push_sender=sender)
    with time_machine.travel(get_time_in(5)):
        async with worker.router.lifespan_context(worker):
            await asyncio.wait_for(sender.has_sent.wait(), PUSH_TIMEOUT_SECONDS)
    assert [(push.token, push.title) for push in sender.pushes] == [(member.id, event["title"])]


async def test_two_workers_and_a_restart_deliver_one_reminder(settings, session_factory, event):
    sender = ObservablePushSender()
    first, second, restarted = (create_app(settings, push_sender=sender) for _ in range(3))
    with time_machine.travel(get_time_in(5)):
        async with first.router.lifespan_context(first), second.router.lifespan_context(second):
            await asyncio.wait_for(sender.has_sent.wait(), PUSH_TIMEOUT_SECONDS)
        async with restarted.router.lifespan_context(restarted):
            assert await collect_pushes(session_factory, KIND) == []
    assert len(sender.pushes) == 1


async def test_concurrent_jobs_deliver_each_reminder_once(session_factory, owner):
    for _ in range(10):
        await create_event(owner, reminderMinutes=30)
    results = await asyncio.gather(*(collect_pushes(session_factory, KIND) for _ in range(4)))
    keys = [push.context.alert.key for pushes in results for push in pushes]
    assert len(keys) == len(set(keys)) == 10


async def test_restart_between_creating_and_pushing_loses_nothing(session_factory, owner, event):
    with freeze_time(get_time_in(5)):
        await create_due_reminders(session_factory)
    assert await collect_tokens(session_factory, 6) == [owner.id]


async def test_moved_event_reminds_at_the_new_time_only(session_factory, owner, event):
    await owner.update(f"/events/{event['id']}", **format_time_range(get_time_in(60)))
    assert await collect_tokens(session_factory, 6) == []
    assert await collect_tokens(session_factory, 45) == [owner.id]


async def test_moving_an_event_cancels_its_pending_push(session_factory, owner):
    event = await create_event(owner, reminderMinutes=30)
    await create_due_reminders(session_factory)
    await owner.update(f"/events/{event['id']}", **format_time_range(get_time_in(600)))
    assert await collect_tokens(session_factory, 0) == []


async def test_renaming_an_event_does_not_repeat_its_reminder(session_factory, owner, event):
    assert await collect_tokens(session_factory, 5) == [owner.id]
    await owner.update(f"/events/{event['id']}", title="Renamed", startsAt=event["startsAt"])
    assert await collect_tokens(session_factory, 6) == []


async def test_follower_who_lost_access_gets_nothing(session_factory, owner, guest, project, event):
    await set_rsvp(guest, event, "yes")
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    assert await collect_tokens(session_factory, 5) == [owner.id]
    assert await guest.read_items("/notifications") == []


async def test_archived_project_reminds_only_once_restored(session_factory, owner, project, event):
    await owner.update(f"/projects/{project['id']}", archived=True)
    assert await collect_tokens(session_factory, 5) == []
    await owner.update(f"/projects/{project['id']}", archived=False)
    assert await collect_tokens(session_factory, 6) == [owner.id]


async def test_no_reminder_is_created_after_the_start(session_factory, owner, event):
    assert await collect_tokens(session_factory, 20) == []
    assert await owner.read_items("/notifications") == []


async def test_pending_reminder_is_not_pushed_after_the_start(session_factory, event):
    with freeze_time(get_time_in(19)):
        await create_due_reminders(session_factory)
    sender = FakePushSender()
    with freeze_time(get_time_in(21)):
        await push_notifications(session_factory, sender)
    assert sender.pushes == []


async def test_reminder_on_the_day_summer_time_ends_is_due_at_19_45_utc(session_factory, factory):
    due_at = datetime(2027, 10, 31, 19, 45, tzinfo=UTC)
    with freeze_time(due_at - timedelta(days=1)):
        owner = await factory.create_owner("Bea Berlin")
        starts_at = datetime.fromisoformat("2027-10-31T21:00:00+01:00")
        await create_event(owner, starts_at=starts_at, reminderMinutes=15)
    with freeze_time(due_at - timedelta(seconds=1)):
        assert await collect_pushes(session_factory, KIND) == []
    with freeze_time(due_at):
        assert len(await collect_pushes(session_factory, KIND)) == 1


async def test_local_reminder_has_the_key_of_the_pushed_one(session_factory, owner, event):
    [reminder] = (await owner.read("/account/reminders"))["items"]
    fires_at = datetime.fromisoformat(reminder["firesAt"])
    assert fires_at == datetime.fromisoformat(event["startsAt"]) - timedelta(minutes=15)
    with freeze_time(fires_at):
        [push] = await collect_pushes(session_factory, KIND)
    assert push.context.alert.key == reminder["key"]


async def test_local_reminders_span_workspaces_nearest_first(owner, event):
    owner.workspace_id = (await owner.create("/workspaces", name="Second"))["id"]
    nearest = await create_event(owner, reminderMinutes=18)
    await set_rsvp(owner, await create_event(owner, reminderMinutes=5), "no")
    await create_event(owner)
    reminders = (await owner.read("/account/reminders"))["items"]
    assert [reminder["eventId"] for reminder in reminders] == [nearest["id"], event["id"]]


async def test_disabled_reminders_are_neither_listed_nor_pushed(session_factory, owner, event):
    await owner.put(f"/account/notification-settings/{KIND}", enabled=False)
    assert (await owner.read("/account/reminders"))["items"] == []
    assert await collect_tokens(session_factory, 5) == []
