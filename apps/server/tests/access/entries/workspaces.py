from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_signed_in,
    allow_staff,
    allow_workspace,
)


async def create_rows(scenario):
    group = await scenario.owner.create_custom_group(scenario.create_marker("group-name"))
    scenario.add_row("custom_group", group, is_hidden=True)
    await scenario.owner.update(
        f"/projects/{scenario.shared_project['id']}", customGroupId=group["id"]
    )


ENTRIES = [
    Entry("listWorkspaces", allow_signed_in(200)),
    Entry("createWorkspace", allow_signed_in(201), body={"name": "New"}),
    Entry("getWorkspace", allow_workspace(200), "workspace"),
    Entry("updateWorkspace", allow_owner(200, 403), "workspace", {"name": "Renamed"}),
    Entry("deleteWorkspace", allow_owner(204, 403), "workspace", {"confirmationName": "Acme Ops"}),
    Entry(
        "transferOwnership",
        allow_owner(200, 403),
        "workspace",
        lambda scenario: {"userId": scenario.member.id},
    ),
    Entry("listMembers", allow_workspace(200), "workspace"),
    Entry("getMember", Statuses(404, 200, 200, 200), ("workspace", "member")),
    Entry("getMember", Statuses(200, 404, 200, 200), ("workspace", "outside_guest")),
    Entry("updateMember", Statuses(404, 403, 403, 200), ("workspace", "member"), {"role": "guest"}),
    Entry(
        "updateMember",
        Statuses(404, 403, 403, 200),
        ("workspace", "inside_guest"),
        {"role": "member"},
    ),
    Entry("updateMember", Statuses(403, 403, 403, 409), ("workspace", "owner"), {"role": "member"}),
    Entry("removeMember", Statuses(204, 404, 403, 204), ("workspace", "outside_guest")),
    Entry("removeMember", Statuses(403, 403, 403, 409), ("workspace", "owner")),
    Entry("listCustomGroups", allow_staff(200, 403), "workspace"),
    Entry("createCustomGroup", allow_owner(201, 403), "workspace", {"name": "New"}),
    Entry("getCustomGroup", allow_staff(200, 404), "custom_group"),
    Entry("updateCustomGroup", allow_owner(200, 404), "custom_group", {"name": "Renamed"}),
    Entry("deleteCustomGroup", allow_owner(204, 404), "custom_group"),
]
