from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlmodel import Session, col, exists, select

from app.auth.errors import AccountDeletedError, InvalidTokenError
from app.auth.models import SignIn, User
from app.auth.tokens import decode_token
from app.dependencies import EngineDependency, SessionDependency, SettingsDependency
from app.epoch.models import DatabaseEpoch

AUTHENTICATION_ERRORS = (InvalidTokenError, AccountDeletedError)

CredentialsDependency = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Principal:
    user: User
    sign_in_id: UUID
    # The database's current epoch, which may be newer than the token's.
    epoch: UUID


def authenticate_token(session: Session, secret: SecretStr, token: str) -> Principal:
    claims = decode_token(secret, token)
    sign_in_exists = exists().where(
        col(SignIn.user_id) == claims.user_id, col(SignIn.id) == claims.sign_in_id
    )
    epoch, user, is_signed_in = session.exec(
        select(DatabaseEpoch.value, User, sign_in_exists)
        .select_from(DatabaseEpoch)
        .outerjoin(User, col(User.id) == claims.user_id)
    ).one()
    # Checked before the expiry, so that a phone that was unused for months still wipes its data.
    if user is None:
        # After a restore, the user may be newer than the backup and the phone the only copy.
        raise AccountDeletedError if claims.epoch == epoch else InvalidTokenError
    if not is_signed_in or claims.expires_at <= datetime.now(UTC):
        raise InvalidTokenError
    return Principal(user, claims.sign_in_id, epoch)


def authenticate_request(
    credentials: CredentialsDependency, session: SessionDependency, settings: SettingsDependency
) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    return authenticate_token(session, settings.jwt_secret, credentials.credentials)


def authenticate_in_separate_session(
    credentials: CredentialsDependency, engine: EngineDependency, settings: SettingsDependency
) -> Principal:
    """Authenticate and release the connection, which a rate-limited route needs for its counter."""
    with Session(engine) as session:
        return authenticate_request(credentials, session, settings)


PrincipalDependency = Annotated[Principal, Depends(authenticate_request)]
DetachedPrincipalDependency = Annotated[Principal, Depends(authenticate_in_separate_session)]
