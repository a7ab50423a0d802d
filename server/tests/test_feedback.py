from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine
from sqlmodel import Session, select

from app.feedback.models import Feedback
from app.mail.mailer import Mail
from app.mail.service import send_queued_mail
from app.main import create_app
from app.settings import Settings
from tests.support import (
    PNG_HEADER,
    RecordingMailer,
    count_rows,
    get_error,
    list_files,
    post_feedback,
)

FEEDBACK_ID = "3f0c1c52-6f0e-4f6b-9d55-0d1f6f7c2a10"


def test_mails_the_feedback_to_the_team(
    user_client: TestClient, engine: Engine, mailer: RecordingMailer
) -> None:
    assert post_feedback(user_client, id=FEEDBACK_ID).status_code == 204
    send_queued_mail(engine, mailer)
    expected_body = (
        "Account: member@example.org\nApp version: 1.0.0\n"
        "Written at: 2027-01-05T07:00:00.000Z\n\nThe graph is too small.\n"
    )
    expected_subject = f"Ebbwell feedback {FEEDBACK_ID}"
    assert mailer.mails == [Mail("team@example.org", expected_subject, expected_body)]


def test_stores_the_text_verbatim(user_client: TestClient, engine: Engine) -> None:
    text = "Größe 🙂 <b>{text}</b> '); --\n%s"
    post_feedback(user_client, text=text)
    with Session(engine) as session:
        assert session.exec(select(Feedback.text)).all() == [text]


def test_counts_crlf_as_one_character(user_client: TestClient) -> None:
    assert post_feedback(user_client, text="a\r\n" * 2499 + "ab").status_code == 204


@pytest.mark.parametrize(
    ("picture", "expected_suffix"),
    [
        (b"\xff\xd8\xff\xe0\x00\x10JFIF\x00", ".jpg"),
        (PNG_HEADER, ".png"),
        (b"RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00", ".webp"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", ".heic"),
    ],
)
def test_stores_and_attaches_a_picture_under_a_generated_name(
    user_client: TestClient,
    engine: Engine,
    mailer: RecordingMailer,
    tmp_path: Path,
    picture: bytes,
    expected_suffix: str,
) -> None:
    post_feedback(user_client, picture)
    send_queued_mail(engine, mailer)
    [path] = list_files(tmp_path)
    assert (UUID(path.stem).version, path.suffix) == (4, expected_suffix)
    assert path.read_bytes() == picture
    assert mailer.mails[0].attachment_path == path.relative_to(tmp_path).as_posix()


@pytest.mark.parametrize("picture", [b"", b"%PDF-1.7", b"GIF89a", b"<svg></svg>"])
def test_refuses_other_content_declared_as_png(
    user_client: TestClient, engine: Engine, tmp_path: Path, picture: bytes
) -> None:
    assert get_error(post_feedback(user_client, picture)) == (415, "unsupported_picture")
    assert (count_rows(engine, "feedback"), list_files(tmp_path)) == (0, [])


def test_accepts_a_picture_at_the_size_limit(user_client: TestClient) -> None:
    assert post_feedback(user_client, PNG_HEADER.ljust(5_242_880)).status_code == 204


def test_refuses_a_picture_over_the_size_limit(user_client: TestClient) -> None:
    response = post_feedback(user_client, PNG_HEADER.ljust(5_242_881))
    assert get_error(response) == (413, "picture_too_large")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "1"),
        ("text", ""),
        ("text", " \n "),
        pytest.param("text", "a" * 5001, id="text-too-long"),
        ("text", "a\x00"),
        ("createdAt", "2027-01-05T07:00:00"),
        ("appVersion", "1.0\nAccount: other@example.org"),
        ("picture", "not a file"),
    ],
)
def test_refuses_an_invalid_field(user_client: TestClient, field_name: str, value: str) -> None:
    fields = {
        "id": FEEDBACK_ID,
        "text": "a",
        "createdAt": "2027-01-05T07:00:00Z",
        "appVersion": "1",
    }
    parts = {name: (None, text) for name, text in (fields | {field_name: value}).items()}
    response = user_client.post("/feedback", files=parts)
    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{field_name}:")


def test_concurrent_retries_store_and_mail_once(
    user_client: TestClient, settings: Settings, mailer: RecordingMailer, engine: Engine
) -> None:
    app = create_app(settings, mailer)
    with TestClient(app, headers=dict(user_client.headers)) as client, ThreadPoolExecutor() as pool:
        futures = [pool.submit(post_feedback, client, PNG_HEADER, id=FEEDBACK_ID) for _ in range(4)]
        assert [future.result().status_code for future in futures] == [204] * 4
    send_queued_mail(engine, mailer)
    assert (count_rows(engine, "feedback"), len(mailer.mails)) == (1, 1)
    assert len(list_files(settings.attachment_directory)) == 1


def test_ids_are_scoped_to_the_user(
    user_client: TestClient, other_user_client: TestClient, engine: Engine
) -> None:
    post_feedback(user_client, id=FEEDBACK_ID)
    post_feedback(other_user_client, id=FEEDBACK_ID)
    assert count_rows(engine, "feedback") == 2


def test_failed_file_write_rolls_back_the_feedback(
    user_client: TestClient, settings: Settings, engine: Engine, tmp_path: Path
) -> None:
    settings.attachment_directory = tmp_path / "regular-file"
    settings.attachment_directory.touch()
    with pytest.raises(NotADirectoryError):
        post_feedback(user_client, PNG_HEADER)
    assert (count_rows(engine, "feedback"), count_rows(engine, "queued_mail")) == (0, 0)


def test_limits_the_rate(user_client: TestClient) -> None:
    assert [post_feedback(user_client).status_code for _ in range(11)] == [204] * 10 + [429]
