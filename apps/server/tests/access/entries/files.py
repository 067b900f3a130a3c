from tests.access.entries.projects import list_read_entries
from tests.access.entry import (
    Entry,
    Statuses,
    allow_owner,
    allow_project,
    allow_signed_in,
    allow_staff,
)
from tests.support.actor import parse_success
from tests.support.chat import (
    create_group,
    declare_file,
    encode_image,
    put_content,
    send_message,
    upload_file,
)

IMAGE = encode_image()
IMAGE_UPLOAD = {"files": {"file": ("upload", IMAGE)}}
TEXT_UPLOAD = {"files": {"file": ("upload", b"hello")}}


async def add_image(scenario, name, uploader, is_hidden, **fields):
    file_name = scenario.create_marker(f"{name}-name") if is_hidden else "plan.png"
    file = await upload_file(uploader, IMAGE, name=file_name, mimeType="image/png", **fields)
    return scenario.add_row(name, file, is_hidden)


async def create_rows(scenario):
    owner, guest, project = scenario.owner, scenario.inside_guest, scenario.shared_project
    in_project = {"projectId": project["id"]}
    await add_image(scenario, "shared_file", owner, False, **in_project)
    await add_image(scenario, "guest_file", guest, False, **in_project)
    await add_image(scenario, "staff_file", owner, True, **in_project, visibility="staff_only")
    await add_image(scenario, "rival_file", owner, True, projectId=scenario.rival_project["id"])
    await add_image(scenario, "unsent_file", owner, True, channelId=project["channelId"])
    for name, channel_id, is_hidden in [
        ("shared_attachment", project["channelId"], False),
        ("staff_attachment", await create_group(owner, scenario.member), True),
    ]:
        file = await add_image(scenario, name, owner, is_hidden, channelId=channel_id)
        await send_message(owner, channel_id, attachmentIds=[file["id"]])
    pending = await declare_file(owner, **in_project, visibility="staff_only")
    scenario.add_row("pending_file", parse_success(pending), is_hidden=True)
    scenario.add_row("video", await upload_file(guest, mimeType="video/mp4", **in_project))
    for actor in (scenario.member, scenario.outside_guest):
        parse_success(await put_content(actor, "/account/avatar", IMAGE))


def build_file_body(scenario):
    return {
        "workspaceId": scenario.ids["workspace"],
        "projectId": scenario.ids["shared_project"],
        "name": "new.txt",
        "mimeType": "text/plain",
        "sizeBytes": 5,
    }


READ_STATUSES = {
    "shared_file": allow_project(200),
    "shared_attachment": allow_project(200),
    "staff_file": allow_staff(200, 404),
    "staff_attachment": allow_staff(200, 404),
    "rival_file": Statuses(200, 404, 200, 200),
    "unsent_file": Statuses(404, 404, 404, 200),
}

ENTRIES = [
    *list_read_entries("listProjectFiles"),
    *(
        Entry(operation_id, statuses, name)
        for operation_id in ("downloadFile", "getFileMetadata", "downloadThumbnail")
        for name, statuses in READ_STATUSES.items()
    ),
    Entry("createFile", Statuses(422, 201, 201, 201, 422, 422), body=build_file_body),
    Entry("uploadFileContent", Statuses(404, 404, 404, 200), "pending_file", options=TEXT_UPLOAD),
    Entry("uploadFileContent", Statuses(404, 200, 403, 403), "guest_file", options=IMAGE_UPLOAD),
    Entry("uploadThumbnail", Statuses(404, 200, 403, 403), "video", options=IMAGE_UPLOAD),
    Entry("updateFile", Statuses(404, 200, 403, 200), "guest_file", {"name": "Renamed"}),
    Entry("updateFile", Statuses(404, 403, 403, 200), "guest_file", {"visibility": "staff_only"}),
    Entry("deleteFile", Statuses(404, 204, 403, 204), "guest_file"),
    Entry("deleteFile", Statuses(404, 403, 403, 204), "shared_attachment"),
    *(
        entry
        for name in ("staff_file", "staff_attachment")
        for entry in (
            Entry("updateFile", allow_owner(200, 404), name, {"name": "Renamed"}),
            Entry("deleteFile", allow_owner(204, 404), name),
        )
    ),
    Entry("uploadAvatar", allow_signed_in(200), options=IMAGE_UPLOAD),
    Entry("deleteAvatar", allow_signed_in(204)),
    Entry("downloadAvatar", allow_project(200), "member"),
    Entry("downloadAvatar", Statuses(200, 404, 200, 200), "outside_guest"),
]
