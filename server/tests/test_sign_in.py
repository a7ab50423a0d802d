import jwt
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.jobs import delete_expired_rows
from tests.support import (
    advance_clock,
    authorize_client,
    count_rows,
    execute_sql,
    get_error,
    post_login,
)
from tests.sync_support import post_sync


def test_login_ignores_email_case_and_spaces(user_client: TestClient) -> None:
    client = authorize_client(user_client, post_login(user_client, email=" MEMBER@example.org "))
    assert post_sync(client).status_code == 200


def test_refuses_a_token_with_another_signature(user_client: TestClient) -> None:
    claims = jwt.decode(
        post_login(user_client).json()["token"], options={"verify_signature": False}
    )
    user_client.headers["Authorization"] = f"Bearer {jwt.encode(claims, 'k' * 32)}"
    assert get_error(post_sync(user_client)) == (401, "invalid_token")


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
def test_token_lasts_90_days(user_client: TestClient, day_count: int, expected_status: int) -> None:
    with advance_clock(days=day_count):
        assert post_sync(user_client).status_code == expected_status


def test_refresh_extends_the_sign_in(user_client: TestClient, engine: Engine) -> None:
    with advance_clock(days=80):
        client = authorize_client(user_client, user_client.post("/auth/refresh"))
    with advance_clock(days=160):
        delete_expired_rows(engine)
        assert post_sync(client).status_code == 200


def test_logout_revokes_every_token_of_the_sign_in(user_client: TestClient) -> None:
    with advance_clock(days=1):
        refreshed_client = authorize_client(user_client, user_client.post("/auth/refresh"))
    assert refreshed_client.post("/auth/logout").status_code == 204
    assert get_error(post_sync(user_client)) == (401, "invalid_token")


@pytest.mark.parametrize("day_count", [0, 365])
def test_token_of_a_deleted_user_reports_the_deletion(
    user_client: TestClient, engine: Engine, day_count: int
) -> None:
    execute_sql(engine, "DELETE FROM users")
    with advance_clock(days=day_count):
        assert get_error(post_sync(user_client)) == (410, "account_deleted")


@pytest.mark.usefixtures("user_client")
def test_cleanup_deletes_expired_sign_ins(engine: Engine) -> None:
    with advance_clock(days=91):
        delete_expired_rows(engine)
    assert count_rows(engine, "sign_ins") == 0
