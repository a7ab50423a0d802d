from datetime import UTC, datetime, timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from app.attachments import create_attachment_path, write_attachment
from app.auth.models import User
from app.auth.service import lock_user
from app.feedback.models import Feedback
from app.feedback.pictures import read_picture
from app.feedback.schemas import FeedbackRequest
from app.fields import format_instant
from app.mail.mailer import Mail
from app.mail.service import queue_mail
from app.settings import Settings

MAIL_LIFETIME = timedelta(days=7)


async def save_feedback(
    session: Session, settings: Settings, user: User, request: FeedbackRequest
) -> None:
    """Store the feedback and queue its mail, unless the user has already sent `request.id`."""
    picture = await read_picture(request.picture) if request.picture else None
    attachment_path = create_attachment_path(user.id, picture.extension) if picture else None
    feedback = Feedback(
        user_id=user.id,
        id=request.id,
        text=request.text,
        app_version=request.app_version,
        created_at=request.created_at,
        attachment_path=attachment_path,
    )
    if not await run_in_threadpool(insert_feedback, session, feedback):
        return
    # Written while the user's row is locked, so no file can appear after the deletion sweep.
    if picture and attachment_path:
        await write_attachment(settings.attachment_directory, attachment_path, picture.content)
    mail = build_mail(settings, user, feedback)
    queue_mail(session, user.id, mail, datetime.now(UTC) + MAIL_LIFETIME)


def insert_feedback(session: Session, feedback: Feedback) -> bool:
    """Return False if a row with the same primary key exists."""
    lock_user(session, feedback.user_id)
    statement = insert(Feedback).values(feedback.model_dump()).on_conflict_do_nothing()
    return session.exec(statement.returning(col(Feedback.id))).first() is not None


def build_mail(settings: Settings, user: User, feedback: Feedback) -> Mail:
    body = (
        f"Account: {user.email}\n"
        f"App version: {feedback.app_version}\n"
        f"Written at: {format_instant(feedback.created_at)}\n\n"
        f"{feedback.text}\n"
    )
    subject = f"Ebbwell feedback {feedback.id}"
    return Mail(settings.feedback_email, subject, body, feedback.attachment_path)
