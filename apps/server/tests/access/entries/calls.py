from tests.access.entries.chat import list_member_entries
from tests.access.entry import Entry, Statuses, allow_project, allow_staff
from tests.support.calendar import create_event, create_note
from tests.support.calls import start_call
from tests.support.chat import create_group

VIDEO = {"mode": "video"}


async def create_rows(scenario):
    owner, guest, rival = scenario.owner, scenario.inside_guest, scenario.outside_guest
    project = scenario.shared_project
    group_id = await create_group(owner, scenario.member, guest)
    scenario.add_row("group_call", await start_call(owner, group_id))
    staff_id = await create_group(owner, scenario.member, name=scenario.create_marker("call-name"))
    staff_call = scenario.add_row("staff_call", await start_call(owner, staff_id), is_hidden=True)
    note = await create_note(owner, project, callId=staff_call["id"], visibility="shared")
    scenario.add_row("call_note", note)

    scenario.add_row("shared_call_event", await create_event(owner, project, hasCall=True))
    title = scenario.create_marker("call-event-title")
    event = await create_event(owner, project, hasCall=True, title=title, visibility="staff_only")
    scenario.add_row("staff_call_event", event, is_hidden=True)
    # The inside guest reads this call, but may not know the guest who started it.
    event = await create_event(owner, None, [guest, rival], hasCall=True)
    scenario.add_row("joint_call_event", event)
    scenario.add_row("joint_call", await rival.create(f"/events/{event['id']}/calls", **VIDEO))


ENTRIES = [
    *list_member_entries("startChannelCall", 201, "channel", body=VIDEO),
    *list_member_entries("listChannelCalls", 200, "channel"),
    Entry("startEventCall", allow_project(201), "shared_call_event", VIDEO),
    Entry("startEventCall", allow_staff(201, 404), "staff_call_event", VIDEO),
    Entry("startEventCall", Statuses(200, 200, 404, 200), "joint_call_event", VIDEO),
    Entry("listEventCalls", allow_staff(200, 404), "staff_call_event"),
    Entry("listEventCalls", Statuses(200, 200, 404, 200), "joint_call_event"),
    Entry("getCall", allow_project(200), "group_call"),
    Entry("getCall", allow_staff(200, 404), "staff_call"),
    Entry("getCall", Statuses(200, 200, 404, 200), "joint_call"),
    Entry("getNote", allow_project(200), "call_note"),
]
