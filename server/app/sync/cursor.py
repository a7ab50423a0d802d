"""The cursor is the last stamp that a client has received. Clients treat it as opaque."""

import re

from app.errors import ApiError


class InvalidCursorError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "cursor must be null or a value from an earlier response."


def encode_cursor(stamp: int) -> str:
    return f"{stamp:015x}"


def decode_cursor(cursor: str | None) -> int:
    if cursor is None:
        return 0
    if not re.fullmatch(r"[0-9a-f]{15}", cursor):
        raise InvalidCursorError
    return int(cursor, 16)
