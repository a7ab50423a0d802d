from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import Session, col, exists, select

from app.auth.errors import AccountDeletedError, InvalidTokenError
from app.auth.models import SignIn, User
from app.auth.tokens import TokenClaims, decode_token
from app.dependencies import EngineDependency, SessionDependency, SettingsDependency
from app.epoch.models import DatabaseEpoch

AUTHENTICATION_ERRORS = (InvalidTokenError, AccountDeletedError)
PRINCIPAL_QUERY = (
    select(
        DatabaseEpoch.value,
        User,
        exists().where(
            col(SignIn.user_id) == bindparam("user_id"), col(SignIn.id) == bindparam("sign_in_id")
        ),
    )
    .select_from(DatabaseEpoch)
    .outerjoin(User, col(User.id) == bindparam("user_id"))
)

CredentialsDependency = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Principal:
    user: User
    sign_in_id: UUID
    # The database's current epoch, which may be newer than the token's.
    epoch: UUID


async def decode_credentials(
    credentials: CredentialsDependency, settings: SettingsDependency
) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(settings.jwt_secret, credentials.credentials)


ClaimsDependency = Annotated[TokenClaims, Depends(decode_credentials)]


def authenticate_claims(claims: ClaimsDependency, session: SessionDependency) -> Principal:
    parameters = {"user_id": claims.user_id, "sign_in_id": claims.sign_in_id}
    epoch, user, is_signed_in = session.exec(PRINCIPAL_QUERY, params=parameters).one()
    # Checked before the expiry, so that a phone that was unused for months still wipes its data.
    if user is None:
        # After a restore, the user may be newer than the backup and the phone the only copy.
        raise AccountDeletedError if claims.epoch == epoch else InvalidTokenError
    if not is_signed_in or claims.is_expired():
        raise InvalidTokenError
    return Principal(user, claims.sign_in_id, epoch)


def authenticate_in_separate_session(
    claims: ClaimsDependency, engine: EngineDependency
) -> Principal:
    """Authenticate and release the connection, which a rate-limited route needs for its counter."""
    with Session(engine) as session:
        return authenticate_claims(claims, session)


PrincipalDependency = Annotated[Principal, Depends(authenticate_claims)]
DetachedPrincipalDependency = Annotated[Principal, Depends(authenticate_in_separate_session)]
