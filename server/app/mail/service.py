import logging
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from app.mail.mailer import Mail, Mailer
from app.mail.models import QueuedMail

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_BACKOFF_EXPONENT = 8

logger = logging.getLogger(__name__)


def queue_mail(session: Session, user_id: UUID, mail: Mail, expires_at: datetime) -> None:
    """Queue `mail` in the caller's transaction. Delivery is retried until `expires_at`."""
    session.add(
        QueuedMail(
            **asdict(mail),
            user_id=user_id,
            next_attempt_at=datetime.now(UTC),
            expires_at=expires_at,
        )
    )


def send_queued_mail(engine: Engine, mailer: Mailer) -> None:
    """Attempt every due mail once. Its row lock keeps other workers from sending it too."""
    now = datetime.now(UTC)
    next_mail_query = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now, QueuedMail.expires_at > now)
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with Session(engine) as session:
        while queued_mail := session.exec(next_mail_query).first():
            attempt_delivery(session, mailer, queued_mail)
            session.commit()


def attempt_delivery(session: Session, mailer: Mailer, queued_mail: QueuedMail) -> None:
    mail = Mail(
        queued_mail.recipient, queued_mail.subject, queued_mail.body, queued_mail.attachment_path
    )
    try:
        mailer.send_mail(mail)
    except Exception as error:
        # Only the type is logged, because SMTP errors quote the recipient.
        logger.warning("Delivery of mail %s failed: %s", queued_mail.id, type(error).__name__)
        delay = FIRST_RETRY_DELAY * 2 ** min(queued_mail.attempt_count, MAX_BACKOFF_EXPONENT)
        queued_mail.next_attempt_at = datetime.now(UTC) + delay
        queued_mail.attempt_count += 1
    else:
        session.delete(queued_mail)
