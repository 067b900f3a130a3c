from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.actor import get_field_errors, list_values
from tests.support.calendar import (
    create_event,
    format_time_range,
    get_time_in,
    post_event,
    set_rsvp,
)
from tests.support.queries import count_queries

MARCH_10 = datetime(2031, 3, 10, tzinfo=UTC)


async def read_day_counts(actor, **params):
    days = await actor.read(f"{actor.workspace_path}/event-days", **params)
    return list_values(days["items"], "eventCount")


async def test_creator_follows_the_event(owner):
    event = await create_event(owner)
    assert (event["isFollowing"], event["rsvp"], event["invitees"]) == (True, "yes", [])


async def test_invitee_follows_with_rsvp_none(owner, member):
    event = await create_event(owner, invitees=[member])
    event = await member.read(f"/events/{event['id']}")
    assert (event["isFollowing"], event["rsvp"], event["canEdit"]) == (True, "none", False)


@pytest.mark.parametrize("minutes", [0, -30])
async def test_end_must_be_after_start(owner, minutes):
    response = await post_event(owner, **format_time_range(MARCH_10, timedelta(minutes=minutes)))
    assert get_field_errors(response) == {"endsAt": "end_not_after_start"}


async def test_start_cannot_move_past_the_stored_end(owner):
    event = await create_event(owner)
    response = await owner.patch(f"/events/{event['id']}", startsAt=event["endsAt"])
    assert get_field_errors(response) == {"endsAt": "end_not_after_start"}


async def test_repeated_create_returns_the_same_event(owner):
    event_id = str(uuid4())
    statuses = [(await post_event(owner, id=event_id)).status_code for _ in range(2)]
    assert statuses == [201, 200]


async def test_call_room_is_generated_once_and_can_be_removed(owner):
    event = await create_event(owner, hasCall=True)
    path = f"/events/{event['id']}"
    assert event["callRoom"]
    assert (await owner.update(path, hasCall=True))["callRoom"] == event["callRoom"]
    assert (await owner.update(path, hasCall=False))["callRoom"] is None


@pytest.mark.parametrize(
    ("location", "is_link"),
    [("https://meet.example/a", True), ("http://meet.example", False), ("Room 2", False)],
)
async def test_only_an_https_location_is_a_link(owner, location, is_link):
    event = await create_event(owner, location=location)
    assert event["locationUrl"] == (location if is_link else None)


async def test_invitee_who_unfollows_can_read_and_follow_again(owner, member):
    path = f"/events/{(await create_event(owner, invitees=[member]))['id']}"
    await member.delete(f"{path}/follow")
    assert (await member.read(path))["isFollowing"] is False
    assert (await member.put(f"{path}/follow")).json()["isFollowing"] is True


async def test_following_again_keeps_the_rsvp(owner):
    event = await create_event(owner)
    await set_rsvp(owner, event, "maybe")
    assert (await owner.put(f"/events/{event['id']}/follow")).json()["rsvp"] == "maybe"


async def test_replayed_rsvp_does_not_overwrite_a_later_one(owner):
    event = await create_event(owner)
    path = f"/events/{event['id']}/follow"
    options = {"headers": {"Idempotency-Key": str(uuid4())}, "json": {"rsvp": "no"}}
    await owner.request("PUT", path, **options)
    await set_rsvp(owner, event, "maybe")
    assert (await owner.request("PUT", path, **options)).json()["rsvp"] == "maybe"


async def test_attendees_are_invitees_and_followers(owner, member, guest, project):
    event = await create_event(owner, project, [member])
    await member.delete(f"/events/{event['id']}/follow")
    await set_rsvp(guest, event, "no")
    rows = await owner.read_items(f"/events/{event['id']}/attendees", limit=2)
    expected = [(guest.id, "no"), (member.id, "none"), (owner.id, "yes")]
    assert [(row["userId"], row["rsvp"]) for row in rows] == expected


async def test_range_lists_overlapping_events_by_start(owner):
    for title, day_offset, day_count in [("b", 0, 1), ("a", -3, 5), ("x", -1, 1), ("y", 1, 1)]:
        time_range = format_time_range(MARCH_10 + timedelta(day_offset), timedelta(day_count))
        await create_event(owner, title=title, **time_range)
    params = {"from": MARCH_10.isoformat(), "to": (MARCH_10 + timedelta(1)).isoformat()}
    events = await owner.read_items(f"{owner.workspace_path}/events", limit=1, **params)
    assert list_values(events, "title") == ["a", "b"]


async def test_project_filter_lists_only_its_events(owner, project):
    await create_event(owner)
    event = await create_event(owner, project)
    events = await owner.read_items(f"{owner.workspace_path}/events", projectId=project["id"])
    assert list_values(events, "id") == [event["id"]]


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("UTC", [0, 1, 1, 0]), ("America/Sao_Paulo", [1, 1, 1, 0])]
)
async def test_multi_day_event_counts_on_each_local_day(owner, time_zone, expected):
    await create_event(owner, **format_time_range(MARCH_10, timedelta(days=2)))
    counts = await read_day_counts(owner, firstDay="2031-03-09", dayCount=4, timeZone=time_zone)
    assert counts == expected


async def test_event_longer_than_the_summary_counts_on_every_day(owner):
    await create_event(owner, **format_time_range(MARCH_10, timedelta(days=30)))
    assert await read_day_counts(owner, firstDay="2031-03-15", dayCount=2) == [1, 1]


async def test_upcoming_list_holds_what_home_counts(owner):
    ongoing = await create_event(owner, starts_at=get_time_in(-10))
    await create_event(owner, starts_at=get_time_in(8 * 24 * 60))
    await set_rsvp(owner, await create_event(owner), "no")
    events = await owner.read_items(f"{owner.workspace_path}/upcoming-events")
    assert list_values(events, "id") == [ongoing["id"]]
    assert (await owner.read(f"{owner.workspace_path}/dashboard"))["upcomingEventCount"] == 1


async def test_events_of_an_archived_project_are_read_only(owner, project):
    path = f"/events/{(await create_event(owner, project))['id']}"
    await owner.update(f"/projects/{project['id']}", archived=True)
    responses = [await owner.patch(path, title="x"), await owner.put(f"{path}/follow")]
    assert [response.json()["code"] for response in responses] == ["project_archived"] * 2


async def test_deleting_a_project_deletes_its_events(owner, project):
    event = await create_event(owner, project)
    await owner.delete(f"/projects/{project['id']}", confirmationName=project["name"])
    assert (await owner.get(f"/events/{event['id']}")).status_code == 404


async def test_query_count_does_not_grow_with_invitees(app, factory, owner):
    invitees = [await factory.create_member(owner, f"Member {index}") for index in range(5)]
    expected = await count_queries(app, create_event(owner, invitees=invitees[:1]))
    assert await count_queries(app, create_event(owner, invitees=invitees)) == expected
