from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_project,
    allow_staff,
    allow_workspace,
)
from tests.support.chat import send_message

UPLOAD = {"files": {"file": ("partners.csv", b"Name\nImported")}}


async def create_rows(scenario):
    owner, create_marker = scenario.owner, scenario.create_marker
    log = await owner.create(
        f"/partners/{scenario.ids['partner']}/contact-logs",
        kind="call",
        summary=create_marker("contact-log"),
    )
    scenario.add_row("contact_log", log, is_hidden=True)
    task = scenario.add_row("commented_task", await owner.create_task(scenario.shared_project))
    path = f"/tasks/{task['id']}/comments"
    scenario.add_row(
        "shared_comment",
        await owner.create(path, body="Ready", mentionedUserIds=[scenario.outside_guest.id]),
    )
    comment = await owner.create(
        path,
        body=create_marker("comment"),
        visibility="staff_only",
        mentionedUserIds=[scenario.inside_guest.id],
    )
    scenario.add_row("staff_comment", comment, is_hidden=True)
    scenario.add_row(
        "found_message", await send_message(owner, scenario.shared_project["channelId"])
    )


ENTRIES = [
    Entry("listPartnerAlerts", allow_staff(200, 403), "workspace"),
    Entry("getRelationship", allow_staff(200, 404), "partner"),
    Entry("listPartnerTasks", allow_staff(200, 404), "partner", query={"assignedTo": "guest"}),
    Entry("listTimeline", allow_staff(200, 404), "partner"),
    Entry("createContactLog", allow_staff(201, 404), "partner", {"kind": "email"}),
    Entry("deleteContactLog", allow_owner(204, 404), "contact_log"),
    Entry("getPartnerAccess", allow_staff(200, 404), "partner"),
    Entry(
        "listGuestView",
        Statuses(404, 403, 200, 200),
        ("shared_project", "inside_guest"),
        query={"type": "task"},
    ),
    Entry("previewPartnershipEnd", allow_owner(200, 404), "partner"),
    Entry("endPartnership", allow_owner(204, 404), "partner"),
    Entry("previewHandover", allow_staff(200, 403), ("workspace", "member")),
    Entry("listComments", allow_project(200), "commented_task"),
    Entry("createComment", allow_project(201), "commented_task", {"body": "Thanks"}),
    Entry("updateComment", Statuses(404, 403, 403, 200), "shared_comment", {"body": "Edited"}),
    Entry("updateComment", allow_owner(200, 404), "staff_comment", {"body": "Edited"}),
    Entry("deleteComment", Statuses(404, 403, 403, 204), "shared_comment"),
    Entry("deleteComment", allow_owner(204, 404), "staff_comment"),
    Entry("searchWorkspace", allow_workspace(200), "workspace", query={"query": "e", "limit": 200}),
    Entry("getMessageContext", allow_project(200), "found_message"),
    Entry("previewPartnerImport", allow_staff(200, 403), "workspace", options=UPLOAD),
    Entry("confirmPartnerImport", allow_staff(200, 403), "workspace", options=UPLOAD),
    Entry("exportPartners", allow_staff(200, 403), "workspace"),
    Entry("exportWorkspace", allow_owner(200, 403), "workspace"),
]
