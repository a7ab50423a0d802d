from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, StringConstraints

from app.fields import Instant, Text
from app.schemas import ApiModel


def normalize_line_breaks(value: object) -> object:
    """Undo the LF to CRLF conversion of multipart encoders, which would count toward max_length."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


class FeedbackRequest(ApiModel):
    id: UUID
    text: Annotated[
        Text,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=5000),
        BeforeValidator(normalize_line_breaks),
    ]
    created_at: Instant
    app_version: Annotated[str, StringConstraints(max_length=50, pattern=r"^[ -~]+$")]
    picture: UploadFile | None = None
