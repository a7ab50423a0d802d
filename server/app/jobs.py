"""Background jobs. Every worker runs them, so each must be safe to run concurrently."""

from datetime import UTC, datetime
from pathlib import Path

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, delete
from sqlmodel import col

from app.account.service import sweep_deleted_accounts
from app.auth.models import ResetCode, SignIn
from app.mail.mailer import Mailer
from app.mail.models import QueuedMail
from app.mail.service import send_queued_mail
from app.rate_limits.models import AttemptCounter

MAIL_INTERVAL_SECONDS = 2
SWEEP_INTERVAL_SECONDS = 60
CLEANUP_INTERVAL_SECONDS = 600


def delete_expired_rows(engine: Engine) -> None:
    now = datetime.now(UTC)
    for model in (AttemptCounter, QueuedMail, ResetCode, SignIn):
        with engine.begin() as connection:
            connection.execute(delete(model).where(col(model.expires_at) <= now))


def create_scheduler(
    engine: Engine, mailer: Mailer, attachment_directory: Path
) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(send_queued_mail, "interval", [engine, mailer], seconds=MAIL_INTERVAL_SECONDS)
    scheduler.add_job(delete_expired_rows, "interval", [engine], seconds=CLEANUP_INTERVAL_SECONDS)
    scheduler.add_job(
        sweep_deleted_accounts,
        "interval",
        [engine, attachment_directory],
        seconds=SWEEP_INTERVAL_SECONDS,
    )
    return scheduler
