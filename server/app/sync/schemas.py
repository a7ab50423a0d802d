from typing import Annotated, Literal
from uuid import UUID

from annotated_types import MaxLen
from pydantic import model_validator

from app.batch_limit import create_batch_size_check
from app.schemas import ApiModel
from app.sync.fields import Instant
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

    _check_batch_size = model_validator(mode="before")(create_batch_size_check(MAX_BATCH_SIZE))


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
