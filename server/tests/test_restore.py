import subprocess
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.cli import main
from tests.support import (
    authorize_client,
    count_rows,
    delete_account,
    get_error,
    post_login,
    post_registration,
)
from tests.sync_support import build_record, build_records, post_sync, run_sync

pytestmark = pytest.mark.usefixtures("cli_environment")


def run_postgres_tool(engine: Engine, *arguments: str | Path) -> None:
    url = engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    subprocess.run([*arguments, f"--dbname={url}"], check=True)


def create_backup(engine: Engine, directory: Path) -> Path:
    path = directory / "ebbwell.dump"
    run_postgres_tool(engine, "pg_dump", "--format=custom", "--file", path)
    return path


def restore_backup(engine: Engine, path: Path) -> None:
    engine.dispose()
    run_postgres_tool(engine, "pg_restore", "--clean", "--single-transaction", path)
    main(["finish-restore"])


def test_client_resends_what_the_backup_lacks(
    user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    weeks = build_records("protocolWeeks", 2)
    run_sync(user_client, {"protocolWeeks": weeks[:1]})
    backup_path = create_backup(engine, tmp_path)
    cursor = run_sync(user_client, {"protocolWeeks": weeks[1:]})["cursor"]
    restore_backup(engine, backup_path)

    assert run_sync(user_client)["changes"] == {"protocolWeeks": weeks[:1]}
    assert get_error(post_sync(user_client, cursor=cursor)) == (409, "cursor_expired")
    cursor = run_sync(user_client, {"protocolWeeks": weeks})["cursor"]
    assert run_sync(user_client, cursor=cursor)["changes"] == {}
    assert run_sync(user_client)["changes"] == {"protocolWeeks": weeks}


def test_user_missing_from_the_backup_is_not_reported_as_deleted(
    client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    backup_path = create_backup(engine, tmp_path)
    response = post_registration(client)
    restore_backup(engine, backup_path)

    assert get_error(post_sync(authorize_client(client, response))) == (401, "invalid_token")
    with client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": response.json()["token"]})
        assert socket.receive()["code"] == 4401


def test_expired_cursor_applies_nothing(user_client: TestClient, engine: Engine) -> None:
    cursor = run_sync(user_client)["cursor"]
    main(["finish-restore"])
    response = post_sync(user_client, {"profiles": [build_record("profiles")]}, cursor=cursor)
    assert get_error(response) == (409, "cursor_expired")
    assert count_rows(engine, "profiles") == 0


def test_tokens_of_the_new_epoch_report_a_deletion(user_client: TestClient) -> None:
    main(["finish-restore"])
    clients = [
        authorize_client(user_client, response)
        for response in (user_client.post("/auth/refresh"), post_login(user_client))
    ]
    delete_account(user_client)
    assert [post_sync(client).status_code for client in clients] == [410, 410]
