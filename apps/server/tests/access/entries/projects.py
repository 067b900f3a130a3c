from tests.access.entry import (
    Entry,
    Statuses,
    allow_project,
    allow_staff,
    allow_workspace,
)

STAFF_EDITS = Statuses(404, 403, 204, 204)


async def create_rows(scenario):
    project = await scenario.owner.create_project(scenario.create_marker("archived-name"))
    await scenario.owner.update(f"/projects/{project['id']}", archived=True)
    scenario.add_row("archived_project", project, is_hidden=True)


def list_read_entries(operation_id):
    return [
        Entry(operation_id, allow_project(200), "shared_project"),
        Entry(operation_id, Statuses(200, 404, 200, 200), "rival_project"),
        Entry(operation_id, allow_staff(200, 404), "internal_project"),
    ]


ENTRIES = [
    Entry("listProjects", allow_workspace(200), "workspace"),
    Entry("listProjects", allow_workspace(200), "workspace", query={"archived": True}),
    *(
        Entry("listGroupedProjects", allow_staff(200, 403), "workspace", query={"groupBy": key})
        for key in ("keyword", "partner", "custom_group")
    ),
    Entry("createProject", allow_staff(201, 403), "workspace", {"name": "New", "type": "external"}),
    *list_read_entries("getProject"),
    *list_read_entries("listProjectMembers"),
    *list_read_entries("getProjectDashboard"),
    Entry("updateProject", Statuses(404, 403, 200, 200), "shared_project", {"name": "Renamed"}),
    Entry("updateProject", Statuses(404, 403, 403, 200), "shared_project", {"archived": True}),
    Entry(
        "deleteProject",
        Statuses(404, 403, 403, 204),
        "shared_project",
        {"confirmationName": "Spring launch"},
    ),
    Entry("updateProject", allow_staff(200, 404), "internal_project", {"name": "Renamed"}),
    Entry("addProjectMember", STAFF_EDITS, ("shared_project", "outside_guest")),
    Entry("removeProjectMember", STAFF_EDITS, ("shared_project", "member")),
]
