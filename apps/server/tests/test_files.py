from datetime import timedelta
from urllib.parse import unquote

import pytest
import time_machine
from PIL import ExifTags, Image
from sqlalchemy import delete, func, select

from liaise.channels.models import Channel
from liaise.core.clock import get_current_time
from liaise.files.models import FileItem
from liaise.files.schemas import MAX_FILE_BYTES
from liaise.messages.models import Message
from liaise.workspaces.models import Workspace
from tests.support.actor import get_field_errors, list_values
from tests.support.chat import (
    StorageObserver,
    create_group,
    declare_file,
    encode_image,
    get_image_size,
    put_content,
    send_attachment,
    upload_file,
)
from tests.support.factory import PASSWORD

PART_START = b'--x\r\nContent-Disposition: form-data; name="file"\r\n\r\n'
PART_END = b"\r\n--x--\r\n"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


@pytest.fixture
def storage(session_factory, settings):
    return StorageObserver(session_factory, settings)


@pytest.fixture
async def declared_file(owner, project):
    return (await declare_file(owner, projectId=project["id"])).json()


async def list_file_names(actor, project):
    return list_values(await actor.read_items(f"/projects/{project['id']}/files"), "name")


async def put_raw_body(actor, file, content):
    return await actor.request("PUT", file["uploadUrl"], MULTIPART_HEADERS, content=content)


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_download_supports_ranges(owner, guest, project):
    file = await upload_file(owner, b"0123456789", projectId=project["id"])
    response = await guest.request("GET", f"/files/{file['id']}", {"Range": "bytes=2-4"})
    assert (response.status_code, response.content) == (206, b"234")


async def test_file_over_200_mb_is_refused_without_a_row(owner, session_factory):
    assert list(get_field_errors(await declare_file(owner, MAX_FILE_BYTES + 1))) == ["sizeBytes"]
    assert await count_rows(session_factory, FileItem) == 0


@pytest.mark.parametrize(("size", "status_code"), [(4, 422), (6, 422), (100_000, 413)])
async def test_body_of_another_size_fails_and_can_be_retried(
    owner, declared_file, storage, size, status_code
):
    url = declared_file["uploadUrl"]
    assert (await put_content(owner, url, b"x" * size)).status_code == status_code
    assert (await owner.read(f"/files/{declared_file['id']}/metadata"))["status"] == "failed"
    assert (await put_content(owner, url, b"hello")).json()["status"] == "ready"
    assert await storage.count_after_cleanup() == 1


@pytest.mark.parametrize(
    "body", [b"hello", PART_START + b"hello", PART_START.replace(b"file", b"other") + PART_END]
)
async def test_malformed_multipart_body_is_refused(owner, declared_file, body):
    response = await put_raw_body(owner, declared_file, body)
    assert get_field_errors(response) == {"file": "invalid_multipart"}


async def test_repeated_upload_keeps_the_first_content(owner, project):
    file = await upload_file(owner, b"first", projectId=project["id"])
    assert (await put_content(owner, file["uploadUrl"], b"other")).status_code == 200
    assert (await owner.get(f"/files/{file['id']}")).content == b"first"


async def test_upload_in_progress_holds_no_connection_and_survives_cleanup(
    app, owner, declared_file, storage
):
    observations = []

    async def stream_body():
        yield PART_START + b"hel"
        observations.extend(
            [app.state.engine.pool.checkedout(), await storage.count_after_cleanup()]
        )
        yield b"lo" + PART_END

    await put_raw_body(owner, declared_file, stream_body())
    assert observations == [0, 1]
    assert (await owner.get(f"/files/{declared_file['id']}")).content == b"hello"


async def test_upload_cancelled_while_streaming_stores_nothing(owner, declared_file, storage):
    async def stream_body():
        yield PART_START + b"hel"
        await owner.delete(f"/files/{declared_file['id']}")
        yield b"lo" + PART_END

    assert (await put_raw_body(owner, declared_file, stream_body())).status_code == 404
    assert await storage.count_after_cleanup() == 0


@pytest.mark.parametrize("name", ["報告 2027.pdf", 'a"b;c', "../../notes", "a\r\nX-Other: 1"])
async def test_file_name_is_encoded_in_the_header(owner, name):
    response = await owner.get(f"/files/{(await upload_file(owner, name=name))['id']}")
    encoded_name = response.headers["content-disposition"].split("filename*=utf-8''")[1]
    assert unquote(encoded_name) == name
    assert not set(encoded_name) & set('/"; \r\n')


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml", "image/png"])
async def test_markup_is_never_served_inline(owner, mime_type):
    file = await upload_file(
        owner, b"<svg xmlns='http://www.w3.org/2000/svg'/>", mimeType=mime_type
    )
    headers = (await owner.get(f"/files/{file['id']}")).headers
    assert headers["content-disposition"].startswith("attachment;")
    assert headers["x-content-type-options"] == "nosniff"


