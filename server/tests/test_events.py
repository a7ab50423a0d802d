from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine
from starlette.testclient import WebSocketTestSession

from app.events import listener, router
from app.main import create_app
from app.settings import Settings
from tests.support import (
    RecordingMailer,
    advance_clock,
    authorize_client,
    delete_account,
    execute_sql,
    post_login,
)
from tests.sync_support import build_record, run_sync

EDIT_CONTENT = "UPDATE coach_scripts SET published_at = NULL"
TERMINATE_LISTENER = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE application_name = 'ebbwell-listener' AND datname = current_database()
"""


@pytest.fixture
def worker(settings: Settings, engine: Engine) -> Iterator[TestClient]:
    """A second application with one pooled connection. It shares only the database."""
    app = create_app(settings.model_copy(update={"database_pool_size": 1}), RecordingMailer())
    with TestClient(app) as worker:
        yield worker


@contextmanager
def open_socket(worker: TestClient, client: TestClient) -> Iterator[WebSocketTestSession]:
    with worker.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": client.headers["Authorization"].removeprefix("Bearer ")})
        yield socket


@pytest.fixture
def socket(user_client: TestClient, worker: TestClient) -> Iterator[WebSocketTestSession]:
    with open_socket(worker, user_client) as socket:
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def push_record(client: TestClient) -> None:
    run_sync(client, {"protocolWeeks": [build_record("protocolWeeks")]})


def test_push_notifies_a_socket_on_another_worker(
    socket: WebSocketTestSession, user_client: TestClient
) -> None:
    push_record(user_client)
    assert socket.receive_json() == {"type": "records"}


def assert_no_pending_event(socket: WebSocketTestSession, engine: Engine) -> None:
    """Events arrive in order, so a pending one would precede that of this content edit."""
    execute_sql(engine, EDIT_CONTENT)
    assert socket.receive_json() == {"type": "content"}


def test_idle_sync_sends_no_event(
    socket: WebSocketTestSession, user_client: TestClient, engine: Engine
) -> None:
    run_sync(user_client)
    assert_no_pending_event(socket, engine)


def test_push_of_another_user_sends_no_event(
    socket: WebSocketTestSession, other_user_client: TestClient, engine: Engine
) -> None:
    push_record(other_user_client)
    assert_no_pending_event(socket, engine)


@pytest.mark.parametrize("table", ["coach_scripts", "content_items", "recommendation_rules"])
def test_sql_edit_notifies(socket: WebSocketTestSession, engine: Engine, table: str) -> None:
    execute_sql(engine, f"INSERT INTO {table} (id, body) VALUES ('draft', '{{}}')")
    assert socket.receive_json() == {"type": "content"}


@pytest.mark.parametrize(("message", "code"), [('{"token": "x"}', 4401), ("{}", 4400), ("{", 4400)])
def test_invalid_first_message_closes(worker: TestClient, message: str, code: int) -> None:
    with worker.websocket_connect("/sync/events") as socket:
        socket.send_text(message)
        assert socket.receive()["code"] == code


def test_missing_token_times_out(worker: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0)
    with worker.websocket_connect("/sync/events") as socket:
        assert socket.receive()["code"] == 4408


def test_deleted_account_is_refused(user_client: TestClient, worker: TestClient) -> None:
    delete_account(user_client).raise_for_status()
    with open_socket(worker, user_client) as socket:
        assert socket.receive()["code"] == 4410


def test_deletion_closes_an_open_socket(
    socket: WebSocketTestSession, user_client: TestClient
) -> None:
    delete_account(user_client).raise_for_status()
    assert socket.receive()["code"] == 4410


def test_logout_closes_its_socket(socket: WebSocketTestSession, user_client: TestClient) -> None:
    user_client.post("/auth/logout")
    assert socket.receive()["code"] == 4401


def test_logout_of_another_device_keeps_the_socket(
    socket: WebSocketTestSession, user_client: TestClient, client: TestClient
) -> None:
    authorize_client(client, post_login(client)).post("/auth/logout")
    push_record(user_client)
    assert socket.receive_json() == {"type": "records"}


def test_token_expiry_closes_an_open_socket(socket: WebSocketTestSession, engine: Engine) -> None:
    with advance_clock(days=91):
        execute_sql(engine, EDIT_CONTENT)
        assert socket.receive()["code"] == 4401


def test_sends_pings(
    user_client: TestClient, worker: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.01)
    with open_socket(worker, user_client) as socket:
        assert [socket.receive_json()["type"] for _ in range(3)] == ["ready", "ping", "ping"]


def test_limits_sockets_per_user(user_client: TestClient, worker: TestClient) -> None:
    with ExitStack() as stack:
        for _ in range(10):
            socket = stack.enter_context(open_socket(worker, user_client))
            assert socket.receive_json() == {"type": "ready"}
        assert stack.enter_context(open_socket(worker, user_client)).receive()["code"] == 4429


def test_closed_sockets_do_not_count(user_client: TestClient, worker: TestClient) -> None:
    for _ in range(11):
        with open_socket(worker, user_client) as socket:
            assert socket.receive_json() == {"type": "ready"}


def test_listener_reconnects_and_requests_a_sync(
    socket: WebSocketTestSession,
    user_client: TestClient,
    engine: Engine,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)
    execute_sql(engine, TERMINATE_LISTENER)
    assert [socket.receive_json()["type"] for _ in range(2)] == ["records", "content"]
    push_record(user_client)
    assert socket.receive_json() == {"type": "records"}


def test_deletion_without_a_listener_closes_after_reconnection(
    socket: WebSocketTestSession, user_client: TestClient, engine: Engine
) -> None:
    execute_sql(engine, TERMINATE_LISTENER)
    delete_account(user_client).raise_for_status()
    assert socket.receive()["code"] == 4410
