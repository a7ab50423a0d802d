"""Faults and concurrency against real uvicorn processes."""

import time
from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing, contextmanager
from pathlib import Path

import httpx
import psycopg
import pytest

from app.settings import Settings
from dev.database import migrate_database
from dev.server_process import ServerProcess, save_account, start_server
from dev.sync_device import SyncDevice, index_records
from tests.database_cluster import start_database_cluster
from tests.support import Json, create_settings, get_error
from tests.sync_support import build_records

BLOCK_TIMEOUT_SECONDS = 60
BLOCKED_QUERY = "SELECT FROM pg_locks WHERE relation = 'chat_messages'::regclass AND NOT granted"


def build_changes() -> Json:
    return {name: build_records(name, 5) for name in ("measurementSessions", "chatMessages")}


@contextmanager
def suspend_sync(database_url: str, device: SyncDevice, changes: Json) -> Iterator[Future[bool]]:
    """Block a sync after it has written its sessions and before it writes its chat messages."""
    with ThreadPoolExecutor(1) as executor, closing(psycopg.connect(database_url)) as connection:
        connection.execute("LOCK TABLE chat_messages IN SHARE MODE")
        sync = executor.submit(device.exchange_changes, changes)
        deadline = time.monotonic() + BLOCK_TIMEOUT_SECONDS
        while not connection.execute(BLOCKED_QUERY).rowcount:
            assert not sync.done(), "the sync ended before it reached the lock"
            assert time.monotonic() < deadline, "the sync did not reach the lock"
            time.sleep(0.01)
        yield sync


def assert_recovery(
    device: SyncDevice, acknowledged_changes: Json, interrupted_changes: Json
) -> None:
    other_device = SyncDevice(device.client)
    assert other_device.pull_records() == index_records(acknowledged_changes)
    device.exchange_changes(interrupted_changes)
    assert other_device.pull_records() == index_records(acknowledged_changes) | index_records(
        interrupted_changes
    )


def test_killed_server_loses_nothing(settings: Settings) -> None:
    account, acknowledged_changes, interrupted_changes = (
        save_account(settings),
        build_changes(),
        build_changes(),
    )
    with start_server(settings) as server, server.create_client(account) as client:
        device = SyncDevice(client)
        device.exchange_changes(acknowledged_changes)
        with suspend_sync(settings.database_url, device, interrupted_changes) as sync:
            server.process.kill()
            with pytest.raises(httpx.TransportError):
                sync.result()

    with start_server(settings) as server, server.create_client(account) as client:
        assert_recovery(
            SyncDevice(client, device.cursor), acknowledged_changes, interrupted_changes
        )


def test_database_crash_loses_nothing_and_the_server_recovers(tmp_path: Path) -> None:
    acknowledged_changes, interrupted_changes = build_changes(), build_changes()
    with start_database_cluster() as cluster:
        migrate_database(cluster.url)
        settings = create_settings(cluster.url, tmp_path)
        account = save_account(settings)
        with start_server(settings) as server, server.create_client(account) as client:
            device = SyncDevice(client)
            device.exchange_changes(acknowledged_changes)
            with suspend_sync(cluster.url, device, interrupted_changes) as sync:
                cluster.crash()
                with pytest.raises(httpx.HTTPStatusError) as error:
                    sync.result()
            assert get_error(error.value.response) == (503, "database_unavailable")

            cluster.start()
            assert_recovery(device, acknowledged_changes, interrupted_changes)


def test_concurrent_devices_on_two_servers_skip_nothing(settings: Settings) -> None:
    account = save_account(settings)

    def push_batches(server: ServerProcess) -> tuple[str | None, Json, Json]:
        pushed_records: Json = {}
        with server.create_client(account) as client:
            device = SyncDevice(client)
            for _ in range(8):
                changes = build_changes()
                device.exchange_changes(changes)
                pushed_records |= index_records(changes)
        return device.cursor, pushed_records, device.received_records

    with (
        start_server(settings) as first_server,
        start_server(settings) as second_server,
        first_server.create_client(account) as first_client,
        second_server.create_client(account) as second_client,
        ThreadPoolExecutor(6) as executor,
    ):
        for client in (first_client, second_client):
            client.get("/health").raise_for_status()
        results = list(executor.map(push_batches, [first_server, second_server] * 3))
        expected_records = {
            key: value for _, pushed_records, _ in results for key, value in pushed_records.items()
        }
        assert len(expected_records) == 480
        for cursor, pushed_records, received_records in results:
            assert (
                SyncDevice(first_client, cursor, received_records).pull_records() | pushed_records
                == expected_records
            )
