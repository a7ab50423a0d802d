"""Field types that requests and records share."""

from datetime import UTC, datetime
from typing import Annotated

from annotated_types import Interval
from pydantic import (
    AfterValidator,
    AwareDatetime,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)
# Faster than datetime.isoformat, which was the largest cost of serializing a record.
INSTANT_FORMAT = "%04d-%02d-%02dT%02d:%02d:%02d.%03dZ"


def normalize_instant(value: datetime) -> datetime:
    """Convert `value` to UTC at the millisecond precision of the wire format."""
    if excess_microseconds := value.microsecond % 1000:
        value = value.replace(microsecond=value.microsecond - excess_microseconds)
    return value.astimezone(UTC) if value.utcoffset() else value


def format_instant(value: datetime) -> str:
    """Format a UTC `value` as JavaScript's Date.toISOString does."""
    return INSTANT_FORMAT % (
        value.year,
        value.month,
        value.day,
        value.hour,
        value.minute,
        value.second,
        value.microsecond // 1000,
    )


Instant = Annotated[
    AwareDatetime,
    Interval(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]

# PostgreSQL and passlib refuse NUL. Pydantic rejects lone surrogates in any constrained string.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
