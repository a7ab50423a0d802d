"""Account deletion: the request deletes the user's row, and the sweep deletes what remains."""

import logging
from pathlib import Path
from uuid import UUID

from sqlalchemy import Engine, delete
from sqlmodel import Session, SQLModel, select

from app.account.models import PendingDeletion
from app.attachments import delete_attachments
from app.auth.models import User
from app.auth.passwords import verify_password
from app.auth.service import lock_user
from app.errors import ApiError

logger = logging.getLogger(__name__)


class WrongPasswordError(ApiError):
    # Not 401, on which the app signs the user out.
    status_code = 403
    code = "wrong_password"
    message = "The password is incorrect."


def delete_user(session: Session, user_id: UUID, password: str) -> None:
    """Delete the user's row, which cascades to every table with a foreign key to it."""
    user = lock_user(session, user_id)
    if not verify_password(password, user.password_hash):
        raise WrongPasswordError
    session.exec(delete(User).filter_by(id=user_id))
    session.add(PendingDeletion(user_id=user_id))


def sweep_deleted_accounts(engine: Engine, attachment_directory: Path) -> None:
    """Purge each deleted account in its own transaction. A failed one stays pending."""
    with Session(engine) as session:
        user_ids = session.exec(select(PendingDeletion.user_id)).all()
    for user_id in user_ids:
        try:
            with Session(engine) as session, session.begin():
                purge_account(session, attachment_directory, user_id)
        except Exception:
            logger.exception("Purge of deleted account %s failed", user_id)


def purge_account(session: Session, attachment_directory: Path, user_id: UUID) -> None:
    """Delete the rows and files of `user_id`, unless another worker holds its pending row."""
    query = select(PendingDeletion).filter_by(user_id=user_id).with_for_update(skip_locked=True)
    if session.exec(query).first() is None:
        return
    for table in reversed(SQLModel.metadata.sorted_tables):
        if "user_id" in table.columns:
            session.exec(delete(table).filter_by(user_id=user_id))
    # Before the commit, so that a failure restores the pending row.
    delete_attachments(attachment_directory, user_id)
