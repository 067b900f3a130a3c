"""Makes thumbnails off the event loop. They are upright and carry no metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from liaise.core.errors import InvalidFieldError

THUMBNAIL_MIME_TYPE = "image/webp"
THUMBNAIL_EDGE_PIXELS = 800
# Bounds the memory of one decoded image to about 100 MB. JPEG is decoded at a reduced scale.
MAX_DECODED_PIXELS = 25_000_000
MAX_SOURCE_PIXELS = 120_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "GIF", "WEBP"]
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = {5, 6, 7, 8}

# The worker count bounds how many decoded images are in memory.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class Thumbnail:
    content: bytes
    source_width: int
    source_height: int


def encode_thumbnail(source: Path | BytesIO, edge_pixels: int, is_square: bool) -> Thumbnail | None:
    with Image.open(source, formats=IMAGE_FORMATS) as image:
        width, height = image.size
        image.draft("RGB", (edge_pixels, edge_pixels))
        if width * height > MAX_SOURCE_PIXELS or image.width * image.height > MAX_DECODED_PIXELS:
            return None
        if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS:
            width, height = height, width
        ImageOps.exif_transpose(image, in_place=True)
        result = image.convert("RGBA" if image.has_transparency_data else "RGB")
    if is_square:
        result = ImageOps.fit(result, (edge_pixels, edge_pixels))
    else:
        result.thumbnail((edge_pixels, edge_pixels))
    output = BytesIO()
    result.save(output, "WEBP", quality=80, method=2)
    return Thumbnail(output.getvalue(), width, height)


async def create_thumbnail(
    source: Path | BytesIO, edge_pixels: int = THUMBNAIL_EDGE_PIXELS, is_square: bool = False
) -> Thumbnail | None:
    """Return None if `source` is corrupt, too large or not one of IMAGE_FORMATS."""
    job = image_executor.submit(encode_thumbnail, source, edge_pixels, is_square)
    try:
        return await asyncio.wrap_future(job)
    except Exception:
        # Pillow's decoders raise many unrelated exception types on malformed input.
        return None


async def convert_uploaded_image(
    content: bytes, edge_pixels: int = THUMBNAIL_EDGE_PIXELS, is_square: bool = False
) -> Thumbnail:
    thumbnail = await create_thumbnail(BytesIO(content), edge_pixels, is_square)
    if thumbnail is None:
        reason = f"expected one of {IMAGE_FORMATS} with at most {MAX_DECODED_PIXELS} pixels."
        raise InvalidFieldError("file", "invalid_image", reason)
    return thumbnail
