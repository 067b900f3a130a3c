from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from liaise.core.models import Visibility
from liaise.events.models import Event, EventFollower, EventInvitee, Rsvp

LOS_ANGELES = "America/Los_Angeles"
AUCKLAND = "Pacific/Auckland"


def travel_to(local_time, time_zone):
    instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(time_zone))
    return time_machine.travel(instant.astimezone(UTC), tick=False)


async def read_home(actor, time_zone="UTC"):
    return await actor.read(f"{actor.workspace_path}/dashboard", timeZone=time_zone)


async def read_overview(actor, project):
    return await actor.read(f"/projects/{project['id']}/dashboard")


@pytest.mark.parametrize("time_zone", [LOS_ANGELES, AUCKLAND])
@pytest.mark.parametrize(
    ("local_time", "expected_count"), [("2026-06-10T23:30", 0), ("2026-06-11T00:30", 1)]
)
async def test_task_becomes_overdue_at_local_midnight(
    owner, project, time_zone, local_time, expected_count
):
    await owner.create_task(project, assigneeId=owner.id, dueDate="2026-06-10")
    with travel_to(local_time, time_zone):
        assert (await read_home(owner, time_zone))["overdueTaskCount"] == expected_count


@pytest.mark.parametrize(
    ("time_zone", "sunday", "monday"),
    [
        (LOS_ANGELES, "2026-06-07", "2026-06-08"),
        (AUCKLAND, "2026-06-07", "2026-06-08"),
        # Summer time begins on these Sundays.
        (LOS_ANGELES, "2026-03-08", "2026-03-09"),
        (AUCKLAND, "2026-09-27", "2026-09-28"),
    ],
)
async def test_weeks_divide_at_local_midnight_on_monday(owner, project, time_zone, sunday, monday):
    for local_time in (f"{sunday}T23:30", f"{monday}T00:30", f"{monday}T00:31"):
        with travel_to(local_time, time_zone):
            await owner.create_task(project, assigneeId=owner.id, status="done")
    with travel_to(f"{monday}T00:45", time_zone):
        weeks = (await read_home(owner, time_zone))["completedByWeek"]
    assert [week["taskCount"] for week in weeks] == [0, 0, 0, 0, 0, 0, 1, 2]
    assert weeks[-1]["weekStart"] == monday


@pytest.mark.parametrize("time_zone", [LOS_ANGELES, AUCKLAND])
async def test_current_week_lasts_until_sunday_night(owner, time_zone):
    with travel_to("2026-06-07T23:30", time_zone):
        weeks = (await read_home(owner, time_zone))["completedByWeek"]
    assert weeks[-1]["weekStart"] == "2026-06-01"


async def test_earlier_week_keeps_its_offset_from_before_summer_time(owner, project):
    with travel_to("2026-03-01T23:30", LOS_ANGELES):
        await owner.create_task(project, assigneeId=owner.id, status="done")
    with travel_to("2026-03-10T12:00", LOS_ANGELES):
        weeks = (await read_home(owner, LOS_ANGELES))["completedByWeek"]
    assert {"weekStart": "2026-02-23", "taskCount": 1} in weeks


async def test_home_counts_only_the_callers_tasks(owner, member, project):
    await owner.create_task(project, assigneeId=member.id)
    await owner.create_task(project, assigneeId=owner.id, dueDate="2020-01-01")
    assert (await read_home(owner))["openTaskCount"] == 1


async def test_tasks_of_an_archived_project_are_neither_open_nor_overdue(owner, project):
    await owner.create_task(project, assigneeId=owner.id, dueDate="2020-01-01")
    await owner.update(f"/projects/{project['id']}", archived=True)
    home = await read_home(owner)
    assert (home["openTaskCount"], home["overdueTaskCount"]) == (0, 0)


@pytest.mark.parametrize(
    ("task_filter", "expected_titles"),
    [
        ("open", ["Late", "Later", "Undated"]),
        ("overdue", ["Late"]),
        ("completed_this_week", ["Done"]),
    ],
)
async def test_each_card_has_its_list(owner, project, task_filter, expected_titles):
    for fields in (
        {"title": "Undated"},
        {"title": "Later", "dueDate": "2999-01-01"},
        {"title": "Late", "dueDate": "2020-01-01", "status": "in_progress"},
        {"title": "Done", "status": "done"},
        {"title": "Old", "status": "done", "completedAt": "2020-01-01T00:00:00Z"},
    ):
        await owner.create_task(project, assigneeId=owner.id, **fields)
    path = f"{owner.workspace_path}/assigned-tasks"
    tasks = await owner.read_items(path, filter=task_filter, limit=1)
    assert [task["title"] for task in tasks] == expected_titles


@pytest.mark.parametrize(
    ("start_offset", "rsvp", "expected_count"),
    [
        (timedelta(minutes=-30), Rsvp.YES, 1),
        (timedelta(days=6), Rsvp.NONE, 1),
        (timedelta(days=8), Rsvp.YES, 0),
        (timedelta(hours=-2), Rsvp.YES, 0),
        (timedelta(days=1), Rsvp.NO, 0),
    ],
)
async def test_home_counts_followed_events_of_the_next_7_days(
    factory, owner, start_offset, rsvp, expected_count
):
    starts_at = datetime.now(UTC) + start_offset
    event = Event(
        id=uuid4(),
        workspace_id=owner.workspace_id,
        title="Review",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=1),
        visibility=Visibility.SHARED,
        created_by=owner.id,
    )
    key = {"event_id": event.id, "user_id": owner.id}
    await factory.insert_rows(event, EventInvitee(**key), EventFollower(**key, rsvp=rsvp))
    assert (await read_home(owner))["upcomingEventCount"] == expected_count


@pytest.mark.parametrize(
    ("done_count", "open_count", "expected_percent"),
    [(0, 0, None), (1, 3, 25), (1, 7, 13), (1, 2, 33)],
)
async def test_completion_rounds_half_up(owner, project, done_count, open_count, expected_percent):
    for status in ["done"] * done_count + ["todo"] * open_count:
        await owner.create_task(project, status=status)
    assert (await read_overview(owner, project))["completionPercent"] == expected_percent


async def test_guest_figures_ignore_staff_only_tasks(owner, guest, project):
    await owner.create_task(project, status="done")
    await owner.create_task(project, status="in_progress", visibility="staff_only")
    overview = await read_overview(guest, project)
    assert overview["taskCountByStatus"] == {"todo": 0, "in_progress": 0, "done": 1}
    assert overview["completionPercent"] == 100
