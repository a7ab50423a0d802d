"""One sync exchange: apply the client's changes, then return those that it lacks.

Each accepted change gets a stamp, the server's time in microseconds made strictly increasing
under a lock on the user's row. So stamps commit in order, and a cursor never skips one.
"""

import time
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Connection

from app.auth.models import User
from app.sync.cursor import decode_cursor, encode_cursor
from app.sync.merge import Change, merge_changes
from app.sync.registry import COLLECTIONS, CollectionName
from app.sync.repository import (
    CollectionRepository,
    StoredChange,
    lock_latest_stamp,
    read_page,
    write_latest_stamp,
)
from app.sync.schemas import MAX_BATCH_SIZE, SyncRequest, SyncResponse


@dataclass(frozen=True)
class PushResult:
    stamp_before: int
    stamp_after: int
    # The server's copies of the records whose pushed version lost.
    winners: list[StoredChange]


def exchange_changes(
    connection: Connection, user: User, epoch: UUID, request: SyncRequest
) -> SyncResponse:
    cursor_stamp = decode_cursor(epoch, request.cursor)
    if changes := group_changes(request):
        push = push_changes(connection, user.id, changes)
    else:
        push = PushResult(user.latest_stamp, user.latest_stamp, winners=[])

    # The page ends at stamp_before, so the response does not echo what was just pushed.
    page_size = MAX_BATCH_SIZE - len(push.winners)
    page = []
    if cursor_stamp < push.stamp_before:
        page = read_page(connection, user.id, cursor_stamp, push.stamp_before, page_size + 1)
    has_more = len(page) > page_size
    next_stamp = page.pop().stamp - 1 if has_more else push.stamp_after

    unique_changes = {change.stamp: change for change in (*page, *push.winners)}
    return build_response(unique_changes.values(), encode_cursor(epoch, next_stamp), has_more)


def group_changes(request: SyncRequest) -> dict[CollectionName, list[Change]]:
    changes: dict[CollectionName, list[Change]] = defaultdict(list)
    for name, collection in COLLECTIONS.items():
        if records := collection.get_records(request.changes):
            changes[name].extend(records)
    for deletion in request.deletions:
        changes[deletion.collection].append(deletion)
    return changes


def push_changes(
    connection: Connection, user_id: UUID, changes: dict[CollectionName, list[Change]]
) -> PushResult:
    stamp_before = lock_latest_stamp(connection, user_id)
    start_stamp = stamp = max(stamp_before, time.time_ns() // 1000)
    winners = []
    for name, collection_changes in changes.items():
        repository = CollectionRepository(connection, user_id, name)
        stored_times = repository.read_update_times([change.id for change in collection_changes])
        result = merge_changes(collection_changes, stored_times)
        if result.records:
            repository.write_records(result.records, stamp)
            stamp += len(result.records)
        if result.deletions:
            repository.write_deletions(result.deletions, stamp)
            stamp += len(result.deletions)
        if result.superseded_ids:
            winners += repository.read_changes(result.superseded_ids)

    if stamp == start_stamp:
        return PushResult(stamp_before, stamp_before, winners)
    write_latest_stamp(connection, user_id, stamp)
    return PushResult(stamp_before, stamp, winners)


def build_response(changes: Iterable[StoredChange], cursor: str, has_more: bool) -> SyncResponse:
    records: dict[str, list[dict[str, Any]]] = defaultdict(list)
    deletions: list[dict[str, Any]] = []
    for change in changes:
        (deletions if change.is_deletion else records[change.collection]).append(change.document)
    return SyncResponse.model_validate(
        {
            "cursor": cursor,
            "has_more": has_more,
            "changes": dict(records),
            "deletions": deletions,
        }
    )
