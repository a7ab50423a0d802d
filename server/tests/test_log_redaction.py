from collections.abc import Iterator
from pathlib import Path

import pytest
from sqlalchemy import Engine

from app.settings import Settings
from dev.server_process import save_account, start_server
from tests.support import EMAIL, PASSWORD, execute_sql, post_registration
from tests.sync_support import READING, build_record, post_sync

NOTE = "dizzy after ramipril"
SENSITIVE_VALUES = (NOTE, "187.25", PASSWORD, "A123456780", "1958-03-14", EMAIL, "argon2id")


@pytest.fixture
def failing_constraints(engine: Engine) -> Iterator[None]:
    """Make writes fail with a DETAIL line that quotes the whole row."""
    tables = ("users", "measurement_sessions")
    for table in tables:
        condition = "password_hash = ''" if table == "users" else "false"
        execute_sql(engine, f"ALTER TABLE {table} ADD CONSTRAINT failing CHECK ({condition})")
    yield
    for table in tables:
        execute_sql(engine, f"ALTER TABLE {table} DROP CONSTRAINT failing")


@pytest.mark.usefixtures("failing_constraints")
def test_logs_and_error_responses_quote_no_input(
    settings: Settings, engine: Engine, tmp_path: Path
) -> None:
    account, log_path = save_account(settings), tmp_path / "server.log"
    session = build_record("measurementSessions", readings=[READING | {"note": NOTE}])
    with (
        log_path.open("wb") as log_file,
        start_server(settings, log_file=log_file) as server,
        server.create_client(account) as client,
    ):
        # uvicorn closes the connection after an unhandled exception.
        client.headers["Connection"] = "close"
        responses = [
            post_registration(client),
            post_registration(client, dateOfBirth=PASSWORD, email="A123456780"),
            post_sync(client, {"measurementSessions": [session]}),
            post_sync(
                client, {"glucoseEntries": [build_record("glucoseEntries", valueMmol=187.25)]}
            ),
        ]
        post_sync(client, {"chatMessages": [build_record("chatMessages")]}).raise_for_status()
        # Pydantic quotes the stored value when it fails validation on read.
        execute_sql(engine, f"UPDATE chat_messages SET sender = '{NOTE}'")
        responses.append(post_sync(client))

    log_text = log_path.read_text()
    output = log_text + "".join(response.text for response in responses)
    assert [response.status_code for response in responses] == [500, 422, 500, 422, 500]
    assert [value for value in SENSITIVE_VALUES if value in output] == []
    assert "sqlstate=23514 table=users constraint=failing" in log_text
    assert "sqlstate=23514 table=measurement_sessions constraint=failing" in log_text
    assert "ValidationError" in log_text
