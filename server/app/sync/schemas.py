from typing import Annotated, Literal
from uuid import UUID

from annotated_types import MaxLen
from pydantic import model_validator

from app.fields import Instant
from app.schemas import ApiModel
from app.sync.registry import CollectionName, SyncChanges

MAX_BATCH_SIZE = 500


class Deletion(ApiModel):
    collection: CollectionName
    id: UUID
    updated_at: Instant


class SyncRequest(ApiModel):
    cursor: Annotated[str, MaxLen(64)] | None
    changes: SyncChanges
    deletions: list[Deletion]

    @model_validator(mode="before")
    @classmethod
    def check_batch_size(cls, body: object) -> object:
        """Refuse an oversized `body` before any of its records is validated."""
        if isinstance(body, dict):
            changes = body.get("changes")
            groups = list(changes.values()) if isinstance(changes, dict) else []
            groups.append(body.get("deletions"))
            entry_count = sum(len(group) for group in groups if isinstance(group, list))
            # Each unknown key of `changes` would cost a validation error of its own.
            if max(entry_count, len(groups)) > MAX_BATCH_SIZE:
                raise ValueError(f"changes and deletions must total at most {MAX_BATCH_SIZE}")
        return body


class SyncResponse(ApiModel):
    cursor: str
    has_more: bool
    changes: SyncChanges
    deletions: list[Deletion]


class RecordReference(ApiModel):
    collection: CollectionName
    id: UUID


class InvalidRecordsResponse(ApiModel):
    code: Literal["invalid_records"]
    message: str
    records: list[RecordReference]