async def test_thumbnail_applies_exif_orientation(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image((400, 300), "JPEG", exif=exif)
    file = await upload_file(owner, content, mimeType="image/jpeg")
    assert (file["width"], file["height"]) == (300, 400)
    assert get_image_size(await owner.get(f"/files/{file['id']}/thumbnail")) == (300, 400)


async def test_corrupt_or_enormous_image_is_stored_without_a_thumbnail(owner):
    sizes = [(6_000, 6_000), (14_000, 14_000)]
    for content in [encode_image()[:50], *(encode_image(size, mode="1") for size in sizes)]:
        file = await upload_file(owner, content, mimeType="image/png")
        assert (file["status"], file["hasThumbnail"]) == ("ready", False)


async def test_uploader_sets_the_poster_of_a_video(owner, guest, project):
    file = await upload_file(owner, projectId=project["id"], mimeType="video/mp4")
    path = f"/files/{file['id']}/thumbnail"
    assert (await put_content(guest, path, encode_image())).status_code == 403
    assert get_field_errors(await put_content(owner, path, b"text")) == {"file": "invalid_image"}
    await put_content(owner, path, encode_image((64, 36)))
    assert get_image_size(await guest.get(path)) == (64, 36)


async def test_staff_only_file_is_hidden_from_guests(owner, guest, project):
    file = await upload_file(owner, encode_image(), projectId=project["id"], mimeType="image/png")
    path = f"/files/{file['id']}"
    await owner.update(path, visibility="staff_only")
    for suffix in ("", "/metadata", "/thumbnail"):
        assert (await guest.get(path + suffix)).status_code == 404
    assert await list_file_names(guest, project) == []


async def test_guest_changes_only_own_files_and_no_visibility(owner, guest, project):
    own_path, other_path = [
        f"/files/{(await upload_file(actor, projectId=project['id']))['id']}"
        for actor in (guest, owner)
    ]
    assert (await guest.update(own_path, name="Renamed"))["name"] == "Renamed"
    responses = [
        await guest.patch(own_path, visibility="staff_only"),
        await guest.patch(other_path, name="Renamed"),
        await guest.delete(other_path),
        await declare_file(guest, projectId=project["id"], visibility="staff_only"),
    ]
    assert {response.status_code for response in responses} == {403}


async def test_guest_cannot_declare_a_file_in_an_unreadable_target(owner, guest, other_owner):
    other = await owner.create_project("Other")
    targets = {
        "projectId": other["id"],
        "channelId": other["channelId"],
        "workspaceId": other_owner.workspace_id,
    }
    for field_name, row_id in targets.items():
        response = await declare_file(guest, **{field_name: row_id})
        assert get_field_errors(response) == {field_name: "not_found"}


async def test_attachment_is_private_until_sent_and_then_listed_for_the_channel(
    owner, member, guest, project
):
    unsent = await upload_file(guest, channelId=project["channelId"], name="unsent")
    await send_attachment(guest, project["channelId"], name="sent")
    assert (await owner.get(f"/files/{unsent['id']}")).status_code == 404
    assert await list_file_names(owner, project) == ["sent"]
    assert await list_file_names(member, project) == []


async def test_deleting_a_project_deletes_channel_messages_files_and_contents(
    owner, project, storage, session_factory
):
    await upload_file(owner, encode_image(), projectId=project["id"], mimeType="image/png")
    await send_attachment(owner, project["channelId"])
    assert await storage.count_after_cleanup() == 3
    await owner.delete(f"/projects/{project['id']}", confirmationName=project["name"])
    assert await storage.count_after_cleanup() == 0
    for model in (Channel, Message, FileItem):
        assert await count_rows(session_factory, model) == 0


async def test_deleting_a_workspace_deletes_contents(owner, storage, session_factory):
    await send_attachment(owner, await create_group(owner))
    async with session_factory.begin() as session:
        await session.execute(delete(Workspace))
    assert await storage.count_after_cleanup() == 0


async def test_cleanup_removes_abandoned_uploads_and_unsent_attachments(
    owner, project, declared_file, storage, session_factory
):
    await upload_file(owner, projectId=project["id"])
    await upload_file(owner, channelId=project["channelId"])
    await send_attachment(owner, project["channelId"])
    for day_count, expected_count in [(2, 3), (31, 2)]:
        with time_machine.travel(get_current_time() + timedelta(days=day_count)):
            assert await storage.count_after_cleanup() == expected_count
        assert await count_rows(session_factory, FileItem) == expected_count


async def upload_avatar(actor):
    return (await put_content(actor, "/account/avatar", encode_image())).json()["avatarUrl"]


async def test_avatar_is_readable_only_by_those_who_see_the_person(
    owner, member, guest, other_owner
):
    url = await upload_avatar(member)
    assert get_image_size(await owner.get(url)) == (256, 256)
    assert (await guest.get(url)).status_code == 404
    assert (await other_owner.get(url)).status_code == 404
    assert (await guest.get(await upload_avatar(owner))).status_code == 200


async def test_replaced_and_deleted_avatars_leave_no_content(owner, storage):
    assert await upload_avatar(owner) != await upload_avatar(owner)
    assert await storage.count_after_cleanup() == 1
    await owner.delete("/account/avatar")
    assert await storage.count_after_cleanup() == 0


async def test_deleted_account_leaves_no_avatar(owner, member, storage):
    url = await upload_avatar(member)
    assert (await member.delete("/account", password=PASSWORD)).status_code == 204
    assert (await owner.get(url)).status_code == 404
    assert await storage.count_after_cleanup() == 0
