from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A full batch of the longest chat messages, every character escaped, is about 12 MB.
MAX_BODY_BYTES = 16 * 1024 * 1024
LARGE_BODY_PATHS = ("/sync", "/feedback")
MAX_SMALL_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Refuse a body over its limit. Starlette's own limit replies in plain text, not JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_large = scope["path"].endswith(LARGE_BODY_PATHS)
        max_byte_count = MAX_BODY_BYTES if is_large else MAX_SMALL_BODY_BYTES
        limit_error = HTTPException(413, f"The body must be at most {max_byte_count} bytes.")
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            if declared_byte_count > max_byte_count:
                raise limit_error
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > max_byte_count:
                raise limit_error
            return message

        await self.app(scope, receive_within_limit, send)
