"""The cursor is the database epoch and the last stamp received. Clients treat it as opaque."""

import re
from uuid import UUID

from app.errors import ApiError

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})-(?P<stamp>[0-9a-f]{15})")


class InvalidCursorError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "cursor must be null or a value from an earlier response."


class CursorExpiredError(ApiError):
    status_code = 409
    code = "cursor_expired"
    message = "cursor is from another database epoch. Send all records again with cursor null."


def encode_cursor(epoch: UUID, stamp: int) -> str:
    return f"{epoch.hex}-{stamp:015x}"


def decode_cursor(epoch: UUID, cursor: str | None) -> int:
    """Return the stamp in `cursor`, which must belong to `epoch`."""
    if cursor is None:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidCursorError
    if match["epoch"] != epoch.hex:
        raise CursorExpiredError
    return int(match["stamp"], 16)
