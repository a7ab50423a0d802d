"""Fakes and request helpers that the test modules share."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from pathlib import Path
from threading import Event
from typing import Any
from uuid import uuid4

import httpx
import time_machine
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import Engine, event, text

from app.mail.mailer import Mail
from app.settings import Settings

Json = dict[str, Any]
# TestClient's response class comes from httpx or httpx2, whichever is installed.
Response = Any

EMAIL = "member@example.org"
PASSWORD = "correct password"
NEW_PASSWORD = "another password"
PNG_HEADER = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"


class RecordingMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []
        self.error: Exception | None = None
        self.sent_event = Event()

    def send_mail(self, mail: Mail) -> None:
        if self.error:
            raise self.error
        self.mails.append(mail)
        self.sent_event.set()


def create_settings(database_url: str, attachment_directory: Path) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret=SecretStr("test-only-token-signing-secret-0123"),
        insurance_number_key=SecretStr("test-only-insurance-number-key-0123"),
        smtp_host="127.0.0.1",
        mail_from="ebbwell@example.org",
        feedback_email="team@example.org",
        attachment_directory=attachment_directory,
        rate_limit_factor=1,
    )


def post_registration(client: TestClient | httpx.Client, **overrides: object) -> Response:
    body = {
        "insuranceNumber": "A123456780",
        "dateOfBirth": "1958-03-14",
        "email": EMAIL,
        "password": PASSWORD,
        "consentVersion": "1",
    }
    return client.post("/auth/register", json=body | overrides)


def post_login(client: TestClient, email: str = EMAIL, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def post_reset(client: TestClient, email: str = EMAIL, language: str = "en") -> Response:
    return client.post("/auth/reset", json={"email": email, "language": language})


def post_reset_confirmation(client: TestClient, code: str, email: str = EMAIL) -> Response:
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset/confirm", json=body)


def delete_account(client: TestClient, password: str = PASSWORD) -> Response:
    return client.request("DELETE", "/account", json={"password": password})


def post_feedback(client: TestClient, picture: bytes | None = None, **overrides: str) -> Response:
    fields = {
        "id": str(uuid4()),
        "text": "The graph is too small.",
        "createdAt": "2027-01-05T07:00:00.000Z",
        "appVersion": "1.0.0",
    }
    parts: Json = {name: (None, value) for name, value in (fields | overrides).items()}
    if picture is not None:
        parts["picture"] = ("../screenshot.png", picture, "image/png")
    return client.post("/feedback", files=parts)


def list_files(directory: Path) -> list[Path]:
    return sorted(path for path in directory.rglob("*") if path.is_file())


def authorize_client(client: TestClient, auth_response: Response) -> TestClient:
    headers = {"Authorization": f"Bearer {auth_response.json()['token']}"}
    return TestClient(client.app, headers=headers)


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def count_rows(engine: Engine, table_name: str) -> int:
    with engine.connect() as connection:
        return int(connection.scalar(text(f"SELECT count(*) FROM {table_name}")))


def execute_sql(engine: Engine, statement: str) -> None:
    with engine.begin() as connection:
        connection.exec_driver_sql(statement)


@contextmanager
def record_statements() -> Iterator[list[str]]:
    statements: list[str] = []

    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def freeze_clock() -> time_machine.travel:
    return time_machine.travel(datetime.now(UTC), tick=False)


def advance_clock(**duration: float) -> time_machine.travel:
    """Freeze the clock at `duration`, the arguments of timedelta, from now."""
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration), tick=False)
