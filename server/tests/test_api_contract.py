"""Accounts, sync paging, content and feedback, on the real server and on the stand-in."""

import re
from collections.abc import Callable
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from app.content.kinds import ITEMS, RULES, SCRIPTS
from app.content.service import load_shipped_content
from app.feedback.pictures import MAX_PICTURE_BYTES
from app.mail.service import send_queued_mail
from tests.contract_support import on_both_servers
from tests.support import (
    EMAIL,
    NEW_PASSWORD,
    PNG_HEADER,
    Json,
    authorize_client,
    delete_account,
    get_error,
    post_feedback,
    post_login,
    post_registration,
    post_reset,
    post_reset_confirmation,
)
from tests.sync_support import build_record, build_records, post_sync, run_sync

pytestmark = on_both_servers

OutboxReader = Callable[[], str]


@pytest.fixture
def read_outbox(
    request: pytest.FixtureRequest, client: TestClient, server_kind: str
) -> OutboxReader:
    """Return a function that reads the text of all mails that concern EMAIL's account."""

    def read_stand_in_outbox() -> str:
        return str(client.get("/control/outbox", params={"email": EMAIL}).text)

    def read_real_outbox() -> str:
        mailer = request.getfixturevalue("mailer")
        send_queued_mail(request.getfixturevalue("engine"), mailer)
        return "\n".join(mail.body for mail in mailer.mails)

    return read_real_outbox if server_kind == "real" else read_stand_in_outbox


@pytest.fixture
def reset_code(user_client: TestClient, read_outbox: OutboxReader) -> str:
    post_reset(user_client)
    return str(re.findall(r"\d{6}", read_outbox())[0])


def test_registration_normalizes_its_input(client: TestClient) -> None:
    response = post_registration(client, insuranceNumber="a123 456 780", email=EMAIL.upper())
    user = response.json()["user"]
    assert (user["email"], user["dateOfBirth"]) == (EMAIL, "1958-03-14")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"dateOfBirth": "1958-03-15"}, (422, "identity_mismatch")),
        ({"insuranceNumber": "B000000002"}, (422, "identity_mismatch")),
        ({"email": "other@example.org"}, (409, "already_registered")),
        ({"insuranceNumber": "T012345678"}, (409, "email_taken")),
        ({"password": "short"}, (422, "invalid_request")),
    ],
)
def test_refuses_a_registration(
    user_client: TestClient, overrides: Json, expected_error: tuple[int, str]
) -> None:
    assert get_error(post_registration(user_client, **overrides)) == expected_error


def test_login_returns_the_registered_user(client: TestClient) -> None:
    user = post_registration(client).json()["user"]
    assert post_login(client).json()["user"] == user


@pytest.mark.parametrize("credentials", [{"email": "other@example.org"}, {"password": "wrong"}])
def test_refuses_wrong_credentials(user_client: TestClient, credentials: Json) -> None:
    assert get_error(post_login(user_client, **credentials)) == (401, "invalid_credentials")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_protected_routes_require_a_valid_token(client: TestClient, headers: Json) -> None:
    client.headers.update(headers)
    responses = [
        client.post("/auth/refresh"),
        client.post("/auth/logout"),
        client.get("/content"),
        post_sync(client),
        post_feedback(client),
        delete_account(client),
    ]
    assert {get_error(response) for response in responses} == {(401, "invalid_token")}


def test_refresh_keeps_the_earlier_token_valid(user_client: TestClient) -> None:
    refreshed_client = authorize_client(user_client, user_client.post("/auth/refresh"))
    assert post_sync(refreshed_client).status_code == 200
    assert post_sync(user_client).status_code == 200


def test_logout_revokes_the_tokens_of_one_sign_in(user_client: TestClient) -> None:
    refreshed_client = authorize_client(user_client, user_client.post("/auth/refresh"))
    second_device = authorize_client(user_client, post_login(user_client))
    assert user_client.post("/auth/logout").status_code == 204
    assert get_error(post_sync(refreshed_client)) == (401, "invalid_token")
    assert post_sync(second_device).status_code == 200


def test_reset_accepts_an_unknown_email(client: TestClient) -> None:
    assert post_reset(client).status_code == 204


