"""Streams the `file` field of a multipart body. Starlette's parser would spool it first."""

from collections.abc import AsyncIterator
from typing import Any

from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from liaise.core.body_limit import set_body_limit
from liaise.core.errors import ApiError, InvalidFieldError

# The allowance for boundaries and part headers.
MAX_ENVELOPE_BYTES = 64 * 1024
MAX_IMAGE_BYTES = 10 * 1024 * 1024

# The `openapi_extra` of a route that reads its body with this module.
MULTIPART_OPENAPI: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


class FileFieldParser:
    def __init__(self, boundary: bytes) -> None:
        self.header_name = bytearray()
        self.header_value = bytearray()
        self.is_in_file_field = False
        self.file_field_count = 0
        self.is_complete = False
        self.chunks: list[bytes] = []
        self.parser = MultipartParser(
            boundary,
            {
                "on_header_field": self.append_header_name,
                "on_header_value": self.append_header_value,
                "on_header_end": self.end_header,
                "on_part_data": self.append_part_data,
                "on_part_end": self.end_part,
                "on_end": self.end_body,
            },
        )

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def end_header(self) -> None:
        if self.header_name.lower() == b"content-disposition":
            _, options = parse_options_header(bytes(self.header_value))
            self.is_in_file_field = options.get(b"name") == b"file"
            self.file_field_count += self.is_in_file_field
        self.header_name.clear()
        self.header_value.clear()

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.is_in_file_field:
            self.chunks.append(data[start:end])

    def end_part(self) -> None:
        self.is_in_file_field = False

    def end_body(self) -> None:
        self.is_complete = True

    def parse_chunk(self, chunk: bytes) -> bytes:
        """Return the bytes of the `file` field that `chunk` completes."""
        self.parser.write(chunk)
        content = b"".join(self.chunks)
        self.chunks.clear()
        return content


async def stream_file_field(request: Request, max_bytes: int) -> AsyncIterator[bytes]:
    set_body_limit(request, max_bytes + MAX_ENVELOPE_BYTES)
    invalid_body_error = InvalidFieldError(
        "file", "invalid_multipart", "expected one field named file in a multipart/form-data body."
    )
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type != b"multipart/form-data" or not options.get(b"boundary"):
        raise invalid_body_error
    try:
        parser = FileFieldParser(options[b"boundary"])
        async for chunk in request.stream():
            yield parser.parse_chunk(chunk)
    except FormParserError:
        raise invalid_body_error from None
    except ClientDisconnect:
        raise ApiError("upload_interrupted", "The client disconnected during the upload.") from None
    if not parser.is_complete or parser.file_field_count != 1:
        raise invalid_body_error


async def read_image_field(request: Request) -> bytes:
    return b"".join([chunk async for chunk in stream_file_field(request, MAX_IMAGE_BYTES)])
