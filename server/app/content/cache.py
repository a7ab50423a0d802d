import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, select

from app.content.models import ContentRevision
from app.content.service import read_published_content


@dataclass(frozen=True)
class ContentSnapshot:
    revision: UUID
    body: bytes
    etag: str


class ContentCache:
    """One worker's serialized content, rebuilt when the database's revision differs."""

    def __init__(self) -> None:
        self._snapshot: ContentSnapshot | None = None

    def read_snapshot(self, session: Session) -> ContentSnapshot:
        # Read before the rows, so that a concurrent edit invalidates the new snapshot.
        revision = session.exec(select(ContentRevision.value)).one()
        snapshot = self._snapshot
        if snapshot is None or snapshot.revision != revision:
            body = read_published_content(session).model_dump_json().encode()
            # Not the revision: a deployment can change the body, and a draft's edit does not.
            etag = f'"{hashlib.sha256(body).hexdigest()}"'
            snapshot = self._snapshot = ContentSnapshot(revision, body, etag)
        return snapshot
