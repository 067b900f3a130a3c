from datetime import UTC, datetime

from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_project,
    allow_signed_in,
    allow_staff,
    allow_workspace,
)
from tests.support.calendar import create_event, format_time_range, get_time_in

NEW_EVENT = {"title": "New", **format_time_range(get_time_in(120))}


async def add_hidden_event(scenario, name, project, invitees=(), **fields):
    event = await create_event(
        scenario.owner,
        project,
        invitees,
        title=scenario.create_marker(f"{name}-title"),
        location=scenario.create_marker(f"{name}-location"),
        reminderMinutes=1,
        **fields,
    )
    scenario.add_row(name, event, is_hidden=True)


async def create_rows(scenario):
    owner, guest, project = scenario.owner, scenario.inside_guest, scenario.shared_project
    rival = scenario.outside_guest
    scenario.add_row("shared_event", await create_event(owner, project, [guest], reminderMinutes=1))
    scenario.add_row("guest_event", await create_event(guest, project))
    invitees = [guest, rival, scenario.removed_member]
    scenario.add_row("joint_event", await create_event(owner, None, invitees))
    await add_hidden_event(scenario, "staff_event", project, visibility="staff_only")
    await add_hidden_event(scenario, "rival_event", scenario.rival_project, [rival])
    await add_hidden_event(scenario, "personal_event", None, [scenario.member])


def list_reader_entries(operation_id, status):
    return [
        Entry(operation_id, allow_project(status), "shared_event"),
        Entry(operation_id, Statuses(status, status, 404, status), "joint_event"),
        Entry(operation_id, allow_staff(status, 404), "staff_event"),
        Entry(operation_id, Statuses(status, 404, status, status), "rival_event"),
        Entry(operation_id, allow_staff(status, 404), "personal_event"),
    ]


ENTRIES = [
    Entry("listEvents", allow_workspace(200), "workspace"),
    Entry(
        "listEvents",
        Statuses(200, 404, 200, 200),
        "workspace",
        query=lambda scenario: {"projectId": scenario.ids["rival_project"]},
    ),
    Entry(
        "countEventsByDay",
        allow_workspace(200),
        "workspace",
        query={"firstDay": datetime.now(UTC).date().isoformat(), "dayCount": 2},
    ),
    Entry("listUpcomingEvents", allow_workspace(200), "workspace"),
    Entry("listLocalReminders", allow_signed_in(200)),
    Entry("createEvent", allow_workspace(201), "workspace", NEW_EVENT),
    Entry(
        "createEvent",
        Statuses(422, 403, 201, 201),
        "workspace",
        lambda scenario: (
            NEW_EVENT | {"projectId": scenario.ids["shared_project"], "visibility": "staff_only"}
        ),
    ),
    Entry("previewEventInvitation", allow_staff(200, 403), "workspace", {"inviteeIds": []}),
    *list_reader_entries("getEvent", 200),
    *list_reader_entries("listEventAttendees", 200),
    *list_reader_entries("followEvent", 200),
    *list_reader_entries("unfollowEvent", 204),
    Entry("updateEvent", Statuses(404, 403, 403, 200), "shared_event", {"title": "Renamed"}),
    Entry("updateEvent", Statuses(404, 200, 403, 200), "guest_event", {"title": "Renamed"}),
    Entry("updateEvent", allow_owner(200, 404), "staff_event", {"title": "Renamed"}),
    Entry("updateEvent", allow_owner(200, 404), "personal_event", {"title": "Renamed"}),
    Entry("deleteEvent", Statuses(404, 204, 403, 204), "guest_event"),
    Entry("deleteEvent", Statuses(403, 403, 404, 204), "joint_event"),
    Entry("deleteEvent", allow_owner(204, 404), "staff_event"),
]
