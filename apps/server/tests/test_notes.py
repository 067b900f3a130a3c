import asyncio
from uuid import uuid4

import pytest

from liaise.notes.service import remove_user_from_notes
from tests.support.actor import get_field_errors, list_values, parse_success
from tests.support.calendar import create_event, create_note, listen_for_frames, save_note


async def can_read(actor, note):
    return (await actor.get(f"/notes/{note['id']}")).status_code == 200


async def list_note_ids(actor, **params):
    return list_values(await actor.read_items(f"{actor.workspace_path}/notes", **params), "id")


async def test_second_save_of_one_revision_conflicts(owner, member, project):
    note = await create_note(owner, project)
    responses = await asyncio.gather(
        save_note(owner, note, body="A"), save_note(member, note, body="B")
    )
    saved, refused = sorted(responses, key=lambda response: response.status_code)
    assert (refused.status_code, refused.json()["code"]) == (409, "revision_conflict")
    assert (await owner.read(f"/notes/{note['id']}"))["body"] == saved.json()["body"]


async def test_replayed_save_reports_its_own_revision(owner, member, project):
    note, key = await create_note(owner, project), uuid4()
    saved = parse_success(await save_note(owner, note, key, body="Mine"))
    await save_note(member, saved, body="Later")
    replayed = parse_success(await save_note(owner, note, key, body="Mine"))
    assert (replayed["savedRevision"], replayed["revision"], replayed["body"]) == (2, 3, "Later")


async def test_replayed_create_reports_the_first_revision(owner):
    note = await create_note(owner)
    await save_note(owner, note, body="Later")
    replayed = await create_note(owner, id=note["id"])
    assert (replayed["savedRevision"], replayed["revision"]) == (1, 2)


async def test_key_of_a_conflicting_save_can_be_used_again(owner):
    note, key = await create_note(owner), uuid4()
    assert (await save_note(owner, note, key, expectedRevision=7)).status_code == 409
    assert parse_success(await save_note(owner, note, key, body="Merged"))["body"] == "Merged"


async def test_saving_the_title_keeps_the_longest_body(owner):
    body = " 😀\n\t" * 25_000
    note = await create_note(owner, body=body)
    assert parse_success(await save_note(owner, note, title=""))["body"] == body


async def test_body_past_the_limit_is_refused(owner):
    response = await save_note(owner, await create_note(owner), body="x" * 100_001)
    assert list(get_field_errors(response)) == ["body"]


async def test_list_has_an_excerpt_and_no_body(owner):
    await create_note(owner, body="One\n\ntwo " + "x" * 1000)
    [row] = await owner.read_items(f"{owner.workspace_path}/notes")
    assert "body" not in row
    assert row["excerpt"] == "One two " + "x" * 191


async def test_lists_filter_by_project_event_and_participation(owner, member, project):
    event = await create_event(owner, project)
    in_project = await create_note(member, project)
    of_event = await create_note(member, eventId=event["id"], attendeeIds=[owner.id])
    own = await create_note(owner)
    assert await list_note_ids(owner, projectId=project["id"]) == [in_project["id"]]
    assert await list_note_ids(owner, eventId=event["id"]) == [of_event["id"]]
    assert await list_note_ids(owner, mine=True, limit=1) == [own["id"], of_event["id"]]


async def test_note_starts_staff_only_for_staff_and_shared_for_a_guest(owner, guest, project):
    await create_note(owner, project)
    own = await create_note(guest, project)
    assert await list_note_ids(guest) == [own["id"]]


async def test_guest_attendee_reads_a_note_outside_a_project_once_shared(owner, member, guest):
    note = await create_note(member, attendeeIds=[guest.id])
    assert not await can_read(guest, note)
    await save_note(member, note, visibility="shared")
    assert (await can_read(guest, note), await can_read(owner, note)) == (True, False)


async def test_change_outside_a_project_is_published_to_readers_only(
    settings, owner, member, guest
):
    async with listen_for_frames(settings) as receive_frame:
        await create_note(member, attendeeIds=[guest.id])
        assert (await receive_frame())["audience"] == {"user_ids": [member.id]}


async def test_attendance_opens_no_note_of_another_project(owner, guest):
    other_project = await owner.create_project("Other")
    note = await create_note(owner, other_project, visibility="shared", attendeeIds=[guest.id])
    assert not await can_read(guest, note)


async def test_guest_cannot_change_a_shared_note_of_staff(owner, guest, project):
    note = await create_note(owner, project, visibility="shared")
    assert (await save_note(guest, note, body="x")).status_code == 403
    assert (await guest.delete(f"/notes/{note['id']}")).status_code == 403


