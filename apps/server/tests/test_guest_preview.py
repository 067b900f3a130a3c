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
