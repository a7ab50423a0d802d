from dataclasses import dataclass

import filetype
from fastapi import UploadFile

from app.errors import ApiError

MAX_PICTURE_BYTES = 5 * 1024 * 1024
PICTURE_MEDIA_TYPES = {"image/jpeg", "image/png", "image/webp", "image/heic"}


class PictureTooLargeError(ApiError):
    status_code = 413
    code = "picture_too_large"
    message = f"picture must be at most {MAX_PICTURE_BYTES} bytes."


class UnsupportedPictureError(ApiError):
    status_code = 415
    code = "unsupported_picture"
    message = "picture must be a JPEG, PNG, WebP or HEIC file."


@dataclass(frozen=True)
class Picture:
    content: bytes
    extension: str


async def read_picture(upload: UploadFile) -> Picture:
    """Identify `upload` by its file signature, ignoring its declared filename and media type."""
    content = await upload.read(MAX_PICTURE_BYTES + 1)
    if len(content) > MAX_PICTURE_BYTES:
        raise PictureTooLargeError
    file_type = filetype.image_match(content)
    if file_type is None or file_type.mime not in PICTURE_MEDIA_TYPES:
        raise UnsupportedPictureError
    return Picture(content, file_type.extension)
