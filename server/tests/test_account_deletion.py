from datetime import timedelta
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, inspect, text

from app.account.service import sweep_deleted_accounts
from app.jobs import create_scheduler
from tests.support import (
    EMAIL,
    PNG_HEADER,
    RecordingMailer,
    advance_clock,
    authorize_client,
    count_rows,
    delete_account,
    get_error,
    list_files,
    post_feedback,
    post_login,
    post_registration,
    post_reset,
)
from tests.sync_support import EXAMPLES, LATER, build_deletion, build_record, post_sync, run_sync

TABLES_WITHOUT_ACCOUNT_DATA = {
    "alembic_version",
    "attempt_counters",
    "coach_scripts",
    "content_items",
    "content_revision",
    "database_epoch",
    "members",
    "recommendation_rules",
}


def populate_account(client: TestClient, email: str = EMAIL) -> None:
    changes = {collection: [build_record(collection)] for collection in EXAMPLES}
    run_sync(client, changes, [build_deletion("goals", build_record("goals"), LATER)])
    post_feedback(client, PNG_HEADER)
    post_reset(client, email)


def count_rows_by_table(engine: Engine) -> dict[str, int]:
    table_names = set(inspect(engine).get_table_names()) - TABLES_WITHOUT_ACCOUNT_DATA
    return {name: count_rows(engine, name) for name in table_names}


def test_deletion_empties_every_table_in_the_schema(
    user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    populate_account(user_client)
    empty_tables = [name for name, count in count_rows_by_table(engine).items() if count == 0]
    assert empty_tables == ["pending_deletions"], "populate_account must fill every account table"
    assert delete_account(user_client).status_code == 204
    sweep_deleted_accounts(engine, tmp_path)
    assert [name for name, count in count_rows_by_table(engine).items() if count > 0] == []


def test_sweep_removes_the_attachment_directory(
    user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    post_feedback(user_client, PNG_HEADER)
    assert len(list_files(tmp_path)) == 1
    delete_account(user_client)
    sweep_deleted_accounts(engine, tmp_path)
    assert list(tmp_path.iterdir()) == []


def test_keeps_the_data_of_other_users(
    client: TestClient, other_user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    populate_account(other_user_client, "other@example.org")
    expected_row_counts, expected_files = count_rows_by_table(engine), list_files(tmp_path)
    user_client = authorize_client(client, post_registration(client))
    populate_account(user_client)
    delete_account(user_client)
    sweep_deleted_accounts(engine, tmp_path)
    assert count_rows_by_table(engine) == expected_row_counts
    assert list_files(tmp_path) == expected_files


def test_every_token_gets_410(user_client: TestClient, client: TestClient) -> None:
    second_client = authorize_client(client, post_login(client))
    delete_account(user_client)
    responses = [post_sync(second_client), post_feedback(user_client), delete_account(user_client)]
    assert [get_error(response) for response in responses] == [(410, "account_deleted")] * 3


def test_expired_token_gets_410_after_the_sweep(
    user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    delete_account(user_client)
    sweep_deleted_accounts(engine, tmp_path)
    with advance_clock(days=91):
        assert get_error(post_sync(user_client)) == (410, "account_deleted")


def test_member_can_register_again_before_the_sweep(
    user_client: TestClient, client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    populate_account(user_client)
    delete_account(user_client)
    new_client = authorize_client(client, post_registration(client))
    post_feedback(new_client, PNG_HEADER)
    sweep_deleted_accounts(engine, tmp_path)
    assert run_sync(new_client)["changes"] == {}
    assert (count_rows(engine, "queued_mail"), len(list_files(tmp_path))) == (1, 1)
    assert get_error(post_sync(user_client)) == (410, "account_deleted")


def test_limits_password_attempts(user_client: TestClient) -> None:
    assert [delete_account(user_client, "incorrect").status_code for _ in range(5)] == [403] * 5
    assert get_error(delete_account(user_client)) == (429, "rate_limited")


def test_sweep_skips_an_account_that_another_worker_has_locked(
    user_client: TestClient, engine: Engine, tmp_path: Path
) -> None:
    post_feedback(user_client, PNG_HEADER)
    delete_account(user_client)
    with engine.begin() as connection:
        connection.execute(text("SELECT user_id FROM pending_deletions FOR UPDATE"))
        sweep_deleted_accounts(engine, tmp_path)
    assert (count_rows(engine, "pending_deletions"), len(list_files(tmp_path))) == (1, 1)


def test_failed_purge_stays_pending_and_does_not_block_others(
    user_client: TestClient,
    other_user_client: TestClient,
    engine: Engine,
    tmp_path: Path,
    caplog: pytest.LogCaptureFixture,
) -> None:
    user_id = user_client.post("/auth/refresh").json()["user"]["id"]
    # A regular file in place of the user's directory makes rmtree fail.
    (tmp_path / user_id).touch()
    delete_account(user_client)
    delete_account(other_user_client)
    sweep_deleted_accounts(engine, tmp_path)
    assert count_rows(engine, "pending_deletions") == 1
    assert caplog.messages == [f"Purge of deleted account {user_id} failed"]


def test_scheduler_runs_the_sweep_every_minute(
    user_client: TestClient, engine: Engine, mailer: RecordingMailer, tmp_path: Path
) -> None:
    delete_account(user_client)
    jobs = create_scheduler(engine, mailer, tmp_path).get_jobs()
    [job] = [job for job in jobs if job.func is sweep_deleted_accounts]
    job.func(*job.args)
    assert job.trigger.interval == timedelta(minutes=1)
    assert count_rows(engine, "pending_deletions") == 0
