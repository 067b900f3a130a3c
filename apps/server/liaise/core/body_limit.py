"""Limits the size of a request body while it is received.

Starlette's own middleware answers in plain text and does not name the limit.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
LIMIT_SCOPE_KEY = "liaise.max_body_bytes"


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Replace the default limit of `request`. Call it before reading the body."""
    request.scope[LIMIT_SCOPE_KEY] = max_body_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            limit = scope.get(LIMIT_SCOPE_KEY, MAX_JSON_BODY_BYTES)
            if size_bytes > limit:
                raise HTTPException(413, f"The request body exceeds the limit of {limit} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