def test_reset_replaces_the_password(client: TestClient, reset_code: str) -> None:
    assert post_reset_confirmation(client, reset_code).status_code == 200
    assert post_login(client).status_code == 401
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


def test_reset_revokes_sign_ins(user_client: TestClient, reset_code: str) -> None:
    post_reset_confirmation(user_client, reset_code)
    assert get_error(post_sync(user_client)) == (401, "invalid_token")


def test_refuses_a_wrong_reset_code(client: TestClient, reset_code: str) -> None:
    wrong_code = "000001" if reset_code == "000000" else "000000"
    assert get_error(post_reset_confirmation(client, wrong_code)) == (422, "invalid_code")


def test_refuses_a_used_reset_code(client: TestClient, reset_code: str) -> None:
    post_reset_confirmation(client, reset_code)
    assert get_error(post_reset_confirmation(client, reset_code)) == (422, "invalid_code")


def test_deletion_requires_the_password(user_client: TestClient) -> None:
    assert get_error(delete_account(user_client, "wrong")) == (403, "wrong_password")
    assert post_sync(user_client).status_code == 200


def test_member_starts_empty_after_deleting_the_account(user_client: TestClient) -> None:
    run_sync(user_client, {"goals": [build_record("goals")]})
    assert delete_account(user_client).status_code == 204
    new_client = authorize_client(user_client, post_registration(user_client))
    assert run_sync(new_client)["changes"] == {}
    assert get_error(post_sync(user_client)) == (410, "account_deleted")


def test_sync_returns_pages_of_500(user_client: TestClient) -> None:
    records = build_records("protocolWeeks", 501)
    run_sync(user_client, {"protocolWeeks": records[:500]})
    run_sync(user_client, {"protocolWeeks": records[500:]})
    first_page = run_sync(user_client)
    last_page = run_sync(user_client, cursor=first_page["cursor"])
    assert [(page["hasMore"], page["changes"]) for page in (first_page, last_page)] == [
        (True, {"protocolWeeks": records[:500]}),
        (False, {"protocolWeeks": records[500:]}),
    ]


def test_sync_returns_an_omitted_optional_field_as_null(user_client: TestClient) -> None:
    profile = build_record("profiles")
    del profile["patientName"]
    run_sync(user_client, {"profiles": [profile]})
    assert run_sync(user_client)["changes"] == {"profiles": [profile | {"patientName": None}]}


def test_sync_refuses_a_malformed_cursor(user_client: TestClient) -> None:
    assert get_error(post_sync(user_client, cursor="not a cursor")) == (422, "invalid_request")


def test_returns_the_shipped_content(
    request: pytest.FixtureRequest, user_client: TestClient, server_kind: str
) -> None:
    if server_kind == "real":
        with Session(request.getfixturevalue("engine")) as session, session.begin():
            load_shipped_content(session)
    content = user_client.get("/content").json()
    assert {name: {entry["id"] for entry in entries} for name, entries in content.items()} == {
        kind.directory_name: set(kind.shipped_documents) for kind in (SCRIPTS, ITEMS, RULES)
    }


def test_unchanged_content_returns_304(user_client: TestClient) -> None:
    etag = user_client.get("/content").headers["ETag"]
    assert user_client.get("/content", headers={"If-None-Match": etag}).status_code == 304


def test_repeated_feedback_is_delivered_once(
    user_client: TestClient, read_outbox: OutboxReader
) -> None:
    feedback_id = str(uuid4())
    responses = [post_feedback(user_client, PNG_HEADER, id=feedback_id) for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 204]
    assert read_outbox().count("The graph is too small.") == 1


def test_refuses_blank_feedback(user_client: TestClient) -> None:
    assert get_error(post_feedback(user_client, text=" ")) == (422, "invalid_request")


def test_refuses_an_unsupported_picture(user_client: TestClient) -> None:
    assert get_error(post_feedback(user_client, b"text")) == (415, "unsupported_picture")


def test_refuses_an_oversized_picture(user_client: TestClient) -> None:
    picture = PNG_HEADER + bytes(MAX_PICTURE_BYTES)
    assert get_error(post_feedback(user_client, picture)) == (413, "picture_too_large")
