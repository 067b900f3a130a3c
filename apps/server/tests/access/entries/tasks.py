from tests.access.entries.projects import list_read_entries
from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_project,
    allow_staff,
    allow_workspace,
)


async def create_hidden_task(scenario, name, project, **fields):
    task = await scenario.owner.create_task(
        project,
        scenario.create_marker(f"{name}-title"),
        description=scenario.create_marker(f"{name}-description"),
        **fields,
    )
    scenario.add_row(name, task, is_hidden=True)


async def create_rows(scenario):
    owner, guest, project = scenario.owner, scenario.inside_guest, scenario.shared_project
    scenario.add_row("shared_task", await owner.create_task(project))
    scenario.add_row("assigned_task", await owner.create_task(project, assigneeId=guest.id))
    scenario.add_row("guest_task", await guest.create_task(project))
    await create_hidden_task(scenario, "staff_task", project, visibility="staff_only")
    await create_hidden_task(scenario, "internal_task", scenario.internal_project)
    await create_hidden_task(
        scenario, "rival_task", scenario.rival_project, assigneeId=scenario.outside_guest.id
    )


ENTRIES = [
    Entry("getPersonalDashboard", allow_workspace(200), "workspace"),
    Entry("listAssignedTasks", allow_workspace(200), "workspace"),
    *list_read_entries("listProjectTasks"),
    Entry("createTask", allow_project(201), "shared_project", {"title": "New"}),
    Entry("createTask", allow_staff(201, 404), "internal_project", {"title": "New"}),
    Entry("getTask", allow_project(200), "shared_task"),
    Entry("getTask", allow_staff(200, 404), "staff_task"),
    Entry("getTask", Statuses(200, 404, 200, 200), "rival_task"),
    Entry("updateTask", Statuses(404, 403, 200, 200), "shared_task", {"status": "done"}),
    Entry("updateTask", Statuses(404, 403, 200, 200), "assigned_task", {"title": "Renamed"}),
    Entry("updateTask", allow_project(200), "assigned_task", {"status": "done"}),
    Entry("updateTask", allow_project(200), "guest_task", {"title": "Renamed"}),
    Entry("updateTask", allow_staff(200, 404), "staff_task", {"visibility": "shared"}),
    Entry("updateTask", allow_staff(200, 404), "staff_task", {"title": "Renamed"}),
    Entry(
        "updateTask",
        Statuses(404, 403, 200, 200),
        "assigned_task",
        lambda scenario: {"projectId": scenario.ids["rival_project"]},
    ),
    Entry("deleteTask", Statuses(404, 403, 403, 204), "shared_task"),
    Entry("deleteTask", Statuses(404, 204, 403, 204), "guest_task"),
    Entry("deleteTask", allow_owner(204, 404), "staff_task"),
]
