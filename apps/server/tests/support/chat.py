from io import BytesIO

from PIL import Image

from liaise.files.jobs import clean_up_storage
from liaise.files.storage import get_blob_path
from tests.support.actor import parse_success


async def create_group(creator, *members, name="Launch team"):
    member_ids = [member.id for member in members]
    path = f"{creator.workspace_path}/channels"
    return (await creator.create(path, kind="group", name=name, memberIds=member_ids))["id"]


async def open_private_channel(actor, other):
    path = f"{actor.workspace_path}/channels"
    return await actor.post(path, kind="private", memberIds=[other.id])


async def send_message(actor, channel_id, body="Hello", **fields):
    return await actor.create(f"/channels/{channel_id}/messages", body=body, **fields)


def encode_image(size=(40, 30), image_format="PNG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def get_image_size(response):
    return Image.open(BytesIO(response.content)).size


async def declare_file(actor, size_bytes=5, **fields):
    defaults = {"workspaceId": actor.workspace_id, "name": "notes.txt", "mimeType": "text/plain"}
    return await actor.post("/files", sizeBytes=size_bytes, **{**defaults, **fields})


async def put_content(actor, path, content):
    return await actor.request("PUT", path, files={"file": ("upload", content)})


async def upload_file(actor, content=b"hello", **fields):
    file = parse_success(await declare_file(actor, len(content), **fields))
    return parse_success(await put_content(actor, file["uploadUrl"], content))


async def send_attachment(actor, channel_id, body="", content=b"hello", **fields):
    file = await upload_file(actor, content, channelId=channel_id, **fields)
    return await send_message(actor, channel_id, body, attachmentIds=[file["id"]]), file


class StorageObserver:
    """Counts the contents that were stored after its creation."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.directory = settings.storage_directory
        self.initial_paths = self.list_paths()

    def list_paths(self):
        pattern = get_blob_path(self.directory, "??*").relative_to(self.directory)
        return set(self.directory.glob(str(pattern)))

    async def count_after_cleanup(self):
        await clean_up_storage(self.session_factory, self.directory)
        return len(self.list_paths() - self.initial_paths)
