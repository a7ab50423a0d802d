"""Password reset by a mailed one-time code."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.auth.errors import InvalidCodeError
from app.auth.models import ResetCode, SignIn, User
from app.auth.passwords import hash_password
from app.auth.schemas import Language, ResetConfirmRequest, ResetRequest
from app.hashing import compute_hmac
from app.mail.mailer import Mail
from app.mail.service import queue_mail
from app.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5

MAIL_SUBJECTS = {
    Language.EN: "Your Ebbwell code",
    Language.DE: "Ihr Ebbwell-Code",
}
MAIL_BODIES = {
    Language.EN: (
        "Enter this code in Ebbwell to choose a new password:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. If you did not ask for it, you can ignore this "
        "e-mail. Your password stays the same.\n"
    ),
    Language.DE: (
        "Geben Sie diesen Code in Ebbwell ein, um ein neues Passwort zu wählen:\n\n{code}\n\n"
        "Er gilt {minutes} Minuten. Falls Sie ihn nicht angefordert haben, können Sie diese "
        "E-Mail ignorieren. Ihr Passwort bleibt unverändert.\n"
    ),
}


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    return compute_hmac(settings.jwt_secret, f"reset:{email}:{code}")


def issue_code(session: Session, settings: Settings, request: ResetRequest) -> None:
    """Replace the user's code and queue its mail. An unknown email is ignored."""
    # The lock makes a concurrent account deletion wait, so that its sweep finds this mail.
    query = select(User.id).where(User.email == request.email)
    user_id = session.exec(query.with_for_update(read=True, key_share=True)).first()
    if user_id is None:
        return
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": hash_code(settings, request.email, code),
        "attempt_count": 0,
        "expires_at": expires_at,
    }
    session.exec(
        insert(ResetCode)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    body = MAIL_BODIES[request.language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    mail = Mail(request.email, MAIL_SUBJECTS[request.language], body)
    queue_mail(session, user_id, mail, expires_at)


def count_code_attempt(engine: Engine, email: str) -> None:
    """Use one of the code's attempts, in a transaction that a wrong code does not roll back."""
    statement = (
        update(ResetCode)
        .where(
            col(ResetCode.user_id) == User.id,
            col(User.email) == email,
            col(ResetCode.expires_at) > datetime.now(UTC),
            col(ResetCode.attempt_count) < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=ResetCode.attempt_count + 1)
    )
    with engine.begin() as connection:
        if connection.execute(statement).rowcount == 0:
            raise InvalidCodeError


def redeem_code(session: Session, settings: Settings, request: ResetConfirmRequest) -> User:
    """Delete the code, set the new password and revoke all of the user's sign-ins."""
    user_id = session.exec(
        delete(ResetCode)
        .where(
            col(ResetCode.user_id) == User.id,
            col(User.email) == request.email,
            col(ResetCode.code_hash) == hash_code(settings, request.email, request.code),
        )
        .returning(col(ResetCode.user_id))
    ).scalar()
    if user_id is None:
        raise InvalidCodeError
    user = session.get_one(User, user_id)
    user.password_hash = hash_password(request.password)
    session.flush()
    session.exec(delete(SignIn).filter_by(user_id=user_id))
    return user
