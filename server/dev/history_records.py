"""The dates, ids and common fields of generated records."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any, NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo("Europe/Berlin")
# Equals NATURAL_KEY_NAMESPACE in src/domain/recordIds.ts.
NATURAL_KEY_NAMESPACE = UUID("6f1c9d0e-5b7a-4c52-9a44-1e0b3d7f8a21")


class HistoryEntry(NamedTuple):
    collection: str
    record: dict[str, Any]


@dataclass(frozen=True)
class HistoryDay:
    date: date
    days_before_end: int
    # 0 on the first day, approaching 1 on the last.
    progress: float
    random: Random


def create_natural_id(*key_parts: object) -> UUID:
    return uuid5(NATURAL_KEY_NAMESPACE, "/".join(map(str, key_parts)))


def resolve_local_time(local_date: date, local_time: str, delay_minutes: int = 0) -> datetime:
    instant = datetime.combine(local_date, time.fromisoformat(local_time), TIME_ZONE)
    return instant + timedelta(minutes=delay_minutes)


def get_utc_offset_minutes(instant: datetime) -> int:
    return (instant.utcoffset() or timedelta()) // timedelta(minutes=1)


def build_entry(
    collection: str, key_parts: tuple[object, ...], saved_at: datetime, **fields: object
) -> HistoryEntry:
    timestamps = {"createdAt": saved_at, "updatedAt": saved_at}
    return HistoryEntry(collection, {"id": create_natural_id(*key_parts), **timestamps, **fields})
