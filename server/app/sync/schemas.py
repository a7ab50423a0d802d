from typing import Annotated, Literal, Self
from uuid import UUID

from annotated_types import MaxLen
from pydantic import model_validator

from app.schemas import ApiModel
from app.sync.fields import Instant
from app.sync.registry import COLLECTIONS, CollectionName, SyncChanges

MAX_BATCH_SIZE = 500


class Deletion(ApiModel):
    collection: CollectionName
    id: UUID
    updated_at: Instant


class SyncRequest(ApiModel):
    cursor: Annotated[str, MaxLen(64)] | None
    changes: SyncChanges
    deletions: list[Deletion]

    @model_validator(mode="after")
    def check_batch_size(self) -> Self:
        record_count = sum(len(item.get_records(self.changes)) for item in COLLECTIONS.values())
        if record_count + len(self.deletions) > MAX_BATCH_SIZE:
            raise ValueError(f"changes and deletions must total at most {MAX_BATCH_SIZE}")
        return self


class SyncResponse(ApiModel):
    cursor: str
    has_more: bool
    changes: SyncChanges
    deletions: list[Deletion]


class RecordReference(ApiModel):
    collection: CollectionName
    id: UUID


class InvalidRecordsError(ApiModel):
    code: Literal["invalid_records"]
    message: str
    records: list[RecordReference]
