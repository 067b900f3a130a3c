from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_project,
    allow_staff,
    allow_workspace,
)
from tests.support.calendar import create_event, create_note

EDIT = {"expectedRevision": 1, "title": "Renamed"}


async def add_hidden_note(scenario, name, project, **fields):
    texts = {key: scenario.create_marker(f"{name}-{key}") for key in ("title", "body")}
    note = await create_note(scenario.owner, project, **texts, **fields)
    return scenario.add_row(name, note, is_hidden=True)


async def create_rows(scenario):
    owner, guest, project = scenario.owner, scenario.inside_guest, scenario.shared_project
    title = scenario.create_marker("linked-event-title")
    event = await create_event(owner, project, title=title, visibility="staff_only")
    scenario.add_row("linked_event", event, is_hidden=True)
    attendee_ids = [guest.id, scenario.outside_guest.id, scenario.removed_member.id]
    shared = {"visibility": "shared", "eventId": event["id"], "attendeeIds": attendee_ids}
    note = scenario.add_row("shared_note", await create_note(owner, project, **shared))
    scenario.add_row("joint_note", await create_note(owner, None, **shared))
    scenario.add_row("guest_note", await create_note(guest, project))
    staff_note = await add_hidden_note(scenario, "staff_note", project, attendeeIds=[guest.id])
    await add_hidden_note(scenario, "rival_note", scenario.rival_project, visibility="shared")
    await add_hidden_note(scenario, "personal_note", None, attendeeIds=[guest.id])

    await owner.create_task(project, sourceNoteId=staff_note["id"], visibility="shared")
    title = scenario.create_marker("note-task-title")
    task = await owner.create_task(project, title, sourceNoteId=note["id"], visibility="staff_only")
    scenario.add_row("note_task", task, is_hidden=True)


READ_STATUSES = {
    "shared_note": allow_project(200),
    "joint_note": Statuses(200, 200, 404, 200),
    "staff_note": allow_staff(200, 404),
    "rival_note": Statuses(200, 404, 200, 200),
    "personal_note": Statuses(404, 404, 404, 200),
}

ENTRIES = [
    Entry("listNotes", allow_workspace(200), "workspace"),
    Entry("listNotes", allow_workspace(200), "workspace", query={"mine": True}),
    Entry(
        "listNotes",
        allow_staff(200, 404),
        "workspace",
        query=lambda scenario: {"eventId": scenario.ids["linked_event"]},
    ),
    Entry("createNote", allow_workspace(201), "workspace", {"title": "New"}),
    Entry(
        "createNote",
        Statuses(422, 201, 201, 201),
        "workspace",
        lambda scenario: {"projectId": scenario.ids["shared_project"]},
    ),
    *(
        Entry(operation_id, statuses, name)
        for operation_id in ("getNote", "listNoteTasks")
        for name, statuses in READ_STATUSES.items()
    ),
    Entry("updateNote", Statuses(404, 403, 200, 200), "shared_note", EDIT),
    Entry("updateNote", allow_project(200), "guest_note", EDIT),
    Entry("updateNote", allow_staff(200, 404), "staff_note", EDIT),
    Entry("updateNote", Statuses(404, 404, 404, 200), "personal_note", EDIT),
    Entry("deleteNote", Statuses(404, 403, 403, 204), "shared_note"),
    Entry("deleteNote", Statuses(404, 204, 403, 204), "guest_note"),
    Entry("deleteNote", allow_owner(204, 404), "staff_note"),
]
