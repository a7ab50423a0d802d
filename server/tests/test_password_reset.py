import re

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.mail.service import send_queued_mail
from tests.support import (
    NEW_PASSWORD,
    RecordingMailer,
    advance_clock,
    authorize_client,
    count_rows,
    get_error,
    post_login,
    post_reset,
    post_reset_confirmation,
)
from tests.sync_support import post_sync


@pytest.fixture
def code(user_client: TestClient, engine: Engine, mailer: RecordingMailer) -> str:
    post_reset(user_client)
    send_queued_mail(engine, mailer)
    return str(re.findall(r"\d{6}", mailer.mails[0].body)[0])


def test_signs_the_device_in(client: TestClient, code: str) -> None:
    assert (
        post_sync(authorize_client(client, post_reset_confirmation(client, code))).status_code
        == 200
    )


def test_clears_the_login_limit(client: TestClient, code: str) -> None:
    for _ in range(10):
        post_login(client, password="wrong")
    post_reset_confirmation(client, code)
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


def test_code_expires_after_15_minutes(client: TestClient, code: str) -> None:
    with advance_clock(minutes=15):
        assert get_error(post_reset_confirmation(client, code)) == (422, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(
    client: TestClient, code: str, failure_count: int, expected_status: int
) -> None:
    for _ in range(failure_count):
        post_reset_confirmation(client, "000001" if code == "000000" else "000000")
    assert post_reset_confirmation(client, code).status_code == expected_status


def test_code_does_not_work_for_another_account(other_user_client: TestClient, code: str) -> None:
    post_reset(other_user_client, "other@example.org")
    response = post_reset_confirmation(other_user_client, code, email="other@example.org")
    assert get_error(response) == (422, "invalid_code")


def test_unknown_email_gets_the_same_response_and_no_mail(
    client: TestClient, engine: Engine
) -> None:
    assert post_reset(client).status_code == 204
    assert count_rows(engine, "queued_mail") == 0


def test_scheduler_sends_the_mail_in_the_requested_language(
    user_client: TestClient, mailer: RecordingMailer
) -> None:
    with user_client:
        post_reset(user_client, language="de")
        mailer.sent_event.wait(timeout=60)
    assert [(mail.recipient, mail.subject) for mail in mailer.mails] == [
        ("member@example.org", "Ihr Ebbwell-Code")
    ]