async def test_member_edits_but_does_not_remove_the_note_of_another(owner, member, project):
    note = await create_note(owner, project)
    assert (await save_note(member, note, projectId=None)).status_code == 403
    assert (await member.delete(f"/notes/{note['id']}")).status_code == 403
    assert (await save_note(member, note, body="x")).status_code == 200


async def test_only_the_author_changes_the_audience_outside_a_project(owner, member, project):
    note = await create_note(owner, attendeeIds=[member.id])
    for changes in ({"visibility": "shared"}, {"attendeeIds": []}, {"projectId": project["id"]}):
        assert (await save_note(member, note, **changes)).status_code == 403


async def test_note_that_staff_move_becomes_staff_only(owner, project):
    note = await create_note(owner, visibility="shared")
    moved = parse_success(await save_note(owner, note, projectId=project["id"]))
    assert moved["visibility"] == "staff_only"


async def test_links_hidden_from_a_guest_survive_their_save(owner, member, guest, project):
    event = await create_event(owner, await owner.create_project("Other"))
    note = await create_note(guest, project)
    note = parse_success(await save_note(owner, note, eventId=event["id"], attendeeIds=[member.id]))
    seen = parse_success(await save_note(guest, note, eventId=None, attendeeIds=[]))
    assert (seen["eventId"], seen["eventTitle"], seen["attendees"]) == (None, None, [])
    stored = await owner.read(f"/notes/{note['id']}")
    assert (stored["eventId"], stored["attendeeIds"]) == (event["id"], [member.id])


async def test_unreadable_links_are_refused(owner, member, guest, project):
    note = await create_note(guest, project)
    links = {
        "eventId": (await create_event(owner))["id"],
        "projectId": (await owner.create_project("Other"))["id"],
        "attendeeIds": [member.id],
    }
    for name, value in links.items():
        response = await save_note(guest, note, **{name: value})
        assert get_field_errors(response) == {name: "not_found"}


async def test_event_link_can_be_cleared(owner):
    note = await create_note(owner, eventId=(await create_event(owner))["id"])
    assert parse_success(await save_note(owner, note, eventId=None))["eventId"] is None


async def test_deleting_an_event_keeps_its_notes(owner):
    event = await create_event(owner)
    note = await create_note(owner, eventId=event["id"])
    await owner.delete(f"/events/{event['id']}")
    assert (await owner.read(f"/notes/{note['id']}"))["eventId"] is None


async def test_deleting_a_project_deletes_its_notes(owner, project):
    note = await create_note(owner, project)
    await owner.create_task(project, sourceNoteId=note["id"])
    await owner.delete(f"/projects/{project['id']}", confirmationName=project["name"])
    assert not await can_read(owner, note)


async def test_removal_from_the_workspace_ends_access_to_notes(session_factory, owner, member):
    await create_note(member)
    await create_note(owner, attendeeIds=[member.id])
    async with session_factory.begin() as session:
        await remove_user_from_notes(session, member.workspace_id, member.id)
    assert await list_note_ids(member) == []


@pytest.mark.parametrize(
    ("in_project", "visibility", "expected"),
    [
        (True, "shared", "shared"),
        (True, "staff_only", "staff_only"),
        (False, "shared", "staff_only"),
    ],
)
async def test_task_is_shared_only_if_the_guests_read_its_note(
    owner, project, in_project, visibility, expected
):
    note = await create_note(owner, project if in_project else None, visibility=visibility)
    task = await owner.create_task(project, sourceNoteId=note["id"])
    assert (task["visibility"], task["sourceNoteId"]) == (expected, note["id"])


async def test_shared_task_does_not_reveal_its_hidden_note(owner, guest, project):
    note = await create_note(owner, project)
    task = await owner.create_task(project, sourceNoteId=note["id"], visibility="shared")
    assert (await guest.read(f"/tasks/{task['id']}"))["sourceNoteId"] is None
    assert (await guest.get(f"/notes/{note['id']}/tasks")).status_code == 404


async def test_task_cannot_come_from_an_unreadable_note(owner, guest, project):
    note = await create_note(owner, project)
    path = f"/projects/{project['id']}/tasks"
    response = await guest.post(path, title="x", sourceNoteId=note["id"])
    assert get_field_errors(response) == {"sourceNoteId": "not_found"}


async def test_note_lists_the_readable_tasks_made_from_it(owner, guest, project):
    note = await create_note(owner, project, visibility="shared")
    task = await owner.create_task(project, sourceNoteId=note["id"])
    await owner.create_task(project, sourceNoteId=note["id"], visibility="staff_only")
    await owner.create_task(project)
    assert list_values(await guest.read_items(f"/notes/{note['id']}/tasks"), "id") == [task["id"]]
