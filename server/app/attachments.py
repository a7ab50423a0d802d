"""Uploaded files. Each user has one subdirectory of ATTACHMENT_DIRECTORY, named by the user id."""

import shutil
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

OWNER_ONLY_MODE = 0o700


def create_attachment_path(user_id: UUID, extension: str) -> str:
    """Return a unique path relative to ATTACHMENT_DIRECTORY. No part of it is client input."""
    return f"{user_id}/{uuid4()}.{extension}"


async def write_attachment(
    attachment_directory: Path, attachment_path: str, content: bytes
) -> None:
    path = attachment_directory / attachment_path
    await aiofiles.os.makedirs(path.parent, mode=OWNER_ONLY_MODE, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)


def delete_attachments(attachment_directory: Path, user_id: UUID) -> None:
    user_directory = attachment_directory / str(user_id)
    if user_directory.exists():
        shutil.rmtree(user_directory)
