from tests.support.calendar import create_event, create_note
from tests.support.chat import create_group, send_attachment, send_message, upload_file
from tests.support.invites import create_invite, join_by_invite


async def read_preview(actor, project, **query):
    path = f"{actor.workspace_path}/guest-preview"
    [preview] = (await actor.read(path, projectIds=[project["id"]], **query))["projects"]
    return preview


async def read_involvements(actor, project, **query):
    partners = (await read_preview(actor, project, **query))["otherPartners"]
    return {partner["name"]: partner["involvement"] for partner in partners}


async def test_history_counts_only_shared_items_of_the_project(owner, project):
    await owner.create_task(project)
    await owner.create_task(project, visibility="staff_only")
    await owner.create_task(await owner.create_project("Other"))
    history = (await read_preview(owner, project))["history"]
    assert (history["taskCount"], history["fileCount"], history["eventCount"]) == (1, 0, 0)


async def test_names_current_invited_and_former_partners_but_not_the_own(owner):
    own, current, invited, former = [(await owner.create_partner(name))["id"] for name in "ABCD"]
    project = await owner.create_project(partnerIds=[own, former])
    await owner.update(f"/projects/{project['id']}", partnerIds=[own, current])
    await create_invite(owner, "ida@example.com", projects=[project], partnerId=invited)
    involvements = await read_involvements(owner, project, partnerId=own)
    assert involvements == {"B": "current", "C": "invited", "D": "former"}


async def test_names_the_partner_of_a_guest_who_was_removed(factory, owner, project):
    partner, rival = await owner.create_partner("Rival"), await factory.create_user()
    await join_by_invite(owner, rival, projects=[project], partnerId=partner["id"])
    assert await read_involvements(owner, project) == {"Rival": "current"}
    await owner.delete(f"{owner.workspace_path}/members/{rival.id}")
    assert await read_involvements(owner, project) == {"Rival": "former"}


async def test_names_a_deleted_partner(owner):
    partner = await owner.create_partner("Rival")
    project = await owner.create_project(partnerIds=[partner["id"]])
    await owner.delete(f"/partners/{partner['id']}")
    assert await read_involvements(owner, project) == {"Rival": "former"}


async def test_names_a_former_guest_without_a_partner(owner, project, guest):
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    [other] = (await read_preview(owner, project))["otherGuests"]
    assert (other["person"]["userId"], other["involvement"]) == (guest.id, "former")


async def test_leaves_out_the_person_and_their_partner(owner, project, guest):
    await join_by_invite(owner, guest, partnerId=(await owner.create_partner())["id"])
    preview = await read_preview(owner, project, userId=guest.id)
    assert (preview["otherPartners"], preview["otherGuests"]) == ([], [])


async def test_history_counts_what_a_guest_reads_of_each_kind(owner, member, project):
    for visibility in ("shared", "staff_only"):
        await create_event(owner, project, visibility=visibility)
        await create_note(owner, project, visibility=visibility)
        await upload_file(owner, projectId=project["id"], visibility=visibility)
    await send_attachment(owner, project["channelId"])
    await upload_file(owner, channelId=project["channelId"])
    await owner.delete(f"/messages/{(await send_message(owner, project['channelId']))['id']}")
    await send_attachment(owner, await create_group(owner))
    # The member is not in the project's channel.
    history = (await read_preview(member, project))["history"]
    expected = {"taskCount": 0, "fileCount": 2, "eventCount": 1, "noteCount": 1, "messageCount": 1}
    assert history == expected


async def test_event_preview_names_invited_and_former_partners(owner, project, guest):
    own, invited, former = [(await owner.create_partner(name))["id"] for name in "ABC"]
    await join_by_invite(owner, guest, partnerId=own)
    for partner_ids in ([former], []):
        await owner.update(f"/projects/{project['id']}", partnerIds=partner_ids)
    await create_invite(owner, "ida@example.com", projects=[project], partnerId=invited)
    path = f"{owner.workspace_path}/event-invitation-preview"
    [invitee] = (await owner.create(path, projectId=project["id"], inviteeIds=[guest.id]))["guests"]
    involvements = {partner["name"]: partner["involvement"] for partner in invitee["otherPartners"]}
    assert involvements == {"B": "invited", "C": "former"}


async def create_contact(owner, email):
    partner = await owner.create_partner("Rival")
    return await owner.create(f"/partners/{partner['id']}/contacts", name="Gus", email=email)


async def test_new_contact_is_linked_to_a_guest_but_not_to_staff(owner, member, guest):
    assert (await create_contact(owner, guest.email.upper()))["userId"] == guest.id
    assert (await create_contact(owner, member.email))["userId"] is None


async def test_corrected_contact_is_linked_to_a_guest(owner, guest):
    contact = await create_contact(owner, "typo@example.com")
    contact = await owner.update(f"/contacts/{contact['id']}", email=guest.email)
    assert contact["userId"] == guest.id


async def test_names_the_partner_of_a_deleted_contact(owner, project, guest):
    await owner.delete(f"/contacts/{(await create_contact(owner, guest.email))['id']}")
    assert await read_involvements(owner, project) == {"Rival": "former"}


async def test_channel_preview_names_the_partner_of_a_removed_guest(owner, member, guest):
    channel_id = await create_group(owner, guest)
    await create_contact(owner, guest.email)
    await owner.delete(f"{owner.workspace_path}/members/{guest.id}")
    preview = await owner.read(f"/channels/{channel_id}/members/{member.id}/preview")
    assert preview["otherPartners"] == [{"name": "Rival", "isCurrent": False}]
