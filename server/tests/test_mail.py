from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from smtplib import SMTPNotSupportedError
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread
from uuid import uuid4

import pytest
from sqlalchemy import Engine, text
from sqlmodel import Session

from app.mail.mailer import Mail, SmtpMailer
from app.mail.service import queue_mail, send_queued_mail
from app.settings import Settings
from tests.support import PNG_HEADER, RecordingMailer, advance_clock, freeze_clock

MAIL = Mail("member@example.org", "Ihr Ebbwell-Code", "Gültig für 15 Minuten")


@pytest.fixture(autouse=True)
def queue_example_mail(engine: Engine) -> None:
    with Session(engine) as session, session.begin():
        queue_mail(session, uuid4(), MAIL, expires_at=datetime.now(UTC) + timedelta(minutes=15))


@pytest.fixture
def smtp_messages(settings: Settings) -> Iterator[list[bytes]]:
    """Point `settings` at a local SMTP server without TLS, and yield what it receives."""
    messages: list[bytes] = []

    class SmtpHandler(StreamRequestHandler):
        def handle(self) -> None:
            self.wfile.write(b"220 ready\r\n")
            for line in self.rfile:
                if line.upper() == b"DATA\r\n":
                    self.wfile.write(b"354 continue\r\n")
                    messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
                self.wfile.write(b"221 bye\r\n" if line.upper() == b"QUIT\r\n" else b"250 ok\r\n")

    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        settings.smtp_port = server.server_address[1]
        settings.smtp_username = None
        Thread(target=server.handle_request, daemon=True).start()
        yield messages


def test_sends_a_mail_once(engine: Engine, mailer: RecordingMailer) -> None:
    send_queued_mail(engine, mailer)
    send_queued_mail(engine, mailer)
    assert mailer.mails == [MAIL]


@pytest.mark.parametrize(("seconds", "expected_mails"), [(9, []), (10, [MAIL]), (900, [])])
def test_retries_between_the_backoff_and_the_expiry(
    engine: Engine, mailer: RecordingMailer, seconds: int, expected_mails: list[Mail]
) -> None:
    with freeze_clock():
        mailer.error = ConnectionRefusedError()
        send_queued_mail(engine, mailer)
        mailer.error = None
        with advance_clock(seconds=seconds):
            send_queued_mail(engine, mailer)
    assert mailer.mails == expected_mails


def test_skips_a_mail_that_another_worker_is_sending(
    engine: Engine, mailer: RecordingMailer
) -> None:
    with engine.begin() as connection:
        connection.execute(text("SELECT id FROM queued_mail FOR UPDATE"))
        send_queued_mail(engine, mailer)
    assert mailer.mails == []


def test_failure_log_omits_the_recipient(
    engine: Engine, mailer: RecordingMailer, caplog: pytest.LogCaptureFixture
) -> None:
    mailer.error = OSError("member@example.org refused")
    send_queued_mail(engine, mailer)
    assert "OSError" in caplog.text
    assert "member@example.org" not in caplog.text


def test_smtp_mailer_delivers_the_text(settings: Settings, smtp_messages: list[bytes]) -> None:
    settings.smtp_security = "none"
    SmtpMailer(settings).send_mail(MAIL)
    message = message_from_bytes(smtp_messages[0], policy=policy.default)
    assert (message["To"], message.get_content().strip()) == (MAIL.recipient, MAIL.body)


def test_smtp_mailer_attaches_the_file_and_keeps_markup_as_text(
    settings: Settings, smtp_messages: list[bytes]
) -> None:
    settings.smtp_security = "none"
    (settings.attachment_directory / "picture.png").write_bytes(PNG_HEADER)
    body = "Bcc: other@example.org\n\n<b>Größe</b>"
    SmtpMailer(settings).send_mail(Mail("team@example.org", "Feedback", body, "picture.png"))
    message = message_from_bytes(smtp_messages[0], policy=policy.default)
    text_part, picture_part = message.iter_parts()
    assert message["Bcc"] is None
    assert text_part.get_content_type() == "text/plain"
    assert text_part.get_content().splitlines() == ["Bcc: other@example.org", "", "<b>Größe</b>"]
    assert picture_part.get_content_type() == "image/png"
    assert picture_part.get_content() == PNG_HEADER


def test_smtp_mailer_refuses_a_server_without_starttls(
    settings: Settings, smtp_messages: list[bytes]
) -> None:
    settings.smtp_security = "starttls"
    with pytest.raises(SMTPNotSupportedError):
        SmtpMailer(settings).send_mail(MAIL)
    assert smtp_messages == []
