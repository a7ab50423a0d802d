from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, text

from tests.support import Json, count_rows, get_error, post_registration


def test_ignores_case_and_spaces(client: TestClient) -> None:
    response = post_registration(client, insuranceNumber=" a 123 456 780", email=" Me@Example.ORG ")
    assert response.json()["user"]["email"] == "me@example.org"


@pytest.mark.parametrize(
    "overrides", [{"dateOfBirth": "1958-03-15"}, {"insuranceNumber": "K220645122"}]
)
def test_mismatch_creates_no_account(client: TestClient, engine: Engine, overrides: Json) -> None:
    assert get_error(post_registration(client, **overrides)) == (422, "identity_mismatch")
    assert count_rows(engine, "users") == 0


def test_mismatch_does_not_reveal_an_existing_account(user_client: TestClient) -> None:
    response = post_registration(user_client, dateOfBirth="1958-03-15")
    assert get_error(response) == (422, "identity_mismatch")


def test_concurrent_registrations_create_one_account(client: TestClient) -> None:
    with client, ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda index: post_registration(client, email=f"member{index}@example.org"), range(4)
        )
        assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    "overrides",
    [
        {"password": "x" * 9},
        {"password": "x" * 129},
        {"password": "long enough\x00"},
        {"email": "not-an-address"},
        {"email": "a\x00@example.org"},
        {"consentVersion": ""},
    ],
)
def test_refuses_invalid_input(client: TestClient, overrides: Json) -> None:
    assert get_error(post_registration(client, **overrides)) == (422, "invalid_request")


def test_error_does_not_quote_values(client: TestClient) -> None:
    assert post_registration(client, email="a(b@example.org", password="secret").json() == {
        "code": "invalid_request",
        "message": "body.email: value_error; body.password: string_too_short",
    }


@pytest.mark.usefixtures("user_client")
def test_stores_neither_insurance_number_nor_password(engine: Engine) -> None:
    with engine.connect() as connection:
        user = connection.execute(text("SELECT * FROM users")).one()
    assert "A123456780" not in str(user)
    assert user.password_hash.startswith("$argon2id$")
