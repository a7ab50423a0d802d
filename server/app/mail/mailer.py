import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Protocol

import filetype

from app.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    # Relative to ATTACHMENT_DIRECTORY.
    attachment_path: str | None = None


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise an exception so that the queue retries it."""


def attach_file(message: EmailMessage, path: Path) -> None:
    content = path.read_bytes()
    maintype, subtype = filetype.guess_mime(content).split("/")
    message.add_attachment(content, maintype=maintype, subtype=subtype, filename=path.name)


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.mail_from.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        if mail.attachment_path:
            attach_file(message, settings.attachment_directory / mail.attachment_path)
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
