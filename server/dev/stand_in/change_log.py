"""One account's records and tombstones, merged by the real server's conflict rule."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from app.sync.cursor import InvalidCursorError
from app.sync.merge import Change, merge_changes
from app.sync.registry import CollectionName, SyncChanges
from app.sync.schemas import MAX_BATCH_SIZE, Deletion, SyncRequest, SyncResponse
from app.sync.service import group_changes


class LogEntry(NamedTuple):
    stamp: int
    collection: CollectionName
    change: Change


class ChangeLog:
    def __init__(self) -> None:
        self.latest_stamp = 0
        self.entries: dict[CollectionName, dict[UUID, LogEntry]] = defaultdict(dict)

    def exchange_changes(self, request: SyncRequest) -> SyncResponse:
        cursor_stamp = parse_cursor(request.cursor)
        stamp_before = self.latest_stamp
        winners = [
            winner
            for name, changes in group_changes(request).items()
            for winner in self.apply_changes(name, changes)
        ]
        unseen_entries = sorted(
            entry
            for entries in self.entries.values()
            for entry in entries.values()
            if cursor_stamp < entry.stamp <= stamp_before
        )
        page_size = MAX_BATCH_SIZE - len(winners)
        has_more = len(unseen_entries) > page_size
        next_stamp = unseen_entries[page_size].stamp - 1 if has_more else self.latest_stamp
        unique_entries = {entry.stamp: entry for entry in (*unseen_entries[:page_size], *winners)}
        return build_response(unique_entries.values(), next_stamp, has_more)

    def apply_changes(self, name: CollectionName, changes: list[Change]) -> list[LogEntry]:
        """Store the accepted `changes`, and return the entries that superseded the others."""
        entries = self.entries[name]
        stored_times = {record_id: entry.change.updated_at for record_id, entry in entries.items()}
        result = merge_changes(changes, stored_times)
        accepted_changes: list[Change] = [*result.records, *result.deletions]
        for change in accepted_changes:
            self.latest_stamp += 1
            entries[change.id] = LogEntry(self.latest_stamp, name, change)
        return [entries[record_id] for record_id in result.superseded_ids]


def parse_cursor(cursor: str | None) -> int:
    if cursor is None:
        return 0
    if not cursor.isdecimal():
        raise InvalidCursorError
    return int(cursor)


def build_response(entries: Iterable[LogEntry], stamp: int, has_more: bool) -> SyncResponse:
    records = defaultdict(list)
    deletions = []
    for entry in entries:
        if isinstance(entry.change, Deletion):
            deletions.append(entry.change)
        else:
            # The real server returns every column, including those of omitted optional fields.
            records[entry.collection.value].append(entry.change.model_dump())
    return SyncResponse(
        cursor=str(stamp),
        has_more=has_more,
        changes=SyncChanges.model_validate(dict(records)),
        deletions=deletions,
    )
