"""Demo files. Their pictures are drawn here."""

from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.access.principal import Principal
from liaise.core.models import Visibility
from liaise.files.images import create_thumbnail
from liaise.files.models import Blob, FileItem, FileStatus
from liaise.files.schemas import FileCreate
from liaise.files.service import create_file
from liaise.files.storage import get_blob_path
from liaise.files.uploads import set_thumbnail

PRODUCT_COLORS = ["#e07a5f", "#81b29a", "#f2cc8f", "#3d5a80", "#b56576"]
PRICE_LIST = b"sku,product,price\nSP-101,Linen throw,49.00\nSP-102,Stoneware vase,32.00\n"
MARGINS = b"sku,cost,margin\nSP-101,21.40,56%\nSP-102,12.10,62%\n"


def encode_picture(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def draw_shelf_plan() -> Image.Image:
    image = Image.new("RGB", (1200, 900), "#f7f3ea")
    draw = ImageDraw.Draw(image)
    draw.text((70, 45), "Flagship store, bay 4", "#2b2d42", font_size=52)
    for row in range(3):
        shelf_top = 350 + row * 230
        for column in range(7):
            left, height = 90 + column * 148, 100 + (row * 2 + column * 3) % 4 * 24
            color = PRODUCT_COLORS[(row + column // 2) % len(PRODUCT_COLORS)]
            draw.rounded_rectangle((left, shelf_top - height, left + 120, shelf_top), 12, color)
            draw.rectangle((left + 24, shelf_top - 62, left + 96, shelf_top - 30), "#ffffff")
        draw.rectangle((70, shelf_top, 1130, shelf_top + 20), "#8d6e53")
    return image


def draw_window_poster() -> Image.Image:
    image = Image.new("RGB", (900, 1200), "#fde9d9")
    draw = ImageDraw.Draw(image)
    draw.circle((660, 520), 130, PRODUCT_COLORS[2])
    draw.ellipse((-400, 720, 700, 1600), PRODUCT_COLORS[1])
    draw.ellipse((250, 820, 1400, 1700), PRODUCT_COLORS[3])
    draw.text((80, 90), "Spring\nis in store", PRODUCT_COLORS[4], font_size=130)
    return image


async def store_blob(session: AsyncSession, storage_directory: Path, content: bytes) -> str:
    storage_key = uuid4().hex
    path = get_blob_path(storage_directory, storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    session.add(Blob(storage_key=storage_key))
    await session.flush()
    return storage_key


async def store_file(
    session: AsyncSession,
    storage_directory: Path,
    uploader: Principal,
    name: str,
    mime_type: str,
    content: bytes,
    **target: UUID | Visibility,
) -> UUID:
    """Store a finished upload inside the seed's one transaction."""
    fields = {"name": name, "mime_type": mime_type, "size_bytes": len(content), **target}
    body = FileCreate.model_validate({"workspace_id": uploader.workspace_id, **fields})
    await create_file(session, uploader, body)
    file = await session.get_one(FileItem, body.id)
    file.storage_key = await store_blob(session, storage_directory, content)
    file.status = FileStatus.READY
    if thumbnail := await create_thumbnail(BytesIO(content)):
        thumbnail_key = await store_blob(session, storage_directory, thumbnail.content)
        set_thumbnail(file, thumbnail_key, thumbnail)
    return file.id


async def seed_files(
    session: AsyncSession, storage_directory: Path, people: People, projects: Projects
) -> None:
    poster, shelf_plan = draw_window_poster(), draw_shelf_plan()
    shared, staff_only = Visibility.SHARED, Visibility.STAFF_ONLY
    files = [
        ("mara", "Margins.csv", "text/csv", MARGINS, staff_only),
        ("ada", "Spring price list.csv", "text/csv", PRICE_LIST, shared),
        ("jon", "Shelf plan.pdf", "application/pdf", encode_picture(shelf_plan, "PDF"), shared),
        ("ada", "Window poster.png", "image/png", encode_picture(poster, "PNG"), shared),
    ]
    for uploader_key, name, mime_type, content, visibility in files:
        await store_file(
            session,
            storage_directory,
            people[uploader_key],
            name,
            mime_type,
            content,
            project_id=projects["launch"].id,
            visibility=visibility,
        )
