"""The SQL of a sync. Interpolated names come only from the registry."""

from datetime import datetime
from functools import partial
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from psycopg.types.json import Jsonb
from pydantic import TypeAdapter
from sqlalchemy import Connection, CursorResult, text

from app.auth.errors import AccountDeletedError
from app.sync.models import SyncRecord
from app.sync.registry import COLLECTIONS, CollectionName
from app.sync.schemas import Deletion

ItemT = TypeVar("ItemT")

DELETION_LIST_ADAPTER = TypeAdapter(list[Deletion])
ID_LIST_ADAPTER = TypeAdapter(list[UUID])
# psycopg adapts a list element by element in Python; one JSON parameter is several times faster.
HAS_LISTED_ID = "id = ANY(ARRAY(SELECT CAST(value AS uuid) FROM jsonb_array_elements_text(:ids)))"


class StoredChange(NamedTuple):
    stamp: int
    collection: str
    is_deletion: bool
    document: dict[str, Any]


def encode_list(adapter: TypeAdapter[list[ItemT]], items: list[ItemT]) -> Jsonb:
    """Wrap `items` as a jsonb parameter whose keys are the column names."""
    return Jsonb(items, dumps=partial(adapter.dump_json, by_alias=False))


def build_record_query(name: CollectionName) -> str:
    return f"""
        SELECT stamp, '{name}', false, to_json(stored)
        FROM "{COLLECTIONS[name].table.name}" AS stored WHERE user_id = :user_id
    """


TOMBSTONE_QUERY = """
    SELECT stamp, collection, true, to_json(stored)
    FROM tombstones AS stored WHERE user_id = :user_id
"""
TABLE_NAMES = (*(collection.table.name for collection in COLLECTIONS.values()), "tombstones")
STAMP_QUERY = " UNION ALL ".join(
    f"""(
        SELECT stamp FROM "{table_name}"
        WHERE user_id = :user_id AND stamp > :after_stamp AND stamp <= :last_stamp
        ORDER BY stamp LIMIT :limit
    )"""
    for table_name in TABLE_NAMES
)
# The indexes give the page's last stamp first, so only the page's own rows become JSON.
PAGE_QUERY = text(
    f"WITH page AS (SELECT max(stamp) FROM ({STAMP_QUERY} ORDER BY stamp LIMIT :limit) AS stamps)"
    + " UNION ALL ".join(
        f"({query} AND stamp > :after_stamp AND stamp <= (SELECT max FROM page))"
        for query in (*map(build_record_query, COLLECTIONS), TOMBSTONE_QUERY)
    )
    + " ORDER BY stamp"
)
LOCK_STAMP_QUERY = text("SELECT latest_stamp FROM users WHERE id = :user_id FOR NO KEY UPDATE")
WRITE_STAMP_STATEMENT = text("UPDATE users SET latest_stamp = :stamp WHERE id = :user_id")


def lock_latest_stamp(connection: Connection, user_id: UUID) -> int:
    """Return the user's latest stamp, and block their other pushes until the transaction ends."""
    stamp: int | None = connection.scalar(LOCK_STAMP_QUERY, {"user_id": user_id})
    if stamp is None:
        raise AccountDeletedError
    return stamp


def write_latest_stamp(connection: Connection, user_id: UUID, stamp: int) -> None:
    connection.execute(WRITE_STAMP_STATEMENT, {"user_id": user_id, "stamp": stamp})


def read_page(
    connection: Connection, user_id: UUID, after_stamp: int, last_stamp: int, limit: int
) -> list[StoredChange]:
    """Read the first `limit` changes of all collections in (`after_stamp`, `last_stamp`]."""
    rows = connection.execute(
        PAGE_QUERY,
        {"user_id": user_id, "after_stamp": after_stamp, "last_stamp": last_stamp, "limit": limit},
    )
    return [StoredChange(*row) for row in rows.all()]


class CollectionRepository:
    """One user's records and tombstones of one collection. An id is in at most one of the two."""

    def __init__(self, connection: Connection, user_id: UUID, name: CollectionName) -> None:
        self.connection = connection
        self.user_id = user_id
        self.name = name
        self.collection = COLLECTIONS[name]
        self.table_name = f'"{self.collection.table.name}"'

    def read_update_times(self, ids: list[UUID]) -> dict[UUID, datetime]:
        rows = self._execute(
            f"""
            SELECT id, updated_at FROM {self.table_name}
            WHERE user_id = :user_id AND {HAS_LISTED_ID}
            UNION ALL
            SELECT id, updated_at FROM tombstones
            WHERE user_id = :user_id AND collection = :collection AND {HAS_LISTED_ID}
            """,
            ids=encode_list(ID_LIST_ADAPTER, ids),
        )
        return {row.id: row.updated_at for row in rows.all()}

    def read_changes(self, ids: list[UUID]) -> list[StoredChange]:
        rows = self._execute(
            f"""
            {build_record_query(self.name)} AND {HAS_LISTED_ID}
            UNION ALL
            {TOMBSTONE_QUERY} AND collection = :collection AND {HAS_LISTED_ID}
            """,
            ids=encode_list(ID_LIST_ADAPTER, ids),
        )
        return [StoredChange(*row) for row in rows.all()]

    def write_records(self, records: list[SyncRecord], previous_stamp: int) -> None:
        """Upsert `records` with consecutive stamps after `previous_stamp`."""
        columns = [f'"{name}"' for name in self.collection.record_type.model_fields]
        column_list = ", ".join(columns)
        assignments = ", ".join(f"{column} = excluded.{column}" for column in columns)
        self._execute(
            f"""
            WITH written AS (
                INSERT INTO {self.table_name} (user_id, stamp, {column_list})
                SELECT :user_id, :previous_stamp + ordinality, {column_list}
                FROM jsonb_populate_recordset(CAST(NULL AS {self.table_name}), :records)
                    WITH ORDINALITY
                ON CONFLICT (user_id, id) DO UPDATE SET stamp = excluded.stamp, {assignments}
                RETURNING id
            )
            DELETE FROM tombstones
            WHERE user_id = :user_id AND collection = :collection
                AND id = ANY(ARRAY(SELECT id FROM written))
            """,
            records=encode_list(self.collection.list_adapter, records),
            previous_stamp=previous_stamp,
        )

    def write_deletions(self, deletions: list[Deletion], previous_stamp: int) -> None:
        """Replace records by tombstones with consecutive stamps after `previous_stamp`."""
        self._execute(
            f"""
            WITH written AS (
                INSERT INTO tombstones (user_id, stamp, collection, id, updated_at)
                SELECT :user_id, :previous_stamp + ordinality, collection, id, updated_at
                FROM jsonb_populate_recordset(CAST(NULL AS tombstones), :deletions) WITH ORDINALITY
                ON CONFLICT (user_id, collection, id)
                    DO UPDATE SET stamp = excluded.stamp, updated_at = excluded.updated_at
                RETURNING id
            )
            DELETE FROM {self.table_name}
            WHERE user_id = :user_id AND id = ANY(ARRAY(SELECT id FROM written))
            """,
            deletions=encode_list(DELETION_LIST_ADAPTER, deletions),
            previous_stamp=previous_stamp,
        )

    def _execute(self, statement: str, **parameters: object) -> CursorResult[Any]:
        return self.connection.execute(
            text(statement), {"user_id": self.user_id, "collection": self.name.value, **parameters}
        )
