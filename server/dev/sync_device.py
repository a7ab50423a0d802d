"""A minimal sync client over HTTP, for tests and benchmarks."""

from dataclasses import dataclass, field
from typing import Any

import httpx


@dataclass
class SyncDevice:
    client: httpx.Client
    cursor: str | None = None
    received_records: dict[str, dict[str, Any]] = field(default_factory=dict)

    def exchange_changes(self, changes: dict[str, Any]) -> bool:
        """Send one request and return its hasMore. Raise httpx.HTTPError if it fails."""
        body: dict[str, Any] = {"cursor": self.cursor, "changes": changes, "deletions": []}
        response = self.client.post("/sync", json=body).raise_for_status().json()
        self.cursor = response["cursor"]
        self.received_records |= index_records(response["changes"])
        return bool(response["hasMore"])

    def pull_records(self) -> dict[str, dict[str, Any]]:
        """Read the remaining pages and return every record received so far, by id."""
        while self.exchange_changes({}):
            pass
        return self.received_records


def index_records(changes: dict[str, Any]) -> dict[str, dict[str, Any]]:
    return {record["id"]: record for records in changes.values() for record in records}
