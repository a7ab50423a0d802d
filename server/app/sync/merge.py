"""The conflict rule: the later updatedAt wins, and a tie keeps the server's copy."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from app.sync.models import SyncRecord
from app.sync.schemas import Deletion

Change = SyncRecord | Deletion


@dataclass
class MergeResult:
    records: list[SyncRecord] = field(default_factory=list)
    deletions: list[Deletion] = field(default_factory=list)
    superseded_ids: list[UUID] = field(default_factory=list)


def merge_changes(changes: Iterable[Change], stored_times: Mapping[UUID, datetime]) -> MergeResult:
    """Split one collection's `changes` into accepted and superseded ones.

    `stored_times` maps the id of each stored record or tombstone to its updatedAt.
    """
    latest_changes: dict[UUID, Change] = {}
    for change in changes:
        if change.updated_at > latest_changes.setdefault(change.id, change).updated_at:
            latest_changes[change.id] = change

    result = MergeResult()
    for record_id, change in latest_changes.items():
        stored_time = stored_times.get(record_id)
        if stored_time is not None and change.updated_at <= stored_time:
            result.superseded_ids.append(record_id)
        elif isinstance(change, Deletion):
            result.deletions.append(change)
        else:
            result.records.append(change)
    return result
