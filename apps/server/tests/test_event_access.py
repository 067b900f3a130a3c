from uuid import UUID

import pytest

from liaise.access.events import select_event_reader_ids
from liaise.events.invitations import remove_user_from_events
from liaise.partners.models import PartnerContact
from tests.support.actor import get_field_errors, list_values
from tests.support.calendar import (
    create_event,
    get_time_in,
    listen_for_frames,
    post_event,
    set_rsvp,
)


@pytest.fixture
async def other_guest(factory, owner):
    """A guest who shares no project with `guest`."""
    return await factory.create_guest(owner, "Rita Rival", [await owner.create_project("Other")])


async def can_read(actor, event):
    return (await actor.get(f"/events/{event['id']}")).status_code == 200


async def test_both_forms_of_the_read_rule_admit_the_expected_people(
    session_factory, owner, member, guest, other_guest, other_owner, project
):
    cases = [
        (await create_event(owner, project), {owner, member, guest}),
        (await create_event(owner, project, visibility="staff_only"), {owner, member}),
        (await create_event(member, invitees=[other_guest]), {member, other_guest}),
    ]
    actors = [owner, member, guest, other_guest, other_owner]
    for event, expected in cases:
        assert {actor for actor in actors if await can_read(actor, event)} == expected
        async with session_factory() as session:
            reader_ids = set(await session.scalars(select_event_reader_ids(UUID(event["id"]))))
        assert reader_ids == {UUID(actor.id) for actor in expected}


async def test_guest_lists_and_counts_only_shared_events(owner, guest, project):
    shared = await create_event(owner, project)
    await create_event(owner, project, visibility="staff_only")
    await create_event(owner, await owner.create_project("Other"))
    events = await guest.read_items(f"{guest.workspace_path}/events")
    assert list_values(events, "id") == [shared["id"]]
    params = {"firstDay": shared["startsAt"][:10], "dayCount": 1}
    days = await guest.read(f"{guest.workspace_path}/event-days", **params)
    assert list_values(days["items"], "eventCount") == [1]


async def test_guest_cannot_be_invited_to_a_staff_only_event(owner, guest, project):
    response = await post_event(owner, project, [guest], visibility="staff_only")
    assert get_field_errors(response) == {"inviteeIds": "guest_on_staff_only_item"}


async def test_guest_cannot_be_invited_into_another_project(owner, other_guest, project):
    response = await post_event(owner, project, [other_guest])
    assert get_field_errors(response) == {"inviteeIds": "not_project_member"}


async def test_guest_cannot_invite_someone_unknown_to_them(guest, other_guest):
    response = await post_event(guest, invitees=[other_guest])
    assert get_field_errors(response) == {"inviteeIds": "not_found"}


async def test_guest_cannot_create_a_staff_only_event(guest, project):
    assert (await post_event(guest, project, visibility="staff_only")).status_code == 403


async def test_only_the_creator_and_the_owner_change_an_event(owner, member, guest, project):
    path = f"/events/{(await create_event(guest, project))['id']}"
    statuses = [(await actor.patch(path, title="x")).status_code for actor in (member, owner)]
    assert statuses == [403, 200]
    assert [(await actor.delete(path)).status_code for actor in (member, guest)] == [403, 204]


async def test_making_an_event_staff_only_removes_its_guests(owner, guest, project):
    path = f"/events/{(await create_event(owner, project, [guest]))['id']}"
    assert (await owner.update(path, visibility="staff_only"))["inviteeIds"] == []
    assert list_values(await owner.read_items(f"{path}/attendees"), "userId") == [owner.id]


@pytest.mark.parametrize("has_destination", [True, False])
async def test_event_that_staff_move_becomes_staff_only(owner, guest, project, has_destination):
    event = await create_event(guest, project)
    project_id = (await owner.create_project("Other"))["id"] if has_destination else None
    moved = await owner.update(f"/events/{event['id']}", projectId=project_id)
    assert moved["visibility"] == "staff_only"
    assert not await can_read(guest, event)


async def test_former_project_member_keeps_the_own_event_that_they_move_out(
    session_factory, member, project
):
    event = await create_event(member, project)
    async with session_factory.begin() as session:
        await remove_user_from_events(session, member.workspace_id, member.id, project["id"])
    await member.update(f"/events/{event['id']}", projectId=None)
    assert await can_read(member, event)


async def test_change_outside_a_project_is_published_to_invitees_only(settings, member, guest):
    async with listen_for_frames(settings) as receive_frame:
        await create_event(member)
        assert (await receive_frame())["audience"] == {"user_ids": [member.id]}


async def test_uninvited_person_loses_an_event_outside_a_project(owner, member):
    event = await create_event(owner, invitees=[member])
    await owner.update(f"/events/{event['id']}", inviteeIds=[])
    assert (await can_read(member, event), await can_read(owner, event)) == (False, True)


async def test_guests_of_one_event_do_not_learn_of_each_other(member, guest, other_guest):
    path = f"/events/{(await create_event(member, invitees=[guest, other_guest]))['id']}"
    text = (await guest.get(path)).text + (await guest.get(f"{path}/attendees")).text
    assert guest.id in text
    assert other_guest.id not in text
    assert member.id not in text


async def test_guest_edit_keeps_invitees_unknown_to_them(owner, member, guest, project):
    path = f"/events/{(await create_event(guest, project))['id']}"
    await owner.update(path, inviteeIds=[member.id])
    await guest.update(path, inviteeIds=[])
    assert (await owner.read(path))["inviteeIds"] == [member.id]


async def test_removal_from_a_project_keeps_other_invitations(
    session_factory, owner, member, project
):
    await set_rsvp(member, await create_event(owner, project), "yes")
    outside = await create_event(owner, invitees=[member], starts_at=get_time_in(60))
    async with session_factory.begin() as session:
        await remove_user_from_events(session, owner.workspace_id, member.id, project["id"])
    events = await member.read_items(f"{member.workspace_path}/upcoming-events")
    assert list_values(events, "id") == [outside["id"]]


async def test_removal_from_the_workspace_ends_access_to_own_events(session_factory, member):
    event = await create_event(member)
    async with session_factory.begin() as session:
        await remove_user_from_events(session, member.workspace_id, member.id)
    assert not await can_read(member, event)


async def test_preview_names_the_other_partners_of_each_guest(factory, owner, guest, other_guest):
    for actor, name in [(guest, "Northwind"), (other_guest, "Fabrikam")]:
        contact = PartnerContact(
            workspace_id=owner.workspace_id,
            partner_id=(await owner.create_partner(name))["id"],
            name=name,
            email=actor.email,
            user_id=actor.id,
        )
        await factory.insert_rows(contact)
    path = f"{owner.workspace_path}/event-invitation-preview"
    preview = await owner.create(path, inviteeIds=[guest.id, owner.id, other_guest.id])
    assert list_values(preview["guests"], "otherPartnerNames") == [["Fabrikam"], ["Northwind"]]


async def test_guest_cannot_preview_an_invitation(guest):
    path = f"{guest.workspace_path}/event-invitation-preview"
    assert (await guest.post(path, inviteeIds=[])).status_code == 403
